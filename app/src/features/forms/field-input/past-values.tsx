import type { Point } from '@icm/domain/points/point';
import { formatAge, minute } from '@icm/domain/time/durations';
import { useQueryClient } from '@tanstack/react-query';
import { memo, useEffect, useState } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useSession } from '../../../session/context';
import { useNow } from '../../../session/hooks';
import { Hint } from '../../../ui/text';
import { LimitBar } from '../../points/limit-bar';
import { Sparkline } from '../../trends/sparkline';
import { keptSeriesQuery } from '../../trends/use-series';
import { useAnswer, useField } from './field-context';
import { useEntryValue } from './live-entry';

/** An older sensor value is given with its age, so that it cannot pass for a live one. */
const liveForMs = 15 * minute;

/** Where a prefilled answer comes from, or else what a number's point last read. */
export function PastValues() {
  const [{ field, entry, unit, last, sensed }, now] = [useField(), useNow()];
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
  const [{ field, unit, isWaiting, last }, answer] = [useField(), useAnswer()];
  const value = typeof answer?.value === 'number' && !isWaiting ? answer.value : null;
  return (
    field.point && <LimitBar limits={field.point} unit={unit} value={value} last={last?.value} />
  );
}

/** Follows to the next stop once its readings are off the disk, and so is drawn only once. */
const LateSparkline = memo(function LateSparkline({ point }: { point: Point }) {
  const [session, queries] = [useSession(), useQueryClient()];
  const [drawn, setDrawn] = useState(point);
  const catchUp = useLatestCallback(() => setDrawn(point));
  useEffect(() => {
    const readAhead = () =>
      void queries.prefetchQuery(keptSeriesQuery(session, point.id)).then(catchUp);
    return session.platform.clock.after(0, readAhead);
  }, [session, queries, point, catchUp]);
  return (
    <View style={drawn.id !== point.id && { opacity: 0 }}>
      <Sparkline prefersKept point={drawn} />
    </View>
  );
});

export function SmallTrend() {
  const { field, last, sensed } = useField();
  return field.point && (last ?? sensed) && <LateSparkline point={field.point} />;
}
