import type { AppFeature } from '../../feature';
import { pointActionSlot } from '../points/slots';
import { takeReadingAddress } from '../rounds/rounds-screen';
import { RunScreen } from './run-screen';
import { TakeReadingButton, TakeReadingScreen } from './take-reading';

const withKeypad = { section: 'rounds', fullScreen: true } as const;

export const roundRunFeature: AppFeature = {
  screens: [
    { path: '/rounds/:id/run', title: 'Round', component: RunScreen, ...withKeypad },
    {
      path: takeReadingAddress,
      title: 'Take a reading',
      component: TakeReadingScreen,
      ...withKeypad,
    },
  ],
  fills: [pointActionSlot.fill(TakeReadingButton, 50)],
};
