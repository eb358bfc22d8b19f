import { describe, expect, test } from './support/fixtures';

// These rules keep open the move to Citus, which would shard every tenant table by site.
describe('the schema can be sharded by site', () => {
  const lookUpTables = ['accounts', 'gateway_secret_hashes', 'invite_codes', 'sessions'];
  const hostTables = ['kysely_migration', 'kysely_migration_lock', 'sweep_runs', 'wrong_guesses'];

  const tenantTables = `
    with tenant as (
      select pg_class.oid, relname, relkind, relispartition, attnum as site_column from pg_class
      left join pg_attribute on attrelid = pg_class.oid and attname = 'site_id' and attnotnull
      where relnamespace = 'public'::regnamespace and relkind in ('r', 'p') and relname <> all($1)
    )`;

  test.for(
    Object.entries({
      'every tenant table has a site': 'select relname from tenant where site_column is null',
      'every unique key includes the site': `
        select indexrelid::regclass::text from pg_index join tenant on tenant.oid = indrelid
        where indisunique and site_column <> all(indkey)`,
      'every reference between tenant tables includes the site': `
        select conname from pg_constraint join tenant on tenant.oid = conrelid
        where contype = 'f' and confrelid in (select oid from tenant) and site_column <> all(conkey)`,
      'there are no triggers':
        'select tgname from pg_trigger join tenant on tenant.oid = tgrelid where not tgisinternal',
      'there are no sequences': "select sequencename from pg_sequences where schemaname = 'public'",
      'partitions are one level deep':
        "select relname from tenant where relispartition and relkind = 'p'",
    }),
  )('%s', async ([, offenders], { server }) => {
    expect(
      await server.sql(`${tenantTables} ${offenders}`, [[...lookUpTables, ...hostTables]]),
    ).toEqual([]);
  });
});
