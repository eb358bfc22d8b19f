import { expect, test } from './support/fixtures';
import { addRoute } from './support/rounds';
import { faultsIn, recordsBy, upload } from './support/spreadsheets';

const register = [
  'Tag,Description,ID,Parent,Criticality,Maker',
  'M1,Motor,30,20,High,ABB',
  'P1,Pump,20,10,5,',
  'F1,Fan,40,Intake works,,',
  'V1,Valve,50,p1,,',
  'INT,Intake works,10,null,,',
];
const mapped = { 'map.name': 'description' };

test('children may come first, and name their parent by tag, name or old id', async ({
  plant: { planner },
}) => {
  expect(await upload(planner, 'assets', register, mapped)).toMatchObject({
    status: 200,
    created: 5,
    errors: [],
  });
  const { M1, P1, F1, V1, INT } = await recordsBy('tag', planner, 'assets');
  expect([M1, P1, F1, V1, INT].map((one) => one.parent_id)).toEqual([
    P1.id,
    INT.id,
    INT.id,
    P1.id,
    null,
  ]);
  expect(M1).toMatchObject({ criticality: 4, external_id: '30' });
  expect(M1.attributes).toEqual({ Maker: 'ABB' });
});

test('a preview and a second import change nothing', async ({ plant: { planner } }) => {
  const preview = await upload(planner, 'assets', register, { dry_run: true, suggest: true });
  expect(preview.created).toBe(5);
  expect(preview.mapping).toContainEqual(
    expect.objectContaining({ field: 'name', column: 'Description' }),
  );
  expect(await planner.list('/api/assets')).toEqual([]);

  const send = (headers?) => upload(planner, 'assets', register, mapped, headers);
  const once = { 'idempotency-key': 'once' };
  expect(await Promise.all([send(once), send(once)])).toMatchObject([
    { created: 5 },
    { created: 5 },
  ]);
  const { version } = await planner.get('/api/sync');
  expect(await send()).toMatchObject({ created: 0, updated: 0, unchanged: 5 });
  expect((await planner.get('/api/sync')).version).toBe(version);
});

test('a later file changes what it says, and a blank cell erases nothing', async ({
  server,
  plant: { planner },
}) => {
  await upload(planner, 'assets', register, mapped);
  const answer = await upload(planner, 'assets', [
    'tag,name,parent,criticality,Model,MAKER',
    'M1,Motor,F1,,M3BP,ABB',
  ]);
  expect(answer.examples[0].changes).toEqual([
    { field: 'Model', from: '', to: 'M3BP' },
    { field: 'Parent', from: 'P1', to: 'F1' },
  ]);
  const { M1, F1 } = await recordsBy('tag', planner, 'assets');
  expect(M1).toMatchObject({
    parent_id: F1.id,
    criticality: 4,
    attributes: { Maker: 'ABB', Model: 'M3BP' },
  });
  const edits = "select * from audit_log where record_id = $1 and not changes ? 'tag'";
  expect(await server.sql(edits, [M1.id])).toMatchObject([
    { user_id: planner.id, record_name: 'Motor', changes: { parent_id: { to: F1.id } } },
  ]);
});

test('one bad row refuses the file, and each fault has its row, column and cause', async ({
  plant,
}) => {
  const top = await plant.addAsset({ tag: 'TOP' });
  await plant.addAsset({ tag: 'LOW', parent_id: top.id });
  const answer = await upload(plant.planner, 'assets', [
    'tag,name,parent,run_hours',
    'A,Good,,',
    '',
    'a,Twin,,',
    'B,Lost,NOWHERE,',
    'C,Odd,,many',
    'D,Below odd,C,-1',
    'TOP,Top,LOW,',
  ]);
  expect(answer.status).toBe(400);
  expect(faultsIn(answer)).toEqual([
    '4 tag: This is a duplicate: row 2 has the same tag.',
    '5 parent: No asset has the tag, name or id "NOWHERE".',
    '6 run_hours: "many" is not a number.',
    '7 run_hours: Enter 0 or more.',
    expect.stringContaining('8 parent: These parents form a cycle.'),
  ]);
  expect(await plant.planner.list('/api/assets')).toHaveLength(2);
});

test('points offer to add their missing assets, and keep the rules for limits', async ({
  plant: { admin, planner },
}) => {
  const header = 'asset,name,unit,high_warn,high_alarm';
  const file = [header, 'P9,Temperature,°C,60,80', 'p9,Flow,,,'];
  expect(await upload(admin, 'points', file)).toMatchObject({
    status: 400,
    missing_assets: { count: 1 },
  });
  expect((await upload(planner, 'points', file, { create_assets: true })).status).toBe(403);
  expect(await admin.list('/api/assets')).toEqual([]);

  expect((await upload(admin, 'points', file, { create_assets: true })).created).toBe(2);
  expect(await upload(planner, 'points', [...file, 'P9,Speed,rpm,,'])).toMatchObject({
    created: 1,
    unchanged: 2,
  });
  expect(faultsIn(await upload(admin, 'points', [header, 'P9,Temperature,°C,90,']))).toEqual([
    '2 high_alarm: High alarm cannot be below high warning.',
  ]);
});

test('units that readings have fixed are refused at their rows, in the preview too', async ({
  plant: { admin },
}) => {
  await upload(admin, 'points', ['asset,name,unit', 'P,A,bar', 'P,B,bar', 'P,C,bar'], {
    create_assets: true,
  });
  await upload(admin, 'readings', ['time,B,C', '2026-01-01,2,3']);
  const file = ['asset,name,Unit', 'P,A,psi', 'P,B,psi', 'P,C,psi'];
  const errors = [3, 4].map((row) => ({ row, column: 'Unit' }));
  expect(await upload(admin, 'points', file, { dry_run: true })).toMatchObject({
    status: 400,
    updated: 1,
    refused: 2,
    errors,
  });
  expect(await upload(admin, 'points', file)).toMatchObject({ status: 400, updated: 0, errors });
  expect((await admin.list('/api/points')).map(({ unit }) => unit)).toEqual(['bar', 'bar', 'bar']);
});

test('the preview refuses a new name only for a point that a route finds by name', async ({
  plant,
}) => {
  const { assets, points } = await addRoute(plant);
  const spare = await plant.addPoint({ asset_id: assets[0].id, name: 'Spare' });
  const preview = ({ id }) =>
    upload(plant.admin, 'points', ['id,asset,name', `${id},P101,Renamed`], { dry_run: true });

  expect(faultsIn(await preview(points[0]))).toEqual([
    expect.stringContaining('2 name: The route "Pump house" finds this point by its name.'),
  ]);
  expect(await preview(spare)).toMatchObject({ status: 200, updated: 1 });
  expect(await recordsBy('name', plant.admin, 'points')).not.toHaveProperty('Renamed');
});

test('an imported sensor feeds the point of its own asset at once', async ({ plant }) => {
  const { admin } = plant;
  await upload(admin, 'points', ['asset,name,high_alarm', 'P1,Temp,80', 'P2,Temp,99'], {
    create_assets: true,
  });
  const header = 'device_id,asset,point,interval_s';
  expect(
    faultsIn(await upload(admin, 'sensors', [header, '01,,Temp,60', '02,P1,Flow,60'])),
  ).toEqual([
    '2 point: More than one point is known as "Temp".',
    '3 point: This asset has no point "Flow". Import the points first.',
  ]);
  await upload(admin, 'sensors', [header, '001,P1,Temp,60']);
  await (
    await plant.addGateway()
  ).post('/ingest', { device_id: '001', ts: '2027-01-08T12:00:00Z', value: 85 });
  expect(await admin.list('/api/alerts')).toMatchObject([{ severity: 'alarm' }]);
});
