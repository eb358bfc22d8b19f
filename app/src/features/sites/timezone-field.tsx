import { timeZonesNames } from '@vvo/tzdb';
import { asField } from '../../forms/fields';
import type { InputProps } from '../../ui/inputs/labelled';
import { Picker } from '../../ui/inputs/picker';

export const deviceTimezone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

function TimezonePicker(props: InputProps<string | null>) {
  const names = [...new Set([...timeZonesNames, 'UTC', props.value ?? deviceTimezone])].sort();
  const options = names.map((name) => ({ value: name, label: name.replaceAll('_', ' ') }));
  return <Picker hint="Rounds and reports follow this clock." options={options} {...props} />;
}

export const TimezoneField = asField(TimezonePicker);
