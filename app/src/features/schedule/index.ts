import type { AppFeature } from '../../feature';

export const scheduleFeature: AppFeature = {};
