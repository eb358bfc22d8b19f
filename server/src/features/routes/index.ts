import type { FeatureFactory } from '../../feature';

export const routesFeature: FeatureFactory = () => ({});
