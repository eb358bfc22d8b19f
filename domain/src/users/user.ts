import { z } from 'zod';
import { everyone, roleSchema } from '../api/access';
import { collection, siteRecord } from '../api/collection';
import { instant, name } from '../api/fields';
import { unitSystemSchema } from '../units/units';

export const notificationCategorySchema = z.enum([
  'alarm',
  'warning',
  'early_warning',
  'stale',
  'work',
]);
export type NotificationCategory = z.infer<typeof notificationCategorySchema>;

export const userSettingsSchema = z.object({
  units: unitSystemSchema,
  default_form_mode: z.enum(['fill', 'quick']),
  /** Listing what is off keeps a new category on by default. */
  muted_categories: z.array(notificationCategorySchema).max(20),
  offline_days: z.int().min(1).max(90),
});
export type UserSettings = z.infer<typeof userSettingsSchema>;

export const defaultUserSettings: UserSettings = {
  units: 'as_recorded',
  default_form_mode: 'fill',
  muted_categories: [],
  offline_days: 14,
};

export const removedUserName = 'Removed user';

/** An account's membership of a site. It shares the account's id. */
export const userSchema = siteRecord.extend({
  display_name: name,
  username: z.string().nullable(),
  role: roleSchema,
  active: z.boolean(),
  settings: userSettingsSchema,
  deleted_at: instant.nullable(),
});
export type User = z.infer<typeof userSchema>;

/** A user in REST answers. Push tokens belong to devices and never leave the server. */
export const shownUserSchema = userSchema.extend({ push_token: z.null() });
export const asShown = (user: User) => ({ ...user, push_token: null });

export const users = collection({
  name: 'users',
  noun: 'user',
  schema: userSchema,
  readers: everyone,
  filters: ['role'],
});
