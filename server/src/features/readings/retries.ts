import type { PointSample, Sample } from '@icm/domain/readings/reading';
import type { SiteReader } from '../../db/site-reader';
import type { Feeds } from './feeds';
import { packedAtTimesOf } from './packed-store';
import { recentAtTimesOf } from './recent-store';

const keyOf = (pointId: string, { at, value }: Sample) => `${pointId} ${at} ${value}`;

/**
 * A reading with the point, time and value of another is a retry. Only one that is not newer than
 * its point's newest can be one, so the usual group costs no query.
 */
export async function withoutRetries<Reading extends PointSample>(
  site: SiteReader,
  feeds: Feeds,
  readings: Reading[],
): Promise<Reading[]> {
  const newest = new Map<string, number>();
  const isEachNewer = readings.every(
    ({ pointId, at }) =>
      at > (newest.get(pointId) ?? feeds.newestAt(pointId)) && newest.set(pointId, at),
  );
  if (isEachNewer) return readings;

  const known = new Set<string>();
  const suspects = readings.filter(({ pointId, at }) => at <= feeds.newestAt(pointId));
  for (const find of suspects.length > 0 ? [recentAtTimesOf, packedAtTimesOf] : []) {
    for (const { pointId, samples } of await find(site, suspects)) {
      for (const sample of samples) known.add(keyOf(pointId, sample));
    }
  }
  return readings.filter((reading) => {
    const key = keyOf(reading.pointId, reading);
    return !known.has(key) && known.add(key);
  });
}
