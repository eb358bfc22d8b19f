import { randomUUID } from 'node:crypto';
import { chunksOf } from '@icm/domain/lists/chunks';
import { groupBy } from '@icm/domain/lists/group-by';
import { sql } from 'kysely';
import type { SiteAccess } from '../../db/database';
import type { SiteReader } from '../../db/site-reader';
import type { SiteWriter } from '../../db/site-writer';
import { readingChanges } from '../readings/changes';
import { importSource } from '../readings/feeds';

const assetsPerWrite = 500;

export const fromTheStart = Number.MIN_SAFE_INTEGER;

export interface Errand {
  assetId: string;
  /** What was worked out from this time on no longer holds. */
  redoFrom?: number;
  forecastAgain?: boolean;
}

/** Queues each asset under a new ticket, which voids any analysis of it that is under way. */
export async function enqueue(site: SiteWriter, errands: Errand[]) {
  if (errands.length === 0) return;
  const rows = sql`jsonb_to_recordset(${JSON.stringify(errands)}::jsonb)
    as errand ("assetId" uuid, "redoFrom" bigint, "forecastAgain" boolean)`;
  await site.query(sql`
    insert into analysis_queue (site_id, asset_id, ticket, forecast_again)
    select distinct ${site.id}::uuid, "assetId", ${randomUUID()}::uuid, "forecastAgain" is true
    from ${rows}
    on conflict (site_id, asset_id) do update set ticket = excluded.ticket,
      forecast_again = analysis_queue.forecast_again or excluded.forecast_again`);

  const redone = errands.flatMap(({ assetId, redoFrom }) =>
    redoFrom === undefined ? [] : assetId,
  );
  if (redone.length === 0) return;
  await site.query(sql`
    delete from detector_checkpoints using ${rows}
    where site_id = ${site.id} and asset_id = any(${redone}::uuid[])
      and asset_id = "assetId" and at >= "redoFrom"`);
}

async function changedAssets(site: SiteReader) {
  const cursor = await site.selectFrom('analysis_cursors').select('serial').executeTakeFirst();
  const { serial, points } = await readingChanges(site, cursor?.serial ?? 0);
  if (points.length === 0) return null;

  const changedFrom = new Map(points.map((point) => [point.pointId, point.changedFrom]));
  const owners = await site
    .selectFrom('points')
    .select(['id', 'asset_id'])
    .where(sql<boolean>`id = any(${[...changedFrom.keys()]}::uuid[]) and deleted_at is null`)
    .execute();
  const errands = [...groupBy(owners, ({ asset_id }) => asset_id)].map(([assetId, own]): Errand => {
    const late = own.flatMap(({ id }) => changedFrom.get(id) ?? []);
    return late.length > 0
      ? { assetId, redoFrom: Math.min(...late), forecastAgain: true }
      : { assetId };
  });
  return { serial, errands };
}

export async function enqueueChanged(access: SiteAccess) {
  const changed = await access.read(changedAssets);
  if (!changed) return;
  const { serial, errands } = changed;
  for (const some of chunksOf(errands, assetsPerWrite)) {
    await access.write((site) => enqueue(site, some));
  }
  await access.write((site) =>
    site
      .insertInto('analysis_cursors')
      .values({ site_id: site.id, serial })
      .onConflict((conflict) => conflict.column('site_id').doUpdateSet({ serial }))
      .execute(),
  );
}

export const isOfAssets = (assetIds: string[]) => sql<boolean>`asset_id = any(${assetIds}::uuid[])`;

export async function ticketsOf(site: SiteReader, assetIds: string[]) {
  const rows = await site
    .selectFrom('analysis_queue')
    .selectAll()
    .where(isOfAssets(assetIds))
    .execute();
  return new Map(rows.map((row) => [row.asset_id, row]));
}

export interface Waiting {
  assetId: string;
  pointCount: number;
  analysedUntil: number | null;
}

/** Assets that have been given more history since the sweep began. They wait for the rest of it. */
const beingImported = (site: SiteReader) => sql`array(
  select asset_id from feeds join points on points.site_id = feeds.site_id and points.id = point_id
  where feeds.site_id = ${site.id} and source_id = ${importSource}
    and serial > (select serial from analysis_cursors where site_id = ${site.id}))`;

export const waitingAssets = (site: SiteReader) =>
  site.query(sql<Waiting>`
    select asset_id as "assetId",
      (select count(*) from points
        where site_id = ${site.id} and asset_id = queued.asset_id and deleted_at is null
      ) as "pointCount",
      (select max(at) from detector_checkpoints
        where site_id = ${site.id} and asset_id = queued.asset_id
      ) as "analysedUntil"
    from analysis_queue as queued
    where site_id = ${site.id} and asset_id <> all(${beingImported(site)})
    order by "analysedUntil" desc nulls last`);
