import { z } from 'zod';
import { everyone } from '../api/access';
import { collection, siteRecord } from '../api/collection';
import { id, instant, optionalText } from '../api/fields';
import { summarySchema } from './summary';

export const longestNote = 5000;

/** It covers the time from `since` to `created_at`. Only its acceptances ever change. */
export const handoverSchema = siteRecord.extend({
  author_id: id,
  since: instant,
  note: optionalText(longestNote),
  summary: summarySchema,
  /** The last contact of the author's device, if it had no connection. */
  offline_since: instant.nullable(),
  /** Earliest first. Each member of a crew can accept. */
  acceptances: z.array(z.object({ user_id: id, at: instant })),
});
export type Handover = z.infer<typeof handoverSchema>;

export const handovers = collection({
  name: 'handovers',
  noun: 'handover',
  schema: handoverSchema,
  readers: everyone,
  filters: ['author_id'],
});
