import { z } from 'zod';
import { everyone } from '../api/access';
import { collection, siteRecord } from '../api/collection';
import { id, instant } from '../api/fields';

/** An asset's run hours at one moment. Entries that are not voided never fall. */
export const runHoursEntrySchema = z.object({
  id,
  asset_id: id,
  at: instant,
  hours: z.number(),
  source: z.enum(['edit', 'meter', 'swap']),
  user_id: id.nullable(),
  /** The later entry that showed this one to be a mistake. */
  voided_by: id.nullable(),
});
export type RunHoursEntry = z.infer<typeof runHoursEntrySchema>;

export const holdReasonSchema = z.enum(['fell', 'too_fast']);
export type HoldReason = z.infer<typeof holdReasonSchema>;

/** Makes one measurement point the source of its asset's run hours. */
export const hourMeterSchema = siteRecord.extend({
  asset_id: id,
  point_id: id,
  /** The asset's hours less the meter's, which differ once a meter has been replaced. */
  offset_hours: z.number(),
  /** The time of the last reading that was judged. */
  read_until: instant.nullable(),
  /** The reading that waits for a planner. */
  held: z.object({ value: z.number(), at: instant, reason: holdReasonSchema }).nullable(),
});
export type HourMeter = z.infer<typeof hourMeterSchema>;

export const hourMeters = collection({
  name: 'hour_meters',
  noun: 'hour meter',
  schema: hourMeterSchema,
  readers: everyone,
  filters: ['asset_id'],
});
