import type { SensorRow } from '@icm/domain/readings/latest';
import { perSession } from '../../session/session';
import { LiveRows } from '../../store/live-rows';

export const lastCheck = 'last';

/** Kept up to date by the readings feature. */
export const healthOf = perSession(({ platform: { clock } }) => ({
  rows: new LiveRows<SensorRow>('sensor-health', clock),
  /**
   * When the server last told of every sensor, and the cursor from which to ask again. Staleness
   * is judged at that time, or a phone with no signal would watch the whole plant go stale.
   */
  check: new LiveRows<[id: typeof lastCheck, at: number, cursor: string]>('latest-check', clock),
}));
