import { signOut } from '@icm/domain/accounts/commands';
import { selectUnsentCount } from '../store/outbox-items';
import type { Absentee } from './roster';
import type { Session } from './session';

/** Ends the session's token as soon as the server can be reached and has all of its work. */
export function endTokenWhenSent({ store, api, link, sync }: Session, onEnded: () => void) {
  let isAsking = false;
  const isAllSent = () => selectUnsentCount(store.getState()) === 0;

  async function check() {
    if (isAsking || link.status.link !== 'online' || !isAllSent()) return;
    isAsking = true;
    try {
      // The last chance to notice a restore while there is a token to send the work again with.
      await sync.pull();
      if (!isAllSent()) return;
      await api.call(signOut, {});
      unsubscribe();
      onEnded();
    } catch (error) {
      link.noteFailure(error);
    } finally {
      isAsking = false;
    }
  }

  const unsubscribe = store.subscribe(() => void check());
  void check();
}

/** What the device must remember of someone who has gone, if it holds any of their work. */
export async function absenteeOf({ account, store, sync }: Session): Promise<Absentee | null> {
  const lastKey = (await sync.outbox.deliveredKeys()).at(-1);
  const hasUnsent = selectUnsentCount(store.getState()) > 0;
  if (!lastKey && !hasUnsent) return null;
  return {
    id: account.id,
    name: account.display_name,
    siteId: account.site_id,
    hasUnsent,
    lastKey,
  };
}
