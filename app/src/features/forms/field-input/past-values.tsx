import type { Point } from '@icm/domain/points/point';
import { newerOf, type LastAnswer } from '@icm/domain/round-run/quick';
import { sensors } from '@icm/domain/sensors/sensor';
import { formatAge, minute } from '@icm/domain/time/durations';
import type { DisplayUnit } from '@icm/domain/units/units';
import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../../session/hooks';
import { useRecordsWhere } from '../../../store/hooks';
import { Inline } from '../../../ui/layout';
import { Hint } from '../../../ui/text';
import { LimitBar } from '../../points/limit-bar';
import { useLatest } from '../../readings/latest';
import { Sparkline } from '../../trends/sparkline';
import { asLastAnswer } from './last-answer';
import { useEntryValue, type LiveEntry } from './live-entry';

interface Props {
  point: Point;
  unit: DisplayUnit;
  /** From a round that the server may not have yet. */
  earlier: LastAnswer | undefined;
}

/** The last value that a person read, and beside it the sensor's, if that is newer. */
function usePast({ point, earlier }: Props) {
  const latest = useLatest(point.id);
  const hasSensor = useRecordsWhere(sensors, 'point_id', point.id).length > 0;
  const sensed = hasSensor && latest?.source === 'sensor' ? latest : undefined;
  const last = newerOf(asLastAnswer(sensed ? sensed.manual : latest), earlier);
  return { sensed, last: typeof last?.value === 'number' ? { ...last, value: last.value } : null };
}

/** An older sensor value is given with its age, so that it cannot pass for a live one. */
const liveForMs = 15 * minute;

export const PastValues = memo(function PastValues(props: Props) {
  const { last, sensed } = usePast(props);
  const now = useNow();
  const { unit } = props;
  const sensedAge = sensed && now - sensed.at > liveForMs ? `, ${formatAge(sensed.at, now)}` : '';
  const parts = [
    last && `Last ${unit.number(last.value)} · ${formatAge(last.at, now)}`,
    sensed && `${last ? 'sensor' : 'Sensor'} ${unit.number(sensed.value)}${sensedAge}`,
  ];
  return <Hint>{parts.filter(Boolean).join(' · ') || 'No earlier reading'}</Hint>;
});

export const CarriedFrom = ({ at }: { at: string }) => (
  <Hint>Prefilled from {formatAge(at, useNow())}</Hint>
);

interface ScaleProps extends Props {
  entry: LiveEntry;
  /** The field whose number the needle shows, if it shows one. */
  fieldKey: string | null;
}

function Gauge({ entry, fieldKey, last, ...props }: ScaleProps & { last: number | undefined }) {
  const value = useEntryValue(entry, ({ answers }) => fieldKey && answers[fieldKey]?.value);
  const needle = typeof value === 'number' ? value : null;
  return <LimitBar limits={props.point} unit={props.unit} value={needle} last={last} />;
}

/** Drawn a moment after its field, so that the next stop does not wait for it. */
function LateTrend({ point }: { point: Point }) {
  const drawn = useDeferredValue(point);
  return (
    <View style={drawn.id !== point.id && { opacity: 0 }}>
      <Sparkline prefersKept point={drawn} />
    </View>
  );
}

export const PointScale = memo(function PointScale(props: ScaleProps) {
  const { last, sensed } = usePast(props);
  return (
    <Inline gap="md" align="flex-start">
      <View style={styles.gauge}>
        <Gauge {...props} last={last?.value} />
      </View>
      {(last ?? sensed) && <LateTrend point={props.point} />}
    </Inline>
  );
});

const styles = StyleSheet.create({ gauge: { flex: 1, marginBottom: -4 } });
