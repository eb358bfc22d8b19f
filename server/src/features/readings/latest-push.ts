import { setTimeout as wait } from 'node:timers/promises';
import { latestPushed, watchPoints } from '@icm/domain/readings/latest';
import { sql } from 'kysely';
import type { SiteReader } from '../../db/site-reader';
import type { Services } from '../../services';
import type { Connection } from '../../sync/sockets';
import { feedsMoved } from './feeds';
import { feedsByPoint, latestOf, type ShownFeed } from './latest';

/** This paces the network, not the plant, so it does not follow the injected clock. */
const pauseBetweenPushesMs = 500;
/** Beyond this, sending every change to every device would crowd out the alarms. */
const mostPointsForEveryone = 100;

/** Pushes latest values, whichever process stored them, to the devices connected to this one. */
export class LatestPusher {
  private readonly watched = new WeakMap<Connection, string[]>();
  private readonly firstUnpushed = new Map<string, number>();
  private readonly running = new Map<string, Promise<void>>();
  private readonly stopping = new AbortController();

  constructor(private readonly services: Services) {
    services.sockets.incoming.on(watchPoints, ({ point_ids }, connection) => {
      this.watched.set(connection, point_ids);
    });
    services.bus.on(feedsMoved, ({ serial }, siteId) => {
      if (this.stopping.signal.aborted || services.sockets.of(siteId).length === 0) return;
      if (!this.firstUnpushed.has(siteId)) this.firstUnpushed.set(siteId, serial);
      if (!this.running.has(siteId)) this.running.set(siteId, this.keepPushing(siteId));
    });
  }

  async stop() {
    this.stopping.abort();
    await Promise.all(this.running.values());
  }

  private async keepPushing(siteId: string) {
    const { database, log } = this.services;
    const { signal } = this.stopping;
    try {
      while (this.firstUnpushed.has(siteId)) {
        const serial = this.firstUnpushed.get(siteId) ?? 0;
        this.firstUnpushed.delete(siteId);
        await database.site(siteId).read((site) => this.push(site, serial));
        await wait(pauseBetweenPushesMs, null, { signal });
      }
    } catch (error) {
      // Devices also ask on a timer, so a lost push is only late.
      if (!signal.aborted) log.warn({ err: error }, 'Latest values were not pushed');
    } finally {
      this.running.delete(siteId);
    }
  }

  private async push(site: SiteReader, fromSerial: number) {
    const { sockets } = this.services;
    const moved = site.selectFrom('feeds').select('point_id').where('serial', '>=', fromSerial);
    const few = await moved.limit(mostPointsForEveryone + 1).execute();
    if (few.length <= mostPointsForEveryone) {
      const byPoint = await feedsByPoint(site, sql`${few.map((row) => row.point_id)}::uuid[]`);
      return sockets.broadcast(site.id, latestPushed, latestOf(site.now, byPoint));
    }

    const connections = sockets.of(site.id);
    const watchedBy = (connection: Connection) => this.watched.get(connection) ?? [];
    const allWatched = [...new Set(connections.flatMap(watchedBy))];
    const isWatched = sql<boolean>`point_id = any(${allWatched}::uuid[])`;
    const byPoint = await feedsByPoint(site, sql`array${moved.where(isWatched)}`);
    for (const connection of connections) {
      const own = watchedBy(connection).flatMap((pointId): [string, ShownFeed[]][] => {
        const feeds = byPoint.get(pointId);
        return feeds ? [[pointId, feeds]] : [];
      });
      if (own.length > 0) connection.send(latestPushed, latestOf(site.now, own));
    }
  }
}
