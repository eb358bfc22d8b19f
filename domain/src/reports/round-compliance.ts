import { z } from 'zod';
import { id, instant } from '../api/fields';
import { periodsWith, ratio, recordsBehind, report } from './report';

/** `open` rounds can still be done on time, and `cancelled` ones were called off while they could. */
export const outcomeSchema = z.enum(['on_time', 'late', 'missed', 'open', 'cancelled']);
export type Outcome = z.infer<typeof outcomeSchema>;

export const outcomeNames: Record<Outcome, string> = {
  on_time: 'On time',
  late: 'Late',
  missed: 'Missed',
  open: 'Still open',
  cancelled: 'Cancelled',
};

const judged = { on_time: z.int(), late: z.int(), missed: z.int() };

export const roundCountsSchema = z.object({
  ...judged,
  open: z.int(),
  cancelled: z.int(),
  early: z.int(),
  skipped_stops: z.int(),
  carried_values: z.int(),
});
export type RoundCounts = z.infer<typeof roundCountsSchema>;

const figures = z.object({
  compliance_pct: z.number().nullable(),
  due: z.int(),
  ...roundCountsSchema.shape,
});

export function withCompliance(counts: RoundCounts): z.infer<typeof figures> {
  const due = counts.on_time + counts.late + counts.missed;
  return { compliance_pct: ratio(100 * counts.on_time, due, 1), due, ...counts };
}

const row = z.object({ route_id: id, route: z.string(), ...figures.shape });
export type ComplianceRow = z.infer<typeof row>;

export const roundCompliance = report({
  name: 'round-compliance',
  title: 'Round compliance',
  row,
  overview: { totals: figures, periods: periodsWith(judged) },
});

const judgedRound = z.object({
  id,
  due_at: instant,
  outcome: outcomeSchema,
  assignee_id: id.nullable(),
  submission_id: id.nullable(),
  submitted_by: id.nullable(),
});
export type JudgedRound = z.infer<typeof judgedRound>;

export const listJudgedRounds = recordsBehind(
  roundCompliance,
  'rounds',
  { route_id: id, outcome: outcomeSchema.optional() },
  judgedRound,
);
