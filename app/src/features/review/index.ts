import type { AppFeature } from '../../feature';

export const reviewFeature: AppFeature = {};
