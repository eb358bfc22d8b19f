import { isStale, neverHeard, type SensorHealth } from '@icm/domain/sensors/health';
import type { Sensor, SensorWithHealth } from '@icm/domain/sensors/sensor';
import { toInstant } from '@icm/domain/time/durations';
import { sql } from 'kysely';
import type { SiteReader } from '../../db/site-reader';

/** Health changes with every message, so it is kept with the readings and not on the record. */
export async function withHealth(site: SiteReader, records: Sensor[]) {
  const rows = await site.query(sql<SensorHealth & { id: string }>`
    select source_id as id, last_seen, battery_pct, rssi, last_error,
      wrong_at is not null as clock_wrong
    from unnest(
      ${records.map(({ point_id }) => point_id)}::uuid[], ${records.map(({ id }) => id)}::uuid[]
    ) as wanted (point_id, source_id)
    join feeds using (point_id, source_id) where site_id = ${site.id}`);
  const healthById = new Map<string, SensorHealth>(rows.map((row) => [row.id, row]));

  return records.map((sensor): SensorWithHealth => {
    const health = healthById.get(sensor.id) ?? neverHeard;
    return {
      ...sensor,
      ...health,
      last_seen: health.last_seen === null ? null : toInstant(health.last_seen),
      stale: !sensor.deleted_at && isStale(sensor, health.last_seen, Date.parse(site.now)),
    };
  });
}

export async function oneWithHealth(site: SiteReader, sensor: Sensor) {
  return (await withHealth(site, [sensor]))[0] as SensorWithHealth;
}
