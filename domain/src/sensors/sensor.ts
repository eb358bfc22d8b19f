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
});

/** `deleted_at` is when the sensor was retired. Its readings stay with the point. */
export const sensorSchema = siteRecord.extend({
  ...sensorFields.shape,
  deleted_at: instant.nullable(),
});
export type Sensor = z.infer<typeof sensorSchema>;

export const sensors = collection({
  name: 'sensors',
  noun: 'sensor',
  schema: sensorSchema,
  readers: everyone,
  filters: ['point_id', 'device_id'],
});
