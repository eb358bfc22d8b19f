import { firstCurrency } from '../money/currency';
import { totalOf } from '../money/money';
import type { PurchaseLine, PurchaseOrder, PurchaseStatus } from './purchase-order';

const nextStatuses: Record<PurchaseStatus, PurchaseStatus[]> = {
  draft: ['sent', 'cancelled'],
  sent: ['received', 'cancelled'],
  received: [],
  cancelled: [],
};

export const mayBecome = (order: PurchaseOrder, status: PurchaseStatus) =>
  nextStatuses[order.status].includes(status);

/** Whether its parts are still to come. */
export const isOutstanding = ({ status }: PurchaseOrder) => nextStatuses[status].length > 0;

export const becoming = (status: PurchaseStatus, at: string): Partial<PurchaseOrder> =>
  status === 'draft' ? { status } : { status, [`${status}_at`]: at };

export const totalsOf = (lines: readonly PurchaseLine[]) => ({
  currency: lines[0]?.currency ?? firstCurrency,
  total_minor: totalOf(lines),
});

export const asDraft = <Content extends { lines: PurchaseLine[] }>(
  content: Content,
  userId: string,
) => ({ ...content, ...totalsOf(content.lines), status: 'draft' as const, created_by: userId });
