import { points } from '@icm/domain/points/point';
import { sql } from 'kysely';
import type { SiteAccess } from '../../db/database';
import type { SiteReader } from '../../db/site-reader';
import { Feeds } from '../readings/feeds';
import { judgeReadings } from './judge';

interface Overdue {
  point_id: string;
  source_id: string;
  at: number;
  value: number;
  stoodForMs: number;
}

function overdueBreaches(site: SiteReader) {
  const stoodFor = sql`${Date.parse(site.now)} - breach_heard_at`;
  return site.query(sql<Overdue>`
    select feeds.point_id, source_id, at, value, ${stoodFor} as "stoodForMs" from feeds
    join sensors on sensors.site_id = feeds.site_id and sensors.id = source_id
    join points on points.site_id = feeds.site_id and points.id = feeds.point_id
    where feeds.site_id = ${site.id} and breach_since is not null and sensors.deleted_at is null
      and at + ${stoodFor} - breach_since >= coalesce(on_delay_s, 0) * 1000
    limit 1000`);
}

/** A breach stands until the next reading, so its on-delay can run out between two of them. */
export async function raiseOverdueBreaches(access: SiteAccess) {
  if ((await access.read(overdueBreaches)).length === 0) return;
  await access.write(async (site) => {
    const overdue = await overdueBreaches(site);
    const pointIds = overdue.map(({ point_id }) => point_id);
    const feeds = await Feeds.of(site, pointIds);
    const byId = new Map((await site.findMany(points, pointIds)).map((one) => [one.id, one]));
    const arrivals = overdue.flatMap(({ point_id, source_id, ...reading }) => {
      const point = byId.get(point_id);
      const feed = feeds.open(point_id, source_id);
      return point ? { ...reading, point, feed, newestBefore: reading.at } : [];
    });
    await judgeReadings(site, arrivals);
    feeds.save();
  });
}
