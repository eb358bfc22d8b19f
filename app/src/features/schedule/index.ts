import type { AppFeature } from '../../feature';
import { ScheduleScreen } from './schedule-screen';

export const scheduleFeature: AppFeature = {
  screens: [
    {
      path: '/schedule',
      title: 'Schedule',
      section: 'schedule',
      listedAt: 0,
      component: ScheduleScreen,
    },
  ],
};
