import { formatExactly } from '@icm/domain/numbers/format-number';
import { retireSensor, updateSensor } from '@icm/domain/sensors/commands';
import type { Sensor } from '@icm/domain/sensors/sensor';
import { formatDuration, second } from '@icm/domain/time/durations';
import Pencil from 'lucide-react-native/icons/pencil';
import Replace from 'lucide-react-native/icons/replace';
import { useState } from 'react';
import { DeleteButton } from '../../forms/delete-button';
import { addresses } from '../../navigation/addresses';
import { useGo } from '../../navigation/go';
import { PendingNote } from '../../navigation/pending-note';
import { Detail } from '../../navigation/split-screen';
import { useCan, useNow, useSiteTime } from '../../session/hooks';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card, RowCard } from '../../ui/card';
import { Facts } from '../../ui/facts';
import { Inline } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Hint } from '../../ui/text';
import { usePointLookup } from '../points/point-picker';
import { useSensorStatus } from './health';
import { ReplaceDialog } from './replace-dialog';
import { sensorDetailSlot } from './slots';
import { hasTrouble, healthInWords, TroubleBadges } from './troubles';

function Health({ sensor }: { sensor: Sensor }) {
  const status = useSensorStatus(sensor);
  const { battery, signal, lastSeen } = healthInWords(status, useNow());
  const { channel, interval_s, scale, offset } = sensor;
  return (
    <Card>
      {hasTrouble(status) && (
        <Inline wrap>
          <TroubleBadges sensor={status} />
        </Inline>
      )}
      {status.clock_wrong && (
        <Hint>Its clock cannot be right, so its readings get the time at which they arrive.</Hint>
      )}
      <Facts
        facts={[
          ['Last seen', lastSeen],
          ['Reports every', formatDuration(interval_s * second)],
          ['Battery', battery],
          ['Signal', signal],
          ['Channel', channel],
          ['Scale', scale !== null && formatExactly(scale)],
          ['Offset', offset !== null && formatExactly(offset)],
          ['Last error', status.last_error],
        ]}
      />
    </Card>
  );
}

export function SensorDetail({ sensor }: { sensor: Sensor }) {
  const [go, siteTime] = [useGo(), useSiteTime()];
  const [isReplacing, setReplacing] = useState(false);
  const { point, asset } = usePointLookup()(sensor.point_id);
  const { id, device_id, deleted_at } = sensor;
  const actions = useCan(updateSensor) && !deleted_at && (
    <>
      <Button label="Replace" icon={Replace} onPress={() => setReplacing(true)} />
      <Button
        label="Edit sensor"
        icon={Pencil}
        onPress={() => go.to(`${addresses.sensor(id)}/edit`)}
      />
    </>
  );

  return (
    <Detail title={device_id} eyebrow="Sensor" actions={actions}>
      <PendingNote recordId={id} />
      {deleted_at ? (
        <Banner message={`Retired on ${siteTime(deleted_at, 'date')}. Its readings are kept.`} />
      ) : (
        <Health sensor={sensor} />
      )}
      {asset && (
        <RowCard>
          <Row
            title={asset.name}
            subtitle={point?.name}
            onPress={() => go.to(addresses.asset(asset.id))}
          />
        </RowCard>
      )}
      <sensorDetailSlot.Fills sensor={sensor} />
      {!deleted_at && (
        <DeleteButton
          command={retireSensor}
          id={id}
          name={device_id}
          label="Retire sensor"
          consequence="Its messages will be refused from now on. Its readings are kept."
        />
      )}
      {isReplacing && <ReplaceDialog sensor={sensor} onClose={() => setReplacing(false)} />}
    </Detail>
  );
}
