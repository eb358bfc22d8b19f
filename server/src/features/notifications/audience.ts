import type { Channel } from '@icm/domain/notifications/channel';
import type { Notice } from '@icm/domain/notifications/notice';
import { sql } from 'kysely';
import type { SiteReader } from '../../db/site-reader';
import type { Device } from './devices';
import type { StoredNotice } from './queue-notices';

/** Leaves out what only the server needs. */
export function forSending({ id, category, title, body, data, created_at }: StoredNotice): Notice {
  return { id, category, title, body, data, created_at };
}

export function isForDevice({ audience, category, created_at }: StoredNotice, device: Device) {
  return (
    created_at >= device.since &&
    !device.muted_categories.includes(category) &&
    (audience?.user_ids.includes(device.user_id) ?? true)
  );
}

export function isForChannel({ audience, category }: StoredNotice, channel: Channel) {
  if (!channel.enabled && category !== 'test') return false;
  if (audience) return audience.channel_ids?.includes(channel.id) ?? false;
  const told = category === 'escalation' ? 'alarm' : category;
  return channel.categories.some((taken) => taken === told);
}

/** The notices that these tasks are about, by id. */
export async function noticesOf(site: SiteReader, tasks: { payload: { notice_id: string } }[]) {
  const ids = tasks.map(({ payload }) => payload.notice_id);
  const notices = await site
    .selectFrom('notices')
    .selectAll()
    .where(sql<boolean>`id = any(${ids}::uuid[])`)
    .execute();
  return new Map<string, StoredNotice>(notices.map((notice) => [notice.id, notice]));
}
