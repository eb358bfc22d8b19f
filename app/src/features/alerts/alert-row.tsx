import { severityNames, type Alert } from '@icm/domain/alerts/alert';
import { isActive, isNotSeen, isOpen, isShelved } from '@icm/domain/alerts/status';
import { breachOf } from '@icm/domain/points/limits';
import { points } from '@icm/domain/points/point';
import { formatDuration } from '@icm/domain/time/durations';
import { View } from 'react-native';
import { useNow, useUnits } from '../../session/hooks';
import { useRecord } from '../../store/hooks';
import { ConditionMark, conditions } from '../../ui/badge';
import { Inline } from '../../ui/layout';
import { useIsCramped } from '../../ui/room';
import type { RowContent } from '../../ui/row';
import { Hint, Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { usePointLookup } from '../points/point-picker';
import { useLatest } from '../readings/latest';
import { Sparkline } from '../trends/sparkline';
import { viewNames } from './views';

export function stateOf(
  alert: Pick<Alert, 'acked_at' | 'cleared_at' | 'shelved_until'>,
  now: number,
) {
  if (!isActive(alert)) return isNotSeen(alert) ? viewNames.unseen : 'Cleared';
  if (isShelved(alert, now)) return 'Shelved';
  return isOpen(alert) ? viewNames.open : 'Acknowledged';
}

export const ageOf = (alert: Alert, now: number) =>
  formatDuration(now - Date.parse(alert.raised_at));

/** The latest value while it still bears the alert out, and otherwise the one that raised it. */
export function AlertValue({ alert }: { alert: Alert }) {
  const [point, latest] = [useRecord(points, alert.point_id), useLatest(alert.point_id)];
  const unitOf = useUnits();
  if (!point || alert.kind === 'stale') return null;
  const bearsOut = (value: number) =>
    alert.kind === 'early_warning' || breachOf(value, point)?.severity === alert.severity;
  const value = latest && isActive(alert) && bearsOut(latest.value) ? latest.value : alert.value;
  const color = isActive(alert) ? conditions[alert.severity].tone : 'muted';
  return (
    value !== null && (
      <Text variant="strong" color={color} align="right" tabular>
        {unitOf(point.unit).format(value)}
      </Text>
    )
  );
}

export function AlertSparkline({ alert, width }: { alert: Alert; width: number }) {
  const point = useRecord(points, alert.point_id);
  const color = isActive(alert) && alert.kind !== 'limit' ? conditions[alert.kind].tone : undefined;
  return point && <Sparkline point={point} width={width} color={color} />;
}

/** Gives a function from an alert to its row in a list. */
export function useAlertRow(titledBy: 'asset' | 'point' = 'asset') {
  const [lookUp, now, isCramped] = [usePointLookup(), useNow(), useIsCramped()];
  return (alert: Alert): RowContent => {
    const found = lookUp(alert.point_id);
    const state = stateOf(alert, now);
    const figures = (
      <>
        <AlertValue alert={alert} />
        <Hint tabular>{ageOf(alert, now)}</Hint>
      </>
    );
    return {
      title: found[titledBy]?.name ?? '',
      subtitle: [
        severityNames[alert.severity],
        titledBy === 'asset' && found.point?.name,
        state !== viewNames.open && state,
      ],
      leading: <ConditionMark condition={alert.severity} />,
      trailing: isCramped ? (
        <Inline wrap>{figures}</Inline>
      ) : (
        <Inline wrap gap="xs" justify="flex-end" style={{ maxWidth: '45%', marginLeft: -space.sm }}>
          <AlertSparkline alert={alert} width={48} />
          <View style={{ minWidth: 62, flexShrink: 1, alignItems: 'flex-end' }}>{figures}</View>
        </Inline>
      ),
    };
  };
}
