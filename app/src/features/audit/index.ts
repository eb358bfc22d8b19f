import type { AppFeature } from '../../feature';

export const auditFeature: AppFeature = {};
