import { randomUUID } from 'node:crypto';
import { day, hour, minute, second } from '@icm/domain/time/durations';
import { logPushSender } from '../../dev/log-push-sender';
import { queueNotices } from '../src/features/notifications/queue-notices';
import { client } from './support/client';
import { describe, expect, test } from './support/fixtures';
import { onAnotherDevice, reporterFor } from './support/notices';
import { createPlant } from './support/plant';
import { startServer } from './support/server';
import { openSocket } from './support/socket';

const patiently = { timeout: 10_000, interval: 5 };

const queue = (server, siteId, notices) =>
  server.running.services.database.site(siteId).write((site) => queueNotices(site, notices));

/** A connected device. Notices come in order, so a marker shows that none is still on its way. */
async function connect(server, person) {
  const socket = await openSocket(server, person.token);
  const { site_id } = await person.get('/api/me');
  const all = () => socket.received('push').flatMap(({ notices }) => notices);

  async function notices() {
    const marker = { category: 'test', title: randomUUID(), body: '', data: {} };
    await queue(server, site_id, [marker]);
    await expect.poll(() => all().at(-1)?.title, patiently).toBe(marker.title);
    return all().filter(({ category }) => category !== 'test');
  }
  return { ...socket, notices, titles: async () => (await notices()).map(({ title }) => title) };
}

const newestAlert = async ({ admin }) => (await admin.list('/api/alerts')).at(-1);
const acknowledge = async (plant) =>
  plant.operator.post(`/api/alerts/${(await newestAlert(plant)).id}/ack`, {});

async function sweepAfter(server, ms) {
  server.skip(ms);
  await server.sweep('watch');
}

const warning = 'Warning: Pump P-101';
const alarm = 'Alarm: Pump P-101';

describe('devices', () => {
  test('a phone and a desktop are both told, and a signed-out phone is not', async ({
    server,
    plant,
  }) => {
    const desktop = await onAnotherDevice(server, plant.operator);
    const [phone, desk, left] = await Promise.all(
      [plant.operator, desktop, plant.planner].map((person) => connect(server, person)),
    );
    await plant.planner.post('/api/sign-out', {});
    await (
      await reporterFor(server, plant)
    )(65);

    const told = {
      category: 'warning',
      title: warning,
      body: 'Bearing temperature read 65 °C. Its high limit is 60 °C.',
      data: { alert_id: (await newestAlert(plant)).id },
    };
    expect(await phone.notices()).toMatchObject([told]);
    expect(await desk.notices()).toMatchObject([told]);
    await left.closed;
    expect(left.received('push')).toEqual([]);
  });

  test('muting a category silences it for one person, and hides no alert', async ({
    server,
    plant,
  }) => {
    await plant.operator.patch('/api/me/settings', { muted_categories: ['warning'] });
    const [muted, other] = [
      await connect(server, plant.operator),
      await connect(server, plant.admin),
    ];
    const report = await reporterFor(server, plant);
    await report(65);
    expect(await plant.operator.list('/api/alerts')).toHaveLength(1);
    await report(85);
    expect(await muted.titles()).toEqual([alarm]);
    expect(await other.titles()).toEqual([warning, alarm]);
  });

  test('a connected device hears a category as soon as it is turned on again', async ({
    server,
    plant,
  }) => {
    const report = await reporterFor(server, plant);
    await plant.operator.patch('/api/me/settings', { muted_categories: ['warning', 'alarm'] });
    const device = await connect(server, plant.operator);
    await report(65);
    expect(await device.titles()).toEqual([]);
    await plant.operator.patch('/api/me/settings', { muted_categories: [] });
    await report(85);
    expect(await device.titles()).toEqual([alarm]);
  });

  test('notices too many for one signal arrive whole and in order', async ({ server, plant }) => {
    const device = await connect(server, plant.operator);
    expect(await device.titles()).toEqual([]);
    const titles = Array.from({ length: 60 }, (_, index) => `Насос ${index}`);
    const notices = titles.map((title) => ({ category: 'work', title, body: '', data: {} }));
    await queue(server, plant.site.id, notices);
    expect(await device.titles()).toEqual(titles);
  });

  test('a notice waits through a restart, and comes until it is confirmed', async ({
    server,
    plant,
  }) => {
    await (
      await reporterFor(server, plant)
    )(85);
    await server.restart();
    const first = await connect(server, plant.operator);
    const [notice] = await first.notices();
    await first.close();

    const second = await connect(server, plant.operator);
    expect(await second.notices()).toEqual([expect.objectContaining({ id: notice.id })]);
    second.send('push-confirmed', { id: notice.id });
    await second.close();
    await server.restart();
    expect(await (await connect(server, plant.operator)).titles()).toEqual([]);
  });

  test('a device on another server process is told', async ({ server, plant }) => {
    const other = await startServer({ databaseUrl: server.databaseUrl, clock: server.clock });
    try {
      const device = await connect(other, plant.operator);
      await (
        await reporterFor(server, plant)
      )(85);
      await expect.poll(() => device.received('push'), patiently).toHaveLength(1);
      expect(await device.titles()).toEqual([alarm]);
    } finally {
      await other.stop();
    }
  });

  test('signing in brings none of the past', async ({ server, plant }) => {
    await (
      await reporterFor(server, plant)
    )(85);
    server.skip(second);
    const device = await connect(server, await onAnotherDevice(server, plant.operator));
    expect(await device.titles()).toEqual([]);
  });

  test('a device still hears after a quiet month has been forgotten', async ({ server, plant }) => {
    const report = await reporterFor(server, plant);
    await report(65, 85);
    const before = await connect(server, plant.operator);
    before.send('push-confirmed', { id: (await before.notices()).at(-1).id });
    await before.close();
    server.skip(20 * day);
    const { headers } = await plant.operator.request('GET', '/api/me');
    server.skip(11 * day);
    await server.sweep('upkeep');
    const kept = await server.sql('select id from notices where site_id = $1', [plant.site.id]);
    expect(kept).toHaveLength(1);

    await report(50, 50, 50, 65);
    const renewed = client(server.address, headers.get('icm-renewed-token'));
    expect(await (await connect(server, renewed)).titles()).toEqual([warning]);
  });

  test('the logging stand-in is told beside the socket', async () => {
    const lines = [];
    const server = await startServer({ pushSenders: [logPushSender((line) => lines.push(line))] });
    try {
      const plant = await createPlant(server);
      await (
        await reporterFor(server, plant)
      )(65);
      await server.runTasks();
      expect(lines).toEqual([expect.stringContaining(`Push to 3 devices: {"title":"${warning}"`)]);
      expect(await (await connect(server, plant.operator)).titles()).toEqual([warning]);
    } finally {
      await server.stop();
    }
  });
});

describe('an alert that changes', () => {
  test.for([
    { before: [65], after: [85], titles: [warning, alarm] },
    { before: [85], after: [65, 85], titles: [alarm] },
    { before: [85], after: [65, 65, 65, 85], titles: [alarm, alarm] },
  ])('$before, acknowledged, then $after', async ({ before, after, titles }, { server, plant }) => {
    const report = await reporterFor(server, plant);
    await report(...before);
    await acknowledge(plant);
    await report(...after);
    expect(await (await connect(server, plant.operator)).titles()).toEqual(titles);
  });

  test('is silent while shelved, and told at the end if still active', async ({
    server,
    plant,
  }) => {
    const report = await reporterFor(server, plant);
    const device = await connect(server, plant.operator);
    await report(65);
    const shelving = { reason: 'Probe being replaced', until: server.now(hour) };
    await plant.operator.post(`/api/alerts/${(await newestAlert(plant)).id}/shelve`, shelving);
    await report(85);
    await sweepAfter(server, 59 * minute);
    expect(await newestAlert(plant)).toMatchObject({ severity: 'alarm' });
    expect(await device.titles()).toEqual([warning]);

    await sweepAfter(server, minute);
    expect(await device.titles()).toEqual([warning, alarm]);
  });
});

describe('floods', () => {
  test('500 sensors that go stale are 500 alerts and one notice', async ({ server, plant }) => {
    const { id } = await plant.addSensor();
    await server.sql(
      `insert into sensors (site_id, id, created_at, updated_at, device_id, point_id, interval_s)
       select site_id, gen_random_uuid(), created_at, updated_at, 'WS-' || n, point_id, interval_s
       from sensors, generate_series(2, 500) as n where id = $1`,
      [id],
    );
    await sweepAfter(server, hour);
    expect(await plant.admin.list('/api/alerts')).toHaveLength(500);
    expect(await (await connect(server, plant.operator)).notices()).toMatchObject([
      { title: '500 stale sensors', data: { alert_count: 500 } },
    ]);
  });

  test('a run of warnings is grouped after ten, and delays no alarm', async ({ server, plant }) => {
    const report = await reporterFor(server, plant);
    const device = await connect(server, plant.operator);
    for (let count = 0; count < 14; count++) await report(65, 50, 50, 50);
    await report(85);
    const atOnce = [...Array(10).fill(warning), alarm];
    expect(await device.titles()).toEqual(atOnce);

    await sweepAfter(server, 15 * second);
    await sweepAfter(server, 15 * second);
    expect(await device.titles()).toEqual([...atOnce, '4 warnings']);
  });
});

describe('escalation', () => {
  const stillOpen = (minutes) => `${alarm}, not acknowledged for ${minutes} min`;

  test("an open alarm is told again after 15 minutes, then by the site's steps", async ({
    server,
    plant,
  }) => {
    const { admin, planner, operator } = plant;
    await planner.patch('/api/me/settings', { muted_categories: ['alarm'] });
    await admin.post('/api/escalation-steps', { after_min: 30, user_ids: [planner.id] });
    await admin.post('/api/escalation-steps', { after_min: 60 });
    const [crew, supervisor] = [await connect(server, operator), await connect(server, planner)];
    await (
      await reporterFor(server, plant)
    )(85);

    await sweepAfter(server, 15 * minute - second);
    expect(await crew.titles()).toEqual([alarm]);
    await sweepAfter(server, second);
    await sweepAfter(server, minute);
    expect(await crew.titles()).toEqual([alarm, stillOpen(15)]);
    await sweepAfter(server, 14 * minute);
    await acknowledge(plant);
    await sweepAfter(server, hour);
    expect(await crew.titles()).toEqual([alarm, stillOpen(15)]);
    expect(await supervisor.titles()).toEqual([stillOpen(30)]);
  });

  test('a step whose person has left tells everyone', async ({ server, plant }) => {
    await plant.admin.post('/api/escalation-steps', {
      after_min: 30,
      user_ids: [plant.planner.id],
    });
    await plant.admin.patch(`/api/users/${plant.planner.id}`, { active: false });
    await (
      await reporterFor(server, plant)
    )(85);
    await sweepAfter(server, 30 * minute);
    const device = await connect(server, plant.operator);
    expect(await device.titles()).toEqual([alarm, stillOpen(15), stillOpen(30)]);
  });

  test('warnings and cleared alarms are not told again', async ({ server, plant }) => {
    await (
      await reporterFor(server, plant)
    )(85, 50, 50, 50, 65);
    await sweepAfter(server, hour);
    expect(await (await connect(server, plant.operator)).titles()).toEqual([alarm, warning]);
  });

  test("a step cannot come before the reminder, or name another site's people", async ({
    server,
    plant,
  }) => {
    const add = (step) => plant.admin.status('POST', '/api/escalation-steps', step);
    const { admin: stranger } = await createPlant(server);
    expect(await add({ after_min: 15 })).toBe(400);
    expect(await add({ after_min: 30, user_ids: [stranger.id] })).toBe(404);
  });
});
