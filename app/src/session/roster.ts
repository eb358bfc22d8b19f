import type { Storage } from '../platform/storage';
import type { Person } from './session';

export interface RosterEntry extends Person {
  /** Signed out, but the server has yet to get their last work and to end their token. */
  isLeaving?: boolean;
}

/** Someone who is no longer signed in, but whose work this device holds. */
export interface Absentee {
  id: string;
  name: string;
  siteId: string | null;
  hasUnsent: boolean;
  /** Their last command that the server took. If it still has that one, it has them all. */
  lastKey: string | undefined;
}

/** Who is signed in on this device. */
export interface Roster {
  people: RosterEntry[];
  absentees: Absentee[];
  currentId: string | undefined;
  /** The address that was last signed in to. */
  lastServer: string | undefined;
}

export async function readRoster(storage: Storage): Promise<Roster> {
  const [people, absentees, choices] = await Promise.all([
    storage.read('people'),
    storage.read('absentees'),
    storage.read('choices'),
  ]);
  return {
    people: [...people.values()].map((text) => JSON.parse(text) as RosterEntry),
    absentees: [...absentees.values()].map((text) => JSON.parse(text) as Absentee),
    currentId: choices.get('currentId'),
    lastServer: choices.get('lastServer'),
  };
}

const setterIn =
  <Entry>(area: string) =>
  (id: string, entry: Entry | null) => ({
    area,
    key: id,
    value: entry === null ? null : JSON.stringify(entry),
  });

export const setPerson = setterIn<RosterEntry>('people');
export const setAbsentee = setterIn<Absentee>('absentees');

export const setChoice = (key: 'currentId' | 'lastServer', value: string | null) => ({
  area: 'choices',
  key,
  value,
});
