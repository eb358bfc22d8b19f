import type { FeatureFactory } from '../../feature';

export const purchaseOrdersFeature: FeatureFactory = () => ({});
