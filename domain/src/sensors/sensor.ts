import { z } from 'zod';
import { everyone } from '../api/access';
import { collection, siteRecord } from '../api/collection';
import { id, instant, optionalText, text } from '../api/fields';

const secondsInAYear = 366 * 86_400;

export const sensorFields = z.object({
  device_id: text(200).min(1),
  /** Tells apart the values of a device that feeds several points. */
  channel: optionalText(300),
  point_id: id,
  interval_s: z.int().min(1).max(secondsInAYear),
  /** A reading is the value sent, times `scale`, plus `offset`. */
  scale: z
    .number()
    .refine((scale) => scale !== 0, 'A scale of 0 would make every reading the same.')
    .nullable(),
  offset: z.number().nullable(),
});

/** `deleted_at` is when the sensor was retired. Its readings stay with the point. */
export const sensorSchema = siteRecord.extend({
  ...sensorFields.shape,
  deleted_at: instant.nullable(),
});
export type Sensor = z.infer<typeof sensorSchema>;

/** As REST calls answer. Health changes with every message, so the change feed leaves it out. */
export const sensorWithHealthSchema = sensorSchema.extend({
  last_seen: instant.nullable().describe('When its last usable value was received.'),
  battery_pct: z.int().nullable(),
  rssi: z.int().nullable().describe('In dBm.'),
  stale: z.boolean(),
  clock_wrong: z.boolean(),
  last_error: z.string().nullable().describe('Why its last message gave no reading.'),
});
export type SensorWithHealth = z.infer<typeof sensorWithHealthSchema>;

export const sensors = collection({
  name: 'sensors',
  noun: 'sensor',
  schema: sensorSchema,
  readers: everyone,
  filters: ['point_id', 'device_id'],
});

/** The reading for a value that a sensor sent. */
export function scaled({ scale, offset }: Pick<Sensor, 'scale' | 'offset'>, sent: number): number {
  // Adding zero turns −0 into 0.
  if (scale === null && offset === null) return sent + 0;
  // Rounded, or 807 × 0.1 would not be the 80.7 of a limit.
  return Number((sent * (scale ?? 1) + (offset ?? 0)).toPrecision(13));
}
