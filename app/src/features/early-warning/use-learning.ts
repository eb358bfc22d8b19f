import { baselines } from '@icm/domain/early-warning/baseline';
import { getLearning } from '@icm/domain/early-warning/commands';
import { hourMeters } from '@icm/domain/run-hours/run-hours';
import { second } from '@icm/domain/time/durations';
import { useServerData } from '../../session/server-data';
import { usePolling } from '../../session/use-polling';
import { useRecordsWhere } from '../../store/hooks';
import { usePointsOf } from '../points/point-picker';

/** What has been learned changes with every reading, so it is asked for and not synced. */
export function useLearning(assetId: string) {
  const query = useServerData(getLearning, { id: assetId }, { follows: [baselines] });
  const { data } = query;
  usePolling(query, (data?.catching_up ? 3 : 30) * second);
  const progressOf = (pointId: string) => data?.points.find(({ point_id }) => point_id === pointId);
  return { query, progressOf };
}

/** An asset's points that can have a normal, which its hour meter cannot. */
export function useLearnablePoints(assetId: string) {
  const [meter] = useRecordsWhere(hourMeters, 'asset_id', assetId);
  return usePointsOf(assetId).filter(({ id }) => id !== meter?.point_id);
}
