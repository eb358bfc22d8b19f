import { formatExactly } from '@icm/domain/numbers/format-number';
import { groupingMarkOf, parseNumber, type TypedNumber } from '@icm/domain/numbers/parse-number';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '../button';
import { Inline, Stack } from '../layout';
import { Text } from '../text';
import type { InputProps } from './labelled';
import { TextBox, type TextBoxProps } from './text-box';

/** The mark between thousands in the device's locale. */
export const groupingMark = groupingMarkOf();

// The iPhone's decimal pad has no minus sign.
const keyboardType =
  Platform.OS === 'ios'
    ? 'numbers-and-punctuation'
    : Platform.OS === 'android'
      ? 'numeric'
      : 'default';

function valueOf(parsed: TypedNumber) {
  if (parsed.kind === 'blank') return null;
  return parsed.kind === 'number' ? parsed.value : NaN;
}

/** Asks which of two readings of a number, such as "1,250", was meant. */
export function WhichNumber({
  parsed,
  onPick,
}: {
  parsed: TypedNumber;
  onPick: (value: number) => void;
}) {
  if (parsed.kind !== 'ambiguous') return null;
  return (
    <Inline wrap>
      <Text role="alert">Which do you mean?</Text>
      {[parsed.asDecimal, parsed.asGrouped].map((meaning) => (
        <Button key={meaning} label={formatExactly(meaning)} onPress={() => onPick(meaning)} />
      ))}
    </Inline>
  );
}

export type NumberBoxProps = InputProps<number | null> &
  Omit<TextBoxProps, keyof InputProps<string>> & {
    /** Writes the value until someone types, and again once they leave the box. */
    format?: (value: number) => string;
  };

/** Its value is null while it is blank, and NaN, which no schema accepts, while it is no number. */
export function NumberBox({ value = null, onChange, format, ...rest }: NumberBoxProps) {
  const [typed, setTyped] = useState<{ text: string; parsed: TypedNumber }>();
  const current = typed && Object.is(valueOf(typed.parsed), value) ? typed : undefined;

  function change(text: string) {
    const parsed = parseNumber(text, groupingMark);
    setTyped({ text, parsed });
    onChange(valueOf(parsed));
  }

  const written = value === null || Number.isNaN(value) ? '' : (format ?? formatExactly)(value);
  const tidy = () => current?.parsed.kind === 'number' && setTyped(undefined);
  return (
    <Stack gap="xs">
      <TextBox
        keyboardType={keyboardType}
        value={current?.text ?? written}
        onChange={change}
        onBlur={format && tidy}
        {...rest}
      />
      {current && <WhichNumber parsed={current.parsed} onPick={onChange} />}
    </Stack>
  );
}
