import type { AppFeature } from '../../feature';
import { addresses } from '../../navigation/addresses';
import { bannerSlot } from '../../navigation/shell-slots';
import { todaySlot } from '../home/slots';
import { StoppedJobsBanner } from './stopped-jobs-banner';
import { StrandedWork } from './stranded-work';
import { SyncScreen } from './sync-screen';

export const syncStatusFeature: AppFeature = {
  screens: [{ path: addresses.sync, title: 'Sync', section: 'home', component: SyncScreen }],
  fills: [bannerSlot.fill(StoppedJobsBanner), todaySlot.fill(StrandedWork, 15)],
};
