import type { FeatureFactory } from '../../feature';

export const alertsFeature: FeatureFactory = () => ({});
