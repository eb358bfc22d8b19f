import { createSensor, updateSensor } from '@icm/domain/sensors/commands';
import { sensors, type Sensor } from '@icm/domain/sensors/sensor';
import { editorFor } from '../../forms/editor';
import { NumberField, TextField } from '../../forms/fields';
import { FormScreen } from '../../forms/form-screen';
import { useRecordForm } from '../../forms/use-command-form';
import { useParams } from '../../navigation/go';
import { Card, Section } from '../../ui/card';
import { verbatim } from '../../ui/inputs/text-box';
import { Columns } from '../../ui/layout';
import { Hint } from '../../ui/text';
import { PointField } from '../points/point-picker';

function SensorForm({ record }: { record?: Sensor }) {
  const { point = '' } = useParams<'point'>();
  const form = useRecordForm({
    create: createSensor,
    update: updateSensor,
    record,
    blank: {
      device_id: '',
      channel: '',
      point_id: point,
      interval_s: 300,
      scale: null,
      offset: null,
    },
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
          hint="Only for a device that sends several values. For LoRaWAN and JSON, it is the path to the value, such as velocity.x."
          {...verbatim}
        />
      </Card>
      <Section title="Conversion">
        <Card gap="lg">
          <Columns>
            <NumberField form={form} name="scale" label="Scale" placeholder="1" />
            <NumberField form={form} name="offset" label="Offset" placeholder="0" />
          </Columns>
          <Hint>
            A reading is the value sent, times the scale, plus the offset. Leave both blank if the
            device sends the point's own unit.
          </Hint>
        </Card>
      </Section>
    </FormScreen>
  );
}

export const SensorEditor = editorFor(sensors, SensorForm);
