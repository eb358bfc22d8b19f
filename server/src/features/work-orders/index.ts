import type { FeatureFactory } from '../../feature';

export const workOrdersFeature: FeatureFactory = () => ({});
