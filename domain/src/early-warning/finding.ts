import { z } from 'zod';
import type { Alert } from '../alerts/alert';
import { id, instant } from '../api/fields';
import { toInstant } from '../time/durations';
import type { Warning } from './detector-state';

/** What an early warning's alert holds in its `details`. */
const findingSchema = z.object({
  /** Those that are still unusual come first. */
  points: z.array(
    z.object({
      point_id: id,
      since: instant,
      normal: z.number(),
      level: z.number(),
      peak: z.number(),
      settled: z.boolean(),
    }),
  ),
  /** Each time that it had grown far worse. */
  worsened_at: z.array(instant),
  /** Why it ended, if not because the readings went back to normal. */
  outcome: z.enum(['accepted', 'relearned', 'withdrawn']).nullable(),
});
export type Finding = z.infer<typeof findingSchema>;
export type Outcome = NonNullable<Finding['outcome']>;

export const outcomeNotes: Record<Outcome, string> = {
  accepted: 'This was declared normal, and the points learn again.',
  relearned: 'The machine’s normal was set to be learned again.',
  withdrawn: 'Withdrawn: with later data or new settings, this is no longer unusual.',
};

export const findingOf = ({ details }: Pick<Alert, 'details'>): Finding | undefined =>
  findingSchema.safeParse(details).data;

export function findingFrom({ deviations, worsenedAt }: Warning): Finding {
  const points = deviations.map(({ pointId, since, namedAt, ...position }) => ({
    point_id: pointId,
    since: toInstant(since),
    ...position,
  }));
  points.sort((a, b) => Number(a.settled) - Number(b.settled));
  return { points, worsened_at: worsenedAt.map(toInstant), outcome: null };
}

type Standing = Pick<Alert, 'cleared_at' | 'details'>;

const timesWorsened = (alert: Standing) => findingOf(alert)?.worsened_at.length ?? 0;

/** Why people must hear again of an early warning that they know of, if they must. */
export function newsIn(before: Standing, after: Standing) {
  if (before.cleared_at && !after.cleared_at) return 'raised';
  return !before.cleared_at && timesWorsened(after) > timesWorsened(before) ? 'escalated' : null;
}

type Told = Pick<Alert, 'began_at' | 'ended_at'>;

export const endOf = ({ ended_at }: Told) => (ended_at ? Date.parse(ended_at) : Infinity);

/** Pairs each warning with the alert that already covers some of its time, if there is one. */
export function pairWithAlerts<Known extends Told>(warnings: Warning[], known: Known[]) {
  const unpaired = new Set(known);
  const pairs = warnings.map((warning) => {
    const alert = [...unpaired].find(
      (one) =>
        Date.parse(one.began_at) < (warning.clearedAt ?? Infinity) && endOf(one) > warning.raisedAt,
    );
    if (alert) unpaired.delete(alert);
    return { warning, alert };
  });
  return { pairs, unpaired: [...unpaired] };
}
