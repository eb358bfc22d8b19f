import { randomUUID } from 'node:crypto';
import { alerts } from '@icm/domain/alerts/alert';
import { expect, onTestFinished, test, vi } from 'vitest';
import { mockHttp } from './support/mock-services';
import { createPlant } from './support/plant';
import { addRound } from './support/rounds';
import { sensedPoint } from './support/sensing';
import { startServer, testParts } from './support/server';

async function withMixpanel() {
  // Mixpanel's library would send even a loopback call through the machine's proxy.
  vi.stubEnv('HTTPS_PROXY', '').stubEnv('HTTP_PROXY', '');
  const mixpanel = await mockHttp(() => ({ body: 1 }));
  const logLines = [];
  const server = await startServer({
    settings: { MIXPANEL_TOKEN: 'project-token', MIXPANEL_URL: mixpanel.url },
    logger: { level: 'warn', stream: { write: (line) => logLines.push(line) } },
  });
  onTestFinished(() => server.stop().then(mixpanel.close));
  const events = () =>
    mixpanel.requests.map(({ url }) => {
      const query = new URL(url, mixpanel.url).searchParams;
      return { ...JSON.parse(atob(query.get('data'))), ip: query.get('ip') };
    });
  return { server, plant: await createPlant(server), mixpanel, events, logLines };
}

test('by default the server has no outside service to call', () => {
  const { pushSenders, mailer, analytics } = testParts('postgres://localhost/unused');
  expect([pushSenders, mailer, analytics]).toEqual([[], undefined, undefined]);
});

test('each of the four events is sent once, after its commit, with only the site id', async () => {
  const { server, plant, events } = await withMixpanel();
  const { operator, planner, site } = plant;
  const { path, answering } = await addRound(plant);
  const submission = { id: randomUUID(), ...answering({ temp: { value: 85, comment: 'Hot' } }) };
  for (let sent = 0; sent < 2; sent++) await operator.post(`${path}/submissions`, submission);

  const [{ id }] = await operator.list('/api/alerts');
  const undone = server.running.services.database.site(site.id).write(async (writer) => {
    await writer.update(alerts, { id, acked_at: writer.now });
    throw new Error('Rolled back');
  });
  await expect(undone).rejects.toThrow('Rolled back');
  for (const person of [operator, planner]) await person.post(`/api/alerts/${id}/ack`, {});

  const lines = [{ part: 'Seal', qty: 2, unit_price_minor: 1250, currency: 'USD' }];
  const order = await planner.post('/api/purchase-orders', { supplier: 'Acme', lines });
  await planner.get(`/api/purchase-orders/${order.id}/export?format=csv`);
  await server.runTasks();
  await operator.post('/api/analytics/sync-failed', {});

  await expect
    .poll(
      () =>
        events()
          .map(({ event }) => event)
          .sort(),
      { timeout: 10_000 },
    )
    .toEqual(['alert_acked', 'po_exported', 'round_submitted', 'sync_failed']);
  const aboutSending = ['$insert_id', '$lib_version', 'mp_lib', 'time', 'token'];
  for (const { properties, ip } of events()) {
    const told = Object.entries(properties).filter(([name]) => !aboutSending.includes(name));
    expect(Object.fromEntries(told)).toEqual({ distinct_id: site.id, site_id: site.id });
    expect([properties.token, ip]).toEqual(['project-token', '0']);
  }
});

test('events are dropped silently while Mixpanel fails', async () => {
  const { server, plant, mixpanel, logLines } = await withMixpanel();
  mixpanel.answer = () => ({ hangsUp: true });
  const pump = await sensedPoint(server, plant);
  await pump.send(85);
  await plant.operator.post(`/api/alerts/${(await pump.alert()).id}/ack`, {});
  await expect.poll(() => mixpanel.requests, { timeout: 10_000 }).toHaveLength(1);
  await server.runTasks();
  expect(await server.sql("select id from tasks where status = 'waiting'")).toEqual([]);
  expect(logLines).toEqual([]);
});
