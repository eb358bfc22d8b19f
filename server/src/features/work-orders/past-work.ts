import { getWorkHistory, searchFinishedWork } from '@icm/domain/work-orders/queries';
import type { WorkOrder } from '@icm/domain/work-orders/work-order';
import { sql } from 'kysely';
import type { SiteReader } from '../../db/site-reader';
import { onQuery } from '../../http/handlers';
import { newestFirst } from '../../sync/newest-first';
import { eventsOf, getOrder } from './queries';

const mostEvents = 500;
const mostWords = 8;

export const finishedAtSql = sql<string>`coalesce(closed_at, cancelled_at)`;

function mentions(site: SiteReader, word: string) {
  const number = /^(?:wo-?)?(\d{1,9})$/.exec(word)?.[1];
  // Lower-casing by the database's locale is the slow part, and only other alphabets need it.
  const collation = sql.id(/^\p{ASCII}+$/u.test(word) ? 'C' : 'default');
  const isIn = (text: string) =>
    sql`strpos(lower(${sql.id(text)} collate ${collation}), ${word}) > 0`;
  return sql`(
    number = ${number ?? null} or ${isIn('title')} or asset_id in (
      select id from assets where site_id = ${site.id} and (${isIn('name')} or ${isIn('tag')})))`;
}

export const pastWorkRoutes = [
  onQuery(searchFinishedWork, async (site, { search = '', limit, after, ...filters }) => {
    const words = search.toLowerCase().split(/\s+/, mostWords).filter(Boolean);
    const conditions = [
      sql`${finishedAtSql} is not null`,
      ...Object.entries(filters).map(([field, value]) => sql`${sql.id(field)} = ${value}`),
      ...words.map((word) => mentions(site, word)),
    ];
    const finished = sql<WorkOrder & { finished_at: string }>`
      select *, ${finishedAtSql} as finished_at from work_orders
      where site_id = ${site.id} and ${sql.join(conditions, sql` and `)}`;
    const page = await newestFirst(site, finished, 'finished_at', { limit, after });
    return { ...page, items: page.items.map(({ finished_at, ...order }) => order) };
  }),

  onQuery(getWorkHistory, async (site, { id }) => ({
    items: await eventsOf(site, (await getOrder(site, id)).id)
      .select(['acted_at as at', 'user_id', 'action', 'changes', 'overruled'])
      .orderBy('acted_at', 'desc')
      .limit(mostEvents)
      .execute(),
  })),
];
