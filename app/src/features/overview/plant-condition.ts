import type { Alert } from '@icm/domain/alerts/alert';
import { isOpen } from '@icm/domain/alerts/status';
import type { AssetTree } from '@icm/domain/assets/tree';
import { groupBy } from '@icm/domain/lists/group-by';
import { hasRecentData, plantCondition } from '@icm/domain/overview/condition';
import { points, type Point } from '@icm/domain/points/point';
import { isStale } from '@icm/domain/sensors/health';
import { sensors, type Sensor } from '@icm/domain/sensors/sensor';
import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { useSession } from '../../session/context';
import type { Session } from '../../session/session';
import { useRecords } from '../../store/hooks';
import { useLiveLookup } from '../../store/live-hooks';
import { overtakenAmong, useAlertViews } from '../alerts/views';
import { useAssetTree } from '../assets/asset-tree';
import { latestRowsOf, readLatest } from '../readings/latest-rows';
import { useCheckedAt } from '../sensors/health';
import { healthOf } from '../sensors/health-rows';

const byPoint = weakMapMemoize((all: readonly Sensor[]) =>
  groupBy(all, ({ point_id }) => point_id),
);

/** A larger plant takes too long to work out at each push, so it waits for the next poll. */
const mostPointsFollowedLive = 2000;

// Every row of the asset tree asks, and all of them share one answer.
const conditionOf = lruMemoize(
  (plant: {
    session: Session;
    tree: AssetTree;
    points: readonly Point[];
    sensors: readonly Sensor[];
    activeAlerts: Alert[];
    checkedAt: number;
    /** Anything that differs once values have been pushed. */
    pushed: unknown;
  }) => {
    const { session, checkedAt } = plant;
    const [health, sensorsOf] = [healthOf(session).rows, byPoint(plant.sensors)];
    function isHeard(sensor: Sensor) {
      const [, lastSeen = null] = health.get(sensor.id) ?? [];
      return lastSeen !== null && !isStale(sensor, lastSeen, checkedAt);
    }
    function isRecent({ id }: Point) {
      const own = sensorsOf.get(id);
      const feed = !own ? 'none' : own.some(isHeard) ? 'reporting' : 'silent';
      return hasRecentData(readLatest(session, id), feed, checkedAt);
    }
    const isOvertaken = overtakenAmong(plant.activeAlerts);
    const activeAlerts = plant.activeAlerts.filter((alert) => isOpen(alert) || !isOvertaken(alert));
    return plantCondition({ ...plant, activeAlerts, isRecent });
  },
  shallowEqual,
);

export function usePlantCondition() {
  const [session, livePoints] = [useSession(), useRecords(points)];
  const latestOf = useLiveLookup(latestRowsOf(session));
  return conditionOf({
    session,
    tree: useAssetTree(),
    points: livePoints,
    sensors: useRecords(sensors),
    activeAlerts: useAlertViews().active,
    checkedAt: useCheckedAt() ?? 0,
    pushed: livePoints.length <= mostPointsFollowedLive && latestOf,
  });
}
