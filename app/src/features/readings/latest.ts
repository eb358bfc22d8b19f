import { latestValueOf } from '@icm/domain/readings/latest';
import { useMemo } from 'react';
import { useSession } from '../../session/context';
import { useLiveRow } from '../../store/live-hooks';
import { latestRowsOf } from './latest-rows';

/** A point's newest reading. Readings of other points cause no render. */
export function useLatest(pointId: string | null | undefined) {
  const row = useLiveRow(latestRowsOf(useSession()), pointId);
  return useMemo(() => row && latestValueOf(row), [row]);
}
