import type { FeatureFactory } from '../../feature';

export const earlyWarningFeature: FeatureFactory = () => ({});
