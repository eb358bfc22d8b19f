import { day, hour, minute } from '../time/durations';
import { advance } from './detector';
import { freshState, type DetectorState, type Plan, type Warning } from './detector-state';
import { momentsOf, type Series } from './moments';

/** The detector after every reading up to a time, and the time of each point's last one. */
export interface Checkpoint {
  state: DetectorState;
  taken: Record<string, number>;
}

export const openCheckpoint = (json: string | null | undefined): Checkpoint =>
  json ? (JSON.parse(json) as Checkpoint) : { state: freshState(), taken: {} };

const spacings = [minute, hour, day, 16 * day];

/**
 * Of rising times, the last, and the last before each of the two latest minutes, hours and so on.
 * Going back for a late reading then costs in proportion to how late it is.
 */
export function timesToKeep(times: number[]): Set<number> {
  const newest = times.at(-1) ?? 0;
  const marks = spacings.flatMap((spacing) => {
    const mark = Math.floor(newest / spacing) * spacing;
    return [mark, mark - spacing];
  });
  return new Set(
    times.filter((at, index) => {
      const next = times[index + 1];
      return next === undefined || marks.some((mark) => at < mark && mark <= next);
    }),
  );
}

/** The time of a reading that the checkpoint should have included, which makes it void. */
export function missedBy({ state }: Checkpoint, untaken: Series): number | null {
  const earliest = Math.min(...[...untaken.values()].map(([first]) => first?.at ?? Infinity));
  return state.at !== null && earliest <= state.at ? earliest : null;
}

/** The time up to which series that were cut at `limit` readings each are all complete. */
function completeUntil(series: Series, limit: number): number {
  const ends = [...series.values()].map((samples) => {
    const [first, last] = [samples[0], samples[limit - 1]];
    return first && last ? Math.max(first.at, last.at - 1) : Infinity;
  });
  return Math.min(...ends);
}

/** Moves a checkpoint on through its points' next readings, at most `limit` each, oldest first. */
export function resume(checkpoint: Checkpoint, plan: Plan, untaken: Series, limit: number) {
  const { state, taken } = checkpoint;
  const until = completeUntil(untaken, limit);
  const moments = momentsOf(untaken).filter(({ at }) => at <= until);
  const kept = timesToKeep(moments.map(({ at }) => at));

  const ended: Warning[] = [];
  const saved: { at: number; json: string }[] = [];
  for (const moment of moments) {
    const warning = advance(state, moment, plan);
    if (warning) ended.push(warning);
    for (const pointId of moment.values.keys()) taken[pointId] = moment.at;
    if (kept.has(moment.at)) saved.push({ at: moment.at, json: JSON.stringify(checkpoint) });
  }
  return { ended, saved, isCaughtUp: until === Infinity };
}
