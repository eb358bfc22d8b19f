import type { Account } from '@icm/domain/accounts/account';
import type { Role } from '@icm/domain/api/access';
import { alreadyInSite, lastAdministrator } from '@icm/domain/problems/accounts';
import { notFound } from '@icm/domain/problems/general';
import { defaultUserSettings, users } from '@icm/domain/users/user';
import { sql } from 'kysely';
import { accessChanged, type Member } from '../../auth/callers';
import { observe } from '../../db/observer';
import type { SiteReader } from '../../db/site-reader';
import type { SiteWriter } from '../../db/site-writer';

export async function addMember(site: SiteWriter, account: Account, role: Role): Promise<Member> {
  const { numUpdatedRows } = await site.global
    .updateTable('accounts')
    .set({ site_id: site.id })
    .where('id', '=', account.id)
    .where('site_id', 'is', null)
    .executeTakeFirst();
  if (numUpdatedRows === 0n) throw alreadyInSite();

  const member = { ...account, site_id: site.id, role };
  await site.insert(users, { ...member, active: true, settings: defaultUserSettings });
  return member;
}

export const activeUsers = (site: SiteReader) => site.where(users, sql`active`);

/** Checks that work can be given to this person. Nobody, for unassigned work, passes too. */
export async function checkAssignee(site: SiteReader, userId: string | null | undefined) {
  if (userId && !(await site.find(users, userId))?.active)
    throw notFound(users.noun, 'assignee_id');
}

/** Keeps an administrator on the site, and makes a change of access take effect at once. */
export const accessObserver = observe(users, async (site, changes) => {
  const affected = changes
    .filter(
      ({ before, after }) =>
        before && (before.role !== after.role || before.active !== after.active),
    )
    .map(({ after }) => after);
  if (affected.length === 0) return;

  if (!(await activeUsers(site)).some(({ role }) => role === 'admin')) throw lastAdministrator();
  for (const leaver of affected.filter(({ active }) => !active)) {
    await site.global.deleteFrom('sessions').where('account_id', '=', leaver.id).execute();
  }
  site.journal.signal(accessChanged, {});
});
