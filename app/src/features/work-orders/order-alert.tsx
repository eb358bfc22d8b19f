import { alerts, severityNames, type Alert } from '@icm/domain/alerts/alert';
import { oneOf } from '@icm/domain/api/collection';
import { assets } from '@icm/domain/assets/asset';
import { points } from '@icm/domain/points/point';
import { createOrderFromAlert } from '@icm/domain/work-orders/from-alert';
import { isUnfinished } from '@icm/domain/work-orders/rules';
import { workOrders } from '@icm/domain/work-orders/work-order';
import type { ViewStyle } from 'react-native';
import { addresses } from '../../navigation/addresses';
import { useGo } from '../../navigation/go';
import { useSession } from '../../session/context';
import { useNow, useSiteTime, useUnits } from '../../session/hooks';
import { useServerData } from '../../session/server-data';
import { useRecord, useRecordsWhere } from '../../store/hooks';
import { ConditionMark } from '../../ui/badge';
import { Button } from '../../ui/button';
import { RowCard, Section } from '../../ui/card';
import { Row } from '../../ui/row';
import { rangeShowing } from '../trends/ranges';
import { TrendCard } from '../trends/trend-card';
import { OrderRows } from './order-row';

const getAlert = oneOf(alerts);

/** The alert behind an order, with its trend. */
export function OrderAlert({ id }: { id: string }) {
  const [go, now, siteTime, unitOf] = [useGo(), useNow(), useSiteTime(), useUnits()];
  const kept = useRecord(alerts, id);
  const { data: fetched } = useServerData(getAlert, { id }, { enabled: !kept });
  const alert = kept ?? fetched;
  const point = useRecord(points, alert?.point_id);
  if (!alert || !point) return null;
  const { severity, value, raised_at, cleared_at, began_at } = alert;
  return (
    <Section title="From an alert">
      <RowCard>
        <Row
          leading={<ConditionMark condition={severity} />}
          title={point.name}
          subtitle={[
            severityNames[severity],
            value !== null && unitOf(point.unit).format(value),
            siteTime(raised_at),
            cleared_at ? 'Cleared' : 'Still active',
          ]}
          onPress={() => go.to(addresses.alert(id))}
        />
      </RowCard>
      <TrendCard
        point={point}
        height={180}
        initialRange={rangeShowing(Date.parse(began_at), now)}
      />
    </Section>
  );
}

export function AlertOrderButton({ alert, style }: { alert: Alert; style: ViewStyle }) {
  const go = useGo();
  const { commands, platform } = useSession();
  const order = useRecordsWhere(workOrders, 'alert_id', alert.id).find(isUnfinished);
  const asset = useRecord(assets, alert.asset_id);
  if (asset?.deleted_at !== null) return null;

  async function open() {
    const work_order_id = order?.id ?? platform.randomId();
    const label = `Create work order: ${asset?.name}`;
    if (!order) await commands.queue(createOrderFromAlert, { id: alert.id, work_order_id }, label);
    go.to(addresses.workOrder(work_order_id));
  }
  return (
    <Button label={order ? 'Open work order' : 'Create work order'} onPress={open} style={style} />
  );
}

export function AlertOrders({ alert }: { alert: Alert }) {
  const orders = useRecordsWhere(workOrders, 'alert_id', alert.id);
  if (orders.length === 0) return null;
  return (
    <Section title="Work orders">
      <OrderRows orders={orders} rest={null} />
    </Section>
  );
}
