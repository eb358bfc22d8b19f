import { z } from 'zod';
import { everyone } from '../api/access';
import { siteRecord } from '../api/collection';
import { endpoint } from '../api/endpoint';
import { id } from '../api/fields';

const pageSchema = z.object({
  /** Set when the cursor was not honoured: drop the cache, because this page starts afresh. */
  reset: z.enum(['restored', 'role_changed']).nullable(),
  /**
   * A restore can lose a command that was accepted after the cursor, and leave the cursor good.
   * So when this differs from the last page's, resend the commands that are not yet retired.
   */
  epoch: id,
  changes: z.array(
    z.object({ collection: z.string(), records: z.array(siteRecord), removed: z.array(id) }),
  ),
  cursor: z.string(),
  more: z.boolean(),
  /** Every change up to this site version is in this page or an earlier one. */
  version: z.int(),
});
export type PullPage = z.infer<typeof pageSchema>;

export const pull = endpoint({
  name: 'sync.pull',
  summary: 'Read the changes after a cursor',
  method: 'GET',
  path: '/api/sync',
  access: everyone,
  input: z.object({
    cursor: z.string().max(1000).optional(),
    limit: z.coerce.number<number>().int().min(1).max(20_000).default(20_000),
  }),
  output: pageSchema,
});
