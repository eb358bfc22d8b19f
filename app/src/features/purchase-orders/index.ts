import type { AppFeature } from '../../feature';

export const purchaseOrdersFeature: AppFeature = {};
