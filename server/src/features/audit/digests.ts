import { alerts } from '@icm/domain/alerts/alert';
import type { SiteRecord } from '@icm/domain/api/collection';
import { points } from '@icm/domain/points/point';
import { programs } from '@icm/domain/programs/program';
import { users } from '@icm/domain/users/user';
import { workOrders } from '@icm/domain/work-orders/work-order';
import { sql } from 'kysely';
import type { SiteAccess } from '../../db/database';
import { observe, type RecordChange } from '../../db/observer';
import type { SiteReader } from '../../db/site-reader';
import type { SiteWriter } from '../../db/site-writer';

// A text index finds only the beginnings of words, and every write would pay for it under the
// site's lock. So a sweep lists the distinct words of each run of entries, and a search reads those.

const entriesPerDigest = 100;
const digestsPerWrite = 10;

export const entryText = sql`lower(concat_ws(' ', action, record_name, changes, overruled))`;

/** The asset that an entry's record belongs to, under whose name the app shows it. */
export function assetOfEntry(site: SiteReader) {
  const lookUps = [points, alerts, workOrders, programs].map(
    ({ name }) => sql`when ${name} then (
      select asset_id from ${sql.table(name)} where site_id = ${site.id} and id = record_id)`,
  );
  return sql`case collection ${sql.join(lookUps, sql` `)} end`;
}

/** The condition that an entry comes after the last digest. */
export async function undigested(site: SiteReader) {
  const [last] = await site.query(sql<{ at: string; id: string }>`
    select last_at as at, last_id as id from audit_digests
    where site_id = ${site.id} order by last_at desc, last_id desc limit 1`);
  return last ? sql`(at, id) > (${last.at}, ${last.id})` : sql`true`;
}

const waitingEntries = async (site: SiteReader) => sql`
  select * from audit_log where site_id = ${site.id} and ${await undigested(site)} order by at, id`;

async function hasFullRun(site: SiteReader) {
  const lastOfRun = sql`${await waitingEntries(site)} offset ${entriesPerDigest - 1} limit 1`;
  return (await site.query(lastOfRun)).length > 0;
}

const addDigests = async (site: SiteWriter) =>
  site.query(sql`
    insert into audit_digests (site_id, first_at, last_at, last_id, entry_count, related_ids, words)
    select ${site.id}, first_at, last_at, last_id, entry_count,
      array(select distinct unnest(related_ids)),
      array_to_string(array(select distinct string_to_table(text, ' ')), ' ')
    from (
      select min(at) as first_at, max(at) as last_at, count(*) as entry_count,
        (array_agg(id order by place desc))[1] as last_id,
        array_agg(user_id) || array_remove(array_agg(${assetOfEntry(site)}), null) as related_ids,
        string_agg(${entryText}, ' ') as text
      from (
        select *, row_number() over (order by at, id) - 1 as place
        from (${await waitingEntries(site)} limit ${entriesPerDigest * digestsPerWrite}) as waiting
      ) as numbered
      group by place / ${entriesPerDigest}
    ) as runs
    where entry_count = ${entriesPerDigest}`);

export async function digestNewEntries(access: SiteAccess) {
  while (await access.read(hasFullRun)) await access.write(addDigests);
}

/** A clock that is behind puts this write's entries among digested ones, where no search would look. */
export function dropDigestsAhead(site: SiteWriter) {
  if (!site.journal.author) return;
  site.send(sql`delete from audit_digests where site_id = ${site.id} and last_at >= ${site.now}`);
}

/** Empties the digests that cover these records. A run without words is always searched. */
async function forgetWords(site: SiteWriter, changes: RecordChange<SiteRecord>[]) {
  if (changes.length === 0) return;
  await site.query(sql`
    update audit_digests set words = null from audit_log
    where audit_digests.site_id = ${site.id} and audit_log.site_id = ${site.id}
      and record_id = any(${changes.map(({ after }) => after.id)}::uuid[])
      and at between first_at and last_at`);
}

export const erasedWithAccount = observe(users, (site, changes) =>
  forgetWords(
    site,
    changes.filter(({ after }) => after.deleted_at),
  ),
);

export const outdatedByMovedOrder = observe(workOrders, (site, changes) =>
  forgetWords(
    site,
    changes.filter(({ before, after }) => before && before.asset_id !== after.asset_id),
  ),
);
