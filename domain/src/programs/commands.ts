import { z } from 'zod';
import { planners } from '../api/access';
import { created } from '../api/effects';
import { endpoint } from '../api/endpoint';
import { id, instant, nothing } from '../api/fields';
import { deleteCommand, updateCommand } from '../api/standard-commands';
import { assets } from '../assets/asset';
import { withDefaults } from '../work-orders/rules';
import { workOrders, workOrderSchema } from '../work-orders/work-order';
import { intervalError, orderFieldsOf, programFields, programs, programSchema } from './program';

const { asset_id, title } = programFields.shape;

export const newProgramSchema = programFields
  .partial()
  .extend({ id: id.optional(), asset_id, title, last_done_at: instant.nullish() })
  .superRefine((program, context) => {
    const error = intervalError(program);
    if (error) context.addIssue({ code: 'custom', path: [error.field], message: error.message });
  });
export type NewProgram = z.infer<typeof newProgramSchema>;

/** Unless told otherwise, a program counts from its creation and the asset's hours then. */
export const programWithDefaults = (input: NewProgram, now: string, runHours: number | null) => ({
  ...input,
  priority: input.priority ?? 'medium',
  steps: input.steps ?? [],
  parts: input.parts ?? [],
  paused: input.paused ?? false,
  last_done_at: input.last_done_at ?? now,
  last_done_hours: input.last_done_hours ?? runHours,
});

export const createProgram = endpoint({
  name: 'programs.create',
  summary: 'Add maintenance program',
  method: 'POST',
  path: programs.path,
  status: 201,
  access: planners,
  input: newProgramSchema,
  output: programSchema,
  effects(input, context) {
    const runHours = context.find(assets, input.asset_id)?.run_hours ?? null;
    return [created(programs, programWithDefaults(input, context.now, runHours), context)];
  },
});

export const updateProgram = updateCommand(
  programs,
  planners,
  programFields.omit({ asset_id: true }).partial().extend({ id }),
);

export const deleteProgram = deleteCommand(programs, planners);

export const planProgramOrder = endpoint({
  name: 'programs.plan_order',
  summary: "Make a program's next work order ahead of its time",
  method: 'POST',
  path: `${programs.path}/:id/work-order`,
  status: 201,
  access: planners,
  input: z.object({ id, work_order_id: id.optional(), due_at: instant, assignee_id: id.nullish() }),
  output: workOrderSchema,
  effects({ id: programId, work_order_id, ...plan }, context) {
    const program = context.find(programs, programId);
    const draft = program && { ...orderFieldsOf(program), ...plan, id: work_order_id };
    return draft ? [created(workOrders, withDefaults(draft), context)] : [];
  },
});

export const generateOrders = endpoint({
  name: 'programs.generate',
  summary: 'Make the work orders that programs have due',
  method: 'POST',
  path: `${programs.path}/generate`,
  access: planners,
  input: nothing,
  output: z.object({ created: z.int(), items: z.array(workOrderSchema) }),
});
