import type { FeatureFactory } from '../../feature';

export const roundSchedulesFeature: FeatureFactory = () => ({});
