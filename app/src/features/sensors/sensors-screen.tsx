import { sensors, type Sensor } from '@icm/domain/sensors/sensor';
import { formatDuration, second } from '@icm/domain/time/durations';
import Plus from 'lucide-react-native/icons/plus';
import Radio from 'lucide-react-native/icons/radio';
import { addresses } from '../../navigation/addresses';
import { useGo } from '../../navigation/go';
import { Screen } from '../../navigation/screen';
import { useRecords } from '../../store/hooks';
import { Button } from '../../ui/button';
import { DataList } from '../../ui/data-list';
import { EmptyState } from '../../ui/empty-state';
import { usePointLookup } from '../points/point-picker';

export function SensorsScreen() {
  const go = useGo();
  const lookUp = usePointLookup();
  const assetName = (sensor: Sensor) => lookUp(sensor.point_id).asset?.name;
  const pointName = (sensor: Sensor) => lookUp(sensor.point_id).point?.name;

  return (
    <Screen
      scroll={false}
      actions={
        <Button
          kind="primary"
          label="Register sensor"
          icon={Plus}
          onPress={() => go.to(addresses.newSensor())}
        />
      }
    >
      <DataList
        items={useRecords(sensors)}
        row={(sensor) => ({
          title: sensor.device_id,
          subtitle: [assetName(sensor), pointName(sensor)],
        })}
        columns={[
          { title: 'Device', value: (sensor) => sensor.device_id },
          { title: 'Asset', value: assetName },
          { title: 'Point', value: pointName },
          {
            title: 'Interval',
            value: (sensor) => sensor.interval_s,
            cell: (sensor) => formatDuration(sensor.interval_s * second),
          },
        ]}
        onPress={({ id }) => go.to(`${addresses.sensor(id)}/edit`)}
        empty={
          <EmptyState
            icon={Radio}
            title="No sensors yet."
            hint="Register a device and choose the point that it measures."
          />
        }
      />
    </Screen>
  );
}
