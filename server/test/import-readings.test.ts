import { enqueueChanged, waitingAssets } from '../src/features/early-warning/queue';
import { expect, test } from './support/fixtures';
import { createPlant } from './support/plant';
import { faultsIn, recordsBy, upload } from './support/spreadsheets';

const readingsOf = async (person, { id }) =>
  (await person.list(`/api/points/${id}/readings`)).map(({ taken_at, value }) => [taken_at, value]);

test('a wide file counts its status words, raises no alert, and goes in once', async ({
  plant,
}) => {
  const point = await plant.addPoint();
  const file = [
    ',bearing\u00a0temperature (°C),Flow',
    ',°C,m³/h',
    '2027-01-08 06:00,95,Bad',
    '2027-01-08 06:59,99.5,0',
    '2027-01-08 05:00,Comm Fail,',
    '2031-01-01,1,',
  ];
  const send = (options) =>
    upload(plant.planner, 'readings', file, { asset_id: point.asset_id, ...options });
  expect(await send({})).toMatchObject({ status: 400, missing_points: { examples: ['Flow'] } });
  expect(await send({ skip_points: true, dry_run: true })).toMatchObject({ created: 2 });
  expect(await send({ create_points: true, dry_run: true })).toMatchObject({ created: 3 });
  expect(await plant.planner.list('/api/points')).toHaveLength(1);

  expect(await send({ create_points: true })).toMatchObject({ created: 3, skipped: 3, errors: [] });
  expect(await send({})).toMatchObject({ created: 0, unchanged: 3 });
  expect(await readingsOf(plant.planner, point)).toEqual([
    ['2027-01-08T11:00:00.000Z', 95],
    ['2027-01-08T11:59:00.000Z', 99.5],
  ]);
  expect(await plant.planner.list('/api/alerts')).toEqual([]);
});

test('a long file keeps both halves of the hour that the autumn change repeats', async ({
  plant: { planner },
}) => {
  const rows = ['00:30', '01:30', '01:30', '02:30'].flatMap((time, index) =>
    ['A', 'B'].map((name) => `P1;${name};2026-11-01;${time};${index},5`),
  );
  await upload(planner, 'readings', ['Asset;Point;Date;Time;Value', ...rows], {
    create_assets: true,
    create_points: true,
  });
  const { B } = await recordsBy('name', planner, 'points');
  expect(await readingsOf(planner, B)).toEqual(
    [4, 5, 6, 7].map((hour) => [`2026-11-01T0${hour}:30:00.000Z`, hour - 3.5]),
  );
});

test('a fault anywhere in a file leaves no reading and no point behind', async ({ plant }) => {
  const point = await plant.addPoint({ name: 'Temp' });
  const answer = await upload(
    plant.planner,
    'readings',
    [
      'time,point,value,unit',
      '2026-01-01,Temp,1,',
      '2026-01-01,New,1,',
      'noon,Temp,2,',
      '2026-01-02,Temp,1.2.3,',
      '2026-01-03,Temp,70,°F',
    ],
    { asset_id: point.asset_id, create_points: true },
  );
  expect(faultsIn(answer)).toEqual([
    expect.stringContaining('4 time: "noon" is not a date.'),
    '5 value: "1.2.3" is not a number.',
    '6 point: These readings are in "°F", but the point is in "°C".',
  ]);
  expect(await readingsOf(plant.planner, point)).toEqual([]);
  expect(await plant.planner.list('/api/points')).toHaveLength(1);
});

test("another site's asset and point are unknown", async ({ server, plant }) => {
  const { id, asset_id } = await plant.addPoint();
  const { admin } = await createPlant(server);
  const file = [`time,${id}`, '2026-01-01,1'];
  expect((await upload(admin, 'readings', file, { asset_id })).status).toBe(404);
  expect((await upload(admin, 'readings', file)).detail).toContain('has no point');
  expect(await admin.status('POST', '/api/labels', { asset_ids: [asset_id] })).toBe(404);
});

test('early warning waits for history that is still coming in', async ({ server, plant }) => {
  const { asset_id } = await plant.addPoint();
  const site = server.running.services.database.site(plant.site.id);
  const send = (date) =>
    upload(plant.planner, 'readings', ['time,Bearing temperature', `${date},40`], { asset_id });
  await send('2026-01-01');
  await enqueueChanged(site);
  await send('2026-01-02');
  expect(await site.read(waitingAssets)).toEqual([]);

  await enqueueChanged(site);
  expect(await site.read(waitingAssets)).toMatchObject([{ assetId: asset_id }]);
});

test('a history of several loads goes in whole', async ({ plant }) => {
  const { id } = await plant.addAsset();
  const rows = Array.from({ length: 12_000 }, (_, row) => `${1_767_225_600 + row * 60},${row},1`);
  const send = () =>
    upload(plant.planner, 'readings', ['time,A,B', ...rows], { asset_id: id, create_points: true });
  expect(await send()).toMatchObject({ created: 24_000, unchanged: 0 });
  expect(await send()).toMatchObject({ created: 0, unchanged: 24_000 });
});
