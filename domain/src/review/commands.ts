import { z } from 'zod';
import { everyone, planners } from '../api/access';
import { changed } from '../api/effects';
import { endpoint } from '../api/endpoint';
import { byId, id, optionalText } from '../api/fields';
import { manualReadingSchema } from '../readings/reading';
import { rounds } from '../rounds/round';
import { submissions, submissionSchema } from '../submissions/submission';

export const longestQueue = 200;

export const queueItemSchema = submissionSchema.pick({
  id: true,
  round_id: true,
  route_name: true,
  submitted_by: true,
  submitted_at: true,
  exceptions: true,
});
export type QueueItem = z.infer<typeof queueItemSchema>;

export const getReviewQueue = endpoint({
  name: 'review.queue',
  summary: 'List submissions that await review, exceptions first, or those last signed off',
  method: 'GET',
  path: '/api/review-queue',
  access: planners,
  input: z.object({ state: z.enum(['waiting', 'signed']).default('waiting') }),
  output: z.object({ items: z.array(queueItemSchema), waiting: z.int() }),
});

export const signOff = endpoint({
  name: 'review.sign_off',
  summary: 'Sign off submissions',
  method: 'POST',
  path: `${submissions.path}/sign-off`,
  access: planners,
  input: z.object({
    ids: z.array(id).min(1).max(longestQueue),
    note: optionalText(2000).optional(),
  }),
  output: z.object({ signed: z.int().describe('Leaves out any that were signed off already.') }),
  effects: ({ ids, note = null }, { userId, now }) =>
    ids.map((one) =>
      changed(submissions, one, { reviewed_by: userId, reviewed_at: now, review_note: note }),
    ),
});

const roundRecordSchema = z.object({
  round: rounds.schema,
  /** The primary one comes first. */
  submissions: z.array(submissions.schema),
  /** The round's voided readings, and those that replaced them. */
  corrected: z.array(manualReadingSchema),
});
export type RoundRecord = z.infer<typeof roundRecordSchema>;

export const getRoundRecord = endpoint({
  name: 'review.round_record',
  summary: "Read a submission's round, with all its submissions and corrections",
  method: 'GET',
  path: `${submissions.path}/:id/round`,
  access: everyone,
  input: byId,
  output: roundRecordSchema,
});

export const printRound = endpoint({
  name: 'rounds.print',
  summary: 'Print a submitted round',
  method: 'GET',
  path: `${rounds.path}/:id/pdf`,
  access: everyone,
  input: byId,
  output: z.never(),
  produces: ['application/pdf'],
});
