import type { PurchaseStatus } from '../purchase-orders/purchase-order';
import { problem } from './problem';

export const onlyDraftsChange = (status: PurchaseStatus) =>
  problem(
    409,
    'purchase-order-not-draft',
    `This purchase order has been ${status}. Only a draft can be edited.`,
  );

export const wrongPurchaseStep = (status: PurchaseStatus) =>
  problem(
    409,
    'wrong-purchase-step',
    status === 'draft'
      ? 'Mark this purchase order as sent before receiving it.'
      : `This purchase order has already been ${status}.`,
  );

export const supplierNeeded = () =>
  problem(409, 'supplier-needed', 'Name the supplier before sending this purchase order.', {
    field: 'supplier',
  });
