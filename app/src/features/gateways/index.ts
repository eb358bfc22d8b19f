import type { AppFeature } from '../../feature';

export const gatewaysFeature: AppFeature = {};
