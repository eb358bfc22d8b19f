import type { FeatureFactory } from '../../feature';

export const auditFeature: FeatureFactory = () => ({});
