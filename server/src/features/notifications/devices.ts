import { sql } from 'kysely';
import type { SiteReader } from '../../db/site-reader';
import type { SiteWriter } from '../../db/site-writer';
import type { PushSender } from '../../services/push-sender';
import { socketToken } from '../../services/socket-push-sender';

/** One person's sign-in on one phone or browser. It ends with the session, and its token too. */
export interface Device {
  session_id: string;
  user_id: string;
  muted_categories: string[];
  /** Notices from before the person signed in here, or joined the site, are not for it. */
  since: string;
  push_token: string | null;
  confirmed_position: number;
}

export function findDevices(site: SiteReader, sessionIds?: string[]) {
  return site.query(sql<Device>`
    select sessions.id as session_id, users.id as user_id, devices.push_token,
      users.settings -> 'muted_categories' as muted_categories,
      greatest(sessions.created_at, users.created_at) as since,
      coalesce(devices.confirmed_position, 0) as confirmed_position
    from users
    join sessions on sessions.account_id = users.id
    left join devices on devices.site_id = users.site_id and devices.session_id = sessions.id
    where users.site_id = ${site.id} and users.active
      ${sessionIds ? sql`and sessions.id = any(${sessionIds}::uuid[])` : sql``}`);
}

export const tokenFor = (sender: PushSender, { push_token, session_id }: Device) =>
  [...(push_token ? [push_token] : []), socketToken(session_id)].find((token) =>
    sender.accepts(token),
  );

export async function clearPushTokens(site: SiteWriter, tokens: string[]) {
  await site
    .updateTable('devices')
    .set({ push_token: null })
    .where('push_token', 'in', tokens)
    .execute();
}

/** On a shared phone the token passes to whoever is using it, so the phone is told once. */
export async function setPushToken(site: SiteWriter, sessionId: string, token: string | null) {
  if (token) await clearPushTokens(site, [token]);
  await site.query(sql`
    insert into devices (site_id, session_id, push_token)
    select ${site.id}, id, ${token} from sessions where id = ${sessionId}
    on conflict (site_id, session_id) do update set push_token = excluded.push_token`);
}

/** Takes the id of the last notice that each session has shown. */
export async function saveConfirmations(site: SiteWriter, lastShown: Map<string, string>) {
  await site.query(sql`
    insert into devices (site_id, session_id, confirmed_position)
    select notices.site_id, sessions.id, notices.position
    from unnest(${[...lastShown.keys()]}::uuid[], ${[...lastShown.values()]}::uuid[])
      as shown (session_id, notice_id)
    join sessions on sessions.id = shown.session_id
    join notices on notices.site_id = ${site.id} and notices.id = shown.notice_id
    on conflict (site_id, session_id) do update
    set confirmed_position = greatest(devices.confirmed_position, excluded.confirmed_position)`);
}
