import type { Point } from '@icm/domain/points/point';
import { newerOf, type LastAnswer } from '@icm/domain/round-run/quick';
import { sensors } from '@icm/domain/sensors/sensor';
import { useRecordsWhere } from '../../../store/hooks';
import { useLatest } from '../../readings/latest';
import { asLastAnswer } from './last-answer';

/** The last value that a person read, and beside it the sensor's, if that is newer. */
export function usePast(point: Point | null, earlier: LastAnswer | undefined) {
  const latest = useLatest(point?.id);
  const hasSensor = useRecordsWhere(sensors, 'point_id', point?.id).length > 0;
  const sensed = hasSensor && latest?.source === 'sensor' ? latest : undefined;
  const last = newerOf(asLastAnswer(sensed ? sensed.manual : latest), earlier);
  return { sensed, last: typeof last?.value === 'number' ? { ...last, value: last.value } : null };
}

export type Past = ReturnType<typeof usePast>;
