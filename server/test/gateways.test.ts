import { mostHeardDevices } from '@icm/domain/gateways/heard';
import { mostValues } from '@icm/domain/gateways/payload-values';
import { describe, expect, test as base } from './support/fixtures';
import { createPlant } from './support/plant';
import { sensedPoint, siteAccess, valuesOf } from './support/sensing';
import { chirpStackEvent, chirpStackUplink, eui, thingsStackUplink } from './support/uplinks';

const [thingsStack, chirpStack] = ['/ingest/things-stack', '/ingest/chirpstack?event=up'];

const test = base.extend({
  probe: async ({ server, plant }, use) =>
    use(await sensedPoint(server, plant, {}, { device_id: eui, channel: 'temp' })),
  gateway: async ({ plant }, use) => use(await plant.addGateway()),
  /** Sends a decoded payload through ChirpStack, a second after the one before. */
  send: ({ server, gateway }, use) =>
    use((object, devEui?) => {
      server.skip(1000);
      return gateway.post(chirpStack, chirpStackUplink(object, server.now(), devEui));
    }),
});

const heardAt = async ({ admin }) => (await admin.get('/api/heard-devices')).items;
const payloadAt = async ({ admin }, id = eui) =>
  (await admin.get(`/api/heard-devices/payload?device_id=${id}`)).device.payload;

describe('webhooks', () => {
  test('one uplink feeds many points, once, at the time of the network', async ({
    server,
    plant,
    probe,
    gateway,
  }) => {
    const loop = { channel: 'inputs[name=4-20 mA].value', scale: 6.25, offset: -25 };
    const level = await sensedPoint(
      server,
      plant,
      {},
      { ...loop, device_id: '02-a4-c1-00-00-00-3f-17' },
    );
    const uplink = thingsStackUplink(
      {
        temp: '85℃',
        inputs: [
          { name: 'spare', value: 0 },
          { name: '4-20 mA', value: 10 },
        ],
      },
      '2027-01-08T11:59:58.123456789Z',
      { last_battery_percentage: { value: 71 } },
    );
    const { status, body } = await gateway.request('POST', thingsStack, uplink);
    expect([status, body]).toEqual([202, { accepted: 2 }]);
    await gateway.post(thingsStack, uplink);

    expect(await probe.readings()).toMatchObject([
      { taken_at: '2027-01-08T11:59:58.123Z', value: 85 },
    ]);
    expect(await probe.alert()).toMatchObject({ severity: 'alarm' });
    expect(valuesOf(await level.readings())).toEqual([37.5]);
    expect(await level.health()).toMatchObject({ battery_pct: 71, rssi: -74 });
  });

  test('the secret may be the password of HTTP Basic', async ({ server, probe, gateway }) => {
    const post = (password) =>
      server.nobody.status('POST', thingsStack, thingsStackUplink({ temp: 40 }, server.now()), {
        authorization: `Basic ${btoa(`anyone:${password}`)}`,
      });
    expect([await post('wrong'), await post(''), await post(gateway.token)]).toEqual([
      401, 401, 202,
    ]);
    expect(valuesOf(await probe.readings())).toEqual([40]);
  });

  test("another site's secret gives this site no reading", async ({ server, plant, probe }) => {
    const other = await createPlant(server);
    await (await other.addGateway()).post(chirpStack, chirpStackUplink({ temp: 85 }, server.now()));
    expect([await probe.readings(), await heardAt(plant)]).toEqual([[], []]);
    expect(await heardAt(other)).toHaveLength(1);
  });

  test('any authenticated message gets 202, and what was wrong is shown', async ({
    plant,
    gateway,
  }) => {
    const bodies = ['', 'null', '[]', '7', '{}', '{"__proto__":{}}', Uint8Array.of(10, 255, 0)];
    for (const path of [thingsStack, chirpStack, '/ingest/chirpstack'])
      for (const body of bodies) expect(await gateway.status('POST', path, body)).toBe(202);
    expect((await plant.admin.get('/api/gateway-activity')).items).toMatchObject([
      { source_id: gateway.id, unusable_reason: 'It is not JSON.' },
    ]);
  });

  test('a missing field is no reading, and a real zero is one', async ({ plant, probe, send }) => {
    await plant.addSensor({ device_id: eui, channel: 'speed' });
    await send({ firmware: '3.5.2.5602' });
    expect(await probe.health()).toMatchObject({ last_error: 'The last message had no temp.' });
    await send({ temp: 0 });
    await send({ speed: 12 });
    expect(valuesOf(await probe.readings())).toEqual([0]);
    expect(await probe.health()).toMatchObject({ last_error: null });
  });

  test('a probe that reads "NULL" for 901 s is stale', async ({ server, probe, send }) => {
    await send({ temp: 40 });
    server.skip(899_000);
    await send({ temp: 'NULL' });
    expect(await probe.health()).toMatchObject({
      stale: false,
      last_error: '“NULL” is not a number.',
    });
    await send({ temp: 'NULL' });
    expect(await probe.health()).toMatchObject({ stale: true });
  });

  test('an uplink that was not decoded says so, and a join says nothing', async ({
    server,
    probe,
    gateway,
  }) => {
    const { end_device_ids } = thingsStackUplink({}, server.now());
    await gateway.post(thingsStack, { end_device_ids, join_accept: {} });
    expect(await probe.health()).toMatchObject({ last_error: null });
    await gateway.post(thingsStack, thingsStackUplink(undefined, server.now()));
    expect(await probe.health()).toMatchObject({
      last_seen: null,
      rssi: -74,
      last_error: expect.stringContaining('payload formatter'),
    });
  });

  test("ChirpStack's status gives the battery, and its log the last error", async ({
    server,
    probe,
    gateway,
  }) => {
    const post = (event, fields) =>
      gateway.post(`/ingest/chirpstack?event=${event}`, chirpStackEvent(server.now(), fields));
    await post('status', { batteryLevel: 64.4, margin: 7 });
    await post('status', { batteryLevel: 0, externalPowerSource: true });
    await post('status', { batteryLevel: 0, batteryLevelUnavailable: true });
    await post('log', { level: 'ERROR', code: 'UPLINK_CODEC', description: 'bytes is empty' });
    expect(await probe.health()).toMatchObject({
      battery_pct: 64,
      rssi: null,
      last_error: 'ChirpStack: UPLINK_CODEC: bytes is empty',
    });
  });
});

describe('devices that were heard', () => {
  test('are listed with their values until they have a sensor', async ({ server, plant, send }) => {
    await send({ speed: 12, bat: '76%' });
    await send({ probes: [{ name: 'inlet', 'temp.C': '18℃' }] });
    expect(await heardAt(plant)).toMatchObject([
      { name: 'Pump probe', battery_pct: 76, rssi: -88 },
    ]);
    const payload = await payloadAt(plant);
    expect(payload.map(({ number }) => number)).toEqual([18, 12, 76]);

    const inlet = await sensedPoint(
      server,
      plant,
      {},
      { device_id: eui, channel: payload[0].channel },
    );
    expect(await heardAt(plant)).toEqual([]);
    await send({
      probes: [
        { name: 'outlet', 'temp.C': 30 },
        { name: 'inlet', 'temp.C': 19 },
      ],
    });
    expect(valuesOf(await inlet.readings())).toEqual([19]);
  });

  test('include those that /ingest refused', async ({ server, plant, gateway }) => {
    const message = { device_id: 'WS-9', ts: server.now(), value: 65 };
    expect(await gateway.status('POST', '/ingest', { ...message, device_id: 'a\0b' })).toBe(404);
    expect(await gateway.status('POST', '/ingest', message)).toBe(404);
    expect(await payloadAt(plant, 'WS-9')).toEqual([{ channel: null, text: '65', number: 65 }]);
  });

  test('are limited in number, and the newest stay', async ({ server, plant, gateway, send }) => {
    const message = (_, n) => ({ device_id: `WS-${n}`, ts: server.now(), value: 1 });
    await gateway.post('/ingest', Array.from({ length: 5000 }, message));
    expect(await heardAt(plant)).toHaveLength(mostHeardDevices);
    await send({ temp: 1 });
    const heard = await heardAt(plant);
    expect([heard.length, heard[0].name]).toEqual([mostHeardDevices, 'Pump probe']);
  });

  test('keep little of a huge, deep or unstorable payload', async ({ plant, gateway }) => {
    const deep = `${'['.repeat(50_000)}1${']'.repeat(50_000)}`;
    const rest = JSON.stringify({
      'a\0': 1,
      text: '\0\ud800'.repeat(999),
      many: Array(50_000).fill(1),
    });
    const body = `{"deviceInfo":{"devEui":"${eui}"},"object":{"deep":${deep},${rest.slice(1)}}`;
    await gateway.post(chirpStack, body);
    const payload = await payloadAt(plant);
    expect(payload).toHaveLength(mostValues);
    expect(JSON.stringify(payload).length).toBeLessThan(6000);
  });

  test("are noted without the site's lock", async ({ server, plant, send }) => {
    const heard = await siteAccess(server, plant).write(async () => {
      await send({ temp: 1 });
      return heardAt(plant);
    });
    expect(heard).toHaveLength(1);
  });
});
