import { z } from 'zod';
import { everyone } from '../api/access';
import { collection, siteRecord } from '../api/collection';
import { id, instant } from '../api/fields';
import type { FieldError } from '../problems/problem';
import { minute } from '../time/durations';
import type { Plan } from './detector-state';

export const defaultSettleMinutes = 15;

export const baselineFields = z.object({
  /** The healthy span. Either end may be left to the default. */
  learn_from: instant.nullable(),
  learn_until: instant.nullable(),
  /** The machine counts as running while this point reads more than `running_above`, or than 0. */
  running_point_id: id.nullable(),
  running_above: z.number().nullable(),
  /** For how long after a start the readings are ignored. */
  settle_min: z.int().min(0).max(1440).nullable(),
});
export type BaselineFields = z.infer<typeof baselineFields>;

/** What planners have said about an asset's normal running. Its id is the asset's. */
export const baselineSchema = siteRecord.extend({
  ...baselineFields.shape,
  /** For each point that was declared normal, the time after which it learns again. */
  relearn_after: z.record(id, instant).nullable(),
});
export type Baseline = z.infer<typeof baselineSchema>;

export const baselines = collection({
  name: 'baselines',
  noun: 'early-warning baseline',
  schema: baselineSchema,
  readers: everyone,
});

export function healthySpanError(span: Partial<BaselineFields>): FieldError | null {
  return span.learn_from && span.learn_until && span.learn_until <= span.learn_from
    ? { field: 'learn_until', message: 'The healthy span must end after it begins.' }
    : null;
}

export function planOf(baseline: Baseline | undefined): Plan {
  if (!baseline) return {};
  const { learn_from, learn_until, running_point_id, running_above, settle_min } = baseline;
  const relearning = Object.entries(baseline.relearn_after ?? {});
  return {
    learnFrom: learn_from ? Date.parse(learn_from) : undefined,
    learnUntil: learn_until ? Date.parse(learn_until) : undefined,
    relearnAfter: Object.fromEntries(relearning.map(([pointId, at]) => [pointId, Date.parse(at)])),
    running: running_point_id
      ? {
          pointId: running_point_id,
          above: running_above ?? 0,
          settleMs: (settle_min ?? defaultSettleMinutes) * minute,
        }
      : undefined,
  };
}
