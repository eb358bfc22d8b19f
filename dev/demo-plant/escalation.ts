import { createEscalationStep } from '@icm/domain/alert-notices/escalation';
import { registerPushToken } from '@icm/domain/notifications/commands';
import type { Storyline } from './plant';

/** Everyone has a phone. An alarm that nobody takes goes to the planner, and then to the administrator. */
export const escalation: Storyline = async ({ admin, planner, operators }) => {
  for (const person of [admin, planner, ...operators])
    await person.call(registerPushToken, { push_token: `demo phone of ${person.id}` });
  await admin.call(createEscalationStep, { after_min: 30, user_ids: [planner.id] });
  await admin.call(createEscalationStep, { after_min: 60, user_ids: [planner.id, admin.id] });
};
