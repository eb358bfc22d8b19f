import { actionNames } from '@icm/domain/audit/acts';
import { searchAuditLog, type AuditEntry } from '@icm/domain/audit/audit-log';
import { toInstant } from '@icm/domain/time/durations';
import { addDays, startOfSiteDate } from '@icm/domain/time/site-time';
import { sql, type RawBuilder } from 'kysely';
import type { FeatureFactory } from '../../feature';
import { onQuery } from '../../http/handlers';
import { newestFirst } from '../../sync/newest-first';

/** A word matches the action, the record, a field, a value, the person, or a point's asset. */
function mentions(siteId: string, word: string) {
  const has = (text: RawBuilder<unknown>) => sql`strpos(lower(${text}), lower(${word})) > 0`;
  const namedActions = Object.entries(actionNames).flatMap(([action, name]) =>
    name.toLowerCase().includes(word.toLowerCase()) ? action : [],
  );
  return sql<boolean>`(
    ${has(sql`concat_ws(' ', action, record_name, changes, overruled)`)}
    or action = any(${namedActions}::text[])
    or user_id in (select id from users where site_id = ${siteId} and ${has(sql`display_name`)})
    or record_id in (
      select points.id from points
      join assets on assets.site_id = points.site_id and assets.id = points.asset_id
      where points.site_id = ${siteId} and ${has(sql`concat_ws(' ', assets.name, assets.tag)`)}))`;
}

export const auditFeature: FeatureFactory = () => ({
  routes: [
    onQuery(searchAuditLog, async (site, { search = '', user_id, record_id, until, ...page }) => {
      let query = site.selectFrom('audit_log').selectAll();
      for (const word of search.split(/\s+/).filter(Boolean))
        query = query.where(mentions(site.id, word));
      if (user_id) query = query.where('user_id', '=', user_id);
      if (record_id) query = query.where('record_id', '=', record_id);
      if (until)
        query = query.where(
          'at',
          '<',
          toInstant(startOfSiteDate(addDays(until, 1), await site.timezone())),
        );

      return newestFirst(site, sql<AuditEntry>`${query}`, 'at', page);
    }),
  ],
});
