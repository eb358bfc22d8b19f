import { z } from 'zod';
import { everyone } from '../api/access';
import { endpoint } from '../api/endpoint';
import { byId, id, instant } from '../api/fields';
import { alerts, severitySchema } from './alert';

export const alertEventSchema = z.object({
  type: z.enum([
    'raised',
    'escalated',
    'acknowledged',
    /** Someone acknowledged an earlier revision, so the alert stayed open. */
    'acknowledged_earlier',
    'shelved',
    'unshelved',
    'cleared',
  ]),
  at: instant,
  user_id: id.nullable(),
  severity: severitySchema.nullable(),
  value: z.number().nullable(),
  limit: z.number().nullable(),
  taken_at: instant.nullable(),
  /** The end of a shelving. */
  until: instant.nullable(),
  note: z.string().nullable(),
});
export type AlertEvent = z.infer<typeof alertEventSchema>;

export const longestTimeline = 500;

export const getAlertTimeline = endpoint({
  name: 'alerts.timeline',
  summary: `Read the last ${longestTimeline} events of an alert, oldest first`,
  method: 'GET',
  path: `${alerts.path}/:id/timeline`,
  access: everyone,
  input: byId,
  output: z.object({ events: z.array(alertEventSchema) }),
});
