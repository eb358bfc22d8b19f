import { chunksOf } from '@icm/domain/lists/chunks';
import { intervalsUntilStale, isExcused, silentSince } from '@icm/domain/sensors/health';
import type { Sensor } from '@icm/domain/sensors/sensor';
import { toInstant } from '@icm/domain/time/durations';
import { sql } from 'kysely';
import type { SiteAccess } from '../../db/database';
import type { SiteReader } from '../../db/site-reader';
import { laneIntervals } from '../../jobs/sweeps';
import type { Services } from '../../services';
import { inMs } from '../readings/ranges';
import { newAlert, raiseAlerts } from './store';

const mostRaisedPerWrite = 500;
/** A shorter pause between two sweeps does not show that no server was running. */
const shortestOutage = 2 * laneIntervals.watch;

type Silent = Pick<Sensor, 'id' | 'point_id' | 'created_at' | 'interval_s'> & {
  asset_id: string;
  last_seen: number | null;
};

/** The stale sensors that have no alert yet, and no outage to excuse them. */
async function newlyStale(site: SiteReader, among?: string[]): Promise<Silent[]> {
  const now = Date.parse(site.now);
  const isAmong = among ? sql`id = any(${among}::uuid[])` : sql`true`;
  const silent = await site.query(sql<Silent>`
    select id, point_id, created_at, interval_s, last_seen,
      (select asset_id from points where site_id = ${site.id} and id = sensors.point_id)
    from sensors left join lateral (
      select last_seen from feeds
      where site_id = ${site.id} and point_id = sensors.point_id and source_id = sensors.id limit 1
    ) as feed on true
    where site_id = ${site.id} and deleted_at is null and ${isAmong}
      and ${now} - coalesce(last_seen, ${inMs(sql`created_at`)})
        > interval_s * ${intervalsUntilStale * 1000}::bigint
      and id not in (
        select sensor_id from alerts
        where site_id = ${site.id} and cleared_at is null and kind = 'stale'
      )`);
  if (silent.length === 0) return [];

  const last = await site.selectFrom('last_outages').selectAll().executeTakeFirst();
  if (!last) return silent;
  const outage = { from: Date.parse(last.began_at), to: Date.parse(last.ended_at) };
  return silent.filter((sensor) => !isExcused(sensor, sensor.last_seen, outage, now));
}

export async function raiseStaleAlerts(access: SiteAccess) {
  const found = (await access.read(newlyStale)).map(({ id }) => id);
  for (const ids of chunksOf(found, mostRaisedPerWrite)) {
    await access.write(async (site) => {
      const fresh = (await newlyStale(site, ids)).map((sensor) =>
        newAlert(site, {
          kind: 'stale',
          severity: 'stale',
          asset_id: sensor.asset_id,
          point_id: sensor.point_id,
          sensor_id: sensor.id,
          began_at: toInstant(silentSince(sensor, sensor.last_seen)),
        }),
      );
      await raiseAlerts(site, fresh);
    });
  }
}

/** Records, for every server process, that none has been watching until now. */
export async function noteOutage({ database, clock }: Services) {
  const lastWatch = await database.global
    .selectFrom('sweep_runs')
    .select('finished_at')
    .where('lane', '=', 'watch')
    .executeTakeFirst();
  const outage = {
    began_at: lastWatch?.finished_at ?? toInstant(0),
    ended_at: toInstant(clock.now()),
  };
  if (clock.now() - Date.parse(outage.began_at) < shortestOutage) return;

  for (const access of await database.allSites()) {
    await access.write((site) =>
      site
        .insertInto('last_outages')
        .values({ site_id: site.id, ...outage })
        .onConflict((conflict) => conflict.column('site_id').doUpdateSet(outage))
        .execute(),
    );
  }
}
