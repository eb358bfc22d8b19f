import { groupBy } from '@icm/domain/lists/group-by';
import { sql, type RawBuilder } from 'kysely';
import type { SiteReader } from '../../db/site-reader';
import { doubles, uuids } from './binary-arrays';
import { serialMove } from './changes';
import type { Feed } from './tables';

export const emptyFeed = (point_id: string, source_id: string): Feed => ({
  point_id,
  source_id,
  last_error: null,
  at: null,
  value: null,
  unpacked_from: null,
  last_seen: null,
  breach_since: null,
  breach_heard_at: null,
  wrong_at: null,
  wrong_value: null,
  restamped_at: null,
  battery_pct: null,
  rssi: null,
});

type NumberField = Exclude<keyof Feed, 'point_id' | 'source_id' | 'last_error'>;
const fields = Object.keys(emptyFeed('', ''));
const stateFields = fields.filter((field) => !field.endsWith('_id'));
const numberFields = stateFields.filter((field) => field !== 'last_error') as NumberField[];
const columns = sql.raw(fields.join());
const assignments = sql.raw(stateFields.map((field) => `${field} = excluded.${field}`).join());

export async function readFeeds(site: SiteReader, pointIds: string[]) {
  const rows = await site.query(sql<Feed>`
    select ${columns} from unnest(${uuids([...new Set(pointIds)])}) as id, lateral (
      select ${columns} from feeds where site_id = ${site.id} and point_id = id offset 0
    ) as feed`);
  return groupBy(rows, (feed) => feed.point_id);
}

/** One field of the feeds, for a select list. Several are nearly always null. */
function columnOf<Field extends keyof Feed>(
  feeds: Feed[],
  field: Field,
  asArray: (values: Feed[Field][]) => RawBuilder<unknown>,
) {
  const values = feeds.map((feed) => feed[field]);
  return values.some((value) => value !== null) ? sql`unnest(${asArray(values)})` : sql`null`;
}

/** Saves feeds, and the times from which points' histories changed, under the next serial. */
export function feedSaving(site: SiteReader, feeds: Feed[], changedFrom: Map<string, number>) {
  const values = [
    columnOf(feeds, 'point_id', uuids),
    columnOf(feeds, 'source_id', uuids),
    columnOf(feeds, 'last_error', (errors) => sql`${errors}::text[]`),
    ...numberFields.map((field) => columnOf(feeds, field, doubles)),
  ];
  return sql`
    with moved as (${serialMove(site)} returning serial), saved as (
      insert into feeds (site_id, serial, ${columns})
      select ${site.id}, serial, ${sql.join(values)} from moved
      on conflict (site_id, point_id, source_id)
      do update set serial = excluded.serial, ${assignments}
    )
    insert into history_changes (site_id, serial, point_id, changed_from)
    select ${site.id}, serial, unnest(${uuids([...changedFrom.keys()])}),
      unnest(${doubles([...changedFrom.values()])})
    from moved`;
}
