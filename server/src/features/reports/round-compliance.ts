import { groupBy } from '@icm/domain/lists/group-by';
import type { Span } from '@icm/domain/reports/range';
import { sumsOf } from '@icm/domain/reports/report';
import {
  listJudgedRounds,
  outcomeSchema,
  roundCompliance,
  roundCountsSchema,
  withCompliance,
  type ComplianceRow,
  type JudgedRound,
  type RoundCounts,
} from '@icm/domain/reports/round-compliance';
import { routes } from '@icm/domain/routes/route';
import { compareText } from '@icm/domain/text/search';
import { sql } from 'kysely';
import type { SiteReader } from '../../db/site-reader';
import { onQuery } from '../../http/handlers';
import { newestFirst } from '../../sync/newest-first';
import { onReport, spanAt } from './on-report';
import { countEach, periodOf, sumsByPeriod, type InPeriod } from './periods';

const closesAt = sql`due_at + due_window_min * interval '1 minute'`;

/** Judged by the clock, since the stored status becomes "missed" only at the next sweep. */
const judgedRounds = (site: SiteReader, { start, end }: Span) => sql`(
  select *, case
      when status = 'submitted' then case when late then 'late' else 'on_time' end
      when status = 'cancelled' and cancelled_at <= ${closesAt} then 'cancelled'
      when ${closesAt} < ${site.now} then 'missed'
      else 'open'
    end as outcome
  from rounds
  where site_id = ${site.id} and due_at >= ${start} and due_at < ${end}
    and schedule_id is not null and deleted_at is null
) as judged`;

const figuresOf = (counts: RoundCounts[]) =>
  withCompliance(sumsOf(counts, roundCountsSchema.keyof().options));

const worstFirst = (a: ComplianceRow, b: ComplianceRow) =>
  (a.compliance_pct ?? Infinity) - (b.compliance_pct ?? Infinity) || compareText(a.route, b.route);

export const complianceRoutes = [
  onReport(roundCompliance, async (site, span) => {
    const counts = await site.query(sql<RoundCounts & InPeriod & { route_id: string }>`
      select route_id, ${periodOf(sql`due_at`, span)} as period,
        ${countEach('outcome', outcomeSchema.options)},
        count(*) filter (where early) as early,
        sum(skipped_count) as skipped_stops, sum(carried_count) as carried_values
      from ${judgedRounds(site, span)} group by 1, 2`);
    const byRoute = groupBy(counts, ({ route_id }) => route_id);
    const names = await site.selectFrom('routes').select(['id', 'name']).execute();
    const rows = names.flatMap(({ id, name }) => {
      const its = byRoute.get(id);
      return its ? [{ route_id: id, route: name, ...figuresOf(its) }] : [];
    });
    return {
      rows: rows.sort(worstFirst),
      totals: figuresOf(counts),
      periods: sumsByPeriod(span, counts, ['on_time', 'late', 'missed']),
    };
  }),

  onQuery(listJudgedRounds, async (site, query) => {
    await site.get(routes, query.route_id, 'route_id');
    const rounds = sql<JudgedRound>`
      select id, due_at, outcome, assignee_id, submission_id, submitted_by
      from ${judgedRounds(site, await spanAt(site, query))}
      where route_id = ${query.route_id} and outcome = coalesce(${query.outcome ?? null}, outcome)`;
    return newestFirst(site, rounds, 'due_at', query);
  }),
];
