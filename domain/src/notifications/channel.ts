import { z } from 'zod';
import { admins } from '../api/access';
import { collection, siteRecord } from '../api/collection';
import { name } from '../api/fields';
import { notificationCategorySchema } from '../users/user';

export const mostChannels = 50;

export const channelKindSchema = z.enum(['email', 'webhook']);
export type ChannelKind = z.infer<typeof channelKindSchema>;

/** Notices about work are for one person, so no channel takes them. */
export const channelCategorySchema = notificationCategorySchema.exclude(['work']);

/** A mailbox or a webhook that is told of the site's alerts. */
export const channelSchema = siteRecord.extend({
  name,
  kind: channelKindSchema,
  address: z
    .string()
    .describe("An e-mail address, or a webhook's origin. The rest of its address may be a secret."),
  /** With none, the channel is told only by the escalation steps that name it. */
  categories: z.array(channelCategorySchema).max(20),
  enabled: z.boolean(),
});
export type Channel = z.infer<typeof channelSchema>;

export const channels = collection({
  name: 'notification_channels',
  noun: 'channel',
  schema: channelSchema,
  readers: admins,
});
