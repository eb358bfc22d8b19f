import { assets } from '@icm/domain/assets/asset';
import { siteDateOf } from '@icm/domain/time/site-time';
import {
  finishedAt,
  isInInbox,
  isOverdue,
  isUnfinished,
  stepsLeft,
} from '@icm/domain/work-orders/rules';
import {
  describeDue,
  priorityNames,
  workOrderCode,
  workStatusNames,
} from '@icm/domain/work-orders/wording';
import type { WorkOrder } from '@icm/domain/work-orders/work-order';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Circle from 'lucide-react-native/icons/circle';
import Clock from 'lucide-react-native/icons/clock';
import Inbox from 'lucide-react-native/icons/inbox';
import Play from 'lucide-react-native/icons/play';
import User from 'lucide-react-native/icons/user';
import { addresses } from '../../navigation/addresses';
import { useGo } from '../../navigation/go';
import { useNow, useSiteTime, useTimezone } from '../../session/hooks';
import { useLookup } from '../../store/hooks';
import { Badge, type BadgeProps } from '../../ui/badge';
import { RowCard } from '../../ui/card';
import { Row, type RowContent } from '../../ui/row';
import { useToday } from './orders';

const statusIcons = {
  open: Circle,
  assigned: User,
  in_progress: Play,
  done: Check,
  cancelled: Ban,
};

export const statusBadgeOf = (order: WorkOrder): BadgeProps =>
  isInInbox(order)
    ? { label: 'Request', icon: Inbox }
    : { label: workStatusNames[order.status], icon: statusIcons[order.status] };

export const overdueBadge: BadgeProps = { label: 'Overdue', tone: 'warning', icon: Clock };
export const urgentBadge: BadgeProps = { label: 'Urgent', tone: 'alarm', icon: ChevronsUp };

export function useOrderWords() {
  const [now, today, timezone] = [useNow(), useToday(), useTimezone()];
  const [assetOf, siteTime] = [useLookup(assets), useSiteTime()];
  const assetName = (order: WorkOrder) => assetOf(order.asset_id)?.name;

  /** When it is due, or else when it finished. */
  function when(order: WorkOrder) {
    const finished = finishedAt(order);
    if (finished) return siteTime(finished, 'date');
    return order.due_at && describeDue(siteDateOf(order.due_at, timezone), today);
  }

  const flags = (order: WorkOrder) => [
    ...(order.priority === 'urgent' && isUnfinished(order) ? [urgentBadge] : []),
    ...(isOverdue(order, now) ? [overdueBadge] : []),
  ];

  function row(order: WorkOrder): RowContent {
    const { steps, status, priority } = order;
    const showsStatus = isInInbox(order) || !isUnfinished(order);
    const [flag = showsStatus ? statusBadgeOf(order) : undefined] = flags(order);
    const progress =
      steps.length > 0 ? `${steps.length - stepsLeft(order)} of ${steps.length} steps` : 'Started';
    return {
      title: order.title,
      subtitle: [
        workOrderCode(order),
        assetName(order),
        priority === 'high' && `${priorityNames[priority]} priority`,
        when(order),
        status === 'in_progress' && progress,
      ],
      trailing: flag && <Badge {...flag} />,
    };
  }

  return { assetName, when, flags, row };
}

export const ordersAddress = (view: 'mine' | 'open' | 'finished', assetId?: string) =>
  `/work-orders?view=${view}${assetId ? `&asset=${assetId}` : ''}`;

/** The first few orders, for a screen that is about something else. */
export function OrderRows({
  orders,
  rest,
}: {
  orders: readonly WorkOrder[];
  rest: { title: string; address: string } | null;
}) {
  const [go, { row }] = [useGo(), useOrderWords()];
  return (
    <RowCard>
      {orders.map((order) => (
        <Row key={order.id} {...row(order)} onPress={() => go.to(addresses.workOrder(order.id))} />
      ))}
      {rest && <Row title={rest.title} onPress={() => go.to(rest.address)} />}
    </RowCard>
  );
}
