import type { WorkNote, WorkOrder } from '@icm/domain/work-orders/work-order';

declare module '../../db/tables' {
  interface SiteTables {
    work_orders: WorkOrder;
    work_notes: WorkNote;
  }
}
