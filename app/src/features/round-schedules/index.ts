import { createRoundSchedule } from '@icm/domain/round-schedules/commands';
import { roundSchedules } from '@icm/domain/round-schedules/round-schedule';
import type { AppFeature } from '../../feature';
import { planningStep } from '../forms/setup-step';
import { setupSlot } from '../home/slots';
import { RoundPlanScreen } from './round-plan';
import { ScheduleEditor } from './schedule-form';
import { newScheduleAddress, SchedulesScreen } from './schedules-screen';

const forPlanners = { section: 'rounds', access: createRoundSchedule.access } as const;
const editor = { ...forPlanners, component: ScheduleEditor };

const ScheduleStep = planningStep(roundSchedules, {
  title: 'Schedule the rounds',
  hint: 'When the route is walked, and by whom.',
  address: newScheduleAddress,
});

export const roundSchedulesFeature: AppFeature = {
  screens: [
    {
      path: '/round-schedules',
      title: 'Schedules',
      listedAt: 20,
      component: SchedulesScreen,
      ...forPlanners,
    },
    { path: newScheduleAddress, title: 'New schedule', ...editor },
    { path: '/round-schedules/:id/edit', title: 'Edit schedule', ...editor },
    { path: '/rounds/:id/plan', title: 'Move round', component: RoundPlanScreen, ...forPlanners },
  ],
  fills: [setupSlot.fill(ScheduleStep, 40)],
};
