import { versionMoved } from '@icm/domain/sync/signals';
import { accessChanged } from '../src/auth/callers';
import { busChannel, busMessage } from '../src/db/bus';
import { Database } from '../src/db/database';
import { client } from './support/client';
import { databaseLine } from './support/database-line';
import { expect, test } from './support/fixtures';
import { createPlant } from './support/plant';
import { sensedPoint } from './support/sensing';
import { startServer } from './support/server';
import { openSocket } from './support/socket';

test('a socket whose access cannot be checked is told to try again', async ({
  server,
  plant,
  onTestFinished,
}) => {
  const socket = await openSocket(server, plant.operator.token);
  await server.sql('alter table sessions rename to unreadable');
  onTestFinished(() => server.sql('alter table unreadable rename to sessions'));
  await server.sql('select pg_notify($1, $2)', [
    busChannel,
    busMessage(plant.site.id, accessChanged, {}),
  ]);
  expect(await socket.closed).toBe(1013);
});

test('a listener that throws neither ends the process nor silences the others', async ({
  onTestFinished,
}) => {
  const server = await startServer({ logger: false });
  onTestFinished(server.stop);
  const { bus } = server.running.services;
  const heard = [];
  bus.on(versionMoved, () => {
    throw new Error('A faulty feature');
  });
  bus.on(versionMoved, (_data, siteId) => heard.push(siteId));
  const { site } = await createPlant(server);
  await expect.poll(() => heard).toContain(site.id);
});

test('a restore is noticed though writes arrive before the bus has reconnected', async ({
  server,
  plant,
}) => {
  await plant.addAsset({ name: 'Lost with the database' });
  const { cursor } = await plant.operator.get('/api/sync');

  await server.sql('update site_versions set version = version - 1 where site_id = $1', [
    plant.site.id,
  ]);
  await server.sql(`select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = current_database() and query = 'listen ${busChannel}'`);
  await plant.addAsset({ name: 'Given the same version' });

  expect((await plant.operator.get(`/api/sync?cursor=${cursor}`)).reset).toBe('restored');
});

test('a process that falls silent in a sweep does not keep the others from sweeping', async ({
  server,
  onTestFinished,
}) => {
  const impatient = new URL(server.databaseUrl);
  impatient.searchParams.set('idle_in_transaction_session_timeout', '100');
  const silent = new Database(impatient.href, server.clock);
  let wake;
  const stuck = silent
    .unlessRunningElsewhere('a sweep', () => new Promise((resolve) => (wake = resolve)))
    .catch(() => undefined);
  await expect.poll(() => wake).toBeDefined();
  onTestFinished(() => (wake(), stuck.then(() => silent.close())));

  let swept = false;
  const trySweep = () =>
    server.running.services.database.unlessRunningElsewhere('a sweep', () => (swept = true));
  await expect.poll(() => trySweep().then(() => swept)).toBe(true);
});

test('alarms do not wait on connections to a database machine that has vanished', async ({
  server,
  plant,
  onTestFinished,
}) => {
  const pump = await sensedPoint(server, plant);
  const line = await databaseLine(server.databaseUrl);
  const far = await startServer({ databaseUrl: line.url, logger: false });
  onTestFinished(() => far.stop().finally(line.cut));
  const post = (value) =>
    client(far.address, pump.gateway.token).status('POST', '/ingest', pump.message(value));
  expect(await post(50)).toBe(202);

  line.failOver();
  await expect.poll(() => post(85)).toBe(202);
  expect(await pump.alerts()).toMatchObject([{ severity: 'alarm' }]);
});
