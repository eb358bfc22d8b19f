import type { z } from 'zod';
import type { Roles } from '../api/access';
import { changed, type EffectContext } from '../api/effects';
import { endpoint } from '../api/endpoint';
import { workOrders, workOrderSchema, type WorkOrder } from './work-order';

interface Definition<Input extends z.ZodType> {
  action: string;
  summary: string;
  access: Roles;
  input: Input;
  /** The fields that it sets. The device shows them at once, and the server stores them. */
  change: (
    order: WorkOrder,
    input: z.output<Input>,
    act: Pick<EffectContext, 'now' | 'userId'>,
  ) => Partial<WorkOrder>;
}

/** A command on one work order. */
export function orderCommand<Input extends z.ZodType<{ id: string }>>({
  action,
  change,
  ...rest
}: Definition<Input>) {
  const isEdit = action === 'update';
  const command = endpoint({
    ...rest,
    name: `${workOrders.name}.${action}`,
    method: isEdit ? 'PATCH' : 'POST',
    path: `${workOrders.path}/:id${isEdit ? '' : `/${action}`}`,
    output: workOrderSchema,
    effects(input, context) {
      const order = context.find(workOrders, input.id);
      return order ? [changed(workOrders, order.id, change(order, input, context))] : [];
    },
  });
  return { ...command, change };
}
