import type { FeatureFactory } from '../../feature';

export const labelsFeature: FeatureFactory = () => ({});
