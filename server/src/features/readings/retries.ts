import type { PointSample, Sample } from '@icm/domain/readings/reading';
import type { SiteWriter } from '../../db/site-writer';
import type { Feeds } from './feeds';
import { packedAtTimesOf } from './packed-store';
import { insertRecent, recentAtTimesOf } from './recent-store';

const keyOf = (pointId: string, { at, value }: Sample) => `${pointId} ${at} ${value}`;

/**
 * Stores sensor readings and returns those that were new. One with the point, time and value of
 * another is a retry. Only one that is not newer than its point's newest needs looking for.
 */
export async function storeUnlessRetried<Reading extends PointSample>(
  site: SiteWriter,
  feeds: Feeds,
  readings: Reading[],
): Promise<Reading[]> {
  const known = new Set<string>();
  const suspects = readings.filter(({ pointId, at }) => at <= feeds.newestAt(pointId));
  for (const find of suspects.length > 0 ? [recentAtTimesOf, packedAtTimesOf] : []) {
    for (const { pointId, samples } of await find(site, suspects)) {
      for (const sample of samples) known.add(keyOf(pointId, sample));
    }
  }

  const fresh = readings.filter((reading) => {
    const key = keyOf(reading.pointId, reading);
    return !known.has(key) && known.add(key);
  });
  await insertRecent(site, fresh);
  return fresh;
}
