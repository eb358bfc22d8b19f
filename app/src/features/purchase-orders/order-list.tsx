import { formatMoney } from '@icm/domain/money/money';
import { searchPurchaseHistory } from '@icm/domain/purchase-orders/commands';
import { purchaseOrders, type PurchaseOrder } from '@icm/domain/purchase-orders/purchase-order';
import { isOutstanding } from '@icm/domain/purchase-orders/rules';
import { matcherFor } from '@icm/domain/text/search';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useState } from 'react';
import { addresses } from '../../navigation/addresses';
import { useGo } from '../../navigation/go';
import { useSiteTime } from '../../session/hooks';
import { ServerData } from '../../session/server-data';
import { useRecords } from '../../store/hooks';
import { DataList, type Column } from '../../ui/data-list';
import { EmptyState } from '../../ui/empty-state';
import { SearchBox } from '../../ui/inputs/text-box';
import { Columns } from '../../ui/layout';
import { optionsFrom, Segmented } from '../../ui/segmented';
import { Hint } from '../../ui/text';
import { useServerPages } from '../../session/server-pages';
import { useSettled } from '../../session/use-settled';
import { numberOf, orderRow, StatusBadge, supplierOf } from './order-row';

interface ListProps {
  search: string;
  selectedId?: string;
}

const partsOf = ({ lines }: PurchaseOrder) => lines.map(({ part }) => part).join(', ');

function Orders({
  search,
  whenNone,
  ...list
}: ListProps & { items: PurchaseOrder[]; whenNone: string; onEndReached?: () => void }) {
  const [go, siteTime] = [useGo(), useSiteTime()];
  const columns: Column<PurchaseOrder>[] = [
    { title: 'Number', value: numberOf },
    { title: 'Supplier', flex: 2, value: supplierOf },
    {
      title: 'Parts',
      flex: 3,
      value: partsOf,
      cell: (order) => <Hint numberOfLines={2}>{partsOf(order)}</Hint>,
    },
    {
      title: 'Raised',
      value: (order) => order.created_at,
      cell: (order) => siteTime(order.created_at, 'date'),
    },
    {
      title: 'Status',
      value: (order) => order.status,
      cell: (order) => <StatusBadge order={order} />,
    },
    {
      title: 'Total',
      flex: 1.3,
      alignRight: true,
      value: (order) => order.total_minor,
      cell: (order) => formatMoney(order.total_minor, order.currency),
    },
  ];
  const hint = 'Start one here, from low stock under Parts, or from the parts of a work order.';
  return (
    <DataList
      {...list}
      row={orderRow}
      columns={list.selectedId ? undefined : columns}
      onPress={({ id }) => go.to(addresses.purchaseOrder(id))}
      empty={
        search ? (
          <EmptyState title="No purchase order matches." />
        ) : (
          <EmptyState icon={ShoppingCart} title={whenNone} hint={hint} />
        )
      }
    />
  );
}

function OpenOrders(props: ListProps) {
  const matches = matcherFor(props.search);
  const orders = useRecords(purchaseOrders)
    .filter(isOutstanding)
    .filter((order) =>
      matches([order.number, order.supplier, partsOf(order)].join(' ').toLowerCase()),
    )
    .sort((a, b) => Date.parse(b.created_at) - Date.parse(a.created_at));
  return <Orders {...props} items={orders} whenNone="No open purchase orders." />;
}

function FinishedOrders(props: ListProps) {
  const search = useSettled(props.search);
  const pages = useServerPages(searchPurchaseHistory, { search }, { follows: [purchaseOrders] });
  return (
    <ServerData query={pages}>
      {(orders) => (
        <Orders
          {...props}
          items={orders}
          whenNone="No finished purchase orders."
          onEndReached={pages.loadMore}
        />
      )}
    </ServerData>
  );
}

const views = optionsFrom({ open: 'Open', finished: 'Finished' });

export function OrderList({ selectedId }: { selectedId?: string }) {
  const [search, setSearch] = useState('');
  const [view, setView] = useState('open');
  const List = view === 'open' ? OpenOrders : FinishedOrders;
  return (
    <>
      <Columns minWidth={220}>
        <SearchBox label="Search orders" value={search} onChange={setSearch} maxLength={200} />
        <Segmented label="Show" options={views} value={view} onChange={setView} />
      </Columns>
      <List search={search} selectedId={selectedId} />
    </>
  );
}
