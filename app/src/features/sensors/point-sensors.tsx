import type { Point } from '@icm/domain/points/point';
import { sensors, type Sensor } from '@icm/domain/sensors/sensor';
import Radio from 'lucide-react-native/icons/radio';
import { useNow } from '../../session/hooks';
import { useRecordsWhere } from '../../store/hooks';
import { Icon } from '../../ui/icon';
import { Inline } from '../../ui/layout';
import { Hint } from '../../ui/text';
import { useSensorStatus } from './health';
import { healthInWords, TroubleBadges } from './troubles';

function SensorLine({ sensor }: { sensor: Sensor }) {
  const status = useSensorStatus(sensor);
  const { battery, lastSeen } = healthInWords(status, useNow());
  const parts = [sensor.device_id, `seen ${lastSeen}`, battery && `battery ${battery}`];
  return (
    <Inline wrap>
      <Icon shape={Radio} size={16} />
      <Hint style={{ flexGrow: 1, flexBasis: 150 }}>{parts.filter(Boolean).join(' · ')}</Hint>
      <TroubleBadges sensor={status} most={1} />
    </Inline>
  );
}

export function PointSensors({ point }: { point: Point }) {
  return useRecordsWhere(sensors, 'point_id', point.id).map((sensor) => (
    <SensorLine key={sensor.id} sensor={sensor} />
  ));
}
