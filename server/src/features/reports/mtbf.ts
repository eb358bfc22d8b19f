import { assets } from '@icm/domain/assets/asset';
import { listFailures, mtbf, type Failure, type MtbfRow } from '@icm/domain/reports/mtbf';
import type { Span } from '@icm/domain/reports/range';
import { ratio, roundTo, sumsOf } from '@icm/domain/reports/report';
import { hour } from '@icm/domain/time/durations';
import { sql } from 'kysely';
import type { SiteReader } from '../../db/site-reader';
import { onQuery } from '../../http/handlers';
import { newestFirst } from '../../sync/newest-first';
import { hoursOfAssets, type AssetHours } from './asset-hours';
import { onReport, spanAt } from './on-report';

const isFailure = sql`kind = 'corrective'`;
const stoppedAt = sql`
  case when ${isFailure} then coalesce(failed_at, created_at) else closed_at end`;

/** Orders that stopped their asset within the span, for a failure or for planned work. */
const stoppages = (site: SiteReader, { start, end }: Span) => sql`
  work_orders where site_id = ${site.id} and downtime_min > 0 and status <> 'cancelled'
    and ${stoppedAt} >= ${start} and ${stoppedAt} < ${end}`;

interface Repairs {
  failures: number;
  repair_min: number;
}

type Stops = Repairs & { stopped_min: number };
const noStops: Stops = { failures: 0, repair_min: 0, stopped_min: 0 };

const stopsOfAssets = (site: SiteReader, span: Span) =>
  site.query(sql<Stops & { asset_id: string }>`
    select asset_id, count(*) filter (where ${isFailure}) as failures,
      coalesce(sum(downtime_min) filter (where ${isFailure}), 0) as repair_min,
      sum(downtime_min) as stopped_min
    from ${stoppages(site, span)} group by asset_id`);

const repairFigures = ({ failures, repair_min }: Repairs) => ({
  failures,
  downtime_hours: roundTo(2, repair_min / 60),
  mttr_hours: ratio(repair_min / 60, failures, 2),
});

function rowOf({ id, name, tag, logged }: AssetHours, stops: Stops, spanHours: number): MtbfRow {
  const hours = logged ?? Math.max(0, spanHours - stops.stopped_min / 60);
  return {
    asset_id: id,
    asset: name,
    tag,
    mtbf_hours: ratio(hours, stops.failures, 2),
    operating_hours: roundTo(2, hours),
    hours_basis: logged === null ? 'calendar' : 'run_hours',
    ...repairFigures(stops),
  };
}

const worstFirst = (a: MtbfRow, b: MtbfRow) =>
  (a.mtbf_hours ?? Infinity) - (b.mtbf_hours ?? Infinity) || b.downtime_hours - a.downtime_hours;

export const mtbfRoutes = [
  onReport(mtbf, async (site, span) => {
    const spanHours = (Date.parse(span.asOf) - Date.parse(span.start)) / hour;
    // Joined here, since the planner cannot estimate `stoppedAt` and might join row by row.
    const stops = await stopsOfAssets(site, span);
    const stopsOf = new Map(stops.map((its) => [its.asset_id, its]));
    const rows = (await hoursOfAssets(site, span))
      .filter(({ id, is_machine }) => is_machine || stopsOf.get(id)?.failures)
      .map((asset) => rowOf(asset, stopsOf.get(asset.id) ?? noStops, spanHours));
    const failed = stops.filter(({ failures }) => failures > 0);
    return {
      rows: rows.sort(worstFirst),
      totals: {
        ...repairFigures(sumsOf(failed, ['failures', 'repair_min'])),
        failed_assets: failed.length,
      },
    };
  }),

  onQuery(listFailures, async (site, query) => {
    await site.get(assets, query.asset_id, 'asset_id');
    const failures = sql<Failure>`
      select id, number, title, failure_mode, downtime_min, ${stoppedAt} as failed_at
      from ${stoppages(site, await spanAt(site, query))}
        and ${isFailure} and asset_id = ${query.asset_id}`;
    return newestFirst(site, failures, 'failed_at', query);
  }),
];
