import type { AppFeature } from '../../feature';

export const overviewFeature: AppFeature = {};
