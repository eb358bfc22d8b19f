import type { AppFeature } from '../../feature';

export const analyticsFeature: AppFeature = {};
