import { assets } from '@icm/domain/assets/asset';
import {
  createPoint,
  deletePoint,
  limitSetters,
  previewPointDeletion,
  updatePoint,
} from '@icm/domain/points/commands';
import { points, type Point } from '@icm/domain/points/point';
import { editorFor } from '../../forms/editor';
import { TextField } from '../../forms/fields';
import { FormScreen } from '../../forms/form-screen';
import { useRecordForm } from '../../forms/use-command-form';
import { addresses } from '../../navigation/addresses';
import { useGo, useParams } from '../../navigation/go';
import { useCan } from '../../session/hooks';
import { useRecord } from '../../store/hooks';
import { Card } from '../../ui/card';
import { verbatim } from '../../ui/inputs/text-box';
import { Hint } from '../../ui/text';
import { DeleteEquipment } from '../assets/delete-equipment';
import { LimitFields } from './limit-fields';

const noLimits = { low_alarm: null, low_warn: null, high_warn: null, high_alarm: null };

function PointForm({ record }: { record?: Point }) {
  const go = useGo();
  const { asset: assetId = record?.asset_id ?? '' } = useParams<'asset'>();
  const form = useRecordForm({
    create: createPoint,
    update: updatePoint,
    record,
    blank: { asset_id: assetId, name: '', unit: '', ...noLimits, deadband: null, on_delay_s: null },
    nameOf: ({ name }) => name,
  });
  const canSetLimits = useCan({ access: limitSetters });
  const leave = () => go.back(addresses.asset(assetId));

  return (
    <FormScreen
      form={form}
      title={record ? 'Edit point' : 'New point'}
      eyebrow={useRecord(assets, assetId)?.name}
      onSaved={leave}
    >
      <Card gap="lg">
        <TextField form={form} name="name" label="Name" placeholder="Bearing temperature" />
        <TextField
          form={form}
          name="unit"
          label="Unit"
          hint="As on the gauge. It cannot change once there are readings."
          placeholder="°C"
          {...verbatim}
        />
      </Card>
      {canSetLimits ? <LimitFields form={form} /> : <Hint>An administrator sets the limits.</Hint>}
      {record && (
        <DeleteEquipment
          record={record}
          command={deletePoint}
          preview={previewPointDeletion}
          onDeleted={leave}
        />
      )}
    </FormScreen>
  );
}

export const PointEditor = editorFor(points, PointForm);
