import type { FeatureFactory } from '../../feature';

export const trendsFeature: FeatureFactory = () => ({});
