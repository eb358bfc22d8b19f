import { sensorHealthOf, type SensorRow } from '@icm/domain/readings/latest';
import { isStale, neverHeard, type SensorHealth } from '@icm/domain/sensors/health';
import { sensors, type Sensor } from '@icm/domain/sensors/sensor';
import { useMemo } from 'react';
import { useSession } from '../../session/context';
import { useRecords } from '../../store/hooks';
import { useLiveLookup, useLiveRow } from '../../store/live-hooks';
import { healthOf, lastCheck } from './health-rows';

export type SensorStatus = Sensor & SensorHealth & { isStale: boolean };

function statusOf(sensor: Sensor, row: SensorRow | undefined, checkedAt = 0): SensorStatus {
  const health = row ? sensorHealthOf(row) : neverHeard;
  return { ...sensor, ...health, isStale: isStale(sensor, health.last_seen, checkedAt) };
}

/** The time as of which the device knows the plant's values. Undefined until it first does. */
export const useCheckedAt = () => useLiveRow(healthOf(useSession()).check, lastCheck)?.[1];

export const useSensorStatus = (sensor: Sensor) =>
  statusOf(sensor, useLiveRow(healthOf(useSession()).rows, sensor.id), useCheckedAt());

/** By default, of every sensor that is not retired. */
export function useSensorStatuses(chosen?: readonly Sensor[]) {
  const [live, checkedAt] = [useRecords(sensors), useCheckedAt()];
  const all = chosen ?? live;
  const rowOf = useLiveLookup(healthOf(useSession()).rows);
  return useMemo(
    () => all.map((sensor) => statusOf(sensor, rowOf(sensor.id), checkedAt)),
    [all, rowOf, checkedAt],
  );
}
