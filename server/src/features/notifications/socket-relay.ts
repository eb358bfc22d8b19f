import { isDeepStrictEqual } from 'node:util';
import { nothing } from '@icm/domain/api/fields';
import { groupBy } from '@icm/domain/lists/group-by';
import { longestBacklog } from '@icm/domain/notifications/notice';
import { signal } from '@icm/domain/sync/signals';
import { users } from '@icm/domain/users/user';
import { accessChanged } from '../../auth/callers';
import { observe } from '../../db/observer';
import type { SiteReader } from '../../db/site-reader';
import { Reruns } from '../../jobs/reruns';
import type { Services } from '../../services';
import { socketPushSender, socketToken } from '../../services/socket-push-sender';
import type { Connection } from '../../sync/sockets';
import { forSending, isForDevice } from './audience';
import { findDevices, type Device } from './devices';
import { lastPosition, noticesQueued, type StoredNotice } from './queue-notices';

/** Bounds the work for a device that has been away for weeks. */
const mostNoticesRead = 50 * longestBacklog;

const mutingChanged = signal('muting-changed', nothing);

export const mutingObserver = observe(users, (site, changes) => {
  const hasChanged = changes.some(
    ({ before, after }) =>
      !isDeepStrictEqual(before?.settings.muted_categories, after.settings.muted_categories),
  );
  if (hasChanged) site.journal.signal(mutingChanged, {});
  return Promise.resolve();
});

/** A site's connected devices, which have all been sent their notices up to a position. */
interface CaughtUp {
  position: number;
  devices: Device[];
}

/**
 * Pushes notices to the devices that are connected to this process. While they are all caught up,
 * the next notice goes straight from its signal to their sockets. Anything else makes the relay read
 * the database: a gap in the positions, a device that joins, a change of access or of muting.
 */
export class SocketRelay {
  private readonly sentUpTo = new WeakMap<Connection, number>();
  /** A site is absent while it is being read, so that what happens meanwhile leads to another read. */
  private readonly caughtUp = new Map<string, CaughtUp>();
  private readonly reads: Reruns;

  constructor(private readonly services: Services) {
    this.reads = new Reruns((err) => services.log.warn({ err }, 'Pushing notices failed'));
  }

  start() {
    const { bus, sockets } = this.services;
    bus.on(noticesQueued, (notices, siteId) => this.passOn(siteId, notices));
    bus.on(mutingChanged, (_data, siteId) => this.catchUp(siteId));
    bus.on(accessChanged, (_data, siteId) => this.catchUp(siteId));
    sockets.onJoin(({ user }) => this.catchUp(user.site_id));
  }

  stop() {
    return this.reads.idle();
  }

  private passOn(siteId: string, notices: StoredNotice[]) {
    const site = this.caughtUp.get(siteId);
    if (!site || notices[0]?.position !== site.position + 1) return this.catchUp(siteId);
    site.position += notices.length;
    this.send(notices, site, this.services.sockets.of(siteId));
  }

  private catchUp(siteId: string) {
    const { database, sockets } = this.services;
    this.reads.request(siteId, async () => {
      this.caughtUp.delete(siteId);
      const connections = sockets.of(siteId);
      if (connections.length === 0) return;
      try {
        const sendBacklog = (site: SiteReader) => this.sendBacklog(site, connections);
        this.caughtUp.set(siteId, await database.site(siteId).read(sendBacklog));
      } catch (error) {
        // Connecting again is what makes a device's notices come again.
        connections.forEach(({ socket }) => socket.terminate());
        throw error;
      }
    });
  }

  private async sendBacklog(site: SiteReader, connections: Connection[]): Promise<CaughtUp> {
    const sessionIds = connections.map(({ sessionId }) => sessionId);
    const [position, devices] = await Promise.all([
      lastPosition(site),
      findDevices(site, sessionIds),
    ]);
    const positionOf = this.positionsOf(connections);
    const behind = devices.filter((device) => positionOf(device) < position);
    const [earliest] = behind.map(({ since }) => since).sort();
    const newestFirst = earliest
      ? await site
          .selectFrom('notices')
          .selectAll()
          .where('position', '>', Math.min(...behind.map(positionOf)))
          .where('created_at', '>=', earliest)
          .orderBy('position', 'desc')
          .limit(mostNoticesRead)
          .execute()
      : [];
    this.send(newestFirst.reverse(), { position, devices: behind }, connections);
    return { position, devices };
  }

  /** A device can have several connections, one for each tab. It is as far on as the hindmost. */
  private positionsOf(connections: Connection[]) {
    const bySession = groupBy(connections, ({ sessionId }) => sessionId);
    return ({ session_id, confirmed_position }: Device) => {
      const sent = (bySession.get(session_id) ?? []).map((own) => this.sentUpTo.get(own) ?? 0);
      return Math.max(confirmed_position, Math.min(...sent));
    };
  }

  private send(notices: StoredNotice[], { position, devices }: CaughtUp, to: Connection[]) {
    const positionOf = this.positionsOf(to);
    const messages = devices.flatMap((device) => {
      const reached = positionOf(device);
      return notices
        .filter((notice) => notice.position > reached && isForDevice(notice, device))
        .slice(-longestBacklog)
        .map((notice) => ({ token: socketToken(device.session_id), notice: forSending(notice) }));
    });
    void socketPushSender(to).send(messages);
    to.forEach((connection) => this.sentUpTo.set(connection, position));
  }
}
