import { encodeSignal, SignalListeners, type Signal } from '@icm/domain/sync/signals';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import { connectionSettings } from './pool';

export const busChannel = 'site_signals';
const siteIdLength = 36;
const reconnectAfterMs = 500;

export const busMessage = <Data>(siteId: string, kind: Signal<Data>, data: Data) =>
  siteId + encodeSignal(kind, data);

/**
 * Hears the signals of committed writes from every server process. Signals are only hints: those
 * sent while the connection is down are lost, so listeners catch up in `onReconnect`.
 */
export class Bus {
  private readonly listeners = new SignalListeners<string>();
  private readonly reconnectListeners: (() => Promise<void> | void)[] = [];
  private readonly lossListeners: (() => void)[] = [];
  private readonly networkListeners: (() => void)[] = [];
  private client?: pg.Client;
  private retry?: NodeJS.Timeout;
  private closed = false;

  constructor(
    private readonly url: string,
    private readonly log: FastifyBaseLogger,
  ) {}

  on<Data>(kind: Signal<Data>, listener: (data: Data, siteId: string) => void) {
    return this.listeners.on(kind, (data, siteId) => {
      // Thrown into the driver's socket handler, an error would end the process.
      try {
        listener(data, siteId);
      } catch (error) {
        this.log.error({ err: error, signal: kind.type }, 'A listener failed');
      }
    });
  }

  onLoss(listener: () => void) {
    this.lossListeners.push(listener);
  }

  /** This connection is idle, so keep-alive probes find a dead network long before the others do. */
  onNetworkFailure(listener: () => void) {
    this.networkListeners.push(listener);
  }

  onReconnect(listener: () => Promise<void> | void) {
    this.reconnectListeners.push(listener);
  }

  async connect() {
    const client = (this.client = new pg.Client(connectionSettings(this.url)));
    client.on('error', (error) => this.log.warn(`Lost the database connection: ${error.message}`));
    client.on('notification', ({ payload = '' }) =>
      this.listeners.receive(payload.slice(siteIdLength), payload.slice(0, siteIdLength)),
    );
    client.once('end', () => {
      if (this.closed) return;
      this.lossListeners.forEach((listener) => listener());
      this.retry = setTimeout(() => void this.reconnect(), reconnectAfterMs);
    });
    await client.connect();
    client.once('error', (error) => {
      // PostgreSQL itself can end this one connection while the others are well.
      if (error instanceof pg.DatabaseError) return;
      this.networkListeners.forEach((listener) => listener());
    });
    await client.query(`listen ${busChannel}`);
  }

  private async reconnect() {
    try {
      await this.connect();
      for (const listener of this.reconnectListeners) await listener();
    } catch {
      // Ending the client leads to the next try.
      await this.client?.end();
    }
  }

  async close() {
    this.closed = true;
    clearTimeout(this.retry);
    await this.client?.end();
  }
}
