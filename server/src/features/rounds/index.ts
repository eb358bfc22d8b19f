import type { FeatureFactory } from '../../feature';

export const roundsFeature: FeatureFactory = () => ({});
