import { baselines } from '@icm/domain/early-warning/baseline';
import { getLearning } from '@icm/domain/early-warning/commands';
import { hourMeters } from '@icm/domain/run-hours/run-hours';
import { repeat } from '@icm/domain/time/clock';
import { second } from '@icm/domain/time/durations';
import { useEffect } from 'react';
import { useSession } from '../../session/context';
import { useServerData } from '../../session/server-data';
import { useRecordsWhere } from '../../store/hooks';
import { usePointsOf } from '../points/point-picker';

/** What has been learned changes with every reading, so it is asked for and not synced. */
export function useLearning(assetId: string) {
  const { clock } = useSession().platform;
  const query = useServerData(getLearning, { id: assetId }, { follows: [baselines] });
  const { refetch, data } = query;
  const everyMs = (data?.catching_up ? 3 : 30) * second;
  useEffect(
    () => repeat(clock, everyMs, () => void refetch({ cancelRefetch: false })),
    [clock, everyMs, refetch],
  );
  const progressOf = (pointId: string) => data?.points.find(({ point_id }) => point_id === pointId);
  return { query, progressOf };
}

/** An asset's points that can have a normal, which its hour meter cannot. */
export function useLearnablePoints(assetId: string) {
  const [meter] = useRecordsWhere(hourMeters, 'asset_id', assetId);
  return usePointsOf(assetId).filter(({ id }) => id !== meter?.point_id);
}
