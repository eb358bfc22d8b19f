import { roleSchema, type Role } from '@icm/domain/api/access';
import { id, text } from '@icm/domain/api/fields';
import { groupBy } from '@icm/domain/lists/group-by';
import { invalidField } from '@icm/domain/problems/general';
import { pull, type PullPage } from '@icm/domain/sync/pull';
import { day, toInstant } from '@icm/domain/time/durations';
import { sql } from 'kysely';
import { z } from 'zod';
import type { SiteReader } from '../db/site-reader';
import { onQuery } from '../http/handlers';
import { currentEpoch, epochReached } from './epochs';
import { opaqueText } from './opaque-text';
import type { Source } from './source';

const changeSchema = z.object({ version: z.int(), collection: text(100), record_id: id });
type Change = z.infer<typeof changeSchema>;

const cursorSchema = z.object({
  epoch: id,
  role: roleSchema,
  /** The site's version when the last page was read. */
  seen: z.int(),
  /**
   * The site's version when the device last had every page. A page short of the end proves no
   * later one, because a record that changed again has moved on to a later page.
   */
  complete: z.int(),
  /** The last change sent, while more pages remain. */
  within: changeSchema.nullable(),
  /** The site's version at the device's first pull. Nothing older need be sent unless current. */
  joinedAt: z.int(),
  /** When the device was last told which of its records had grown old. */
  prunedAt: z.int().min(0),
});
type Cursor = z.infer<typeof cursorSchema>;

const cursorText = opaqueText(cursorSchema, () =>
  invalidField('cursor', 'Pass the cursor of the previous pull.'),
);

async function reasonToReset(
  site: SiteReader,
  cursor: Cursor,
  role: Role,
): Promise<PullPage['reset']> {
  if (!(await epochReached(site, cursor.epoch, cursor.seen))) return 'restored';
  return cursor.role === role ? null : 'role_changed';
}

function changesAfter(site: SiteReader, cursor: Cursor | null, sources: Source[], limit: number) {
  const last = cursor?.within;
  const isLater = last
    ? sql<boolean>`(version, collection, record_id) > (${last.version}, ${last.collection}, ${last.record_id})`
    : sql<boolean>`version > ${cursor?.seen ?? 0}`;
  const readable = sources.map(({ collection }) => collection.name);
  return site
    .selectFrom('changes')
    .select(['version', 'collection', 'record_id'])
    .where(isLater)
    .where('collection', 'in', readable)
    .orderBy('version')
    .orderBy('collection')
    .orderBy('record_id')
    .limit(limit)
    .execute();
}

async function recordsFor(site: SiteReader, offered: Source, changes: Change[], joinedAt: number) {
  const ids = changes.map(({ record_id }) => record_id);
  const recentIds = changes
    .filter(({ version }) => version > joinedAt)
    .map(({ record_id }) => record_id);
  const isCurrent = offered.isCurrent?.(Date.parse(site.now)) ?? sql`true`;
  const records = await site.where(
    offered.collection,
    sql`id = any(${ids}::uuid[]) and ((${isCurrent}) or id = any(${recentIds}::uuid[]))`,
  );
  const found = new Set(records.map((record) => record.id));
  const removed = recentIds.filter((recentId) => !found.has(recentId));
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

export function pullRoute(allSources: Source[]) {
  return onQuery(pull, async (site, input, { role }) => {
    const sent = input.cursor ? cursorText.decode(input.cursor) : null;
    const reset = sent && (await reasonToReset(site, sent, role));
    const cursor = reset ? null : sent;

    const seen = await site.version();
    const joinedAt = cursor?.joinedAt ?? seen;
    const sources = allSources.filter(({ collection }) => collection.readers.includes(role));
    const page = await changesAfter(site, cursor, sources, input.limit);
    const within = page[input.limit - 1] ?? null;
    const complete = within ? (cursor?.complete ?? 0) : seen;
    const epoch = await currentEpoch(site);

    const byCollection = groupBy(page, (change) => change.collection);
    const changes: PullPage['changes'] = [];
    for (const offered of sources) {
      const group = byCollection.get(offered.collection.name);
      if (group) changes.push(await recordsFor(site, offered, group, joinedAt));
    }

    const now = Date.parse(site.now);
    let prunedAt = cursor?.prunedAt ?? now;
    if (!within && now - prunedAt > day) {
      changes.push(...(await outgrown(site, sources, prunedAt)));
      prunedAt = now;
    }

    return {
      reset,
      epoch,
      changes,
      cursor: cursorText.encode({ epoch, role, seen, complete, within, joinedAt, prunedAt }),
      more: within !== null,
      version: complete,
    };
  });
}
