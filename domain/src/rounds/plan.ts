import { z } from 'zod';
import { haveOwnIds, maxStops, stopSchema, type Stop } from '../routes/route';

const plannedStopSchema = stopSchema
  .omit({ order: true })
  .extend({ form_version: z.int32().min(1) });
export type PlannedStop = z.infer<typeof plannedStopSchema>;

/** The stops and form versions with which a round was started. It keeps them to the end. */
export const planSchema = z
  .array(plannedStopSchema)
  .max(maxStops)
  .refine(haveOwnIds, 'Two stops have the same id.');

export function planOf(
  stops: readonly Omit<Stop, 'order'>[],
  formOf: (id: string) => { version: number } | undefined,
): PlannedStop[] {
  return stops.map(({ id, asset_id, form_template_id }) => ({
    id,
    asset_id,
    form_template_id,
    form_version: formOf(form_template_id)?.version ?? 1,
  }));
}
