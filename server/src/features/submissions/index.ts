import type { FeatureFactory } from '../../feature';

export const submissionsFeature: FeatureFactory = () => ({});
