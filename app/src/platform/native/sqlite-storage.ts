import { Mutex } from 'async-mutex';
import type { Storage, StorageChange } from '../storage';

/** The part of expo-sqlite's database that the store uses. */
export interface SqlDatabase {
  execAsync(statements: string): Promise<void>;
  runAsync(statement: string, values: string[]): Promise<unknown>;
  getAllAsync<Row>(query: string, values: string[]): Promise<Row[]>;
  withTransactionAsync(work: () => Promise<void>): Promise<void>;
  closeAsync(): Promise<void>;
}

function apply(db: SqlDatabase, change: StorageChange) {
  if (!('key' in change)) return db.runAsync('delete from entries where area = ?', [change.area]);
  const { area, key, value } = change;
  return value === null
    ? db.runAsync('delete from entries where area = ? and key = ?', [area, key])
    : db.runAsync('insert or replace into entries values (?, ?, ?)', [area, key, value]);
}

export async function sqliteStorage(db: SqlDatabase): Promise<Storage> {
  // FULL makes a commit survive a flat battery, not only a killed app.
  await db.execAsync(`
    pragma journal_mode = wal;
    pragma synchronous = full;
    create table if not exists entries (
      area text not null, key text not null, value text not null, primary key (area, key)
    );`);

  // One connection has one transaction, which any statement run meanwhile would join.
  const turn = new Mutex();
  const select = (condition: string, values: string[]) =>
    turn.runExclusive(() =>
      db.getAllAsync<{ key: string; value: string }>(
        `select key, value from entries where ${condition}`,
        values,
      ),
    );

  return {
    read: async (area) =>
      new Map((await select('area = ?', [area])).map(({ key, value }) => [key, value])),
    get: async (area, key) => (await select('area = ? and key = ?', [area, key]))[0]?.value,
    write: (changes) =>
      turn.runExclusive(() =>
        db.withTransactionAsync(async () => {
          for (const change of changes) await apply(db, change);
        }),
      ),
    // A phone runs one copy of the app.
    onChangedElsewhere: () => undefined,
    whenLeader: () => Promise.resolve(),
    close: () => turn.runExclusive(() => db.closeAsync()),
  };
}
