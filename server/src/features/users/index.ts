import { resetPassword, updateMySettings, updateUser } from '@icm/domain/users/commands';
import { asShown, users } from '@icm/domain/users/user';
import { accessChanged } from '../../auth/callers';
import type { FeatureFactory } from '../../feature';
import { onCommand, onMemberCall } from '../../http/handlers';
import { source } from '../../sync/source';
import { hashPassword, replacePassword } from '../accounts/passwords';
import { accountDeletionRoute } from './account-deletion';
import { expiredSessionsSweep } from './expired-sessions';
import { accessObserver } from './membership';

export const usersFeature: FeatureFactory = () => ({
  sources: [source(users, { enrich: (_site, found) => found.map(asShown) })],
  observers: [accessObserver],
  sweeps: [expiredSessionsSweep],
  routes: [
    onCommand(updateUser, (site, edit) => site.edit(users, edit).then(asShown)),

    onCommand(updateMySettings, async (site, edit, { id }) => {
      const { settings } = await site.get(users, id);
      return asShown(await site.update(users, { id, settings: { ...settings, ...edit } }));
    }),

    onMemberCall(resetPassword, async ({ commit, sessionId }, { id, password }) => {
      const passwordHash = await hashPassword(password);
      return commit(async (site) => {
        const user = await site.getLive(users, id);
        await replacePassword(site.global, id, passwordHash, sessionId);
        site.journal.audit(users, user);
        site.journal.signal(accessChanged, {});
        return asShown(user);
      });
    }),

    accountDeletionRoute,
  ],
});
