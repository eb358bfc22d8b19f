import { formTemplates } from '@icm/domain/forms/form-template';
import { counted } from '@icm/domain/text/count';
import { byName } from '@icm/domain/text/search';
import { useRecords } from '../../store/hooks';
import type { InputProps } from '../../ui/inputs/labelled';
import { Picker } from '../../ui/inputs/picker';

export function FormPicker({ onChange, ...props }: InputProps<string>) {
  const options = [...useRecords(formTemplates)].sort(byName).map(({ id, name, fields }) => ({
    value: id,
    label: name,
    hint: counted(fields.length, 'field'),
  }));
  return <Picker {...props} options={options} onChange={(id) => id && onChange(id)} />;
}
