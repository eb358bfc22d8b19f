import { searchAuditLog } from '@icm/domain/audit/audit-log';
import type { FeatureFactory } from '../../feature';
import { onQuery } from '../../http/handlers';
import {
  digestNewEntries,
  dropDigestsAhead,
  erasedWithAccount,
  outdatedByMovedOrder,
} from './digests';
import { searchEntries } from './search';

export const auditFeature: FeatureFactory = ({ database }) => {
  database.beforeEachWrite((site) => Promise.resolve(dropDigestsAhead(site)));
  return {
    routes: [onQuery(searchAuditLog, searchEntries)],
    observers: [erasedWithAccount, outdatedByMovedOrder],
    sweeps: [{ name: 'digest the audit log', lane: 'upkeep', run: digestNewEntries }],
  };
};
