import { latestValueOf, sensorHealthOf } from '@icm/domain/readings/latest';
import { day, minute } from '@icm/domain/time/durations';
import { createPlant } from './support/plant';
import { seedSensors, sensedPoint, valuesOf } from './support/sensing';
import { describe, expect, test } from './support/sensing-fixtures';
import { startServer } from './support/server';
import { openSocket } from './support/socket';

const latest = (plant, cursor?) =>
  plant.operator.get(`/api/latest${cursor ? `?cursor=${cursor}` : ''}`);
const pushedRows = (socket) => socket.received('latest').flatMap(({ points }) => points);

describe('latest values', () => {
  test('come whole, and then only as they change', async ({ server, plant, pump }) => {
    const fan = await sensedPoint(server, plant);
    await fan.enter(41, server.now(-400 * day));
    await pump.post(50);
    const first = await latest(plant);
    expect([first.whole, first.points.length]).toEqual([true, 2]);
    expect(await latest(plant, first.cursor)).toMatchObject({ whole: false, points: [] });

    await fan.post(42, server.now(), { rssi: -80 });
    const now = server.clock.now();
    const next = await latest(plant, first.cursor);
    expect(next.points.map(latestValueOf)).toEqual([
      { at: now, value: 42, source: 'sensor', manual: { at: now - 400 * day, value: 41 } },
    ]);
    expect(next.sensors.map(sensorHealthOf)).toMatchObject([{ last_seen: now, rssi: -80 }]);
  });

  test('come whole again after a restore', async ({ server, plant, pump }) => {
    await pump.send(50);
    const restore = await server.backUp();
    await pump.send(51);
    const { cursor } = await latest(plant);
    await restore();
    const { whole, points } = await latest(plant, cursor);
    expect([whole, valuesOf(points.map(latestValueOf))]).toEqual([true, [50]]);
  });

  test("are pushed to the site's devices on every server", async ({ server, plant, pump }) => {
    const other = await startServer({ databaseUrl: server.databaseUrl });
    try {
      const outsider = await openSocket(other, (await createPlant(server)).admin.token);
      const socket = await openSocket(other, plant.operator.token);
      await pump.send(50, 51);
      await expect.poll(() => pushedRows(socket).at(-1)?.[2]).toBe(51);
      expect(pushedRows(outsider)).toEqual([]);
    } finally {
      await other.stop();
    }
  });

  test('are pushed only for watched points when very many change', async ({ server, plant }) => {
    const sensors = await seedSensors(server, plant, 150);
    const gateway = await plant.addGateway();
    const socket = await openSocket(server, plant.operator.token);
    socket.send('watch-points', { point_ids: [sensors[7].point_id] });

    const reportAll = async () => {
      const ts = server.now();
      const messages = sensors.map(({ device_id }) => ({ device_id, ts, value: 50 }));
      await gateway.post('/ingest', messages);
      return new Set(pushedRows(socket).map(([id]) => id));
    };
    await expect.poll(reportAll).toEqual(new Set([sensors[7].point_id]));
    await socket.close();
  });
});

describe('correcting a typo', () => {
  const correct = (plant, id, value) =>
    plant.planner.post(`/api/readings/${id}/correct`, { value, reason: 'Slipped on the keypad' });

  test('shows the new value, keeps both, and withdraws the false alarm', async ({
    server,
    plant,
    pump,
  }) => {
    const id = await pump.enter(850);
    server.skip(minute);
    const { voided, replacement } = await correct(plant, id, 55);
    expect(voided).toMatchObject({ value: 850, voided_by: plant.planner.id });
    expect(replacement).toMatchObject({ replaces_id: id, taken_at: voided.taken_at });

    const path = `/api/points/${pump.point.id}`;
    const trend = await plant.admin.get(
      `${path}/trend?from=${server.now(-day)}&to=${server.now()}`,
    );
    expect(trend.buckets).toMatchObject([{ max: 55, count: 1 }]);
    expect(valuesOf(await pump.readings())).toEqual([55]);
    const withVoided = await plant.admin.list(`${path}/readings?include_voided=true`);
    expect(valuesOf(withVoided)).toEqual([55, 850]);
    expect(valuesOf((await latest(plant)).points.map(latestValueOf))).toEqual([55]);
    expect(await pump.alerts()).toMatchObject([{ cleared_at: server.now() }]);
    await expect(correct(plant, id, 56)).rejects.toThrow('409');
  });

  test('raises the alarm that the typo hid', async ({ plant, pump }) => {
    await correct(plant, await pump.enter(8.5), 85);
    expect(await pump.alerts()).toMatchObject([{ severity: 'alarm', value: 85 }]);
  });

  test('neither withdraws nor helps to clear an alarm that others confirm', async ({
    plant,
    pump,
  }) => {
    const id = await pump.enter(850);
    await pump.send(85, 50, 50);
    await correct(plant, id, 55);
    expect(await pump.alerts()).toMatchObject([{ cleared_at: null }]);
  });

  test('can leave a point with no reading', async ({ plant, pump }) => {
    const id = await pump.enter(50);
    const { cursor } = await latest(plant);
    await correct(plant, id, null);
    expect(await latest(plant, cursor)).toMatchObject({ points: [], emptied: [pump.point.id] });
  });
});

test("an asset's recent readings are the newest few from each source", async ({
  server,
  plant,
  pump,
}) => {
  await pump.enter(40);
  await pump.send(1, 2, 3, 4);
  server.skip(day);
  await server.sweep('upkeep');
  await pump.send(5, 6);
  const { items } = await plant.operator.get(`/api/assets/${pump.point.asset_id}/readings`);
  expect(valuesOf(items)).toEqual([6, 5, 4, 3, 2, 40]);
});

test("a point's unit locks once it has readings", async ({ plant, pump }) => {
  const setUnit = (unit) => plant.admin.status('PATCH', `/api/points/${pump.point.id}`, { unit });
  expect(await setUnit('°F')).toBe(200);
  await pump.send(50);
  expect([await setUnit('°C'), await setUnit('°F')]).toEqual([409, 200]);
});
