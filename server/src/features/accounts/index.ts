import { randomUUID } from 'node:crypto';
import {
  changePassword,
  createAccount,
  getMe,
  signIn,
  signOut,
} from '@icm/domain/accounts/commands';
import { usernameTaken, wrongPassword } from '@icm/domain/problems/accounts';
import { toInstant } from '@icm/domain/time/durations';
import type { FeatureFactory } from '../../feature';
import { onAccountCall, onPublicCall } from '../../http/handlers';
import { commandHeadersOf } from '../../http/receipts';
import { checkPassword, findAccount, hashPassword, replacePassword } from './passwords';
import { changeOwnAccess, endSession, signInWithPassword, startSession } from './sessions';

export const accountsFeature: FeatureFactory = (services) => ({
  routes: [
    onPublicCall(createAccount, async ({ request }, { password, ...names }) => {
      const { key } = commandHeadersOf(request);
      const created = await services.database.global
        .insertInto('accounts')
        .values({
          ...names,
          id: randomUUID(),
          password_hash: await hashPassword(password),
          creation_key: key,
          created_at: toInstant(services.clock.now()),
        })
        .onConflict((conflict) => conflict.column('username').doNothing())
        .returning('id')
        .executeTakeFirst();
      if (created) return startSession(services, created.id);

      // A receipt would hold the token, so a repeat of this call signs in instead.
      const existing = await findAccount(services.database, names.username);
      if (!key || existing?.creation_key !== key) throw usernameTaken();
      return signInWithPassword(services, names.username, password);
    }),

    onPublicCall(signIn, (_call, { username, password }) =>
      signInWithPassword(services, username, password),
    ),

    onAccountCall(getMe, ({ account }) => Promise.resolve(account)),

    onAccountCall(signOut, async (call) => {
      await changeOwnAccess(call, (db) => endSession(db, call.sessionId));
      return {};
    }),

    onAccountCall(changePassword, async (call, input) => {
      const account = await checkPassword(services, call.account.username, input.current_password);
      if (!account) throw wrongPassword('current_password');
      const passwordHash = await hashPassword(input.new_password);
      await changeOwnAccess(call, (db) =>
        replacePassword(db, account.id, passwordHash, call.sessionId),
      );
      return {};
    }),
  ],
});
