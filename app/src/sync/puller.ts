import { pull, type PullPage } from '@icm/domain/sync/pull';
import { withPage } from '../store/cache';
import type { CacheOnDisk } from '../store/cache-on-disk';
import type { Shelves } from '../store/shelves';
import { cacheChanged, type Store } from '../store/store';
import type { Link } from './link';
import { Listeners } from './listeners';
import type { Outbox } from './outbox';
import { timeoutMsAfter } from './sender';

interface Parts {
  store: Store;
  link: Link;
  outbox: Outbox;
  shelves: Shelves;
  disk: CacheOnDisk;
  /** Every tab pulls for itself, but only the leader writes what follows from it. */
  isLeader: () => boolean;
}

/** Brings the cache up to date with the site's change feed. */
export class Puller {
  /** Told the names of the collections that changed. */
  readonly onChanged = new Listeners<string[]>();
  /** The server has lost recent work. The cursor moves on only once the listeners have finished. */
  readonly onRestored = new Listeners();
  /** How many times the server has been found restarted or restored. */
  epochsSeen = 0;
  private failures = 0;

  constructor(private readonly parts: Parts) {}

  async pullAll() {
    const { link, store } = this.parts;
    try {
      for (let more = true; more;) {
        const { position } = store.getState().cache;
        const expectsMuch = !position || position.more;
        const timeoutMs = timeoutMsAfter(expectsMuch ? Infinity : Math.min(this.failures, 2));
        const page = await link.api.call(pull, { cursor: position?.cursor }, { timeoutMs });
        await this.apply(page);
        this.failures = 0;
        more = page.more;
      }
    } catch (error) {
      this.failures++;
      link.noteFailure(error);
      throw error;
    }
  }

  private async apply(page: PullPage) {
    const { store, outbox, disk, link, shelves } = this.parts;
    const isLeader = this.parts.isLeader();

    if (isLeader && page.epoch !== store.getState().cache.position?.epoch) {
      await outbox.doubtAccepted();
      this.epochsSeen++;
    }
    if (isLeader && page.reset === 'restored') {
      await outbox.resendAll();
      await this.onRestored.tell();
      this.epochsSeen++;
    }

    const cache = withPage(store.getState().cache, page);
    store.dispatch(cacheChanged(cache));
    if (page.changes.length > 0)
      void this.onChanged.tell(page.changes.map(({ collection }) => collection));
    if (!isLeader) return;

    // The screen is already up to date, so a full disk cannot hide an alarm.
    if (disk.isBehind(cache))
      await shelves.reportingFailure(disk.save(cache)).catch(() => undefined);
    if (!disk.isBehind(cache)) await outbox.retire(page.version, link.now());
    await outbox.retryResentThatNeed(() =>
      page.changes.flatMap(({ records }) => records.map(({ id }) => id)),
    );
  }
}
