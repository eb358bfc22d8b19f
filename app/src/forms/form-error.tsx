import type { FieldError } from '@icm/domain/problems/problem';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Banner } from '../ui/banner';
import { isShownAtField, listErrors } from './field-errors';
import type { CommandForm } from './use-command-form';

function withFieldName({ field, message }: FieldError) {
  const name = field
    .split('.')
    .filter((part) => !/^(root|\d*)$/.test(part))
    .join(' ')
    .replaceAll('_', ' ');
  return name ? `${message} (${name})` : message;
}

/** Why a form was not saved. It stands by the button, since the field at fault may be out of view. */
export function FormError<Values extends FieldValues>({ form }: { form: CommandForm<Values> }) {
  const { errors } = useFormState({ control: form.control });
  if (Object.keys(errors).length === 0) return null;
  const unmarked = listErrors(errors).find((error) => !isShownAtField(form.control, error));
  return (
    <Banner
      tone="alarm"
      message={unmarked ? withFieldName(unmarked) : 'Check the marked fields.'}
    />
  );
}
