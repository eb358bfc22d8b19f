import type { FeatureFactory } from '../../feature';

export const runHoursFeature: FeatureFactory = () => ({});
