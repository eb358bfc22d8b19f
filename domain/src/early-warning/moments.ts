import type { Sample } from '../readings/reading';

/** Each point's readings, in any order. */
export type Series = Map<string, Sample[]>;

/** What an asset's points read at one time. */
export interface Moment {
  at: number;
  values: Map<string, number>;
}

/**
 * Merges points' readings, oldest first. Of a point's values for one time the highest counts, so
 * that the order in which they arrived does not matter.
 */
export function momentsOf(series: Series): Moment[] {
  const moments = new Map<number, Moment>();
  for (const [pointId, samples] of series) {
    for (const { at, value } of samples) {
      const moment = moments.get(at) ?? { at, values: new Map<string, number>() };
      moment.values.set(pointId, Math.max(value, moment.values.get(pointId) ?? value));
      moments.set(at, moment);
    }
  }
  return [...moments.values()].sort((a, b) => a.at - b.at);
}
