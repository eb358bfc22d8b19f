import { createSensor, retireSensor, updateSensor } from '@icm/domain/sensors/commands';
import { sensors, type Sensor } from '@icm/domain/sensors/sensor';
import { editorFor } from '../../forms/editor';
import { DeleteButton } from '../../forms/delete-button';
import { NumberField, TextField } from '../../forms/fields';
import { FormScreen } from '../../forms/form-screen';
import { useRecordForm } from '../../forms/use-command-form';
import { useGo, useParams } from '../../navigation/go';
import { Card } from '../../ui/card';
import { verbatim } from '../../ui/inputs/text-box';
import { PointField } from '../points/point-picker';

function SensorForm({ record }: { record?: Sensor }) {
  const go = useGo();
  const { point = '' } = useParams<'point'>();
  const form = useRecordForm({
    create: createSensor,
    update: updateSensor,
    record,
    blank: { device_id: '', channel: '', point_id: point, interval_s: 300 },
    nameOf: ({ device_id }) => device_id,
  });

  return (
    <FormScreen form={form} title={record ? 'Edit sensor' : 'Register sensor'}>
      <Card gap="lg">
        <TextField
          form={form}
          name="device_id"
          label="Device ID"
          placeholder="WS-4471"
          {...verbatim}
        />
        <PointField form={form} name="point_id" label="Measurement point" />
        <NumberField
          form={form}
          name="interval_s"
          label="Reporting interval (seconds)"
          hint="It is stale after three intervals with no message."
        />
        <TextField
          form={form}
          name="channel"
          label="Channel"
          hint="Only for a device that sends several values."
          {...verbatim}
        />
      </Card>
      {record && (
        <DeleteButton
          command={retireSensor}
          id={record.id}
          name={record.device_id}
          label="Retire sensor"
          consequence="Its messages will be refused from now on. Its readings are kept."
          onDeleted={() => go.back()}
        />
      )}
    </FormScreen>
  );
}

export const SensorEditor = editorFor(sensors, SensorForm);
