import type { Alert } from '@icm/domain/alerts/alert';
import { isActive } from '@icm/domain/alerts/status';
import type { Point } from '@icm/domain/points/point';
import { sensors } from '@icm/domain/sensors/sensor';
import { formatAge } from '@icm/domain/time/durations';
import { View } from 'react-native';
import { useNow, useSiteTime, useUnits } from '../../session/hooks';
import { useRecord } from '../../store/hooks';
import { ConditionBadge, conditions } from '../../ui/badge';
import { Card } from '../../ui/card';
import { Inline } from '../../ui/layout';
import { Hint, Text, type Props as TextProps } from '../../ui/text';
import { formatLimit } from '../points/describe-limits';
import { BigValue } from '../readings/big-value';
import { useLatest } from '../readings/latest';
import { useUserName } from '../users/people';
import { alertSummarySlot } from './slots';

interface Props {
  alert: Alert;
  point: Point;
}

/** Why there is an alert, in a sentence. An early warning brings its own, in `alertSummarySlot`. */
export function Cause({ alert, point, ...look }: Props & TextProps) {
  const [unit, sensor] = [useUnits()(point.unit), useRecord(sensors, alert.sensor_id)];
  const { kind, limit, side } = alert;
  if (kind === 'stale')
    return <Text {...look}>{`${sensor?.device_id ?? 'Its sensor'} stopped reporting.`}</Text>;
  if (limit === null || side === null) return null;
  const beyond = side === 'high' ? 'above' : 'below';
  return (
    <Text {...look}>{`At or ${beyond} the ${side} limit of ${formatLimit(limit, unit)}.`}</Text>
  );
}

export function AlertSummary({ alert, point }: Props) {
  const [now, siteTime, nameOf] = [useNow(), useSiteTime(), useUserName()];
  const [latest, unit] = [useLatest(point.id), useUnits()(point.unit)];
  const { kind, severity, value, taken_at, began_at, acked_at, acked_by, cleared_at } = alert;
  const trigger = value === null ? undefined : { value, at: Date.parse(taken_at ?? began_at) };
  const shown = kind === 'limit' || !isActive(alert) ? trigger : (latest ?? trigger);
  const color = kind === 'limit' && isActive(alert) ? conditions[severity].tone : 'ink';

  const notes = [
    alert.delayed && 'Delayed: this reading arrived after newer ones.',
    latest &&
      latest.at !== shown?.at &&
      `Latest ${unit.format(latest.value)}, ${formatAge(latest.at, now)}.`,
    cleared_at && `Cleared ${siteTime(cleared_at)}${acked_at ? '' : ', not seen'}.`,
    acked_at && `Acknowledged by ${nameOf(acked_by) ?? 'someone'}, ${siteTime(acked_at)}.`,
  ];

  return (
    <Card gap="xs">
      <Inline wrap align="flex-start">
        <View style={{ flexGrow: 1, flexBasis: 180 }}>
          <Hint>{shown ? `${point.name} · ${formatAge(shown.at, now)}` : point.name}</Hint>
          {shown && (
            <BigValue
              point={point}
              value={shown.value}
              color={kind === 'stale' ? 'muted' : color}
            />
          )}
        </View>
        <ConditionBadge condition={severity} />
      </Inline>
      <Cause alert={alert} point={point} />
      <alertSummarySlot.Fills alert={alert} />
      {notes.map((note, index) => note && <Hint key={index}>{note}</Hint>)}
    </Card>
  );
}
