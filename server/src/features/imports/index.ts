import type { FeatureFactory } from '../../feature';

export const importsFeature: FeatureFactory = () => ({});
