import type { PurchaseOrder } from '@icm/domain/purchase-orders/purchase-order';

declare module '../../db/tables' {
  interface SiteTables {
    purchase_orders: PurchaseOrder;
  }
}
