import type { PointSample, Sample } from '@icm/domain/readings/reading';
import { sql, type RawBuilder } from 'kysely';
import type { SiteReader } from '../../db/site-reader';
import type { SiteWriter } from '../../db/site-writer';
import { doubles, readTimestamp, timestamps, uuids } from './binary-arrays';
import { turnOn } from './partitions';
import { takenIn, type Range, type Span } from './ranges';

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

export async function insertRecent(site: SiteWriter, samples: PointSample[]) {
  if (samples.length === 0) return;
  const values = doubles(samples.map(({ value }) => value));
  await site.query(sql`
    insert into sensor_readings (site_id, turn, point_id, taken_at, value)
    select ${site.id}, ${turnOn(Date.parse(site.now))},
      unnest(${pointIdsOf(samples)}), unnest(${timesOf(samples)}), unnest(${values})`);
}

/** The rows that `condition` picks for each row of `wanted`, each found through the index. */
const lookUp = (site: SiteReader, wanted: RawBuilder<unknown>, condition: RawBuilder<unknown>) =>
  runsOf(
    site,
    sql`select reading.* from ${wanted}, lateral (
      select point_id, taken_at, value from sensor_readings
      where site_id = ${site.id} and point_id = wanted.id and ${condition} offset 0
    ) as reading`,
  );

export const readRecent = (site: SiteReader, pointIds: readonly string[], range: Range) =>
  lookUp(
    site,
    sql`unnest(${uuids(pointIds)}) as wanted (id)`,
    sql`${takenIn(range)} order by taken_at limit ${range.limit ?? null}`,
  );

/** The readings that have the point and time of one of these. */
export const recentAtTimesOf = (site: SiteReader, samples: PointSample[]) =>
  lookUp(
    site,
    sql`unnest(${pointIdsOf(samples)}, ${timesOf(samples)}) as wanted (id, at)`,
    sql`taken_at = wanted.at`,
  );

/** Removes readings, for the caller to pack in the same write. */
export const takeRecent = (site: SiteWriter, spans: Span[]) =>
  runsOf(
    site,
    sql`delete from sensor_readings using unnest(
        ${pointIdsOf(spans)},
        ${timestamps(spans.map(({ from }) => from))},
        ${timestamps(spans.map(({ to }) => to))}
      ) as span (id, first, last)
      where site_id = ${site.id} and point_id = span.id and taken_at between first and last
        and point_id = any(${pointIdsOf(spans)})
        and ${takenIn({
          from: Math.min(...spans.map(({ from }) => from)),
          to: Math.max(...spans.map(({ to }) => to)),
        })}
      returning point_id, taken_at, value`,
  );
