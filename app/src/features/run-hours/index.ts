import type { AppFeature } from '../../feature';

export const runHoursFeature: AppFeature = {};
