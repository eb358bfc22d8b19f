import type { Account, Session as SignedIn } from '@icm/domain/accounts/account';
import { Mutex } from 'async-mutex';
import type { Platform } from '../platform/platform';
import type { Storage, StorageChange } from '../platform/storage';
import { selectUnsentCount } from '../store/outbox-items';
import { Listeners } from '../sync/listeners';
import { absenteeOf, endTokenWhenSent } from './leave';
import {
  readRoster,
  setAbsentee,
  setChoice,
  setPerson,
  type Absentee,
  type RosterEntry,
} from './roster';
import { Session, type SessionExtension } from './session';

export interface DeviceState {
  /** The person who is using the app. */
  session: Session | null;
  /** Everyone who is signed in here. */
  accounts: Account[];
  absentees: Absentee[];
  lastServer?: string;
  /** Set when the server ended the current person's session. */
  ended?: { username: string; unsent: number };
}

/** The people who are signed in on this device, and which of them is using it. */
export class Device {
  readonly onChange = new Listeners();
  state: DeviceState = { session: null, accounts: [], absentees: [] };
  private readonly sessions = new Map<string, Session>();
  private readonly leaving = new WeakSet<Session>();
  private readonly turn = new Mutex();
  private ended: DeviceState['ended'];

  private constructor(
    readonly platform: Platform,
    private readonly storage: Storage,
    private readonly extensions: SessionExtension[],
  ) {
    storage.onChangedElsewhere(() => void this.change([]));
  }

  static async open(platform: Platform, extensions: SessionExtension[]) {
    const device = new Device(platform, await platform.openStorage('device'), extensions);
    await device.change([]);
    return device;
  }

  signedIn(server: string, { token, user }: SignedIn) {
    this.ended = undefined;
    const changes = [
      setPerson(user.id, { account: user, server }),
      setAbsentee(user.id, null),
      setChoice('currentId', user.id),
      setChoice('lastServer', server),
    ];
    return this.change(changes, async () => {
      await this.closeSession(user.id);
      await this.platform.secrets.set(user.id, 'token', token);
    });
  }

  joinedSite({ api }: Session, account: Account) {
    return this.change([setPerson(account.id, { account, server: api.server })]);
  }

  /** Hands the device to someone else who is signed in, or to nobody. */
  switchTo(userId: string | null) {
    return this.change([setChoice('currentId', userId)]);
  }

  /** Unsent work stays on the device, and still goes out under its author's name. */
  signOut({ account, api }: Session) {
    return this.change([setPerson(account.id, { account, server: api.server, isLeaving: true })]);
  }

  /** Drops a session whose token is no longer good. Its store stays for the next sign-in. */
  async forget(session: Session) {
    const { id } = session.account;
    const isOpen = () => this.sessions.get(id) === session;
    if (!isOpen()) return;
    await this.change([], async () => {
      // They may have signed in again while this waited for its turn.
      if (!isOpen()) return;
      await this.storage.write([setPerson(id, null), setAbsentee(id, await absenteeOf(session))]);
      await this.platform.secrets.set(id, 'token', null);
    });
  }

  /** Stops telling others that this person's work is here. The work itself stays. */
  forgetAbsentee(id: string) {
    return this.change([setAbsentee(id, null)]);
  }

  close() {
    return this.turn.runExclusive(async () => {
      for (const id of this.sessions.keys()) await this.closeSession(id);
      await this.storage.close();
    });
  }

  /** Stores a change, then makes the open sessions match what is stored. */
  private change(changes: StorageChange[], beforehand?: () => Promise<void>) {
    return this.turn.runExclusive(async () => {
      await beforehand?.();
      if (changes.length > 0) await this.storage.write(changes);
      const { people, absentees, currentId, lastServer } = await readRoster(this.storage);
      for (const person of people) await this.openSession(person);

      const accounts = people
        .filter(({ account, isLeaving }) => !isLeaving && this.sessions.has(account.id))
        .map(({ account }) => account);
      const current = accounts.find(({ id }) => id === currentId);
      const session = (current && this.sessions.get(current.id)) ?? null;
      await session?.setInUse(session.account.site_id !== null);
      this.state = { session, accounts, absentees, lastServer, ended: this.ended };
      await this.onChange.tell();

      for (const [id, other] of this.sessions) {
        if (!people.some(({ account }) => account.id === id)) await this.closeSession(id);
        else if (other !== session) await other.setInUse(false);
      }
    });
  }

  private async openSession(person: RosterEntry) {
    const open = this.sessions.get(person.account.id);
    // They signed in again in another tab. Finishing the old sign-out would drop their new token.
    if (open && this.leaving.has(open) && !person.isLeaving)
      await this.closeSession(person.account.id);

    const session = this.sessions.get(person.account.id) ?? (await this.startSession(person));
    if (!session) return;
    session.account = person.account;
    if (!person.isLeaving || this.leaving.has(session)) return;
    this.leaving.add(session);
    endTokenWhenSent(session, () => void this.forget(session));
  }

  private async startSession(person: RosterEntry) {
    const { id, username } = person.account;
    const token = await this.platform.secrets.get(id, 'token');
    if (!token) return undefined;

    const session = await Session.open(this.platform, { ...person, token }, this.extensions);
    this.sessions.set(id, session);
    session.link.onSignedOut.add(() => {
      if (session === this.state.session)
        this.ended = { username, unsent: selectUnsentCount(session.store.getState()) };
      return this.forget(session);
    });
    return session;
  }

  private async closeSession(id: string) {
    const session = this.sessions.get(id);
    this.sessions.delete(id);
    await session?.close();
  }
}
