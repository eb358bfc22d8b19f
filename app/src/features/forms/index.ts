import type { AppFeature } from '../../feature';

export const formsFeature: AppFeature = {};
