import type { Feature, FeatureFactory } from '../feature';
import type { Services } from '../services';
import { accountsFeature } from './accounts/index';
import { assetsFeature } from './assets/index';
import { gatewaySecretsFeature } from './gateway-secrets/index';
import { invitesFeature } from './invites/index';
import { pointsFeature } from './points/index';
import { sensorsFeature } from './sensors/index';
import { sitesFeature } from './sites/index';
import { usersFeature } from './users/index';

const factories: FeatureFactory[] = [
  accountsFeature,
  usersFeature,
  sitesFeature,
  invitesFeature,
  gatewaySecretsFeature,
  sensorsFeature,
];

export function createFeatures(services: Services): Feature[] {
  const features = factories.map((create) => create(services));
  const dependents = features.flatMap((feature) => feature.dependents ?? []);
  return [assetsFeature(dependents), pointsFeature(dependents), ...features];
}
