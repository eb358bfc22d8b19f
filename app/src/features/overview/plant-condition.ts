import type { Alert } from '@icm/domain/alerts/alert';
import type { AssetTree } from '@icm/domain/assets/tree';
import { groupBy } from '@icm/domain/lists/group-by';
import { hasRecentData, plantCondition } from '@icm/domain/overview/condition';
import { points, type Point } from '@icm/domain/points/point';
import { latestValueOf, type PointRow, type SensorRow } from '@icm/domain/readings/latest';
import { isStale } from '@icm/domain/sensors/health';
import { sensors, type Sensor } from '@icm/domain/sensors/sensor';
import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { useSession } from '../../session/context';
import { useRecords } from '../../store/hooks';
import { useLiveLookup } from '../../store/live-hooks';
import { useAlertViews } from '../alerts/views';
import { useAssetTree } from '../assets/asset-tree';
import { latestRowsOf } from '../readings/latest-rows';
import { useCheckedAt } from '../sensors/health';
import { healthOf } from '../sensors/health-rows';

const byPoint = weakMapMemoize((all: readonly Sensor[]) =>
  groupBy(all, ({ point_id }) => point_id),
);

// Every row of the asset tree asks, and all of them share one answer.
const conditionOf = lruMemoize(
  (
    tree: AssetTree,
    livePoints: readonly Point[],
    liveSensors: readonly Sensor[],
    activeAlerts: Alert[],
    latestOf: (id: string) => PointRow | undefined,
    heardOf: (id: string) => SensorRow | undefined,
    checkedAt: number,
  ) => {
    function isHeard(sensor: Sensor) {
      const [, lastSeen = null] = heardOf(sensor.id) ?? [];
      return lastSeen !== null && !isStale(sensor, lastSeen, checkedAt);
    }
    function isRecent({ id }: Point) {
      const [row, own] = [latestOf(id), byPoint(liveSensors).get(id)];
      const feed = !own ? 'none' : own.some(isHeard) ? 'reporting' : 'silent';
      return hasRecentData(row && latestValueOf(row), feed, checkedAt);
    }
    return plantCondition({ tree, points: livePoints, activeAlerts, isRecent });
  },
);

export function usePlantCondition() {
  const session = useSession();
  return conditionOf(
    useAssetTree(),
    useRecords(points),
    useRecords(sensors),
    useAlertViews().active,
    useLiveLookup(latestRowsOf(session)),
    useLiveLookup(healthOf(session).rows),
    useCheckedAt() ?? 0,
  );
}
