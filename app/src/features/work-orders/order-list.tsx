import { assets } from '@icm/domain/assets/asset';
import { matcherFor } from '@icm/domain/text/search';
import { updateWorkOrder } from '@icm/domain/work-orders/commands';
import { searchFinishedWork } from '@icm/domain/work-orders/queries';
import { isInInbox, isOverdue } from '@icm/domain/work-orders/rules';
import { workOrderCode } from '@icm/domain/work-orders/wording';
import { workOrders, type WorkOrder } from '@icm/domain/work-orders/work-order';
import Wrench from 'lucide-react-native/icons/wrench';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useParams } from '../../navigation/go';
import { useCan, useMe, useNow } from '../../session/hooks';
import { ServerData } from '../../session/server-data';
import { useServerPages } from '../../session/server-pages';
import { useSettled } from '../../session/use-settled';
import { useLookup } from '../../store/hooks';
import { Unreachable } from '../../sync/api';
import { EmptyState } from '../../ui/empty-state';
import { SearchBox } from '../../ui/inputs/text-box';
import { Columns, Inline, Stack } from '../../ui/layout';
import { useTextScale } from '../../ui/room';
import { optionsFrom, Segmented } from '../../ui/segmented';
import { Hint } from '../../ui/text';
import { FilterButton, setFiltersOf, type OrderFilters } from './order-filters';
import { OrderTable, type Picking } from './order-table';
import { useFinishedOrders, useUnfinishedOrders } from './orders';

const viewNames = { mine: 'Mine', open: 'All open', overdue: 'Overdue', finished: 'Finished' };
type View = keyof typeof viewNames;
const views = optionsFrom(viewNames);

const whenEmpty: Record<View | 'narrowed', { title: string; hint: string }> = {
  mine: { title: 'No work is assigned to you.', hint: 'Unassigned work is under All open.' },
  open: {
    title: 'No open work orders.',
    hint: 'They come from planners, programs, alerts and reported problems.',
  },
  overdue: { title: 'Nothing is overdue.', hint: 'What is coming is under All open.' },
  finished: { title: 'No finished work yet.', hint: 'Closed and cancelled orders are kept here.' },
  narrowed: { title: 'Nothing matches.', hint: 'Try fewer words, or clear the filter.' },
};

interface ListProps extends Picking {
  search: string;
  filters: OrderFilters;
  empty: ReactNode;
}

function OnDevice({ orders, search, filters, ...table }: ListProps & { orders: WorkOrder[] }) {
  const assetOf = useLookup(assets);
  const [matches, fields] = [matcherFor(search), setFiltersOf(filters)];
  const isFound = (order: WorkOrder) => {
    const { name, tag } = assetOf(order.asset_id) ?? {};
    return matches(`${workOrderCode(order)} ${order.title} ${name} ${tag}`.toLowerCase());
  };
  const shown = orders.filter(
    (order) =>
      fields.every((field) => order[field] === filters[field]) && (search === '' || isFound(order)),
  );
  return <OrderTable orders={shown} {...table} />;
}

function Unfinished({ view, ...list }: ListProps & { view: Exclude<View, 'finished'> }) {
  const [{ id }, now] = [useMe(), useNow()];
  const isInView: Record<typeof view, (order: WorkOrder) => boolean> = {
    mine: (order) => order.assignee_id === id || (isInInbox(order) && order.created_by === id),
    open: () => true,
    overdue: (order) => isOverdue(order, now),
  };
  return <OnDevice orders={useUnfinishedOrders().filter(isInView[view])} {...list} />;
}

const FinishedOnDevice = (list: ListProps) => (
  <>
    <Hint>Without a connection, only recently finished work is shown.</Hint>
    <OnDevice orders={useFinishedOrders()} {...list} />
  </>
);

function Finished(list: ListProps) {
  const { search, filters, ...table } = list;
  const pages = useServerPages(
    searchFinishedWork,
    { search: useSettled(search), ...filters },
    { follows: [workOrders] },
  );
  if (pages.error instanceof Unreachable) return <FinishedOnDevice {...list} />;
  return (
    <ServerData query={pages}>
      {(orders) => <OrderTable orders={orders} onEndReached={pages.loadMore} {...table} />}
    </ServerData>
  );
}

export function OrderList(picking: Picking) {
  const params = useParams<'view' | 'asset'>();
  const usualView = useCan(updateWorkOrder) ? 'open' : 'mine';
  const [view, setView] = useState(
    views.find(({ value }) => value === params.view)?.value ?? usualView,
  );
  const [filters, setFilters] = useState<OrderFilters>({ asset_id: params.asset });
  const [typed, setTyped] = useState('');
  const search = useDeferredValue(typed.trim());

  const searchWidth = 140 * useTextScale();
  const isNarrowed = search !== '' || setFiltersOf(filters).length > 0;
  const empty = <EmptyState icon={Wrench} {...whenEmpty[isNarrowed ? 'narrowed' : view]} />;
  const list = { ...picking, search, filters, empty };
  return (
    <>
      <Columns minWidth={340} gap="sm">
        <Segmented label="Show" options={views} value={view} onChange={setView} />
        <Inline wrap>
          <Stack style={{ flexGrow: 1, flexBasis: searchWidth }}>
            <SearchBox label="Search work" value={typed} onChange={setTyped} maxLength={200} />
          </Stack>
          <FilterButton filters={filters} onChange={setFilters} />
        </Inline>
      </Columns>
      {view === 'finished' ? <Finished {...list} /> : <Unfinished view={view} {...list} />}
    </>
  );
}
