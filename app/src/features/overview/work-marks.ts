import { searchFinishedWork } from '@icm/domain/work-orders/queries';
import { workOrderCode } from '@icm/domain/work-orders/wording';
import { workOrders } from '@icm/domain/work-orders/work-order';
import { useServerData } from '../../session/server-data';
import { useRecordsWhere } from '../../store/hooks';
import { useChartAddition } from '../trends/chart-additions';
import type { ChartFrame } from '../trends/chart-frame';

const mostFromServer = 200;

/** Marks completed work on a trend, to show what it did to the readings. */
export function WorkMarks({ point: { asset_id } }: ChartFrame) {
  const older = useServerData(searchFinishedWork, { asset_id, limit: mostFromServer });
  const onDevice = useRecordsWhere(workOrders, 'asset_id', asset_id);
  const all = new Map(
    [...(older.data?.items ?? []), ...onDevice].map((order) => [order.id, order]),
  );
  useChartAddition({
    marks: [...all.values()].flatMap((order) =>
      order.closed_at
        ? {
            at: Date.parse(order.closed_at),
            kind: 'work',
            label: `${workOrderCode(order)} ${order.title}`,
          }
        : [],
    ),
  });
  return null;
}
