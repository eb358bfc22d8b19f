import type { AppFeature } from '../../feature';

export const importsFeature: AppFeature = {};
