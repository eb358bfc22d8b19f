import type { FeatureFactory } from '../../feature';

export const reviewFeature: FeatureFactory = () => ({});
