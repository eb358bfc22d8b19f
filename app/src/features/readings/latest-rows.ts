import { latestValueOf, type PointRow } from '@icm/domain/readings/latest';
import { perSession, type Session } from '../../session/session';
import { LiveRows } from '../../store/live-rows';

export const latestRowsOf = perSession(
  ({ platform }) => new LiveRows<PointRow>('latest-values', platform.clock),
);

/** A point's newest reading, of any age, as this device knows it. */
export function readLatest(session: Session, pointId: string) {
  const row = latestRowsOf(session).get(pointId);
  return row && latestValueOf(row);
}
