import { day, hour } from '@icm/domain/time/durations';
import { expect, test } from './support/fixtures';
import { createPlant } from './support/plant';
import { actedAt, addProgram, orderPath } from './support/work';

const generate = async ({ planner }) => (await planner.post('/api/programs/generate', {})).items;
const reread = ({ planner }, { id }) => planner.get(`/api/programs/${id}`);
const overdue = (server) => ({ interval_days: 30, last_done_at: server.now(-31 * day) });

test('a program needs a positive interval, and counts from its creation', async ({
  server,
  plant,
}) => {
  const { id: asset_id } = await plant.addAsset({ run_hours: 5000 });
  for (const wrong of [
    {},
    { interval_days: 0 },
    { interval_hours: -5 },
    { interval_days: 7, lead_days: 7 },
    { interval_days: 7, last_done_at: server.now(day) },
  ]) {
    const program = { asset_id, title: 'Grease', ...wrong };
    expect(await plant.planner.status('POST', '/api/programs', program)).toBe(400);
  }
  const program = await addProgram(plant, { asset_id, interval_hours: 250 });
  expect(program).toMatchObject({ last_done_at: server.now(), last_done_hours: 5000 });
  expect(await generate(plant)).toEqual([]);
  const edit = { interval_hours: null };
  expect(await plant.planner.status('PATCH', `/api/programs/${program.id}`, edit)).toBe(400);
});

test('a due program has one unfinished order, whatever its status', async ({ server, plant }) => {
  const lists = { steps: ['Isolate'], parts: [{ part: 'Grease', qty: 0.5 }] };
  const program = await addProgram(plant, { ...overdue(server), ...lists });
  const [order, ...others] = (await Promise.all([generate(plant), generate(plant)])).flat();
  expect(others).toEqual([]);
  expect(order).toMatchObject({
    program_id: program.id,
    kind: 'preventive',
    due_at: '2027-01-08T04:59:00.000Z',
    steps: [{ text: 'Isolate', done_at: null }],
    parts: lists.parts,
  });

  await plant.planner.patch(orderPath(order), { assignee_id: plant.operator.id });
  expect(await Promise.all([generate(plant), generate(plant)])).toEqual([[], []]);
  await plant.operator.post(orderPath(order, 'start'), {});
  expect(await generate(plant)).toEqual([]);
});

test('days are site dates, and closing early counts from the closing', async ({ server }) => {
  server.clock.set('2027-03-20T12:00:00Z');
  const plant = await createPlant(server);
  const last_done_at = '2027-03-01T23:30:00-05:00';
  const program = await addProgram(plant, { interval_days: 30, lead_days: 3, last_done_at });
  const generateAt = async (time) => {
    server.clock.set(time);
    await server.sweep('upkeep');
    const orders = await server.sql(
      "select * from work_orders where program_id = $1 and status = 'open'",
      [program.id],
    );
    return orders.map(({ id, due_at }) => ({ id, due: new Date(due_at) }));
  };

  expect(await generateAt('2027-03-27T23:59:00-04:00')).toEqual([]);
  const [order] = await generateAt('2027-03-28T00:00:00-04:00');
  expect(order.due).toEqual(new Date('2027-03-31T23:59:00-04:00'));

  server.clock.set('2027-03-29T10:00:00-04:00');
  await plant.operator.post(orderPath(order, 'close'), {});
  const [next] = await generateAt('2027-04-25T00:00:00-04:00');
  expect(next.due).toEqual(new Date('2027-04-28T23:59:00-04:00'));
});

test('with both intervals the first reached wins', async ({ server, plant }) => {
  const { id: asset_id } = await plant.addAsset({ run_hours: 4000.4 });
  const program = await addProgram(plant, { asset_id, interval_days: 90, interval_hours: 250 });
  const runTo = (run_hours) => plant.planner.patch(`/api/assets/${asset_id}`, { run_hours });
  await runTo(4250.3);
  expect(await generate(plant)).toEqual([]);
  await runTo(4250.4);
  const [order] = await generate(plant);

  await runTo(4260);
  server.skip(40 * hour);
  await runTo(4300);
  const finished = server.now(-30 * hour);
  await plant.operator.post(orderPath(order, 'close'), {}, actedAt(finished));
  expect(await reread(plant, program)).toMatchObject({
    last_done_at: finished,
    last_done_hours: 4270,
  });
});

test('last done never moves backwards', async ({ server, plant }) => {
  const program = await addProgram(plant, overdue(server));
  const [order] = await generate(plant);
  server.skip(2 * day);
  await plant.planner.patch(`/api/programs/${program.id}`, { last_done_at: server.now() });
  await plant.operator.post(orderPath(order, 'close'), {}, actedAt(server.now(-day)));
  await plant.planner.post(orderPath(order, 'reopen'), {});
  expect((await reread(plant, program)).last_done_at).toBe(server.now());
});

test("cancelling a program's order defers it to a day", async ({ server, plant }) => {
  const program = await addProgram(plant, overdue(server));
  const [order] = await generate(plant);
  const cancel = (body) => plant.planner.status('POST', orderPath(order, 'cancel'), body);
  expect(await cancel({ reason: 'Shutdown' })).toBe(400);
  expect(await cancel({ reason: 'Shutdown', defer_until: '2027-01-08' })).toBe(400);
  expect(await cancel({ defer_until: '2027-02-07' })).toBe(400);
  expect(await cancel({ reason: 'Shutdown', defer_until: '2027-02-07' })).toBe(200);
  expect((await reread(plant, program)).last_done_at).toBe(program.last_done_at);

  server.clock.set('2027-02-06T23:59:00-05:00');
  expect(await generate(plant)).toEqual([]);
  server.clock.set('2027-02-07T00:00:00-05:00');
  expect(await generate(plant)).toMatchObject([{ due_at: order.due_at }]);
  expect(await plant.planner.status('POST', orderPath(order, 'reopen'), {})).toBe(409);
});

test('a paused program makes no order, unless a planner asks for it', async ({ server, plant }) => {
  const program = await addProgram(plant, { ...overdue(server), paused: true });
  expect(await generate(plant)).toEqual([]);

  const plan = { due_at: server.now(day), assignee_id: plant.operator.id };
  const path = `/api/programs/${program.id}/work-order`;
  expect(await plant.planner.post(path, plan)).toMatchObject({ ...plan, status: 'assigned' });
  expect(await plant.planner.status('POST', path, plan)).toBe(409);
});

test('an order that a restore lost is made again, and takes the resent work', async ({
  server,
  plant,
}) => {
  await addProgram(plant, { ...overdue(server), steps: ['Isolate'] });
  const restore = await server.backUp();
  const [order] = await generate(plant);
  await restore();
  expect(await generate(plant)).toHaveLength(1);
  await plant.operator.post(orderPath(order, 'tick'), { step_id: order.steps[0].id });
  expect((await plant.operator.post(orderPath(order, 'close'), {})).status).toBe('done');
});

test('a deleted asset raises no new order', async ({ server, plant }) => {
  const { planner } = plant;
  const program = await addProgram(plant, overdue(server));
  await generate(plant);
  expect((await planner.get(`/api/assets/${program.asset_id}/deletion`)).effects).toEqual([
    '1 unfinished work order will be cancelled.',
    '1 maintenance program will be paused.',
  ]);
  await planner.delete(`/api/assets/${program.asset_id}`);
  expect(await generate(plant)).toEqual([]);
  expect(await planner.list('/api/work-orders')).toMatchObject([{ status: 'cancelled' }]);
  expect(await planner.status('PATCH', `/api/programs/${program.id}`, { paused: false })).toBe(404);
});
