import { z } from 'zod';
import { id, instant, siteDate } from '../api/fields';
import { prioritySchema, workKindSchema, workStatusSchema } from '../work-orders/work-order';
import { periodsWith, report } from './report';

const job = {
  title: z.string(),
  asset_id: id,
  asset: z.string(),
  tag: z.string(),
  priority: prioritySchema,
  assignee: z.string().nullable(),
};

const backlogRow = z.object({
  work_order_id: id,
  number: z.int(),
  ...job,
  kind: workKindSchema,
  /** As it is today, which can be finished when the range ends in the past. */
  status: workStatusSchema,
  created_at: instant,
  due_at: instant.nullable(),
  overdue: z.boolean(),
  age_days: z.int(),
  estimated_min: z.int().nullable(),
});
export type BacklogRow = z.infer<typeof backlogRow>;

const flow = { opened: z.int(), finished: z.int(), backlog: z.int() };

export const backlog = report({
  name: 'backlog',
  title: 'Work order backlog',
  row: backlogRow,
  overview: {
    as_of: instant,
    totals: z.object({ ...flow, overdue: z.int(), estimated_hours: z.number() }),
    periods: periodsWith(flow),
  },
});

const overdueRow = z.object({
  program_id: id.nullable(),
  /** Null, like the number and status, for a program whose order has not been made yet. */
  work_order_id: id.nullable(),
  number: z.int().nullable(),
  ...job,
  status: workStatusSchema.nullable(),
  due_at: instant,
  days_overdue: z.int(),
  deferred_until: siteDate.nullable(),
});
export type OverdueRow = z.infer<typeof overdueRow>;

export const overdueMaintenance = report({
  name: 'overdue-maintenance',
  title: 'Overdue preventive maintenance',
  row: overdueRow,
  overview: { as_of: instant, totals: z.object({ overdue: z.int(), deferred: z.int() }) },
});
