import { z } from 'zod';
import { everyone } from '../api/access';
import { collection, siteRecord } from '../api/collection';
import { id, instant } from '../api/fields';

/** Worst first. */
export const severitySchema = z.enum(['alarm', 'warning', 'early_warning', 'stale']);
export type Severity = z.infer<typeof severitySchema>;

export const severityNames: Record<Severity, string> = {
  alarm: 'Alarm',
  warning: 'Warning',
  early_warning: 'Early warning',
  stale: 'Stale',
};

export const alertSchema = siteRecord.extend({
  /** Alerts of different kinds never hide one another. */
  kind: z.enum(['limit', 'stale', 'early_warning']),
  asset_id: id,
  /** For an early warning, the point that has moved most. */
  point_id: id,
  /** Null when a person took the reading, and for an early warning. */
  sensor_id: id.nullable(),
  /** The worst that it has been. */
  severity: severitySchema,

  /** The reading that last raised or escalated it, and the limit that then applied. */
  value: z.number().nullable(),
  taken_at: instant.nullable(),
  limit: z.number().nullable(),
  side: z.enum(['low', 'high']).nullable(),
  /** Whether that reading arrived after newer ones. */
  delayed: z.boolean(),
  message: z.string().nullable(),
  details: z.record(z.string(), z.unknown()).nullable(),

  raised_at: instant,
  cleared_at: instant.nullable(),
  /** Its span by the readings' own times, which is where it belongs on a trend. */
  began_at: instant,
  ended_at: instant.nullable(),

  /** Starts at 1, and goes up each time people must be told again. */
  revision: z.int(),
  revised_at: instant,
  acked_by: id.nullable(),
  acked_at: instant.nullable(),

  shelved_until: instant.nullable(),
  shelved_by: id.nullable(),
  shelve_reason: z.string().nullable(),
});
export type Alert = z.infer<typeof alertSchema>;

export const alerts = collection({
  name: 'alerts',
  noun: 'alert',
  schema: alertSchema,
  readers: everyone,
  sortedBy: 'raised_at',
  filters: ['point_id', 'asset_id', 'sensor_id', 'kind', 'severity'],
});
