import { z } from 'zod';
import { admins } from '../api/access';
import { collection, siteRecord } from '../api/collection';
import { id } from '../api/fields';
import { createCommand, deleteCommand, updateCommand } from '../api/standard-commands';

/** On every site, everyone is told again of an alarm that has stayed open this long. */
export const reminderAfterMin = 15;
export const mostEscalationSteps = 20;

const stepFields = z.object({
  after_min: z
    .int()
    .gt(reminderAfterMin)
    .max(24 * 60)
    .describe('Minutes since the alarm was raised, or last reopened.'),
  user_ids: z.array(id).max(100),
  channel_ids: z.array(id).max(100),
});

/** Who is told when an alarm is still open. A step that names nobody tells everyone again. */
export const escalationStepSchema = siteRecord.extend(stepFields.shape);
export type EscalationStep = z.infer<typeof escalationStepSchema>;

export const escalationSteps = collection({
  name: 'escalation_steps',
  noun: 'escalation step',
  schema: escalationStepSchema,
  readers: admins,
});

export const createEscalationStep = createCommand(
  escalationSteps,
  admins,
  stepFields.extend({
    id: id.optional(),
    user_ids: stepFields.shape.user_ids.default([]),
    channel_ids: stepFields.shape.channel_ids.default([]),
  }),
);

export const updateEscalationStep = updateCommand(
  escalationSteps,
  admins,
  stepFields.partial().extend({ id }),
);

export const deleteEscalationStep = deleteCommand(escalationSteps, admins);
