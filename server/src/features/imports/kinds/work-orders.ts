import { randomUUID } from 'node:crypto';
import { failureModeNames } from '@icm/domain/work-orders/failure-modes';
import { listFields, storedLists } from '@icm/domain/work-orders/lists';
import { isUnfinished } from '@icm/domain/work-orders/rules';
import { workKindNames, workStatusNames } from '@icm/domain/work-orders/wording';
import {
  stepText,
  mostSteps,
  workOrders,
  workOrderSchema,
  type WorkOrder,
} from '@icm/domain/work-orders/work-order';
import { sql } from 'kysely';
import { v5 as uuidFrom } from 'uuid';
import { z } from 'zod';
import { CellError } from '../../../tables/rows';
import { insertWorkOrders } from '../../work-orders/insert-orders';
import { nameKey } from '../directory';
import { choice, deadline, number, text, time } from '../field';
import { recordKind, type Draft, type EachDraft } from '../record-kind';
import { work, workDetails, workNames } from './work-fields';

const status = choice(workStatusNames, {
  open: 'new, requested, approved, planned, scheduled, on hold, wappr, appr, wsch, wmatl, crtd, rel',
  in_progress: 'started, inprg',
  done: 'complete, completed, closed, finished, comp, close, teco, clsd',
  cancelled: 'canceled, rejected, can',
});

const kind = choice(workKindNames, {
  corrective: 'breakdown, repair, reactive, emergency, unplanned, cm, em, pm01',
  preventive:
    'preventative, preventive maintenance, planned, predictive, inspection, pm, pdm, pm02',
});

const historySchema = workOrderSchema
  .omit({ number: true })
  .extend({ steps: z.array(stepText).max(mostSteps), parts: listFields.shape.parts })
  .partial()
  .extend(workOrderSchema.pick({ asset_id: true, title: true }).shape);

const rowNamespace = '6f0c2b1e-53d4-4a8e-9b57-1c7e0d9a4f32';

/** A row without any id gets one made of all that it says, and of which repeat of that it is. */
function nameByContent(each: EachDraft<WorkOrder>) {
  const repeats = new Map<string, number>();
  return each(({ values }) => {
    if (values.description === values.title) delete values.description;
    if (values.id ?? values.external_id) return;
    const content = nameKey(
      JSON.stringify(Object.entries(values).sort(([a], [b]) => (a < b ? -1 : 1))),
    );
    const repeat = (repeats.get(content) ?? 0) + 1;
    repeats.set(content, repeat);
    values.id = uuidFrom(Buffer.from(`${repeat} ${content}`), rowNamespace);
  });
}

/** A file from the old system must not undo what people have since done here. */
const wasHandledInApp = (order: WorkOrder) =>
  [
    order.created_by,
    order.program_id,
    order.started_at,
    order.closed_by,
    order.cancel_reason,
    order.reopened_at,
  ].some(Boolean);

/** Makes the status, the assignee and the times of an order agree, as the commands keep them. */
function settleStatus({ values, existing }: Draft<WorkOrder>, now: string) {
  const order = { status: 'done' as const, ...existing, ...values };
  const finishedAt =
    order.closed_at ?? order.cancelled_at ?? order.created_at ?? order.failed_at ?? order.due_at;
  if (!isUnfinished(order)) {
    const field = values.closed_at ? 'closed_at' : 'date';
    if (!finishedAt)
      throw new CellError('Give the date of this work, or the status "open".', field);
    if (finishedAt > now)
      throw new CellError(
        'Finished work cannot have a date in the future. Give it the status "open".',
        field,
      );
    values.created_at ??= finishedAt;
  }
  const isWaiting = order.status === 'open' || order.status === 'assigned';
  values.status = isWaiting ? (order.assignee_id ? 'assigned' : 'open') : order.status;
  values.closed_at = order.status === 'done' ? finishedAt : null;
  values.cancelled_at = order.status === 'cancelled' ? finishedAt : null;
}

export const workOrderKind = recordKind({
  ...work,
  collection: workOrders,
  schema: historySchema,
  fields: {
    ...workNames,
    date: {
      codec: time,
      key: 'created_at',
      also: 'created_at',
      like: 'report date, reported, created, created on, date created, basic start date, bsc start date, work order basic start date, start date',
    },
    status: { codec: status, like: 'state, work order status' },
    kind: { codec: kind, like: 'work type, wo type, pm type, order type, work order type, type' },
    due_at: { codec: deadline, label: 'Due', like: 'due, due date, targcompdate' },
    closed_at: {
      codec: time,
      label: 'Finished',
      like: 'closed, completed, completed on, date completed, completion date, finished, actfinish',
    },
    failed_at: { codec: time, label: 'Failed', like: 'failure date, faildate, malfunction start' },
    downtime_min: { codec: number, label: 'Downtime in minutes', like: 'downtime minutes' },
    failure_mode: { codec: choice(failureModeNames) },
    close_note: {
      codec: text,
      label: 'Closing note',
      like: 'resolution, work done, feedback, notes, comments',
    },
    cancel_reason: { codec: text },
    cost: {
      codec: number,
      like: 'total cost, actual cost, acttotalcost, work order total actual cost',
    },
    ...workDetails,
    external_id: {
      codec: text,
      label: 'Number in the old system',
      also: 'id',
      like: 'wonum, wo number, wo no, wo, work order, work order number, work order id, order, order number, number',
    },
  },
  identities: [
    { field: 'external_id', of: ({ external_id }) => [external_id], shared: 'with ids' },
  ],
  examples: [
    {
      asset: 'P101',
      title: 'Replace mechanical seal',
      date: '2025-03-14',
      status: 'done',
      kind: 'corrective',
      downtime_min: 180,
      cost: 640,
      external_id: '004711',
    },
  ],
  complete: nameByContent,
  candidates: (site, rows) =>
    site.where(
      workOrders,
      sql`id = any(${rows.flatMap(({ id }) => id ?? [])}::uuid[])
        or external_id = any(${rows.flatMap(({ external_id }) => external_id ?? [])}::text[])`,
    ),
  reconcile: (each, { now }) =>
    each((draft) => {
      const { values, existing } = draft;
      if (existing && wasHandledInApp(existing)) {
        Object.assign(values, { status: existing.status, closed_at: existing.closed_at });
      }
      settleStatus(draft, now);
      if (!existing) return;
      // Ticks and stock hang on an order's lists, so a file sets them only when it adds the order.
      Object.assign(values, {
        created_at: existing.created_at,
        steps: undefined,
        parts: undefined,
      });
    }),
  insert: (site, inputs) =>
    insertWorkOrders(
      site,
      inputs.map(({ steps, parts, ...order }) => ({
        ...order,
        ...storedLists({ steps: steps?.map((line) => ({ text: line })), parts }, [], randomUUID),
      })),
    ),
  derived: ({ steps, closed_at, cancelled_at }) => ({
    steps: steps.map((step) => step.text),
    closed_at: closed_at ?? cancelled_at,
  }),
});
