import { assets, type Asset } from '@icm/domain/assets/asset';
import { baselines, defaultSettleMinutes } from '@icm/domain/early-warning/baseline';
import { setBaseline } from '@icm/domain/early-warning/commands';
import { useWatch } from 'react-hook-form';
import { editorFor } from '../../forms/editor';
import { DateTimeField, NumberField, PickerField } from '../../forms/fields';
import { FormScreen } from '../../forms/form-screen';
import { useCommandForm } from '../../forms/use-command-form';
import { useSession } from '../../session/context';
import { useUnits } from '../../session/hooks';
import { useRecord } from '../../store/hooks';
import { Card, Section } from '../../ui/card';
import { Text } from '../../ui/text';
import { usePointsOf } from '../points/point-picker';
import { QuantityField } from '../points/quantity-field';

function BaselineForm({ asset }: { asset: Asset }) {
  const [{ commands }, unitOf] = [useSession(), useUnits()];
  const [points, baseline] = [usePointsOf(asset.id), useRecord(baselines, asset.id)];
  const form = useCommandForm(
    setBaseline,
    {
      id: asset.id,
      learn_from: baseline?.learn_from ?? null,
      learn_until: baseline?.learn_until ?? null,
      running_point_id: baseline?.running_point_id ?? null,
      running_above: baseline?.running_above ?? 0,
      settle_min: baseline?.settle_min ?? defaultSettleMinutes,
    },
    (input) => commands.submit(setBaseline, input, `Adjust learning: ${asset.name}`),
  );
  const runningPointId = useWatch({ control: form.control, name: 'running_point_id' });
  const runningPoint = points.find(({ id }) => id === runningPointId);

  return (
    <FormScreen form={form} title="Adjust learning" eyebrow={asset.name}>
      <Section title="Healthy span">
        <Card gap="lg">
          <Text color="muted">
            Choose a time when the machine was sound and saw its usual loads. Early warning learns
            from it, and judges every later reading again.
          </Text>
          <DateTimeField
            form={form}
            name="learn_from"
            label="Healthy from"
            noneLabel="The first reading"
            defaultTime="00:00"
          />
          <DateTimeField
            form={form}
            name="learn_until"
            label="Healthy until"
            noneLabel="48 hours later"
            defaultTime="00:00"
            hint="A point goes on learning until it has 30 readings."
          />
        </Card>
      </Section>
      <Section title="Stops and starts">
        <Card gap="lg">
          <PickerField
            form={form}
            name="running_point_id"
            label="Running point"
            noneLabel="None: it always runs"
            hint="Such as motor current or speed. Readings taken while stopped are left out."
            options={points.map(({ id, name, unit }) => ({ value: id, label: name, hint: unit }))}
          />
          {runningPoint && (
            <>
              <QuantityField
                form={form}
                name="running_above"
                label="Running above"
                unit={unitOf(runningPoint.unit)}
              />
              <NumberField
                form={form}
                name="settle_min"
                label="Warm-up (minutes)"
                hint="Readings are also left out for this long after each start."
              />
            </>
          )}
        </Card>
      </Section>
    </FormScreen>
  );
}

export const BaselineEditor = editorFor(
  assets,
  ({ record }) => record && <BaselineForm asset={record} />,
);
