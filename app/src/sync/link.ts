import { headers } from '@icm/domain/api/protocol';
import { Problem } from '@icm/domain/problems/problem';
import { second } from '@icm/domain/time/durations';
import type { Platform } from '../platform/platform';
import type { Storage } from '../platform/storage';
import { statusChanged, type Status, type Store } from '../store/store';
import { Api, Unreachable } from './api';
import { Listeners } from './listeners';
import { throttled } from './throttled';

const linkAfterStatus: Record<number, Status['link']> = { 401: 'signed_out', 426: 'outdated' };

const shortestWakeGapMs = 5 * second;

/** One person's line to the server: their token, whether it answers, and what time it has. */
export class Link {
  readonly api: Api;
  /** The server answers again, the network changed, or the app came to the front. */
  readonly onWake = new Listeners();
  readonly onSignedOut = new Listeners();
  private lastStamp = 0;
  private readonly wakeOnReturn: () => void;

  constructor(
    server: string,
    public token: string,
    private readonly parts: { platform: Platform; store: Store; storage: Storage; userId: string },
  ) {
    this.api = new Api(server, parts.platform, {
      token: () => this.token,
      onReply: (response, sentAt) => this.noteReply(response, sentAt),
    });
    // While one request fails and another succeeds, each wake would at once cause the next.
    this.wakeOnReturn = throttled(
      parts.platform.clock,
      shortestWakeGapMs,
      () => this.status.link === 'online' && this.onWake.tell(),
    ).run;
  }

  get status() {
    return this.parts.store.getState().status;
  }

  async load() {
    const saved = await this.parts.storage.get('link', 'contact');
    if (saved) this.parts.store.dispatch(statusChanged(JSON.parse(saved) as Partial<Status>));
  }

  /** The server's time as well as the device knows it, and never before the last contact. */
  now(): number {
    const { clockOffset, lastContact } = this.status;
    return Math.max(this.parts.platform.clock.now() + clockOffset, lastContact ?? 0);
  }

  /** The time of an action. A clock that is set back cannot put it before the previous one. */
  stamp(): number {
    return (this.lastStamp = Math.max(this.now(), this.lastStamp));
  }

  /** Notes a failed sync. A server that cannot serve is as good as one that cannot be reached. */
  noteFailure(error: unknown) {
    if (error instanceof Unreachable || (error instanceof Problem && error.status >= 500))
      this.become('offline');
  }

  /** Whatever stops a pull also stops alerts, so the app must not go on saying that it is synced. */
  noteFailedPull(error: unknown) {
    this.become((error instanceof Problem && linkAfterStatus[error.status]) || 'offline');
  }

  private become(link: Status['link']) {
    const was = this.status.link;
    if (link === was || was === 'signed_out') return;
    this.parts.store.dispatch(statusChanged({ link }));
    if (link === 'online' && was !== 'connecting') this.wakeOnReturn();
    if (link === 'signed_out') void this.onSignedOut.tell();
  }

  private noteReply(response: Response, sentAt: number) {
    const link = linkAfterStatus[response.status];
    if (link) return this.become(link);
    if (!response.ok) return;

    this.noteServerTime(Number(response.headers.get(headers.serverTime)), sentAt);
    this.become('online');
    const renewed = response.headers.get(headers.renewedToken);
    if (!renewed) return;
    this.token = renewed;
    // If this fails, the stored token is renewed at the next start instead.
    this.parts.platform.secrets.set(this.parts.userId, 'token', renewed).catch(() => undefined);
  }

  private noteServerTime(serverTime: number, sentAt: number) {
    const { platform, store, storage } = this.parts;
    // The server reads its clock as the request arrives, however long it then takes to answer.
    const arrivedAt = sentAt + Math.min(Math.abs(platform.clock.now() - sentAt) / 2, second);
    const contact = { lastContact: serverTime, clockOffset: Math.round(serverTime - arrivedAt) };
    store.dispatch(statusChanged(contact));
    this.lastStamp = Math.min(this.lastStamp, this.now() + second);
    // A failing disk is reported by the writes that matter.
    storage
      .write([{ area: 'link', key: 'contact', value: JSON.stringify(contact) }])
      .catch(() => undefined);
  }
}
