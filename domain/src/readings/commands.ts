import { z } from 'zod';
import { everyone, planners } from '../api/access';
import { pageOf, paging } from '../api/collection';
import { endpoint } from '../api/endpoint';
import { byId, flag, id, instant, text } from '../api/fields';
import { assets } from '../assets/asset';
import { points } from '../points/point';
import { manualReadingSchema, readingSchema } from './reading';

export function rangeInOrder(range: { from?: string; to?: string }, context: z.RefinementCtx) {
  if (range.from && range.to && Date.parse(range.to) < Date.parse(range.from)) {
    context.addIssue({ code: 'custom', path: ['to'], message: 'The end is before the start.' });
  }
}

export const mostPointsAtOnce = 100;

export const pointIdList = z
  .string()
  .describe('Separated by commas.')
  .transform((list) => list.split(','))
  .pipe(z.array(id).max(mostPointsAtOnce));

export const listReadings = endpoint({
  name: 'readings.list',
  summary: "List a point's readings, oldest first",
  method: 'GET',
  path: `${points.path}/:id/readings`,
  access: everyone,
  input: paging
    .extend({
      id,
      from: instant.optional(),
      to: instant.optional(),
      include_voided: flag.optional(),
    })
    .superRefine(rangeInOrder),
  output: pageOf(readingSchema),
});

export const listRecentReadings = endpoint({
  name: 'readings.recent',
  summary: "List the newest few readings of each of an asset's points, newest first",
  method: 'GET',
  path: `${assets.path}/:id/readings`,
  access: everyone,
  input: byId,
  output: z.object({ items: z.array(readingSchema) }),
});

export const exportReadings = endpoint({
  name: 'readings.export',
  summary: 'Export every reading of some points in a range',
  method: 'GET',
  path: '/api/readings/export',
  access: everyone,
  produces: ['text/csv'],
  input: z.object({ point_ids: pointIdList, from: instant, to: instant }).superRefine(rangeInOrder),
  output: z.never(),
});

export const correctReading = endpoint({
  name: 'readings.correct',
  summary: 'Correct reading',
  method: 'POST',
  path: '/api/readings/:id/correct',
  access: planners,
  input: z.object({
    id,
    reason: text(500).min(3),
    value: z.number().nullable().describe('Null voids the reading without replacing it.'),
    replacement_id: id.optional(),
  }),
  output: z.object({ voided: manualReadingSchema, replacement: manualReadingSchema.nullable() }),
});
