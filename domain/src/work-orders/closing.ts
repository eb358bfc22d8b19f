import { failureAfterRepair, noteForStepsLeft } from '../problems/work';
import type { closeWorkOrder } from './commands';
import { stepsLeft } from './rules';
import type { WorkOrder } from './work-order';
import type { z } from 'zod';

export type Closing = z.output<typeof closeWorkOrder.input>;

/** What stands in the way of a closing. The form asks this too, so that none is queued in vain. */
export function closingProblems(order: WorkOrder, closing: Closing, now: string) {
  const left = closing.as_seen?.steps_left ?? stepsLeft(order);
  return [
    ...(left > 0 && !closing.note ? [noteForStepsLeft()] : []),
    ...(closing.failed_at && closing.failed_at > now ? [failureAfterRepair()] : []),
  ];
}
