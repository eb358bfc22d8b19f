import type { FeatureFactory } from '../../feature';

export const gatewaysFeature: FeatureFactory = () => ({});
