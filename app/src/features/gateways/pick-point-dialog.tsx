import type { PayloadValue } from '@icm/domain/gateways/payload-values';
import { formatNumber } from '@icm/domain/numbers/format-number';
import { points } from '@icm/domain/points/point';
import { createSensor, updateSensor } from '@icm/domain/sensors/commands';
import { scaled } from '@icm/domain/sensors/sensor';
import { useWatch } from 'react-hook-form';
import { NumberField } from '../../forms/fields';
import { FormDialog } from '../../forms/form-screen';
import { useRecordForm } from '../../forms/use-command-form';
import { useRecord } from '../../store/hooks';
import { Banner } from '../../ui/banner';
import { Columns } from '../../ui/layout';
import { Hint } from '../../ui/text';
import { PointField } from '../points/point-picker';

interface Props {
  device: { device_id: string; interval_s?: number };
  value: PayloadValue;
  onClose: () => void;
}

export function PickPointDialog({
  device: { device_id, interval_s = 300 },
  value,
  onClose,
}: Props) {
  const { channel, number, text } = value;
  const form = useRecordForm({
    create: createSensor,
    update: updateSensor,
    record: undefined,
    blank: { device_id, channel, point_id: '', interval_s, scale: null, offset: null },
    nameOf: () => device_id,
  });
  const { point_id, scale = null, offset = null } = useWatch({ control: form.control });
  const point = useRecord(points, point_id);
  const reading = scaled({ scale, offset }, number ?? NaN);

  return (
    <FormDialog form={form} title="Feed a point" saveLabel="Register sensor" onClose={onClose}>
      <Hint>{`${channel ?? device_id} = ${text}`}</Hint>
      <PointField form={form} name="point_id" label="Measurement point" />
      <NumberField form={form} name="interval_s" label="Reporting interval (seconds)" />
      <Columns>
        <NumberField form={form} name="scale" label="Scale" placeholder="1" />
        <NumberField form={form} name="offset" label="Offset" placeholder="0" />
      </Columns>
      {/* In the point's own unit and not the person's, because that is what the scale must give. */}
      {point && Number.isFinite(reading) && (
        <Banner message={`${text} would be read as ${formatNumber(reading)} ${point.unit}.`} />
      )}
    </FormDialog>
  );
}
