import type { AppFeature } from '../../feature';
import { todaySlot } from '../home/slots';
import { HeldReadings } from './run-hours-link';
import { RunHoursScreen } from './run-hours-screen';

export const runHoursFeature: AppFeature = {
  screens: [
    {
      path: '/assets/:id/run-hours',
      title: 'Run hours',
      section: 'assets',
      component: RunHoursScreen,
    },
  ],
  fills: [todaySlot.fill(HeldReadings, 32)],
};
