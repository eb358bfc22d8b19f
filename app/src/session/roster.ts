import type { Storage } from '../platform/storage';
import type { Person } from './session';

export interface RosterEntry extends Person {
  /** Signed out, but the server has yet to get their last work and to end their token. */
  isLeaving?: boolean;
}

/** Who is signed in on this device. */
export interface Roster {
  people: RosterEntry[];
  currentId: string | undefined;
  /** The address that was last signed in to. */
  lastServer: string | undefined;
}

export async function readRoster(storage: Storage): Promise<Roster> {
  const [people, choices] = await Promise.all([storage.read('people'), storage.read('choices')]);
  return {
    people: [...people.values()].map((text) => JSON.parse(text) as RosterEntry),
    currentId: choices.get('currentId'),
    lastServer: choices.get('lastServer'),
  };
}

export const setPerson = (id: string, entry: RosterEntry | null) => ({
  area: 'people',
  key: id,
  value: entry && JSON.stringify(entry),
});

export const setChoice = (key: 'currentId' | 'lastServer', value: string | null) => ({
  area: 'choices',
  key,
  value,
});
