import { hoursRun, type LogEntry } from '@icm/domain/reports/hours-run';
import type { Span } from '@icm/domain/reports/range';
import { sql } from 'kysely';
import type { SiteReader } from '../../db/site-reader';
import { epochMs } from './periods';

export interface AssetHours {
  id: string;
  name: string;
  tag: string;
  /** False for what is deleted, and for areas and units, which only hold other assets. */
  is_machine: boolean;
  /** Null if the run-hours log says nothing about the span. */
  logged: number | null;
}

type Entries = Record<'before_start' | 'after_start' | 'before_end' | 'after_end', LogEntry | null>;

function nearestEntry(side: '<' | '<=' | '>=' | '>', time: string, isNeeded = sql`true`) {
  const direction = sql.raw(side.startsWith('<') ? 'desc' : 'asc');
  return sql`(
    select json_build_array(${epochMs(sql`at`)}, hours) from run_hours_log log
    where ${isNeeded} and log.site_id = assets.site_id and log.asset_id = assets.id
      and voided_by is null and at ${sql.raw(side)} ${time}
    order by at ${direction}, hours ${direction} limit 1)`;
}

/** A machine can have parts beneath it too, but then something is measured on the machine itself. */
const isMachine = (site: SiteReader) => sql`
  deleted_at is null and lower(coalesce(type, '')) not in ('area', 'unit') and (
    run_hours is not null
    or not exists (
      select from assets as inside
      where site_id = ${site.id} and parent_id = assets.id and deleted_at is null)
    or (
      select true from points
      where site_id = ${site.id} and asset_id = assets.id and deleted_at is null limit 1) is true)`;

/** Every asset, by tag, with the hours that it ran within the span. */
export async function hoursOfAssets(site: SiteReader, span: Span): Promise<AssetHours[]> {
  // A log that ends before the span needs no more look-ups, and they are most of the work.
  const reachesSpan = sql`after_start is not null`;
  const hasEnded = sql.lit(span.through < site.now);
  const found = await site.query(sql<Omit<AssetHours, 'logged'> & Entries>`
    select id, name, tag, ${isMachine(site)} as is_machine, after_start,
      ${nearestEntry('<', span.start, reachesSpan)} as before_start,
      ${nearestEntry('<=', span.through, reachesSpan)} as before_end,
      ${nearestEntry('>', span.through, sql`${reachesSpan} and ${hasEnded}`)} as after_end
    from assets left join lateral ${nearestEntry('>=', span.start)} as first (after_start) on true
    where site_id = ${site.id} order by tag`);

  const [start, end] = [Date.parse(span.start), Date.parse(span.asOf)];
  return found.map((row) => ({
    id: row.id,
    name: row.name,
    tag: row.tag,
    is_machine: row.is_machine,
    logged: hoursRun(
      { time: start, before: row.before_start, after: row.after_start },
      { time: end, before: row.before_end, after: row.after_end },
    ),
  }));
}
