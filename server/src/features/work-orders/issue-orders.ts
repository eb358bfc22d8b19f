import { withDefaults, type WorkOrderDraft } from '@icm/domain/work-orders/rules';
import { workOrders } from '@icm/domain/work-orders/work-order';
import type { SiteReader } from '../../db/site-reader';
import type { SiteWriter } from '../../db/site-writer';
import { notifyAssignees } from './notify-assignees';

const firstNumber = 1001;

export async function nextOrderNumber(site: SiteReader) {
  const { highest } = await site
    .selectFrom('work_orders')
    .select(({ fn }) => fn.max('number').as('highest'))
    .executeTakeFirstOrThrow();
  return highest === null ? firstNumber : highest + 1;
}

/** Numbers and stores orders, and tells their assignees. */
export async function issueOrders(site: SiteWriter, drafts: WorkOrderDraft[]) {
  const next = await nextOrderNumber(site);
  const orders = await site.insertMany(
    workOrders,
    drafts.map((draft, index) => ({ ...withDefaults(draft), number: next + index })),
  );
  await notifyAssignees(site, orders);
  return orders;
}
