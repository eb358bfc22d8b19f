import { groupBy } from '@icm/domain/lists/group-by';
import { longestBacklog, pushConfirmed } from '@icm/domain/notifications/notice';
import type { SiteReader } from '../../db/site-reader';
import { Reruns } from '../../jobs/reruns';
import type { Services } from '../../services';
import { socketPushSender, socketToken } from '../../services/socket-push-sender';
import type { Connection } from '../../sync/sockets';
import { forSending, isForDevice } from './audience';
import { findDevices, saveConfirmations } from './devices';
import { noticesQueued } from './queue-notices';

/** Bounds the work for a device that has been away for weeks. */
const mostNoticesRead = 50 * longestBacklog;

/**
 * Pushes notices to the devices that are connected to this process. A device has a position among
 * its site's notices, so one notice costs two reads, and no write, however many devices hear it.
 */
export class SocketRelay {
  private readonly sentUpTo = new WeakMap<Connection, number>();
  private readonly unsaved = new Map<string, Map<string, string>>();
  private readonly turns: Reruns;

  constructor(private readonly services: Services) {
    this.turns = new Reruns((err) => services.log.warn({ err }, 'Pushing notices failed'));
  }

  start() {
    const { bus, sockets } = this.services;
    bus.on(noticesQueued, (_data, siteId) => this.catchUp(siteId));
    sockets.onJoin(({ user }) => this.catchUp(user.site_id));
    sockets.incoming.on(pushConfirmed, ({ id }, connection) => this.confirm(connection, id));
  }

  stop() {
    return this.turns.idle();
  }

  private catchUp(siteId: string) {
    const { database, sockets } = this.services;
    this.turns.request(`push ${siteId}`, async () => {
      const connections = sockets.of(siteId);
      if (connections.length === 0) return;
      try {
        await database.site(siteId).read((site) => this.push(site, connections));
      } catch (error) {
        // Connecting again is what makes a device's notices come again.
        connections.forEach(({ socket }) => socket.terminate());
        throw error;
      }
    });
  }

  private async push(site: SiteReader, connections: Connection[]) {
    const bySession = groupBy(connections, ({ sessionId }) => sessionId);
    const devices = (await findDevices(site, [...bySession.keys()])).map((device) => {
      const sent = bySession.get(device.session_id)?.map((own) => this.sentUpTo.get(own) ?? 0);
      return {
        ...device,
        position: Math.max(device.confirmed_position, Math.min(...(sent ?? []))),
      };
    });
    const [earliest] = devices.map(({ since }) => since).sort();
    if (!earliest) return;

    const newestFirst = await site
      .selectFrom('notices')
      .selectAll()
      .where('position', '>', Math.min(...devices.map(({ position }) => position)))
      .where('created_at', '>=', earliest)
      .orderBy('position', 'desc')
      .limit(mostNoticesRead)
      .execute();
    const [newest] = newestFirst;
    if (!newest) return;

    const waiting = newestFirst.map((stored) => ({ stored, notice: forSending(stored) })).reverse();
    const messages = devices.flatMap((device) =>
      waiting
        .filter(({ stored }) => stored.position > device.position && isForDevice(stored, device))
        .slice(-longestBacklog)
        .map(({ notice }) => ({ token: socketToken(device.session_id), notice })),
    );
    await socketPushSender(connections).send(messages);
    connections.forEach((connection) => this.sentUpTo.set(connection, newest.position));
  }

  /** Confirmations that arrive during one write go into the next. */
  private confirm({ sessionId, user: { site_id } }: Connection, noticeId: string) {
    const unsaved = this.unsaved.get(site_id) ?? new Map<string, string>();
    this.unsaved.set(site_id, unsaved.set(sessionId, noticeId));
    this.turns.request(`confirm ${site_id}`, async () => {
      const lastShown = this.unsaved.get(site_id);
      if (!lastShown) return;
      this.unsaved.delete(site_id);
      await this.services.database
        .site(site_id)
        .write((site) => saveConfirmations(site, lastShown));
    });
  }
}
