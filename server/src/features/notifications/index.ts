import type { FeatureFactory } from '../../feature';

export const notificationsFeature: FeatureFactory = () => ({});
