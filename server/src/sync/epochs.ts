import { randomUUID } from 'node:crypto';
import type { Bus } from '../db/bus';
import type { Database } from '../db/database';
import type { SiteReader } from '../db/site-reader';
import type { SiteWriter } from '../db/site-writer';

// After a restore, versions that devices have seen are given out again for other changes. Epochs
// expose that: the restored database either lacks a cursor's epoch or ended it at a lower version.

export async function beginEpoch(site: SiteWriter) {
  await site
    .updateTable('epochs')
    .set({ last_version: await site.version() })
    .where('last_version', 'is', null)
    .execute();
  await site.insertInto('epochs').values({ site_id: site.id, id: randomUUID() }).execute();
}

export async function beginEpochEverywhere(database: Database) {
  for (const site of await database.allSites()) await site.write(beginEpoch);
}

const openEpoch = (site: SiteReader) =>
  site.selectFrom('epochs').select('id').where('last_version', 'is', null);

export async function currentEpoch(site: SiteReader): Promise<string> {
  return (await openEpoch(site).executeTakeFirstOrThrow()).id;
}

/**
 * The database may have been restored while this process was cut off from it. The pool can be
 * back before the bus is, so until then a write ends its site's epoch before taking a version.
 */
export function beginEpochsAfterOutages(database: Database, bus: Bus) {
  let outage: { epochsBegun: Set<string> } | undefined;
  bus.onLoss(() => (outage = { epochsBegun: new Set() }));

  database.beforeEachWrite(async (site) => {
    if (!outage) return;
    const { epochsBegun } = outage;
    const open = await openEpoch(site).executeTakeFirst();
    if (!open || epochsBegun.has(open.id)) return;
    await beginEpoch(site);
    epochsBegun.add(await currentEpoch(site));
  });

  bus.onReconnect(async () => {
    const ended = outage;
    await beginEpochEverywhere(database);
    if (outage === ended) outage = undefined;
  });
}

export async function epochReached(site: SiteReader, id: string, version: number) {
  const [epoch, present] = await Promise.all([
    site.selectFrom('epochs').select('last_version').where('id', '=', id).executeTakeFirst(),
    site.version(),
  ]);
  return epoch !== undefined && version <= (epoch.last_version ?? present);
}
