import { planners, type Role } from '../api/access';
import type { SiteRecord } from '../api/collection';
import { addDays, siteMoment, startOfSiteDate } from '../time/site-time';
import { toInstant } from '../time/durations';
import { prioritySchema, type WorkOrder, type WorkStatus } from './work-order';

export const isUnfinished = ({ status }: { status: WorkStatus }) =>
  status !== 'done' && status !== 'cancelled';

export const finishedAt = ({ closed_at, cancelled_at }: WorkOrder) => closed_at ?? cancelled_at;

export const isOverdue = (order: WorkOrder, now: number) =>
  isUnfinished(order) && order.due_at !== null && Date.parse(order.due_at) < now;

export const isInInbox = (order: WorkOrder) =>
  order.is_request && order.status === 'open' && order.accepted_at === null;

export const stepsLeft = ({ steps }: WorkOrder) => steps.filter(({ done_at }) => !done_at).length;

/** Operators work on orders that are nobody's, theirs, or were theirs. */
export const mayWorkOn = (order: WorkOrder, user: { id: string; role: Role }) =>
  planners.includes(user.role) ||
  order.assignee_id === null ||
  order.assignee_id === user.id ||
  order.former_assignee_ids.includes(user.id);

/** Work that is due on a day is on time until that day ends. */
export const dueOn = (date: string, timezone: string) =>
  toInstant(siteMoment(date, '23:59', timezone));

/** Tests for work that cannot be left for another day: due, late, undated, begun or urgent. */
export function isForToday(today: string, timezone: string) {
  const tomorrow = toInstant(startOfSiteDate(addDays(today, 1), timezone));
  return ({ due_at, status, priority }: WorkOrder) =>
    (due_at ?? '') < tomorrow || status === 'in_progress' || priority === 'urgent';
}

const rankOf = ({ priority }: WorkOrder) => prioritySchema.options.indexOf(priority);
const dueTimeOf = ({ due_at }: WorkOrder) =>
  due_at ? Date.parse(due_at) : Number.MAX_SAFE_INTEGER;

/** Urgent work first, then by due date and priority. */
export const byUrgency = (a: WorkOrder, b: WorkOrder) =>
  Number(b.priority === 'urgent') - Number(a.priority === 'urgent') ||
  dueTimeOf(a) - dueTimeOf(b) ||
  rankOf(b) - rankOf(a) ||
  Date.parse(a.created_at) - Date.parse(b.created_at);

export type WorkOrderDraft = Pick<WorkOrder, 'asset_id' | 'title'> &
  Partial<Omit<WorkOrder, Exclude<keyof SiteRecord, 'id' | 'created_at'> | 'number'>>;

/** A new order with every default filled in. */
export const withDefaults = (draft: WorkOrderDraft) => ({
  ...draft,
  kind: draft.kind ?? (draft.program_id ? 'preventive' : 'corrective'),
  priority: draft.priority ?? 'medium',
  status: draft.status ?? (draft.assignee_id ? 'assigned' : 'open'),
  steps: draft.steps ?? [],
  parts: draft.parts ?? [],
  photo_ids: draft.photo_ids ?? [],
  is_request: draft.is_request ?? false,
  former_assignee_ids: [],
  merged_ids: [],
});

type Replan = Partial<Pick<WorkOrder, 'assignee_id' | 'due_at' | 'status'>>;

/** What else changes when a planner sets an order's assignee, due date or status. */
export function consequencesOf(order: WorkOrder, edit: Replan, now: string): Partial<WorkOrder> {
  const { assignee_id = order.assignee_id, status = order.status } = edit;
  const waiting = assignee_id ? 'assigned' : 'open';
  const replaced =
    order.assignee_id && order.assignee_id !== assignee_id ? [order.assignee_id] : [];
  const isPlanned = Boolean(edit.assignee_id ?? edit.due_at);
  return {
    former_assignee_ids: [...new Set([...order.former_assignee_ids, ...replaced])],
    ...(order.is_request && isPlanned && { accepted_at: order.accepted_at ?? now }),
    status: order.status,
    ...(isUnfinished(order) &&
      (status === 'in_progress' ? started(order, now) : { status: waiting, started_at: null })),
  };
}

export const started = (order: WorkOrder, now: string): Partial<WorkOrder> =>
  isUnfinished(order) ? { status: 'in_progress', started_at: order.started_at ?? now } : {};

export const notCancelled = { cancelled_at: null, cancel_reason: null, deferred_until: null };

export const reopened = (order: WorkOrder, now: string): Partial<WorkOrder> => ({
  ...notCancelled,
  status: order.assignee_id ? 'assigned' : 'open',
  closed_at: null,
  closed_by: null,
  reopened_at: now,
});
