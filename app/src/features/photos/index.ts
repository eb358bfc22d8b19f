import type { AppFeature } from '../../feature';
import { backgroundSlot, bannerSlot } from '../../navigation/shell-slots';
import { photoSending } from './photo-queue';
import { RefusedPhotos } from './refused-photos';
import { ShotRecovery } from './shot-recovery';

export const photosFeature: AppFeature = {
  ...photoSending,
  fills: [bannerSlot.fill(RefusedPhotos), backgroundSlot.fill(ShotRecovery)],
};
