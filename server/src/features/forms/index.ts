import type { FeatureFactory } from '../../feature';

export const formsFeature: FeatureFactory = () => ({});
