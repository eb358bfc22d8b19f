import { assets } from '@icm/domain/assets/asset';
import { listRecentReadings } from '@icm/domain/readings/commands';
import type { Reading } from '@icm/domain/readings/reading';
import { day } from '@icm/domain/time/durations';
import { sql } from 'kysely';
import type { SiteReader } from '../../db/site-reader';
import { onQuery } from '../../http/handlers';
import { sensorReading } from './list';
import { readManual } from './manual-store';
import { inMs } from './ranges';
import { readSensorSeries } from './series';

const mostInAll = 30;
/** Of one point, so that a busy sensor does not push out what people read. */
const mostPerSource = 5;

/** For the asset's most lately read points: a time that has enough sensor readings after it. */
async function startsFor(site: SiteReader, assetId: string) {
  const isOwn = sql`site_id = ${site.id} and point_id = points.id`;
  const rows = await site.query(sql<{ id: string; start: number | null }>`
    select id, greatest(
      (select ${inMs(sql`taken_at`)} from sensor_readings where ${isOwn}
        order by taken_at desc offset ${mostPerSource - 1} limit 1),
      (select day * ${day}::bigint from reading_days where ${isOwn}
        order by day desc offset ${mostPerSource - 1} limit 1)
    ) as start
    from points where site_id = ${site.id} and asset_id = ${assetId} and deleted_at is null
    order by (select max(at) from feeds where ${isOwn}) desc nulls last limit ${mostInAll}`);
  return new Map(rows.map(({ id, start }) => [id, start ?? undefined]));
}

export const newestRoute = onQuery(listRecentReadings, async (site, { id }) => {
  await site.get(assets, id);
  const starts = await startsFor(site, id);
  const pointIds = [...starts.keys()];

  const manual = await readManual(site, pointIds, { newestFirst: true, limit: mostPerSource });
  const items = manual.map((reading): Reading => ({ ...reading, source: 'manual' }));
  for (const [pointId, samples] of await readSensorSeries(site, pointIds, { starts })) {
    items.push(...samples.slice(-mostPerSource).map((sample) => sensorReading(pointId, sample)));
  }
  items.sort((a, b) => Date.parse(b.taken_at) - Date.parse(a.taken_at));
  return { items: items.slice(0, mostInAll) };
});
