import { minute } from '@icm/domain/time/durations';
import { client } from './support/client';
import { expect, test } from './support/fixtures';
import { startServer } from './support/server';

test('the health check fails while the sweeps are stopped', async ({ server }) => {
  expect(await server.nobody.status('GET', '/health')).toBe(200);
  server.skip(3 * minute);
  expect((await server.nobody.request('GET', '/health')).body).toMatchObject({
    status: 503,
    title: 'Sweeps stopped',
  });
  expect(await server.nobody.status('GET', '/health?sweeps=false')).toBe(200);
  await server.sweep('watch');
  expect(await server.nobody.status('GET', '/health')).toBe(200);
});

test("metrics need the host's token", async ({ onTestFinished }) => {
  const token = 'only-for-the-scraper';
  const server = await startServer({ settings: { METRICS_TOKEN: token } });
  onTestFinished(server.stop);
  expect(await client(server.address, 'a-guess').status('GET', '/metrics')).toBe(401);
  const metrics = (await client(server.address, token).get('/metrics')).toString();
  expect(metrics).toContain(
    'icm_request_duration_seconds_count{operation="service.metrics",status="401"} 1',
  );
  expect(metrics).toContain('icm_sweep_age_seconds{lane="watch"} 0');
});

test('a flood of commands is refused past the limit, and holds up no alarm', async ({
  server,
  plant,
}) => {
  const site = server.running.services.database.site(plant.site.id);
  const author = { userId: plant.admin.id, action: 'flood', actedAt: server.now() };
  const order = [];
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const writes = [site.write(() => held)];
  for (let count = 0; count < 1000; count++)
    writes.push(site.write(async () => order.push('command'), author));
  writes.push(site.write(async () => order.push('alarm')));

  const refused = await plant.admin.request('POST', '/api/assets', { name: 'Pump', tag: 'P1' });
  release();
  await Promise.all(writes);
  expect([refused.status, refused.headers.get('retry-after')]).toEqual([429, '1']);
  expect(order.indexOf('alarm')).toBeLessThanOrEqual(1);
});
