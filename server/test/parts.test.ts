import { hour } from '@icm/domain/time/durations';
import { expect, test } from './support/fixtures';
import { createPlant } from './support/plant';
import { actedAt, addOrder, addProgram, orderPath, partLine } from './support/work';

async function addPart({ planner }, fields) {
  const { id, name } = await planner.post('/api/parts', { name: 'Bearing oil', ...fields });
  const path = `/api/parts/${id}`;
  return {
    path,
    use: (qty) => ({ part_id: id, part: name, qty }),
    stock: async () => (await planner.get(path)).stock,
  };
}

test('stock is the sum of its movements, in whatever order they arrive', async ({
  plant,
  server,
}) => {
  const { planner, operator } = plant;
  const oil = await addPart(plant, { stock: 1 });
  const first = await addOrder(plant, { parts: [oil.use(0.1), { part: 'Rags', qty: 3 }] });
  const second = await addOrder(plant, { parts: [oil.use(0.2)] });

  server.skip(3 * hour);
  await planner.post(`${oil.path}/movements`, { qty: -0.9, note: 'Spilt' });
  await operator.post(orderPath(second, 'close'), {}, actedAt(server.now(-hour)));
  await operator.post(orderPath(first, 'close'), {}, actedAt(server.now(-2 * hour)));

  expect(await oil.stock()).toBe(-0.2);
  const newer = await planner.get(`${oil.path}/movements?limit=3`);
  const older = await planner.get(`${oil.path}/movements?after=${newer.next}`);
  expect([...newer.items, ...older.items]).toMatchObject([
    { reason: 'adjusted', qty: -0.9, note: 'Spilt', user_id: planner.id },
    { reason: 'used', qty: -0.2, order_id: second.id, user_id: operator.id },
    { reason: 'used', qty: -0.1, order_id: first.id },
    { reason: 'counted', qty: 1 },
  ]);
});

test('a part number belongs to one live part, and a price needs its currency', async ({
  plant,
}) => {
  const refusalOf = async (fields) =>
    (await plant.planner.request('POST', '/api/parts', { name: 'Oil', ...fields })).body;
  const { path } = await addPart(plant, { part_number: 'OIL-68' });
  expect(await refusalOf({ part_number: 'oil-68' })).toMatchObject({
    status: 409,
    errors: [{ field: 'part_number' }],
  });
  expect(await refusalOf({ unit_price_minor: 715 })).toMatchObject({
    status: 400,
    errors: [{ field: 'currency' }],
  });

  await plant.planner.delete(path);
  expect(await plant.planner.status('POST', `${path}/movements`, { qty: 1 })).toBe(404);
  expect(await (await addPart(plant, { part_number: 'OIL-68' })).stock()).toBe(0);
});

test("another site's part is unknown to orders and programs", async ({ server, plant }) => {
  const foreign = await (await createPlant(server)).planner.post('/api/parts', { name: 'Seal' });
  const use = { part: 'Seal', qty: 1, part_id: foreign.id };
  const [order, program] = [await addOrder(plant), await addProgram(plant, { interval_days: 7 })];
  const plan = { asset_id: order.asset_id, title: 'Reseal', interval_days: 7, parts: [use] };
  const lines = [{ ...use, unit_price_minor: 1, currency: 'USD' }];
  for (const [method, path, input, field] of [
    ['POST', '/api/work-orders', plan, 'parts.0.part_id'],
    ['PATCH', orderPath(order), plan, 'parts.0.part_id'],
    ['POST', orderPath(order, 'parts'), partLine(use), 'line.part_id'],
    ['POST', '/api/programs', plan, 'parts.0.part_id'],
    ['PATCH', `/api/programs/${program.id}`, plan, 'parts.0.part_id'],
    ['POST', '/api/purchase-orders', { supplier: 'Acme', lines }, 'lines.0.part_id'],
  ]) {
    const { body } = await plant.planner.request(method, path, input);
    expect(body).toMatchObject({ status: 404, errors: [{ field }] });
  }
});
