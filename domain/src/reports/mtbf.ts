import { z } from 'zod';
import { id, instant } from '../api/fields';
import { workOrderSchema } from '../work-orders/work-order';
import { recordsBehind, report } from './report';

export const hoursBasisSchema = z.enum(['run_hours', 'calendar']);
export type HoursBasis = z.infer<typeof hoursBasisSchema>;

export const hoursBasisNames: Record<HoursBasis, string> = {
  run_hours: 'Run hours',
  calendar: 'Calendar hours',
};

const repairs = {
  failures: z.int(),
  downtime_hours: z.number(),
  mttr_hours: z.number().nullable(),
};

const row = z.object({
  asset_id: id,
  asset: z.string(),
  tag: z.string(),
  mtbf_hours: z.number().nullable(),
  ...repairs,
  operating_hours: z.number(),
  hours_basis: hoursBasisSchema,
});
export type MtbfRow = z.infer<typeof row>;

export const mtbf = report({
  name: 'mtbf',
  title: 'Mean time between failures',
  row,
  overview: { totals: z.object({ ...repairs, failed_assets: z.int() }) },
});

const failure = workOrderSchema
  .pick({ id: true, number: true, title: true, failure_mode: true })
  .extend({ failed_at: instant, downtime_min: z.int() });
export type Failure = z.infer<typeof failure>;

export const listFailures = recordsBehind(mtbf, 'failures', { asset_id: id }, failure);
