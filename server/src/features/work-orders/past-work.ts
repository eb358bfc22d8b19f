import { getWorkHistory, searchFinishedWork } from '@icm/domain/work-orders/queries';
import { workOrders } from '@icm/domain/work-orders/work-order';
import { sql } from 'kysely';
import type { SiteReader } from '../../db/site-reader';
import { onQuery } from '../../http/handlers';
import { newestFirst } from '../../sync/newest-first';
import { eventsOf, getOrder } from './queries';

const mostEvents = 500;
const mostWords = 8;

export const finishedAtSql = sql<string>`coalesce(closed_at, cancelled_at)`;

function mentions(site: SiteReader, word: string) {
  const number = /^(?:wo-?)?(\d{1,9})$/i.exec(word)?.[1];
  const isIn = (text: string) => sql`strpos(lower(${sql.id(text)}), lower(${word})) > 0`;
  return sql`(
    number = ${number ?? null} or ${isIn('title')} or asset_id in (
      select id from assets where site_id = ${site.id} and (${isIn('name')} or ${isIn('tag')})))`;
}

export const pastWorkRoutes = [
  onQuery(searchFinishedWork, async (site, { search = '', limit, after, ...filters }) => {
    const words = search.split(/\s+/, mostWords).filter(Boolean);
    const conditions = [
      sql`${finishedAtSql} is not null`,
      ...Object.entries(filters).map(([field, value]) => sql`${sql.id(field)} = ${value}`),
      ...words.map((word) => mentions(site, word)),
    ];
    // Asking only for ids lets the search run in the index, without reading a row that it passes over.
    const finished = sql<{ id: string; finished_at: string }>`
      select id, ${finishedAtSql} as finished_at from work_orders
      where site_id = ${site.id} and ${sql.join(conditions, sql` and `)}`;
    const { items, next } = await newestFirst(site, finished, 'finished_at', { limit, after });
    const isListed = sql`id = any(${items.map(({ id }) => id)}::uuid[])`;
    const order = sql`order by ${finishedAtSql} desc, id desc`;
    return { items: await site.where(workOrders, isListed, order), next };
  }),

  onQuery(getWorkHistory, async (site, { id }) => ({
    items: await eventsOf(site, (await getOrder(site, id)).id)
      .select(['acted_at as at', 'user_id', 'action', 'changes', 'overruled'])
      .orderBy('acted_at', 'desc')
      // Of things that were done at one moment, closing came last.
      .orderBy(sql`changes ? 'closed_at'`, 'desc')
      .limit(mostEvents)
      .execute(),
  })),
];
