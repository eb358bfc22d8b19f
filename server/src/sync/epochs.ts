import { randomUUID } from 'node:crypto';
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

export async function currentEpoch(site: SiteReader): Promise<string> {
  const open = site.selectFrom('epochs').select('id').where('last_version', 'is', null);
  return (await open.executeTakeFirstOrThrow()).id;
}

export async function epochReached(site: SiteReader, id: string, version: number) {
  const epoch = await site
    .selectFrom('epochs')
    .select('last_version')
    .where('id', '=', id)
    .executeTakeFirst();
  return epoch !== undefined && version <= (epoch.last_version ?? (await site.version()));
}
