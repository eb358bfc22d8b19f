import { asField } from '../../forms/fields';
import { CheckBox } from '../../ui/inputs/check-box';
import { Labelled, type InputProps } from '../../ui/inputs/labelled';
import { Stack } from '../../ui/layout';
import type { Option } from '../../ui/segmented';

interface Props extends InputProps<string[]> {
  options: Option<string>[];
}

/** Any number of a few choices. A change drops values that are no longer among the options. */
function CheckList({ options, value, onChange, ...labels }: Props) {
  const isOn = (choice: string) => value?.includes(choice) ?? false;
  const choices = options.map((option) => option.value);
  const toggle = (toggled: string) =>
    onChange(choices.filter((choice) => isOn(choice) !== (choice === toggled)));
  return (
    <Labelled {...labels}>
      <Stack role="group" aria-label={labels.label} gap="none">
        {options.map(({ value: choice, ...option }) => (
          <CheckBox key={choice} {...option} value={isOn(choice)} onChange={() => toggle(choice)} />
        ))}
      </Stack>
    </Labelled>
  );
}

export const CheckListField = asField(CheckList);
