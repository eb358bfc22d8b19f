import type { AppFeature } from '../../feature';
import { todaySlot } from '../home/slots';
import { pointActionSlot } from '../points/slots';
import { takeReadingAddress } from '../rounds/rounds-screen';
import { selectDraftedPoints } from './reading-drafts';
import { RunScreen } from './run-screen';
import { TakeReadingButton, TakeReadingScreen } from './take-reading';
import { UnsavedReadings } from './unsaved-readings';

const withKeypad = { section: 'rounds', fullScreen: true } as const;

export const roundRunFeature: AppFeature = {
  drafts: { noun: 'reading', count: (state) => selectDraftedPoints(state).length },
  screens: [
    { path: '/rounds/:id/run', title: 'Round', component: RunScreen, ...withKeypad },
    {
      path: takeReadingAddress,
      title: 'Take a reading',
      component: TakeReadingScreen,
      ...withKeypad,
    },
  ],
  fills: [pointActionSlot.fill(TakeReadingButton, 50), todaySlot.fill(UnsavedReadings, 21)],
};
