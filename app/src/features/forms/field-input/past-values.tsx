import type { Point } from '@icm/domain/points/point';
import { newerOf, type LastAnswer } from '@icm/domain/round-run/quick';
import { sensors } from '@icm/domain/sensors/sensor';
import { formatAge, minute } from '@icm/domain/time/durations';
import type { DisplayUnit } from '@icm/domain/units/units';
import { memo, useDeferredValue } from 'react';
import { View } from 'react-native';
import { useNow } from '../../../session/hooks';
import { useRecordsWhere } from '../../../store/hooks';
import { Inline } from '../../../ui/layout';
import { Hint } from '../../../ui/text';
import { LimitBar } from '../../points/limit-bar';
import { useLatest } from '../../readings/latest';
import { Sparkline } from '../../trends/sparkline';
import { asLastAnswer } from './last-answer';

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

type ScaleProps = Props & { value: number | null };

const Scale = memo(function Scale({ value, ...props }: ScaleProps) {
  const { last, sensed } = usePast(props);
  return (
    <Inline gap="md" align="flex-start">
      <View style={{ flex: 1, marginBottom: -4 }}>
        <LimitBar limits={props.point} unit={props.unit} value={value} last={last?.value} />
      </View>
      {(last ?? sensed) && <Sparkline prefersKept point={props.point} />}
    </Inline>
  );
});

/** Drawn a moment after its field, so that neither a digit nor the next stop waits for it. */
export const PointScale = memo(function PointScale(props: ScaleProps) {
  const drawn = useDeferredValue(props);
  return (
    <View style={drawn.point.id !== props.point.id && { opacity: 0 }}>
      <Scale {...drawn} />
    </View>
  );
});
