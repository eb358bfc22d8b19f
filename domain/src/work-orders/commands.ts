import { z } from 'zod';
import { everyone, planners } from '../api/access';
import { created } from '../api/effects';
import { endpoint } from '../api/endpoint';
import { byId, id, optionalText, siteDate, text } from '../api/fields';
import { photoIds } from '../photos/photo';
import { listFields, storedLists, withPart, withTick } from './lists';
import { orderCommand } from './order-command';
import { consequencesOf, notCancelled, reopened, started, withDefaults } from './rules';
import {
  findingFields,
  partLineSchema,
  planFields,
  unfinishedStatuses,
  workNotes,
  workNoteSchema,
  workOrders,
  workOrderSchema,
} from './work-order';

function idFromDevice(): never {
  throw new Error('A queued step or part needs an id from the device.');
}

const { asset_id, title } = planFields.shape;
const plan = planFields.extend(listFields.shape).partial();

/** From an operator, it is always a request. */
export const createWorkOrder = endpoint({
  name: 'work_orders.create',
  summary: 'Add work order',
  method: 'POST',
  path: workOrders.path,
  status: 201,
  access: everyone,
  input: plan.extend({
    id: id.optional(),
    asset_id,
    title,
    photo_ids: photoIds.optional(),
    failed_at: findingFields.shape.failed_at.optional(),
    is_request: z.boolean().optional(),
  }),
  output: workOrderSchema,
  effects(input, context) {
    const { steps, parts } = storedLists(input, [], idFromDevice);
    const draft = { ...input, steps, parts, created_by: context.userId };
    return [created(workOrders, withDefaults(draft), context)];
  },
});

export const updateWorkOrder = orderCommand({
  action: 'update',
  summary: 'Edit work order',
  access: planners,
  input: plan.extend({
    ...findingFields.partial().shape,
    id,
    status: z.enum(unfinishedStatuses, 'To finish an order, close or cancel it.').optional(),
  }),
  change(order, edit, { now }) {
    const { steps, parts } = storedLists(edit, order.steps, idFromDevice);
    return { ...edit, steps, parts, ...consequencesOf(order, edit, now) };
  },
});

export const startWorkOrder = orderCommand({
  action: 'start',
  summary: 'Start a work order',
  access: everyone,
  input: byId,
  change: (order, _input, { now }) => started(order, now),
});

export const tickStep = orderCommand({
  action: 'tick',
  summary: 'Tick or untick one step of a work order',
  access: everyone,
  input: byId.extend({ step_id: id, done: z.boolean().default(true) }),
  change: (order, { step_id, done }, { now, userId }) => ({
    ...(done && started(order, now)),
    steps: withTick(order.steps, step_id, done ? { at: now, by: userId } : null),
  }),
});

export const setPartLine = orderCommand({
  action: 'parts',
  summary: 'Add a part to a work order, change its quantity, or remove it with 0',
  access: everyone,
  input: byId.extend({
    line: partLineSchema.extend({ qty: z.literal(0).or(partLineSchema.shape.qty) }),
  }),
  change: (order, { line }) => ({ parts: withPart(order.parts, line) }),
});

export const closeWorkOrder = orderCommand({
  action: 'close',
  summary: 'Close a work order as done',
  access: everyone,
  input: findingFields.partial().extend({
    id,
    note: optionalText(5000).optional(),
    /** How a device saw the order. Work is judged on that, not on what changed meanwhile. */
    as_seen: z.object({ steps_left: z.int().min(0) }).optional(),
  }),
  change: (_order, { note, downtime_min, failed_at, failure_mode }, { now, userId }) => ({
    ...notCancelled,
    status: 'done',
    closed_at: now,
    closed_by: userId,
    close_note: note,
    downtime_min,
    failed_at,
    failure_mode,
  }),
});

export const cancelWorkOrder = orderCommand({
  action: 'cancel',
  summary: "Cancel a work order. A program's order needs a day to defer to",
  access: planners,
  input: byId.extend({ reason: text(1000).min(1), defer_until: siteDate.nullish() }),
  change: (order, { reason, defer_until }, { now }) => ({
    status: 'cancelled',
    cancelled_at: now,
    cancel_reason: reason,
    deferred_until: order.program_id ? defer_until : null,
  }),
});

export const reopenWorkOrder = orderCommand({
  action: 'reopen',
  summary: 'Reopen a finished work order',
  access: planners,
  input: byId,
  change: (order, _input, { now }) => reopened(order, now),
});

export const addWorkNote = endpoint({
  name: 'work_notes.create',
  summary: 'Add a note or photos to a work order',
  method: 'POST',
  path: workNotes.path,
  status: 201,
  access: everyone,
  input: z
    .object({
      id: id.optional(),
      work_order_id: id,
      text: optionalText(5000).default(null),
      photo_ids: photoIds.default([]),
    })
    .refine((note) => note.text !== null || note.photo_ids.length > 0, {
      path: ['text'],
      error: 'Write something or add a photo.',
    }),
  output: workNoteSchema,
  effects: (note, context) => [created(workNotes, { ...note, author_id: context.userId }, context)],
});
