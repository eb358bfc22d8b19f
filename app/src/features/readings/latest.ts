import { latestValueOf, type PointRow } from '@icm/domain/readings/latest';
import { useMemo } from 'react';
import { useSession } from '../../session/context';
import { perSession, type Session } from '../../session/session';
import { useLiveRow } from '../../store/live-hooks';
import { LiveRows } from '../../store/live-rows';

export const latestRowsOf = perSession(() => new LiveRows<PointRow>('latest-values'));

/** A point's newest reading, of any age, as this device knows it. */
export function readLatest(session: Session, pointId: string) {
  const row = latestRowsOf(session).get(pointId);
  return row && latestValueOf(row);
}

/** The same, drawn again only when this point changes. */
export function useLatest(pointId: string | null | undefined) {
  const row = useLiveRow(latestRowsOf(useSession()), pointId);
  return useMemo(() => row && latestValueOf(row), [row]);
}
