import { Migrator, sql, type Kysely, type Migration } from 'kysely';
import { migrations } from './migrations/index';

const asMigration = (statements: string): Migration => ({
  up: async (db) => void (await sql.raw(statements).execute(db)),
});

export async function migrate<Tables>(db: Kysely<Tables>) {
  const all = Object.entries(migrations).map(([name, text]) => [name, asMigration(text)] as const);
  const provider = { getMigrations: () => Promise.resolve(Object.fromEntries(all)) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error as Error;
}
