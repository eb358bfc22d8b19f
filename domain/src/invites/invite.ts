import { z } from 'zod';
import { admins, roleSchema } from '../api/access';
import { collection, siteRecord } from '../api/collection';
import { id, instant } from '../api/fields';
import { day } from '../time/durations';

export const inviteLifetimeMs = 7 * day;

export const inviteSchema = siteRecord.extend({
  code: z.string(),
  role: roleSchema,
  expires_at: instant,
  used_by: id.nullable(),
});
export type Invite = z.infer<typeof inviteSchema>;

export const invites = collection({
  name: 'invites',
  noun: 'invite',
  schema: inviteSchema,
  readers: admins,
});

export const isUsable = (invite: Invite, now: number) =>
  invite.used_by === null && now < Date.parse(invite.expires_at);
