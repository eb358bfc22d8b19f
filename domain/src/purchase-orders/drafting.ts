import { chunksOf } from '../lists/chunks';
import { groupBy } from '../lists/group-by';
import { sumOfQuantities } from '../money/quantity';
import { isLow, type Part, type PartUse } from '../parts/part';
import { mostLines, type PurchaseLine, type PurchaseOrder } from './purchase-order';
import { isOutstanding } from './rules';

/** A catalogue part is known by its id, and free text by its words. */
const keyOf = ({ part_id, part }: PartUse) => part_id ?? part.toLowerCase();

function addedUp(uses: readonly PartUse[]): Map<string, PartUse> {
  const sums = new Map<string, PartUse>();
  for (const use of uses) {
    const qty = sumOfQuantities([sums.get(keyOf(use))?.qty ?? 0, use.qty]);
    sums.set(keyOf(use), { part: use.part, part_id: use.part_id, qty });
  }
  return sums;
}

const linesOf = (orders: readonly PurchaseOrder[]) => orders.flatMap(({ lines }) => lines);

/** Gives how much of a part is on drafts and sent orders. */
export function quantityOnOrder(orders: readonly PurchaseOrder[]) {
  const coming = addedUp(linesOf(orders.filter(isOutstanding)));
  return (part: Part) => coming.get(part.id)?.qty ?? 0;
}

/** What brings each low part back to its minimum, counting what is already on order. */
export function lowStockNeeds(parts: readonly Part[], orders: readonly PurchaseOrder[]): PartUse[] {
  const onOrder = quantityOnOrder(orders);
  return parts.filter(isLow).flatMap((part) => {
    const short = sumOfQuantities([part.min_stock ?? 0, -part.stock, -onOrder(part)]);
    const qty = Math.max(short, part.order_qty ?? 0);
    return short > 0 ? [{ part: part.name, part_id: part.id, qty }] : [];
  });
}

/** A work order's parts, less what its own purchase orders cover. */
export function unorderedNeeds(uses: readonly PartUse[], itsOrders: readonly PurchaseOrder[]) {
  const ordered = linesOf(itsOrders.filter(({ status }) => status !== 'cancelled'));
  const left = addedUp([...ordered.map((line) => ({ ...line, qty: -line.qty })), ...uses]);
  return [...left.values()].filter(({ qty }) => qty > 0);
}

/** One draft for each supplier and currency, at the catalogue's prices. */
export function draftsFor(
  needs: readonly PartUse[],
  partOf: (id: PartUse['part_id']) => Part | undefined,
  usualCurrency: string,
) {
  const priced = needs.map((need) => {
    const part = partOf(need.part_id);
    const line: PurchaseLine = {
      ...need,
      part_number: part?.part_number ?? null,
      unit_price_minor: part?.unit_price_minor ?? 0,
      currency: part?.currency ?? usualCurrency,
    };
    return { supplier: part?.supplier ?? null, line };
  });
  const groups = groupBy(
    priced,
    ({ supplier, line }) => line.currency + (supplier ?? '').toLowerCase(),
  );
  return [...groups.values()]
    .flatMap((group) => chunksOf(group, mostLines))
    .map((group) => ({
      supplier: group[0]?.supplier ?? null,
      lines: group.map(({ line }) => line),
    }));
}
