import { points } from '@icm/domain/points/point';
import { perSession, type Session } from '../../session/session';
import { selectRecords } from '../../store/records';
import { shelf } from '../../store/shelves';
import type { State } from '../../store/store';
import { latestRowsOf } from '../readings/latest-rows';

const mostKept = 1000;
const mostRemembered = 100;

/** When each point's trend was last looked at. */
export const viewedShelf = shelf<number>('viewed-trends');

const newestFirst = (viewed: Readonly<Record<string, number>>) =>
  Object.entries(viewed)
    .sort(([, a], [, b]) => b - a)
    .map(([id]) => id);

export const noteViewed = ({ shelves, link }: Session, pointId: string) =>
  shelves.update(viewedShelf, (viewed) => {
    const forgotten = newestFirst(viewed).slice(mostRemembered - 1);
    return { ...Object.fromEntries(forgotten.map((id) => [id, null])), [pointId]: link.now() };
  });

export interface Need {
  select: (state: State) => Iterable<string>;
  place: number;
}

export const needsOf = perSession(() => new Set<Need>());

/** Reads each list only if there is still room. */
export function firstFew(
  most: number,
  lists: (() => Iterable<string>)[],
  counts: (id: string) => boolean,
) {
  const taken = new Set<string>();
  for (const list of lists) {
    for (const id of list()) {
      if (counts(id) && taken.add(id).size === most) return taken;
    }
  }
  return taken;
}

/** The points whose trends the person most likely needs with no connection. */
export function pointsToKeep(session: Session) {
  const state = session.store.getState();
  const needs = [...needsOf(session)].sort((a, b) => a.place - b.place);
  const lists = [
    () => newestFirst(viewedShelf.select(state)),
    ...needs.map((need) => () => need.select(state)),
    () => selectRecords(state, points).map(({ id }) => id),
  ];
  return firstFew(mostKept, lists, (id) => latestRowsOf(session).get(id) !== undefined);
}
