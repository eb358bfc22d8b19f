import { severitySchema, type Severity } from '@icm/domain/alerts/alert';
import { points } from '@icm/domain/points/point';
import {
  alertCounts,
  listCountedAlerts,
  mostListed,
  standingAfterHours,
  standingAlertSchema,
  worstPointCount,
  type AlertCountRow,
  type CountedAlert,
  type StandingAlert,
} from '@icm/domain/reports/alert-counts';
import { chatterIn, floodsIn } from '@icm/domain/reports/bursts';
import type { Span } from '@icm/domain/reports/range';
import { ratio, roundTo, sumsOf } from '@icm/domain/reports/report';
import { minute, toInstant } from '@icm/domain/time/durations';
import { sql } from 'kysely';
import type { SiteReader } from '../../db/site-reader';
import { onQuery } from '../../http/handlers';
import { newestFirst } from '../../sync/newest-first';
import { onReport, spanAt } from './on-report';
import { countEach, epochMs, periodOf, sumsByPeriod, type InPeriod } from './periods';

const severities = severitySchema.options;

const raisedAlerts = (site: SiteReader, { start, end }: Span) => sql`
  alerts where site_id = ${site.id} and raised_at >= ${start} and raised_at < ${end}`;

const placeNames = sql`assets.name as asset, assets.tag, points.name as point`;
const joinPlace = (site: SiteReader) => sql`
  join points on points.site_id = ${site.id} and points.id = point_id
  join assets on assets.site_id = ${site.id} and assets.id = points.asset_id`;

const countsByPoint = (site: SiteReader, span: Span) =>
  site.query(sql<Omit<AlertCountRow, 'share_pct' | 'chattering'> & { times: number[] }>`
    select points.asset_id, ${placeNames}, counted.* from (
      select point_id, count(*) as total, ${countEach('severity', severities)},
        to_json(array_agg(${epochMs(sql`raised_at`)})) as times
      from ${raisedAlerts(site, span)} group by point_id
    ) as counted ${joinPlace(site)}
    order by total desc, alarm desc, tag, point`);

const countsByPeriod = (site: SiteReader, span: Span) =>
  site.query(sql<InPeriod & Record<Severity, number>>`
    select ${periodOf(sql`raised_at`, span)} as period, ${countEach('severity', severities)}
    from ${raisedAlerts(site, span)} group by 1`);

/** Alerts that stood too long at some time in the span, whenever they were raised. */
async function standingAlerts(site: SiteReader, { start, asOf }: Span) {
  const until = sql`least(cleared_at, ${asOf})`;
  const hours = sql`date_part('epoch', ${until} - raised_at) / 3600`;
  const listed = await site.query(sql<StandingAlert & { count: number }>`
    select longest.*, ${placeNames} from (
      select id, point_id, severity, raised_at, cleared_at, count(*) over (),
        round((${hours})::numeric, 1) as hours
      from alerts
      where site_id = ${site.id} and ${until} > ${start} and ${hours} > ${standingAfterHours}
      order by hours desc, id limit ${mostListed}
    ) as longest ${joinPlace(site)}
    order by hours desc, longest.id`);
  return { count: listed[0]?.count ?? 0, longest: standingAlertSchema.array().parse(listed) };
}

const ascending = (times: number[]) => new Float64Array(times).sort();

export const alertCountRoutes = [
  onReport(alertCounts, async (site, span) => {
    const counted = await countsByPoint(site, span);
    const sums = sumsOf(counted, ['total', ...severities]);
    const rows = counted.map(({ times, ...row }) => ({
      ...row,
      share_pct: roundTo(1, (100 * row.total) / sums.total),
      chattering: chatterIn(ascending(times)).length,
    }));
    const floods = floodsIn(ascending(counted.flatMap(({ times }) => times)));
    const standing = await standingAlerts(site, span);
    const elapsed = Date.parse(span.asOf) - Date.parse(span.start);
    return {
      rows,
      totals: {
        ...sums,
        rate_per_10_min: ratio(sums.total, elapsed / (10 * minute), 4),
        floods: floods.length,
        chattering_points: rows.filter(({ chattering }) => chattering > 0).length,
        standing: standing.count,
      },
      periods: sumsByPeriod(span, await countsByPeriod(site, span), severities),
      worst_points: rows.slice(0, worstPointCount),
      floods: floods
        .sort((a, b) => b.count - a.count)
        .slice(0, mostListed)
        .map(({ first, last, count }) => ({
          began_at: toInstant(first),
          ended_at: toInstant(last),
          count,
        })),
      standing: standing.longest,
    };
  }),

  onQuery(listCountedAlerts, async (site, query) => {
    const span = await spanAt(site, query);
    const { point_id, began_at = span.start, ended_at = span.end } = query;
    if (point_id) await site.get(points, point_id, 'point_id');
    const alerts = sql<CountedAlert>`
      select raised.id, severity, raised_at, cleared_at, ${placeNames} from (
        select * from ${raisedAlerts(site, span)} and raised_at between ${began_at} and ${ended_at}
          and ${point_id ? sql`point_id = ${point_id}` : sql`true`}
      ) as raised ${joinPlace(site)}`;
    return newestFirst(site, alerts, 'raised_at', query);
  }),
];
