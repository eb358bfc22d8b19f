import type { Point } from '@icm/domain/points/point';
import { second } from '@icm/domain/time/durations';
import { scaleLinear } from 'd3-scale';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '../../ui/theme';
import type { ColorName } from '../../ui/tokens';
import { colorOfValue } from '../points/limit-zones';
import { linePath } from './paths';
import { knotsOf, runsOf } from './series';
import { useSeries } from './use-series';

const detail = { buckets: 42, refreshMs: 30 * second };
const inset = 4;
/** The height stands for at least this share of the value, so that noise does not look like news. */
const leastShare = 0.4;

interface Props {
  point: Point;
  width?: number;
  height?: number;
  /** Of the dot on the newest reading. By default, the limits decide. */
  color?: ColorName;
  prefersKept?: boolean;
}

/** The shape of the last seven days. It takes its room at once, and fills it when it can. */
export const Sparkline = memo(function Sparkline(props: Props) {
  const { point, width = 64, height = 28, color, prefersKept } = props;
  const colors = useColors();
  const { series, from, to } = useSeries(point.id, '7 d', { ...detail, prefersKept });
  const knots = knotsOf(series?.slices ?? [], point);
  const newest = knots.at(-1);
  if (!newest) return <View style={{ width, height }} />;

  const values = knots.map(({ value }) => value);
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const middle = (low + high) / 2;
  const reach = Math.max(high - low, Math.abs(middle) * leastShare) / 2;
  const x = scaleLinear([from, to], [inset, width - inset]).clamp(true);
  const y = scaleLinear([middle - reach, middle + reach], [height - inset, inset]);
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <Path
          d={linePath(runsOf(knots), { x, y })}
          fill="none"
          stroke={colors.muted}
          strokeWidth={1.4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle
          cx={x(newest.at)}
          cy={y(newest.value)}
          r={3}
          fill={colors[color ?? colorOfValue(newest.value, point)]}
        />
      </Svg>
    </View>
  );
});
