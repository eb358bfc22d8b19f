import type { AppFeature } from '../../feature';

export const trendsFeature: AppFeature = {};
