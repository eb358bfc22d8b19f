import type { Account } from '@icm/domain/accounts/account';
import type { Role } from '@icm/domain/api/access';
import { nothing } from '@icm/domain/api/fields';
import { signal } from '@icm/domain/sync/signals';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { SharedReads } from '../db/shared-reads';
import { perServer } from '../per-server';

/** A signed-in account on one device. */
export interface Caller {
  sessionId: string;
  account: Account;
}

export type Member = Account & { site_id: string; role: Role };

export const isMember = (account: Account): account is Member => account.role !== null;

/** Sent when a session ends or a role changes, so that open sockets are checked again. */
export const accessChanged = signal('access-changed', nothing);

/** The sessions among these that are still good, with each person's present site and role. */
export async function findCallers(
  database: Pick<Database, 'global'>,
  sessionIds: string[],
): Promise<Caller[]> {
  const { rows } = await sql<Account & { session_id: string }>`
    select sessions.id as session_id, accounts.id, accounts.username, accounts.site_id, users.role,
      coalesce(users.display_name, accounts.display_name) as display_name
    from sessions
    join accounts on accounts.id = sessions.account_id
    left join users on users.site_id = accounts.site_id and users.id = accounts.id
    where sessions.id = any(${sessionIds}::uuid[]) and users.active is not false
  `.execute(database.global);
  return rows.map(({ session_id, ...account }) => ({ sessionId: session_id, account }));
}

/** `findCallers` for one session. Requests that arrive together share a query. */
export const callerFinder = perServer(({ database }) => {
  const reads = new SharedReads(async (_first: string, sessionIds) => {
    const callers = await findCallers(database, sessionIds);
    return new Map(callers.map((caller) => [caller.sessionId, caller]));
  });
  return async (sessionId: string) => (await reads.ask(sessionId)).get(sessionId);
});
