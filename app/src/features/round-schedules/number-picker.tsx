import { asField } from '../../forms/fields';
import type { InputProps } from '../../ui/inputs/labelled';
import { Picker } from '../../ui/inputs/picker';

export const oneTo = (last: number) => Array.from({ length: last }, (_, index) => index + 1);

interface Props extends InputProps<number> {
  numbers: number[];
  describe: (number: number) => string;
}

/** Offers the usual numbers, and the present one if the API has set it to something else. */
export function NumberPicker({ numbers, describe, onChange, ...props }: Props) {
  const options = [...new Set([props.value ?? [], numbers].flat())]
    .sort((a, b) => a - b)
    .map((number) => ({ value: number, label: describe(number) }));
  return (
    <Picker
      {...props}
      options={options}
      onChange={(number) => number !== null && onChange(number)}
    />
  );
}

export const NumberPickerField = asField(NumberPicker);
