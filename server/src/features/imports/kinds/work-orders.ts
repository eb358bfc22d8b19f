import type { Collection } from '@icm/domain/api/collection';
import { failureModeNames } from '@icm/domain/work-orders/failure-modes';
import { finishedAt, isUnfinished } from '@icm/domain/work-orders/rules';
import { workKindNames, workStatusNames } from '@icm/domain/work-orders/wording';
import { workOrders, type WorkOrder } from '@icm/domain/work-orders/work-order';
import { sql } from 'kysely';
import { v5 as uuidFrom } from 'uuid';
import { columnsOf } from '../../../db/site-reader';
import { CellError } from '../../../tables/rows';
import { nameKey } from '../directory';
import { calendarDate, choice, deadline, number, text, time, yesOrNo } from '../field';
import { recordKind, type Draft, type EachDraft } from '../record-kind';
import { newOrderSchema, ordersWithNotes } from './new-orders';
import { noteLines, orderNumber, stepLines, type WrittenNote } from './order-cells';
import { work, workDetails, workNames } from './work-fields';

/** A file has an order's notes in its row. */
const withNotes: Collection<WorkOrder & { work_notes?: WrittenNote[] }> = workOrders;

const notesOfOrder = sql`
  select json_agg(note) from (
    select work_notes.created_at, coalesce(display_name, author_name) as author_name, text
    from work_notes left join users on users.site_id = work_notes.site_id and users.id = author_id
    where work_notes.site_id = work_orders.site_id and work_order_id = work_orders.id
      and text is not null
    order by work_notes.created_at, work_notes.id
  ) note`;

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

const progressFields = [
  'status',
  'accepted_at',
  'started_at',
  'closed_at',
  'cancel_reason',
  'deferred_until',
  'reopened_at',
] as const;

/** Makes the status, the assignee and the times of an order agree, as the commands keep them. */
function settleStatus({ values, existing }: Draft<WorkOrder>, now: string) {
  const order = { status: 'done' as const, ...existing, ...values };
  const ended =
    order.closed_at ?? order.cancelled_at ?? order.created_at ?? order.failed_at ?? order.due_at;
  if (!isUnfinished(order)) {
    const field = values.closed_at ? 'closed_at' : 'date';
    if (!ended) throw new CellError('Give the date of this work, or the status "open".', field);
    if (ended > now)
      throw new CellError(
        'Finished work cannot have a date in the future. Give it the status "open".',
        field,
      );
    values.created_at ??= ended;
  }
  const isWaiting = order.status === 'open' || order.status === 'assigned';
  values.status = isWaiting ? (order.assignee_id ? 'assigned' : 'open') : order.status;
  values.closed_at = order.status === 'done' ? ended : null;
  values.cancelled_at = order.status === 'cancelled' ? ended : null;
}

export const workOrderKind = recordKind({
  ...work,
  collection: withNotes,
  schema: newOrderSchema,
  fields: {
    our_number: { codec: orderNumber, key: 'number', label: 'Number', isFromExport: true },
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
    steps: { ...workDetails.steps, codec: stepLines },
    work_notes: { codec: noteLines, label: 'Notes', like: 'work log, log' },
    external_id: {
      codec: text,
      label: 'Number in the old system',
      also: 'id',
      like: 'wonum, wo number, wo no, wo, work order, work order number, work order id, order, order number, number',
    },
    program_id: { codec: text, label: 'Program', isFromExport: true },
    is_request: { codec: yesOrNo, label: 'Reported as a problem', isFromExport: true },
    accepted_at: { codec: time, label: 'Accepted', isFromExport: true },
    started_at: { codec: time, label: 'Started', isFromExport: true },
    reopened_at: { codec: time, label: 'Reopened', isFromExport: true },
    deferred_until: { codec: calendarDate, isFromExport: true },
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
        for (const field of progressFields) Object.assign(values, { [field]: existing[field] });
      }
      settleStatus(draft, now);
      if (!existing) return;
      // Ticks and stock hang on an order's lists, so a file sets them only when it adds the order.
      Object.assign(values, {
        created_at: existing.created_at,
        number: existing.number,
        program_id: existing.program_id,
        work_notes: undefined,
        steps: undefined,
        parts: undefined,
      });
    }),
  recordsFor: ordersWithNotes,
  exportedColumns: sql`${columnsOf(workOrders)}, (${notesOfOrder}) as work_notes`,
  derived: (order) => ({ closed_at: finishedAt(order) }),
});
