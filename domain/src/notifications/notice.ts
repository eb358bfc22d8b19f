import { z } from 'zod';
import { byId, id, instant } from '../api/fields';
import { signal } from '../sync/signals';
import { notificationCategorySchema } from '../users/user';

/** Most pressing first. Nobody can mute the first or the last. */
export const noticeCategorySchema = z.enum([
  'escalation',
  ...notificationCategorySchema.options,
  'test',
]);
export type NoticeCategory = z.infer<typeof noticeCategorySchema>;

/** Something that people are told, on their devices and through the site's channels. */
export const noticeSchema = z.object({
  id,
  category: noticeCategorySchema,
  title: z.string(),
  body: z.string(),
  /** What it is about. A notice about several alerts names the first, and counts them all. */
  data: z.object({
    alert_id: id.optional(),
    alert_count: z.int().optional(),
    /** On a reminder, the minutes for which the alarm has gone unacknowledged. */
    open_min: z.int().optional(),
    work_order_id: id.optional(),
  }),
  created_at: instant,
});
export type Notice = z.infer<typeof noticeSchema>;

export const isUrgent = ({ category }: Pick<Notice, 'category'>) =>
  category === 'alarm' || category === 'escalation';

/** Android shows nothing that is sent to a channel which the app has not made. */
export const androidChannelOf = (notice: Pick<Notice, 'category'>) =>
  isUrgent(notice) ? 'alarms' : 'notices';

/** A device that has been away gets at most this many of the notices that waited, the newest. */
export const longestBacklog = 100;

/** Notices for one device, oldest first. They come again on each connection until confirmed. */
export const pushed = signal('push', z.object({ notices: z.array(noticeSchema) }));

/** The device has shown this notice and all before it. */
export const pushConfirmed = signal('push-confirmed', byId);
