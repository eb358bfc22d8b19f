import { groupBy } from '@icm/domain/lists/group-by';
import { inTimeOrder, type PointSample, type Sample } from '@icm/domain/readings/reading';
import { sql } from 'kysely';
import type { SiteReader } from '../../db/site-reader';
import type { SiteWriter } from '../../db/site-writer';
import { packDay, unpackSamples } from './packing';
import { dayOf, endOf, startOf, within, type Range } from './ranges';
import type { Run } from './recent-store';

/** A run that lies within one day. */
export interface DayRun extends Run {
  day: number;
}

const keyOf = ({ pointId, day }: Omit<DayRun, 'samples'>) => `${pointId} ${day}`;

export const runsByPoint = (samples: PointSample[]): Run[] =>
  [...groupBy(samples, ({ pointId }) => pointId)].map(([pointId, run]) => ({
    pointId,
    samples: run,
  }));

export const byDay = (runs: Run[]): DayRun[] =>
  runs.flatMap(({ pointId, samples }) =>
    [...groupBy(samples, ({ at }) => dayOf(at))].map(([day, run]) => ({
      pointId,
      day,
      samples: run,
    })),
  );

/** Fetches the packed rows of these days, and returns the function that unpacks one. */
async function fetchDays(site: SiteReader, days: DayRun[]) {
  const rows = await site.query(sql<{ pointId: string; day: number; readings: Buffer }>`
    select wanted.id as "pointId", wanted.day, readings
    from unnest(
      ${days.map(({ pointId }) => pointId)}::uuid[], ${days.map(({ day }) => day)}::int[]
    ) as wanted (id, day), lateral (
      select readings from reading_days
      where site_id = ${site.id} and point_id = wanted.id and day = wanted.day limit 1
    ) as packed`);
  const packed = new Map(rows.map((row) => [keyOf(row), row.readings]));
  return (run: DayRun) => {
    const readings = packed.get(keyOf(run));
    return readings ? unpackSamples(readings) : [];
  };
}

/** The packed readings that have the point and time of one of these. */
export async function packedAtTimesOf(site: SiteReader, samples: PointSample[]): Promise<Run[]> {
  const days = byDay(runsByPoint(samples));
  const packedOn = await fetchDays(site, days);
  return days.map((run) => {
    const times = new Set(run.samples.map(({ at }) => at));
    return { pointId: run.pointId, samples: packedOn(run).filter(({ at }) => times.has(at)) };
  });
}

function distinctInOrder(samples: Sample[]) {
  return samples.sort(inTimeOrder).filter((sample, index) => {
    const previous = samples[index - 1];
    return !previous || inTimeOrder(previous, sample) !== 0;
  });
}

/** Adds one run per point and day to the packed days. Returns how many readings they gained. */
export async function addToPacked(site: SiteWriter, days: DayRun[]): Promise<number> {
  const packedOn = await fetchDays(site, days);
  let gained = 0;
  const rows = days.flatMap((run) => {
    const before = packedOn(run);
    const after = distinctInOrder(before.concat(run.samples));
    if (after.length === before.length) return [];
    gained += after.length - before.length;
    const { count, halves, hours, readings } = packDay(after);
    return sql`(${sql.join([site.id, run.pointId, run.day, count, halves, hours, readings])})`;
  });
  if (rows.length === 0) return 0;

  await site.query(sql`
    insert into reading_days (site_id, point_id, day, count, halves, hours, readings)
    values ${sql.join(rows)}
    on conflict (site_id, point_id, day) do update set (count, halves, hours, readings) =
      (excluded.count, excluded.halves, excluded.hours, excluded.readings)`);
  return gained;
}

/** Can return more than the range's limit, because it reads whole days. */
export async function readPacked(
  site: SiteReader,
  pointIds: readonly string[],
  range: Range,
): Promise<Run[]> {
  const { limit = null } = range;
  const firstDays = pointIds.map((id) => dayOf(startOf(range, id)));
  const rows = await site.query(sql<{ point_id: string; readings: Buffer }>`
    select point_id, readings
    from unnest(${pointIds}::uuid[], ${firstDays}::int[]) as wanted (point, first), lateral (
      select point_id, readings, sum(count) filter (where day > wanted.first) over (
        order by day rows between unbounded preceding and 1 preceding
      ) as earlier
      from reading_days
      where site_id = ${site.id} and point_id = wanted.point
        and day between wanted.first and ${dayOf(endOf(range))}
      order by day limit ${limit}::bigint + 1
    ) as days
    where (earlier >= ${limit}) is not true`);
  return rows.map(({ point_id, readings }) => ({
    pointId: point_id,
    samples: within(range, point_id, unpackSamples(readings)),
  }));
}
