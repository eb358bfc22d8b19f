import type { Span } from '@icm/domain/reports/range';
import { daysBetween, siteDateOf } from '@icm/domain/time/site-time';
import { sql, type RawBuilder } from 'kysely';

export const finishedAt = sql`coalesce(closed_at, cancelled_at)`;

/** Whether a work order had been made, and not yet closed or cancelled, by the end of the span. */
export const wasUnfinished = ({ through }: Span) => sql`
  created_at <= ${through} and (${finishedAt} is null or ${finishedAt} > ${through})`;

/**
 * Counts whole days on the site's calendar from a time to the end of the span. It is not done in SQL,
 * because PostgreSQL lacks some names of time zones and reads others differently.
 */
export function dayCounter({ through, timezone }: Span) {
  const lastDate = siteDateOf(through, timezone);
  return (since: string) => daysBetween(siteDateOf(since, timezone), lastDate);
}

/** Selects from `jobs`, as "job", with the names of each one's asset and assignee. */
export const selectNamed = (columns: RawBuilder<unknown>, jobs: RawBuilder<unknown>) => sql`
  select job.title, job.asset_id, assets.name as asset, assets.tag, job.priority,
    users.display_name as assignee, ${columns}
  from (${jobs}) as job
  join assets on assets.site_id = job.site_id and assets.id = job.asset_id
  left join users on users.site_id = job.site_id and users.id = job.assignee_id`;
