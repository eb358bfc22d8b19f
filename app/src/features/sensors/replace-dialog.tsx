import { updateSensor } from '@icm/domain/sensors/commands';
import { sensors, type Sensor } from '@icm/domain/sensors/sensor';
import { counted } from '@icm/domain/text/count';
import { useState } from 'react';
import { TextField } from '../../forms/fields';
import { FormDialog } from '../../forms/form-screen';
import { useCommandForm } from '../../forms/use-command-form';
import { useSession } from '../../session/context';
import { useRecordsWhere } from '../../store/hooks';
import { verbatim } from '../../ui/inputs/text-box';
import { Text } from '../../ui/text';

/** Hands every channel of a device over to the one that takes its place. */
export function ReplaceDialog({ sensor, onClose }: { sensor: Sensor; onClose: () => void }) {
  const { commands } = useSession();
  // As they were on opening: each of them stops matching as soon as its change is queued.
  const [{ oldId, channels }] = useState({
    oldId: sensor.device_id,
    channels: useRecordsWhere(sensors, 'device_id', sensor.device_id),
  });
  const form = useCommandForm(
    updateSensor,
    { id: sensor.id, device_id: '' },
    async ({ device_id }) => {
      for (const { id } of channels)
        await commands.submit(updateSensor, { id, device_id }, `Replace sensor: ${oldId}`);
    },
  );

  return (
    <FormDialog form={form} title={`Replace ${oldId}`} saveLabel="Replace" onClose={onClose}>
      <Text>
        {`The new device takes over ${counted(channels.length, 'point')}, with the same settings. Readings and alerts are kept.`}
      </Text>
      <TextField form={form} name="device_id" label="New device ID" autoFocus {...verbatim} />
    </FormDialog>
  );
}
