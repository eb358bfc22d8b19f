import { expect, test } from 'vitest';
import { draftsFor, lowStockNeeds, unorderedNeeds } from '../src/purchase-orders/drafting';

const part = (id, fields) => ({ id, name: id, min_stock: 4, order_qty: null, ...fields });
const use = (part_id, qty) => ({ part: part_id, part_id, qty });
const order = (status, ...lines) => ({ status, lines });

test('low stock is ordered up to its minimum, or by its order quantity if that is more', () => {
  const parts = [
    part('bearing', { stock: 1 }),
    part('belt', { stock: 3, order_qty: 10 }),
    part('seal', { stock: 4 }),
    part('oil', { stock: -0.3, min_stock: null }),
  ];
  expect(lowStockNeeds(parts, [])).toEqual([use('bearing', 3), use('belt', 10), use('oil', 0.3)]);
});

test('what is drafted or sent is not ordered again', () => {
  const parts = [part('bearing', { stock: 1 })];
  const finished = [order('cancelled', use('bearing', 9)), order('received', use('bearing', 9))];
  const coming = [order('draft', use('bearing', 1)), order('sent', use('bearing', 1))];
  expect(lowStockNeeds(parts, [...finished, ...coming])).toEqual([use('bearing', 1)]);
  expect(lowStockNeeds(parts, [order('sent', use('bearing', 3))])).toEqual([]);
});

test("a work order's parts are ordered once, free text included", () => {
  const shim = { part: 'Shim', part_id: null, qty: 2 };
  const orders = [
    order('sent', use('seal', 1), { ...shim, part: 'shim' }),
    order('cancelled', use('belt', 1)),
  ];
  expect(unorderedNeeds([use('seal', 3), shim, use('belt', 1)], orders)).toEqual([
    use('seal', 2),
    use('belt', 1),
  ]);
});

test('needs become one draft for each supplier and currency', () => {
  const catalogue = {
    bearing: { supplier: 'Acme', unit_price_minor: 4850, currency: 'USD' },
    belt: { supplier: 'ACME', unit_price_minor: 2275, currency: 'USD' },
    seal: { supplier: 'Acme', unit_price_minor: 30_000, currency: 'EUR' },
  };
  const needs = [use('bearing', 1), use('seal', 1), use('belt', 2), { part: 'Shim', qty: 1 }];
  const prices = draftsFor(needs, (id) => catalogue[id], 'GBP').map(({ supplier, lines }) => [
    supplier,
    ...lines.map((line) => `${line.unit_price_minor} ${line.currency}`),
  ]);
  expect(prices).toEqual([
    ['Acme', '4850 USD', '2275 USD'],
    ['Acme', '30000 EUR'],
    [null, '0 GBP'],
  ]);
});
