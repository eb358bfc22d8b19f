import { sensors } from '@icm/domain/sensors/sensor';
import { compareText, matcherFor } from '@icm/domain/text/search';
import { useDeferredValue, useMemo, useState } from 'react';
import { addresses } from '../../navigation/addresses';
import { useGo } from '../../navigation/go';
import { useNow } from '../../session/hooks';
import { useRecords } from '../../store/hooks';
import { DataList, type Column } from '../../ui/data-list';
import { EmptyState } from '../../ui/empty-state';
import { SearchBox } from '../../ui/inputs/text-box';
import { Text } from '../../ui/text';
import { TwoLines } from '../../ui/two-lines';
import { usePointLookup } from '../points/point-picker';
import { useSensorStatuses, type SensorStatus } from './health';
import { hasTrouble, healthInWords, TroubleBadges, troubleRank } from './troubles';

function useWorstFirst(search: string) {
  const [all, lookUp] = [useRecords(sensors), usePointLookup()];
  // Comparing names is slow, so it is not done again each time that health changes.
  const byDevice = useMemo(
    () => [...all].sort((a, b) => compareText(a.device_id, b.device_id)),
    [all],
  );
  const found = useMemo(() => {
    const matches = matcherFor(search);
    return byDevice.filter(({ device_id, point_id }) => {
      const { point, asset } = lookUp(point_id);
      return matches([device_id, asset?.name, asset?.tag, point?.name].join(' ').toLowerCase());
    });
  }, [byDevice, lookUp, search]);
  const statuses = useSensorStatuses(found);
  return useMemo(() => [...statuses].sort((a, b) => troubleRank(a) - troubleRank(b)), [statuses]);
}

export function SensorList({ selectedId }: { selectedId?: string }) {
  const [go, lookUp, now] = [useGo(), usePointLookup(), useNow()];
  const [search, setSearch] = useState('');
  const assetName = (sensor: SensorStatus) => lookUp(sensor.point_id).asset?.name ?? '';
  const pointName = (sensor: SensorStatus) => lookUp(sensor.point_id).point?.name;
  const words = (sensor: SensorStatus) => healthInWords(sensor, now);

  const columns: Column<SensorStatus>[] = [
    {
      title: 'Status',
      value: troubleRank,
      cell: (sensor) =>
        hasTrouble(sensor) ? (
          <TroubleBadges sensor={sensor} most={1} />
        ) : (
          <Text color="muted">Reporting</Text>
        ),
    },
    {
      title: 'Device',
      flex: 1.6,
      value: ({ device_id }) => device_id,
      cell: (sensor) => (
        <TwoLines title={sensor.device_id} subtitle={sensor.last_error ?? sensor.channel} />
      ),
    },
    { title: 'Asset', flex: 1.4, value: assetName },
    { title: 'Point', flex: 1.4, value: pointName },
    {
      title: 'Battery',
      flex: 0.6,
      alignRight: true,
      value: ({ battery_pct }) => battery_pct ?? Infinity,
      cell: (sensor) => words(sensor).battery,
    },
    {
      title: 'Signal',
      flex: 0.7,
      alignRight: true,
      value: ({ rssi }) => rssi ?? Infinity,
      cell: (sensor) => words(sensor).signal,
    },
    {
      title: 'Last seen',
      flex: 0.8,
      alignRight: true,
      value: ({ last_seen }) => last_seen ?? 0,
      cell: (sensor) => words(sensor).lastSeen,
    },
  ];

  return (
    <>
      <SearchBox label="Search devices, assets and points" value={search} onChange={setSearch} />
      <DataList
        items={useWorstFirst(useDeferredValue(search))}
        columns={selectedId ? undefined : columns}
        row={(sensor) => {
          const { battery, signal, lastSeen } = words(sensor);
          const health = [`Seen ${lastSeen}`, battery, signal].filter(Boolean).join(' · ');
          return {
            title: `${sensor.device_id} · ${assetName(sensor)}`,
            subtitle: `${pointName(sensor) ?? ''}\n${health}`,
            trailing: <TroubleBadges sensor={sensor} most={1} />,
          };
        }}
        selectedId={selectedId}
        onPress={({ id }) => go.to(addresses.sensor(id))}
        empty={<EmptyState title="No sensor matches." hint="Try part of its device ID or asset." />}
      />
    </>
  );
}
