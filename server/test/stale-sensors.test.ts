import { minute, second } from '@icm/domain/time/durations';
import { intakeOf } from '../src/features/ingest/intake';
import { seedSensors } from './support/sensing';
import { expect, test } from './support/sensing-fixtures';
import { startServer } from './support/server';

async function sweepAfter(server, ms) {
  server.skip(ms);
  await server.sweep('watch');
}

test('a sensor is stale after three intervals, with one alert for each outage', async ({
  server,
  pump,
}) => {
  await sweepAfter(server, 900 * second);
  expect([(await pump.health()).stale, await pump.alerts()]).toEqual([false, []]);
  server.skip(second);
  expect(await pump.health()).toMatchObject({ stale: true, last_seen: null });
  await sweepAfter(server, 0);
  await sweepAfter(server, 30 * minute);
  expect(await pump.alerts()).toMatchObject([{ severity: 'stale', cleared_at: null }]);

  await pump.send(50);
  expect(await pump.alerts()).toMatchObject([{ cleared_at: server.now() }]);
  await sweepAfter(server, 901 * second);
  expect(await pump.alerts()).toMatchObject([{}, { severity: 'stale', cleared_at: null }]);
});

test('the sweep runs by itself', async ({ server, pump }) => {
  server.skip(900 * second);
  server.clock.advance(15 * second);
  await expect.poll(pump.alerts).toMatchObject([{ severity: 'stale' }]);
});

test('stale and limit alerts never hide one another', async ({ server, pump }) => {
  const active = async () =>
    (await pump.alerts()).filter(({ cleared_at }) => !cleared_at).map(({ severity }) => severity);
  await sweepAfter(server, 16 * minute);
  await pump.send(85);
  expect(await active()).toEqual(['alarm']);
  await sweepAfter(server, 16 * minute);
  await pump.enter(50);
  expect(await active()).toEqual(['alarm', 'stale']);
});

test('messages with no usable value do not keep a sensor fresh', async ({
  server,
  plant,
  pump,
}) => {
  await pump.send(50);
  server.skip(901 * second);
  const { device_id } = pump.sensor;
  await intakeOf(server.running.services).submit({ siteId: plant.site.id }, [
    { device_id, at: server.clock.now(), value: null, battery_pct: 40, error: 'It reads "NULL".' },
  ]);
  expect(await pump.health()).toMatchObject({
    stale: true,
    battery_pct: 40,
    last_error: 'It reads "NULL".',
  });
  await pump.send(50);
  expect(await pump.health()).toMatchObject({ stale: false, last_error: null });
});

test('retiring a stale sensor closes its alert', async ({ server, plant, pump }) => {
  await sweepAfter(server, 16 * minute);
  await plant.admin.delete(`/api/sensors/${pump.sensor.id}`);
  await sweepAfter(server, 0);
  expect(await pump.alerts()).toMatchObject([{ cleared_at: server.now() }]);
});

test('sensors that fell stale while no server ran get one more interval', async ({
  server,
  plant,
}) => {
  const [silent, ...resuming] = await seedSensors(server, plant, 200);
  const gateway = await plant.addGateway();
  await sweepAfter(server, 0);
  await server.restart(() => server.skip(20 * minute));
  await sweepAfter(server, 15 * second);

  // A process that starts later, and finds the sweeps running, must allow the same.
  const other = await startServer({ databaseUrl: server.databaseUrl, clock: server.clock });
  await sweepAfter(other, 285 * second).finally(() => other.stop());
  expect(await plant.admin.list('/api/alerts')).toEqual([]);

  const messages = resuming.map(({ device_id }) => ({ device_id, ts: server.now(), value: 50 }));
  await gateway.post('/ingest', messages);
  await sweepAfter(server, second);
  expect(await plant.admin.list('/api/alerts')).toMatchObject([{ sensor_id: silent.id }]);
});

test('a short restart does not put off a stale alert', async ({ server, pump }) => {
  await sweepAfter(server, 14 * minute);
  await server.restart(() => server.skip(40 * second));
  await sweepAfter(server, 21 * second);
  expect(await pump.alerts()).toHaveLength(1);
});

test('a flood keeps every alert', async ({ server, plant }) => {
  await seedSensors(server, plant, 1100);
  await sweepAfter(server, 60 * minute);
  expect(await plant.admin.list('/api/alerts')).toHaveLength(1100);
});
