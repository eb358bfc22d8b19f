import { judgeReadings } from '@icm/domain/run-hours/meter-rules';
import { hourMeters, type HourMeter } from '@icm/domain/run-hours/run-hours';
import { day, hour, toInstant } from '@icm/domain/time/durations';
import { sql } from 'kysely';
import type { SiteAccess } from '../../db/database';
import type { SiteReader } from '../../db/site-reader';
import type { SiteWriter } from '../../db/site-writer';
import { readSeries } from '../readings/series';
import { lastEntries, recordHours } from './log';

/** A meter may report every minute. The log takes it once an hour, or twice a day when idle. */
const smallestStepHours = 1;
const longestGapMs = 12 * hour;

type MovedMeter = HourMeter & { newest_at: number };

const movedMeters = (site: SiteReader, among = sql`true`) =>
  site.query(sql<MovedMeter>`
    select meters.*, newest.at as newest_at from hour_meters meters
    join assets on assets.site_id = meters.site_id and assets.id = meters.asset_id,
    lateral (
      select at, value, at - extract(epoch from read_until) * 1000 as unread_ms from feeds
      where site_id = meters.site_id and point_id = meters.point_id and at is not null
      order by at desc limit 1
    ) newest
    where meters.site_id = ${site.id} and ${among} and (
      read_until is null or unread_ms >= ${longestGapMs} or (
        (unread_ms > 0 or held is not null) and
        abs(value - coalesce((held->'value')::float, run_hours - offset_hours, 0)) >= ${smallestStepHours}))`);

async function readMeter(site: SiteWriter, meter: MovedMeter) {
  const { id, asset_id, newest_at, read_until } = meter;
  const last = (await lastEntries(site, [asset_id])).get(asset_id);
  // A held reading is read again, because a planner may have corrected it.
  const unreadFrom = meter.held
    ? Date.parse(meter.held.at)
    : read_until
      ? Date.parse(read_until) + 1
      : 0;
  const from = Math.max(unreadFrom, newest_at - 7 * day, last ? Date.parse(last.at) : newest_at);
  const series = await readSeries(site, [meter.point_id], { from });

  const { accepted, held } = judgeReadings(
    series.get(meter.point_id) ?? [],
    meter.offset_hours,
    last,
  );
  if (accepted) await recordHours(site, { ...accepted, asset_id, source: 'meter' });
  await site.update(hourMeters, { id, held, read_until: toInstant(newest_at) });
}

export async function readMeters(access: SiteAccess) {
  for (const { id } of await access.read(movedMeters)) {
    await access.write(async (site) => {
      const [meter] = await movedMeters(site, sql`meters.id = ${id}`);
      if (meter) await readMeter(site, meter);
    });
  }
}
