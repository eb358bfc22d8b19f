import { formatMoney } from '@icm/domain/money/money';
import {
  purchaseStatusNames,
  type PurchaseOrder,
} from '@icm/domain/purchase-orders/purchase-order';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import { Badge } from '../../ui/badge';
import type { RowContent } from '../../ui/row';

const statusIcons = { draft: Pencil, sent: Send, received: Check, cancelled: Ban };

export const StatusBadge = ({ order: { status } }: { order: PurchaseOrder }) => (
  <Badge label={purchaseStatusNames[status]} icon={statusIcons[status]} />
);

export const numberOf = ({ number }: PurchaseOrder) => number ?? 'Not numbered yet';

export const supplierOf = ({ supplier }: Pick<PurchaseOrder, 'supplier'>) =>
  supplier ?? 'No supplier yet';

export const orderRow = (order: PurchaseOrder): RowContent => ({
  title: supplierOf(order),
  subtitle: [numberOf(order), formatMoney(order.total_minor, order.currency)],
  trailing: <StatusBadge order={order} />,
});
