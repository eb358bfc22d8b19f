import { createHmac } from 'node:crypto';
import { day, minute, second } from '@icm/domain/time/durations';
import { test as base, describe, expect, onTestFinished } from 'vitest';
import { mockExpo, mockHttp, mockSmtp } from './support/mock-services';
import { reporterFor } from './support/notices';
import { createPlant } from './support/plant';
import { startServer } from './support/server';

const closing =
  (open) =>
  async ({}, use) => {
    const mock = await open();
    await use(mock);
    mock.close();
  };

const test = base.extend({
  expo: closing(mockExpo),
  smtp: closing(mockSmtp),
  hook: closing(mockHttp),
  logLines: ({}, use) => use([]),
  server: async ({ expo, smtp, logLines }, use) => {
    const server = await startServer({
      pushSenders: [expo.sender],
      logger: { level: 'debug', stream: { write: (line) => logLines.push(line) } },
      settings: {
        SMTP_URL: smtp.url,
        MAIL_FROM: 'alerts@example.com',
        PUBLIC_URL: 'https://plant.example.com',
      },
    });
    await use(server);
    await server.stop();
  },
  plant: async ({ server }, use) => use(await createPlant(server)),
});

const patiently = { timeout: 10_000, interval: 5 };
const phoneToken = 'ExponentPushToken[operator-phone]';
const channelsPath = '/api/notification-channels';

const addWebhook = ({ admin }, address, fields = {}, headers = {}) =>
  admin.post(channelsPath, { name: 'Pager', kind: 'webhook', address, ...fields }, headers);
const addMailbox = ({ admin }) =>
  admin.post(channelsPath, { name: 'On call', kind: 'email', address: 'on-call@example.com' });
const register = (person, push_token = phoneToken) =>
  person.put('/api/me/push-token', { push_token });
const logOf = ({ admin }) => admin.list('/api/notifications/deliveries');
const reachOf = ({ admin }) => admin.get('/api/notifications/reach');

async function raise(server, plant, value = 85) {
  await (
    await reporterFor(server, plant)
  )(value);
  await server.runTasks();
}

async function runAfter(server, ms) {
  server.skip(ms);
  await server.runTasks();
}

test('with the app closed, an alarm reaches each channel through an outage and a restart', async ({
  server,
  plant,
  expo,
  smtp,
  hook,
}) => {
  const { secret } = await addWebhook(plant, `${hook.url}/pager?team=7`);
  await addMailbox(plant);
  await register(plant.operator);
  expo.isDown = smtp.isDown = true;
  hook.answer = () => ({ status: 503 });
  await raise(server, plant);
  const retrying = { status: 'retrying', failures: 1, next_try_at: server.now(5 * second) };
  expect(await logOf(plant)).toMatchObject([retrying, retrying, retrying]);
  expect(await reachOf(plant)).toMatchObject({ reaches_locked_phones: false });

  await server.restart();
  expo.isDown = smtp.isDown = false;
  hook.answer = () => ({});
  await runAfter(server, 5 * second);
  await runAfter(server, 15 * minute);
  expect((await logOf(plant)).map(({ status }) => status)).toEqual(Array(3).fill('delivered'));
  expect(await reachOf(plant)).toMatchObject({ reaches_locked_phones: true });

  const [{ id: alert_id }] = await plant.admin.list('/api/alerts');
  const title = 'Alarm: Pump P-101';
  const url = `https://plant.example.com/alerts/${alert_id}`;
  expect(expo.messages).toMatchObject([
    { to: phoneToken, title, data: { alert_id }, priority: 'high', channelId: 'alarms' },
  ]);
  expect(smtp.mails).toMatchObject([{ to: ['on-call@example.com'] }]);
  expect(smtp.mails[0].raw).toContain(`Subject: ${title}`);
  expect(smtp.mails[0].raw.replaceAll('=\r\n', '')).toContain(url);

  const [failed, { headers, body, url: path }] = hook.requests;
  const signature = createHmac('sha256', Buffer.from(secret.replace('whsec_', ''), 'base64'))
    .update(`${headers['webhook-id']}.${headers['webhook-timestamp']}.${body}`)
    .digest('base64');
  expect(path).toBe('/pager?team=7');
  expect(headers['webhook-signature']).toBe(`v1,${signature}`);
  expect(headers['webhook-id']).toBe(failed.headers['webhook-id']);
  expect(headers['webhook-timestamp'] - failed.headers['webhook-timestamp']).toBe(5);
  expect(JSON.parse(body)).toMatchObject({ type: 'notice.alarm', data: { title, alert_id, url } });
});

describe('the queue', () => {
  test('a hanging channel delays no other, and its delivery outlives its server', async ({
    server,
    plant,
    hook,
  }) => {
    const hanging = await mockHttp(() => new Promise(() => undefined));
    onTestFinished(hanging.close);
    await addWebhook(plant, hanging.url);
    await addWebhook(plant, hook.url);
    await (
      await reporterFor(server, plant)
    )(85);
    const statuses = async () => (await logOf(plant)).map(({ status }) => status).sort();
    await expect.poll(statuses, patiently).toEqual(['delivered', 'waiting']);
    await expect.poll(() => hanging.requests, patiently).toHaveLength(1);

    // The task is left leased, just as a killed process leaves it.
    await server.restart();
    hanging.answer = () => ({});
    await runAfter(server, 9 * second);
    expect(hanging.requests).toHaveLength(1);
    server.clock.advance(second);
    await expect.poll(statuses, patiently).toEqual(['delivered', 'delivered']);
  });

  test('two servers deliver each notice once', async ({ server, plant, hook }) => {
    const { databaseUrl, clock } = server;
    const other = await startServer({ databaseUrl, clock });
    try {
      await addWebhook(plant, hook.url);
      const report = await reporterFor(server, plant);
      for (let count = 0; count < 2; count++) await report(85, 50, 50, 50);
      await expect
        .poll(async () => (await logOf(plant)).map(({ status }) => status), patiently)
        .toEqual(['delivered', 'delivered']);
      await Promise.all([server.runTasks(), other.runTasks()]);
      expect(hook.requests).toHaveLength(2);
    } finally {
      await other.stop();
    }
  });

  test('heeds Retry-After, and gives up after a day', async ({ server, plant, hook }) => {
    hook.answer = () => ({ status: 429, headers: { 'retry-after': '120' } });
    await addWebhook(plant, hook.url);
    await raise(server, plant);
    expect(await logOf(plant)).toMatchObject([{ next_try_at: server.now(2 * minute) }]);
    await runAfter(server, day);
    expect(await logOf(plant)).toMatchObject([
      { recipient: 'Pager', status: 'failed', failures: 2, error: 'It answered 429.' },
    ]);
  });
});

describe('push tokens', () => {
  test.for(['ticketErrors', 'receiptErrors'])(
    'one that is unregistered in %s is cleared',
    async (errors, { server, plant, expo, logLines }) => {
      await register(plant.operator);
      await register(plant.planner, 'ExponentPushToken[planner-phone]');
      expo[errors][phoneToken] = 'DeviceNotRegistered';
      await raise(server, plant);
      await runAfter(server, 15 * minute);
      expect(await reachOf(plant)).toMatchObject({ phones: 1 });
      expect(await server.tablesContaining(phoneToken)).toEqual([]);
      expect(logLines.join()).toContain('The phone no longer takes notifications.');
      expect(logLines.join()).not.toContain(phoneToken);
    },
  );

  test('wrong credentials, which only receipts show, stay in view until they are mended', async ({
    server,
    plant,
    expo,
  }) => {
    await register(plant.operator);
    expo.receiptErrors[phoneToken] = 'InvalidCredentials';
    await raise(server, plant);
    await runAfter(server, 15 * minute);
    await runAfter(server, 5 * second);
    await raise(server, plant);
    expect(await logOf(plant)).toMatchObject([{ status: 'sent' }, { status: 'retrying' }]);
    expect(await reachOf(plant)).toMatchObject({ reaches_locked_phones: false });

    delete expo.receiptErrors[phoneToken];
    await runAfter(server, 15 * minute);
    expect(await reachOf(plant)).toMatchObject({ reaches_locked_phones: true });
  });

  test("a phone with another publisher's build silences no other", async ({
    server,
    plant,
    expo,
  }) => {
    await register(plant.operator);
    await register(plant.planner, (expo.foreignToken = 'ExponentPushToken[foreign]'));
    await raise(server, plant);
    expect(expo.messages).toHaveLength(2);
  });

  test("an old token's receipt does not clear the phone's new one", async ({
    server,
    plant,
    expo,
  }) => {
    await register(plant.operator);
    expo.receiptErrors[phoneToken] = 'DeviceNotRegistered';
    await raise(server, plant);
    await register(plant.operator, 'ExponentPushToken[new]');
    await runAfter(server, 15 * minute);
    expect(await reachOf(plant)).toMatchObject({ phones: 1 });
  });

  test('a shared phone is told once, and not after signing out', async ({
    server,
    plant,
    expo,
  }) => {
    await register(plant.planner);
    await register(plant.operator);
    await raise(server, plant);
    expect(await reachOf(plant)).toMatchObject({ reaches_locked_phones: true });
    await plant.operator.post('/api/sign-out', {});
    await raise(server, plant);
    expect(expo.messages).toHaveLength(1);
    expect(await reachOf(plant)).toMatchObject({ reaches_locked_phones: false });
  });
});

describe('channels', () => {
  test('take their own categories, tests, and the steps that name them', async ({
    server,
    plant,
    hook,
  }) => {
    const { id } = await addWebhook(plant, hook.url, { categories: ['warning'] });
    await plant.admin.post('/api/escalation-steps', { after_min: 20, channel_ids: [id] });
    await raise(server, plant, 85);
    await raise(server, plant, 65);
    await plant.admin.post('/api/notifications/test', { channel_id: id });
    await runAfter(server, 0);
    server.skip(20 * minute);
    await server.sweep('watch');
    await server.runTasks();
    const types = hook.requests.map(({ body }) => JSON.parse(body).type);
    expect(types).toEqual(['notice.warning', 'notice.test', 'notice.escalation']);
    expect(await reachOf(plant)).toMatchObject({ reaches_locked_phones: false });

    const { items, next } = await plant.admin.get('/api/notifications/deliveries?limit=2');
    const rest = await plant.admin.get(`/api/notifications/deliveries?after=${next}`);
    expect([...items, ...rest.items]).toEqual(await logOf(plant));
  });

  test('a redirect is not followed, and 410 turns the channel off', async ({
    server,
    plant,
    hook,
  }) => {
    const { id } = await addWebhook(plant, `${hook.url}/first`);
    hook.answer = () => ({ status: 307, headers: { location: `${hook.url}/second` } });
    await raise(server, plant);
    hook.answer = () => ({ status: 410 });
    await runAfter(server, 5 * second);
    expect(hook.requests.map(({ url }) => url)).toEqual(['/first', '/first']);
    expect(await plant.admin.get(`${channelsPath}/${id}`)).toMatchObject({ enabled: false });
  });

  test("a webhook's secret and path are stored in one table, and never logged", async ({
    server,
    plant,
    hook,
    logLines,
  }) => {
    const add = () => addWebhook(plant, `${hook.url}/hidden-path`, {}, { 'idempotency-key': 'k' });
    const { id, secret, address } = await add();
    expect(address).toBe(hook.url);
    expect(await add()).toMatchObject({ id, secret: null });
    hook.answer = () => ({ status: 500 });
    await raise(server, plant);
    for (const hidden of [secret, 'hidden-path']) {
      expect(await server.tablesContaining(hidden)).toEqual(['webhook_secrets']);
      expect(logLines.join()).not.toContain(hidden);
    }

    await plant.admin.delete(`${channelsPath}/${id}`);
    await runAfter(server, minute);
    expect(hook.requests).toHaveLength(1);
    expect(await server.tablesContaining(secret)).toEqual([]);
  });

  test('a private network that the host no longer allows is not called', async ({
    server,
    plant,
    hook,
  }) => {
    await addWebhook(plant, hook.url);
    await server.restart(() => (server.running.services.settings.ALLOWED_PRIVATE_NETWORKS = []));
    await raise(server, plant);
    expect((await logOf(plant))[0].error).toContain('is on a private network');
    await expect(addWebhook(plant, hook.url)).rejects.toThrow(/400.*private-address/);
    expect(hook.requests).toEqual([]);
  });

  test('bad addresses and a run of tests are refused', async ({ plant: { admin } }) => {
    for (const [kind, address] of [
      ['email', 'a@example.com, b@example.com'],
      ['email', 'a@example.com\r\nBcc: b@example.com'],
      ['webhook', 'not an address'],
      ['webhook', 'mailto:a@example.com'],
    ]) {
      const { body } = await admin.request('POST', channelsPath, { name: 'X', kind, address });
      expect(body).toMatchObject({ status: 400, errors: [{ field: 'address' }] });
    }
    for (let count = 0; count < 10; count++) await admin.post('/api/notifications/test', {});
    expect(await admin.status('POST', '/api/notifications/test', {})).toBe(429);
  });
});
