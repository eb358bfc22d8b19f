import { z } from 'zod';
import { planners } from '../api/access';
import { pageOf, paging } from '../api/collection';
import { changed, created } from '../api/effects';
import { endpoint } from '../api/endpoint';
import { byId, id, text } from '../api/fields';
import { createCommand, updateCommand } from '../api/standard-commands';
import {
  purchaseContent,
  purchaseOrders,
  purchaseOrderSchema,
  purchaseStatusSchema,
} from './purchase-order';
import { asDraft, becoming, totalsOf } from './rules';

const { supplier, lines } = purchaseContent.shape;

export const createPurchaseOrder = endpoint({
  ...createCommand(
    purchaseOrders,
    planners,
    purchaseContent.partial().extend({ id: id.optional(), supplier, lines }),
  ),
  effects: (input, context) => [created(purchaseOrders, asDraft(input, context.userId), context)],
});

const editSchema = purchaseContent
  .extend({ status: purchaseStatusSchema })
  .partial()
  .extend({ id });
export type PurchaseEdit = z.infer<typeof editSchema>;

/** Edits a draft's content, or moves an order on to its next status. */
export const updatePurchaseOrder = endpoint({
  ...updateCommand(purchaseOrders, planners, editSchema),
  effects: (edit, { now }) => [
    changed(purchaseOrders, edit.id, {
      ...edit,
      ...(edit.lines && totalsOf(edit.lines)),
      ...(edit.status && becoming(edit.status, now)),
    }),
  ],
});

export const exportPurchaseOrder = endpoint({
  name: 'purchase_orders.export',
  summary: 'Export purchase order',
  method: 'GET',
  path: `${purchaseOrders.path}/:id/export`,
  access: planners,
  input: byId.extend({ format: z.enum(['csv', 'pdf']).default('csv') }),
  output: z.never(),
  produces: ['text/csv', 'application/pdf'],
});

export const searchPurchaseHistory = endpoint({
  name: 'purchase_orders.history',
  summary: 'Search received and cancelled purchase orders, newest first',
  method: 'GET',
  path: `${purchaseOrders.path}/history`,
  access: planners,
  input: paging.extend({ search: text(200).default('') }),
  output: pageOf(purchaseOrderSchema),
});
