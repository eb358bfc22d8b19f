import { expect, test } from './support/fixtures';
import { createPlant } from './support/plant';
import { faultsIn, recordsBy, upload } from './support/spreadsheets';
import { addProgram, orderPath } from './support/work';

const adding = { create_assets: true };

test('history without a status is done on its date, uses no stock and tells no one', async ({
  server,
  plant,
}) => {
  const { planner, operator } = plant;
  await upload(planner, 'parts', ['name,stock', 'Seal,5']);
  await upload(
    planner,
    'work-orders',
    [
      'asset,title,date,status,assignee,parts',
      'P1,Leak,2020-07-01,,Alex Moreno,2 x Seal',
      'P1,Noise,2026-07-01,APPR,Alex Moreno,',
    ],
    adding,
  );
  const { Seal } = await recordsBy('name', planner, 'parts');
  const at = '2020-07-01T04:00:00.000Z';
  expect(await recordsBy('title', planner, 'work-orders')).toMatchObject({
    Leak: { status: 'done', created_at: at, closed_at: at, parts: [{ part_id: Seal.id, qty: 2 }] },
    Noise: { status: 'assigned', assignee_id: operator.id, closed_at: null },
  });
  expect(Seal.stock).toBe(5);
  expect(await server.sql('select 1 from notices where site_id = $1', [plant.site.id])).toEqual([]);
});

test('a row without an id is known by its content and by which repeat it is', async ({
  plant: { planner },
}) => {
  const [header, job] = ['asset,title,date,cost', 'A,Grease,2020-01-01,10'];
  expect((await upload(planner, 'work-orders', [header, job, job], adding)).created).toBe(2);
  const longer = [header, 'A,Grease,2020-01-01,-10', job, job, job];
  expect(await upload(planner, 'work-orders', longer)).toMatchObject({
    created: 2,
    updated: 0,
    unchanged: 2,
  });
});

test('a row with an id changes its order, but never reopens what was closed in the app', async ({
  plant: { planner },
}) => {
  const send = (...rows) =>
    upload(planner, 'work-orders', ['id,asset,title,status,closed_at', ...rows], adding);
  await send('1,A,Belt,open,0/1/00', '2,A,Oil,open,');
  await planner.post(
    `/api/work-orders/${(await recordsBy('title', planner, 'work-orders')).Oil.id}/close`,
    {},
  );
  expect(await send('1,A,Belt,COMP,2026-05-05', '2,A,Oil,open,')).toMatchObject({
    created: 0,
    updated: 1,
    unchanged: 1,
  });
  expect(await recordsBy('title', planner, 'work-orders')).toMatchObject({
    Belt: { status: 'done' },
    Oil: { status: 'done' },
  });
});

test('exported orders keep their numbers, notes, ticks and programs on another site', async ({
  server,
  plant,
}) => {
  const { planner, operator } = plant;
  const last_done_at = '2026-01-01T00:00:00Z';
  const program = await addProgram(plant, { interval_days: 30, last_done_at, steps: ['A', 'B'] });
  await planner.post('/api/programs/generate', {});
  const [order] = await planner.list('/api/work-orders');
  await operator.post(orderPath(order, 'tick'), { step_id: order.steps[0].id });
  const text = 'Nipple is blocked.\n\n[2026-01-01T00:00:00.000Z Not a heading]\n  Indented';
  const { created_at } = await operator.post('/api/work-notes', { work_order_id: order.id, text });
  await upload(planner, 'work-orders', [
    'our_number,asset,title,status',
    `WO-2040,${order.asset_id},Paint,open`,
  ]);
  await operator.post('/api/work-orders', { asset_id: order.asset_id, title: 'Leak' });

  const { admin } = await createPlant(server);
  for (const kind of ['assets', 'programs', 'work-orders', 'work-orders']) {
    expect((await upload(admin, kind, await planner.get(`/api/exports/${kind}`))).status).toBe(200);
  }
  expect(String(await admin.get('/api/exports/work-orders'))).toBe(
    String(await planner.get('/api/exports/work-orders')),
  );
  expect(await recordsBy('number', admin, 'work-orders')).toMatchObject({
    1001: { program_id: program.id, steps: [{ done_at: expect.any(String) }, { done_at: null }] },
    2040: { title: 'Paint' },
    2041: { title: 'Leak', is_request: true },
  });
  expect(await admin.list('/api/work-notes')).toMatchObject([
    { work_order_id: order.id, text, created_at, author_id: null, author_name: 'Alex Moreno' },
  ]);
  expect((await admin.post('/api/programs/generate', {})).created).toBe(0);
});

test('an imported order gives way to the number and the program of one that is there', async ({
  server,
  plant,
}) => {
  await addProgram(plant, { interval_days: 30, last_done_at: '2026-01-01T00:00:00Z' });
  await plant.planner.post('/api/programs/generate', {});
  const { admin } = await createPlant(server);
  const move = async (kind) => upload(admin, kind, await plant.admin.get(`/api/exports/${kind}`));
  await move('assets');
  await move('programs');
  await admin.post('/api/programs/generate', {});

  expect(await move('work-orders')).toMatchObject({ created: 1, updated: 0, notes: { length: 2 } });
  expect(await recordsBy('number', admin, 'work-orders')).toMatchObject({
    1001: { program_id: expect.any(String) },
    1002: { program_id: null },
  });
});

test('unknown words and two-way dates get questions, whose answers let the file in', async ({
  plant: { planner },
}) => {
  const file = ['asset,title,date,priority', 'A,Belt,03/04/2020,P1'];
  const send = (answers) => upload(planner, 'work-orders', file, { ...adding, ...answers });
  expect(await send({})).toMatchObject({
    errors: [{ row: 2, column: 'date' }],
    questions: [{ parameter: 'date_order' }],
  });
  const date_order = 'month-first';
  const [{ parameter }] = (await send({ date_order })).questions;
  await send({ date_order, [parameter]: 'urgent' });
  expect(await planner.list('/api/work-orders')).toMatchObject([
    { priority: 'urgent', closed_at: '2020-03-04T05:00:00.000Z' },
  ]);
});

test('programs of one title keep their own intervals when the file comes again', async ({
  plant: { planner },
}) => {
  const rows = [7, 14, 30, 60, 90, 180, 365].map((days) => `A,Service,${days}`);
  const file = ['asset,title,interval_days', ...rows];
  await upload(planner, 'programs', file, adding);
  expect(await upload(planner, 'programs', file)).toMatchObject({ updated: 0, unchanged: 7 });
});

test('programs take a frequency, and keep the rules of the form', async ({
  plant: { planner },
}) => {
  const header = 'asset,title,frequency,frequency_unit,last_done_at';
  expect(
    faultsIn(
      await upload(planner, 'programs', [header, 'A,Oil,,,', 'A,Belt,1,week,2030-01-01'], adding),
    ),
  ).toEqual([
    '2 interval_days: Give an interval in days, in run hours, or both.',
    expect.stringContaining('3 last_done_at: '),
  ]);
  await upload(planner, 'programs', [header, 'A,Oil,500,Hours,', 'A,Belt,2,weekly,'], adding);
  expect(await recordsBy('title', planner, 'programs')).toMatchObject({
    Oil: { interval_hours: 500, interval_days: null },
    Belt: { interval_days: 14 },
  });
});

test('prices ask for their currency, and parts of one name are told apart by number', async ({
  plant: { planner },
}) => {
  const header = 'name,part_number,unit_price,stock';
  const file = [header, 'Seal,001,19.99,4'];
  expect((await upload(planner, 'parts', file)).questions).toMatchObject([
    { parameter: 'currency' },
  ]);
  await upload(planner, 'parts', file, { currency: 'EUR' });
  await upload(planner, 'parts', [header, 'Seal,002,1500,'], { currency: 'JPY' });
  expect(await recordsBy('part_number', planner, 'parts')).toMatchObject({
    '001': { unit_price_minor: 1999, currency: 'EUR', stock: 4 },
    '002': { unit_price_minor: 1500, currency: 'JPY', stock: 0 },
  });
});
