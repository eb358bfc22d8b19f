import { severityNames } from '@icm/domain/alerts/alert';
import { formatExactly } from '@icm/domain/numbers/format-number';
import { G, Line, Rect, Text, type TextProps } from 'react-native-svg';
import { useTimezone } from '../../session/hooks';
import { useColors } from '../../ui/theme';
import { fonts, textStyles } from '../../ui/tokens';
import { limitZones } from '../points/limit-zones';
import type { ChartFrame } from './chart-frame';
import { labelPlace, type DrawnChart } from './label-place';
import { isWithin } from './series';
import { timeTicks } from './time-ticks';

const { fontSize, lineHeight } = textStyles.tiny;
const timeLabelWidth = 58;

export const ChartText = (props: TextProps) => (
  <Text fontFamily={fonts.regular} fontSize={fontSize} fill={useColors().muted} {...props} />
);

export function LimitBands({ point, y, plot }: ChartFrame) {
  const colors = useColors();
  return limitZones(point).map(({ name, limit, end, side, severity }) => {
    const edge = side === 'high' ? plot.top : plot.bottom;
    const far = Number.isFinite(end) ? y(end) : edge;
    return (
      <Rect
        key={name}
        testID="limit-band"
        x={plot.left}
        width={plot.right - plot.left}
        y={Math.min(y(limit), far)}
        height={Math.abs(y(limit) - far)}
        fill={colors[`${severity}Wash`]}
      />
    );
  });
}

export function LimitLines(chart: DrawnChart) {
  const { point, unit, y, plot } = chart;
  const colors = useColors();
  return limitZones(point).map(({ name, limit, end, side, severity }) => {
    if (limit === end) return null;
    // A label stands in its band, unless the band is too thin to hold it.
    const fits = !Number.isFinite(end) || Math.abs(y(end) - y(limit)) >= lineHeight;
    const isAbove = fits === (side === 'high');
    const [at, color] = [y(limit), colors[severity]];
    const label = `${severityNames[severity]} ${formatExactly(unit.shownLimit(limit))}`;
    const baselines = [at + (isAbove ? -4 : fontSize + 2)];
    return (
      <G key={name}>
        <Line x1={plot.left} x2={plot.right} y1={at} y2={at} stroke={color} strokeDasharray="4 3" />
        <ChartText
          {...labelPlace(chart, label, { baselines, across: [0, 0.25, 0.5, 0.75, 1] })}
          fill={color}
          fontFamily={fonts.strong}
        >
          {label}
        </ChartText>
      </G>
    );
  });
}

export function ValueAxis({ valueTicks, plot }: ChartFrame) {
  const { ink } = useColors();
  return valueTicks.map(({ y, label }) => (
    <G key={y}>
      <Line x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={ink} strokeOpacity={0.07} />
      <ChartText x={plot.left - 8} y={y + 4} textAnchor="end">
        {label}
      </ChartText>
    </G>
  ));
}

export function TimeAxis({ from, to, now, x, plot }: ChartFrame) {
  const { line } = useColors();
  const round = timeTicks({ from, to }, useTimezone(), (plot.right - plot.left) / timeLabelWidth);
  const spacing = x(round[1]?.at ?? to) - x(round[0]?.at ?? from);
  const every = Math.ceil(timeLabelWidth / spacing);
  const showsNow = isWithin(now, { from, to });
  const centreOf = (at: number, label: string) => {
    const half = (label.length * fontSize) / 3;
    return Math.min(Math.max(x(at), half), plot.right - half + 4);
  };
  const ticks = round
    .filter((_tick, index) => index % every === 0)
    .filter(({ at }) => !showsNow || Math.abs(x(at) - x(now)) >= timeLabelWidth * 0.85)
    .concat(showsNow ? [{ at: now, label: 'Now' }] : []);

  return (
    <G>
      <Line x1={plot.left} x2={plot.right} y1={plot.bottom} y2={plot.bottom} stroke={line} />
      {ticks.map(({ at, label }) => (
        <G key={label + at}>
          <Line x1={x(at)} x2={x(at)} y1={plot.bottom} y2={plot.bottom + 4} stroke={line} />
          <ChartText x={centreOf(at, label)} y={plot.bottom + 19} textAnchor="middle">
            {label}
          </ChartText>
        </G>
      ))}
    </G>
  );
}
