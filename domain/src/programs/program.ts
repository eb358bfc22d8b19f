import { z } from 'zod';
import { everyone } from '../api/access';
import { collection, siteRecord } from '../api/collection';
import { instant, siteDate } from '../api/fields';
import { assetFields } from '../assets/asset';
import type { FieldError } from '../problems/problem';
import {
  mostParts,
  mostSteps,
  partLineSchema,
  planFields,
  stepText,
} from '../work-orders/work-order';

export const programFields = planFields.omit({ kind: true, due_at: true }).extend({
  interval_days: z.int().min(1).max(36_500).nullable(),
  interval_hours: z.int().min(1).max(1_000_000).nullable(),
  /** How many days before its due date an order is made. */
  lead_days: z.int().min(0).max(365).nullable(),
  steps: z.array(stepText).max(mostSteps),
  parts: z.array(partLineSchema.omit({ id: true })).max(mostParts),
  paused: z.boolean(),
  last_done_at: instant,
  /** Null until the asset has run hours. */
  last_done_hours: assetFields.shape.run_hours,
});

export const programSchema = siteRecord.extend({
  ...programFields.shape,
  /** No order is made before this day. Cancelling an order sets it. */
  deferred_until: siteDate.nullable(),
  deleted_at: instant.nullable(),
});
export type Program = z.infer<typeof programSchema>;

export const programs = collection({
  name: 'programs',
  noun: 'maintenance program',
  schema: programSchema,
  readers: everyone,
  filters: ['asset_id'],
});

export type Intervals = Partial<Pick<Program, 'interval_days' | 'interval_hours' | 'lead_days'>>;

export function intervalError(program: Intervals): FieldError | null {
  const { interval_days, interval_hours, lead_days } = program;
  if (!interval_days && !interval_hours) {
    return { field: 'interval_days', message: 'Give an interval in days, in run hours, or both.' };
  }
  if (interval_days && lead_days && lead_days >= interval_days) {
    return { field: 'lead_days', message: 'Use fewer days than the interval.' };
  }
  return null;
}

/** What a program hands on to each of its orders, besides the steps and parts. */
export function orderFieldsOf(program: Program) {
  const { id, asset_id, title, description, priority, assignee_id, estimated_min } = program;
  return { program_id: id, asset_id, title, description, priority, assignee_id, estimated_min };
}
