import type { Account } from '@icm/domain/accounts/account';
import type { Platform } from '../platform/platform';
import type { Storage } from '../platform/storage';
import { outboxShelf } from '../store/outbox-items';
import { Shelves, type Shelf } from '../store/shelves';
import { createStore } from '../store/store';
import { Commands } from '../sync/commands';
import { SyncEngine } from '../sync/engine';
import { Link } from '../sync/link';

type Stop = () => void;

/** What a feature adds to a session, apart from screens. */
export interface SessionExtension {
  /** Loaded before anything else runs. */
  shelves?: Shelf[];
  /** Runs for everyone who is signed in on the device, such as a queue of their photos. */
  whileSignedIn?(session: Session): Stop;
  /** Runs for the person who is using the app. */
  whileInUse?(session: Session): Stop;
}

export interface Person {
  account: Account;
  server: string;
}

/** One signed-in person on this device, with a store and an outbox that nobody else sees. */
export class Session {
  readonly store = createStore();
  readonly shelves: Shelves;
  readonly link: Link;
  readonly sync: SyncEngine;
  readonly commands: Commands;
  account: Account;
  private signedInWork: Stop[] = [];
  private inUseWork: Stop[] = [];
  private isInUse?: boolean;

  private constructor(
    readonly platform: Platform,
    readonly storage: Storage,
    { account, server, token }: Person & { token: string },
    private readonly extensions: SessionExtension[],
  ) {
    const { store } = this;
    this.account = account;
    this.shelves = new Shelves(storage, store);
    this.link = new Link(server, token, { platform, store, storage, userId: account.id });
    this.sync = new SyncEngine({
      userId: account.id,
      platform,
      storage,
      store,
      shelves: this.shelves,
      link: this.link,
    });
    this.commands = new Commands(this);
  }

  static async open(
    platform: Platform,
    person: Person & { token: string },
    extensions: SessionExtension[],
  ) {
    const session = new Session(
      platform,
      await platform.openStorage(person.account.id),
      person,
      extensions,
    );
    await session.start();
    return session;
  }

  get api() {
    return this.link.api;
  }

  async setInUse(isInUse: boolean) {
    if (isInUse === this.isInUse) return;
    if (isInUse) {
      await this.sync.follow();
      this.inUseWork = this.extensions.flatMap((extension) => extension.whileInUse?.(this) ?? []);
    } else {
      this.inUseWork.splice(0).forEach((stop) => stop());
      this.sync.unfollow();
    }
    this.isInUse = isInUse;
  }

  async close() {
    await this.setInUse(false);
    this.signedInWork.forEach((stop) => stop());
    this.sync.stop();
    await this.storage.close();
  }

  private async start() {
    const areas = [outboxShelf, ...this.extensions.flatMap(({ shelves = [] }) => shelves)].map(
      ({ area }) => area,
    );
    this.storage.onChangedElsewhere((changed) => {
      const stale = areas.filter((area) => changed.includes(area));
      if (stale.length > 0) void this.shelves.load(stale).then(this.sync.send);
    });
    await Promise.all([this.shelves.load(areas), this.link.load()]);
    this.signedInWork = this.extensions.flatMap(
      (extension) => extension.whileSignedIn?.(this) ?? [],
    );
    this.sync.start();
  }
}

/** Gives each session its own instance of something, made when it is first asked for. */
export function perSession<Value>(
  create: (session: Session) => Value,
): (session: Session) => Value {
  const values = new WeakMap<Session, Value>();
  return (session) => {
    if (!values.has(session)) values.set(session, create(session));
    return values.get(session) as Value;
  };
}
