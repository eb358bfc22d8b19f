import { assets } from '@icm/domain/assets/asset';
import { handOver } from '@icm/domain/handover/commands';
import { handovers } from '@icm/domain/handover/handover';
import { shiftOf } from '@icm/domain/handover/rules';
import { summarise } from '@icm/domain/handover/summarise';
import { points } from '@icm/domain/points/point';
import { rounds } from '@icm/domain/rounds/round';
import { routes } from '@icm/domain/routes/route';
import { submissions } from '@icm/domain/submissions/submission';
import { toInstant } from '@icm/domain/time/durations';
import { workOrders } from '@icm/domain/work-orders/work-order';
import type { Session } from '../../session/session';
import { selectRecord, selectRecords } from '../../store/records';
import { shelf } from '../../store/shelves';
import type { State } from '../../store/store';
import { selectKnownAlerts } from '../alerts/known-alerts';
import { leaveCopies, selectHandovers } from './passing';

/** Holds the one note in progress, under `note`. */
export const noteShelf = shelf<string>('handover-note');

export const selectNote = (state: State) => noteShelf.select(state).note ?? '';

export const saveNote = ({ shelves }: Session, note: string) => shelves.save(noteShelf, { note });

export const selectOfflineSince = ({ status }: State) =>
  status.link === 'online' || status.lastContact === null ? null : toInstant(status.lastContact);

/** The shift so far as this device knows it, the person's unsent work included. */
export function shiftSoFar(state: State, userId: string, now: number) {
  const shift = shiftOf(selectHandovers(state), userId, now);
  const records = {
    alerts: selectKnownAlerts(state),
    rounds: selectRecords(state, rounds),
    submissions: selectRecords(state, submissions),
    workOrders: selectRecords(state, workOrders),
    assetOf: (id: string) => selectRecord(state, assets, id),
    pointOf: (id: string) => selectRecord(state, points, id),
    routeOf: (id: string) => selectRecord(state, routes, id),
  };
  return { since: shift.since, summary: summarise(records, shift) };
}

/** Resolves to the new handover's id. */
export async function handOverShift(session: Session, note: string) {
  const { account, commands, link, platform, shelves, store } = session;
  const id = platform.randomId();
  // Waits behind the saves of the last keys, which would otherwise bring the note back.
  await saveNote(session, note);
  const shift = shiftSoFar(store.getState(), account.id, link.now());
  const offline_since = selectOfflineSince(store.getState());
  await commands.queue(handOver, { id, note, offline_since, ...shift }, 'Hand over shift', [
    { area: noteShelf.area, key: 'note', value: null },
  ]);
  await shelves.load([noteShelf.area]);

  const handover = selectRecord(store.getState(), handovers, id);
  if (handover) await leaveCopies(session, handover);
  return id;
}
