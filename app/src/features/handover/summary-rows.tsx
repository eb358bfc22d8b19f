import { severityNames } from '@icm/domain/alerts/alert';
import { isActive } from '@icm/domain/alerts/status';
import type { SummaryItem } from '@icm/domain/handover/summary';
import { roundStatusNames } from '@icm/domain/rounds/round';
import { formatDuration } from '@icm/domain/time/durations';
import { workOrderCode, workStatusNames } from '@icm/domain/work-orders/wording';
import Ban from 'lucide-react-native/icons/ban';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Inbox from 'lucide-react-native/icons/inbox';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { addresses } from '../../navigation/addresses';
import { useGo } from '../../navigation/go';
import { useSiteTime, useUnits } from '../../session/hooks';
import { Badge, ConditionMark, conditions } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { Inline, Stack } from '../../ui/layout';
import { useIsCramped } from '../../ui/room';
import { Row } from '../../ui/row';
import { Hint, Text } from '../../ui/text';
import { stateOf } from '../alerts/alert-row';
import { FindingRow } from '../rounds/finding-row';
import { urgentBadge } from '../work-orders/order-row';

/** The alert as it stood `at` the handover, with the reading that raised it. */
export function AlertItem({ item, at }: { item: SummaryItem<'alerts'>; at: number }) {
  const [go, unitOf, isCramped] = [useGo(), useUnits(), useIsCramped()];
  const Figures = isCramped ? Inline : Stack;
  const color = isActive(item) ? conditions[item.severity].tone : 'muted';
  return (
    <Row
      title={item.asset_name}
      subtitle={[severityNames[item.severity], item.point_name, stateOf(item, at)]}
      leading={<ConditionMark condition={item.severity} />}
      trailing={
        <Figures gap={isCramped ? 'sm' : 'none'} align="flex-end">
          {item.value !== null && item.severity !== 'stale' && (
            <Text variant="strong" color={color} align="right" tabular>
              {unitOf(item.unit).format(item.value)}
            </Text>
          )}
          <Hint tabular>{formatDuration(at - Date.parse(item.raised_at))}</Hint>
        </Figures>
      }
      onPress={() => go.to(addresses.alert(item.id))}
    />
  );
}

export function FindingItem({ item }: { item: SummaryItem<'findings'> }) {
  const go = useGo();
  return (
    <FindingRow
      assetName={item.asset_name}
      answer={item}
      finding={item.finding}
      onPress={() => go.to(addresses.submission(item.id))}
    />
  );
}

export function RoundItem({ item }: { item: SummaryItem<'rounds'> }) {
  const [go, siteTime] = [useGo(), useSiteTime()];
  const isMissed = item.cancel_reason === null;
  return (
    <Row
      title={item.route_name}
      subtitle={[
        roundStatusNames[isMissed ? 'missed' : 'cancelled'],
        `Due ${siteTime(item.due_at)}`,
        item.cancel_reason,
      ]}
      leading={
        <Icon
          shape={isMissed ? ClockAlert : Ban}
          color={isMissed ? 'warning' : 'muted'}
          size={18}
        />
      }
      onPress={() => go.to(addresses.round(item.id))}
    />
  );
}

export function SkipItem({ item }: { item: SummaryItem<'skips'> }) {
  const go = useGo();
  return (
    <Row
      title={item.asset_name}
      subtitle={[item.route_name, item.skip_reason]}
      leading={<Icon shape={SkipForward} size={18} />}
      onPress={() => go.to(addresses.submission(item.id))}
    />
  );
}

export function RequestItem({ item }: { item: SummaryItem<'requests'> }) {
  const go = useGo();
  return (
    <Row
      title={item.title}
      subtitle={[workOrderCode(item), item.asset_name, workStatusNames[item.status]]}
      leading={<Icon shape={Inbox} size={18} />}
      trailing={item.priority === 'urgent' ? <Badge {...urgentBadge} /> : undefined}
      onPress={() => go.to(addresses.workOrder(item.id))}
    />
  );
}
