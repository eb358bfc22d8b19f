import { listHeardDevices, type HeardDevice } from '@icm/domain/gateways/heard';
import { matcherFor } from '@icm/domain/text/search';
import Radar from 'lucide-react-native/icons/radar';
import { useState } from 'react';
import { useGo, useParams } from '../../navigation/go';
import { SplitScreen } from '../../navigation/split-screen';
import { ServerData } from '../../session/server-data';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { DataList } from '../../ui/data-list';
import { EmptyState } from '../../ui/empty-state';
import { SearchBox } from '../../ui/inputs/text-box';
import { DeviceDetail } from './device-detail';
import { deviceAddress, useHeardInWords } from './heard-words';
import { usePolled } from './polled';

function NothingHeard() {
  const go = useGo();
  return (
    <Card>
      <EmptyState
        icon={Radar}
        title="No new devices."
        hint="A device that has no sensor yet appears here with its first message."
      >
        <Button label="Set up a gateway" onPress={() => go.toPage('/gateways')} />
      </EmptyState>
    </Card>
  );
}

function DeviceList(props: { devices: Omit<HeardDevice, 'payload'>[]; selectedId?: string }) {
  const [go, inWords] = [useGo(), useHeardInWords()];
  const [search, setSearch] = useState('');
  const matches = matcherFor(search);
  const found = props.devices
    .filter(({ device_id, name }) => matches(`${device_id} ${name ?? ''}`.toLowerCase()))
    .map((device) => ({ ...device, ...inWords(device), id: device.device_id }));

  return (
    <>
      <SearchBox label="Search by device ID or name" value={search} onChange={setSearch} />
      <DataList
        items={found}
        row={({ id, name, heard, signal }) => ({
          title: name ?? id,
          subtitle: [name !== null && name !== id && id, `Heard ${heard}`, signal],
        })}
        selectedId={props.selectedId}
        onPress={({ id }) => go.to(deviceAddress(id))}
        empty={<EmptyState title="No device matches." hint="Try the end of its ID." />}
      />
    </>
  );
}

export function NewDevicesScreen() {
  const { device } = useParams<'device'>();
  const query = usePolled(listHeardDevices, {});
  return (
    <SplitScreen
      list={
        <ServerData query={query}>
          {({ items }) =>
            items.length > 0 ? <DeviceList devices={items} selectedId={device} /> : <NothingHeard />
          }
        </ServerData>
      }
      detail={device && <DeviceDetail key={device} deviceId={device} />}
      placeholder={query.data?.items.length ? 'Choose a device to see what it sends.' : undefined}
    />
  );
}
