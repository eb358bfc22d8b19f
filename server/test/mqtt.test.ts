import { chunksOf } from '@icm/domain/lists/chunks';
import { hour, second } from '@icm/domain/time/durations';
import mqtt from 'mqtt';
import { runSql, throwawayDatabase } from '../../dev/databases';
import { takeOverEveryMs } from '../src/features/gateways/broker-keeper';
import { brokerLogin, startBroker, startRelay } from './support/broker';
import { client } from './support/client';
import { test as base, describe, expect } from './support/fixtures';
import { createPlant, unique } from './support/plant';
import { sensedPoint, valuesOf } from './support/sensing';
import { startServer } from './support/server';
import { startServerProcess } from './support/server-process';
import { chirpStackEvent, chirpStackUplink, eui, thingsStackUplink } from './support/uplinks';

/** Adds a broker to the plant, with topics of its own. */
async function subscribe({ admin }, broker, fields = {}) {
  const root = unique('plant');
  const { id } = await admin.post(
    '/api/brokers',
    {
      name: 'Broker',
      url: broker.url,
      topic: `${root}/#`,
      format: 'standard',
      ...brokerLogin,
      ...fields,
    },
    { 'idempotency-key': root },
  );
  const path = `/api/brokers/${id}`;
  return {
    root,
    path,
    publish: (topic, message, options?) => broker.publish(`${root}/${topic}`, message, options),
    is: (state, error?) =>
      expect
        .poll(() => admin.get(path))
        .toMatchObject({ state, error: error ? expect.stringMatching(error) : null }),
  };
}

const test = base.extend({
  broker: [
    async ({}, use) => {
      const broker = await startBroker();
      await use(broker);
      await broker.stop();
    },
    { scope: 'file' },
  ],
  relay: async ({ broker }, use) => {
    const relay = await startRelay(broker);
    await use(relay);
    relay.stop();
  },
  connect: async ({ plant, broker, relay }, use) => {
    await use(async (fields = {}) => {
      const link = await subscribe(plant, broker, { url: relay.url, ...fields });
      await link.is('connected');
      return link;
    });
    for (const { id } of await plant.admin.list('/api/brokers'))
      await plant.admin.patch(`/api/brokers/${id}`, { enabled: false });
  },
});

const stored = (pump) => expect.poll(async () => valuesOf(await pump.readings()));

/** Lets the server's time pass until it has tried again and got through. */
const reconnected = (server, admin, { path }) =>
  expect
    .poll(async () => (server.clock.advance(second), (await admin.get(path)).state))
    .toBe('connected');

describe('formats', () => {
  test('the standard message raises its alarm, alone or in an array', async ({
    server,
    plant,
    connect,
  }) => {
    const [link, pump] = [await connect(), await sensedPoint(server, plant)];
    await link.publish('a', pump.message(50, server.now(-2000)));
    await link.publish('a', [pump.message('bad'), pump.message(85)]);
    await stored(pump).toEqual([50, 85]);
    expect(await pump.alert()).toMatchObject({ severity: 'alarm' });
  });

  test('The Things Stack, at QoS 0', async ({ server, plant, connect }) => {
    const link = await connect({ format: 'things_stack' });
    const pump = await sensedPoint(server, plant, {}, { device_id: eui, channel: 'temp' });
    await link.publish('devices/probe/up', thingsStackUplink({ temp: 41 }, server.now()), {
      qos: 0,
    });
    await stored(pump).toEqual([41]);
  });

  test('ChirpStack, whose topic names the event', async ({ server, plant, connect }) => {
    const link = await connect({ format: 'chirpstack' });
    const pump = await sensedPoint(server, plant, {}, { device_id: eui, channel: 'temp' });
    await link.publish('event/status', chirpStackEvent(server.now(), { batteryLevel: 61.2 }));
    await link.publish('event/join', chirpStackUplink({ temp: 1 }, server.now()));
    await link.publish('event/up', chirpStackUplink({ temp: 42 }, server.now()));
    await stored(pump).toEqual([42]);
    expect(await pump.health()).toMatchObject({ battery_pct: 61, rssi: -88 });
  });

  test('any JSON, by paths', async ({ server, plant, connect }) => {
    const paths = {
      device_path: 'node.no',
      time_path: 'sent',
      battery_path: 'cell',
      signal_path: 'dbm',
    };
    const link = await connect({ format: 'json', ...paths });
    const pump = await sensedPoint(server, plant, {}, { device_id: '17', channel: 'data.rms' });
    const sent = Date.parse(server.now(-hour));
    await link.publish('a', {
      node: { no: 17 },
      sent,
      cell: '93.4',
      dbm: -60,
      data: { rms: '2.5' },
    });
    await expect.poll(pump.readings).toMatchObject([{ taken_at: server.now(-hour), value: 2.5 }]);
    expect(await pump.health()).toMatchObject({ battery_pct: 93, rssi: -60 });
  });

  test('an unusable message is shown, and holds up no other', async ({
    server,
    plant,
    connect,
  }) => {
    const [link, pump] = [await connect(), await sensedPoint(server, plant)];
    await link.publish('a', 'x'.repeat(2 ** 20 + 1));
    await link.publish('a', { ...pump.message(1), device_id: 'a\0b' });
    await link.publish('a', '{"cut off');
    await link.publish('a', pump.message(50));
    await stored(pump).toEqual([50]);
    expect((await plant.admin.get('/api/gateway-activity')).items).toMatchObject([
      { unusable_reason: 'It is not JSON.' },
    ]);
  });
});

describe('the connection', () => {
  test('a message of 17 MB is acknowledged and shown', async ({
    server,
    plant,
    relay,
    connect,
  }) => {
    const [link, pump] = [await connect(), await sensedPoint(server, plant)];
    await link.publish('a', 'x'.repeat(17 * 2 ** 20));
    await link.publish('a', pump.message(85));
    await stored(pump).toEqual([85]);
    expect(relay.connections).toBe(1);
    expect((await plant.admin.get('/api/gateway-activity')).items).toMatchObject([
      { unusable_reason: 'It is larger than 1 MB.' },
    ]);
  });

  test('a wrong state, such as an earlier holder leaves, is put right', async ({
    server,
    plant,
    connect,
  }) => {
    const link = await connect();
    await server.sql(`update brokers set state = 'failed' where site_id = '${plant.site.id}'`);
    server.clock.advance(takeOverEveryMs);
    await link.is('connected');
  });

  test("TLS needs the plant's own authority", async ({ server, plant, broker, connect }) => {
    const link = await connect({ url: broker.tlsUrl, ca_certificate: broker.ca });
    const pump = await sensedPoint(server, plant);
    await link.publish('a', pump.message(50));
    await stored(pump).toEqual([50]);

    await plant.admin.patch(link.path, { ca_certificate: null });
    await link.is('failed', /certificate is not trusted/);
  });

  test('a wrong password is shown, and the right one connects', async ({ plant, connect }) => {
    const link = await connect();
    await plant.admin.patch(link.path, { password: 'wrong' });
    await link.is('failed', /refused the user name or password/);
    await plant.admin.patch(link.path, brokerLogin);
    await link.is('connected');
  });

  test('the password is kept in one place, and goes to no new address', async ({
    server,
    plant,
    broker,
    connect,
  }) => {
    const { path } = await connect();
    const edited = await plant.admin.patch(path, brokerLogin, { 'idempotency-key': 'edit' });
    const shown = [edited, await plant.admin.get('/api/sync'), await plant.admin.get(path)];
    expect(JSON.stringify(shown)).not.toContain(brokerLogin.password);
    expect(await server.tablesContaining(brokerLogin.password)).toEqual(['broker_sessions']);

    const { status, body } = await plant.admin.request('PATCH', path, { url: broker.url });
    expect([status, body.errors[0].field]).toEqual([400, 'password']);
  });

  test('bad settings are refused at their field', async ({ plant, broker }) => {
    const good = { name: 'Broker', url: broker.url, topic: '#', format: 'json' };
    const damaged = '-----BEGIN CERTIFICATE-----\nAAAA\n-----END CERTIFICATE-----';
    for (const [field, wrong] of [
      ['url', { url: broker.url.replace('//', '//user:password@') }],
      ['url', { url: 'mqtt://127.0.0.1:99999' }],
      ['topic', { topic: 'a/#/b' }],
      ['time_path', { time_path: 'a[' }],
      ['ca_certificate', { ca_certificate: damaged }],
      ['username', { password: 'alone' }],
    ] as const) {
      const { body } = await plant.admin.request('POST', '/api/brokers', { ...good, ...wrong });
      expect(body).toMatchObject({ status: 400, errors: [{ field }] });
    }
  });

  test('a private address is checked on saving and on each connection', async ({
    broker,
    relay,
    onTestFinished,
  }) => {
    const server = await startServer();
    onTestFinished(() => server.stop());
    const plant = await createPlant(server);
    const link = await subscribe(plant, broker, { url: relay.url });
    await link.is('connected');

    await server.restart(() => (server.running.services.settings.ALLOWED_PRIVATE_NETWORKS = []));
    await link.is('failed', /private network/);
    await expect(subscribe(plant, broker)).rejects.toThrow(/400.*private network/);
    expect(relay.connections).toBe(1);
  });

  test('a changed topic ends the old subscription', async ({ server, plant, connect }) => {
    const [link, pump] = [await connect(), await sensedPoint(server, plant)];
    await plant.admin.patch(link.path, { topic: `${link.root}/new` });
    await link.is('connected');
    await link.publish('old', pump.message(1));
    await link.publish('new', pump.message(2));
    await stored(pump).toEqual([2]);
  });

  test('deleting a broker ends its session, so that no queue grows there', async ({
    server,
    plant,
    broker,
    relay,
    connect,
  }) => {
    const { client_id: clientId } = await plant.admin.delete((await connect()).path);
    await expect.poll(() => relay.connections).toBe(2);
    await server.restart();

    const heir = mqtt.connect(broker.url, { ...brokerLogin, clientId, clean: false });
    const welcome = await new Promise((resolve) => heir.once('connect', resolve));
    await heir.endAsync();
    expect(welcome).toMatchObject({ sessionPresent: false });
  });

  test('one process holds it, and another takes over', async ({
    server,
    plant,
    relay,
    connect,
  }) => {
    const [link, pump] = [await connect(), await sensedPoint(server, plant)];
    const other = await startServer({ databaseUrl: server.databaseUrl });
    await link.publish('a', pump.message(1, server.now(-1000)));
    await stored(pump).toEqual([1]);
    // Stopping waits for its look at the brokers, so by now it has declined this one.
    await other.restart();
    expect(relay.connections).toBe(1);

    const admin = client(other.address, plant.admin.token);
    await server.restart(async () => {
      await link.publish('a', pump.message(2));
      other.clock.advance(takeOverEveryMs);
      await stored({ readings: () => admin.list(`/api/points/${pump.point.id}/readings`) }).toEqual(
        [1, 2],
      );
      expect(relay.connections).toBe(2);
    });
    await other.stop();
  });

  test('a process that loses its lock takes it again, and stays connected', async ({
    server,
    relay,
    connect,
  }) => {
    const link = await connect();
    const holders = `from pg_locks join pg_stat_activity using (pid)
      where locktype = 'advisory' and state = 'idle' and datname = current_database()`;
    const ended = await runSql(
      server.databaseUrl,
      `select pid, pg_terminate_backend(pid) ${holders}`,
    );
    const heirs = `select pid ${holders} and pid not in (${ended.map(({ pid }) => pid).join()})`;
    await expect
      .poll(() => (server.clock.advance(second), runSql(server.databaseUrl, heirs)))
      .not.toEqual([]);
    await link.is('connected');
    expect(relay.connections).toBe(1);
  });
});

describe('nothing is lost or stored twice', () => {
  test('a message that could not be stored comes again', async ({ server, plant, connect }) => {
    const [link, pump] = [await connect(), await sensedPoint(server, plant)];
    await server.sql('alter table sensor_readings add constraint fault check (false) not valid');
    await link.publish('a', pump.message(85));
    await link.is('failed', /could not store/);

    await server.sql('alter table sensor_readings drop constraint fault');
    await reconnected(server, plant.admin, link);
    await stored(pump).toEqual([85]);
  });

  test('messages at QoS 0 wait until they can be stored', async ({ server, plant, connect }) => {
    const [link, pump] = [await connect(), await sensedPoint(server, plant)];
    await server.sql('alter table sensor_readings add constraint fault check (false) not valid');
    await link.publish('a', pump.message(85, server.now(-1000)), { qos: 0 });
    await link.is('failed', /could not store/);
    await link.publish('a', pump.message(86), { qos: 0 });

    await server.sql('alter table sensor_readings drop constraint fault');
    await reconnected(server, plant.admin, link);
    await stored(pump).toEqual([85, 86]);
  });

  test('a message at QoS 2 waits for a server, and is stored once', async ({
    server,
    plant,
    connect,
  }) => {
    const link = await connect({ format: 'json' });
    const pump = await sensedPoint(server, plant, {}, { device_id: `${link.root}/temp` });
    await server.restart(() => link.publish('temp', 50, { qos: 2 }));
    await stored(pump).toEqual([50]);
    await server.restart(() => link.publish('temp', 51, { qos: 2 }));
    await stored(pump).toEqual([50, 51]);
  });

  test('a retained message that was missed is stored, but keeps no sensor alive', async ({
    server,
    plant,
    connect,
  }) => {
    const link = await connect();
    const [dead, alive] = [await sensedPoint(server, plant), await sensedPoint(server, plant)];
    const last = dead.message(85);
    await server.restart(() => link.publish('dead', last, { retain: true, qos: 0 }));
    await stored(dead).toEqual([85]);
    const { last_seen } = await dead.health();

    server.skip(hour);
    await server.restart();
    await link.is('connected');
    await link.publish('alive', alive.message(50));
    await stored(alive).toEqual([50]);
    expect(await dead.health()).toMatchObject({ last_seen });
  });

  test('with no time in them, equal messages are all stored and repeats are not', async ({
    server,
    plant,
    relay,
    connect,
  }) => {
    const link = await connect({ format: 'json' });
    const pump = await sensedPoint(server, plant, {}, { device_id: `${link.root}/temp` });
    relay.isOneWay = true;
    for (const value of [50, 50, 51]) await link.publish('temp', value);
    await stored(pump).toEqual([50, 50, 51]);

    relay.cut();
    await link.is('failed', /closed/);
    server.skip(hour);
    await link.publish('temp', 51);
    await reconnected(server, plant.admin, link);
    await link.publish('temp', 52);
    await stored(pump).toEqual([50, 50, 51, 51, 52]);
  });

  test('a retained message with no time is no new reading', async ({ server, plant, connect }) => {
    const link = await connect({ format: 'json' });
    const pump = await sensedPoint(server, plant, {}, { device_id: `${link.root}/temp` });
    await link.publish('temp', 50, { retain: true, qos: 0 });
    await stored(pump).toEqual([50]);
    await server.restart();
    await link.is('connected');
    await link.publish('temp', 51);
    await stored(pump).toEqual([50, 51]);
  });

  test('10,000 messages are each stored once, through a kill', async ({
    broker,
    onTestFinished,
  }) => {
    const database = await throwawayDatabase(process.env.TEMPLATE_DATABASE_URL);
    let running = await startServerProcess(database.url);
    onTestFinished(async () => {
      await running.kill();
      await database.drop();
    });
    const plant = await createPlant({ ...running, nobody: client(running.address) });
    for (const device_id of ['timed', 'untimed'])
      await plant.addSensor({ device_id, channel: 'n', scale: -1 });
    const link = await subscribe(plant, broker, {
      format: 'json',
      device_path: 'id',
      time_path: 'at',
    });
    await link.is('connected');

    const start = Date.now() - hour;
    const messages = Array.from({ length: 10_000 }, (_, n) =>
      n % 2 ? { id: 'timed', n, at: start + n } : { id: 'untimed', n },
    );
    async function publish(some) {
      for (const burst of chunksOf(some, 250))
        await Promise.all(burst.map((message) => link.publish('a', message)));
    }
    const counting =
      'select count(*)::int as total, count(distinct value)::int as different from sensor_readings';
    const counts = async () => (await runSql(database.url, counting))[0];

    await publish(messages.slice(0, 1000));
    await expect.poll(async () => (await counts()).total).toBeGreaterThan(0);
    await publish(messages.slice(1000, 4000));
    await Promise.all([running.kill(), publish(messages.slice(4000, 7000))]);
    running = await startServerProcess(database.url);
    await publish(messages.slice(7000));

    await expect
      .poll(counts, { timeout: 90_000, interval: 250 })
      .toEqual({ total: 10_000, different: 10_000 });
  });
});
