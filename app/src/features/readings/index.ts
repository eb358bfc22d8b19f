import type { AppFeature } from '../../feature';
import { followLatest } from './follow-latest';

export const readingsFeature: AppFeature = { whileInUse: followLatest };
