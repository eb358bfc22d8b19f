import { assets } from '@icm/domain/assets/asset';
import { points } from '@icm/domain/points/point';
import { sql } from 'kysely';
import type { SiteReader } from '../../db/site-reader';
import type { Equipment } from '../../feature';

export async function isOwnAncestor(site: SiteReader, id: string): Promise<boolean> {
  const loop = await site.query(sql`
    with recursive above (id) as (
      select parent_id from assets where site_id = ${site.id} and id = ${id}
      union
      select parent_id from assets join above using (id) where site_id = ${site.id}
    )
    select id from above where id = ${id}`);
  return loop.length > 0;
}

export async function hasLiveChildren(site: SiteReader, id: string): Promise<boolean> {
  const children = await site.where(
    assets,
    sql`parent_id = ${id} and deleted_at is null`,
    sql`limit 1`,
  );
  return children.length > 0;
}

export async function equipmentOf(site: SiteReader, assetId: string): Promise<Equipment> {
  await site.getLive(assets, assetId);
  const livePoints = await site.where(points, sql`asset_id = ${assetId} and deleted_at is null`);
  return { assetId, pointIds: livePoints.map(({ id }) => id) };
}
