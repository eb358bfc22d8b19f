import { isNotSeen, isOpen, mustNotify } from '@icm/domain/alerts/status';
import { hour, minute, second } from '@icm/domain/time/durations';
import { test as base, describe, expect } from './support/sensing-fixtures';
import { sensedPoint } from './support/sensing';

const test = base.extend({
  act: async ({ plant, pump }, use) =>
    use(async (action, body = {}, headers?) =>
      plant.operator.post(`/api/alerts/${(await pump.alert()).id}/${action}`, body, headers),
    ),
  timeline: async ({ plant, pump }, use) =>
    use(async () => {
      const { events } = await plant.operator.get(
        `/api/alerts/${(await pump.alert()).id}/timeline`,
      );
      return events;
    }),
});

const cleared = { cleared_at: expect.any(String) };
const uncleared = { cleared_at: null };

describe('the lifecycle', () => {
  test('a warning escalates in place, is open again, and clears after three good readings', async ({
    plant,
    pump,
    act,
    timeline,
  }) => {
    await pump.send(65);
    const warning = await act('ack');
    expect(warning).toMatchObject({
      severity: 'warning',
      value: 65,
      limit: 60,
      asset_id: pump.point.asset_id,
      sensor_id: pump.sensor.id,
      acked_by: plant.operator.id,
    });

    await pump.send(80);
    expect(await pump.alerts()).toMatchObject([
      { id: warning.id, severity: 'alarm', value: 80, limit: 80, acked_at: null, revision: 2 },
    ]);
    await pump.send(50, 50, 60, 50, 50);
    expect(await pump.alert()).toMatchObject(uncleared);
    await pump.send(50);
    expect(await pump.alerts()).toMatchObject([{ ...cleared, severity: 'alarm' }]);
    expect(await timeline()).toMatchObject([
      { type: 'raised', value: 65 },
      { type: 'acknowledged', user_id: plant.operator.id },
      { type: 'escalated', value: 80 },
      { type: 'cleared', value: 50 },
    ]);
  });

  test('an alarm is told again only when it returns after three readings short of it', async ({
    pump,
    act,
  }) => {
    await pump.send(85);
    await act('ack');
    await pump.send(65, 85);
    expect(await pump.alert()).toMatchObject({ revision: 1, acked_at: expect.any(String) });
    await pump.send(65, 65, 65, 85);
    expect(await pump.alerts()).toMatchObject([{ revision: 2, acked_at: null }]);
  });

  test('twenty breaches at once raise one alert', async ({ pump }) => {
    await Promise.all(Array.from({ length: 20 }, (_, index) => pump.post(85 + index)));
    expect(await pump.readings()).toHaveLength(20);
    expect(await pump.alerts()).toMatchObject([{ revision: 1 }]);
  });

  test('an alarm that comes and goes within one batch is kept as not seen', async ({
    server,
    pump,
  }) => {
    const batch = [85, 50, 50, 50, 65].map((value, at) => pump.message(value, server.now(at)));
    await pump.gateway.post('/ingest', batch);
    const alerts = await pump.alerts();
    expect(alerts.filter(isNotSeen)).toMatchObject([{ severity: 'alarm' }]);
    expect(alerts.filter(isOpen)).toMatchObject([{ severity: 'warning' }]);
  });

  test('an edited limit applies from the next reading, and an alert keeps its own', async ({
    plant,
    pump,
  }) => {
    await pump.send(55);
    await plant.admin.patch(`/api/points/${pump.point.id}`, { high_warn: 50 });
    expect(await pump.alerts()).toEqual([]);
    await pump.send(55);
    await plant.admin.patch(`/api/points/${pump.point.id}`, { high_warn: 52 });
    await pump.send(55);
    expect(await pump.alerts()).toMatchObject([{ limit: 50 }]);
  });

  test('deleting an asset closes its alerts, and raises no more', async ({
    server,
    plant,
    pump,
  }) => {
    await pump.send(85);
    const path = `/api/assets/${pump.point.asset_id}`;
    const { effects } = await plant.planner.get(`${path}/deletion`);
    expect(effects).toContain('1 alert will be closed.');
    await plant.planner.delete(path);

    server.skip(hour);
    await pump.enter(90);
    await server.sweep('watch');
    expect(await pump.alerts()).toMatchObject([{ ...cleared, acked_by: plant.planner.id }]);
    expect(await pump.readings()).toHaveLength(2);
  });
});

test('history lists alerts newest first, by the time of their readings', async ({
  server,
  plant,
  pump,
}) => {
  await pump.send(65, 50, 50, 50, 66, 50, 50, 50, 67, 50, 50, 50);
  await pump.post(68, server.now(-2 * hour));
  await (await sensedPoint(server, plant)).send(69);

  const path = `/api/alerts/history?point_id=${pump.point.id}&from=${server.now(-hour)}&limit=2`;
  const first = await plant.operator.get(path);
  expect(first.items).toMatchObject([{ value: 67 }, { value: 66 }]);
  const rest = await plant.operator.get(`${path}&after=${first.next}`);
  expect(rest).toMatchObject({ items: [{ value: 65 }], next: null });
});

describe('late readings', () => {
  test('do not count toward clearing, and are not the latest value', async ({
    server,
    plant,
    pump,
  }) => {
    await pump.post(85);
    for (const age of [3, 2, 1]) await pump.post(50, server.now(-age * minute));
    expect(await pump.alerts()).toMatchObject([uncleared]);
    expect((await plant.operator.get('/api/latest')).points[0][2]).toBe(85);
  });

  test('raise a delayed alert that only readings received afterwards clear', async ({
    server,
    pump,
  }) => {
    await pump.send(50, 50, 50);
    const taken_at = server.now(-3 * hour);
    await pump.enter(85, taken_at);
    await pump.send(50, 50);
    expect(await pump.alerts()).toMatchObject([
      { ...uncleared, severity: 'alarm', delayed: true, taken_at, sensor_id: null },
    ]);
    await pump.send(50);
    expect(await pump.alert()).toMatchObject(cleared);

    await pump.enter(86, server.now(-2 * hour));
    expect(await pump.alerts()).toMatchObject([cleared, { ...uncleared, value: 86 }]);
  });

  test('raise nothing if an alert of their side and level covered their time', async ({
    server,
    pump,
  }) => {
    await pump.send(65);
    const during = server.now(500);
    await pump.send(50, 50, 50);
    await pump.post(66, during);
    expect(await pump.alerts()).toMatchObject([cleared]);
    await pump.post(85, during);
    expect(await pump.alerts()).toMatchObject([cleared, { severity: 'alarm', delayed: true }]);
  });

  test('escalate an acknowledged warning', async ({ server, pump, act }) => {
    await pump.send(65);
    await act('ack');
    await pump.post(85, server.now(-hour));
    expect(await pump.alerts()).toMatchObject([
      { severity: 'alarm', delayed: true, acked_at: null },
    ]);
  });
});

describe('acknowledging', () => {
  test('covers only the state that the person saw', async ({ server, pump, act, timeline }) => {
    await pump.send(65);
    const actedAt = server.now();
    server.skip(10 * minute);
    await pump.send(85);
    expect(isOpen(await act('ack', { revision: 1 }))).toBe(true);
    expect(isOpen(await act('ack', {}, { 'icm-action-time': actedAt }))).toBe(true);
    expect((await timeline()).at(-1)).toMatchObject({ type: 'acknowledged_earlier', at: actedAt });
    expect(isOpen(await act('ack', { revision: 2 }))).toBe(false);
  });

  test('many at once keeps the first name on each, and leaves open one that got worse', async ({
    server,
    plant,
    pump,
    act,
  }) => {
    const machines = [pump, await sensedPoint(server, plant), await sensedPoint(server, plant)];
    for (const machine of machines) await machine.send(65);
    const seen = await plant.planner.list('/api/alerts');
    await act('ack');
    await machines[2].send(85);

    await plant.planner.post('/api/alerts/ack', { alerts: seen });
    const ackedBy = (await plant.planner.list('/api/alerts')).map((alert) => alert.acked_by);
    expect(ackedBy).toEqual([plant.operator.id, plant.planner.id, null]);
  });
});

describe('shelving', () => {
  const reason = 'Probe is loose';

  test("lists the point's next alarm at once, and tells people at the end", async ({
    server,
    pump,
    act,
  }) => {
    await pump.send(65);
    const until = server.now(2 * hour);
    await act('shelve', { reason, until });
    await pump.send(50, 50, 50, 85);
    const alarm = await pump.alert();
    expect(alarm).toMatchObject({ severity: 'alarm', shelved_until: until, shelve_reason: reason });
    expect([isOpen(alarm), mustNotify(null, alarm, server.clock.now())]).toEqual([true, false]);

    server.clock.set(until);
    await pump.send(85);
    await server.sweep('watch');
    const [warning, unshelved] = await pump.alerts();
    expect(mustNotify(alarm, unshelved, server.clock.now())).toBe(true);
    expect(warning).toMatchObject({ revision: 1, shelved_until: null });
  });

  test('can be ended early, and never mutes another kind', async ({ server, pump, act }) => {
    await pump.send(85);
    await act('shelve', { reason, until: server.now(hour) });
    expect(await act('unshelve')).toMatchObject({ shelved_until: null, revision: 2 });
    expect(await act('unshelve')).toMatchObject({ revision: 2 });

    await act('shelve', { reason, until: server.now(hour) });
    server.skip(16 * minute);
    await server.sweep('watch');
    expect(await pump.alert()).toMatchObject({ kind: 'stale', shelved_until: null });
  });

  test('takes a reason and an end within a month', async ({ server, pump, act }) => {
    await pump.send(85);
    await expect(act('shelve', { reason: ' ', until: server.now(hour) })).rejects.toThrow('400');
    await expect(act('shelve', { reason, until: server.now(-hour) })).rejects.toThrow('400');
    await expect(act('shelve', { reason, until: server.now(750 * hour) })).rejects.toThrow('400');
  });
});

describe('on-delay', () => {
  const setDelay = (plant, pump) =>
    plant.admin.patch(`/api/points/${pump.point.id}`, { on_delay_s: 60 });

  test("holds back a sensor's breach until it has lasted", async ({ server, plant, pump }) => {
    await setDelay(plant, pump);
    await pump.send(85, 50);
    server.skip(minute);
    await pump.send(65);
    server.skip(58 * second);
    await pump.send(65);
    await server.sweep('watch');
    expect(await pump.alerts()).toEqual([]);
    await pump.send(66, 85);
    expect(await pump.alerts()).toMatchObject([{ severity: 'alarm', revision: 2 }]);
  });

  test('runs out without a further reading', async ({ server, plant, pump }) => {
    await setDelay(plant, pump);
    await pump.send(85);
    server.skip(minute);
    await server.sweep('watch');
    expect(await pump.alerts()).toMatchObject([{ value: 85, delayed: false }]);
  });

  test('runs out while a sensor with a stopped clock repeats itself', async ({
    server,
    plant,
    pump,
  }) => {
    await setDelay(plant, pump);
    for (let repeats = 0; repeats < 4; repeats++) {
      await pump.post(85, '1970-01-01T00:00:00Z');
      server.skip(minute / 4);
    }
    await server.sweep('watch');
    expect(await pump.alerts()).toMatchObject([{ severity: 'alarm' }]);
  });

  test("never holds back a person's reading", async ({ plant, pump }) => {
    await setDelay(plant, pump);
    await pump.enter(85);
    expect(await pump.alerts()).toHaveLength(1);
  });
});
