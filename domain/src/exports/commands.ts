import { z } from 'zod';
import { admins, planners } from '../api/access';
import { endpoint } from '../api/endpoint';
import { flag, nothing } from '../api/fields';
import { forEachKind, importKinds } from '../imports/kinds';

export const exportKind = forEachKind((kind) =>
  endpoint({
    name: `exports.${kind.replace('-', '_')}`,
    summary: `Export ${importKinds[kind].label.toLowerCase()} in the columns that import reads`,
    method: 'GET',
    path: `/api/exports/${kind}`,
    access: planners,
    input: z.object({
      template: flag.optional().describe("Example rows in place of the site's records."),
    }),
    output: z.never(),
    produces: ['text/csv'],
  }),
);

export const exportSite = endpoint({
  name: 'exports.site',
  summary: 'Export the whole site, with its photos',
  method: 'GET',
  path: '/api/exports/site',
  access: admins,
  input: nothing,
  output: z.never(),
  produces: ['application/zip'],
});
