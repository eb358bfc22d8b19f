import { z } from 'zod';
import { id, instant } from '../api/fields';
import type { Channel } from './channel';

/** One notice on its way to one phone, mailbox or webhook. */
export const deliverySchema = z.object({
  id: z.string(),
  title: z.string(),
  via: z.enum(['push', 'email', 'webhook']),
  /** The channel's name, or the name of the person whose phone it is. */
  recipient: z.string(),
  channel_id: id.nullable(),
  status: z
    .enum(['waiting', 'retrying', 'sent', 'delivered', 'failed'])
    .describe('A push is "sent" until the push service gives its receipt.'),
  failures: z.int(),
  error: z.string().nullable(),
  created_at: instant,
  next_try_at: instant.nullable(),
});
export type Delivery = z.infer<typeof deliverySchema>;

/** What the server has for reaching people whose app is closed. */
export const reachSchema = z.object({
  has_push: z.boolean(),
  has_mail: z.boolean(),
  /** Signed-in phones with a push token, of people who have not muted alarms. */
  phones: z.int(),
});
export type Reach = z.infer<typeof reachSchema>;

export const isUsable = (channel: Channel, reach: Reach) =>
  channel.enabled && (channel.kind !== 'email' || reach.has_mail);
