import { z } from 'zod';
import { everyone } from '../api/access';
import { collection, siteRecord } from '../api/collection';
import { id, instant, name, text } from '../api/fields';
import { limitsSchema } from './limits';

/** What decides when a point alerts. Only administrators set these. */
export const alertSettings = limitsSchema.extend({
  /** How far back inside a limit a reading must be to count toward clearing. */
  deadband: z.number().min(0).nullable(),
  /** How long a sensor's breach must last before it raises an alert. */
  on_delay_s: z.int().min(0).max(86_400).nullable(),
});

export const pointFields = z.object({ name, unit: text(40), ...alertSettings.shape });

export const pointSchema = siteRecord.extend({
  asset_id: id,
  ...pointFields.shape,
  deleted_at: instant.nullable(),
});
export type Point = z.infer<typeof pointSchema>;

export const points = collection({
  name: 'points',
  noun: 'measurement point',
  schema: pointSchema,
  readers: everyone,
  filters: ['asset_id'],
});
