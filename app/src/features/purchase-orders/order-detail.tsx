import { formatAmount, formatMoney, lineTotal } from '@icm/domain/money/money';
import { formatQuantity, parts } from '@icm/domain/parts/part';
import { exportPurchaseOrder } from '@icm/domain/purchase-orders/commands';
import type { PurchaseOrder } from '@icm/domain/purchase-orders/purchase-order';
import { mayBecome } from '@icm/domain/purchase-orders/rules';
import { counted } from '@icm/domain/text/count';
import { formatSiteDate } from '@icm/domain/time/site-time';
import { workOrderCode } from '@icm/domain/work-orders/wording';
import { workOrders } from '@icm/domain/work-orders/work-order';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { addresses } from '../../navigation/addresses';
import { useGo } from '../../navigation/go';
import { PendingNote, useIsPending } from '../../navigation/pending-note';
import { Detail } from '../../navigation/split-screen';
import { useSiteTime } from '../../session/hooks';
import { useShareFile } from '../../session/server-data';
import { useLookup, useRecord } from '../../store/hooks';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card, RowCard, Section } from '../../ui/card';
import { Facts } from '../../ui/facts';
import { Columns, Inline } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Hint, Text } from '../../ui/text';
import { useUserName } from '../users/people';
import { numberOf, StatusBadge, supplierOf } from './order-row';
import { StepButton } from './order-steps';

interface Props {
  order: PurchaseOrder;
}

function Summary({ order }: Props) {
  const [siteTime, nameOf] = [useSiteTime(), useUserName()];
  const date = (at: string | null) => at && siteTime(at, 'date');
  return (
    <Card>
      <Inline wrap justify="space-between">
        <Text variant="figure">{formatMoney(order.total_minor, order.currency)}</Text>
        <StatusBadge order={order} />
      </Inline>
      <Facts
        facts={[
          ['Raised by', nameOf(order.created_by)],
          ['Raised on', date(order.created_at)],
          ['Needed by', order.needed_by && formatSiteDate(order.needed_by, 'date')],
          ['Sent on', date(order.sent_at)],
          ['Received on', date(order.received_at)],
          ['Cancelled on', date(order.cancelled_at)],
          ['Deliver to', order.deliver_to],
          ['Note to the supplier', order.note],
        ]}
      />
    </Card>
  );
}

function Exports({ order: { id } }: Props) {
  const share = useShareFile();
  // The server makes the file, so it would lack the changes that are still on this device.
  const isPending = useIsPending(id);
  return (
    <>
      <Columns>
        {(['pdf', 'csv'] as const).map((format) => (
          <Button
            key={format}
            label={`Export ${format.toUpperCase()}`}
            icon={Share}
            disabled={isPending}
            onPress={() => share(exportPurchaseOrder, { id, format })}
          />
        ))}
      </Columns>
      {isPending && <Hint>It can be exported once it has synced.</Hint>}
    </>
  );
}

function Lines({ order: { lines, currency } }: Props) {
  const partOf = useLookup(parts);
  return (
    <Section title={counted(lines.length, 'line')}>
      <RowCard>
        {lines.map((line, index) => {
          const quantity = formatQuantity(line.qty, partOf(line.part_id)?.unit);
          return (
            <Row
              key={index}
              title={line.part}
              subtitle={[
                `${quantity} × ${formatAmount(line.unit_price_minor, currency)}`,
                line.part_number,
              ]}
              trailing={<Text tabular>{formatAmount(lineTotal(line), currency)}</Text>}
            />
          );
        })}
      </RowCard>
    </Section>
  );
}

function WorkLink({ id }: { id: string }) {
  const go = useGo();
  const work = useRecord(workOrders, id);
  return (
    <Section title="Ordered for">
      <RowCard>
        <Row
          title={work?.title ?? 'A finished work order'}
          subtitle={work && workOrderCode(work)}
          onPress={() => go.to(addresses.workOrder(id))}
        />
      </RowCard>
    </Section>
  );
}

export function OrderDetail({ order }: Props) {
  const go = useGo();
  const isDraft = order.status === 'draft';
  const unpriced = order.lines.filter(({ unit_price_minor }) => unit_price_minor === 0).length;
  const gaps = [
    order.supplier === null && 'Name the supplier before you send it.',
    unpriced > 0 && `${counted(unpriced, 'line has', 'lines have')} no price.`,
  ].filter(Boolean);
  const actions = isDraft ? (
    <>
      <Button
        label="Edit"
        icon={Pencil}
        onPress={() => go.to(`${addresses.purchaseOrder(order.id)}/edit`)}
      />
      {order.supplier !== null && <StepButton order={order} to="sent" />}
    </>
  ) : (
    mayBecome(order, 'received') && <StepButton order={order} to="received" />
  );

  return (
    <Detail title={numberOf(order)} eyebrow={supplierOf(order)} actions={actions}>
      <PendingNote recordId={order.id} />
      {isDraft && gaps.length > 0 && <Banner message={gaps.join(' ')} />}
      <Summary order={order} />
      <Exports order={order} />
      <Lines order={order} />
      {order.work_order_id !== null && <WorkLink id={order.work_order_id} />}
      {mayBecome(order, 'cancelled') && <StepButton order={order} to="cancelled" />}
    </Detail>
  );
}
