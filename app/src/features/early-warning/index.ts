import type { AppFeature } from '../../feature';

export const earlyWarningFeature: AppFeature = {};
