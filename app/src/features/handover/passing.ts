import { acceptHandover } from '@icm/domain/handover/commands';
import { handovers, type Handover } from '@icm/domain/handover/handover';
import { accepting, isRecent, latestFirst } from '@icm/domain/handover/rules';
import { repeat } from '@icm/domain/time/clock';
import { second, toInstant } from '@icm/domain/time/durations';
import { createSelector } from '@reduxjs/toolkit';
import type { Platform } from '../../platform/platform';
import type { Session } from '../../session/session';
import { heldShelf, selectOutbox } from '../../store/outbox-items';
import { selectRecord, selectRecords } from '../../store/records';
import { shelf } from '../../store/shelves';
import type { State } from '../../store/store';
import { oneAtATime } from '../../sync/one-at-a-time';

// People who share a device have separate stores, and with no signal nothing passes between them.
// A handover is written to be read by the next person, so each of them is left a copy.

/** By the handover's id. A copy goes once the real record has arrived. */
export const copyShelf = shelf<Handover>('handover-copies');

/** Newest first, copies included. */
export const selectHandovers = createSelector(
  [(state: State) => selectRecords(state, handovers), copyShelf.select],
  (records, copies) => mergedById(Object.values(copies), records),
);

/** Newest first, and each once. */
export const mergedById = (others: readonly Handover[], preferred: readonly Handover[]) =>
  [...new Map([...others, ...preferred].map((one) => [one.id, one])).values()].sort(latestFirst);

export const selectIsOnlyCopied = (state: State, id: string) =>
  id in copyShelf.select(state) && !selectRecord(state, handovers, id);

const signedIn = new WeakMap<Platform, Set<Session>>();

/** Everyone of this person's site who is signed in on the device, themselves included. */
const crewOf = ({ platform, account, api }: Session) =>
  [...(signedIn.get(platform) ?? [])].filter(
    (other) => other.account.site_id === account.site_id && other.api.server === api.server,
  );

/** Never rejects, since the handover itself is safe by now and must not be made twice. */
export async function leaveCopies(author: Session, handover: Handover) {
  const others = crewOf(author).filter((other) => other !== author);
  await Promise.allSettled(
    others.map(({ shelves }) => shelves.save(copyShelf, { [handover.id]: handover })),
  );
}

const label = 'Accept handover';

export async function accept(session: Session, handover: Handover) {
  const { account, commands, link, shelves, store } = session;
  const { id } = handover;
  if (!selectIsOnlyCopied(store.getState(), id))
    return commands.queue(acceptHandover, { id }, label);

  const at = toInstant(link.stamp());
  const accepted = { ...handover, ...accepting(handover, account.id, at) };
  // The command is held back until the server has the handover.
  await shelves.save(heldShelf, { [id]: at });
  await shelves.save(copyShelf, { [id]: accepted });
}

function hasReachedServer(session: Session, { id, author_id }: Handover) {
  if (selectRecord(session.store.getState(), handovers, id)) return true;
  const author = crewOf(session).find(({ account }) => account.id === author_id);
  if (!author) return false;
  return selectOutbox(author.store.getState())
    .filter(({ effects }) => effects.some((effect) => effect.id === id))
    .every(({ state }) => state === 'accepted');
}

async function settle(session: Session, handover: Handover) {
  const { commands, link, shelves, store } = session;
  const { id } = handover;
  const acceptedAt = heldShelf.select(store.getState())[id];
  const isOld = !isRecent(handover, link.now());
  if (acceptedAt) {
    if (!isOld && !hasReachedServer(session, handover)) return;
    // A crash between these two sends the acceptance twice, which changes nothing.
    await commands.queue(acceptHandover, { id, at: acceptedAt }, label);
    await shelves.save(heldShelf, { [id]: null });
  } else if (!selectIsOnlyCopied(store.getState(), id) || isOld) {
    await shelves.save(copyShelf, { [id]: null });
  }
}

const settleEveryMs = 2 * second;

export function passHandovers(session: Session) {
  const sessions = signedIn.get(session.platform) ?? new Set();
  signedIn.set(session.platform, sessions.add(session));

  const settleAll = oneAtATime(async () => {
    for (const copy of Object.values(copyShelf.select(session.store.getState())))
      // A failing disk shows as a banner, and the next turn tries again.
      await settle(session, copy).catch(() => undefined);
  });
  const stopSettling = repeat(session.platform.clock, settleEveryMs, () => void settleAll());
  return () => {
    stopSettling();
    sessions.delete(session);
  };
}
