import { describeLimit, describeTimeLeft, forecasts } from '@icm/domain/early-warning/forecast';
import { limitsOf } from '@icm/domain/points/limits';
import type { Point } from '@icm/domain/points/point';
import { useNow, useUnits } from '../../session/hooks';
import { useRecord } from '../../store/hooks';
import { Hint, Text } from '../../ui/text';

export function TimeToLimit({ point }: { point: Point }) {
  const [forecast, unit, now] = [useRecord(forecasts, point.id), useUnits()(point.unit), useNow()];
  if (limitsOf(point).length === 0)
    return <Hint>No limit is set, so there is no time to limit.</Hint>;
  if (!forecast) return <Hint>No reliable trend toward a limit.</Hint>;
  return (
    <Text>
      {`At this rate it reaches the ${describeLimit(forecast, unit)} `}
      <Text variant="strong">{describeTimeLeft(forecast, now)}</Text>.
    </Text>
  );
}
