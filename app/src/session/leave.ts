import { signOut } from '@icm/domain/accounts/commands';
import { selectUnsentCount } from '../store/outbox-items';
import type { Session } from './session';

/** Ends the session's token as soon as the server can be reached and has all of its work. */
export function endTokenWhenSent({ store, api, link }: Session, onEnded: () => void) {
  let isAsking = false;

  async function check() {
    if (isAsking || link.status.link !== 'online' || selectUnsentCount(store.getState()) > 0)
      return;
    isAsking = true;
    try {
      await api.call(signOut, {});
      unsubscribe();
      onEnded();
    } catch (error) {
      link.noteFailure(error);
      isAsking = false;
    }
  }

  const unsubscribe = store.subscribe(() => void check());
  void check();
}
