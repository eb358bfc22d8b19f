import { createEscalationStep } from '@icm/domain/alert-notices/escalation';
import type { Storyline } from './plant';

/** An alarm that nobody takes goes to the planner, and then to the administrator. */
export const escalation: Storyline = async ({ admin, planner }) => {
  await admin.call(createEscalationStep, { after_min: 30, user_ids: [planner.id] });
  await admin.call(createEscalationStep, { after_min: 60, user_ids: [planner.id, admin.id] });
};
