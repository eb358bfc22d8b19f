import { z } from 'zod';
import { everyone } from '../api/access';
import { collection, siteRecord } from '../api/collection';
import { id, instant, name, optionalText, siteDate, text } from '../api/fields';
import { partUseSchema } from '../parts/part';
import { photoIds } from '../photos/photo';
import { failureModeSchema } from './failure-modes';

export const prioritySchema = z.enum(['low', 'medium', 'high', 'urgent']);
export type Priority = z.infer<typeof prioritySchema>;

export const unfinishedStatuses = ['open', 'assigned', 'in_progress'] as const;
export const workStatusSchema = z.enum([...unfinishedStatuses, 'done', 'cancelled']);
export type WorkStatus = z.infer<typeof workStatusSchema>;

export const workKindSchema = z.enum(['corrective', 'preventive']);
export type WorkKind = z.infer<typeof workKindSchema>;

export const mostSteps = 200;
export const mostParts = 200;

export const stepText = text(500).min(1);

export const stepSchema = z.object({
  id,
  text: stepText,
  done_at: instant.nullable(),
  done_by: id.nullable(),
});
export type Step = z.infer<typeof stepSchema>;

export const partLineSchema = partUseSchema.extend({ id, part_id: id.nullable().default(null) });
export type PartLine = z.infer<typeof partLineSchema>;

/** What a planner decides. */
export const planFields = z.object({
  asset_id: id,
  title: name,
  description: optionalText(5000),
  kind: workKindSchema,
  priority: prioritySchema,
  assignee_id: id.nullable(),
  due_at: instant.nullable(),
  estimated_min: z.int().min(1).max(100_000).nullable(),
});

/** What was found. It is given on closing, and a planner can correct it. */
export const findingFields = z.object({
  downtime_min: z.int().min(0).max(5_000_000).nullable(),
  /** When the asset failed. Reports use `created_at` without it. */
  failed_at: instant.nullable(),
  failure_mode: failureModeSchema.nullable(),
});

export const workOrderSchema = siteRecord.extend({
  /** Given by the server, so null while the order waits on a device. */
  number: z.int().nullable(),
  ...planFields.shape,
  status: workStatusSchema,
  program_id: id.nullable(),
  alert_id: id.nullable(),
  steps: z.array(stepSchema),
  parts: z.array(partLineSchema),
  photo_ids: photoIds,
  created_by: id.nullable(),
  /** Whether it began as a reported problem. It leaves the inbox at `accepted_at`. */
  is_request: z.boolean(),
  accepted_at: instant.nullable(),
  /** Their offline work is still accepted. */
  former_assignee_ids: z.array(id),
  /** Ids under which other devices made an order for the same alert. */
  merged_ids: z.array(id),
  started_at: instant.nullable(),
  /** Set only while the order is done. */
  closed_at: instant.nullable(),
  closed_by: id.nullable(),
  close_note: optionalText(5000),
  ...findingFields.shape,
  /** Set only while the order is cancelled. */
  cancelled_at: instant.nullable(),
  cancel_reason: optionalText(1000),
  /** The day until which cancelling put the program off. */
  deferred_until: siteDate.nullable(),
  reopened_at: instant.nullable(),
  /** Imported history brings these two. The cost is in whole currency units. */
  cost: z.number().nullable(),
  external_id: optionalText(200),
});
export type WorkOrder = z.infer<typeof workOrderSchema>;

export const workOrders = collection({
  name: 'work_orders',
  noun: 'work order',
  schema: workOrderSchema,
  readers: everyone,
  filters: ['asset_id', 'status', 'kind', 'priority', 'assignee_id', 'program_id', 'alert_id'],
});

export const workNoteSchema = siteRecord.extend({
  work_order_id: id,
  /** An imported note is credited to no account. It has only the name that its file gave. */
  author_id: id.nullable(),
  author_name: optionalText(200),
  text: optionalText(6000),
  photo_ids: photoIds,
});
export type WorkNote = z.infer<typeof workNoteSchema>;

export const workNotes = collection({
  name: 'work_notes',
  noun: 'note',
  schema: workNoteSchema,
  readers: everyone,
  filters: ['work_order_id'],
});
