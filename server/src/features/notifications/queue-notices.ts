import { randomUUID } from 'node:crypto';
import { id } from '@icm/domain/api/fields';
import { noticeSchema, type Notice } from '@icm/domain/notifications/notice';
import { signal } from '@icm/domain/sync/signals';
import { sql } from 'kysely';
import { z } from 'zod';
import type { SiteReader } from '../../db/site-reader';
import type { SiteWriter } from '../../db/site-writer';
import { taskInsertion } from '../../jobs/tasks';

const audienceSchema = z.object({ user_ids: z.array(id), channel_ids: z.array(id).optional() });

const storedNoticeSchema = noticeSchema.extend({
  /** Counts a site's notices in the order of their commits, without gaps. */
  position: z.int(),
  audience: audienceSchema.nullable(),
});
export type StoredNotice = z.infer<typeof storedNoticeSchema>;

export interface NewNotice extends Omit<Notice, 'id' | 'created_at'> {
  /** Without one, everyone on the site is told, and each channel that takes the category. */
  audience?: z.infer<typeof audienceSchema>;
}

/** It carries the notices, or none if they do not fit or this release cannot read them. */
export const noticesQueued = signal('notices-queued', z.array(storedNoticeSchema).catch([]));
const mostBytesCarried = 7000;

export const routingKind = 'route-notice';

export async function lastPosition(site: SiteReader) {
  const newest = await site
    .selectFrom('notices')
    .select('position')
    .orderBy('position', 'desc')
    .limit(1)
    .executeTakeFirst();
  return newest?.position ?? 0;
}

/**
 * Tells people once this write has committed. The cost is the same however many they are: devices
 * and channels are looked up afterwards, outside the site's lock.
 */
export async function queueNotices(site: SiteWriter, notices: NewNotice[]) {
  if (notices.length > 0) queueNoticesAfter(site, await lastPosition(site), notices);
}

/** For a write that has just read the `lastPosition`. It waits for nothing. */
export function queueNoticesAfter(site: SiteWriter, position: number, notices: NewNotice[]) {
  if (notices.length === 0) return;
  const stored = notices.map((notice, index): StoredNotice => ({
    ...notice,
    id: randomUUID(),
    position: position + 1 + index,
    audience: notice.audience ?? null,
    created_at: site.now,
  }));
  const json = JSON.stringify(stored);
  site.journal.signal(noticesQueued, Buffer.byteLength(json) <= mostBytesCarried ? stored : []);

  const routing = stored.map(({ id }) => ({ kind: routingKind, payload: { notice_id: id } }));
  site.send(sql`
    with routing as (${taskInsertion(site, routing)})
    insert into notices (site_id, id, position, category, title, body, data, audience, created_at)
    select ${site.id}, id, position, category, title, body, data, audience, created_at
    from jsonb_populate_recordset(null::notices, ${json}::jsonb)`);
}
