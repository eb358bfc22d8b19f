import { getWorkHistory, searchFinishedWork } from '@icm/domain/work-orders/queries';
import { workOrders } from '@icm/domain/work-orders/work-order';
import { sql } from 'kysely';
import type { SiteReader } from '../../db/site-reader';
import { onQuery } from '../../http/handlers';
import { pagePosition } from '../../sync/collection-routes';
import { eventsOf, getOrder } from './queries';

const mostEvents = 500;
const mostWords = 8;

export const finishedAtSql = sql<string>`coalesce(closed_at, cancelled_at)`;

function mentions(site: SiteReader, word: string) {
  const number = /^(?:wo-?)?(\d{1,9})$/.exec(word)?.[1];
  return sql`(
    number = ${number ?? null} or strpos(lower(title), ${word}) > 0 or asset_id in (
      select id from assets
      where site_id = ${site.id} and strpos(lower(name || ' ' || tag), ${word}) > 0))`;
}

export const pastWorkRoutes = [
  onQuery(searchFinishedWork, async (site, { search = '', limit, after, ...filters }) => {
    const words = search.toLowerCase().split(/\s+/, mostWords).filter(Boolean);
    const conditions = [
      sql`${finishedAtSql} is not null`,
      ...Object.entries(filters).map(([field, value]) => sql`${sql.id(field)} = ${value}`),
      ...words.map((word) => mentions(site, word)),
    ];
    if (after) {
      conditions.push(sql`(${finishedAtSql}, id) < (${sql.join(pagePosition.decode(after))})`);
    }
    const found = await site.where(
      workOrders,
      sql.join(conditions, sql` and `),
      sql`order by ${finishedAtSql} desc, id desc limit ${limit + 1}`,
    );
    const last = found.length > limit ? found[limit - 1] : undefined;
    return {
      items: found.slice(0, limit),
      next: last ? pagePosition.encode([last.closed_at ?? last.cancelled_at ?? '', last.id]) : null,
    };
  }),

  onQuery(getWorkHistory, async (site, { id }) => ({
    items: await eventsOf(site, (await getOrder(site, id)).id)
      .select(['acted_at as at', 'user_id', 'action', 'changes', 'overruled'])
      .orderBy('acted_at', 'desc')
      .limit(mostEvents)
      .execute(),
  })),
];
