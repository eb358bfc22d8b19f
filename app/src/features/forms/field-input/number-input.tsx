import { formatExactly } from '@icm/domain/numbers/format-number';
import { parseNumber } from '@icm/domain/numbers/parse-number';
import { longestNumber, textOf } from '@icm/domain/round-run/typing';
import { useEffect, useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { Button } from '../../../ui/button';
import { groupingMark, WhichNumber } from '../../../ui/inputs/number-box';
import { Columns, Stack } from '../../../ui/layout';
import { useTextScale } from '../../../ui/room';
import { Text } from '../../../ui/text';
import { useColors } from '../../../ui/theme';
import { textScales, textStyles, touch } from '../../../ui/tokens';
import { useAnswer, useField } from './field-context';

const digitWidth = 21;

/** A real text box, for a hardware keyboard and a screen reader, that opens no keyboard of its own. */
export function NumberInput() {
  const { field, actions, unit, isOutOfLimit, hasKeypad } = useField();
  const [answer, colors] = [useAnswer(), useColors()];
  const ink = answer?.carried_from ? colors.muted : colors.ink;
  const scale = Math.min(useTextScale(), textScales.figure);
  const box = useRef<TextInput>(null);
  const text = textOf(answer, unit);

  // A button that changes the text, such as "Type it again", has taken the focus.
  useEffect(() => {
    if (hasKeypad && !box.current?.isFocused()) box.current?.focus();
  }, [hasKeypad, field, text]);

  return (
    <TextInput
      ref={box}
      aria-label={field.label}
      aria-invalid={isOutOfLimit}
      inputMode="none"
      autoComplete="off"
      autoCorrect={false}
      blurOnSubmit={false}
      selectTextOnFocus={Boolean(answer?.carried_from)}
      maxLength={longestNumber}
      maxFontSizeMultiplier={textScales.figure}
      placeholder={hasKeypad ? undefined : '—'}
      placeholderTextColor={colors.muted}
      value={text}
      onChangeText={(typed) => actions.type(field, typed)}
      onFocus={() => actions.focus(field)}
      onSubmitEditing={actions.next}
      style={[
        styles.box,
        {
          color: isOutOfLimit ? colors.alarm : ink,
          width: Math.max(3, text.length) * digitWidth * scale,
        },
      ]}
    />
  );
}

/** Asks about a number that has two meanings, or that is far from what its point can read. */
export function NumberQuestion() {
  const [{ field, actions, unit }, answer] = [useField(), useAnswer()];
  const text = textOf(answer, unit);
  if (answer?.value === null) {
    return (
      <WhichNumber
        parsed={parseNumber(text, groupingMark)}
        onPick={(meant) => actions.type(field, formatExactly(meant), null)}
      />
    );
  }
  if (!answer?.is_doubted) return null;
  return (
    <Stack gap="sm">
      <Text role="alert">
        <Text variant="strong">Are you sure?</Text> {`${text} ${unit.symbol}`.trim()} is far from
        what this usually reads.
      </Text>
      <Columns gap="sm">
        <Button large label="Type it again" onPress={() => actions.type(field, '')} />
        <Button
          large
          label="It is right"
          onPress={() => actions.answer(field, { ...answer, is_doubted: false })}
        />
      </Columns>
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: {
    ...textStyles.figure,
    flexShrink: 1,
    minHeight: touch.normal,
    padding: 0,
    textAlign: 'right',
    fontVariant: ['tabular-nums'],
    // The whole card shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
