import { randomUUID } from 'node:crypto';
import { largestBatch } from '@icm/domain/readings/ingest';
import { mostWaiting } from '../src/features/ingest/site-intake';
import { client } from './support/client';
import { expect, test } from './support/fixtures';
import { createPlant } from './support/plant';
import { startServerProcess } from './support/server-process';

const listOf = (item, length) => `[${Array(length).fill(item)}]`;
const nested = (depth) => '['.repeat(depth) + ']'.repeat(depth);

test('limits on size, nesting and rate hold with a 256 MB heap', async ({
  server,
  onTestFinished,
}) => {
  const capped = await startServerProcess(server.databaseUrl, ['--max-old-space-size=256']);
  onTestFinished(capped.kill);
  const plant = await createPlant({ ...capped, nobody: client(capped.address) });
  const gateway = await plant.addGateway();
  const submissions = `/api/rounds/${randomUUID()}/submissions`;

  for (const [caller, path, body, refusal] of [
    [plant.admin, '/api/assets', JSON.stringify({ name: 'x'.repeat(2 ** 20) }), 413],
    [plant.admin, '/api/assets', `{"attributes":${nested(400_000)}}`, 413],
    [plant.operator, submissions, `{"stops":${listOf('{}', 500_000)}}`, 413],
    [plant.operator, submissions, `{"stops":${listOf('{}', 99_000)}}`, 400],
    [gateway, '/ingest', listOf('0', 1_000_000), 413],
    [gateway, '/ingest', `{"value":${nested(400_000)}}`, 400],
  ]) {
    const statuses = await Promise.all([1, 2, 3].map(() => caller.status('POST', path, body)));
    expect(statuses, `${path} ${body.slice(0, 20)}`).toEqual([refusal, refusal, refusal]);
  }

  const reading = { device_id: 'WS-1', ts: new Date(), value: 20 };
  const batch = listOf(JSON.stringify(reading), largestBatch);
  const room = mostWaiting / largestBatch;
  const flood = await server.running.services.database.site(plant.site.id).write(async () => {
    const posts = Array.from({ length: room + 1 }, () => gateway.status('POST', '/ingest', batch));
    // While this write holds the site's lock, only a refusal can come back.
    await Promise.race(posts);
    return posts;
  });
  expect((await Promise.all(flood)).sort()).toEqual([...Array(room).fill(202), 429]);
  expect((await plant.addAsset()).id).toBeDefined();
});
