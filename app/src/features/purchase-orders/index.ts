import { purchaseOrders } from '@icm/domain/purchase-orders/purchase-order';
import type { AppFeature } from '../../feature';
import { aboveCatalogueSlot, partDetailSlot } from '../parts/slots';
import { workOrderPartsSlot } from '../work-orders/slots';
import { OrderEditor } from './order-form';
import { LowStock, OrdersForPart, OrdersForWork } from './ordering';
import { OrdersScreen } from './orders-screen';

const forPlanners = { section: 'purchasing', access: purchaseOrders.readers } as const;
const editor = { ...forPlanners, component: OrderEditor };

export const purchaseOrdersFeature: AppFeature = {
  screens: [
    {
      path: '/purchase-orders/:id?',
      title: 'Purchase orders',
      listedAt: 0,
      component: OrdersScreen,
      ...forPlanners,
    },
    { path: '/purchase-orders/new', title: 'New purchase order', ...editor },
    { path: '/purchase-orders/:id/edit', title: 'Edit purchase order', ...editor },
  ],
  fills: [
    aboveCatalogueSlot.fill(LowStock),
    partDetailSlot.fill(OrdersForPart),
    workOrderPartsSlot.fill(OrdersForWork),
  ],
};
