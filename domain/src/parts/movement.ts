import { z } from 'zod';
import { id, instant } from '../api/fields';

/** One change of a part's stock. Movements are only ever added, so their order does not matter. */
export const stockMovementSchema = z.object({
  id,
  part_id: id,
  at: instant,
  /** Negative when stock left the store. */
  qty: z.number(),
  reason: z.enum(['counted', 'adjusted', 'used', 'received']),
  /** The work order that used the stock, or the purchase order that brought it. */
  order_id: id.nullable(),
  user_id: id.nullable(),
  note: z.string().nullable(),
});
export type StockMovement = z.infer<typeof stockMovementSchema>;
