import { day, hour, minute } from '@icm/domain/time/durations';
import type { Span } from './series';

/** Elapsed time up to now, whatever the clocks did meanwhile. */
export const rangeLengths = { '24 h': day, '7 d': 7 * day, '30 d': 30 * day, '1 y': 365 * day };
export type RangeName = keyof typeof rangeLengths;
export const rangeNames = Object.keys(rangeLengths) as RangeName[];
export const rangeOptions = rangeNames.map((name) => ({ value: name, label: name }));

export type TrendRange = RangeName | Span;

export const spanOf = (range: TrendRange, now: number): Span =>
  typeof range === 'string' ? { from: now - rangeLengths[range], to: now } : range;

/** A sensor's clock may run this far ahead and still be believed. */
const clockTolerance = 5 * minute;

/** The span to ask the server for. */
export function askedSpan(range: TrendRange, now: number): Span {
  const { from, to } = spanOf(range, now);
  return { from, to: typeof range === 'string' ? to + clockTolerance : to };
}

/** The shortest range that shows a moment, or else the time around it that has readings. */
export function rangeShowing(
  at: number,
  now: number,
  shortest: RangeName = '24 h',
  newestAt = now,
): TrendRange {
  const least = rangeLengths[shortest];
  const fitting = rangeNames.find((name) => rangeLengths[name] >= Math.max(now - at, least));
  return fitting ?? { from: at - least, to: Math.min(at + least, Math.max(at, newestAt) + hour) };
}
