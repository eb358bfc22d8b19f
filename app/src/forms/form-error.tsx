import { useFormState, type FieldValues } from 'react-hook-form';
import { Banner } from '../ui/banner';
import type { CommandForm } from './use-command-form';

/** Why a form was not saved. It stands by the button, since the field at fault may be out of view. */
export function FormError<Values extends FieldValues>({ form }: { form: CommandForm<Values> }) {
  const { errors } = useFormState({ control: form.control });
  if (Object.keys(errors).length === 0) return null;
  return <Banner tone="alarm" message={errors.root?.message ?? 'Check the marked fields.'} />;
}
