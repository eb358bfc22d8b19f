import type { AppFeature } from '../../feature';

export const programsFeature: AppFeature = {};
