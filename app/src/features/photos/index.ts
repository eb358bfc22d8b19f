import type { AppFeature } from '../../feature';

export const photosFeature: AppFeature = {};
