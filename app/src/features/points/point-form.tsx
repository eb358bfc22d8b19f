import { assets } from '@icm/domain/assets/asset';
import {
  createPoint,
  deletePoint,
  limitSetters,
  previewPointDeletion,
  updatePoint,
} from '@icm/domain/points/commands';
import { limitKinds, type LimitName } from '@icm/domain/points/limits';
import { points, type Point } from '@icm/domain/points/point';
import { useWatch } from 'react-hook-form';
import { editorFor } from '../../forms/editor';
import { TextField } from '../../forms/fields';
import { FormScreen } from '../../forms/form-screen';
import { useRecordForm } from '../../forms/use-command-form';
import { addresses } from '../../navigation/addresses';
import { useGo, useParams } from '../../navigation/go';
import { useCan, useUnits } from '../../session/hooks';
import { useRecord } from '../../store/hooks';
import { Card, Section } from '../../ui/card';
import { verbatim } from '../../ui/inputs/text-box';
import { Columns } from '../../ui/layout';
import { Hint } from '../../ui/text';
import { DeleteEquipment } from '../assets/delete-equipment';
import { QuantityField } from './quantity-field';

const noLimits = { low_alarm: null, low_warn: null, high_warn: null, high_alarm: null };

function PointForm({ record }: { record?: Point }) {
  const go = useGo();
  const { asset: assetId = record?.asset_id ?? '' } = useParams<'asset'>();
  const form = useRecordForm({
    create: createPoint,
    update: updatePoint,
    record,
    blank: { asset_id: assetId, name: '', unit: '', ...noLimits },
    nameOf: ({ name }) => name,
  });
  const unit = useUnits()(useWatch({ control: form.control, name: 'unit' }).trim());
  const canSetLimits = useCan({ access: limitSetters });
  const leave = () => go.back(addresses.asset(assetId));
  const limit = (name: LimitName) => (
    <QuantityField form={form} name={name} label={limitKinds[name].label} unit={unit} />
  );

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
      <Section title="Limits">
        <Card gap="lg">
          {canSetLimits && (
            <Columns>
              {limit('high_warn')}
              {limit('high_alarm')}
            </Columns>
          )}
          {canSetLimits && (
            <Columns>
              {limit('low_warn')}
              {limit('low_alarm')}
            </Columns>
          )}
          <Hint>
            {canSetLimits
              ? 'A reading at or beyond a limit raises an alert. Leave blank for no limit.'
              : 'An administrator sets the limits.'}
          </Hint>
        </Card>
      </Section>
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
