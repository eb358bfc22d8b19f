import pg from 'pg';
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
