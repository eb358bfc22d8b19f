import type { FeatureFactory } from '../../feature';

export const exportsFeature: FeatureFactory = () => ({});
