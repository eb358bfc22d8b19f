import type { Alert } from '@icm/domain/alerts/alert';
import { severityRank } from '@icm/domain/alerts/status';
import type { ComponentProps } from 'react';
import { addresses } from '../../navigation/addresses';
import { useGo } from '../../navigation/go';
import { useNow, useSiteTime } from '../../session/hooks';
import { ConditionBadge } from '../../ui/badge';
import { DataList, type Column } from '../../ui/data-list';
import { Inline } from '../../ui/layout';
import { TwoLines } from '../../ui/two-lines';
import { usePointLookup } from '../points/point-picker';
import { AlertSparkline, AlertValue, stateOf, useAlertRow } from './alert-row';

type Props = Omit<ComponentProps<typeof DataList<Alert>>, 'row' | 'columns' | 'onPress'>;

/** A table while it has the whole width of a desk, and rows otherwise. */
export function AlertTable(props: Props) {
  const [go, lookUp, now, siteTime] = [useGo(), usePointLookup(), useNow(), useSiteTime()];
  const assetName = (alert: Alert) => lookUp(alert.point_id).asset?.name ?? '';
  const columns: Column<Alert>[] = [
    {
      title: 'Severity',
      value: ({ severity }) => severityRank(severity),
      cell: ({ severity }) => <ConditionBadge condition={severity} />,
    },
    {
      title: 'Asset',
      flex: 1.8,
      value: assetName,
      cell: (alert) => (
        <TwoLines title={assetName(alert)} subtitle={lookUp(alert.point_id).point?.name} />
      ),
    },
    { title: 'State', value: (alert) => stateOf(alert, now) },
    {
      title: 'Raised',
      value: ({ raised_at }) => Date.parse(raised_at),
      cell: ({ raised_at }) => siteTime(raised_at),
    },
    {
      title: 'Value and 7 days',
      flex: 1.4,
      alignRight: true,
      value: ({ value }) => value,
      cell: (alert) => (
        <Inline gap="lg">
          <AlertValue alert={alert} />
          <AlertSparkline alert={alert} width={84} />
        </Inline>
      ),
    },
  ];
  return (
    <DataList
      {...props}
      row={useAlertRow()}
      columns={props.selectedId ? undefined : columns}
      onPress={({ id }) => go.to(addresses.alert(id))}
    />
  );
}
