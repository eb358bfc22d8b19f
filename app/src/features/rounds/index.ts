import type { AppFeature } from '../../feature';

export const roundsFeature: AppFeature = {};
