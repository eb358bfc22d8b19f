import { minute, second } from '@icm/domain/time/durations';
import { sql } from 'kysely';
import { client } from './support/client';
import { databaseLine } from './support/database-line';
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

test('the health check does not wait for a database that is silent', async ({ onTestFinished }) => {
  const server = await startServer();
  onTestFinished(server.stop);
  await server.running.services.database.global.transaction().execute(async (holder) => {
    await sql`lock table sweep_runs`.execute(holder);
    let status;
    void server.nobody.status('GET', '/health?sweeps=false').then((given) => (status = given));
    await expect.poll(() => (server.clock.advance(second), status), { timeout: 30_000 }).toBe(503);
  });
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

test('without its database a server answers 503, keeps its metrics and logs little', async ({
  server,
  plant,
  onTestFinished,
}) => {
  const [token, lines] = ['only-for-the-scraper', []];
  const line = await databaseLine(server.databaseUrl);
  const cutOff = await startServer({
    databaseUrl: line.url,
    settings: { METRICS_TOKEN: token },
    logger: { stream: { write: (text) => lines.push(text) } },
  });
  onTestFinished(cutOff.stop);
  const gateway = client(cutOff.address, (await plant.addGateway()).token);
  const post = () => gateway.status('POST', '/ingest', []);
  const failuresLogged = () => lines.filter((text) => text.includes('A request failed')).length;

  line.cut();
  expect([await post(), await post(), await post(), failuresLogged()]).toEqual([503, 503, 503, 1]);
  cutOff.skip(minute);
  expect([await post(), failuresLogged()]).toEqual([503, 2]);
  expect(lines.join()).not.toContain(gateway.token);
  expect(await cutOff.nobody.status('GET', '/health?sweeps=false')).toBe(503);
  expect((await client(cutOff.address, token).get('/metrics')).toString()).toMatch(
    /seconds_count{operation="[\w.]*ingest[\w.]*",status="503"} 4/,
  );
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
