import { sql } from 'kysely';

/** A site's alerts, each with the fields of a `NamedAlert`, for a statement to select from. */
export const namedAlerts = (siteId: string) => sql`(
  select alerts.*, assets.name as asset_name, points.name as point_name, points.unit
  from alerts
  join assets on assets.site_id = alerts.site_id and assets.id = alerts.asset_id
  join points on points.site_id = alerts.site_id and points.id = alerts.point_id
  where alerts.site_id = ${siteId}
) as alerts`;
