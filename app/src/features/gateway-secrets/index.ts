import { gatewaySecrets } from '@icm/domain/gateway-secrets/gateway-secret';
import type { AppFeature } from '../../feature';
import { SecretsScreen } from './secrets-screen';

export const gatewaySecretsFeature: AppFeature = {
  screens: [
    {
      path: '/gateways',
      title: 'Gateways',
      section: 'sensors',
      listedAt: 20,
      access: gatewaySecrets.readers,
      component: SecretsScreen,
    },
  ],
};
