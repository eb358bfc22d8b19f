import type { FeatureFactory } from '../../feature';

export const partsFeature: FeatureFactory = () => ({});
