import type { AppFeature } from '../../feature';
import { todaySlot } from '../home/slots';
import { draftKeeping } from './drafts';
import { RoundsScreen } from './rounds-screen';
import { YourRounds } from './your-rounds';

export const roundsFeature: AppFeature = {
  ...draftKeeping,
  screens: [
    {
      path: '/rounds/:id?',
      title: 'Rounds',
      section: 'rounds',
      listedAt: 0,
      component: RoundsScreen,
    },
  ],
  fills: [todaySlot.fill(YourRounds, 20)],
};
