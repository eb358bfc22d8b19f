import { sql } from 'kysely';
import type { SiteAccess } from '../../db/database';
import { pagesOf, type Listing } from './pages';

/** With no `fields`, every column of the table. */
export type Records = Omit<Listing, 'columns'> & { fields?: string[] };

/** As the API writes it, where PostgreSQL's JSON would use the session's time zone. */
const asInstant = (name: string) =>
  sql`to_char(${sql.id(name)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as ${sql.id(name)}`;

/** PostgreSQL writes the lines, which spares the event loop parsing each value and printing it again. */
export async function* jsonLines(access: SiteAccess, { fields, ...listing }: Records) {
  const stored = await access.read((site) =>
    site.query(sql<{ name: string; is_time: boolean }>`
      select attname as name, atttypid = 'timestamptz'::regtype as is_time from pg_attribute
      where attrelid = ${listing.table}::regclass and attnum > 0 and not attisdropped
      order by attnum`),
  );
  const members = stored
    .filter(({ name }) => fields?.includes(name) ?? true)
    .map(({ name, is_time }) => (is_time ? asInstant(name) : sql.id(name)));
  const columns = sql`${sql.join(listing.orderedBy.map((name) => sql.id(name)))},
    (select to_json(record)::text from (select ${sql.join(members)}) as record) as line`;

  for await (const page of pagesOf<{ line: string }>(access, { ...listing, columns }))
    yield page.map(({ line }) => `${line}\n`).join('');
}
