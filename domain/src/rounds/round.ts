import { z } from 'zod';
import { everyone } from '../api/access';
import { collection, siteRecord } from '../api/collection';
import { id, instant } from '../api/fields';
import { answerValueSchema } from '../forms/answer';
import { planSchema } from './plan';

export const roundStatusSchema = z.enum([
  'planned',
  'in_progress',
  'submitted',
  'missed',
  'cancelled',
]);
export type RoundStatus = z.infer<typeof roundStatusSchema>;

export const roundStatusNames: Record<RoundStatus, string> = {
  planned: 'Planned',
  in_progress: 'In progress',
  submitted: 'Submitted',
  missed: 'Missed',
  cancelled: 'Cancelled',
};

export const roundSchema = siteRecord.extend({
  route_id: id,
  /** Null for a round started on demand, which has no window and is never late or missed. */
  schedule_id: id.nullable(),
  /** The schedule's occurrence that this round stands for, wherever it has been moved. */
  occurs_at: instant.nullable(),
  due_at: instant,
  due_window_min: z.int().nullable(),
  assignee_id: id.nullable(),
  /** Someone moved, assigned or claimed this round, so edits to its schedule pass it by. */
  adjusted: z.boolean(),
  status: roundStatusSchema,
  started_at: instant.nullable(),
  plan: planSchema.nullable(),
  cancelled_at: instant.nullable(),
  cancel_reason: z.string().nullable(),

  // These come from the first submission.
  submission_id: id.nullable(),
  submitted_by: id.nullable(),
  /** When the operator finished, which for offline work is before `received_at`. */
  submitted_at: instant.nullable(),
  received_at: instant.nullable(),
  late: z.boolean(),
  early: z.boolean(),
  skipped_count: z.int(),
  carried_count: z.int(),
  /** The values alone, by stop id and field key. */
  answers: z.record(z.string(), z.record(z.string(), answerValueSchema)).nullable(),
  reviewed_by: id.nullable(),

  /** Set when its schedule no longer calls for it. The row stays for work done offline. */
  deleted_at: instant.nullable(),
});
export type Round = z.infer<typeof roundSchema>;

export const rounds = collection({
  name: 'rounds',
  noun: 'round',
  schema: roundSchema,
  readers: everyone,
  sortedBy: 'due_at',
  filters: ['schedule_id', 'route_id', 'assignee_id', 'status'],
});

export const untouchedRound = {
  status: 'planned',
  adjusted: false,
  late: false,
  early: false,
  skipped_count: 0,
  carried_count: 0,
} as const satisfies Partial<Round>;
