import { getHeardDevice } from '@icm/domain/gateways/heard';
import type { Sensor } from '@icm/domain/sensors/sensor';
import { useGo } from '../../navigation/go';
import { useCan } from '../../session/hooks';
import { useServerData } from '../../session/server-data';
import { RowCard } from '../../ui/card';
import { Row } from '../../ui/row';
import { deviceAddress } from './heard-words';

export function DeviceValuesLink({ sensor: { device_id } }: { sensor: Sensor }) {
  const go = useGo();
  const { data } = useServerData(
    getHeardDevice,
    { device_id },
    { enabled: useCan(getHeardDevice) },
  );
  if (!data?.device?.payload.length) return null;
  return (
    <RowCard>
      <Row
        title="What this device sends"
        subtitle="Feed another point from it."
        onPress={() => go.to(deviceAddress(device_id))}
      />
    </RowCard>
  );
}
