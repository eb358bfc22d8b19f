import { alerts, type Alert } from '@icm/domain/alerts/alert';
import {
  alertEventSchema,
  getAlertTimeline,
  longestTimeline,
  type AlertEvent,
} from '@icm/domain/alerts/timeline';
import { sql } from 'kysely';
import type { SiteWriter } from '../../db/site-writer';
import { onQuery } from '../../http/handlers';

export type NewEvent = Partial<AlertEvent> & Pick<AlertEvent, 'type'> & { alert_id: string };

const eventFields = alertEventSchema.keyof().options;
const eventColumns = sql.join(eventFields.map((field) => sql.id(field)));

/** An event that shows the alert's reading as it now stands. */
export function eventShowing(type: AlertEvent['type'], alert: Alert): NewEvent {
  const { id, severity, value, limit, taken_at, message } = alert;
  return { alert_id: id, type, severity, value, limit, taken_at, note: message };
}

export function addToTimelines(site: SiteWriter, events: NewEvent[]) {
  if (events.length === 0) return;
  const rows = events.map((event, index) => ({ at: site.now, position: index + 1, ...event }));
  site.send(sql`
    insert into alert_events (site_id, alert_id, ${eventColumns}, position)
    select ${site.id}, alert_id, ${eventColumns}, position + (
      select coalesce(max(position), 0) from alert_events
      where site_id = ${site.id} and alert_id = added.alert_id
    )
    from jsonb_populate_recordset(null::alert_events, ${JSON.stringify(rows)}::jsonb) as added`);
}

export const timelineRoute = onQuery(getAlertTimeline, async (site, { id }) => {
  await site.get(alerts, id);
  const newestFirst = await site
    .selectFrom('alert_events')
    .select(eventFields)
    .where('alert_id', '=', id)
    .orderBy('position', 'desc')
    .limit(longestTimeline)
    .execute();
  return { events: newestFirst.reverse() };
});
