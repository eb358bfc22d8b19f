import { randomUUID } from 'node:crypto';
import { day, hour } from '@icm/domain/time/durations';
import { expect, test } from './support/fixtures';
import { addPhoto } from './support/photos';
import { createPlant } from './support/plant';
import { addOrder, orderPath, raiseAlarm } from './support/work';

test('an order needs only an asset and a title, and the server numbers it', async ({ plant }) => {
  const asset_id = (await plant.addAsset()).id;
  const orders = await Promise.all([1, 2, 3].map(() => addOrder(plant, { asset_id })));
  expect(orders.map(({ number }) => number).sort()).toEqual([1001, 1002, 1003]);
  expect(orders[0]).toMatchObject({
    status: 'open',
    priority: 'medium',
    kind: 'corrective',
    is_request: false,
    due_at: null,
    steps: [],
    parts: [],
  });
});

test('bad input is refused at its field', async ({ server, plant }) => {
  const order = await addOrder(plant);
  const foreign = await createPlant(server);
  const refusalOf = async (method, path, body) => {
    const answer = await plant.planner.request(method, path, body);
    return [answer.status, answer.body.errors[0].field];
  };
  const edit = (fields) => refusalOf('PATCH', orderPath(order), fields);
  const close = (fields) => refusalOf('POST', orderPath(order, 'close'), fields);

  expect(await edit({ title: ' ' })).toEqual([400, 'title']);
  expect(await edit({ status: 'done' })).toEqual([400, 'status']);
  expect(await edit({ parts: [{ part: 'Seal', qty: 0 }] })).toEqual([400, 'parts.0.qty']);
  expect(await edit({ assignee_id: foreign.operator.id })).toEqual([404, 'assignee_id']);
  expect(await edit({ asset_id: (await foreign.addAsset()).id })).toEqual([404, 'asset_id']);
  expect(await close({ downtime_min: -1 })).toEqual([400, 'downtime_min']);
  expect(await close({ failure_mode: 'XYZ' })).toEqual([400, 'failure_mode']);
  expect(await close({ failed_at: server.now(hour) })).toEqual([400, 'failed_at']);
});

test("an operator's order is a request that keeps its text and photos", async ({
  server,
  plant,
}) => {
  const { operator, planner } = plant;
  const report = {
    asset_id: (await plant.addAsset()).id,
    title: 'Gland leaks',
    description: 'A drip a second',
    photo_ids: [await addPhoto(operator)],
  };
  const assigned = { ...report, assignee_id: operator.id };
  expect(await operator.status('POST', '/api/work-orders', assigned)).toBe(403);

  const request = await operator.post('/api/work-orders', { ...report, is_request: false });
  expect(request).toMatchObject({ status: 'open', is_request: true, accepted_at: null });
  expect(await planner.patch(orderPath(request), { assignee_id: operator.id })).toMatchObject({
    ...assigned,
    status: 'assigned',
    accepted_at: server.now(),
  });
});

test('two taps on an alert make one order, and leave the alert open', async ({ server, plant }) => {
  const { planner, operator } = plant;
  const alert = await raiseAlarm(plant, server);
  const create = (person) => person.post(`/api/alerts/${alert.id}/work-order`, {});
  const [first, second] = await Promise.all([create(planner), create(operator)]);
  expect(second.id).toBe(first.id);
  expect(first).toMatchObject({
    alert_id: alert.id,
    title: 'Bearing temperature alarm',
    priority: 'urgent',
  });
  expect(await planner.get(`/api/alerts/${alert.id}`)).toEqual(alert);

  await planner.post(orderPath(first, 'close'), {});
  expect((await create(planner)).id).not.toBe(first.id);
  expect(await planner.status('POST', orderPath(first, 'reopen'), {})).toBe(409);
});

test("offline work on an alert's second order lands on the first", async ({ server, plant }) => {
  const path = `/api/alerts/${(await raiseAlarm(plant, server)).id}/work-order`;
  const first = await plant.planner.post(path, {});
  const onPhone = { id: randomUUID() };
  await plant.operator.post(path, { work_order_id: onPhone.id });
  await plant.operator.post('/api/work-notes', { work_order_id: onPhone.id, text: 'Fan blocked' });
  const closed = await plant.operator.post(orderPath(onPhone, 'close'), { downtime_min: 20 });
  expect(closed).toMatchObject({ id: first.id, status: 'done' });
  expect(await plant.planner.list(`/api/work-notes?work_order_id=${first.id}`)).toHaveLength(1);
});

test('operators work their own orders, unassigned ones and ones that were theirs', async ({
  plant,
}) => {
  const { planner, operator } = plant;
  const colleague = await plant.addPerson('operator');
  const close = (order) => operator.status('POST', orderPath(order, 'close'), {});
  expect(await close(await addOrder(plant, { assignee_id: colleague.id }))).toBe(403);
  expect(await close(await addOrder(plant))).toBe(200);

  const takenAway = await addOrder(plant, { assignee_id: operator.id });
  await planner.patch(orderPath(takenAway), { assignee_id: colleague.id });
  expect(await close(takenAway)).toBe(200);
});

test('closing with steps left takes a note', async ({ server, plant }) => {
  const { operator } = plant;
  const order = await addOrder(plant, { steps: ['Isolate', 'Repack'] });
  const ticked = await operator.post(orderPath(order, 'tick'), { step_id: order.steps[0].id });
  expect(ticked).toMatchObject({ status: 'in_progress', started_at: server.now() });

  expect(await operator.status('POST', orderPath(order, 'close'), { note: ' ' })).toBe(400);
  const closing = { note: 'Only needed tightening', downtime_min: 45, failure_mode: 'ELP' };
  expect(await operator.post(orderPath(order, 'close'), closing)).toMatchObject({
    status: 'done',
    closed_by: operator.id,
    close_note: closing.note,
    downtime_min: 45,
    failure_mode: 'ELP',
  });
});

test('a finished order has to be reopened before it ends another way', async ({ plant }) => {
  const order = await addOrder(plant, { assignee_id: plant.operator.id });
  const send = (action) =>
    plant.planner.request('POST', orderPath(order, action), { reason: 'Duplicate' });
  expect((await send('cancel')).body).toMatchObject({ status: 'cancelled', closed_at: null });
  expect((await send('close')).status).toBe(409);
  expect((await send('reopen')).body).toMatchObject({ status: 'assigned', cancel_reason: null });
  expect((await send('close')).body.status).toBe('done');
  expect((await send('cancel')).status).toBe(409);
});

test('only a new assignee is notified, and not of their own doing', async ({ server, plant }) => {
  const { planner, operator, site } = plant;
  const order = await addOrder(plant, { assignee_id: planner.id });
  await planner.patch(orderPath(order), { assignee_id: operator.id });
  await planner.patch(orderPath(order), { assignee_id: operator.id, priority: 'high' });
  expect(await server.sql('select * from notices where site_id = $1', [site.id])).toMatchObject([
    {
      category: 'work',
      title: 'Assigned to you: Repack leaking gland',
      body: 'WO-1001 · Pump P-101 · Medium priority',
      audience: { user_ids: [operator.id] },
    },
  ]);
});

test("a leaver's work becomes unassigned", async ({ plant }) => {
  const order = await addOrder(plant, { assignee_id: plant.operator.id });
  await plant.admin.patch(`/api/users/${plant.operator.id}`, { active: false });
  expect(await plant.admin.get(orderPath(order))).toMatchObject({
    status: 'open',
    assignee_id: null,
  });
});

test('old finished work stays off new devices, and is found by search', async ({
  server,
  plant,
}) => {
  const { planner } = plant;
  const blower = await plant.addAsset({ name: 'Blower B-202' });
  const old = [];
  for (const fields of [{ title: 'Open valve 100%' }, { asset_id: blower.id }, {}]) {
    const order = await addOrder(plant, fields);
    await planner.post('/api/work-notes', { work_order_id: order.id, text: 'Seen' });
    old.push(await planner.post(orderPath(order, 'close'), {}));
    server.skip(hour);
  }
  const open = await addOrder(plant);
  server.skip(15 * day);

  const { changes } = await planner.get('/api/sync');
  const synced = changes.filter(({ collection }) => collection.startsWith('work_'));
  expect(synced.flatMap(({ records }) => records)).toEqual([open]);

  const search = (query) => planner.get(`/api/work-orders/finished?${new URLSearchParams(query)}`);
  const page = await search({ limit: 2 });
  expect(page.items).toEqual([old[2], old[1]]);
  expect(await search({ after: page.next })).toEqual({ items: [old[0]], next: null });
  expect((await search({ search: 'gland BLOWER' })).items).toEqual([old[1]]);
  expect((await search({ search: 'WO-1003' })).items).toEqual([old[2]]);
  expect((await search({ search: '%' })).items).toEqual([old[0]]);
  expect((await search({ kind: 'preventive' })).items).toEqual([]);
});

test('a job card is a PDF with the photos that have arrived', async ({ plant }) => {
  const photo_ids = [await addPhoto(plant.operator), randomUUID()];
  const parts = [{ part: 'Подшипник', qty: 2 }];
  const order = await addOrder(plant, { steps: ['Isolate'], parts, photo_ids });
  const { headers, body } = await plant.operator.request('GET', orderPath(order, 'job-card'));
  expect(headers.get('content-type')).toBe('application/pdf');
  expect(headers.get('content-disposition')).toContain('WO-1001.pdf');
  expect(body.toString('latin1').match(/\/Subtype \/Image/g)).toHaveLength(1);
});
