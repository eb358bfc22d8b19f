import type { Uplink } from '@icm/domain/gateways/uplink';
import { isClockWrong } from '@icm/domain/readings/ingest';
import type { Sensor } from '@icm/domain/sensors/sensor';
import { sql } from 'kysely';
import type { Services } from '../../services';

/**
 * A retained message comes again with every connection, and would pass a dead sensor off as alive.
 * It counts only if its own time shows it to be newer than its device's readings.
 */
export async function withoutOldNews(
  { database, clock }: Services,
  siteId: string,
  uplinks: Uplink[],
  sensorsFor: (uplink: Uplink) => Sensor[],
) {
  const retained = uplinks.filter(({ isRetained }) => isRetained);
  if (retained.length === 0) return uplinks;

  const pointIds = retained.flatMap(sensorsFor).map(({ point_id }) => point_id);
  const feeds = await database.site(siteId).read((site) =>
    site
      .selectFrom('feeds')
      .select(['source_id', 'at'])
      .where(sql<boolean>`point_id = any(${pointIds}::uuid[])`)
      .execute(),
  );
  const newest = new Map(feeds.map(({ source_id, at }) => [source_id, at]));

  return uplinks.filter((uplink) => {
    const { isRetained, at, single } = uplink;
    if (!isRetained) return true;
    if (at === null || isClockWrong(at, clock.now())) return false;
    return sensorsFor(uplink)
      .filter(({ channel }) => !single || channel === single.channel)
      .every(({ id }) => at > (newest.get(id) ?? 0));
  });
}
