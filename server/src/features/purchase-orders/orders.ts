import {
  onlyDraftsChange,
  supplierNeeded,
  wrongPurchaseStep,
} from '@icm/domain/problems/purchase-orders';
import type { PurchaseEdit } from '@icm/domain/purchase-orders/commands';
import {
  purchaseOrders,
  type PurchaseOrder,
  type PurchaseStatus,
} from '@icm/domain/purchase-orders/purchase-order';
import { becoming, mayBecome, totalsOf } from '@icm/domain/purchase-orders/rules';
import { workOrders } from '@icm/domain/work-orders/work-order';
import { sql } from 'kysely';
import { changesBetween } from '../../db/field-changes';
import type { SiteWriter } from '../../db/site-writer';
import { checkParts } from '../parts/queries';
import { moveStock } from '../parts/stock';

type Content = Omit<PurchaseEdit, 'id' | 'status'>;

const prefix = 'PO-';

/** The site's lock keeps two orders from reading the same last number. */
export async function nextNumber(site: SiteWriter) {
  const last = await site
    .selectFrom('purchase_orders')
    .select('number')
    .orderBy(sql`length(number)`, 'desc')
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
  return prefix + String(Number(last?.number?.slice(prefix.length) ?? 0) + 1).padStart(4, '0');
}

export async function checkReferences(site: SiteWriter, { work_order_id, lines }: Content) {
  if (work_order_id) await site.get(workOrders, work_order_id, 'work_order_id');
  await checkParts(site, lines, (index) => `lines.${index}`);
}

async function editContent(site: SiteWriter, order: PurchaseOrder, content: Content) {
  if (Object.keys(changesBetween(order, content)).length === 0) return order;
  if (order.status !== 'draft') throw onlyDraftsChange(order.status);
  await checkReferences(site, content);
  // The total follows the lines that won, which may be someone else's newer ones.
  const { id, lines } = await site.edit(purchaseOrders, { ...content, id: order.id });
  return site.update(purchaseOrders, { id, ...totalsOf(lines) });
}

async function moveOn(site: SiteWriter, order: PurchaseOrder, status: PurchaseStatus) {
  // Two people who both receive a delivery have received it once.
  if (status === order.status) return order;
  if (!mayBecome(order, status)) throw wrongPurchaseStep(order.status);
  if (status === 'sent' && order.supplier === null) throw supplierNeeded();
  if (status === 'received') {
    await moveStock(site, order.lines, { reason: 'received', order_id: order.id });
  }
  return site.update(purchaseOrders, { ...becoming(status, site.actedAt), id: order.id });
}

export async function updateOrder(site: SiteWriter, { id, status, ...content }: PurchaseEdit) {
  const order = await editContent(site, await site.get(purchaseOrders, id), content);
  return moveOn(site, order, status ?? order.status);
}
