import { z } from 'zod';
import { everyone } from '../api/access';
import { endpoint } from '../api/endpoint';
import { id } from '../api/fields';
import { answerSchema } from '../forms/answer';
import { manualReadingSchema } from '../readings/reading';

export const takeReading = endpoint({
  name: 'readings.take',
  summary: 'Take one reading',
  method: 'POST',
  path: '/api/readings',
  status: 201,
  access: everyone,
  input: answerSchema
    .pick({ comment: true, entered_at: true, limits: true })
    .extend({ id: id.optional(), point_id: id, value: z.number() }),
  output: manualReadingSchema.pick({
    id: true,
    point_id: true,
    value: true,
    comment: true,
    taken_at: true,
    taken_by: true,
  }),
});
