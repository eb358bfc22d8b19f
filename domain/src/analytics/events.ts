import { everyone } from '../api/access';
import { endpoint } from '../api/endpoint';
import { nothing } from '../api/fields';

export type AnalyticsEvent = 'round_submitted' | 'alert_acked' | 'sync_failed' | 'po_exported';

export const reportSyncFailure = endpoint({
  name: 'analytics.sync_failed',
  summary: 'Report that a device could not send its work',
  method: 'POST',
  path: '/api/analytics/sync-failed',
  status: 202,
  access: everyone,
  input: nothing,
  output: nothing,
});
