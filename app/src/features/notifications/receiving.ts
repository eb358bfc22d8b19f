import type { SessionExtension } from '../../session/session';
import { inboxOf, shownShelf, soundShelf } from './inbox';
import { registrationOf } from './registration';

export const receivingNotices: SessionExtension = {
  shelves: [shownShelf, soundShelf],
  whileInUse(session) {
    const stops = [inboxOf(session).listen(), registrationOf(session).follow()];
    return () => stops.forEach((stop) => stop());
  },
};
