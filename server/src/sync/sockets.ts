import { encodeSignal, SignalListeners, type Signal } from '@icm/domain/sync/signals';
import type { WebSocket } from 'ws';
import type { Member } from '../auth/callers';

/** A signed-in device's open WebSocket. */
export class Connection {
  constructor(
    readonly socket: WebSocket,
    readonly sessionId: string,
    readonly user: Member,
  ) {}

  send<Data>(kind: Signal<Data>, data: Data) {
    this.socket.send(encodeSignal(kind, data));
  }
}

/** The devices that are connected to this server process. */
export class Sockets {
  /** Messages from devices. */
  readonly incoming = new SignalListeners<Connection>();
  private readonly bySite = new Map<string, Set<Connection>>();
  private readonly joinListeners: ((connection: Connection) => void)[] = [];

  siteIds(): string[] {
    return [...this.bySite.keys()];
  }

  of(siteId: string): Connection[] {
    return [...(this.bySite.get(siteId) ?? [])];
  }

  broadcast<Data>(siteId: string, kind: Signal<Data>, data: Data) {
    const message = encodeSignal(kind, data);
    this.bySite.get(siteId)?.forEach(({ socket }) => socket.send(message));
  }

  onJoin(listener: (connection: Connection) => void) {
    this.joinListeners.push(listener);
  }

  add(connection: Connection) {
    const siteId = connection.user.site_id;
    const connections = this.bySite.get(siteId) ?? new Set();
    this.bySite.set(siteId, connections.add(connection));
    connection.socket
      .on('message', (message: Buffer) => this.incoming.receive(message.toString(), connection))
      .once('close', () => {
        connections.delete(connection);
        if (connections.size === 0) this.bySite.delete(siteId);
      });
    this.joinListeners.forEach((listener) => listener(connection));
  }
}
