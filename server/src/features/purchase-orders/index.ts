import {
  createPurchaseOrder,
  exportPurchaseOrder,
  searchPurchaseHistory,
  updatePurchaseOrder,
} from '@icm/domain/purchase-orders/commands';
import { purchaseOrders } from '@icm/domain/purchase-orders/purchase-order';
import { asDraft } from '@icm/domain/purchase-orders/rules';
import { day, toInstant } from '@icm/domain/time/durations';
import { sql } from 'kysely';
import type { FeatureFactory } from '../../feature';
import { onCommand, onMemberCall, onQuery } from '../../http/handlers';
import { source } from '../../sync/source';
import { isFinished, searchHistory } from './history';
import { orderCsv } from './order-csv';
import { orderPdf, readForPrinting } from './order-pdf';
import { checkReferences, nextNumber, updateOrder } from './orders';

export const purchaseOrdersFeature: FeatureFactory = ({ analytics }) => ({
  sources: [
    source(purchaseOrders, {
      isCurrent: (now) => sql`not ${isFinished} or updated_at > ${toInstant(now - 90 * day)}`,
    }),
  ],
  routes: [
    onCommand(createPurchaseOrder, async (site, input, user) => {
      await checkReferences(site, input);
      const number = await nextNumber(site);
      return site.insert(purchaseOrders, { ...asDraft(input, user.id), number });
    }),
    onCommand(updatePurchaseOrder, updateOrder),
    onQuery(searchPurchaseHistory, searchHistory),

    onMemberCall(exportPurchaseOrder, async (call, { id, format }) => {
      const printed = await call.site.read((site) => readForPrinting(site, id));
      const file = format === 'pdf' ? await orderPdf(printed) : orderCsv(printed.order);
      analytics?.track('po_exported', call.site.id);
      return file;
    }),
  ],
});
