import { listOf } from '@icm/domain/api/collection';
import { adjustStock } from '@icm/domain/parts/commands';
import { parts } from '@icm/domain/parts/part';
import { createPurchaseOrder, updatePurchaseOrder } from '@icm/domain/purchase-orders/commands';
import { draftsFor, lowStockNeeds } from '@icm/domain/purchase-orders/drafting';
import { purchaseOrders } from '@icm/domain/purchase-orders/purchase-order';
import { day, hour } from '@icm/domain/time/durations';
import { siteDateOf } from '@icm/domain/time/site-time';
import type { Storyline } from './plant';

const deliver_to = 'Riverside Water Works, main store\n14 Weir Road, gate 2';
const deliveryTime = 5 * day;

/** The planner restocks every week, and ends with a delivery awaited, a draft, and a part run low. */
export const purchasing: Storyline = ({ planner, site, start, end, at }) => {
  const catalogue = async () => (await planner.call(listOf(parts), {})).items;

  async function restock(time: number) {
    const [stocked, orders] = [await catalogue(), await planner.call(listOf(purchaseOrders), {})];
    const needs = lowStockNeeds(stocked, orders.items);
    const needed_by = siteDateOf(time + deliveryTime, site.timezone);
    for (const draft of draftsFor(needs, (id) => stocked.find((part) => part.id === id), 'USD')) {
      const { id } = await planner.call(createPurchaseOrder, { ...draft, deliver_to, needed_by });
      await planner.call(updatePurchaseOrder, { id, status: 'sent' });
      at(time + deliveryTime, () => planner.call(updatePurchaseOrder, { id, status: 'received' }));
    }
  }

  async function findNoneUsable(partNumber: string, note: string) {
    const part = (await catalogue()).find(({ part_number }) => part_number === partNumber);
    if (part?.stock) await planner.call(adjustStock, { id: part.id, qty: -part.stock, note });
  }

  at(start + hour, () => restock(start + hour));
  at(end - 3 * day, () => findNoneUsable('GSK-150', 'Perished in storage'));
  for (let time = end - 2 * day; time > start; time -= 7 * day) at(time, () => restock(time));
  at(end - 20 * hour, () => findNoneUsable('BRG-NU310', 'Rusted: the roof leaks over rack 1'));

  at(end - 3 * hour, () =>
    planner.call(createPurchaseOrder, {
      supplier: 'Northfield Pump Services',
      deliver_to,
      note: 'Your quotation Q-20931. Deliveries are taken from 07:00 to 15:00.',
      lines: [
        { part: 'Impeller 310 mm, bronze', qty: 1, unit_price_minor: 184_000 },
        { part: 'Casing wear ring', qty: 2, unit_price_minor: 21_650 },
        { part: 'Laser alignment, hours on site', qty: 3.5, unit_price_minor: 12_500 },
      ].map((line) => ({ ...line, currency: 'USD' })),
    }),
  );
};
