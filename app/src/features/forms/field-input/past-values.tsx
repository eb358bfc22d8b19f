import type { Point } from '@icm/domain/points/point';
import { newerOf } from '@icm/domain/round-run/quick';
import { sensors } from '@icm/domain/sensors/sensor';
import { formatAge, minute } from '@icm/domain/time/durations';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useNow } from '../../../session/hooks';
import { useRecordsWhere } from '../../../store/hooks';
import { Hint } from '../../../ui/text';
import { LimitBar } from '../../points/limit-bar';
import { useLatest } from '../../readings/latest';
import { Sparkline } from '../../trends/sparkline';
import { useAnswer, useField } from './field-context';
import { asLastAnswer } from './last-answer';
import { useEntryValue } from './live-entry';

/** The last value that a person read, and beside it the sensor's, if that is newer. */
function usePast() {
  const { field, earlier } = useField();
  const latest = useLatest(field.point?.id);
  const hasSensor = useRecordsWhere(sensors, 'point_id', field.point?.id).length > 0;
  const sensed = hasSensor && latest?.source === 'sensor' ? latest : undefined;
  const last = newerOf(asLastAnswer(sensed ? sensed.manual : latest), earlier);
  return { sensed, last: typeof last?.value === 'number' ? { ...last, value: last.value } : null };
}

/** An older sensor value is given with its age, so that it cannot pass for a live one. */
const liveForMs = 15 * minute;

/** Where a prefilled answer comes from, or else what a number's point last read. */
export function PastValues() {
  const [{ field, entry, unit }, { last, sensed }, now] = [useField(), usePast(), useNow()];
  const carriedFrom = useEntryValue(entry, ({ answers }) => answers[field.key]?.carried_from);
  if (carriedFrom) return <Hint>{`Prefilled from ${formatAge(carriedFrom, now)}`}</Hint>;
  if (!field.point) return null;

  const sensedAge = sensed && now - sensed.at > liveForMs ? `, ${formatAge(sensed.at, now)}` : '';
  const parts = [
    last && `Last ${unit.number(last.value)} · ${formatAge(last.at, now)}`,
    sensed && `${last ? 'sensor' : 'Sensor'} ${unit.number(sensed.value)}${sensedAge}`,
  ];
  return <Hint>{parts.filter(Boolean).join(' · ') || 'No earlier reading'}</Hint>;
}

export function Gauge() {
  const [{ field, unit, isWaiting }, { last }, answer] = [useField(), usePast(), useAnswer()];
  const value = typeof answer?.value === 'number' && !isWaiting ? answer.value : null;
  return (
    field.point && <LimitBar limits={field.point} unit={unit} value={value} last={last?.value} />
  );
}

/** Follows to the next stop one frame late, so that the stop does not wait for it. */
function LateSparkline({ point }: { point: Point }) {
  const [drawn, setDrawn] = useState(point);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setDrawn(point));
    return () => cancelAnimationFrame(frame);
  }, [point]);
  return (
    <View style={drawn.id !== point.id && { opacity: 0 }}>
      <Sparkline prefersKept point={drawn} />
    </View>
  );
}

export function SmallTrend() {
  const [{ point }, { last, sensed }] = [useField().field, usePast()];
  return point && (last ?? sensed) && <LateSparkline point={point} />;
}
