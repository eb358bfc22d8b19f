import { randomUUID } from 'node:crypto';
import { assets } from '@icm/domain/assets/asset';
import { createAsset, updateAsset } from '@icm/domain/assets/commands';
import { createPoint } from '@icm/domain/points/commands';
import { day, hour, minute, second } from '@icm/domain/time/durations';
import WebSocket from 'ws';
import { client } from '../../server/test/support/client';
import { describe, expect, test } from '../../server/test/support/fixtures';
import { networks, startPhone } from './support/phone';

const newAsset = (tag) => ({ id: randomUUID(), name: `Pump ${tag}`, tag });
const authorsOf = (server, { id }) =>
  server.sql('select user_id, acted_at from audit_log where record_id = $1', [id]);

describe('the time of an action', () => {
  test('a phone two hours fast does not beat a later edit at a desk', async ({ server, plant }) => {
    const { id } = await plant.addAsset();
    const phone = await startPhone(server, plant.planner);
    phone.clock.set(server.now(2 * hour));
    await phone.sync();
    phone.goOffline();
    await phone.restart();
    await phone.queue(updateAsset, { id, name: 'From the phone' });

    server.skip(30 * minute);
    await plant.admin.patch(`/api/assets/${id}`, { name: 'From the desk' });
    server.skip(30 * minute);
    await phone.goOnline();
    expect(phone.records(assets)[0].name).toBe('From the desk');
    expect(phone.platform.toasts).toMatchObject([{ title: 'A newer change was kept for: name' }]);
  });

  test('is never before the last contact, though the clock is set back', async ({
    server,
    plant,
  }) => {
    const phone = await startPhone(server, plant.planner);
    phone.goOffline();
    phone.clock.set('2001-01-01');
    await phone.queue(createAsset, newAsset('P1'));
    expect(phone.outbox[0].actedAt).toBe(server.now());
  });
});

describe('unsent work', () => {
  test('outlives its token, and is sent with its first stamp after signing in again', async ({
    server,
    plant,
  }) => {
    const phone = await startPhone(server, plant.planner);
    const [pump, acted_at] = [newAsset('P1'), new Date(server.now())];
    phone.goOffline();
    await phone.queue(createAsset, pump);
    server.skip(31 * day);
    await phone.goOnline();
    await expect
      .poll(() => phone.device.state)
      .toMatchObject({ session: null, ended: { unsent: 1 }, absentees: [{ hasUnsent: true }] });

    await phone.signIn(plant.admin);
    expect([phone.outbox, phone.records(assets)]).toEqual([[], []]);
    await phone.signIn(plant.planner);
    expect(await authorsOf(server, pump)).toEqual([{ user_id: plant.planner.id, acted_at }]);
  });

  test('whose answer was lost a year ago is not applied twice', async ({ server, plant }) => {
    const asset = await plant.addAsset();
    const phone = await startPhone(server, plant.planner);
    phone.network = networks.losingReplies;
    await phone.queue(updateAsset, { id: asset.id, name: 'Renamed once' });
    await phone.sync();
    phone.goOffline();
    expect(await server.tablesContaining('Renamed once')).not.toContain('receipts');

    server.skip(365 * day);
    await server.sweep('upkeep');
    phone.network = networks.working;
    await phone.signIn(plant.planner);
    expect(phone.outbox).toEqual([]);
    const edits = await server.sql(
      "select from audit_log where site_id = $1 and action = 'assets.update'",
      [plant.site.id],
    );
    expect(edits).toHaveLength(1);
  });

  test('is sent after an offline sign-out, and then the token is ended', async ({
    server,
    plant,
  }) => {
    const phone = await startPhone(server, plant.planner);
    const [pump, oldToken] = [newAsset('P1'), client(server.address, phone.session.link.token)];
    phone.goOffline();
    await phone.queue(createAsset, pump);
    await phone.sync();
    await phone.device.signOut(phone.session);
    expect(phone.device.state).toMatchObject({ session: null, accounts: [] });

    phone.network = networks.working;
    phone.clock.advance(10 * second);
    await expect.poll(() => oldToken.status('GET', '/api/me')).toBe(401);
    expect(await authorsOf(server, pump)).toMatchObject([{ user_id: plant.planner.id }]);
  });
});

test('a token in daily use never expires', async ({ server, plant }) => {
  const phone = await startPhone(server, plant.operator);
  for (let weeks = 0; weeks < 9; weeks += 3) {
    server.skip(21 * day);
    await phone.restart();
    await phone.sync();
  }
  expect(phone.status.link).toBe('online');
});

test('changes arrive over the socket, which reconnects after a server restart', async ({
  server,
  plant,
}) => {
  const phone = await startPhone(server, plant.operator, {
    openSocket: (url) => new WebSocket(url),
  });
  await expect.poll(() => phone.status.isLive).toBe(true);
  await server.restart();
  await expect.poll(() => phone.status.isLive).toBe(false);
  phone.clock.advance(second);
  await expect.poll(() => phone.status.isLive).toBe(true);
  await plant.addAsset();
  await expect.poll(() => phone.records(assets)).toHaveLength(1);
  await phone.device.close();
});

describe('after the server is restored from a backup', () => {
  test('devices send their work again by themselves, whichever is first', async ({
    server,
    plant,
  }) => {
    const [first, second] = [
      await startPhone(server, plant.planner),
      await startPhone(server, plant.admin),
    ];
    const [kept, lost] = [newAsset('P1'), newAsset('P2')];
    await first.queue(createAsset, kept);
    await first.sync();
    const restore = await server.backUp();
    await first.queue(createAsset, lost);
    await first.sync();
    await second.queue(createPoint, {
      id: randomUUID(),
      asset_id: lost.id,
      name: 'Flow',
      unit: 'L/s',
    });
    await second.sync();

    await restore();
    for (const phone of [second, first, second]) await phone.sync();
    expect(await plant.admin.list('/api/points')).toMatchObject([{ asset_id: lost.id }]);
    expect(await authorsOf(server, kept)).toHaveLength(1);
    expect([first.outbox, second.outbox]).toEqual([[], []]);
  });

  test('the work of someone who has stepped away from the device goes again by itself', async ({
    server,
    plant,
  }) => {
    const phone = await startPhone(server, plant.planner);
    const [restore, pump] = [await server.backUp(), newAsset('P1')];
    await phone.queue(createAsset, pump);
    await phone.sync();
    const { sync } = phone.session;
    await phone.device.switchTo(null);
    await sync.pull();

    await restore();
    phone.clock.advance(minute);
    await expect.poll(() => authorsOf(server, pump)).toMatchObject([{ user_id: plant.planner.id }]);
  });

  test('a colleague can find that the work of someone who signed out is lost', async ({
    server,
    plant,
  }) => {
    const phone = await startPhone(server, plant.planner);
    await phone.queue(createAsset, newAsset('P1'));
    await phone.sync();
    const restore = await server.backUp();
    await phone.queue(createAsset, newAsset('P2'));
    await phone.sync();
    await phone.device.signOut(phone.session);
    await expect.poll(() => phone.device.state.absentees).toHaveLength(1);
    const commands = [{ user_id: plant.planner.id, key: phone.device.state.absentees[0].lastKey }];
    const findLost = async () => (await plant.operator.post('/api/sync/lost', { commands })).lost;
    expect(await findLost()).toEqual([]);

    await restore();
    server.skip(20 * day);
    expect(await findLost()).toEqual(commands);
    await phone.signIn(plant.planner);
    expect([await findLost(), phone.device.state.absentees]).toEqual([[], []]);
  });

  test('work that was accepted but never pulled back is sent again too', async ({
    server,
    plant,
  }) => {
    const phone = await startPhone(server, plant.planner);
    const restore = await server.backUp();
    phone.network = (url, init) =>
      init.method === 'GET' ? networks.down() : networks.working(url, init);
    await phone.queue(createAsset, newAsset('P1'));
    await phone.session.sync.send();
    phone.goOffline();
    expect(phone.outbox).toMatchObject([{ state: 'accepted' }]);

    await restore();
    await plant.addAsset();
    await phone.goOnline();
    expect(await plant.admin.list('/api/assets')).toHaveLength(2);
  });
});

test('a tab that gets the lead only after its first pull keeps and saves the site', async ({
  server,
  plant,
}) => {
  await plant.addAsset();
  const phone = await startPhone(server, plant.admin);
  const { openStorage } = phone.platform;
  let elect;
  const elected = new Promise((resolve) => (elect = resolve));
  phone.platform.openStorage = async (name) =>
    Object.assign(await openStorage(name), { whenLeader: () => elected });
  await phone.signIn(plant.operator);

  phone.goOffline();
  elect();
  await phone.sync();
  expect(phone.records(assets)).toHaveLength(1);
  await phone.restart();
  expect(phone.records(assets)).toHaveLength(1);
});
