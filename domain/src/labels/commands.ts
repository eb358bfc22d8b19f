import { z } from 'zod';
import { planners } from '../api/access';
import { endpoint } from '../api/endpoint';
import { id } from '../api/fields';
import { labelSheetNames } from './sheets';

export const mostLabels = 3000;

export const printLabels = endpoint({
  name: 'labels.print',
  summary: 'Make sheets of QR labels for assets',
  method: 'POST',
  path: '/api/labels',
  access: planners,
  input: z.object({
    asset_ids: z.array(id).min(1).max(mostLabels),
    sheet: z.enum(labelSheetNames).default('a4'),
    outlines: z.boolean().default(false).describe('Lines to cut along, for plain paper.'),
  }),
  output: z.never(),
  produces: ['application/pdf'],
});
