import { randomUUID } from 'node:crypto';
import type { Session } from '@icm/domain/accounts/account';
import { accountDeactivated, wrongCredentials } from '@icm/domain/problems/accounts';
import { toInstant } from '@icm/domain/time/durations';
import type { Kysely } from 'kysely';
import { accessChanged, findCallers } from '../../auth/callers';
import type { GlobalTables } from '../../db/tables';
import type { AccountCall } from '../../http/handlers';
import type { Services } from '../../services';
import { checkPassword } from './passwords';

export async function endSession(db: Kysely<GlobalTables>, id: string) {
  await db.deleteFrom('sessions').where('id', '=', id).execute();
}

export async function startSession(
  { database, tokens, clock }: Services,
  accountId: string,
): Promise<Session> {
  const [id, now] = [randomUUID(), toInstant(clock.now())];
  await database.global
    .insertInto('sessions')
    .values({ id, account_id: accountId, created_at: now, renewed_at: now })
    .execute();
  const [caller] = await findCallers(database, [id]);
  if (caller) return { token: await tokens.issue(id), user: caller.account };

  await endSession(database.global, id);
  throw accountDeactivated();
}

export async function signInWithPassword(services: Services, username: string, password: string) {
  const account = await checkPassword(services, username, password);
  if (!account) throw wrongCredentials();
  return startSession(services, account.id);
}

/** Ends some of the caller's sessions. For a site's member, that is audited and closes sockets. */
export async function changeOwnAccess(
  { account, services, commitTo }: AccountCall,
  change: (db: Kysely<GlobalTables>) => Promise<void>,
) {
  if (!account.site_id) return services.database.global.transaction().execute(change);
  return commitTo(account.site_id, (site) => {
    site.journal.signal(accessChanged, {});
    return change(site.global);
  });
}
