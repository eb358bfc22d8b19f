import type { FeatureFactory } from '../../feature';

export const analyticsFeature: FeatureFactory = () => ({});
