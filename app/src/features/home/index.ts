import type { AppFeature } from '../../feature';
import { HomeScreen } from './home-screen';
import { SetupChecklist } from './setup-checklist';
import { todaySlot } from './slots';

export const homeFeature: AppFeature = {
  screens: [{ path: '/', title: 'Home', section: 'home', listedAt: 0, component: HomeScreen }],
  fills: [todaySlot.fill(SetupChecklist, 25)],
};
