import type { AppFeature } from '../../feature';
import { addresses } from '../../navigation/addresses';
import { bannerSlot } from '../../navigation/shell-slots';
import { StoppedJobsBanner } from './stopped-jobs-banner';
import { SyncScreen } from './sync-screen';

export const syncStatusFeature: AppFeature = {
  screens: [{ path: addresses.sync, title: 'Sync', section: 'home', component: SyncScreen }],
  fills: [bannerSlot.fill(StoppedJobsBanner)],
};
