import { password } from '../accounts/account';
import { admins, everyone } from '../api/access';
import { changed } from '../api/effects';
import { endpoint } from '../api/endpoint';
import { byId, id } from '../api/fields';
import { updateCommand } from '../api/standard-commands';
import {
  defaultUserSettings,
  shownUserSchema,
  users,
  userSchema,
  userSettingsSchema,
} from './user';

export const updateUser = updateCommand(
  users,
  admins,
  userSchema.pick({ display_name: true, role: true, active: true }).partial().extend({ id }),
);

export const resetPassword = endpoint({
  name: 'users.reset_password',
  summary: 'Reset password',
  method: 'POST',
  path: '/api/users/:id/password',
  access: admins,
  input: byId.extend({ password }),
  output: shownUserSchema,
});

export const updateMySettings = endpoint({
  name: 'users.update_settings',
  summary: 'Change settings',
  method: 'PATCH',
  path: '/api/me/settings',
  access: everyone,
  input: userSettingsSchema.partial(),
  output: shownUserSchema,
  effects(edit, { userId, find }) {
    const settings = { ...defaultUserSettings, ...find(users, userId)?.settings, ...edit };
    return [changed(users, userId, { settings })];
  },
});
