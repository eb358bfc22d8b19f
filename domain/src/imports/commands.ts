import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { flag, id, text } from '../api/fields';
import { currencySchema } from '../money/currency';
import { signal } from '../sync/signals';
import { fileLimits, fileOptions } from './file-options';
import { forEachKind, importKinds } from './kinds';
import { importReportSchema } from './report';

const namedOptions = fileOptions
  .extend({
    dry_run: flag,
    suggest: flag.describe('Also take columns by the names that other systems give them.'),
    asset_id: id.describe('The asset of rows that name none, and of a wide file of readings.'),
    create_assets: flag.describe('Add the assets that rows name and the site lacks.'),
    create_points: flag.describe('Add the points that readings name and the site lacks.'),
    skip_points: flag.describe('Leave out the readings of points that the site lacks.'),
    currency: currencySchema.describe('The currency of prices that have none.'),
    progress_id: id.describe('Names the import in progress messages on the WebSocket.'),
  })
  .partial();

/** The other options are `map.<field>=<column>` and `value.<field>.<word>=<choice>`. */
export type ImportOptions = z.output<typeof namedOptions> &
  Partial<Record<`${'map' | 'value'}.${string}`, string>>;

const importOptions = namedOptions.catchall(text(500)) as z.ZodType as z.ZodType<
  ImportOptions,
  Record<string, string | boolean | undefined>
>;

export const importFile = forEachKind((kind) =>
  endpoint({
    name: `imports.${kind.replace('-', '_')}`,
    summary: `Import ${importKinds[kind].label.toLowerCase()}`,
    method: 'POST',
    path: `/api/imports/${kind}`,
    access: importKinds[kind].access,
    accepts: ['text/csv', 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'],
    maxBodyBytes: kind === 'readings' ? fileLimits.readingBytes : fileLimits.recordBytes,
    input: importOptions,
    output: importReportSchema,
  }),
);

export const importProgressed = signal('import-progress', z.object({ id, fraction: z.number() }));
