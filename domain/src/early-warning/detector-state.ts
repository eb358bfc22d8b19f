import type { Lesson } from './lesson';
import { calmStreak, type Streak } from './streak';
import type { Watch } from './watch';

/** What people have chosen for an asset. With nothing chosen, the defaults apply. */
export interface Plan {
  /** The healthy span. Readings before it are ignored. */
  learnFrom?: number;
  learnUntil?: number;
  learningReadings?: number;
  /** Points whose readings count only after a time, because their normal changed then. */
  relearnAfter?: Record<string, number>;
  /** The machine runs while this point reads above a value. */
  running?: { pointId: string; above: number; settleMs: number };
}

interface Followed {
  pointId: string;
  firstAt: number;
  lastAt: number;
}
export type LearningPoint = Followed & { lesson: Lesson };
export type WatchedPoint = Followed & { watch: Watch };
export type PointState = LearningPoint | WatchedPoint;

/** One point's part in a warning. */
export interface Deviation {
  pointId: string;
  since: number;
  namedAt: number;
  normal: number;
  level: number;
  /** The level that was furthest from normal. */
  peak: number;
  /** Whether the point has gone back to normal. */
  settled: boolean;
}

export interface Warning {
  raisedAt: number;
  clearedAt: number | null;
  /** The times at which it had grown so much worse that people must be told again. */
  worsenedAt: number[];
  /** The most unusual first, as of when people were last told, and then those that joined since. */
  deviations: Deviation[];
}

/** All that the detector remembers of an asset. It survives JSON, and does not grow with time. */
export interface DetectorState {
  /** The time of the newest moment taken. */
  at: number | null;
  runningSince: number | null;
  points: PointState[];
  joint: Streak;
  warning: Warning | null;
}

export const freshState = (): DetectorState => ({
  at: null,
  runningSince: null,
  points: [],
  joint: calmStreak(0),
  warning: null,
});

export const isWatched = (point: PointState): point is WatchedPoint => 'watch' in point;

/** Drops what is known of points that are gone or must learn again, and their part in a warning. */
export function forgetOutdated(state: DetectorState, plan: Plan, pointIds: string[]) {
  const kept = state.points.filter(
    ({ pointId, firstAt }) =>
      pointIds.includes(pointId) && firstAt > (plan.relearnAfter?.[pointId] ?? -Infinity),
  );
  if (kept.length === state.points.length) return;
  state.points = kept;
  state.joint = calmStreak(0);
  if (!state.warning) return;
  const deviations = state.warning.deviations.filter((deviation) =>
    kept.some(({ pointId }) => pointId === deviation.pointId),
  );
  state.warning = deviations.length > 0 ? { ...state.warning, deviations } : null;
}
