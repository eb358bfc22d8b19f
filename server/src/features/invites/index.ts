import { randomInt } from 'node:crypto';
import { createInvite, redeemInvite, revokeInvite } from '@icm/domain/invites/commands';
import { inviteLifetimeMs, invites, isUsable } from '@icm/domain/invites/invite';
import { alreadyInSite, inviteUnusable } from '@icm/domain/problems/accounts';
import { toInstant } from '@icm/domain/time/durations';
import type { FeatureFactory } from '../../feature';
import { onAccountCall, onCommand } from '../../http/handlers';
import type { Services } from '../../services';
import { source } from '../../sync/source';
import { limitGuesses } from '../accounts/guesses';
import { addMember } from '../users/membership';

// No 0, 1, I or O, which are misread when a code is copied by hand.
const codeAlphabet = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

const randomCode = () =>
  Array.from({ length: 8 }, () => codeAlphabet.charAt(randomInt(codeAlphabet.length))).join('');

async function siteOfCode(services: Services, accountId: string, code: string) {
  const entry = await limitGuesses(services, `invite:${accountId}`, () =>
    services.database.global
      .selectFrom('invite_codes')
      .selectAll()
      .where('code', '=', code)
      .executeTakeFirst(),
  );
  if (!entry) throw inviteUnusable();
  return entry;
}

export const invitesFeature: FeatureFactory = (services) => ({
  sources: [source(invites)],
  routes: [
    onCommand(createInvite, async (site, input) => {
      const expires_at = toInstant(Date.parse(site.now) + inviteLifetimeMs);
      const invite = await site.insert(invites, { ...input, code: randomCode(), expires_at });
      await site.global
        .insertInto('invite_codes')
        .values({ code: invite.code, site_id: site.id, invite_id: invite.id })
        .execute();
      return invite;
    }),

    onCommand(revokeInvite, async (site, { id }) => {
      const invite = await site.remove(invites, id);
      await site.global.deleteFrom('invite_codes').where('code', '=', invite.code).execute();
      return invite;
    }),

    onAccountCall(redeemInvite, async ({ account, commitTo }, { code }) => {
      const { site_id, invite_id } = await siteOfCode(services, account.id, code);
      return commitTo(site_id, async (site) => {
        if (account.site_id) throw alreadyInSite();
        const invite = await site.find(invites, invite_id);
        if (!invite || !isUsable(invite, Date.parse(site.now))) throw inviteUnusable();

        const member = await addMember(site, account, invite.role);
        await site.update(invites, { id: invite.id, used_by: member.id });
        return member;
      });
    }),
  ],
});
