import { updateWorkOrder } from '@icm/domain/work-orders/commands';
import Plus from 'lucide-react-native/icons/plus';
import { addresses } from '../../navigation/addresses';
import { useGo, useParams } from '../../navigation/go';
import { SplitScreen } from '../../navigation/split-screen';
import { useCan } from '../../session/hooks';
import { Button } from '../../ui/button';
import { OrderDetail } from './order-detail';
import { newOrderAddress } from './order-form';
import { OrderList } from './order-list';
import { ReportProblemButton } from './report-problem';

export function OrdersScreen() {
  const go = useGo();
  const { id } = useParams();
  const action = useCan(updateWorkOrder) ? (
    <Button
      kind="primary"
      label="New work order"
      icon={Plus}
      onPress={() => go.to(newOrderAddress)}
    />
  ) : (
    <ReportProblemButton />
  );
  return (
    <SplitScreen
      title="Work"
      actions={action}
      list={<OrderList selectedId={id} onPress={(order) => go.to(addresses.workOrder(order.id))} />}
      detail={id && <OrderDetail key={id} id={id} />}
    />
  );
}
