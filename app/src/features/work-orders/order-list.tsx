import { assets } from '@icm/domain/assets/asset';
import { matcherFor } from '@icm/domain/text/search';
import { updateWorkOrder } from '@icm/domain/work-orders/commands';
import { searchFinishedWork } from '@icm/domain/work-orders/queries';
import { isOverdue } from '@icm/domain/work-orders/rules';
import { workOrderCode } from '@icm/domain/work-orders/wording';
import { workOrders, type WorkOrder } from '@icm/domain/work-orders/work-order';
import Wrench from 'lucide-react-native/icons/wrench';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useParams } from '../../navigation/go';
import { useCan, useMe, useNow } from '../../session/hooks';
import { ServerData } from '../../session/server-data';
import { useServerPages } from '../../session/server-pages';
import { useLookup } from '../../store/hooks';
import { EmptyState } from '../../ui/empty-state';
import { SearchBox } from '../../ui/inputs/text-box';
import { Columns, Inline, Stack } from '../../ui/layout';
import { optionsFrom, Segmented } from '../../ui/segmented';
import { FilterButton, setFiltersOf, type OrderFilters } from './order-filters';
import { OrderTable, type Picking } from './order-table';
import { useUnfinishedOrders } from './orders';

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

function Unfinished({ view, search, filters, ...table }: ListProps & { view: View }) {
  const [me, now, assetOf] = [useMe(), useNow(), useLookup(assets)];
  const [matches, fields] = [matcherFor(search), setFiltersOf(filters)];
  const isFound = (order: WorkOrder) => {
    const { name, tag } = assetOf(order.asset_id) ?? {};
    return matches(`${workOrderCode(order)} ${order.title} ${name} ${tag}`.toLowerCase());
  };
  const orders = useUnfinishedOrders().filter(
    (order) =>
      (view !== 'mine' || order.assignee_id === me.id) &&
      (view !== 'overdue' || isOverdue(order, now)) &&
      fields.every((field) => order[field] === filters[field]) &&
      (search === '' || isFound(order)),
  );
  return <OrderTable orders={orders} {...table} />;
}

function Finished({ search, filters, ...table }: ListProps) {
  const pages = useServerPages(
    searchFinishedWork,
    { search, ...filters },
    { follows: [workOrders] },
  );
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

  const isNarrowed = search !== '' || setFiltersOf(filters).length > 0;
  const empty = <EmptyState icon={Wrench} {...whenEmpty[isNarrowed ? 'narrowed' : view]} />;
  const list = { ...picking, search, filters, empty };
  return (
    <>
      <Columns minWidth={340} gap="sm">
        <Segmented label="Show" options={views} value={view} onChange={setView} />
        <Inline>
          <Stack grow>
            <SearchBox label="Search work" value={typed} onChange={setTyped} maxLength={200} />
          </Stack>
          <FilterButton filters={filters} onChange={setFilters} />
        </Inline>
      </Columns>
      {view === 'finished' ? <Finished {...list} /> : <Unfinished view={view} {...list} />}
    </>
  );
}
