import { getHeardDevice, type HeardDevice } from '@icm/domain/gateways/heard';
import type { PayloadValue } from '@icm/domain/gateways/payload-values';
import { spellingsOf } from '@icm/domain/gateways/uplink';
import { sensors } from '@icm/domain/sensors/sensor';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { useState } from 'react';
import { addresses } from '../../navigation/addresses';
import { useGo } from '../../navigation/go';
import { Detail } from '../../navigation/split-screen';
import { ServerData } from '../../session/server-data';
import { useRecords } from '../../store/hooks';
import { Banner } from '../../ui/banner';
import { Card, RowCard, Section } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Facts } from '../../ui/facts';
import { Icon } from '../../ui/icon';
import { Inline } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { usePointLookup } from '../points/point-picker';
import { useHeardInWords } from './heard-words';
import { PickPointDialog } from './pick-point-dialog';
import { usePolled } from './polled';

function Numbers({ deviceId, values }: { deviceId: string; values: PayloadValue[] }) {
  const [go, lookUp] = [useGo(), usePointLookup()];
  const [tapped, setTapped] = useState<PayloadValue>();
  const spellings = spellingsOf(deviceId);
  const registered = useRecords(sensors).filter(({ device_id }) =>
    spellings.includes(device_id.toLowerCase()),
  );

  const rows = values.map((value) => {
    const sensor = registered.find(({ channel }) => channel === value.channel);
    const { point, asset } = lookUp(sensor?.point_id);
    return (
      <Row
        key={value.channel}
        title={value.channel ?? 'Value'}
        subtitle={[asset?.name, point?.name]}
        trailing={
          <Inline style={{ maxWidth: '45%' }}>
            <Text tabular>{value.text}</Text>
            {sensor ? <Icon shape={ChevronRight} /> : <Icon shape={CirclePlus} color="action" />}
          </Inline>
        }
        onPress={() => (sensor ? go.to(addresses.sensor(sensor.id)) : setTapped(value))}
      />
    );
  });
  return (
    <Section title="Choose a value to feed a point">
      <RowCard>{rows}</RowCard>
      {tapped && (
        <PickPointDialog
          device={registered[0] ?? { device_id: deviceId }}
          value={tapped}
          onClose={() => setTapped(undefined)}
        />
      )}
    </Section>
  );
}

const noNumbers = (
  <Card>
    <EmptyState title="No numbers yet." hint="They appear here once the device sends some." />
  </Card>
);

function Heard({ device }: { device: HeardDevice }) {
  const { source, heard, battery, signal } = useHeardInWords()(device);
  const numbers = device.payload.filter(({ number }) => number !== null);
  const others = device.payload.filter(({ number }) => number === null);
  return (
    <>
      {device.error !== null && <Banner tone="warning" message={device.error} />}
      <Card>
        <Facts
          facts={[
            ['Heard', heard],
            ['Through', source],
            ['Battery', battery],
            ['Signal', signal],
          ]}
        />
      </Card>
      {numbers.length > 0 ? <Numbers deviceId={device.device_id} values={numbers} /> : noNumbers}
      {others.length > 0 && (
        <Section title="Not numbers">
          <Card>
            <Facts facts={others.map(({ channel, text }) => [channel ?? 'Value', text])} />
          </Card>
        </Section>
      )}
    </>
  );
}

export function DeviceDetail({ deviceId }: { deviceId: string }) {
  const query = usePolled(getHeardDevice, { device_id: deviceId });
  const name = query.data?.device?.name;
  return (
    <Detail title={name ?? deviceId} eyebrow={name ? deviceId : 'Device'}>
      <ServerData query={query}>
        {({ device }) => (device ? <Heard device={device} /> : noNumbers)}
      </ServerData>
    </Detail>
  );
}
