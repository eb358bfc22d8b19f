import { noticesAbout, type NamedAlert } from '@icm/domain/alert-notices/wording';
import { alerts } from '@icm/domain/alerts/alert';
import { mustNotify } from '@icm/domain/alerts/status';
import { minute, toInstant } from '@icm/domain/time/durations';
import { sql } from 'kysely';
import { observe } from '../../db/observer';
import type { SiteWriter } from '../../db/site-writer';
import { lastPosition, queueNoticesAfter } from '../notifications/queue-notices';
import { namedAlerts } from './named-alerts';

/** After this many notices of one severity in a minute, its alerts wait for the next sweep. */
const floodPerMinute = 10;

/** Answers with the alerts that no flood holds back. Alarms and held alerts are noted to follow up. */
const noteNews = (site: SiteWriter, ids: string[]) =>
  site.query(sql<NamedAlert>`
    with floods as (
      select category from notices
      where site_id = ${site.id} and created_at > ${toInstant(Date.parse(site.now) - minute)}
        and data -> 'open_min' is null
      group by category having count(*) >= ${floodPerMinute}
    ), news as (
      select *, severity in (select category from floods) as is_held
      from ${namedAlerts(site.id)} where id = any(${ids}::uuid[])
    ), noted as (
      insert into alert_notices (site_id, alert_id, is_held, reminded_after_min)
      select site_id, id, is_held, 0 from news
      where is_held or severity = 'alarm'
        or exists (select from alert_notices where site_id = ${site.id} and alert_id = news.id)
      on conflict (site_id, alert_id) do update
      set is_held = excluded.is_held, reminded_after_min = 0
    )
    select * from news where not is_held order by asset_name`);

/** This runs inside ingest's transaction, so it waits for the database once, whatever has happened. */
export const firstNotices = observe(alerts, async (site, changes) => {
  const now = Date.parse(site.now);
  const ids = changes.flatMap(({ before, after }) =>
    mustNotify(before, after, now) ? after.id : [],
  );
  if (ids.length === 0) return;

  const [toTell, position] = await Promise.all([noteNews(site, ids), lastPosition(site)]);
  queueNoticesAfter(site, position, noticesAbout(toTell));
});
