import { isRequired } from '@icm/domain/forms/rules';
import { formatPicked } from '@icm/domain/submissions/format-answer';
import { Inline } from '../../../ui/layout';
import { Chip } from './chip';
import { useAnswer, useField } from './field-context';
import { useEntryValue } from './live-entry';

/** A choice, or a yes or no. A second tap takes back an optional answer. */
export function PickInput() {
  const [{ field, entry, actions }, answer] = [useField(), useAnswer()];
  const options: (string | boolean)[] = field.kind === 'checkbox' ? [false, true] : field.options;
  const isOptional = useEntryValue(entry, (current) => !isRequired(field, current));
  const mayClear = isOptional && !answer?.carried_from;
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
