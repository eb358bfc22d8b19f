import { minute } from '@icm/domain/time/durations';
import { parse } from 'csv-parse/sync';
import { expect, test } from './support/fixtures';
import { charactersDrawnIn, pageCountOf } from './support/pdf';
import { createPlant } from './support/plant';
import { actedAt, addOrder } from './support/work';

const orders = '/api/purchase-orders';
const line = (fields = {}) => ({
  part: 'Bearing',
  qty: 2,
  unit_price_minor: 1250,
  currency: 'USD',
  ...fields,
});
const twoLines = [line(), line({ part: 'Seal', qty: 1, unit_price_minor: 500 })];

async function addDraft({ planner }, fields = {}) {
  const order = await planner.post(orders, { supplier: 'Acme', lines: twoLines, ...fields });
  const path = `${orders}/${order.id}`;
  return {
    ...order,
    path,
    moveTo: (status) => planner.status('PATCH', path, { status }),
    exported: (format) => planner.get(`${path}/export?format=${format}`),
  };
}

const rowsOf = (csv) => parse(csv, { bom: true, columns: true });

test('the CSV gives the total in minor units and as money', async ({ plant }) => {
  const order = await addDraft(plant, { supplier: '=1+1' });
  expect(order).toMatchObject({
    number: 'PO-0001',
    status: 'draft',
    total_minor: 3000,
    work_order_id: null,
  });

  const csv = await order.exported('csv');
  expect([...csv.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(rowsOf(csv)).toMatchObject([
    { supplier: "'=1+1", part: 'Bearing', qty: '2', unit_price: '12.50', total_minor: '2500' },
    { part: 'Seal', total: '5.00' },
    { number: 'Total', total_minor: '3000', total: '30.00', currency: 'USD' },
  ]);

  const yen = await addDraft(plant, {
    lines: [line({ qty: 3, unit_price_minor: 1010, currency: 'jpy' })],
  });
  expect(rowsOf(await yen.exported('csv')).at(-1)).toMatchObject({
    total: '3030',
    currency: 'JPY',
  });
});

test('the PDF draws every glyph, and runs to as many pages as 200 lines need', async ({
  plant,
}) => {
  const names = ['Подшипник', 'Łożysko', '轴承', 'm³/h ±2 °C'];
  const lines = Array.from({ length: 200 }, (_, index) => line({ part: names[index % 4] }));
  const pdf = await (await addDraft(plant, { lines })).exported('pdf');
  const drawn = charactersDrawnIn(pdf);
  expect([...names.join('')].filter((character) => !drawn.has(character))).toEqual([]);
  expect(pageCountOf(pdf)).toBeGreaterThan(5);
});

test('bad input is refused at its field', async ({ plant, server }) => {
  const elsewhere = await createPlant(server);
  const theirPart = await elsewhere.planner.post('/api/parts', { name: 'Seal' });
  const cases = [
    [{ lines: [line(), line({ qty: 0 })] }, 400, 'lines.1.qty'],
    [{ lines: [line({ qty: 1.0005 })] }, 400, 'lines.0.qty'],
    [{ lines: [line({ qty: 1e308 })] }, 400, 'lines.0.qty'],
    [{ lines: [line({ unit_price_minor: 12.5 })] }, 400, 'lines.0.unit_price_minor'],
    [{ lines: [line({ unit_price_minor: -1 })] }, 400, 'lines.0.unit_price_minor'],
    [{ lines: [line(), line({ currency: 'EUR' })] }, 400, 'lines.1.currency'],
    [{ lines: [line({ currency: 'DOLLARS' })] }, 400, 'lines.0.currency'],
    [{ lines: [line({ qty: 1e9, unit_price_minor: 1e9 })] }, 400, 'lines'],
    [{ lines: [] }, 400, 'lines'],
    [{ lines: Array(501).fill(line()) }, 400, 'lines'],
    [{ supplier: ' ' }, 400, 'supplier'],
    [{ lines: [line({ part_id: theirPart.id })] }, 404, 'lines.0.part_id'],
    [{ work_order_id: (await addOrder(elsewhere)).id }, 404, 'work_order_id'],
  ];
  for (const [fields, status, field] of cases) {
    const { body } = await plant.planner.request('POST', orders, {
      supplier: 'Acme',
      lines: twoLines,
      ...fields,
    });
    expect.soft([body.status, body.errors?.[0].field]).toEqual([status, field]);
  }
});

test('20 orders made at once get 20 numbers, which go on past four digits', async ({
  plant,
  server,
}) => {
  const made = await Promise.all(Array.from({ length: 20 }, () => addDraft(plant)));
  expect(new Set(made.map(({ number }) => number)).size).toBe(20);

  await server.sql("update purchase_orders set number = 'PO-9999' where id = $1", [made[0].id]);
  expect((await addDraft(plant)).number).toBe('PO-10000');
  expect((await addDraft(plant)).number).toBe('PO-10001');
});

test('an order goes from draft to sent to received, or is cancelled before receipt', async ({
  plant,
}) => {
  const order = await addDraft(plant, { supplier: null });
  expect(await order.moveTo('received')).toBe(409);
  expect(await order.moveTo('sent')).toBe(409);
  await plant.planner.patch(order.path, { supplier: 'Acme', status: 'sent' });
  expect(await order.moveTo('draft')).toBe(409);
  expect(await order.moveTo('received')).toBe(200);
  expect(await order.moveTo('cancelled')).toBe(409);

  const other = await addDraft(plant);
  await other.moveTo('sent');
  expect(await other.moveTo('cancelled')).toBe(200);
  expect(await other.moveTo('received')).toBe(409);
});

test('an offline edit is refused once the order is sent, whenever it was made', async ({
  plant,
  server,
}) => {
  const order = await addDraft(plant);
  server.skip(10 * minute);
  await order.moveTo('sent');
  server.skip(10 * minute);
  for (const madeAt of [server.now(-15 * minute), server.now(-5 * minute)]) {
    expect(
      await plant.admin.status('PATCH', order.path, { lines: [line()] }, actedAt(madeAt)),
    ).toBe(409);
  }
  expect(await plant.admin.get(order.path)).toMatchObject({
    total_minor: 3000,
    sent_at: server.now(-10 * minute),
  });
});

test('the total follows the newer of two edits to a draft', async ({ plant, server }) => {
  const { path } = await addDraft(plant);
  server.skip(10 * minute);
  await plant.planner.patch(path, { lines: [line({ qty: 1.005, unit_price_minor: 100 })] });
  const older = await plant.admin.patch(
    path,
    { lines: [line()], note: 'Urgent' },
    actedAt(server.now(-minute)),
  );
  expect(older).toMatchObject({ total_minor: 101, note: 'Urgent' });
});

test('a delivery that two people receive is added to stock once', async ({ plant }) => {
  const part = await plant.planner.post('/api/parts', { name: 'Bearing', stock: 1 });
  const order = await addDraft(plant, {
    lines: [line({ part_id: part.id }), line({ part: 'Freight' })],
  });
  await order.moveTo('sent');
  expect(await Promise.all([order.moveTo('received'), order.moveTo('received')])).toEqual([
    200, 200,
  ]);
  expect((await plant.operator.get(`/api/parts/${part.id}`)).stock).toBe(3);
});

test('finished orders are found by number, supplier or part', async ({ plant }) => {
  await addDraft(plant);
  await (await addDraft(plant)).moveTo('cancelled');
  const found = async (search) =>
    (await plant.planner.list(`${orders}/history?${new URLSearchParams({ search })}`)).map(
      ({ number }) => number,
    );
  expect(await found('seal ACME 0002')).toEqual(['PO-0002']);
  expect(await found('')).toEqual(['PO-0002']);
  expect(await found('%')).toEqual([]);
});

test("an operator's pull has parts but no purchase order", async ({ plant }) => {
  await addDraft(plant);
  await plant.planner.post('/api/parts', { name: 'Bearing' });
  const pulledBy = async (person) =>
    (await person.get('/api/sync')).changes.map(({ collection }) => collection);
  expect(await pulledBy(plant.planner)).toContain('purchase_orders');
  expect(await pulledBy(plant.operator)).toContain('parts');
  expect(await pulledBy(plant.operator)).not.toContain('purchase_orders');
});
