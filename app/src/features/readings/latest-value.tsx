import { breachOf } from '@icm/domain/points/limits';
import type { Point } from '@icm/domain/points/point';
import { formatAge } from '@icm/domain/time/durations';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useNow } from '../../session/hooks';
import { ConditionBadge } from '../../ui/badge';
import { Inline } from '../../ui/layout';
import { Hint, Text } from '../../ui/text';
import { BigValue } from './big-value';
import { useLatest } from './latest';

export const sourceNames = { sensor: 'Sensor', manual: 'Read by hand' };

/** A point's newest value with its source and age. Its children stand beside it. */
export function LatestValue({ point, children }: { point: Point; children?: ReactNode }) {
  const [latest, now] = [useLatest(point.id), useNow()];
  if (!latest) return <Text color="muted">No readings yet.</Text>;
  const breach = breachOf(latest.value, point);
  return (
    <Inline wrap gap="lg" justify="space-between">
      <View style={{ maxWidth: '100%' }}>
        <Inline wrap>
          <BigValue point={point} value={latest.value} />
          {breach && <ConditionBadge condition={breach.severity} />}
        </Inline>
        <Hint>{`${sourceNames[latest.source]} · ${formatAge(latest.at, now)}`}</Hint>
      </View>
      {children}
    </Inline>
  );
}
