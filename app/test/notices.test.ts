import { createAsset } from '@icm/domain/assets/commands';
import { randomUUID } from 'node:crypto';
import { onTestFinished, vi } from 'vitest';
import WebSocket from 'ws';
import { expect, test } from '../../server/test/support/fixtures';
import { reporterFor } from '../../server/test/support/notices';
import { analyticsFeature } from '../src/features/analytics/index';
import { inboxOf } from '../src/features/notifications/inbox';
import { receivingNotices } from '../src/features/notifications/receiving';
import { networks, startPhone } from './support/phone';

const patiently = { timeout: 10_000, interval: 5 };

async function phoneWith(server, person, parts = {}) {
  const openSocket = (url) => new WebSocket(url);
  const phone = await startPhone(server, person, {
    extensions: [receivingNotices],
    openSocket,
    ...parts,
  });
  onTestFinished(() => phone.device.close());
  return phone;
}

const titlesOn = ({ platform }) =>
  expect.poll(() => platform.announced.map(({ title }) => title), patiently);

test('a notice is shown once, though its confirmation is lost and both ends restart', async ({
  server,
  plant,
}) => {
  class LosingConfirmations extends WebSocket {
    send = (message) => message.includes('push-confirmed') || super.send(message);
  }
  const phone = await phoneWith(server, plant.operator, {
    openSocket: (url) => new LosingConfirmations(url),
  });
  const report = await reporterFor(server, plant);
  await expect.poll(() => phone.status.isLive, patiently).toBe(true);
  await server.restart();
  await expect.poll(() => phone.status.isLive, patiently).toBe(false);
  await report(65);
  phone.clock.advance(10_000);
  await titlesOn(phone).toEqual(['Warning: Pump P-101']);
  await expect
    .poll(() => phone.session.storage.get('shown-notices', 'ids'), patiently)
    .toBeDefined();

  await phone.restart();
  await report(85);
  await titlesOn(phone).toEqual(['Warning: Pump P-101', 'Alarm: Pump P-101']);
});

test("an alarm's card takes the place of its warning's", async ({ server, plant }) => {
  const phone = await phoneWith(server, plant.operator);
  const report = await reporterFor(server, plant);
  await report(65);
  await titlesOn(phone).toHaveLength(1);
  await report(85);
  await titlesOn(phone).toHaveLength(2);
  expect(inboxOf(phone.session).onScreen.get()).toMatchObject([{ title: 'Alarm: Pump P-101' }]);
});

test('a backlog is shown as its worst notice', async ({ server, plant }) => {
  const phone = await phoneWith(server, plant.operator);
  await phone.device.switchTo(null);
  await (
    await reporterFor(server, plant)
  )(65, 85, 50, 50, 50, 65, 50, 50, 50, 65);
  await phone.device.switchTo(plant.operator.id);
  await titlesOn(phone).toEqual(['Alarm: Pump P-101']);
  expect(phone.platform.announced[0].body).toContain('and 3 more notifications');
});

test('a phone asks to notify, and keeps the server told of its push token', async ({
  server,
  plant,
}) => {
  let permission = 'unasked';
  const token = `ExponentPushToken[${randomUUID()}]`;
  const notifications = {
    permission: async () => permission,
    ask: async () => (permission = 'granted'),
    remote: { token: async () => token, onReceived: () => () => undefined },
  };
  const phone = await phoneWith(server, plant.operator, { notifications });
  await expect.poll(() => server.tablesContaining(token), patiently).toEqual(['devices']);
  permission = 'denied';
  await phone.sync();
  await expect.poll(() => server.tablesContaining(token), patiently).toEqual([]);
});

test('a failed sync is reported once, and the report is never queued', async ({
  server,
  plant,
}) => {
  const phone = await startPhone(server, plant.planner, { extensions: [analyticsFeature] });
  const network = (phone.network = vi.fn(networks.down));
  await phone.queue(createAsset, { id: randomUUID(), name: 'Pump', tag: 'P1' });
  await phone.sync();
  expect(phone.outbox.map(({ name }) => name)).toEqual(['assets.create']);

  network.mockImplementation(networks.working);
  await phone.sync();
  expect(phone.outbox).toEqual([]);
  expect(network.mock.calls.filter(([url]) => url.endsWith('/sync-failed'))).toHaveLength(1);
});
