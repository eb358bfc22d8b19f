import type { StockMovement } from '@icm/domain/parts/movement';
import type { Part } from '@icm/domain/parts/part';

declare module '../../db/tables' {
  interface SiteTables {
    parts: Part;
    stock_movements: StockMovement & { site_id: string };
  }
}
