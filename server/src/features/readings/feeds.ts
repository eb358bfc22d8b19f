import { groupBy } from '@icm/domain/lists/group-by';
import type { PointSample, Sample } from '@icm/domain/readings/reading';
import { signal } from '@icm/domain/sync/signals';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { SiteWriter } from '../../db/site-writer';
import { doubles, uuids } from './binary-arrays';
import { insertionOf } from './recent-store';
import type { Feed } from './tables';

/** A sensor's feed has the sensor's id as its source. These are the other two sources. */
export const manualSource = '00000000-0000-0000-0000-000000000001';
export const importSource = '00000000-0000-0000-0000-000000000002';

export const feedsMoved = signal('feeds-moved', z.object({ serial: z.int() }));

const emptyFeed = (point_id: string, source_id: string): Feed => ({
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

/** One field of the feeds, for a select list. Several are nearly always null. */
function columnOf<Field extends keyof Feed>(
  feeds: Feed[],
  field: Field,
  asArray: (values: Feed[Field][]) => RawBuilder<unknown>,
) {
  const values = feeds.map((feed) => feed[field]);
  return values.some((value) => value !== null) ? sql`unnest(${asArray(values)})` : sql`null`;
}

/** The feeds of some points, read under the site's lock, changed in memory and saved together. */
export class Feeds {
  private readonly changed = new Set<Feed>();
  private readonly unstored: PointSample[] = [];
  private readonly historyChangedFrom = new Map<string, number>();

  private constructor(
    private readonly site: SiteWriter,
    private readonly byPoint: Map<string, Feed[]>,
  ) {}

  static async of(site: SiteWriter, pointIds: Iterable<string>) {
    const rows = await site.query(sql<Feed>`
      select ${columns} from unnest(${uuids([...new Set(pointIds)])}) as id, lateral (
        select ${columns} from feeds where site_id = ${site.id} and point_id = id offset 0
      ) as feed`);
    return new Feeds(
      site,
      groupBy(rows, (feed) => feed.point_id),
    );
  }

  /** A feed for the caller to change. */
  open(pointId: string, sourceId: string): Feed {
    let feeds = this.byPoint.get(pointId);
    if (!feeds) this.byPoint.set(pointId, (feeds = []));
    let feed = feeds.find(({ source_id }) => source_id === sourceId);
    if (!feed) feeds.push((feed = emptyFeed(pointId, sourceId)));
    this.changed.add(feed);
    return feed;
  }

  /** The time of a point's newest reading from any source. */
  newestAt(pointId: string): number {
    let newest = -Infinity;
    for (const { at } of this.byPoint.get(pointId) ?? []) newest = Math.max(newest, at ?? newest);
    return newest;
  }

  /** Notes a stored reading. Returns the time of the point's newest one before it came. */
  advance(feed: Feed, { at, value }: Sample): number {
    const newestBefore = this.newestAt(feed.point_id);
    if (at <= newestBefore) this.noteHistoryChange(feed.point_id, at);
    if (at >= (feed.at ?? at)) {
      feed.at = at;
      feed.value = value;
    }
    return newestBefore;
  }

  /** `advance` for a sensor reading that `save` is to store. */
  store(feed: Feed, sample: PointSample): number {
    this.unstored.push(sample);
    feed.unpacked_from = Math.min(feed.unpacked_from ?? sample.at, sample.at);
    return this.advance(feed, sample);
  }

  noteHistoryChange(pointId: string, at: number) {
    this.historyChangedFrom.set(pointId, Math.min(this.historyChangedFrom.get(pointId) ?? at, at));
  }

  async save() {
    const { site, historyChangedFrom } = this;
    const feeds = [...this.changed];
    if (feeds.length === 0) return;
    // PostgreSQL stores the readings while the feeds are being encoded.
    if (this.unstored.length > 0) site.send(insertionOf(site, this.unstored));
    const values = [
      columnOf(feeds, 'point_id', uuids),
      columnOf(feeds, 'source_id', uuids),
      columnOf(feeds, 'last_error', (errors) => sql`${errors}::text[]`),
      ...numberFields.map((field) => columnOf(feeds, field, doubles)),
    ];
    const moves = await site.query(sql<{ serial: number }>`
      with moved as (
        insert into reading_serials values (${site.id}, 1)
        on conflict (site_id) do update set serial = reading_serials.serial + 1 returning serial
      ), saved as (
        insert into feeds (site_id, serial, ${columns})
        select ${site.id}, serial, ${sql.join(values)} from moved
        on conflict (site_id, point_id, source_id)
        do update set serial = excluded.serial, ${assignments}
      ), logged as (
        insert into history_changes (site_id, serial, point_id, changed_from)
        select ${site.id}, serial, unnest(${uuids([...historyChangedFrom.keys()])}),
          unnest(${doubles([...historyChangedFrom.values()])})
        from moved
      )
      select serial from moved`);
    for (const move of moves) site.journal.signal(feedsMoved, move);
  }
}
