import { second } from '@icm/domain/time/durations';
import { Sweeper } from '../src/jobs/sweeps';
import { expect, test } from './support/fixtures';
import { slowRequest } from './support/slow-request';

const pump = { name: 'Pump', tag: 'P1' };

async function restartDuringRequest(server, person) {
  const request = await slowRequest(server, person, 'POST', '/api/assets', pump);
  const listener = server.running.http.server;
  const restarted = server.restart();
  await expect.poll(() => listener.listening).toBe(false);
  return { request, restarted };
}

test('a request in hand finishes, and its kept connection is then closed', async ({
  server,
  plant,
}) => {
  const { request, restarted } = await restartDuringRequest(server, plant.planner);
  expect(await request.finish()).toBe(201);
  await restarted;
});

test('a request that has stalled is cut off', async ({ server, plant }) => {
  const { request, restarted } = await restartDuringRequest(server, plant.planner);
  await server.clock.advance(5 * second);
  expect(await request.status).toBe('cut off');
  await restarted;
});

test('a sweep with an endless backlog is stopped', async ({ server, plant }) => {
  const sweptSites = new Set();
  const run = async (access) => {
    while (access.id === plant.site.id)
      await access.read((site) => Promise.resolve(sweptSites.add(site.id)));
  };
  const sweeper = new Sweeper([{ name: 'backlog', lane: 'upkeep', run }], server.running.services);
  const sweeping = sweeper.run('upkeep');
  await expect.poll(() => [...sweptSites]).toEqual([plant.site.id]);
  await Promise.all([sweeper.stop(), sweeping]);
  expect(await server.sql("select from sweep_runs where lane = 'upkeep'")).toEqual([]);
});
