import { z } from 'zod';
import { everyone } from '../api/access';
import { pageOf, paging } from '../api/collection';
import { endpoint } from '../api/endpoint';
import { byId, id, instant, text } from '../api/fields';
import { prioritySchema, workKindSchema, workOrders, workOrderSchema } from './work-order';

export const searchFinishedWork = endpoint({
  name: 'work_orders.search_finished',
  summary: 'Search done and cancelled work orders, the last to finish first',
  method: 'GET',
  path: `${workOrders.path}/finished`,
  access: everyone,
  input: paging.extend({
    /** Words of the number, the title, or the asset's name or tag. */
    search: text(200).optional(),
    asset_id: id.optional(),
    assignee_id: id.optional(),
    kind: workKindSchema.optional(),
    priority: prioritySchema.optional(),
  }),
  output: pageOf(workOrderSchema),
});

const workEventSchema = z.object({
  at: instant,
  user_id: id,
  action: z.string(),
  changes: z.record(z.string(), z.object({ from: z.unknown(), to: z.unknown() })),
  /** Values that lost to a newer change. */
  overruled: z.record(z.string(), z.unknown()).nullable(),
});
export type WorkEvent = z.infer<typeof workEventSchema>;

export const getWorkHistory = endpoint({
  name: 'work_orders.history',
  summary: 'List who changed a work order, newest first',
  method: 'GET',
  path: `${workOrders.path}/:id/history`,
  access: everyone,
  input: byId,
  output: z.object({ items: z.array(workEventSchema) }),
});

export const printJobCard = endpoint({
  name: 'work_orders.job_card',
  summary: 'Make a printable job card',
  method: 'GET',
  path: `${workOrders.path}/:id/job-card`,
  access: everyone,
  input: byId,
  output: z.never(),
  produces: ['application/pdf'],
});
