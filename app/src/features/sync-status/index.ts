import type { AppFeature } from '../../feature';
import { addresses } from '../../navigation/addresses';
import { SyncScreen } from './sync-screen';

export const syncStatusFeature: AppFeature = {
  screens: [{ path: addresses.sync, title: 'Sync', section: 'home', component: SyncScreen }],
};
