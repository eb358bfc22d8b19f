import { invalidField } from '@icm/domain/problems/general';
import { orderCancelled } from '@icm/domain/problems/work';
import { closingProblems, type Closing } from '@icm/domain/work-orders/closing';
import {
  addWorkNote,
  closeWorkOrder,
  setPartLine,
  startWorkOrder,
  tickStep,
} from '@icm/domain/work-orders/commands';
import { describeFailureMode } from '@icm/domain/work-orders/failure-modes';
import { historyItems } from '@icm/domain/work-orders/history';
import { formatMinutes } from '@icm/domain/work-orders/wording';
import { mostParts, workNotes } from '@icm/domain/work-orders/work-order';
import { onCommand } from '../../http/handlers';
import { checkParts } from '../parts/queries';
import { changesItem, isNewest, noteItem, onOrder, type OrderCall } from './on-order';
import { getOrder } from './queries';

/** A closing that comes too late to count still leaves whatever it adds, as a note. */
async function keepAsNote({ site, order, act }: OrderCall, closing: Closing) {
  const { note, downtime_min = null, failure_mode } = closing;
  const text = [
    note !== order.close_note && note,
    downtime_min !== order.downtime_min &&
      downtime_min !== null &&
      `Downtime: ${formatMinutes(downtime_min)}`,
    failure_mode !== order.failure_mode &&
      failure_mode &&
      `Failure mode: ${describeFailureMode(failure_mode)}`,
  ]
    .filter(Boolean)
    .join('\n');
  const about = { work_order_id: order.id, author_id: act.userId };
  if (text) await site.insert(workNotes, { ...about, text, photo_ids: [] });
  return null;
}

async function close(call: OrderCall, closing: Closing) {
  const { site, order, act } = call;
  const wasReopenedSince =
    act.now < (order.reopened_at ?? '') && !(await isNewest(call, 'status', order.status, 'done'));
  if (order.status === 'done' || wasReopenedSince) return keepAsNote(call, closing);

  if (order.status === 'cancelled' && !closing.as_seen) throw orderCancelled();
  const [problem] = closingProblems(order, closing, site.now);
  if (problem) throw problem;
  return closeWorkOrder.change(order, closing, act);
}

export const fieldWorkRoutes = [
  onOrder(startWorkOrder, ({ order, act }, input) => startWorkOrder.change(order, input, act)),

  onOrder(tickStep, async (call, tick) => {
    const step = call.order.steps.find(({ id }) => id === tick.step_id);
    if (!step) throw invalidField('step_id', 'This step is no longer on the work order.');
    const item = historyItems.step(call.order, step);
    const wins = await changesItem(call, item, step.done_at !== null, tick.done);
    return wins ? tickStep.change(call.order, tick, call.act) : null;
  }),

  onOrder(setPartLine, async (call, input) => {
    const { order, act } = call;
    const { line } = input;
    const earlier = order.parts.find(({ id }) => id === line.id);
    if (!earlier && order.parts.length >= mostParts) {
      throw invalidField('line.part', `A work order holds at most ${mostParts} parts.`);
    }
    await checkParts(call.site, [line], () => 'line');
    const item = historyItems.part(order, line);
    // A new line competes with nothing: two people may each have used the same part.
    if (!earlier) noteItem(call, item, 0, line.qty);
    else if (!(await changesItem(call, item, earlier.qty, line.qty))) return null;
    return setPartLine.change(order, input, act);
  }),

  onOrder(closeWorkOrder, close),

  onCommand(addWorkNote, async (site, note, user) => {
    const order = await getOrder(site, note.work_order_id, 'work_order_id');
    return site.insert(workNotes, { ...note, work_order_id: order.id, author_id: user.id });
  }),
];
