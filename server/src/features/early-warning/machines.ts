import { baselines, planOf } from '@icm/domain/early-warning/baseline';
import { openCheckpoint, type Checkpoint } from '@icm/domain/early-warning/checkpoints';
import { forgetOutdated, type Plan } from '@icm/domain/early-warning/detector-state';
import { groupBy } from '@icm/domain/lists/group-by';
import { points, type Point } from '@icm/domain/points/point';
import { sql } from 'kysely';
import type { SiteReader } from '../../db/site-reader';
import { isOfAssets } from './queue';

/** An asset as the detector last left it. */
export interface Machine {
  assetId: string;
  points: Point[];
  plan: Plan;
  checkpoint: Checkpoint;
  /** The times of all its stored checkpoints, oldest first. */
  checkpointTimes: number[];
}

export async function loadMachines(site: SiteReader, assetIds: string[]): Promise<Machine[]> {
  // An hour meter only ever rises, so it has no normal.
  const live = await site.where(
    points,
    sql`${isOfAssets(assetIds)} and deleted_at is null and not exists (
      select from hour_meters where site_id = ${site.id} and asset_id = points.asset_id
        and point_id = points.id)`,
  );
  const pointsByAsset = groupBy(live, ({ asset_id }) => asset_id);
  const chosen = new Map((await site.findMany(baselines, assetIds)).map((one) => [one.id, one]));
  const own = sql`detector_checkpoints where site_id = ${site.id} and asset_id = asset.id`;
  const stored = await site.query(sql<{ id: string; json: string | null; times: number[] }>`
    select id, (select json from ${own} order by at desc limit 1) as json,
      array(select at::float8 from ${own} order by 1) as times
    from unnest(${assetIds}::uuid[]) as asset (id)`);

  return stored.map(({ id, json, times }) => {
    const itsPoints = pointsByAsset.get(id) ?? [];
    const plan = planOf(chosen.get(id));
    const checkpoint = openCheckpoint(json);
    forgetOutdated(
      checkpoint.state,
      plan,
      itsPoints.map((point) => point.id),
    );
    return { assetId: id, points: itsPoints, plan, checkpoint, checkpointTimes: times };
  });
}

/** The time of each point's newest reading, from one source or from any. */
export async function newestTimes(site: SiteReader, pointIds: string[], sourceId?: string) {
  const rows = await site.query(sql<{ point_id: string; at: number }>`
    select point_id, max(at) as at from feeds
    where site_id = ${site.id} and point_id = any(${pointIds}::uuid[]) and at is not null
      and ${sourceId ? sql`source_id = ${sourceId}` : sql`true`}
    group by point_id`);
  return new Map(rows.map(({ point_id, at }) => [point_id, at]));
}
