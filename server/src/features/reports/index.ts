import type { FeatureFactory } from '../../feature';

export const reportsFeature: FeatureFactory = () => ({});
