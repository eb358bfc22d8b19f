import { chunksOf } from '@icm/domain/lists/chunks';
import { groupBy } from '@icm/domain/lists/group-by';
import { furthestAhead } from '@icm/domain/readings/ingest';
import { inTimeOrder, type PointSample } from '@icm/domain/readings/reading';
import type { SiteAccess } from '../../db/database';
import type { SiteWriter } from '../../db/site-writer';
import { Feeds, importSource } from './feeds';
import { packingCost } from './pack-sweep';
import { addToPacked, byDay, runsByPoint, type DayRun } from './packed-store';
import { storeRecent, takeRecent } from './recent-store';
import { withoutRetries } from './retries';

/** Fewer readings of a day are stored like live ones: rewriting a packed row would cost more. */
const fewestToPackAtOnce = 24;
const packedPerWrite = 20_000;
const unpackedPerWrite = 1000;

async function storePacked(site: SiteWriter, feeds: Feeds, days: DayRun[]) {
  const spans = days.flatMap(({ pointId, samples }) => {
    const [first, last] = [samples[0], samples.at(-1)];
    if (!first || !last) return [];
    for (const end of [first, last]) feeds.advance(feeds.open(pointId, importSource), end);
    return { pointId, from: first.at, to: last.at };
  });
  // Packed first, so that a reading which also came live is not counted as new.
  await addToPacked(site, byDay(await takeRecent(site, spans)));
  return addToPacked(site, days);
}

async function storeUnpacked(site: SiteWriter, feeds: Feeds, days: DayRun[]) {
  const readings = days.flatMap(({ pointId, samples }) =>
    samples.map(({ at, value }) => ({ pointId, at, value })),
  );
  const fresh = await withoutRetries(site, feeds, readings);
  storeRecent(site, fresh);
  for (const one of fresh) feeds.advanceUnpacked(feeds.open(one.pointId, importSource), one);
  return fresh.length;
}

/**
 * Stores past readings of the site's points, in writes short enough not to hold up an alarm. It
 * raises no alert, and leaves out readings that are stored already or dated in the future.
 * Returns how many were new.
 */
export async function importHistory(access: SiteAccess, samples: PointSample[]): Promise<number> {
  const now = await access.read((site) => Promise.resolve(Date.parse(site.now)));
  const days = byDay(runsByPoint(samples.filter(({ at }) => at <= now + furthestAhead)));
  for (const run of days) run.samples.sort(inTimeOrder);
  const byDensity = groupBy(days, (run) => run.samples.length >= fewestToPackAtOnce);

  let created = 0;
  for (const [isDense, runs] of byDensity) {
    const chunks = isDense
      ? chunksOf(runs, packedPerWrite, (run) => packingCost(run.samples.length))
      : chunksOf(runs, unpackedPerWrite, (run) => run.samples.length);
    for (const chunk of chunks) {
      created += await access.write(async (site) => {
        const pointIds = chunk.map(({ pointId }) => pointId);
        const feeds = await Feeds.of(site, pointIds);
        const count = await (isDense ? storePacked : storeUnpacked)(site, feeds, chunk);
        if (count > 0) feeds.save();
        return count;
      });
    }
  }
  return created;
}
