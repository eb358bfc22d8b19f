import type { AppFeature } from '../../feature';
import { assetDetailSlot } from '../assets/slots';
import { followLatest } from './follow-latest';
import { RecentReadings } from './recent-readings';

export const readingsFeature: AppFeature = {
  whileInUse: followLatest,
  fills: [assetDetailSlot.fill(RecentReadings, 40)],
};
