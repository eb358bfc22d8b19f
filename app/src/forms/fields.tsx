import type { ComponentType } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { CheckBox } from '../ui/inputs/check-box';
import { NumberBox } from '../ui/inputs/number-box';
import { ChoiceBox, Picker } from '../ui/inputs/picker';
import { TextBox } from '../ui/inputs/text-box';
import { DateBox, DateTimeBox } from './date-boxes';
import { listErrors, useShowsErrors } from './field-errors';

interface Binding<Values extends FieldValues> {
  form: { control: Control<Values> };
  name: FieldPath<Values>;
}

/** Makes an input into a form's field, which gets its value and its error from the form. */
export function asField<Props>(Input: ComponentType<Props>) {
  return function Field<Values extends FieldValues>({
    form,
    name,
    ...rest
  }: Binding<Values> & Omit<Props, 'value' | 'onChange' | 'error'>) {
    const { field, fieldState } = useController({ control: form.control, name });
    useShowsErrors(form.control, name);
    const bound = {
      value: field.value,
      onChange: field.onChange,
      error: listErrors(fieldState.error)[0]?.message,
    };
    return <Input {...({ ...rest, ...bound } as unknown as Props & object)} />;
  };
}

export const TextField = asField(TextBox);
export const NumberField = asField(NumberBox);
export const CheckField = asField(CheckBox);
export const PickerField = asField(Picker<unknown>);
export const ChoiceField = asField(ChoiceBox<unknown>);
export const DateField = asField(DateBox);
export const DateTimeField = asField(DateTimeBox);
