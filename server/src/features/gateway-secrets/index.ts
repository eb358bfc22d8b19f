import { createGatewaySecret, revokeGatewaySecret } from '@icm/domain/gateway-secrets/commands';
import { gatewaySecrets } from '@icm/domain/gateway-secrets/gateway-secret';
import type { FeatureFactory } from '../../feature';
import { onMemberCall } from '../../http/handlers';
import { source } from '../../sync/source';
import { knownGateways, secretRevoked } from './guard';
import { hashSecret, randomSecret } from './secrets';

export const gatewaySecretsFeature: FeatureFactory = () => ({
  sources: [source(gatewaySecrets)],
  routes: [
    onMemberCall(createGatewaySecret, async ({ commit }, input) => {
      // Kept outside the commit's result, which is stored as the receipt.
      let secret: string | null = null;
      const record = await commit(async (site) => {
        secret = randomSecret();
        const created = await site.insert(gatewaySecrets, input);
        await site.global
          .insertInto('gateway_secret_hashes')
          .values({ hash: hashSecret(secret), site_id: site.id, secret_id: created.id })
          .execute();
        return created;
      });
      return { ...record, secret };
    }),

    onMemberCall(revokeGatewaySecret, async ({ commit, services }, { id }) => {
      const revoked = await commit(async (site) => {
        await site.global
          .deleteFrom('gateway_secret_hashes')
          .where('site_id', '=', site.id)
          .where('secret_id', '=', id)
          .execute();
        site.journal.signal(secretRevoked, {});
        return site.remove(gatewaySecrets, id);
      });
      knownGateways(services).forget();
      return revoked;
    }),
  ],
});
