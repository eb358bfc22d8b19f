import type { Draft, DraftStop, Step } from '@icm/domain/round-run/draft';
import type { DraftEntry } from '@icm/domain/round-run/entry';
import { repeat } from '@icm/domain/time/clock';
import { second } from '@icm/domain/time/durations';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { perSession, type Session, type SessionExtension } from '../../session/session';
import { shelf } from '../../store/shelves';
import { entriesOf, entryShelf, type Write } from './entries';

/** By round id. */
export const draftShelf = shelf<Draft>('round-drafts');

export const entryKey = (draft: Draft, stop: DraftStop) =>
  `${draft.submission_id}/${stop.planned.id}`;

// Every stop is looked up several times at each key press, and a new key would be hashed each time.
const keyedStops = weakMapMemoize((draft: Draft) =>
  draft.stops.map((stop) => ({ key: entryKey(draft, stop), stop })),
);

/** A draft with everything that has been entered so far. */
export interface Run {
  draft: Draft;
  steps: Step[];
}

/** The rounds that one person has begun on this device. */
class Drafts {
  private readonly runs = new WeakMap<Draft, Run>();

  constructor(private readonly session: Session) {}

  run(roundId: string): Run | undefined {
    const draft = draftShelf.select(this.session.store.getState())[roundId];
    return draft && this.runOf(draft);
  }

  /** The same objects for as long as nothing in them has changed. */
  runOf(draft: Draft): Run {
    const known = this.runs.get(draft);
    const entries = entriesOf(this.session);
    const steps = keyedStops(draft).map(({ key, stop }, index) => {
      const [entry, before] = [entries.get(key), known?.steps[index]];
      return before?.entry === entry ? before : { index, stop, entry };
    });
    if (known?.steps.every((step, index) => step === steps[index])) return known;
    const run = { draft, steps };
    this.runs.set(draft, run);
    return run;
  }

  enter(draft: Draft, stop: DraftStop, change: (entry: DraftEntry) => DraftEntry) {
    entriesOf(this.session).change(entryKey(draft, stop), change);
  }

  async add(draft: Draft, write: Write) {
    await write([{ area: draftShelf.area, key: draft.round.id, value: JSON.stringify(draft) }]);
    await this.session.shelves.load([draftShelf.area]);
  }

  remove(draft: Draft, write: Write) {
    const keys = keyedStops(draft).map(({ key }) => key);
    return entriesOf(this.session).remove(keys, async (changes) => {
      await write([{ area: draftShelf.area, key: draft.round.id, value: null }, ...changes]);
      await this.session.shelves.load([draftShelf.area]);
    });
  }
}

export const draftsOf = perSession((session) => new Drafts(session));

const retrySaveEveryMs = 5 * second;

export const draftKeeping: SessionExtension = {
  shelves: [draftShelf, entryShelf],
  whileSignedIn: (session) =>
    repeat(session.platform.clock, retrySaveEveryMs, () => void entriesOf(session).save()),
};
