import { hour, minute } from '@icm/domain/time/durations';
import { describeEvent } from '@icm/domain/work-orders/history';
import { expect, test } from './support/fixtures';
import { actedAt, addOrder, orderPath, partLine } from './support/work';

/** An order with two steps, made two hours ago, and a way to act on it as of some minutes ago. */
async function setUp(server, plant, steps = ['Isolate', 'Repack']) {
  const order = await addOrder(plant, { steps });
  server.skip(2 * hour);
  const send = (person, action, body, minutesAgo = 0) =>
    person.request(
      action ? 'POST' : 'PATCH',
      orderPath(order, action),
      body,
      actedAt(server.now(-minutesAgo * minute)),
    );
  const history = async () =>
    (await plant.operator.get(orderPath(order, 'history'))).items.flatMap((event) =>
      describeEvent(event, {}),
    );
  const notes = async () => (await plant.operator.list('/api/work-notes')).map(({ text }) => text);
  return { ...plant, order, send, history, notes };
}

const asSeen = { as_seen: { steps_left: 0 } };

test('two people who tick different steps both keep their ticks', async ({ server, plant }) => {
  const { order, send, planner, operator } = await setUp(server, plant);
  await send(planner, 'tick', { step_id: order.steps[1].id });
  const { body, headers } = await send(operator, 'tick', { step_id: order.steps[0].id }, 60);
  expect(body.steps).toMatchObject([
    { done_by: operator.id, done_at: server.now(-hour) },
    { done_by: planner.id },
  ]);
  expect(headers.get('icm-overruled')).toBeNull();
});

test('ticks on two steps with the same words do not compete', async ({ server, plant }) => {
  const { order, send, history, planner, operator } = await setUp(server, plant, [
    'Torque',
    'Torque',
  ]);
  await send(planner, 'tick', { step_id: order.steps[1].id });
  const { body } = await send(operator, 'tick', { step_id: order.steps[0].id }, 60);
  expect(body.steps).toMatchObject([{ done_by: operator.id }, { done_by: planner.id }]);
  expect(await history()).toEqual(
    expect.arrayContaining(['Ticked “Torque”', 'Ticked “Torque” (2)']),
  );
});

test('an older tick or edit loses, is told so, and stays in the history', async ({
  server,
  plant,
}) => {
  const { order, send, history, admin, planner, operator } = await setUp(server, plant);
  const step_id = order.steps[0].id;
  await send(planner, 'tick', { step_id, done: false }, 10);
  await send(planner, '', { priority: 'urgent' });

  const tick = await send(operator, 'tick', { step_id }, 60);
  expect(tick.body.steps[0].done_at).toBeNull();
  expect(decodeURIComponent(tick.headers.get('icm-overruled'))).toBe('step “Isolate”');

  const edit = await send(admin, '', { priority: 'low', title: 'Repack' }, 30);
  expect(edit.body).toMatchObject({ priority: 'urgent', title: 'Repack' });
  expect(edit.headers.get('icm-overruled')).toBe('priority');
  expect((await history()).sort()).toEqual([
    'Priority: Low (not applied: a newer change was kept)',
    'Priority: Medium → Urgent',
    'Ticked “Isolate” (not applied: a newer change was kept)',
    'Title: Repack leaking gland → Repack',
  ]);
});

test('rewording the steps keeps a tick that was made meanwhile', async ({ server, plant }) => {
  const { order, send, planner, operator } = await setUp(server, plant);
  const [{ id }] = order.steps;
  await send(operator, 'tick', { step_id: id });
  const steps = [{ text: 'Get a permit' }, { id, text: 'Isolate and lock' }];
  expect((await send(planner, '', { steps }, 60)).body.steps).toMatchObject([
    { text: 'Get a permit', done_by: null },
    { text: 'Isolate and lock', done_by: operator.id },
  ]);
});

test('offline work counts though the order changed and was cancelled', async ({
  server,
  plant,
}) => {
  const { send, planner, operator } = await setUp(server, plant);
  await send(planner, '', { steps: [{ text: 'A new step' }], assignee_id: operator.id });
  await send(planner, 'cancel', { reason: 'No time' });
  expect((await send(operator, 'close', asSeen, 60)).body).toMatchObject({
    status: 'done',
    closed_at: server.now(-hour),
    cancelled_at: null,
  });
});

test('offline work on an unassigned order counts though it was assigned meanwhile', async ({
  server,
  plant,
}) => {
  const { send, planner, operator } = await setUp(server, plant);
  await send(planner, '', { assignee_id: planner.id }, 30);
  expect((await send(operator, 'close', asSeen)).status).toBe(403);
  expect((await send(operator, 'close', asSeen, 60)).body.closed_by).toBe(operator.id);
});

test('closing twice is closing once, and what the second adds is a note', async ({
  server,
  plant,
}) => {
  const { send, notes, planner, operator } = await setUp(server, plant);
  const closing = { note: 'Tightened', downtime_min: 30 };
  const first = await send(planner, 'close', closing, 20);
  await send(planner, 'close', closing);
  const second = await send(operator, 'close', { note: 'Sleeve is scored', downtime_min: 90 });
  expect(second.body).toEqual(first.body);
  expect(await notes()).toEqual(['Sleeve is scored\nDowntime: 1 h 30 min']);
});

test('a closing from before a reopening leaves the order open', async ({ server, plant }) => {
  const { send, notes, planner, operator } = await setUp(server, plant);
  await send(planner, 'close', asSeen, 30);
  await send(planner, 'reopen', {}, 10);
  const late = await send(operator, 'close', { note: 'Looked dry' }, 60);
  expect([late.body.status, late.headers.get('icm-overruled')]).toEqual(['open', 'status']);
  expect(await notes()).toEqual(['Looked dry']);
});

test('parts leave the stock once, on closing, and come back on reopening', async ({
  server,
  plant,
}) => {
  const { send, planner, operator } = await setUp(server, plant);
  const { id: part_id } = await planner.post('/api/parts', { name: 'Bearing', stock: 10 });
  const stock = async () => (await planner.get(`/api/parts/${part_id}`)).stock;

  await send(planner, 'parts', partLine({ part_id, qty: 2 }));
  await send(planner, 'parts', partLine({ part: 'Rag', qty: 1 }));
  expect(await stock()).toBe(10);
  await send(planner, 'close', asSeen);
  await send(planner, 'close', asSeen);
  expect(await stock()).toBe(8);

  const offline = partLine({ part_id, qty: 1.5 });
  await send(operator, 'parts', offline, 60);
  expect(await stock()).toBe(6.5);
  await send(operator, 'parts', { line: { ...offline.line, qty: 0 } });
  expect(await stock()).toBe(8);
  await send(planner, 'reopen', {});
  expect(await stock()).toBe(10);
  await send(planner, 'close', asSeen);
  expect(await stock()).toBe(8);
});

test('a problem reported offline is kept though its asset was deleted', async ({ plant }) => {
  const { id: asset_id } = await plant.addAsset();
  await plant.planner.delete(`/api/assets/${asset_id}`);
  const order = { asset_id, title: 'Guard is loose' };
  expect(await plant.planner.status('POST', '/api/work-orders', order)).toBe(404);
  const request = { ...order, is_request: true };
  expect(await plant.operator.status('POST', '/api/work-orders', request)).toBe(201);
});
