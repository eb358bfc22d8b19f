import pg from 'pg';
import { startProductionServer } from '../bench/support/production-server';
import { runSql, throwawayDatabase } from '../dev/databases';
import { see } from './support/actions';
import { expect, test } from './support/fixtures';

test('the page has a strict policy, and says when the sweeps have stopped', async ({
  open,
  plant,
  server,
}) => {
  const page = await open(plant.operator);
  // Another process that holds the sweeps' lock and never finishes.
  const stuck = new pg.Client(server.databaseUrl);
  await stuck.connect();
  try {
    await stuck.query("select pg_advisory_lock(hashtextextended('sweep:watch', 1))");
    await server.sql('delete from sweep_runs');
    server.skip(3 * 60_000);
    const headers = (await page.reload()).headers();
    expect(headers['content-security-policy']).toContain("script-src 'self' 'wasm-unsafe-eval';");
    await see(page, 'background checks have stopped');
  } finally {
    await stuck.end();
  }
});

test('the built server runs its slow sweeps in their thread, and stops cleanly', async () => {
  const database = await throwawayDatabase();
  const server = await startProductionServer(database.url);
  try {
    const slowLanes = "select lane from sweep_runs where lane <> 'watch' order by lane";
    await expect
      .poll(() => runSql(database.url, slowLanes))
      .toEqual([{ lane: 'analysis' }, { lane: 'upkeep' }]);
    expect(await server.stop()).toEqual([0, null]);
  } finally {
    await server.stop();
    await database.drop();
  }
});
