import { getMe } from '@icm/domain/accounts/commands';
import { versionMoved, welcome } from '@icm/domain/sync/signals';
import { repeat } from '@icm/domain/time/clock';
import { minute, second } from '@icm/domain/time/durations';
import type { Platform } from '../platform/platform';
import type { Storage } from '../platform/storage';
import { emptyCache } from '../store/cache';
import { CacheOnDisk } from '../store/cache-on-disk';
import { selectAccepted, selectQueued } from '../store/outbox-items';
import type { Shelves } from '../store/shelves';
import { cacheChanged, type Store } from '../store/store';
import type { Link } from './link';
import { LiveSocket } from './live-socket';
import { oneAtATime } from './one-at-a-time';
import { Outbox } from './outbox';
import { Puller } from './puller';
import { Sender } from './sender';

const probeEveryMs = 10 * second;
const longestWithoutPullMs = minute;

// Each failure has already been put into the status, which the badge and the banners show.
const alreadyShown = () => undefined;

/**
 * Decides when to send and when to pull. It sends for everyone who is signed in on the device,
 * and follows the site only for the person who is using it.
 */
export class SyncEngine {
  readonly outbox: Outbox;
  readonly sender: Sender;
  readonly puller: Puller;
  readonly socket: LiveSocket;
  /** Whether this tab is the one that sends. */
  isLeader = false;
  private readonly disk: CacheOnDisk;
  /** `away`: someone else is using the device, or nobody is. */
  private mode: 'starting' | 'following' | 'away' | 'stopped' = 'starting';
  private hasPulledAsLeader = false;
  private lastPullAt: number | null = null;
  private cleanups: (() => void)[] = [];

  constructor(
    private readonly parts: {
      userId: string;
      platform: Platform;
      storage: Storage;
      store: Store;
      shelves: Shelves;
      link: Link;
    },
  ) {
    const { platform, storage, store, shelves, link } = parts;
    const outbox = (this.outbox = new Outbox(store, shelves, storage));
    const disk = (this.disk = new CacheOnDisk(storage));
    this.puller = new Puller({
      ...parts,
      outbox,
      disk,
      isLeader: () => this.isLeader && this.hasPulledAsLeader,
    });
    this.socket = new LiveSocket(link, store, platform, () => void this.pull());
    this.sender = new Sender(outbox, link, platform.clock, {
      maySend: () => this.isLeader && link.status.link !== 'signed_out',
      onBackoffEnd: () => void this.sendNow(),
      epochsSeen: () => this.puller.epochsSeen,
      wasRestored: async () => {
        const before = this.puller.epochsSeen;
        await this.pullOrFail();
        return this.puller.epochsSeen > before;
      },
    });
    this.socket.on(welcome, () => void this.pull());
    this.socket.on(versionMoved, ({ version }) => {
      if (version !== store.getState().cache.position?.version) void this.pull();
    });
  }

  start() {
    const { platform, storage, link } = this.parts;
    void storage.whenLeader().then(() => {
      this.isLeader = this.mode !== 'stopped';
      return link.onWake.tell();
    });
    this.cleanups = [
      link.onWake.add(() => this.syncNow()),
      platform.onWake(() => void link.onWake.tell()),
      repeat(platform.clock, probeEveryMs, () => this.probe()),
    ];
  }

  async follow() {
    this.parts.store.dispatch(cacheChanged(await this.disk.load()));
    this.mode = 'following';
    void this.syncNow();
  }

  unfollow() {
    this.mode = 'away';
    this.socket.disconnect();
    void this.pull();
  }

  stop() {
    this.unfollow();
    this.mode = 'stopped';
    this.isLeader = false;
    this.sender.endBackoff();
    this.cleanups.forEach((cleanup) => cleanup());
  }

  /** Sends and pulls at once, whatever wait was under way. Never rejects. */
  async syncNow() {
    if (this.mode === 'following') this.socket.connect();
    const reloaded = this.outbox.reload().catch(alreadyShown);
    await Promise.all([reloaded.then(() => this.sendNow()), this.pull()]);
  }

  readonly send: () => Promise<void> = oneAtATime(async () => {
    const accepted = () => selectAccepted(this.parts.store.getState());
    const before = accepted();
    await this.sender.sendAll().catch(alreadyShown);
    if (accepted().some((item) => !before.includes(item))) void this.pull();
  });

  pull(): Promise<void> {
    return this.pullOrFail().catch(alreadyShown);
  }

  private sendNow() {
    this.sender.endBackoff();
    return this.send();
  }

  private readonly pullOrFail: () => Promise<void> = oneAtATime(async () => {
    const { store, link, platform } = this.parts;
    if (this.mode !== 'following') return this.checkWhileAway();

    const isTakingOver = this.isLeader && !this.hasPulledAsLeader;
    if (isTakingOver && this.lastPullAt !== null) await this.takeOverDisk();
    this.hasPulledAsLeader ||= isTakingOver;
    this.lastPullAt = platform.clock.now();

    await this.puller.pullAll();
    if (isTakingOver) await this.outbox.forgetOldSent(link.now());
    if (selectQueued(store.getState()).length > 0) void this.send();
  });

  private async checkWhileAway() {
    const { store, platform } = this.parts;
    // Frees the person's memory, now that no pull is using it.
    store.dispatch(cacheChanged(emptyCache));
    if (this.mode !== 'away' || !this.isLeader) return;
    this.lastPullAt = platform.clock.now();
    await this.puller.checkReceipts();
    void this.send();
  }

  /** Goes on from the disk, where a restore may not have been noticed yet, unless it has no site. */
  private async takeOverDisk() {
    const { store, shelves } = this.parts;
    const saved = await this.disk.load();
    if (saved.position?.version) store.dispatch(cacheChanged(saved));
    else await shelves.reportingFailure(this.disk.save(store.getState().cache)).catch(alreadyShown);
  }

  private probe() {
    const { link, platform } = this.parts;
    const isDown = link.status.link !== 'online';
    const isOverdue =
      Math.abs(platform.clock.now() - (this.lastPullAt ?? 0)) >= longestWithoutPullMs;
    if (this.mode !== 'following') {
      if (isDown) link.api.call(getMe, {}).catch((error: unknown) => link.noteFailure(error));
      else if (isOverdue) void this.pull();
    } else if (isDown || isOverdue || !link.status.isLive) {
      void this.pull();
    }
  }
}
