import type { FeatureFactory } from '../../feature';

export const handoverFeature: FeatureFactory = () => ({});
