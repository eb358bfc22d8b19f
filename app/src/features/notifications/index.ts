import type { AppFeature } from '../../feature';

export const notificationsFeature: AppFeature = {};
