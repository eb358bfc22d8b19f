import type { FeatureFactory } from '../../feature';

export const readingsFeature: FeatureFactory = () => ({});
