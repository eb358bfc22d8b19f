import type { Alert } from '@icm/domain/alerts/alert';
import type { Watch } from '@icm/domain/alerts/lifecycle';
import type { AlertEvent } from '@icm/domain/alerts/timeline';

/** The columns of a limit alert that stay on the server. */
export interface LimitState {
  watch: Watch | null;
  /** From when, by the readings' clock, it speaks for late breaches. Null if it was a typo's. */
  covers_from: string | null;
}

declare module '../../db/tables' {
  interface SiteTables {
    alerts: Alert & LimitState;
    alert_events: AlertEvent & { site_id: string; alert_id: string; position: number };
    last_outages: { site_id: string; began_at: string; ended_at: string };
  }
}
