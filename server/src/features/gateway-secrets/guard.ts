import { nothing } from '@icm/domain/api/fields';
import { wrongGatewaySecret } from '@icm/domain/problems/equipment';
import { signal } from '@icm/domain/sync/signals';
import type { FastifyRequest } from 'fastify';
import { accessChanged } from '../../auth/callers';
import { guardedBy } from '../../http/handlers';
import { bearerToken, type Exchange } from '../../http/route';
import { perServer } from '../../per-server';
import { hashSecret } from './secrets';

interface Gateway {
  siteId: string;
  secretId: string;
}

export type GatewayCall = Exchange & Gateway;

export const secretRevoked = signal('secret-revoked', nothing);

/** Spares each message a query. A secret is checked again in the write that stores its readings. */
export const knownGateways = perServer(({ bus, database }) => {
  const bySecret = new Map<string, Promise<Gateway>>();
  const forget = () => bySecret.clear();
  bus.on(secretRevoked, forget);
  bus.on(accessChanged, forget);
  bus.onLoss(forget);
  bus.onReconnect(forget);

  async function lookUp(secret: string) {
    try {
      return await database.global
        .selectFrom('gateway_secret_hashes')
        .select(['site_id as siteId', 'secret_id as secretId'])
        .where('hash', '=', hashSecret(secret))
        .executeTakeFirstOrThrow(() => wrongGatewaySecret());
    } catch (error) {
      bySecret.delete(secret);
      throw error;
    }
  }

  function holderOf(secret: string) {
    let gateway = bySecret.get(secret);
    if (!gateway) bySecret.set(secret, (gateway = lookUp(secret)));
    return gateway;
  }

  return { holderOf, forget };
});

/** The password of HTTP Basic, for senders that offer nothing else. Any user name will do. */
function basicPassword({ headers }: FastifyRequest) {
  const encoded = /^Basic +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';
  return /:(.*)/.exec(Buffer.from(encoded, 'base64').toString())?.[1];
}

export const onGatewayCall = guardedBy<'gateway', GatewayCall>(
  async (_endpoint, { request, reply, services }) => {
    const secret = bearerToken(request) ?? basicPassword(request);
    if (!secret) throw wrongGatewaySecret();
    const { siteId, secretId } = await knownGateways(services).holderOf(secret);
    return { request, reply, services, siteId, secretId };
  },
);
