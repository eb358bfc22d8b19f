import { withDefaults, type WorkOrderDraft } from '@icm/domain/work-orders/rules';
import { workOrders } from '@icm/domain/work-orders/work-order';
import type { SiteWriter } from '../../db/site-writer';

const firstNumber = 1001;

/** Numbers and stores any number of orders. It uses no stock and notifies no one. */
export async function insertWorkOrders(site: SiteWriter, drafts: WorkOrderDraft[]) {
  const { highest } = await site
    .selectFrom('work_orders')
    .select(({ fn }) => fn.max('number').as('highest'))
    .executeTakeFirstOrThrow();
  const next = highest === null ? firstNumber : highest + 1;
  return site.insertMany(
    workOrders,
    drafts.map((draft, index) => ({ ...withDefaults(draft), number: next + index })),
  );
}
