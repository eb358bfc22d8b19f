import { deleteAccount } from '@icm/domain/accounts/commands';
import { siteHasOthers, wrongPassword } from '@icm/domain/problems/accounts';
import { defaultUserSettings, removedUserName, users } from '@icm/domain/users/user';
import { sql } from 'kysely';
import { accessChanged } from '../../auth/callers';
import type { SiteWriter } from '../../db/site-writer';
import { onAccountCall } from '../../http/handlers';
import { checkPassword } from '../accounts/passwords';
import { activeUsers } from './membership';

/** Their records stay, under a name that no longer says who they were. */
async function erasePerson(site: SiteWriter, id: string) {
  await site.update(users, {
    id,
    display_name: removedUserName,
    username: null,
    active: false,
    settings: defaultUserSettings,
    deleted_at: site.now,
  });
  // Writes this change's own audit record now, so that the old name is erased from it too.
  await site.journal.flush();
  await site
    .updateTable('audit_log')
    .set({
      changes: sql`changes - 'display_name' - 'username'`,
      overruled: null,
      record_name: null,
    })
    .where('collection', '=', users.name)
    .where('record_id', '=', id)
    .execute();
  await site
    .deleteFrom('receipts')
    .where(sql<boolean>`answer::text like '%"display_name"%' and answer ->> 'id' = ${id}`)
    .execute();
  await site.global.deleteFrom('accounts').where('id', '=', id).execute();
}

async function eraseSite(site: SiteWriter, userId: string) {
  if ((await activeUsers(site)).some(({ id }) => id !== userId)) throw siteHasOthers();
  await site.query(sql`set constraints all deferred`);
  // Most tables have no foreign key for the deletion to cascade along.
  const tables = await site.query(sql<{ name: string }>`
    select relname as name from pg_class join pg_attribute on attrelid = pg_class.oid
    where attname = 'site_id' and relkind in ('r', 'p') and not relispartition
      and relnamespace = current_schema()::regnamespace`);
  for (const { name } of tables) {
    await site.query(sql`delete from ${sql.table(name)} where site_id = ${site.id}`);
  }
  site.journal.signal(accessChanged, {});
}

export const accountDeletionRoute = onAccountCall(deleteAccount, async (call, input) => {
  const { account, services } = call;
  if (!(await checkPassword(services, account.username, input.password))) {
    throw wrongPassword('password');
  }
  if (!account.site_id) {
    await services.database.global.deleteFrom('accounts').where('id', '=', account.id).execute();
  } else if (input.delete_site) {
    await services.database.site(account.site_id).write((site) => eraseSite(site, account.id));
  } else {
    await call.commitTo(account.site_id, (site) => erasePerson(site, account.id));
  }
  return {};
});
