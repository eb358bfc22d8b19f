import type { AppFeature } from '../../feature';

export const routesFeature: AppFeature = {};
