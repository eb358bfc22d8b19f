import type { AppFeature } from '../../feature';

export const handoverFeature: AppFeature = {};
