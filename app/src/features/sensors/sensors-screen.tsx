import { createSensor } from '@icm/domain/sensors/commands';
import { sensors } from '@icm/domain/sensors/sensor';
import Plus from 'lucide-react-native/icons/plus';
import Radio from 'lucide-react-native/icons/radio';
import { addresses } from '../../navigation/addresses';
import { useGo, useParams } from '../../navigation/go';
import { SplitScreen } from '../../navigation/split-screen';
import { NotFound } from '../../navigation/unavailable';
import { useCan } from '../../session/hooks';
import { useHasRecords, useRecord } from '../../store/hooks';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { SensorDetail } from './sensor-detail';
import { SensorList } from './sensor-list';

export function SensorsScreen() {
  const go = useGo();
  const { id } = useParams();
  const selected = useRecord(sensors, id);
  const canRegister = useCan(createSensor);
  const hint = canRegister
    ? 'Register a device and choose the point that it measures.'
    : 'An administrator registers them.';
  const none = (
    <Card>
      <EmptyState icon={Radio} title="No sensors yet." hint={hint} />
    </Card>
  );

  return (
    <SplitScreen
      actions={
        canRegister && (
          <Button
            kind="primary"
            label="Register sensor"
            icon={Plus}
            onPress={() => go.to(addresses.newSensor())}
          />
        )
      }
      list={useHasRecords(sensors) ? <SensorList selectedId={id} /> : none}
      detail={id && (selected ? <SensorDetail key={id} sensor={selected} /> : <NotFound />)}
    />
  );
}
