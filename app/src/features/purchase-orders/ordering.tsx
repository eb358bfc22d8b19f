import { usualCurrency } from '@icm/domain/money/currency';
import { formatQuantity, isLow, parts, type Part, type PartUse } from '@icm/domain/parts/part';
import { createPurchaseOrder } from '@icm/domain/purchase-orders/commands';
import {
  draftsFor,
  lowStockNeeds,
  quantityOnOrder,
  unorderedNeeds,
} from '@icm/domain/purchase-orders/drafting';
import { purchaseOrders, type PurchaseOrder } from '@icm/domain/purchase-orders/purchase-order';
import { isOutstanding } from '@icm/domain/purchase-orders/rules';
import { counted } from '@icm/domain/text/count';
import type { WorkOrder } from '@icm/domain/work-orders/work-order';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useMemo } from 'react';
import { addresses } from '../../navigation/addresses';
import { useGo } from '../../navigation/go';
import { useSession } from '../../session/context';
import { useCan } from '../../session/hooks';
import { useLookup, useRecords, useRecordsWhere } from '../../store/hooks';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { RowCard, Section } from '../../ui/card';
import { Row } from '../../ui/row';
import { orderRow, supplierOf } from './order-row';

/** Turns what is needed into drafts, and opens the draft, or the list if there are several. */
function OrderButton(props: { label: string; needs: PartUse[]; workOrderId?: string }) {
  const { commands, platform } = useSession();
  const [go, partOf] = [useGo(), useLookup(parts)];
  const [orders, catalogue] = [useRecords(purchaseOrders), useRecords(parts)];

  async function order() {
    const drafts = draftsFor(props.needs, partOf, usualCurrency([...orders, ...catalogue])).map(
      (draft) => ({ ...draft, id: platform.randomId(), work_order_id: props.workOrderId }),
    );
    for (const draft of drafts) {
      await commands.queue(createPurchaseOrder, draft, `${props.label}: ${supplierOf(draft)}`);
    }
    const [first, second] = drafts;
    if (first && !second) return go.to(addresses.purchaseOrder(first.id));
    platform.toast({ title: `Made ${drafts.length} drafts, one for each supplier.` });
    go.to('/purchase-orders');
  }

  return <Button label={props.label} icon={ShoppingCart} onPress={order} />;
}

function OrderRows({ orders }: { orders: readonly PurchaseOrder[] }) {
  const go = useGo();
  return (
    <RowCard>
      {orders.map((order) => (
        <Row
          key={order.id}
          {...orderRow(order)}
          onPress={() => go.to(addresses.purchaseOrder(order.id))}
        />
      ))}
    </RowCard>
  );
}

export function LowStock() {
  const [catalogue, orders] = [useRecords(parts), useRecords(purchaseOrders)];
  const needs = useMemo(() => lowStockNeeds(catalogue, orders), [catalogue, orders]);
  if (needs.length === 0) return null;
  const coming = catalogue.filter(isLow).length - needs.length;
  const others =
    coming > 0 ? ` ${counted(coming, 'other low part is', 'other low parts are')} on order.` : '';
  return (
    <Banner
      tone="warning"
      message={`${counted(needs.length, 'part needs', 'parts need')} ordering.${others}`}
    >
      <OrderButton label="Order low stock" needs={needs} />
    </Banner>
  );
}

export function OrdersForPart({ part }: { part: Part }) {
  const orders = useRecords(purchaseOrders).filter(
    (order) => isOutstanding(order) && order.lines.some(({ part_id }) => part_id === part.id),
  );
  if (orders.length === 0) return null;
  return (
    <Section title={`On order · ${formatQuantity(quantityOnOrder(orders)(part), part.unit)}`}>
      <OrderRows orders={orders} />
    </Section>
  );
}

export function OrdersForWork({ order: work }: { order: WorkOrder }) {
  const orders = useRecordsWhere(purchaseOrders, 'work_order_id', work.id);
  if (!useCan(createPurchaseOrder)) return null;
  const needs = work.status === 'cancelled' ? [] : unorderedNeeds(work.parts, orders);
  return (
    <>
      {orders.length > 0 && <OrderRows orders={orders} />}
      {needs.length > 0 && <OrderButton label="Order parts" needs={needs} workOrderId={work.id} />}
    </>
  );
}
