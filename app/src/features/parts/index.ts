import type { AppFeature } from '../../feature';

export const partsFeature: AppFeature = {};
