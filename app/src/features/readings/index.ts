import type { AppFeature } from '../../feature';

export const readingsFeature: AppFeature = {};
