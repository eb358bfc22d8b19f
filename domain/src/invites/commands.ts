import { z } from 'zod';
import { accountSchema } from '../accounts/account';
import { admins, roleSchema } from '../api/access';
import { endpoint } from '../api/endpoint';
import { id, text } from '../api/fields';
import { deleteCommand } from '../api/standard-commands';
import { invites, inviteSchema } from './invite';

export const createInvite = endpoint({
  name: 'invites.create',
  summary: 'Create invite',
  method: 'POST',
  path: invites.path,
  status: 201,
  access: admins,
  input: z.object({ id: id.optional(), role: roleSchema }),
  output: inviteSchema,
});

export const revokeInvite = deleteCommand(invites, admins);

export const redeemInvite = endpoint({
  name: 'invites.redeem',
  summary: 'Join site',
  method: 'POST',
  path: '/api/invites/redeem',
  access: 'account',
  input: z.object({
    code: text(40)
      .min(1)
      .toUpperCase()
      .overwrite((code) => code.replace(/[\s-]/g, '')),
  }),
  output: accountSchema,
});
