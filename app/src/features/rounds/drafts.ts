import type { Draft, DraftStop, Step } from '@icm/domain/round-run/draft';
import { emptyEntry, type DraftEntry } from '@icm/domain/round-run/entry';
import { repeat } from '@icm/domain/time/clock';
import { second } from '@icm/domain/time/durations';
import type { StorageChange } from '../../platform/storage';
import { perSession, type Session, type SessionExtension } from '../../session/session';
import { shelf } from '../../store/shelves';
import { Listeners } from '../../sync/listeners';
import { oneAtATime } from '../../sync/one-at-a-time';

/** By round id. */
export const draftShelf = shelf<Draft>('round-drafts');

/** One small document for each stop, so that a key press writes little however long the round. */
const entryShelf = shelf<DraftEntry>('round-entries');

const entryKey = (draft: Draft, stop: DraftStop) => `${draft.submission_id}/${stop.planned.id}`;

/** A draft with everything that has been entered so far. */
export interface Run {
  draft: Draft;
  steps: Step[];
}

type Write = (changes: StorageChange[]) => Promise<void>;

/** The rounds that one person has begun on this device. An entry shows at once and is then saved. */
class Drafts {
  private readonly onEntered = new Listeners();
  private readonly runs = new WeakMap<Draft, Run>();
  /** Entries stay here until they are on disk, so that a failed save can be tried again. */
  private readonly unsaved = new Map<string, DraftEntry>();

  constructor(private readonly session: Session) {}

  readonly subscribe = (listener: () => void) => {
    const stops = [this.onEntered.add(listener), this.session.store.subscribe(listener)];
    return () => stops.forEach((stop) => stop());
  };

  /** The same objects for as long as nothing in them has changed. */
  run(roundId: string): Run | undefined {
    const state = this.session.store.getState();
    const draft = draftShelf.select(state)[roundId];
    if (!draft) return undefined;

    const before = this.runs.get(draft)?.steps;
    const steps = draft.stops.map((stop, index) => {
      const entry = this.entry(entryKey(draft, stop));
      return before?.[index]?.entry === entry ? before[index] : { index, stop, entry };
    });
    if (!before?.every((step, index) => step === steps[index]))
      this.runs.set(draft, { draft, steps });
    return this.runs.get(draft);
  }

  enter(draft: Draft, stop: DraftStop, change: (entry: DraftEntry) => DraftEntry) {
    const key = entryKey(draft, stop);
    this.unsaved.set(key, change(this.entry(key)));
    void this.onEntered.tell();
    void this.save();
  }

  /** Never rejects: a failure shows as a banner on every screen. */
  readonly save = oneAtATime(async () => {
    const saving = [...this.unsaved];
    try {
      await this.session.shelves.save(entryShelf, Object.fromEntries(saving));
    } catch {
      return;
    }
    for (const [key, entry] of saving)
      if (this.unsaved.get(key) === entry) this.unsaved.delete(key);
  });

  /** `write` stores the changes together with a command, so a crash leaves both or neither. */
  async add(draft: Draft, write: Write) {
    await write([{ area: draftShelf.area, key: draft.round.id, value: JSON.stringify(draft) }]);
    await this.session.shelves.load([draftShelf.area]);
  }

  async remove(draft: Draft, write: Write) {
    const keys = draft.stops.map((stop) => entryKey(draft, stop));
    await this.save();
    await write([
      { area: draftShelf.area, key: draft.round.id, value: null },
      ...keys.map((key) => ({ area: entryShelf.area, key, value: null })),
    ]);
    await this.session.shelves.load([draftShelf.area, entryShelf.area]);
    for (const key of keys) this.unsaved.delete(key);
  }

  private entry(key: string) {
    const saved = entryShelf.select(this.session.store.getState());
    return this.unsaved.get(key) ?? saved[key] ?? emptyEntry;
  }
}

export const draftsOf = perSession((session) => new Drafts(session));

const retrySaveEveryMs = 5 * second;

export const draftKeeping: SessionExtension = {
  shelves: [draftShelf, entryShelf],
  whileSignedIn: (session) =>
    repeat(session.platform.clock, retrySaveEveryMs, () => void draftsOf(session).save()),
};
