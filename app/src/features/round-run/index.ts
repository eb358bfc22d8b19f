import type { AppFeature } from '../../feature';

export const roundRunFeature: AppFeature = {};
