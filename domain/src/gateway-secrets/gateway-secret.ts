import type { z } from 'zod';
import { admins } from '../api/access';
import { collection, siteRecord } from '../api/collection';
import { name } from '../api/fields';

/** A site can hold several at once, so a gateway moves to a new one before the old is revoked. */
export const gatewaySecretSchema = siteRecord.extend({ name });
export type GatewaySecret = z.infer<typeof gatewaySecretSchema>;

export const gatewaySecrets = collection({
  name: 'gateway_secrets',
  noun: 'gateway secret',
  schema: gatewaySecretSchema,
  readers: admins,
});
