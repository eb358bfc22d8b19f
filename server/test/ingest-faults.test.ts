import { setTimeout as wait } from 'node:timers/promises';
import { day, hour, toInstant } from '@icm/domain/time/durations';
import pg from 'pg';
import { disconnectAll, throwawayDatabase } from '../../dev/databases';
import { turnOn } from '../src/features/readings/partitions';
import { client } from './support/client';
import { createPlant } from './support/plant';
import { expect, test } from './support/sensing-fixtures';
import { startServerProcess } from './support/server-process';

const kills = Number(process.env.INGEST_KILLS ?? 2);
const patiently = { timeout: 60_000 };

/** Each turn raises one alarm and clears it. */
const cycle = [50, 85, 86, 51, 52, 53];

/** Sends a sensor's readings in order, each until some server answers 202. */
async function feed({ device_id }, servers, secret, load) {
  const accepted = [];
  // Long past, so that the sweeps are packing these readings as they come.
  const start = Date.UTC(2001, 0, 1);
  for (let tries = 0; load.isOn;) {
    const batch = Array.from({ length: 1 + (accepted.length % 4) }, (_, place) => {
      const index = accepted.length + place;
      return { device_id, ts: toInstant(start + index * hour), value: cycle[index % cycle.length] };
    });
    while (!load.isAbandoned) {
      const { address } = servers[tries++ % servers.length];
      const sent = client(address, secret).status('POST', '/ingest', batch);
      if ((await sent.catch(() => 'no answer')) === 202) {
        load.acceptedBy.push(address);
        break;
      }
      await wait(20);
    }
    accepted.push(...batch);
  }
  return accepted;
}

test(
  'two servers that are killed and cut off store each accepted reading and raise each alert once',
  { timeout: kills * 90_000 },
  async ({ onTestFinished }) => {
    const database = await throwawayDatabase(process.env.TEMPLATE_DATABASE_URL);
    const servers = await Promise.all([0, 1].map(() => startServerProcess(database.url)));
    const load = { isOn: true, isAbandoned: false, acceptedBy: [] };
    onTestFinished(async () => {
      Object.assign(load, { isOn: false, isAbandoned: true });
      await Promise.all(servers.map((server) => server.kill()));
      await database.drop();
    });

    const plant = await createPlant({ ...servers[0], nobody: client(servers[0].address) });
    const sensors = await Promise.all(Array.from({ length: 8 }, () => plant.addSensor()));
    const silent = await plant.addSensor({ interval_s: 1 });
    const { token: secret } = await plant.addGateway();
    const feeding = Promise.all(sensors.map((sensor) => feed(sensor, servers, secret, load)));

    async function untilBothAccept() {
      load.acceptedBy = [];
      const counts = () =>
        servers.map(({ address }) => load.acceptedBy.filter((by) => by === address).length);
      await expect.poll(() => Math.min(...counts()), patiently).toBeGreaterThan(15);
    }
    for (let kill = 0; kill < kills; kill++) {
      await untilBothAccept();
      await disconnectAll(database.url);
      await untilBothAccept();
      await servers[kill % 2].kill();
      servers[kill % 2] = await startServerProcess(database.url);
    }
    await untilBothAccept();
    load.isOn = false;

    const admin = client(servers[0].address, plant.admin.token);
    const alertsOn = ({ point_id }) => admin.list(`/api/alerts/history?point_id=${point_id}`);
    for (const [index, accepted] of (await feeding).entries()) {
      const stored = await admin.list(`/api/points/${sensors[index].point_id}/readings`);
      expect(stored.map(({ taken_at, value }) => [taken_at, value])).toEqual(
        accepted.map(({ ts, value }) => [ts, value]),
      );
      const raised = (await alertsOn(sensors[index])).filter(({ kind }) => kind === 'limit');
      expect(raised.map(({ taken_at, revision }) => [taken_at, revision]).reverse()).toEqual(
        accepted.filter(({ value }) => value === 85).map(({ ts }) => [ts, 1]),
      );
    }
    await expect.poll(() => alertsOn(silent), patiently).toMatchObject([{ kind: 'stale' }]);
  },
);

test("ingest and upkeep go on while a backup's locks are held", async ({ server, pump }) => {
  await pump.send(50);
  const partition = `sensor_readings_${turnOn(server.clock.now())}`;
  const indexSize = async () =>
    (await server.sql('select pg_indexes_size($1) as size', [partition]))[0].size;
  server.skip(2 * day);
  await server.sweep('upkeep');
  // Another database's transaction can keep vacuum from emptying the table at the first try.
  const sizeAfterVacuum = async () => {
    await server.sql(`vacuum ${partition}`);
    return server.sql('select pg_relation_size($1)::int as size', [partition]);
  };
  await expect.poll(sizeAfterVacuum, patiently).toEqual([{ size: 0 }]);
  const sizeWhenUsed = await indexSize();

  const backup = new pg.Client(server.databaseUrl);
  await backup.connect();
  try {
    const { rows } = await backup.query(
      "select tablename from pg_tables where schemaname = 'public'",
    );
    await backup.query('begin isolation level repeatable read');
    await backup.query(`lock ${rows.map((row) => row.tablename).join()} in access share mode`);

    await server.sweep('upkeep');
    for (const age of [4000, 30, 1, 0]) await pump.post(85, server.now(-age * day));
    await server.sweep('upkeep');
    expect(await pump.readings()).toHaveLength(5);
    expect(await pump.alerts()).toMatchObject([{ severity: 'alarm' }]);
    expect(await indexSize()).toBe(sizeWhenUsed);
    await backup.query('commit');
  } finally {
    await backup.end();
  }
  await server.sweep('upkeep');
  expect(Number(await indexSize())).toBeLessThan(Number(sizeWhenUsed));
});
