import { sql } from 'kysely';
import type { Database } from '../../db/database';
import type { SiteReader } from '../../db/site-reader';
import type { PhotoRow } from './tables';

const withIds = (site: SiteReader, ids: readonly string[]) =>
  site.selectFrom('photos').where(sql<boolean>`id = any(${ids}::uuid[])`);

/** The JPEG bytes of each of these photos that has arrived. */
export async function readPhotos(site: SiteReader, ids: readonly string[]) {
  const rows = await withIds(site, ids).select(['id', 'bytes']).execute();
  return new Map(rows.map(({ id, bytes }) => [id, bytes]));
}

export async function missingPhotos(site: SiteReader, ids: readonly string[]) {
  const stored = new Set((await withIds(site, ids).select('id').execute()).map(({ id }) => id));
  return ids.filter((id) => !stored.has(id));
}

/**
 * Resolves to whether the id was new. Photos are not in the change feed, so this needs no site
 * lock, and no alarm waits for a photo.
 */
export async function insertPhoto(database: Database, photo: PhotoRow): Promise<boolean> {
  const inserted = await database.global
    .withTables<{ photos: PhotoRow }>()
    .insertInto('photos')
    .values(photo)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute();
  return inserted.length > 0;
}
