import type { InputOf } from '@icm/domain/api/endpoint';
import { formatNumber } from '@icm/domain/numbers/format-number';
import type { createPoint } from '@icm/domain/points/commands';
import { limitKinds, type LimitName } from '@icm/domain/points/limits';
import {
  isVibrationVelocity,
  presetLimits,
  vibrationPresets,
  vibrationStandard,
  vibrationUnit,
  type VibrationPreset,
} from '@icm/domain/points/vibration-presets';
import type { DisplayUnit } from '@icm/domain/units/units';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { NumberField } from '../../forms/fields';
import type { CommandForm } from '../../forms/use-command-form';
import { useUnits } from '../../session/hooks';
import { Card, Section } from '../../ui/card';
import { Picker } from '../../ui/inputs/picker';
import { Columns } from '../../ui/layout';
import { Hint } from '../../ui/text';
import { QuantityField } from './quantity-field';

interface Props {
  form: CommandForm<InputOf<typeof createPoint>>;
}

const presetOptions = vibrationPresets.map((preset) => {
  const [good, warning, alarm] = preset.boundaries;
  const hint = `Good below ${good} · warning ${warning} · alarm ${alarm} ${vibrationUnit} RMS`;
  return { value: preset, label: preset.machines, hint };
});

function PresetPicker({ form, unit }: Props & { unit: string }) {
  const [picked, setPicked] = useState<VibrationPreset | null>(null);
  const [warning, alarm] = useWatch({ control: form.control, name: ['high_warn', 'high_alarm'] });
  const limits = picked && presetLimits(picked, unit);
  const stillHolds = limits?.high_warn === warning && limits?.high_alarm === alarm;

  function pick(preset: VibrationPreset | null) {
    if (!preset) return;
    setPicked(preset);
    const values = { unit, ...presetLimits(preset, unit) };
    for (const name of ['unit', 'high_warn', 'high_alarm'] as const) {
      form.setValue(name, values[name], { shouldDirty: true });
      form.clearErrors(name);
    }
  }

  return (
    <Picker
      label={`Vibration preset (${vibrationStandard})`}
      options={presetOptions}
      value={stillHolds ? picked : null}
      onChange={pick}
    />
  );
}

/** A deadband of 10 °C is 18 °F, not 50. */
const forDifferences = (unit: DisplayUnit): DisplayUnit => ({
  ...unit,
  toStored: (typed) => unit.differenceToStored(typed),
  shownLimit: (stored) => Number(formatNumber(unit.differenceFromStored(stored))),
});

export function LimitFields({ form }: Props) {
  const storedUnit = useWatch({ control: form.control, name: 'unit' }).trim();
  const unit = useUnits()(storedUnit);
  const presetUnit = storedUnit || vibrationUnit;
  const limit = (name: LimitName) => (
    <QuantityField form={form} name={name} label={limitKinds[name].label} unit={unit} />
  );

  return (
    <>
      <Section title="Limits">
        <Card gap="lg">
          <Columns>
            {limit('high_warn')}
            {limit('high_alarm')}
          </Columns>
          <Columns>
            {limit('low_warn')}
            {limit('low_alarm')}
          </Columns>
          <Hint>A reading at or beyond a limit raises an alert. Leave blank for no limit.</Hint>
          {isVibrationVelocity(presetUnit) && <PresetPicker form={form} unit={presetUnit} />}
        </Card>
      </Section>
      <Section title="Against nuisance alerts">
        <Card gap="lg">
          <QuantityField
            form={form}
            name="deadband"
            label="Deadband"
            hint="A reading counts toward clearing only this far back inside the limit."
            placeholder="Off"
            unit={forDifferences(unit)}
          />
          <NumberField
            form={form}
            name="on_delay_s"
            label="On-delay (seconds)"
            hint="A sensor must stay beyond a limit this long before it raises an alert."
            placeholder="Off"
          />
        </Card>
      </Section>
    </>
  );
}
