import { finishedAt } from '@icm/domain/work-orders/rules';
import { priorityNames, workOrderCode } from '@icm/domain/work-orders/wording';
import { prioritySchema, type WorkOrder } from '@icm/domain/work-orders/work-order';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge';
import { DataList, type Column } from '../../ui/data-list';
import { Text } from '../../ui/text';
import { TwoLines } from '../../ui/two-lines';
import { useUserName } from '../users/people';
import { overdueBadge, statusBadgeOf, urgentBadge, useOrderWords } from './order-row';

export interface Picking {
  selectedId: string | undefined;
  onPress: (order: WorkOrder) => void;
}

interface Props extends Picking {
  orders: readonly WorkOrder[];
  empty: ReactNode;
  onEndReached?: () => void;
}

/** A table while it has the whole width of a desk, and otherwise rows. */
export function OrderTable({ orders, ...list }: Props) {
  const [words, nameOf] = [useOrderWords(), useUserName()];
  const columns: Column<WorkOrder>[] = [
    { title: 'Number', flex: 0.7, value: ({ number }) => number, cell: workOrderCode },
    {
      title: 'Work',
      flex: 2.6,
      value: ({ title }) => title,
      cell: (order) => <TwoLines title={order.title} subtitle={words.assetName(order)} />,
    },
    {
      title: 'Priority',
      flex: 0.8,
      value: ({ priority }) => -prioritySchema.options.indexOf(priority),
      cell: (order) =>
        words.flags(order).includes(urgentBadge) ? (
          <Badge {...urgentBadge} />
        ) : (
          priorityNames[order.priority]
        ),
    },
    { title: 'Assignee', value: ({ assignee_id }) => nameOf(assignee_id) },
    {
      title: 'When',
      flex: 1.1,
      value: (order) => finishedAt(order) ?? order.due_at,
      cell: (order) => (
        <Text color={words.flags(order).includes(overdueBadge) ? 'warning' : 'ink'}>
          {words.when(order) ?? '—'}
        </Text>
      ),
    },
    {
      title: 'Status',
      value: (order) => statusBadgeOf(order).label,
      cell: (order) => <Badge {...statusBadgeOf(order)} />,
    },
  ];
  return (
    <DataList
      {...list}
      items={orders}
      row={words.row}
      columns={list.selectedId ? undefined : columns}
    />
  );
}
