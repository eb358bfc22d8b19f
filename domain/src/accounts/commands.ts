import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { name, nothing } from '../api/fields';
import { accountSchema, password, sessionSchema, typedPassword, username } from './account';

export const createAccount = endpoint({
  name: 'accounts.create',
  summary: 'Create account',
  method: 'POST',
  path: '/api/accounts',
  status: 201,
  access: 'public',
  input: z.object({ username, password, display_name: name }),
  output: sessionSchema,
});

export const signIn = endpoint({
  name: 'accounts.sign_in',
  summary: 'Sign in',
  method: 'POST',
  path: '/api/sign-in',
  access: 'public',
  input: z.object({ username, password: typedPassword }),
  output: sessionSchema,
});

export const signOut = endpoint({
  name: 'accounts.sign_out',
  summary: 'Sign out on this device',
  method: 'POST',
  path: '/api/sign-out',
  access: 'account',
  input: nothing,
  output: nothing,
});

export const getMe = endpoint({
  name: 'accounts.me',
  summary: 'Read the signed-in account',
  method: 'GET',
  path: '/api/me',
  access: 'account',
  input: nothing,
  output: accountSchema,
});

export const changePassword = endpoint({
  name: 'accounts.change_password',
  summary: 'Change password and sign out other devices',
  method: 'POST',
  path: '/api/me/password',
  access: 'account',
  input: z.object({ current_password: typedPassword, new_password: password }),
  output: nothing,
});

export const deleteAccount = endpoint({
  name: 'accounts.delete',
  summary: 'Delete account',
  method: 'POST',
  path: '/api/me/delete',
  access: 'account',
  input: z.object({ password: typedPassword, delete_site: z.boolean().default(false) }),
  output: nothing,
});
