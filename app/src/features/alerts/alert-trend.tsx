import { alerts, severityNames, type Alert } from '@icm/domain/alerts/alert';
import { getAlertHistory } from '@icm/domain/alerts/history';
import { day, toInstant } from '@icm/domain/time/durations';
import type { ComponentProps } from 'react';
import { useSession } from '../../session/context';
import { useServerData } from '../../session/server-data';
import { useRecordsWhere } from '../../store/hooks';
import { useLatest } from '../readings/latest';
import { useChartAddition } from '../trends/chart-additions';
import type { ChartFrame } from '../trends/chart-frame';
import { rangeLengths, rangeShowing } from '../trends/ranges';
import { TrendCard } from '../trends/trend-card';

/** The trend of an alert's point, over a range that shows how it began. */
export function AlertTrend({
  alert,
  ...card
}: { alert: Alert } & ComponentProps<typeof TrendCard>) {
  const [now, latest] = [useSession().link.now(), useLatest(alert.point_id)];
  const shortest = alert.kind === 'early_warning' ? '30 d' : '24 h';
  return (
    <TrendCard
      {...card}
      initialRange={rangeShowing(Date.parse(alert.began_at), now, shortest, latest?.at)}
    />
  );
}

export function AlertMarks({ point, from, to, now }: ChartFrame) {
  // In whole days, so that the question stays the same while the chart moves on.
  const days = {
    from: toInstant(Math.floor(from / day) * day),
    to: toInstant(Math.ceil(to / day) * day),
  };
  const older = useServerData(
    getAlertHistory,
    { point_id: point.id, limit: 1000, ...days },
    { enabled: now - from > rangeLengths['30 d'] },
  );
  const onDevice = useRecordsWhere(alerts, 'point_id', point.id);
  const all = new Map(
    [...(older.data?.items ?? []), ...onDevice].map((alert) => [alert.id, alert]),
  );
  useChartAddition({
    marks: [...all.values()].map(({ kind, severity, taken_at, began_at }) => ({
      // A warning that became an alarm is marked where it did.
      at: Date.parse((kind === 'limit' && taken_at) || began_at),
      kind: severity,
      label: kind === 'stale' ? 'Sensor went stale' : `${severityNames[severity]} raised`,
    })),
  });
  return null;
}
