import type { WorkOrder } from '@icm/domain/work-orders/work-order';
import { createSlot } from '../../navigation/slots';

/** Under the facts of a work order, whatever its status. */
export const workOrderSlot = createSlot<{ order: WorkOrder }>();

/** Under the parts of a work order. */
export const workOrderPartsSlot = createSlot<{ order: WorkOrder }>();
