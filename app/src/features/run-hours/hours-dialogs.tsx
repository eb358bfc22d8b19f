import type { Asset } from '@icm/domain/assets/asset';
import { updateAsset } from '@icm/domain/assets/commands';
import { points } from '@icm/domain/points/point';
import { createHourMeter, hoursSchema, swapHourMeter } from '@icm/domain/run-hours/commands';
import type { HourMeter } from '@icm/domain/run-hours/run-hours';
import { NumberField, PickerField } from '../../forms/fields';
import { FormDialog } from '../../forms/form-screen';
import { useCommandForm } from '../../forms/use-command-form';
import { useSession } from '../../session/context';
import { useRecordsWhere } from '../../store/hooks';

interface Props {
  asset: Asset;
  meter: HourMeter | undefined;
  onClose: () => void;
}

const setHours = { ...updateAsset, input: updateAsset.input.extend({ run_hours: hoursSchema }) };

function EditDialog({ asset: { id, name }, onClose }: Props) {
  const { commands } = useSession();
  const form = useCommandForm(setHours, { id }, (edit) =>
    commands.submit(setHours, edit, `Run hours: ${name}`),
  );
  return (
    <FormDialog form={form} title="Update run hours" onClose={onClose}>
      <NumberField
        form={form}
        name="run_hours"
        label="Run hours now"
        hint="A lower figure corrects the log: the entries above it are set aside."
      />
    </FormDialog>
  );
}

function LinkDialog({ asset, onClose }: Props) {
  const { commands, platform } = useSession();
  const options = useRecordsWhere(points, 'asset_id', asset.id).map(({ id, name, unit }) => ({
    value: id,
    label: name,
    hint: unit,
  }));
  const form = useCommandForm(createHourMeter, { point_id: '' }, (meter) =>
    commands.submit(
      createHourMeter,
      { ...meter, id: platform.randomId() },
      `Link hour meter: ${asset.name}`,
    ),
  );
  return (
    <FormDialog form={form} title="Link an hour meter" onClose={onClose}>
      <PickerField
        form={form}
        name="point_id"
        label="Point"
        hint="A point of this asset that counts hours, read by a sensor or on a round."
        options={options}
      />
    </FormDialog>
  );
}

function SwapDialog({ asset, meter, onClose }: Props) {
  const { commands } = useSession();
  const known = {
    id: meter?.id,
    new_reading: meter?.held?.value ?? 0,
    run_hours: asset.run_hours ?? 0,
  };
  const form = useCommandForm(swapHourMeter, known, (swap) =>
    commands.submit(swapHourMeter, swap, `Replace hour meter: ${asset.name}`),
  );
  return (
    <FormDialog form={form} title="The meter was replaced" onClose={onClose}>
      <NumberField form={form} name="new_reading" label="The new meter now reads" />
      <NumberField
        form={form}
        name="run_hours"
        label="The asset's run hours now"
        hint="What the new meter counts from here is added to these."
      />
    </FormDialog>
  );
}

export const hoursDialogs = { edit: EditDialog, link: LinkDialog, swap: SwapDialog };
