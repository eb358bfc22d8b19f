import type { AppFeature } from '../../feature';

export const labelsFeature: AppFeature = {};
