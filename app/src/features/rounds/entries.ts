import { emptyEntry, type DraftEntry } from '@icm/domain/round-run/entry';
import type { StorageChange } from '../../platform/storage';
import { perSession, type Session } from '../../session/session';
import { shelf } from '../../store/shelves';
import { Listeners } from '../../sync/listeners';
import { oneAtATime } from '../../sync/one-at-a-time';

/** One small document for each form, so that a key press writes little however long the round. */
export const entryShelf = shelf<DraftEntry>('round-entries');

/** Stores the changes together with a command, so that a crash leaves both or neither. */
export type Write = (changes: StorageChange[]) => Promise<void>;

/** Opening a transaction any sooner would hold up the frame that shows the change. */
const saveAfterMs = 40;

/** The forms that one person is filling in. A change shows at once and is then saved. */
class Entries {
  private readonly onChanged = new Listeners();
  /** Entries stay here until they are on disk, so that a failed save can be tried again. */
  private readonly unsaved = new Map<string, DraftEntry>();

  constructor(private readonly session: Session) {}

  readonly subscribe = (listener: () => void) => {
    const stops = [this.onChanged.add(listener), this.session.store.subscribe(listener)];
    return () => stops.forEach((stop) => stop());
  };

  get(key: string) {
    const saved = entryShelf.select(this.session.store.getState());
    return this.unsaved.get(key) ?? saved[key] ?? emptyEntry;
  }

  change(key: string, change: (entry: DraftEntry) => DraftEntry) {
    this.unsaved.set(key, change(this.get(key)));
    void this.onChanged.tell();
    this.session.platform.clock.after(saveAfterMs, () => void this.save());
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

  async remove(keys: string[], write: Write) {
    await this.save();
    await write(keys.map((key) => ({ area: entryShelf.area, key, value: null })));
    for (const key of keys) this.unsaved.delete(key);
    await this.session.shelves.load([entryShelf.area]);
  }
}

export const entriesOf = perSession((session) => new Entries(session));

/** For a removal that no command goes with. */
export const writeAlone =
  ({ shelves, storage }: Session): Write =>
  (changes) =>
    shelves.reportingFailure(storage.write(changes));
