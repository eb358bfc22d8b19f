import { z } from 'zod';
import { admins } from '../api/access';
import { endpoint } from '../api/endpoint';
import { id, name } from '../api/fields';
import { deleteCommand } from '../api/standard-commands';
import { gatewaySecrets, gatewaySecretSchema } from './gateway-secret';

export const createGatewaySecret = endpoint({
  name: 'gateway_secrets.create',
  summary: 'Create gateway secret',
  method: 'POST',
  path: gatewaySecrets.path,
  status: 201,
  access: admins,
  input: z.object({ id: id.optional(), name }),
  output: gatewaySecretSchema.extend({
    secret: z.string().nullable().describe('Shown once. A repeat of the call gets null.'),
  }),
});

export const revokeGatewaySecret = deleteCommand(gatewaySecrets, admins);
