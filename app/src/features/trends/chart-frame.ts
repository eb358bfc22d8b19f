import { formatExactly } from '@icm/domain/numbers/format-number';
import { limitsOf } from '@icm/domain/points/limits';
import type { Point } from '@icm/domain/points/point';
import type { DisplayUnit } from '@icm/domain/units/units';
import { scaleLinear } from 'd3-scale';
import type { Scales } from './paths';
import type { Span } from './series';

/** What every layer of a chart draws on. `to` is the end of the axis, which may be in the future. */
export interface ChartFrame extends Scales, Span {
  point: Point;
  unit: DisplayUnit;
  now: number;
  /** The edges of the plot, in pixels. */
  plot: Record<'left' | 'right' | 'top' | 'bottom', number>;
  valueTicks: { y: number; label: string }[];
  timeAt: (x: number) => number;
}

interface Parts extends Pick<ChartFrame, 'point' | 'unit' | 'from' | 'to' | 'now'> {
  width: number;
  height: number;
  /** What must fit, besides the limits. */
  values: number[];
  /** The room for the value axis. Charts that share a time axis give the same. */
  gutter?: number;
}

const margins = { top: 8, right: 6, bottom: 24 };
const headroom = 0.12;
const pixelsPerTick = 55;
const digitWidth = 7;

export function chartFrame({ width, height, values, gutter, ...parts }: Parts): ChartFrame {
  const { point, unit, from, to } = parts;
  const all = [...values, ...limitsOf(point).map(({ limit }) => limit)];
  const [low, high] = [unit.fromStored(Math.min(...all)), unit.fromStored(Math.max(...all))];
  const room = (high - low || Math.abs(high) || 1) * headroom;
  // A quantity that is never negative gets no negative axis.
  const floor = low > 0 ? Math.max(0, low - room) : low - room;

  const [top, bottom] = [margins.top, height - margins.bottom];
  const shownY = scaleLinear([floor, high + room], [bottom, top]);
  const valueTicks = shownY
    .ticks(Math.max(3, height / pixelsPerTick))
    .map((tick) => ({ y: shownY(tick), label: formatExactly(tick) }));
  const longestLabel = Math.max(1, ...valueTicks.map(({ label }) => label.length));
  const [left, right] = [gutter ?? longestLabel * digitWidth + 10, width - margins.right];
  const x = scaleLinear([from, to], [left, right]);

  return {
    ...parts,
    valueTicks,
    plot: { left, right, top, bottom },
    x,
    timeAt: (pixel) => Math.min(Math.max(x.invert(pixel), from), to),
    y: (value) => shownY(unit.fromStored(value)),
  };
}
