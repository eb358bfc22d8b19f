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

export function findingFrom({ deviations }: Warning): Finding {
  const points = deviations.map(({ pointId, since, namedAt, ...position }) => ({
    point_id: pointId,
    since: toInstant(since),
    ...position,
  }));
  return { points: points.sort((a, b) => Number(a.settled) - Number(b.settled)), outcome: null };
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
