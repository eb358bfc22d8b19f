import { mostShownAtOnce, toShow } from '@icm/domain/notifications/backlog';
import {
  longestBacklog,
  pushConfirmed,
  pushed,
  type Notice,
} from '@icm/domain/notifications/notice';
import { Mutex } from 'async-mutex';
import { perSession, type Session } from '../../session/session';
import { shelf } from '../../store/shelves';
import type { State } from '../../store/store';
import { watched } from '../../ui/watched';

export const shownShelf = shelf<string[]>('shown-notices');
export const soundShelf = shelf<boolean>('notice-sound');

export const selectHasSound = (state: State) => soundShelf.select(state).isOn ?? true;

const subjectOf = ({ id, data }: Notice) => (data.alert_count ? id : (data.alert_id ?? id));

/** An alert that keeps escalating has one card, so that it pushes no other off the screen. */
const newestOfEach = (notices: Notice[]) =>
  notices.filter(
    (notice, index) =>
      !notices.slice(index + 1).some((later) => subjectOf(later) === subjectOf(notice)),
  );

/** Shows each notice once, though it can come by the socket, by push, and again after a restart. */
class Inbox {
  readonly onScreen = watched<Notice[]>([]);
  private readonly turn = new Mutex();

  constructor(private readonly session: Session) {}

  /** Returns the function that stops listening. */
  listen() {
    const { sync, platform } = this.session;
    const stops = [
      platform.notifications.remote?.onReceived((notice) => void this.receive([notice])),
      sync.socket.on(pushed, ({ notices }) => {
        const id = notices.at(-1)?.id;
        void this.receive(notices).then(() => id && sync.socket.send(pushConfirmed, { id }));
      }),
    ];
    return () => stops.forEach((stop) => stop?.());
  }

  dismiss(id: string) {
    this.onScreen.set(this.onScreen.get().filter((notice) => notice.id !== id));
  }

  private receive(notices: Notice[]) {
    const { platform, shelves, store } = this.session;
    const { announce, remote } = platform.notifications;
    // Neither a failing system service nor a full disk may keep an alarm off the screen.
    const carryOn = () => undefined;

    return this.turn.runExclusive(async () => {
      const bySystem = (await remote?.shownIds().catch(carryOn)) ?? [];
      const known = shownShelf.select(store.getState()).ids ?? [];
      const fresh = notices.filter(({ id }) => !known.includes(id));
      if (fresh.length === 0) return;

      const showing = toShow(fresh.filter(({ id }) => !bySystem.includes(id)));
      this.onScreen.set(newestOfEach([...this.onScreen.get(), ...showing]).slice(-mostShownAtOnce));
      for (const notice of showing)
        await announce(notice, selectHasSound(store.getState())).catch(carryOn);

      const ids = [...known, ...fresh.map(({ id }) => id)].slice(-2 * longestBacklog);
      await shelves.save(shownShelf, { ids }).catch(carryOn);
    });
  }
}

export const inboxOf = perSession((session) => new Inbox(session));
