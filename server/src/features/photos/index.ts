import type { FeatureFactory } from '../../feature';

export const photosFeature: FeatureFactory = () => ({});
