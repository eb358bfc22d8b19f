import { chunksOf } from '@icm/domain/lists/chunks';
import { day, minute, toInstant } from '@icm/domain/time/durations';
import { sql } from 'kysely';
import type { SiteAccess } from '../../db/database';
import type { SiteReader } from '../../db/site-reader';
import type { SiteWriter } from '../../db/site-writer';
import { serialMove } from './changes';
import { addToPacked, byDay } from './packed-store';
import { dayOf, inMs, type Span } from './ranges';
import { takeRecent } from './recent-store';

/** Lets a day's stragglers arrive, so that most days are packed only once. */
const settlingTime = 15 * minute;
const readingsPerWrite = 5000;
/** Other upkeep waits for this sweep, so a backlog is spread over several. */
const readingsPerSweep = 1_000_000;
const pointsPerPlan = 100;
const readingsPerPlannedPoint = 20_000;

/** The work of packing a day's readings, counted in readings. The row itself costs some. */
export const packingCost = (readings: number) => readings + 50;

async function plan(site: SiteReader, before: number) {
  const due = await site
    .selectFrom('feeds')
    .select('point_id')
    .where('unpacked_from', '<', before)
    .limit(pointsPerPlan)
    .execute();
  const pointIds = [...new Set(due.map(({ point_id }) => point_id))];
  if (pointIds.length === 0) return null;

  const spans = await site.query(sql<Span & { count: number }>`
    select id as "pointId", ${inMs(sql`min(taken_at)`)} as "from",
      ${inMs(sql`max(taken_at)`)} as "to", count(*)
    from unnest(${pointIds}::uuid[]) as id, lateral (
      select taken_at, row_number() over (order by taken_at) as place from sensor_readings
      where site_id = ${site.id} and point_id = id and taken_at < ${toInstant(before)}
      order by taken_at limit ${readingsPerPlannedPoint}
    ) as reading
    group by id, (taken_at at time zone 'UTC')::date, place / ${readingsPerWrite}
    order by 1, 2`);
  return { pointIds, spans };
}

const noteWhatRemains = (site: SiteWriter, pointIds: string[]) =>
  site.query(sql`
    with moved as (${serialMove(site)})
    update feeds set unpacked_from = (
      select ${inMs(sql`min(taken_at)`)} from sensor_readings
      where site_id = ${site.id} and point_id = feeds.point_id
    )
    where site_id = ${site.id} and point_id = any(${pointIds}::uuid[])
      and unpacked_from is not null`);

/** Moves the readings of days that have ended, late ones too, into their packed rows. */
export async function packEndedDays(access: SiteAccess, now: number) {
  const before = dayOf(now - settlingTime) * day;
  for (let spent = 0; spent < readingsPerSweep;) {
    const due = await access.read((site) => plan(site, before));
    if (!due) return;
    const unnoted = new Set(due.pointIds);

    for (const spans of chunksOf(due.spans, readingsPerWrite, ({ count }) => packingCost(count))) {
      const pointIds = spans.map(({ pointId }) => pointId);
      await access.write(async (site) => {
        await addToPacked(site, byDay(await takeRecent(site, spans)));
        await noteWhatRemains(site, pointIds);
      });
      pointIds.forEach((id) => unnoted.delete(id));
      for (const { count } of spans) spent += packingCost(count);
    }
    // An import has packed these points' readings already.
    if (unnoted.size > 0) await access.write((site) => noteWhatRemains(site, [...unnoted]));
  }
}
