import { randomInt } from 'node:crypto';
import { createInvite, redeemInvite, revokeInvite } from '@icm/domain/invites/commands';
import { inviteLifetimeMs, invites, isUsable } from '@icm/domain/invites/invite';
import { alreadyInSite, inviteUnusable } from '@icm/domain/problems/accounts';
import { day, toInstant } from '@icm/domain/time/durations';
import { users, type User } from '@icm/domain/users/user';
import { sql } from 'kysely';
import { observe } from '../../db/observer';
import type { SiteReader } from '../../db/site-reader';
import type { SiteWriter } from '../../db/site-writer';
import type { FeatureFactory } from '../../feature';
import { onAccountCall, onCommand, type AccountCall } from '../../http/handlers';
import type { Sweep } from '../../jobs/sweeps';
import { source } from '../../sync/source';
import { limitGuesses } from '../accounts/guesses';
import { addMember } from '../users/membership';

// No 0, 1, I or O, which are misread when a code is copied by hand.
const codeAlphabet = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

const randomCode = () =>
  Array.from({ length: 8 }, () => codeAlphabet.charAt(randomInt(codeAlphabet.length))).join('');

/** The new member, or undefined when the code is unknown, used or expired. */
async function redeem({ services, account, commitTo }: AccountCall, code: string) {
  const entry = await services.database.global
    .selectFrom('invite_codes')
    .selectAll()
    .where('code', '=', code)
    .executeTakeFirst();
  if (!entry) return undefined;

  // Thrown, so that a wrong guess leaves no receipt or audit record on the site.
  const unusable = inviteUnusable();
  return commitTo(entry.site_id, async (site) => {
    if (account.site_id) throw alreadyInSite();
    const invite = await site.find(invites, entry.invite_id);
    if (!invite || !isUsable(invite, Date.parse(site.now))) throw unusable;

    const member = await addMember(site, account, invite.role);
    await site.update(invites, { id: invite.id, used_by: member.id });
    return member;
  }).catch((error: unknown) => {
    if (error === unusable) return undefined;
    throw error;
  });
}

async function revoke(site: SiteWriter, id: string) {
  const invite = await site.remove(invites, id);
  await site.global.deleteFrom('invite_codes').where('code', '=', invite.code).execute();
  return invite;
}

const isAdministrator = (user: User | null) => user?.role === 'admin' && user.active;

/** An administrator has seen every code, and could come back with one under a new account. */
const revokeWithAdministrator = observe(users, async (site, changes) => {
  if (!changes.some(({ before, after }) => isAdministrator(before) && !isAdministrator(after)))
    return;
  for (const { id } of await site.where(invites, sql`used_by is null`)) await revoke(site, id);
});

const keptAfterExpiryMs = 30 * day;

/** The audit log goes on saying who invited whom. */
const oldInvitesSweep: Sweep = {
  name: 'old invites',
  lane: 'upkeep',
  async run(access, now) {
    const findOld = (site: SiteReader) =>
      site.where(invites, sql`expires_at < ${toInstant(now - keptAfterExpiryMs)}`, sql`limit 20`);
    if ((await access.read(findOld)).length === 0) return;
    await access.write(async (site) => {
      for (const { id } of await findOld(site)) await revoke(site, id);
    });
  },
};

export const invitesFeature: FeatureFactory = (services) => ({
  sources: [source(invites)],
  observers: [revokeWithAdministrator],
  sweeps: [oldInvitesSweep],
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

    onCommand(revokeInvite, (site, { id }) => revoke(site, id)),

    onAccountCall(redeemInvite, async (call, { code }) => {
      const subject = `invite:${call.account.id}`;
      const member = await limitGuesses(services, subject, () => redeem(call, code));
      if (!member) throw inviteUnusable();
      return member;
    }),
  ],
});
