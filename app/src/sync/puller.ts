import { chunksOf } from '@icm/domain/lists/chunks';
import { Problem } from '@icm/domain/problems/problem';
import { findLostCommands, mostCommandsChecked } from '@icm/domain/sync/lost-commands';
import { pull, type PullPage } from '@icm/domain/sync/pull';
import { withPage, type Cache } from '../store/cache';
import type { CacheOnDisk } from '../store/cache-on-disk';
import type { Shelves } from '../store/shelves';
import { cacheChanged, statusChanged, type Store } from '../store/store';
import { Unreachable } from './api';
import type { Link } from './link';
import { Listeners } from './listeners';
import type { Outbox } from './outbox';
import { timeoutMsAfter } from './sender';

interface Parts {
  userId: string;
  store: Store;
  link: Link;
  outbox: Outbox;
  shelves: Shelves;
  disk: CacheOnDisk;
  /** Every tab pulls for itself, but only the leader writes what follows from it. */
  isLeader: () => boolean;
}

const pageSizes = { most: 20_000, least: 200 };

/** A full disk must not hide an alarm. A failed write shows a banner, and the next pull retries it. */
const succeeds = (write: Promise<void>) =>
  write.then(
    () => true,
    () => false,
  );

/** Brings the cache up to date with the site's change feed, and notices when that has gone back. */
export class Puller {
  /** Told the names of the collections that changed. */
  readonly onChanged = new Listeners<string[]>();
  /** The server has lost recent work. The cursor is saved only once the listeners have finished. */
  readonly onRestored = new Listeners();
  /** How many times the server has been found restarted or restored. */
  epochsSeen = 0;
  private failures = 0;
  private pageSize = pageSizes.most;
  /** What a pull has revealed and the outbox has yet to act on. */
  private readonly unhandled = { restart: false, restore: false };

  constructor(private readonly parts: Parts) {}

  async pullAll() {
    const { link, store } = this.parts;
    try {
      for (let more = true; more;) {
        const { position } = store.getState().cache;
        const page = await this.pageAfter(position);
        // The cache was read from disk again meanwhile, and the page may not follow on from it.
        if (store.getState().cache.position?.cursor !== position?.cursor) continue;
        await this.apply(page);
        this.failures = 0;
        this.pageSize = Math.min(this.pageSize * 2, pageSizes.most);
        more = page.more;
      }
    } catch (error) {
      this.failures++;
      // On a slow connection a full page would time out for ever.
      if (error instanceof Unreachable && error.timedOut)
        this.pageSize = Math.max(Math.floor(this.pageSize / 4), pageSizes.least);
      link.noteFailedPull(error);
      throw error;
    }
  }

  /** Someone who has stepped away from the device does not pull, so their receipts are asked after. */
  async checkReceipts() {
    const { link, outbox, userId } = this.parts;
    const ask = (keys: string[]) =>
      link.api.call(findLostCommands, { commands: keys.map((key) => ({ user_id: userId, key })) });

    const { checked } = link.status;
    const isUnchanged = checked && (await ask([])).epoch === checked.epoch;
    let epoch = isUnchanged ? checked.epoch : undefined;
    for (const keys of chunksOf(
      isUnchanged ? [] : await outbox.deliveredKeys(),
      mostCommandsChecked,
    )) {
      const answer = await ask(keys);
      epoch ??= answer.epoch;
      this.unhandled.restore ||= answer.lost.length > 0;
    }
    if (epoch) await this.resendWhatMayBeLost(epoch);
  }

  private async pageAfter(position: Cache['position']): Promise<PullPage> {
    const expectsMuch = !position || position.more;
    const timeoutMs = timeoutMsAfter(expectsMuch ? Infinity : Math.min(this.failures, 2));
    const input = { cursor: position?.cursor, limit: this.pageSize };
    try {
      return await this.parts.link.api.call(pull, input, { timeoutMs });
    } catch (error) {
      if (!position || !(error instanceof Problem && error.status === 400)) throw error;
      // A cursor that the server cannot read does not rule out a restore.
      return { ...(await this.pageAfter(null)), reset: 'restored' };
    }
  }

  private async apply(page: PullPage) {
    const { store, outbox, disk, link, shelves } = this.parts;
    const isLeader = this.parts.isLeader();
    this.unhandled.restart ||= isLeader && page.epoch !== store.getState().cache.position?.epoch;
    this.unhandled.restore ||= isLeader && page.reset === 'restored';
    const maySave = isLeader && (await succeeds(this.resendWhatMayBeLost(page.epoch)));

    const cache = withPage(store.getState().cache, page);
    store.dispatch(cacheChanged(cache));
    if (page.changes.length > 0)
      void this.onChanged.tell(page.changes.map(({ collection }) => collection));
    if (!maySave) return;

    if (disk.isBehind(cache)) await succeeds(shelves.reportingFailure(disk.save(cache)));
    if (!disk.isBehind(cache)) await succeeds(outbox.retire(page.version, link.now()));
    const arrivedIds = () => page.changes.flatMap(({ records }) => records.map(({ id }) => id));
    await succeeds(outbox.retryResentThatNeed(arrivedIds));
  }

  private async resendWhatMayBeLost(epoch: string) {
    const { store, outbox, link } = this.parts;
    if (this.unhandled.restart) {
      await outbox.doubtAccepted();
      this.unhandled.restart = false;
      this.epochsSeen++;
    }
    if (this.unhandled.restore) {
      await outbox.resendAll();
      await this.onRestored.tell();
      this.unhandled.restore = false;
      this.epochsSeen++;
    }
    store.dispatch(statusChanged({ checked: { epoch, at: link.status.lastContact ?? 0 } }));
  }
}
