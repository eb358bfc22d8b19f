import { once } from 'node:events';
import { request } from 'node:http';
import { day, hour, minute, second } from '@icm/domain/time/durations';
import { intakeOf } from '../src/features/ingest/intake';
import { mostWaiting } from '../src/features/ingest/site-intake';
import { client } from './support/client';
import { createPlant } from './support/plant';
import { valuesOf } from './support/sensing';
import { describe, expect, test } from './support/sensing-fixtures';

describe('a message', () => {
  test('of any age is stored, judged and noted on its sensor', async ({ server, pump }) => {
    expect(pump.sensor).toMatchObject({ battery_pct: null, last_seen: null, stale: false });
    const message = pump.message(65, '2024-05-02T08:15:00Z', { battery_pct: 81, rssi: -71 });
    expect(await pump.gateway.status('POST', '/ingest', message)).toBe(202);

    expect(await pump.readings()).toMatchObject([
      { taken_at: '2024-05-02T08:15:00.000Z', value: 65, source: 'sensor' },
    ]);
    expect(await pump.alerts()).toMatchObject([{ severity: 'warning', raised_at: server.now() }]);
    expect(await pump.health()).toMatchObject({
      battery_pct: 81,
      rssi: -71,
      last_seen: server.now(),
      stale: false,
      clock_wrong: false,
    });
  });

  test('needs a finite number and a real time with an offset', async ({ pump }) => {
    const bad = [
      pump.message('65'),
      pump.message(null),
      pump.message(65, '2027-02-30T08:00:00Z'),
      pump.message(65, '2027-01-08T08:00:00'),
      JSON.stringify(pump.message(65)).replace('"value":65', '"value":1e999'),
      '"text"',
      '',
    ];
    for (const body of bad) expect(await pump.gateway.status('POST', '/ingest', body)).toBe(400);
    expect(await pump.readings()).toEqual([]);
  });

  test('may write its offset without a colon, and its time without seconds', async ({ pump }) => {
    await pump.post(50, '2024-05-01T08:15:30+0200');
    await pump.post(51, '2024-05-01T08:16-05:30');
    expect(await pump.readings()).toMatchObject([
      { taken_at: '2024-05-01T06:15:30.000Z' },
      { taken_at: '2024-05-01T13:46:00.000Z' },
    ]);
  });

  test("is taken from a client that offers HTTP/2, as Java's does", async ({ server, pump }) => {
    const headers = {
      authorization: `Bearer ${pump.gateway.token}`,
      connection: 'Upgrade, HTTP2-Settings',
      upgrade: 'h2c',
    };
    const sent = request(`${server.address}/ingest`, { method: 'POST', headers, agent: false });
    const [answer] = await once(sent.end(JSON.stringify(pump.message(85))), 'response');
    expect(answer.resume().statusCode).toBe(202);
    expect(await pump.alerts()).toMatchObject([{ severity: 'alarm' }]);
  });

  test('keeps its value when its battery or signal is senseless', async ({ server, pump }) => {
    await pump.post(85, server.now(), { battery_pct: 255, rssi: 'strong' });
    expect(await pump.alerts()).toMatchObject([{ severity: 'alarm' }]);
    expect(await pump.health()).toMatchObject({ battery_pct: null, rssi: null });
  });

  test('reaches only the site of its secret, while that is current', async ({
    server,
    plant,
    pump,
  }) => {
    const statusFrom = (sender) => sender.status('POST', '/ingest', pump.message(50));
    expect(await statusFrom(await (await createPlant(server)).addGateway())).toBe(404);
    expect(await statusFrom(client(server.address, 'gw_wrong'))).toBe(401);
    expect(await statusFrom(pump.gateway)).toBe(202);
    await plant.admin.delete(`/api/gateway-secrets/${pump.gateway.id}`);
    expect(await statusFrom(pump.gateway)).toBe(401);

    const admittedEarlier = { siteId: plant.site.id, secretId: pump.gateway.id };
    await expect(intakeOf(server.running.services).submit(admittedEarlier, [])).rejects.toThrow(
      'current gateway secret',
    );
  });

  test('finds its point by device, in either case, and channel', async ({
    server,
    plant,
    pump,
  }) => {
    const tenths = await plant.addSensor({
      device_id: 'A1B2',
      channel: 't',
      scale: 0.1,
      offset: 0,
    });
    await plant.addSensor({ device_id: 'A1B2', channel: 'v' });
    await pump.post(807, server.now(), { device_id: 'a1b2', channel: 't' });
    const readings = await plant.admin.list(`/api/points/${tenths.point_id}/readings`);
    expect(valuesOf(readings)).toEqual([80.7]);
    await expect(pump.post(1, server.now(), { device_id: 'A1B2' })).rejects.toThrow('404');
  });

  test('follows its sensor when that is moved, replaced or retired', async ({
    server,
    plant,
    pump,
  }) => {
    const path = `/api/sensors/${pump.sensor.id}`;
    await pump.post(50, server.now(), { battery_pct: 9 });
    const other = await plant.addPoint();
    const moved = await plant.admin.patch(path, { point_id: other.id });
    expect(moved).toMatchObject({ last_seen: server.now(), battery_pct: 9 });
    await pump.send(85);
    expect(await plant.admin.list('/api/alerts')).toMatchObject([{ point_id: other.id }]);

    expect(await plant.admin.patch(path, { device_id: 'new' })).toMatchObject({
      battery_pct: null,
    });
    await expect(pump.send(50)).rejects.toThrow('404');
    await plant.admin.delete(path);
    await expect(pump.post(50, server.now(), { device_id: 'new' })).rejects.toThrow('404');
    expect(valuesOf(await pump.readings())).toEqual([50]);
  });
});

describe('a retry', () => {
  test('is stored once and counted once', async ({ server, pump }) => {
    await pump.send(85, 50);
    await pump.post(50);
    await pump.gateway.post('/ingest', [pump.message(50), pump.message(50)]);
    await pump.post(50, server.now(hour).replace('Z', '+01:00'));
    expect(valuesOf(await pump.readings())).toEqual([85, 50]);
    expect(await pump.alerts()).toMatchObject([{ cleared_at: null }]);
  });

  test('is not another value at the same time', async ({ pump }) => {
    await pump.post(50);
    await pump.post(85);
    expect(await pump.alerts()).toMatchObject([{ severity: 'alarm', delayed: false }]);
  });
});

describe('a wrong clock', () => {
  const ahead = (seconds = 0) => `2036-01-01T00:00:0${seconds}Z`;

  test('is replaced by the time of receipt, until it is right again', async ({ server, pump }) => {
    await pump.post(85, ahead());
    expect(await pump.readings()).toMatchObject([{ taken_at: server.now() }]);
    expect(await pump.health()).toMatchObject({ clock_wrong: true });
    await pump.send(50, 50, 50);
    expect(await pump.alerts()).toMatchObject([{ severity: 'alarm', cleared_at: server.now() }]);
    expect(await pump.health()).toMatchObject({ clock_wrong: false });
  });

  test('still tells a retry from a new reading', async ({ server, pump }) => {
    await pump.post(85, ahead());
    for (let tries = 0; tries < 3; tries++) {
      server.skip(second);
      await pump.post(50, ahead(1));
    }
    expect(await pump.alerts()).toMatchObject([{ cleared_at: null }]);
    await pump.gateway.post('/ingest', [pump.message(50, ahead(2)), pump.message(50, ahead(3))]);
    expect(await pump.alerts()).toMatchObject([{ cleared_at: server.now() }]);
  });

  test('is one before 2000 or over five minutes ahead', async ({ server, pump }) => {
    const verdicts = {
      '1999-12-31T23:59:59Z': true,
      '2000-01-01T00:00:00Z': false,
      '0000-01-01T00:00:00Z': true,
      [server.now(5 * minute)]: false,
      [server.now(5 * minute + 1)]: true,
    };
    for (const [ts, clock_wrong] of Object.entries(verdicts)) {
      await pump.post(50, ts);
      expect(await pump.health(), ts).toMatchObject({ clock_wrong });
    }
  });
});

describe('a batch', () => {
  test('names its bad messages, and stores their neighbours', async ({ server, pump }) => {
    const batch = Array.from({ length: 2500 }, (_, age) =>
      pump.message(50, server.now(-age * day)),
    );
    batch[3] = null;
    batch[1700].device_id = 'unknown\0';
    batch[2400].value = '50';
    expect(await pump.gateway.post('/ingest', batch)).toEqual({
      accepted: 2497,
      rejected: [
        { index: 3, reason: expect.any(String) },
        { index: 1700, reason: expect.stringContaining('No sensor') },
        { index: 2400, reason: 'value: Enter a number.' },
      ],
    });
    expect(await pump.readings()).toHaveLength(2497);
    const partitions = "select from pg_inherits where inhparent = 'sensor_readings'::regclass";
    expect(await server.sql(partitions)).toHaveLength(3);
  });

  test('may be empty, but not over 10,000 messages', async ({ pump }) => {
    expect(await pump.gateway.post('/ingest', [])).toEqual({ accepted: 0, rejected: [] });
    const tooMany = Array(10_001).fill(pump.message(50));
    expect(await pump.gateway.status('POST', '/ingest', tooMany)).toBe(413);
  });

  test('is asked to come again while the queue is full', async ({ server, plant, pump }) => {
    const { services } = server.running;
    const backlog = Array(mostWaiting).fill({ device_id: 'unknown', at: 0, value: 0 });
    let drained;
    const refusal = await services.database.site(plant.site.id).write(() => {
      drained = intakeOf(services).submit({ siteId: plant.site.id }, backlog);
      return pump.gateway.request('POST', '/ingest', pump.message(50));
    });
    expect([refusal.status, refusal.headers.get('retry-after')]).toEqual([429, '1']);
    await drained;
    expect(await pump.post(50)).toMatchObject({ accepted: 1 });
  });
});

test("OpenAPI describes all of a sensor's fields, its health too", async ({ server, pump }) => {
  const { paths } = await server.nobody.get('/api/openapi.json');
  const fields = Object.keys(await pump.health()).sort();
  for (const operation of [paths['/api/sensors/{id}'].get, paths['/api/sensors'].post]) {
    const { content } = operation.responses[200] ?? operation.responses[201];
    expect(Object.keys(content['application/json'].schema.properties).sort()).toEqual(fields);
  }
});
