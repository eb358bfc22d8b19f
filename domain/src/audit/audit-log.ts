import { z } from 'zod';
import { admins } from '../api/access';
import { pageOf, paging } from '../api/collection';
import { endpoint } from '../api/endpoint';
import { id, instant, siteDate, text } from '../api/fields';

export const auditEntrySchema = z.object({
  id,
  /** When the server received it. */
  at: instant,
  /** When the person did it, which for offline work is earlier. */
  acted_at: instant,
  user_id: id,
  action: z.string(),
  collection: z.string().nullable(),
  record_id: id.nullable(),
  record_name: z.string().nullable(),
  changes: z.record(z.string(), z.object({ from: z.unknown(), to: z.unknown() })),
  /** Values that were not applied, because someone had changed those fields more recently. */
  overruled: z.record(z.string(), z.unknown()).nullable(),
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const searchAuditLog = endpoint({
  name: 'audit_log.search',
  summary: 'Search the audit log, newest first',
  method: 'GET',
  path: '/api/audit-log',
  access: admins,
  input: paging.extend({
    search: text(100).optional(),
    user_id: id.optional(),
    record_id: id.optional(),
    until: siteDate.optional(),
  }),
  output: pageOf(auditEntrySchema),
});
