import { actionNames } from '@icm/domain/audit/acts';
import type { AuditEntry, searchAuditLog } from '@icm/domain/audit/audit-log';
import { toInstant } from '@icm/domain/time/durations';
import { addDays, startOfSiteDate } from '@icm/domain/time/site-time';
import { sql, type RawBuilder } from 'kysely';
import type { z } from 'zod';
import type { SiteReader } from '../../db/site-reader';
import { pagePosition } from '../../sync/collection-routes';
import { newestFirst } from '../../sync/newest-first';
import { assetOfEntry, entryText, undigested } from './digests';

type Sql = RawBuilder<unknown>;
type Search = z.output<typeof searchAuditLog.input>;

/** What an entry must meet, and what the digest of a run with such an entry then meets. */
type Condition = Record<'entry' | 'digest', Sql>;

const contains = (text: Sql, word: string) => sql`strpos(${text}, lower(${word})) > 0`;

/** The people with this word in their name, and the assets with it in their name or tag. */
const idsKnownAs = (site: SiteReader, word: string) => sql`
  select id from users where site_id = ${site.id} and ${contains(sql`lower(display_name)`, word)}
  union all
  select id from assets
  where site_id = ${site.id} and ${contains(sql`lower(name || ' ' || tag)`, word)}`;

function mentioning(site: SiteReader, word: string, knownIds: Sql): Condition {
  const actions = Object.entries(actionNames).flatMap(([action, name]) =>
    name.toLowerCase().includes(word.toLowerCase()) ? action : [],
  );
  const inDigest = [word, ...actions].map((each) => contains(sql`words`, each));
  return {
    entry: sql`${contains(entryText, word)} or action = any(${actions}::text[])
      or user_id in (table ${knownIds}) or record_id in (table ${knownIds})
      or ${assetOfEntry(site)} in (table ${knownIds})`,
    digest: sql`words is null or ${sql.join(inDigest, sql` or `)}
      or (select bool_or(id in (table ${knownIds})) from unnest(related_ids) as id)`,
  };
}

async function filtersOf(site: SiteReader, { user_id, record_id, until, after }: Search) {
  const filters: Condition[] = [];
  if (user_id)
    filters.push({ entry: sql`user_id = ${user_id}`, digest: sql`${user_id} = any(related_ids)` });
  if (record_id) filters.push({ entry: sql`record_id = ${record_id}`, digest: sql`true` });
  if (until) {
    const end = toInstant(startOfSiteDate(addDays(until, 1), await site.timezone()));
    filters.push({ entry: sql`at < ${end}`, digest: sql`first_at < ${end}` });
  }
  if (after) {
    const [at, id] = pagePosition.decode(after);
    filters.push({ entry: sql`(at, id) < (${at}, ${id})`, digest: sql`first_at <= ${at}` });
  }
  return filters;
}

export async function searchEntries(site: SiteReader, search: Search) {
  const words = [...new Set(search.search?.match(/\S+/g))].map((word, index) => ({
    word,
    knownIds: sql.id(`known_${index}`),
  }));
  const conditions = [
    ...(await filtersOf(site, search)),
    ...words.map(({ word, knownIds }) => mentioning(site, word, knownIds)),
  ];
  const fits = (level: keyof Condition) =>
    sql.join(
      [sql`site_id = ${site.id}`, ...conditions.map((one) => sql`(${one[level]})`)],
      sql` and `,
    );
  const enough = sql`limit ${search.limit + 1}`;

  const entries = sql`select * from audit_log where ${fits('entry')}`;
  const throughDigests = sql`
    (${entries} and ${await undigested(site)} order by at desc, id desc ${enough})
    union all (
      select entry.* from (
        select last_at, last_id, entry_count from audit_digests where ${fits('digest')}
        order by last_at desc, last_id desc
      ) as digest, lateral (
        select * from audit_log where site_id = ${site.id} and (at, id) <= (last_at, last_id)
        order by at desc, id desc limit entry_count
      ) as entry
      where ${fits('entry')} order by last_at desc, last_id desc, at desc, id desc ${enough})`;

  const lookUps = words.map(
    ({ word, knownIds }) => sql`${knownIds} as materialized (${idsKnownAs(site, word)})`,
  );
  // One record's entries have an index of their own.
  const found = sql`found as (${search.record_id ? entries : throughDigests})`;
  return newestFirst(
    site,
    sql<AuditEntry>`with ${sql.join([...lookUps, found])} table found`,
    'at',
    search,
  );
}
