import { id } from '@icm/domain/api/fields';
import { groupBy } from '@icm/domain/lists/group-by';
import { invalidField } from '@icm/domain/problems/general';
import { getLatest, type LatestChanges } from '@icm/domain/readings/latest';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { SiteReader } from '../../db/site-reader';
import { onQuery } from '../../http/handlers';
import { currentEpoch } from '../../sync/epochs';
import { opaqueText } from '../../sync/opaque-text';
import { currentSerial } from './changes';
import { manualSource } from './feeds';
import type { Feed } from './tables';

const shownFields = [
  'point_id',
  'source_id',
  'at',
  'value',
  'last_seen',
  'battery_pct',
  'rssi',
  'wrong_at',
  'last_error',
] as const;
export type ShownFeed = Pick<Feed, (typeof shownFields)[number]>;

/** All the feeds of each point that `pointIds`, a subquery or an array, names. */
export async function feedsByPoint(site: SiteReader, pointIds: RawBuilder<unknown> | null) {
  const all = site.selectFrom('feeds').select(shownFields);
  const wanted = pointIds ? all.where(sql<boolean>`point_id = any(${pointIds})`) : all;
  return groupBy<ShownFeed, string>(await wanted.execute(), (feed) => feed.point_id);
}

export function latestOf(now: string, byPoint: Iterable<[string, ShownFeed[]]>): LatestChanges {
  const latest: LatestChanges = { as_of: Date.parse(now), points: [], emptied: [], sensors: [] };
  for (const [pointId, feeds] of byPoint) {
    const manual = feeds.find(({ source_id }) => source_id === manualSource);
    let { at = null, value = null } = manual ?? {};
    for (const feed of feeds) {
      if (feed.at !== null && feed.at > (at ?? -Infinity)) ({ at, value } = feed);
      const { source_id, last_seen, battery_pct, rssi, wrong_at, last_error } = feed;
      if ((last_seen ?? battery_pct ?? rssi ?? last_error) === null) continue;
      latest.sensors.push([source_id, last_seen, battery_pct, rssi, wrong_at !== null, last_error]);
    }
    if (at === null || value === null) latest.emptied.push(pointId);
    else latest.points.push([pointId, at, value, manual?.at ?? null, manual?.value ?? null]);
  }
  return latest;
}

// With the epoch, a cursor from before a restore is not taken for one from after it.
const cursorText = opaqueText(z.tuple([id, z.int()]), () =>
  invalidField('cursor', 'Pass the cursor of the previous answer.'),
);

export const latestRoute = onQuery(getLatest, async (site, { cursor }) => {
  const [sentEpoch, sentSerial] = cursor ? cursorText.decode(cursor) : [];
  const epoch = await currentEpoch(site);
  const serial = await currentSerial(site);
  const whole = sentEpoch !== epoch;
  const moved = sql`array(
    select point_id from feeds where site_id = ${site.id} and serial > ${sentSerial})`;
  const isUnchanged = !whole && serial === sentSerial;
  const byPoint = isUnchanged ? [] : await feedsByPoint(site, whole ? null : moved);
  return { ...latestOf(site.now, byPoint), whole, cursor: cursorText.encode([epoch, serial]) };
});
