import type { Role } from '@icm/domain/api/access';
import { id, text } from '@icm/domain/api/fields';
import { chunksOf } from '@icm/domain/lists/chunks';
import { groupBy } from '@icm/domain/lists/group-by';
import type { PullPage } from '@icm/domain/sync/pull';
import { toInstant } from '@icm/domain/time/durations';
import { sql } from 'kysely';
import { z } from 'zod';
import type { SiteReader } from '../db/site-reader';
import { currentEpoch } from './epochs';
import type { Source } from './source';

export const changeSchema = z.object({ version: z.int(), collection: text(100), record_id: id });
type Change = z.infer<typeof changeSchema>;

/** All that a page depends on, besides the database. */
export interface PageWanted {
  role: Role;
  limit: number;
  /** The last change that the device has, or the last version that it has whole. */
  after: Change | number;
  /** A record that last changed at or before this version is sent only if it is current. */
  joinedAt: number;
  /** Set when the device is due to hear which of its records have grown old since then. */
  pruneSince: number | null;
}

/** Skips a new device past the site's history, which would otherwise fill most of its pages. */
function isWanted(site: SiteReader, sources: Source[], joinedAt: number) {
  if (joinedAt === 0) return sql<boolean>`true`;
  const cases = sources.flatMap((offered) => {
    if (!offered.isCurrent) return [];
    const { name } = offered.collection;
    return sql`when collection = ${name} then exists (
      select from ${sql.table(name)} where site_id = ${site.id} and id = changes.record_id
        and (${offered.isCurrent(Date.parse(site.now))}))`;
  });
  return sql<boolean>`case when version > ${joinedAt} then true ${sql.join(cases, sql` `)} else true end`;
}

function changesAfter(site: SiteReader, sources: Source[], { after, limit, joinedAt }: PageWanted) {
  const isLater =
    typeof after === 'number'
      ? sql<boolean>`version > ${after}`
      : sql<boolean>`(version, collection, record_id) > (${after.version}, ${after.collection}, ${after.record_id})`;
  const readable = sources.map(({ collection }) => collection.name);
  return site
    .selectFrom('changes')
    .select(['version', 'collection', 'record_id'])
    .where(isLater)
    .where('collection', 'in', readable)
    .where(isWanted(site, sources, joinedAt))
    .orderBy('version')
    .orderBy('collection')
    .orderBy('record_id')
    .limit(limit)
    .execute();
}

/** Months of submitted rounds in one page would fill the memory of the server and of the phone. */
function firstPageOf(changes: Change[], sources: Source[], limit: number) {
  const weights = new Map(sources.map(({ collection, weight }) => [collection.name, weight]));
  const [page = []] = chunksOf(changes, limit, ({ collection }) => weights.get(collection) ?? 1);
  const mayGoOn = changes.length === limit || page.length < changes.length;
  return { page, within: mayGoOn ? (page.at(-1) ?? null) : null };
}

async function recordsFor(site: SiteReader, offered: Source, changes: Change[], joinedAt: number) {
  const records = await site.findMany(
    offered.collection,
    changes.map(({ record_id }) => record_id),
  );
  const found = new Set(records.map((record) => record.id));
  const removed = changes
    .filter(({ version, record_id }) => version > joinedAt && !found.has(record_id))
    .map(({ record_id }) => record_id);
  return { collection: offered.collection.name, records, removed };
}

/** What the device may hold that is no longer current. Without this a cache would only grow. */
async function outgrown(site: SiteReader, sources: Source[], since: number) {
  const changes: PullPage['changes'] = [];
  for (const offered of sources) {
    if (!offered.isCurrent) continue;
    const { name } = offered.collection;
    const old = await site.query(sql<{ id: string }>`
      select id from ${sql.table(name)} where site_id = ${site.id}
        and (updated_at >= ${toInstant(since)} or (${offered.isCurrent(since)}))
        and (${offered.isCurrent(Date.parse(site.now))}) is not true`);
    if (old.length > 0)
      changes.push({ collection: name, records: [], removed: old.map(({ id }) => id) });
  }
  return changes;
}

export async function readPage(site: SiteReader, allSources: Source[], wanted: PageWanted) {
  const sources = allSources.filter(({ collection }) => collection.readers.includes(wanted.role));
  const [seen, epoch, waiting] = await Promise.all([
    site.version(),
    currentEpoch(site),
    changesAfter(site, sources, wanted),
  ]);
  const { page, within } = firstPageOf(waiting, sources, wanted.limit);

  const byCollection = groupBy(page, (change) => change.collection);
  const changes = await Promise.all(
    sources.flatMap((offered) => {
      const group = byCollection.get(offered.collection.name);
      return group ? [recordsFor(site, offered, group, wanted.joinedAt)] : [];
    }),
  );
  const pruneSince = within ? null : wanted.pruneSince;
  if (pruneSince !== null) changes.push(...(await outgrown(site, sources, pruneSince)));
  return { seen, epoch, within, changes, isPruned: pruneSince !== null, at: Date.parse(site.now) };
}
