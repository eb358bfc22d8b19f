import type { FeatureFactory } from '../../feature';

export const ingestFeature: FeatureFactory = () => ({});
