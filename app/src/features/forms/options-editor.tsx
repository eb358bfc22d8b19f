import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Button, IconButton } from '../../ui/button';
import { CheckBox } from '../../ui/inputs/check-box';
import { FieldError } from '../../ui/inputs/labelled';
import { TextBox } from '../../ui/inputs/text-box';
import { Inline, Stack } from '../../ui/layout';
import { useIsCramped } from '../../ui/room';
import type { SettingProps } from './field-settings';

interface Option {
  text: string;
  isAbnormal: boolean;
}

export function OptionsEditor({ field, errorAt, onChange }: SettingProps) {
  // The field marks options by their text, which two of them can share while one is being typed.
  const [options, setOptions] = useState<Option[]>(() =>
    field.options.map((text) => ({ text, isAbnormal: field.abnormal.includes(text) })),
  );
  const isCramped = useIsCramped();
  const error = errorAt('options');

  function replace(index: number, ...replacement: Option[]) {
    const next = [...options.slice(0, index), ...replacement, ...options.slice(index + 1)];
    setOptions(next);
    onChange({
      options: next.map(({ text }) => text),
      abnormal: next.flatMap(({ text, isAbnormal }) => (isAbnormal ? text : [])),
    });
  }

  return (
    <Stack gap="sm">
      {options.map((option, index) => (
        <Inline
          key={index}
          wrap
          justify="space-between"
          align="flex-end"
          role="group"
          aria-label={`Option ${index + 1}`}
        >
          <Stack style={{ flexGrow: 1, flexBasis: isCramped ? '100%' : 0 }}>
            <TextBox
              label={`Option ${index + 1}`}
              value={option.text}
              error={errorAt(`options.${index}`)}
              onChange={(text) => replace(index, { ...option, text })}
            />
          </Stack>
          <CheckBox
            label="Abnormal"
            value={option.isAbnormal}
            onChange={(isAbnormal) => replace(index, { ...option, isAbnormal })}
          />
          <IconButton
            label={`Remove option ${index + 1}`}
            icon={X}
            onPress={() => replace(index)}
          />
        </Inline>
      ))}
      {error !== undefined && <FieldError message={error} />}
      <Button
        label="Add option"
        icon={Plus}
        onPress={() => replace(options.length, { text: '', isAbnormal: false })}
      />
    </Stack>
  );
}
