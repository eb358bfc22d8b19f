import { z } from 'zod';
import { everyone } from '../api/access';
import { changed, type EffectContext } from '../api/effects';
import { endpoint } from '../api/endpoint';
import { byId, id, instant, text } from '../api/fields';
import { alerts, alertSchema } from './alert';
import { notShelved } from './status';

const seenAlert = z.object({
  id,
  revision: z.int().min(1).optional().describe('The revision that the person saw.'),
});
export type SeenAlert = z.infer<typeof seenAlert>;

const acknowledged = ({ id }: SeenAlert, { userId, now }: EffectContext) =>
  changed(alerts, id, { acked_by: userId, acked_at: now });

export const acknowledgeAlert = endpoint({
  name: 'alerts.ack',
  summary: 'Acknowledge alert',
  method: 'POST',
  path: `${alerts.path}/:id/ack`,
  access: everyone,
  input: seenAlert,
  output: alertSchema,
  effects: (seen, context) => [acknowledged(seen, context)],
});

export const mostAcknowledgedAtOnce = 1000;

export const acknowledgeAlerts = endpoint({
  name: 'alerts.ack_many',
  summary: 'Acknowledge alerts',
  method: 'POST',
  path: `${alerts.path}/ack`,
  access: everyone,
  input: z.object({ alerts: z.array(seenAlert).min(1).max(mostAcknowledgedAtOnce) }),
  output: z.object({ items: z.array(alertSchema) }),
  effects: (input, context) => input.alerts.map((seen) => acknowledged(seen, context)),
});

export const longestShelvingDays = 30;

/** Also mutes the alerts of the same kind that the point raises before the end. */
export const shelveAlert = endpoint({
  name: 'alerts.shelve',
  summary: 'Shelve alert',
  method: 'POST',
  path: `${alerts.path}/:id/shelve`,
  access: everyone,
  input: z.object({ id, reason: text(500).min(3), until: instant }),
  output: alertSchema,
  effects: ({ id, reason, until }, { userId }) => [
    changed(alerts, id, { shelved_until: until, shelved_by: userId, shelve_reason: reason }),
  ],
});

export const unshelveAlert = endpoint({
  name: 'alerts.unshelve',
  summary: 'End the shelving of an alert',
  method: 'POST',
  path: `${alerts.path}/:id/unshelve`,
  access: everyone,
  input: byId,
  output: alertSchema,
  effects: ({ id }) => [changed(alerts, id, notShelved)],
});
