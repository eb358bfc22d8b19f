import type { FeatureFactory } from '../../feature';

export const alertNoticesFeature: FeatureFactory = () => ({});
