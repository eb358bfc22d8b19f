import { breachOf, type Limits } from '@icm/domain/points/limits';
import type { ManualReading, Sample } from '@icm/domain/readings/reading';
import { intervalsUntilStale } from '@icm/domain/sensors/health';
import type { Bucket, Trend } from '@icm/domain/trends/trend';

/** In milliseconds since 1970. */
export interface Span {
  from: number;
  to: number;
}

/** A bucket with its times as numbers. */
export type Slice = Record<keyof Bucket, number>;

export interface Series {
  slices: Slice[];
  manual: ManualReading[];
}

export const noSeries: Series = { slices: [], manual: [] };

export const seriesOf = ({ buckets, manual }: Trend): Series => ({
  manual,
  slices: buckets.map((bucket) => ({
    ...bucket,
    at: Date.parse(bucket.at),
    last_at: Date.parse(bucket.last_at),
    min_at: Date.parse(bucket.min_at),
    max_at: Date.parse(bucket.max_at),
  })),
});

export const isWithin = (at: number, { from, to }: Span) => at >= from && at <= to;

export const cut = ({ slices, manual }: Series, span: Span): Series => ({
  slices: slices.filter(({ at, last_at }) => last_at >= span.from && at <= span.to),
  manual: manual.filter(({ taken_at }) => isWithin(Date.parse(taken_at), span)),
});

/** Adds a reading that has arrived since the series was read. */
export function withNewest(series: Series, newest: Sample | undefined): Series {
  if (!newest || newest.at <= (series.slices.at(-1)?.last_at ?? -Infinity)) return series;
  const { at, value } = newest;
  const times = { at, last_at: at, min_at: at, max_at: at };
  const slice = { ...times, min: value, max: value, mean: value, count: 1 };
  return { ...series, slices: [...series.slices, slice] };
}

/** Where the line passes through a slice, and what the read-out then shows. */
export interface Knot extends Sample {
  shows: 'reading' | 'mean' | 'highest' | 'lowest';
  slice: Slice;
}

const lowerMedian = (values: number[]) =>
  values.sort((a, b) => a - b)[Math.floor((values.length - 1) / 2)] ?? 0;

const spikeSpreads = 3;
const levels = { warning: 1, alarm: 2 };

/** The line follows the means, but goes through an extreme that is a spike or passes a limit. */
export function knotsOf(slices: Slice[], limits: Limits): Knot[] {
  const usualSpread = lowerMedian(slices.map(({ min, max }) => max - min));
  const levelOf = (value: number) => {
    const breach = breachOf(value, limits);
    return breach ? levels[breach.severity] : 0;
  };

  return slices.map((slice) => {
    const { at, last_at, min, max, mean } = slice;
    if (slice.count === 1) return { at, value: mean, shows: 'reading', slice };
    const isHigh = (levelOf(max) - levelOf(min) || max - mean - (mean - min)) >= 0;
    const extreme: Knot = isHigh
      ? { at: slice.max_at, value: max, shows: 'highest', slice }
      : { at: slice.min_at, value: min, shows: 'lowest', slice };
    const standsOut =
      levelOf(extreme.value) > levelOf(mean) ||
      (max > min && Math.abs(extreme.value - mean) > spikeSpreads * usualSpread);
    return standsOut ? extreme : { at: (at + last_at) / 2, value: mean, shows: 'mean', slice };
  });
}

/** Breaks the line wherever readings stopped for several times their usual spacing. */
export function runsOf(knots: Knot[]): Knot[][] {
  const starts = knots.map(({ slice }) => slice.at);
  const spacings = starts.map((at, index) => at - (starts[index - 1] ?? at)).filter(Boolean);
  const longestSilence = intervalsUntilStale * lowerMedian(spacings);
  const runs: Knot[][] = [];
  for (const knot of knots) {
    const run = runs.at(-1);
    const silence = knot.slice.at - (run?.at(-1)?.slice.last_at ?? -Infinity);
    if (run && silence <= longestSilence) run.push(knot);
    else runs.push([knot]);
  }
  return runs;
}

export function nearestTo<Item extends { at: number }>(at: number, items: readonly Item[]) {
  return items.reduce<Item | undefined>(
    (best, item) => (best && Math.abs(best.at - at) <= Math.abs(item.at - at) ? best : item),
    undefined,
  );
}
