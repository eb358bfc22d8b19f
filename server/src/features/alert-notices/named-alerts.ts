import { sql } from 'kysely';

/**
 * A site's alerts, each as a `NamedAlert` with its status, for a statement to select from. Names
 * are looked up by key, because a join planned just after an import can scan the whole site.
 */
export const namedAlerts = (siteId: string) => sql`(
  select site_id, id, severity, value, "limit", side, delayed, message, cleared_at,
    acked_at, shelved_until, revised_at,
    (select name from assets where site_id = ${siteId} and id = alerts.asset_id) as asset_name,
    (select name from points where site_id = ${siteId} and id = alerts.point_id) as point_name,
    (select unit from points where site_id = ${siteId} and id = alerts.point_id)
  from alerts where site_id = ${siteId}
) as alerts`;
