import { randomBytes } from 'node:crypto';
import { username } from '@icm/domain/accounts/account';
import { accessChanged } from './auth/callers';
import { Database } from './db/database';
import { findAccount, hashPassword, replacePassword } from './features/accounts/passwords';
import { environment, readSettings } from './settings';
import { exitWith, explained, StartupError } from './startup-errors';
import { systemClock } from './system-clock';

// The host's way back in for an administrator whom nobody else can help.

async function resetPassword(database: Database, name: string) {
  const account = await findAccount(database, name);
  if (!account) throw new StartupError([`There is no account "${name}".`]);

  const password = randomBytes(12).toString('base64url');
  await replacePassword(database.global, account.id, await hashPassword(password));
  if (account.site_id) {
    const author = {
      userId: account.id,
      action: 'host.reset_password',
      actedAt: new Date().toISOString(),
    };
    await database.site(account.site_id).write(({ journal }) => {
      journal.audit(null, account.id);
      journal.signal(accessChanged, {});
      return journal.flush();
    }, author);
  }
  console.log(
    `The new password of "${name}" is ${password}\nChange it in Settings after signing in.`,
  );
}

async function main() {
  const name = username.safeParse(process.argv[2]);
  if (!name.success) throw new StartupError(['Usage: npm run reset-password -- USER_NAME']);
  const database = new Database(readSettings(environment()).DATABASE_URL, systemClock);
  try {
    await resetPassword(database, name.data);
  } catch (error) {
    throw explained(error, database.url);
  } finally {
    await database.close();
  }
}

main().catch(exitWith);
