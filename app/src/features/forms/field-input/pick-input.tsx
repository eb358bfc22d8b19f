import { formatPicked } from '@icm/domain/submissions/format-answer';
import { Inline } from '../../../ui/layout';
import { Chip } from './chip';
import type { FieldProps } from './use-filling';

/** A choice, or a yes or no. A second tap takes back an optional answer. */
export function PickInput({ field, answer, actions }: FieldProps) {
  const options: (string | boolean)[] = field.kind === 'checkbox' ? [false, true] : field.options;
  const mayClear = !field.required && !answer?.carried_from;
  return (
    <Inline wrap role="radiogroup" aria-label={field.label} style={{ maxWidth: '100%' }}>
      {options.map((option) => {
        const isOn = option === answer?.value;
        return (
          <Chip
            key={String(option)}
            role="radio"
            label={formatPicked(option)}
            isOn={isOn}
            onPress={() => actions.pick(field, isOn && mayClear ? null : option)}
          />
        );
      })}
    </Inline>
  );
}
