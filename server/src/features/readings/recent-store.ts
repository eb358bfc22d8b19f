import type { PointSample, Sample } from '@icm/domain/readings/reading';
import { toInstant } from '@icm/domain/time/durations';
import { sql, type RawBuilder } from 'kysely';
import type { SiteReader } from '../../db/site-reader';
import type { SiteWriter } from '../../db/site-writer';
import { doubles, readTimestamp, timestamps, uuids } from './binary-arrays';
import { turnOn } from './partitions';
import { wantedIn, type Range, type Span } from './ranges';

/** Some of one point's readings. */
export interface Run {
  pointId: string;
  samples: Sample[];
}

const sampleBytes = 16;

/** Fetches rows of `point_id, taken_at, value` as one binary value per point, in no order. */
export async function runsOf(site: SiteReader, rows: RawBuilder<unknown>): Promise<Run[]> {
  const joined = await site.query(sql<{ point_id: string; bytes: Buffer }>`
    with found as (${rows})
    select point_id, string_agg(timestamptz_send(taken_at) || float8send(value), '') as bytes
    from found group by point_id`);
  return joined.map(({ point_id, bytes }) => {
    const samples: Sample[] = [];
    for (let offset = 0; offset < bytes.length; offset += sampleBytes) {
      samples.push({ at: readTimestamp(bytes, offset), value: bytes.readDoubleBE(offset + 8) });
    }
    return { pointId: point_id, samples };
  });
}

const pointIdsOf = (items: { pointId: string }[]) => uuids(items.map(({ pointId }) => pointId));
const timesOf = (samples: Sample[]) => timestamps(samples.map(({ at }) => at));

/** PostgreSQL stores them while the caller goes on. */
export function storeRecent(site: SiteWriter, samples: PointSample[]) {
  if (samples.length === 0) return;
  site.send(sql`
    insert into sensor_readings (site_id, turn, point_id, taken_at, value)
    select ${site.id}, ${turnOn(Date.parse(site.now))}, unnest(${pointIdsOf(samples)}),
      unnest(${timesOf(samples)}), unnest(${doubles(samples.map(({ value }) => value))})`);
}

/**
 * The rows that `condition` picks for each row of `wanted`, through the index.
 * `offset 0` keeps the planner from joining the whole table when its statistics are out of date.
 */
const lookUp = (site: SiteReader, wanted: RawBuilder<unknown>, condition: RawBuilder<unknown>) =>
  runsOf(
    site,
    sql`select reading.* from ${wanted}, lateral (
      select point_id, taken_at, value from sensor_readings
      where site_id = ${site.id} and ${condition} offset 0
    ) as reading`,
  );

export function readRecent(site: SiteReader, pointIds: readonly string[], range: Range) {
  const { wanted, isWanted } = wantedIn(pointIds, range);
  return lookUp(site, wanted, sql`${isWanted} order by taken_at limit ${range.limit ?? null}`);
}

/** The readings that have the point and time of one of these. */
export const recentAtTimesOf = (site: SiteReader, samples: PointSample[]) =>
  lookUp(
    site,
    sql`unnest(${pointIdsOf(samples)}, ${timesOf(samples)}) as wanted (point, at)`,
    sql`point_id = wanted.point and taken_at = wanted.at`,
  );

/** Removes readings, for the caller to pack in the same write. */
export function takeRecent(site: SiteWriter, spans: Span[]) {
  const conditions = spans.map(
    ({ pointId, from, to }) =>
      sql`point_id = ${pointId} and taken_at between ${toInstant(from)} and ${toInstant(to)}`,
  );
  return runsOf(
    site,
    sql`delete from sensor_readings
      where site_id = ${site.id} and (${sql.join(conditions, sql` or `)})
      returning point_id, taken_at, value`,
  );
}
