import { sql } from 'kysely';
import { SharedReads } from '../src/db/shared-reads';
import { describe, expect, test } from './support/sensing-fixtures';

function gate() {
  let open;
  const opened = new Promise((resolve) => (open = resolve));
  return { open, opened };
}

const rename = sql`update sites set name = 'Renamed'`;
const wasRenamed = async (server) =>
  (await server.sql("select from sites where name = 'Renamed'")).length > 0;

describe('a write', () => {
  test('fails with the error of a statement that it did not wait for', async ({
    server,
    access,
  }) => {
    for (const last of [() => Promise.resolve(), (site) => site.version()]) {
      const write = access.write(async (site) => {
        site.send(rename);
        site.send(sql`select 1 / 0`);
        await last(site);
      });
      await expect(write).rejects.toThrow('division by zero');
    }
    expect(await wasRenamed(server)).toBe(false);
  });

  test('does not pass for committed after swallowing an error', async ({ access }) => {
    const write = access.write((site) => site.query(sql`select 1 / 0`).catch(() => 'ignored'));
    await expect(write).rejects.toThrow('rolled back');
  });

  test('can change nothing once it has ended', async ({ server, access }) => {
    const ended = await access.write((site) => Promise.resolve(site));
    await expect(ended.query(rename)).rejects.toThrow('has ended');
    expect(await wasRenamed(server)).toBe(false);
  });
});

test('an alarm commits while slow reads hold every connection', async ({
  server,
  pump,
  access,
}) => {
  await pump.send(50);
  const { open, opened } = gate();
  const reads = Array.from({ length: 30 }, () => access.read(() => opened));
  await pump.send(85).finally(open);
  await Promise.all(reads);
  expect(await server.sql('select severity from alerts')).toEqual([{ severity: 'alarm' }]);
});

test('a shared read never answers a question that was asked after it began', async () => {
  const [begun, finished] = [gate(), gate()];
  const reads = new SharedReads(async (first, all) => {
    begun.open();
    await finished.opened;
    if (first === 'a') throw new Error('Failed');
    return all.join();
  });
  const first = reads.ask('a').catch(() => 'failed');
  await begun.opened;
  const later = [reads.ask('b'), reads.ask('c'), reads.ask('d', 'another key')];
  finished.open();
  expect(await Promise.all([first, ...later])).toEqual(['failed', 'b,c', 'b,c', 'd']);
});

test("a sweep's lock holds no snapshot, which would keep old rows from being cleared", async ({
  server,
}) => {
  let holders;
  await server.running.services.database.unlessRunningElsewhere('a sweep', async () => {
    holders = await server.sql(`select backend_xmin from pg_stat_activity
      where datname = current_database() and state = 'idle in transaction'
        and query like '%pg_try_advisory%'`);
  });
  expect(holders).toEqual([{ backend_xmin: null }]);
});

test('times come from the database as the API writes them', async ({ access }) => {
  const times = [
    '2027-01-08T07:00:01-05:00',
    '2027-01-08T12:00:01.5Z',
    '0001-01-01T00:00:00.123456Z',
  ];
  const rows = await access.read((site) =>
    site.query(sql`select unnest(${times}::timestamptz[]) as at`),
  );
  expect(rows).toEqual(times.map((time) => ({ at: new Date(time).toISOString() })));
});
