import { alerts } from '@icm/domain/alerts/alert';
import { getAlertHistory } from '@icm/domain/alerts/history';
import { sql } from 'kysely';
import { onQuery } from '../../http/handlers';
import { pagePosition } from '../../sync/collection-routes';

export const historyRoute = onQuery(getAlertHistory, async (site, query) => {
  const { point_id, from, to, after, limit } = query;
  const conditions = [sql`true`];
  if (point_id) conditions.push(sql`point_id = ${point_id}`);
  if (from) conditions.push(sql`began_at >= ${from}`);
  if (to) conditions.push(sql`began_at <= ${to}`);
  if (after) conditions.push(sql`(began_at, id) < (${sql.join(pagePosition.decode(after))})`);

  const order = sql`order by began_at desc, id desc limit ${limit + 1}`;
  const found = await site.where(alerts, sql.join(conditions, sql` and `), order);
  const last = found.length > limit ? found[limit - 1] : undefined;
  return {
    items: found.slice(0, limit),
    next: last ? pagePosition.encode([last.began_at, last.id]) : null,
  };
});
