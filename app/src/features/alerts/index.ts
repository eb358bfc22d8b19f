import type { AppFeature } from '../../feature';

export const alertsFeature: AppFeature = {};
