import type { Sample } from '@icm/domain/readings/reading';
import { signal } from '@icm/domain/sync/signals';
import { z } from 'zod';
import type { SiteWriter } from '../../db/site-writer';
import { currentSerial } from './changes';
import { emptyFeed, feedSaving, readFeeds } from './feed-store';
import type { Feed } from './tables';

/** A sensor's feed has the sensor's id as its source. These are the other two sources. */
export const manualSource = '00000000-0000-0000-0000-000000000001';
export const importSource = '00000000-0000-0000-0000-000000000002';

export const feedsMoved = signal('feeds-moved', z.object({ serial: z.int() }));

/** Feeds as they stood at a serial. No feed changes unless the site's serial moves. */
export interface KnownFeeds {
  serial: number;
  byPoint: Map<string, Feed[]>;
}

/** The feeds of some points, read under the site's lock, changed in memory and saved together. */
export class Feeds {
  private readonly byPoint: Map<string, Feed[]>;
  private readonly changed = new Set<Feed>();
  private readonly historyChangedFrom = new Map<string, number>();

  /** Takes over what is `known` at the site's present `serial`, and changes it in place. */
  constructor(
    private readonly site: SiteWriter,
    private readonly serial: number,
    known?: KnownFeeds,
  ) {
    this.byPoint = known?.serial === serial ? known.byPoint : new Map<string, Feed[]>();
  }

  static async of(site: SiteWriter, pointIds: string[]) {
    const [serial, byPoint] = await Promise.all([currentSerial(site), readFeeds(site, pointIds)]);
    return new Feeds(site, serial, { serial, byPoint });
  }

  async load(pointIds: string[]) {
    const unread = pointIds.filter((id) => !this.byPoint.has(id));
    if (unread.length === 0) return;
    const found = await readFeeds(this.site, unread);
    for (const id of unread) this.byPoint.set(id, found.get(id) ?? []);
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

  /** `advance` for a reading that waits to be packed. */
  advanceUnpacked(feed: Feed, sample: Sample): number {
    feed.unpacked_from = Math.min(feed.unpacked_from ?? sample.at, sample.at);
    return this.advance(feed, sample);
  }

  noteHistoryChange(pointId: string, at: number) {
    this.historyChangedFrom.set(pointId, Math.min(this.historyChangedFrom.get(pointId) ?? at, at));
  }

  /** Returns the feeds as they will stand once the write has committed. */
  save(): KnownFeeds {
    const { site, byPoint, changed } = this;
    if (changed.size === 0) return { serial: this.serial, byPoint };
    const serial = this.serial + 1;
    site.send(feedSaving(site, [...changed], this.historyChangedFrom));
    site.journal.signal(feedsMoved, { serial });
    return { serial, byPoint };
  }
}
