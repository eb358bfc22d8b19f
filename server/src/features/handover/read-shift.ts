import { alerts } from '@icm/domain/alerts/alert';
import type { Collection, SiteRecord } from '@icm/domain/api/collection';
import { assets } from '@icm/domain/assets/asset';
import { handovers } from '@icm/domain/handover/handover';
import { recentMs, shiftOf } from '@icm/domain/handover/rules';
import { lookBackTo, summarise, type PlantRecords } from '@icm/domain/handover/summarise';
import { points } from '@icm/domain/points/point';
import { rounds } from '@icm/domain/rounds/round';
import { routes } from '@icm/domain/routes/route';
import { submissions } from '@icm/domain/submissions/submission';
import { toInstant } from '@icm/domain/time/durations';
import { workOrders } from '@icm/domain/work-orders/work-order';
import { sql } from 'kysely';
import type { SiteReader } from '../../db/site-reader';
import { closesFrom } from '../round-schedules/windows';

export const isRecentSql = (now: number) => sql`created_at > ${toInstant(now - recentMs)}`;

async function lookUp<Row extends SiteRecord, Field extends string>(
  site: SiteReader,
  collection: Collection<Row>,
  referrers: Record<NoInfer<Field>, string>[],
  field: Field,
) {
  const ids = referrers.map((referrer) => referrer[field]);
  const byId = new Map((await site.findMany(collection, ids)).map((row) => [row.id, row]));
  return (id: string) => byId.get(id);
}

async function readRecords(site: SiteReader, from: string, until: string): Promise<PlantRecords> {
  const found = {
    alerts: await site.where(alerts, sql`cleared_at is null or acked_at is null`),
    rounds: await site.where(
      rounds,
      sql`status <> 'submitted' and due_at <= ${until} and ${closesFrom(from)}`,
    ),
    submissions: await site.where(submissions, sql`submitted_at >= ${from} and exceptions <> '{}'`),
    workOrders: await site.where(workOrders, sql`is_request and created_at >= ${from}`),
  };
  return {
    ...found,
    assetOf: await lookUp(site, assets, [...found.alerts, ...found.workOrders], 'asset_id'),
    pointOf: await lookUp(site, points, found.alerts, 'point_id'),
    routeOf: await lookUp(site, routes, found.rounds, 'route_id'),
  };
}

/** What a device would show this person now, for callers that have no device. */
export async function readShift(site: SiteReader, userId: string) {
  const now = Date.parse(site.now);
  const shift = shiftOf(await site.where(handovers, isRecentSql(now)), userId, now);
  const records = await readRecords(site, lookBackTo(shift), shift.until);
  return { since: shift.since, summary: summarise(records, shift) };
}
