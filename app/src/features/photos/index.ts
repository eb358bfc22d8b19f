import type { AppFeature } from '../../feature';
import { bannerSlot } from '../../navigation/shell-slots';
import { photoSending } from './photo-queue';
import { RefusedPhotos } from './refused-photos';

export const photosFeature: AppFeature = {
  ...photoSending,
  fills: [bannerSlot.fill(RefusedPhotos)],
};
