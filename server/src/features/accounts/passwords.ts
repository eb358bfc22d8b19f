import { hash, verify } from '@node-rs/argon2';
import type { Kysely } from 'kysely';
import type { Database } from '../../db/database';
import type { GlobalTables } from '../../db/tables';
import type { Services } from '../../services';
import { forgetGuesses, limitGuesses } from './guesses';

const subjectOf = (username: string) => `password:${username}`;

/** Argon2id, the library's default, with a random salt. */
export const hashPassword = (password: string) => hash(password.normalize('NFKC'));

export const findAccount = (database: Database, username: string) =>
  database.global
    .selectFrom('accounts')
    .selectAll()
    .where('username', '=', username)
    .executeTakeFirst();

/** The account, if this is its password. */
export function checkPassword(services: Services, username: string, password: string) {
  return limitGuesses(services, subjectOf(username), async () => {
    const account = await findAccount(services.database, username);
    // An unknown name takes as long to refuse as a wrong password.
    if (!account) return void (await hashPassword(password));
    return (await verify(account.password_hash, password.normalize('NFKC'))) ? account : undefined;
  });
}

/** Sets a password, and signs the account out everywhere but in the session to keep. */
export async function replacePassword(
  db: Kysely<GlobalTables>,
  accountId: string,
  passwordHash: string,
  sessionToKeep: string | null = null,
) {
  const { username } = await db
    .updateTable('accounts')
    .set({ password_hash: passwordHash })
    .where('id', '=', accountId)
    .returning('username')
    .executeTakeFirstOrThrow();
  await db
    .deleteFrom('sessions')
    .where('account_id', '=', accountId)
    .where('id', 'is distinct from', sessionToKeep)
    .execute();
  await forgetGuesses(db, subjectOf(username));
}
