import type { AppFeature } from '../../feature';

export const workOrdersFeature: AppFeature = {};
