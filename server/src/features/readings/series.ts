import { inTimeOrder, type Sample } from '@icm/domain/readings/reading';
import type { SiteReader } from '../../db/site-reader';
import { readManualRuns } from './manual-store';
import { readPacked } from './packed-store';
import type { Range } from './ranges';
import { readRecent } from './recent-store';

function seriesFrom(stores: (typeof readRecent)[]) {
  return async (site: SiteReader, pointIds: readonly string[], range: Range = {}) => {
    const series = new Map(pointIds.map((id): [string, Sample[]] => [id, []]));
    for (const read of stores) {
      for (const { pointId, samples } of await read(site, [...series.keys()], range)) {
        const all = series.get(pointId);
        for (const sample of samples) all?.push(sample);
      }
    }
    for (const samples of series.values())
      samples.sort(inTimeOrder).splice(range.limit ?? Infinity);
    return series;
  };
}

export const readSensorSeries = seriesFrom([readPacked, readRecent]);

/** Each point's sensor readings and unvoided manual ones, by time and then by value. */
export const readSeries = seriesFrom([readPacked, readRecent, readManualRuns]);

/** `readSeries` for points that each resume at a time of their own. */
export function readSeriesFrom(
  site: SiteReader,
  resumptions: { pointId: string; from?: number }[],
  limit: number,
) {
  const starts = new Map(resumptions.map(({ pointId, from }) => [pointId, from]));
  return readSeries(site, [...starts.keys()], { starts, limit });
}
