import { z } from 'zod';
import { id, instant } from '../api/fields';
import { toInstant } from '../time/durations';
import { lessonGoal } from './detector';
import { isWatched, type Plan, type PointState } from './detector-state';
import { bandOf } from './watch';

export const pointProgressSchema = z.object({
  point_id: id,
  /** From 0 to 1, by time or by readings, whichever is further behind. */
  progress: z.number(),
  /** The readings learned from so far, and their span. */
  readings: z.int(),
  learned_from: instant,
  learned_until: instant,
  /** Null until the point has learned its normal. */
  band: z.object({ mean: z.number(), low: z.number(), high: z.number() }).nullable(),
});
export type PointProgress = z.infer<typeof pointProgressSchema>;

/** A lesson ends only with the first reading after it. */
const nearlyDone = 0.99;

export function progressOf(point: PointState, plan: Plan): PointProgress {
  const { pointId, firstAt, lastAt } = point;
  const begun = { point_id: pointId, learned_from: toInstant(firstAt) };
  if (isWatched(point)) {
    const { watch } = point;
    const learned = { readings: watch.normal.count, learned_until: toInstant(watch.learnedUntil) };
    return { ...begun, ...learned, progress: 1, band: bandOf(watch) };
  }
  const goal = lessonGoal(point, plan);
  const readings = point.lesson.count;
  const byTime = (lastAt - firstAt) / (goal.until - firstAt);
  const progress = Math.min(nearlyDone, byTime, readings / goal.readings);
  return { ...begun, readings, learned_until: toInstant(lastAt), progress, band: null };
}
