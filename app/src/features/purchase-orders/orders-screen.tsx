import { oneOf } from '@icm/domain/api/collection';
import { purchaseOrders } from '@icm/domain/purchase-orders/purchase-order';
import Plus from 'lucide-react-native/icons/plus';
import { useGo, useParams } from '../../navigation/go';
import { Detail, SplitScreen } from '../../navigation/split-screen';
import { ServerData, useServerData } from '../../session/server-data';
import { useRecord } from '../../store/hooks';
import { Button } from '../../ui/button';
import { OrderDetail } from './order-detail';
import { OrderList } from './order-list';

/** An order that finished long ago is not on the device, so the server is asked for it. */
function SelectedOrder({ id }: { id: string }) {
  const kept = useRecord(purchaseOrders, id);
  const fetched = useServerData(oneOf(purchaseOrders), { id }, { enabled: !kept });
  const order = kept ?? fetched.data;
  if (order) return <OrderDetail order={order} />;
  return (
    <Detail title="Purchase order">
      <ServerData query={fetched}>{() => null}</ServerData>
    </Detail>
  );
}

export function OrdersScreen() {
  const go = useGo();
  const { id } = useParams();
  return (
    <SplitScreen
      actions={
        <Button
          kind="primary"
          label="New purchase order"
          icon={Plus}
          onPress={() => go.to('/purchase-orders/new')}
        />
      }
      list={<OrderList selectedId={id} />}
      detail={id && <SelectedOrder key={id} id={id} />}
    />
  );
}
