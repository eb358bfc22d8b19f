import { z } from 'zod';
import { alerts, alertSchema } from '../alerts/alert';
import { everyone, planners } from '../api/access';
import { changed, created } from '../api/effects';
import { endpoint } from '../api/endpoint';
import { byId, id } from '../api/fields';
import { assets } from '../assets/asset';
import { baselineFields, baselines, baselineSchema } from './baseline';
import { pointProgressSchema } from './progress';

export const getLearning = endpoint({
  name: 'baselines.learning',
  summary: 'Read what early warning has learned about an asset',
  method: 'GET',
  path: `${assets.path}/:id/learning`,
  access: everyone,
  input: byId,
  output: z.object({
    /** Whether readings are waiting to be analysed. */
    catching_up: z.boolean(),
    /** Null when the asset names no running point. */
    running: z.boolean().nullable(),
    /** A point that has had no reading to learn from is left out. */
    points: z.array(pointProgressSchema),
  }),
});

/** To learn again after a repair, set `learn_from` to its time and `learn_until` to null. */
export const setBaseline = endpoint({
  name: 'baselines.set',
  summary: 'Change what early warning learns from',
  method: 'PATCH',
  path: `${assets.path}/:id/baseline`,
  access: planners,
  input: baselineFields.partial().extend({ id }),
  output: baselineSchema,
  effects: (edit, context) => [
    context.find(baselines, edit.id)
      ? changed(baselines, edit.id, edit)
      : created(baselines, edit, context),
  ],
});

export const acceptAsNormal = endpoint({
  name: 'alerts.accept_as_normal',
  summary: 'Declare an early warning normal',
  method: 'POST',
  path: `${alerts.path}/:id/normal`,
  access: planners,
  input: byId,
  output: alertSchema,
  effects: ({ id }, { now, userId }) => [
    changed(alerts, id, { cleared_at: now, ended_at: now, acked_at: now, acked_by: userId }),
  ],
});
