import type { AppFeature } from '../../feature';

export const roundSchedulesFeature: AppFeature = {};
