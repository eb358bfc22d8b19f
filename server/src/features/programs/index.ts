import type { FeatureFactory } from '../../feature';

export const programsFeature: FeatureFactory = () => ({});
