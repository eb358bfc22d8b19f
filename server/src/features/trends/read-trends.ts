import { chunksOf } from '@icm/domain/lists/chunks';
import { groupBy } from '@icm/domain/lists/group-by';
import { day } from '@icm/domain/time/durations';
import {
  bucketOf,
  bucketWidth,
  rollupWidths,
  Summaries,
  summaryOf,
} from '@icm/domain/trends/summary';
import { mostManualReadings, type Trend } from '@icm/domain/trends/trend';
import { sql } from 'kysely';
import type { SiteReader } from '../../db/site-reader';
import { readManual, readManualRuns } from '../readings/manual-store';
import { unpackRollups, unpackSamples } from '../readings/packing';
import { dayOf, within } from '../readings/ranges';
import { readRecent } from '../readings/recent-store';
import { readSeries } from '../readings/series';

/** Bounds the memory that one request takes when its sensors report every second. */
const pointsAtATime = 10;

interface TrendRange {
  from: number;
  to: number;
}

/** Days that lie wholly in the range come from a rollup, if whole rollups make a bucket. */
async function summarise(site: SiteReader, pointIds: string[], range: TrendRange, width: number) {
  const summaries = new Map(pointIds.map((id) => [id, new Summaries(width)]));
  const kind = (['halves', 'hours'] as const).find((name) => width % rollupWidths[name] === 0);
  const isWhole = sql`day >= ${Math.ceil(range.from / day)} and day < ${dayOf(range.to + 1)}`;
  const rollup = kind ? sql`case when ${isWhole} then ${sql.id(kind)} end` : sql`null`;

  const packedDays = site.query(sql<{ point_id: string; is_rollup: boolean; packed: Buffer }>`
    select point_id, ${rollup} is not null as is_rollup, coalesce(${rollup}, readings) as packed
    from reading_days
    where site_id = ${site.id} and point_id = any(${pointIds}::uuid[])
      and day between ${dayOf(range.from)} and ${dayOf(range.to)}`);
  const [days, ...unpacked] = await Promise.all([
    packedDays,
    readRecent(site, pointIds, range),
    readManualRuns(site, pointIds, range),
  ]);

  for (const { point_id, is_rollup, packed } of days) {
    const own = summaries.get(point_id);
    if (kind && is_rollup) unpackRollups[kind](packed).forEach((part) => own?.add(part));
    else own?.addSamples(within(range, point_id, unpackSamples(packed)));
  }
  for (const { pointId, samples } of unpacked.flat()) summaries.get(pointId)?.addSamples(samples);
  return summaries;
}

async function trendsOf(site: SiteReader, pointIds: string[], range: TrendRange, most: number) {
  const width = bucketWidth(range.to - range.from, most);
  const summaries = [...(await summarise(site, pointIds, range, width))];
  const sparse = summaries.filter(([, { count }]) => count > 0 && count <= most).map(([id]) => id);
  const series = sparse.length > 0 ? await readSeries(site, sparse, range) : undefined;

  const marks = { ...range, withVoided: true, newestFirst: true, limit: mostManualReadings };
  const manual = groupBy(await readManual(site, pointIds, marks), ({ point_id }) => point_id);

  return summaries.map(([point_id, gathered]): Trend => {
    const each = series?.get(point_id)?.map(summaryOf);
    return {
      point_id,
      bucket_ms: gathered.count > most ? width : 0,
      buckets: (each ?? gathered.inOrder()).map(bucketOf),
      manual: manual.get(point_id)?.reverse() ?? [],
    };
  });
}

export async function readTrends(
  site: SiteReader,
  pointIds: string[],
  { from, to, buckets }: { from: string; to: string; buckets: number },
): Promise<Trend[]> {
  const range = { from: Date.parse(from), to: Date.parse(to) };
  const trends: Trend[] = [];
  for (const some of chunksOf(new Set(pointIds), pointsAtATime)) {
    trends.push(...(await trendsOf(site, some, range, buckets)));
  }
  return trends;
}
