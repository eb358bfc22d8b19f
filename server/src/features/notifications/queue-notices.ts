import { randomUUID } from 'node:crypto';
import { nothing } from '@icm/domain/api/fields';
import type { Notice } from '@icm/domain/notifications/notice';
import { signal } from '@icm/domain/sync/signals';
import { sql } from 'kysely';
import type { SiteWriter } from '../../db/site-writer';
import { taskInsertion } from '../../jobs/tasks';

export interface Audience {
  user_ids: string[];
  channel_ids?: string[];
}

export interface NewNotice extends Omit<Notice, 'id' | 'created_at'> {
  /** Without one, everyone on the site is told, and each channel that takes the category. */
  audience?: Audience;
}

export const noticesQueued = signal('notices-queued', nothing);
export const routingKind = 'route-notice';

/**
 * Tells people once this write has committed. It costs one statement however many they are:
 * devices and channels are looked up afterwards, outside the site's lock.
 */
export async function queueNotices(site: SiteWriter, notices: NewNotice[]) {
  if (notices.length === 0) return;
  const rows = notices.map((notice, index) => ({ ...notice, id: randomUUID(), position: index }));
  const routing = rows.map(({ id }) => ({ kind: routingKind, payload: { notice_id: id } }));
  await site.query(sql`
    with routing as (${taskInsertion(site, routing)})
    insert into notices (site_id, id, position, category, title, body, data, audience, created_at)
    select ${site.id}, id,
      position + (select coalesce(max(position), 0) + 1 from notices where site_id = ${site.id}),
      category, title, body, data, audience, ${site.now}
    from jsonb_populate_recordset(null::notices, ${JSON.stringify(rows)}::jsonb)`);
  site.journal.signal(noticesQueued, {});
}
