import { memo, useId } from 'react';
import Svg, { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';
import { useColors } from '../../ui/theme';
import { colorOfValue } from '../points/limit-zones';
import { LimitBands, LimitLines, TimeAxis, ValueAxis } from './chart-backdrop';
import type { ChartModel } from './chart-model';
import type { DrawnChart } from './label-place';
import { envelopePath, linePath } from './paths';
import { runsOf } from './series';
import { chartOverlaySlot } from './slots';

/** With more readings than this, only those that stand alone get a dot. */
const mostDots = 60;

function Readings({ frame, knots, manual }: ChartModel) {
  const colors = useColors();
  const { x, y, point } = frame;
  const runs = runsOf(knots);
  const dotted = knots.length <= mostDots ? knots : runs.filter((run) => run.length === 1).flat();
  const paint = (value: number) => colors[colorOfValue(value, point)];
  return (
    <G>
      <Path testID="envelope" d={envelopePath(runs, frame)} fill={colors.ink} fillOpacity={0.16} />
      <Path
        testID="trend-line"
        d={linePath(runs, frame)}
        fill="none"
        stroke={colors.ink}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      {dotted.map(({ at, value }, index) => (
        <Circle key={index} testID="reading" cx={x(at)} cy={y(value)} r={2.5} fill={paint(value)} />
      ))}
      {manual.map(({ id, at, value }) => (
        <Circle
          key={id}
          testID="manual-reading"
          cx={x(at)}
          cy={y(value)}
          r={3.5}
          fill={colors.surface}
          stroke={paint(value)}
          strokeWidth={1.4}
        />
      ))}
    </G>
  );
}

function Overlays(chart: DrawnChart) {
  const clipId = `plot${useId().replace(/\W/g, '')}`;
  const { left, right, top, bottom } = chart.plot;
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Rect x={left} y={top} width={right - left} height={bottom - top} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <chartOverlaySlot.Fills {...chart} />
      </G>
    </>
  );
}

interface Props {
  model: ChartModel;
  width: number;
  height: number;
}

/** Everything but the read-out, so that a drag draws none of it again. */
export const ChartPlot = memo(function ChartPlot({ model, width, height }: Props) {
  return (
    <Svg width={width} height={height}>
      <LimitBands {...model.frame} />
      <ValueAxis {...model.frame} />
      <TimeAxis {...model.frame} />
      <Overlays {...model.frame} knots={model.knots} />
      <LimitLines {...model.frame} knots={model.knots} />
      <Readings {...model} />
    </Svg>
  );
});
