import { describeLimit, describeTimeLeft, forecasts } from '@icm/domain/early-warning/forecast';
import { breachOf, limitsOf } from '@icm/domain/points/limits';
import type { Point } from '@icm/domain/points/point';
import { useNow, useUnits } from '../../session/hooks';
import { useRecord } from '../../store/hooks';
import { Hint, Text } from '../../ui/text';
import { formatLimit } from '../points/describe-limits';
import { useLatest } from '../readings/latest';

export function TimeToLimit({ point }: { point: Point }) {
  const [forecast, unit, now] = [useRecord(forecasts, point.id), useUnits()(point.unit), useNow()];
  const latest = useLatest(point.id);
  const breach = latest && breachOf(latest.value, point);
  if (limitsOf(point).length === 0)
    return <Hint>No limit is set, so there is no time to limit.</Hint>;
  if (breach && (!forecast || forecast.limit === breach.limit)) {
    const limit = `${breach.side} ${breach.severity} limit of ${formatLimit(breach.limit, unit)}`;
    return <Text>{`It has already reached the ${limit}.`}</Text>;
  }
  if (!forecast) return <Hint>No reliable trend toward a limit.</Hint>;
  return (
    <Text>
      {`At this rate it reaches the ${describeLimit(forecast, unit)} `}
      <Text variant="strong">{describeTimeLeft(forecast, now)}</Text>.
    </Text>
  );
}
