import type { AppFeature } from '../../feature';
import { todaySlot } from '../home/slots';
import { keepTrendsOf } from '../trends/kept-trends';
import { draftKeeping, draftShelf } from './drafts';
import { RoundsScreen } from './rounds-screen';
import { pointsOnRoutesOf } from './route-points';
import { YourRounds } from './your-rounds';

export const roundsFeature: AppFeature = {
  ...draftKeeping,
  drafts: { noun: 'round', count: (state) => Object.keys(draftShelf.select(state)).length },
  whileInUse: (session) =>
    keepTrendsOf((state) => pointsOnRoutesOf(state, session.account.id), 10)(session),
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
