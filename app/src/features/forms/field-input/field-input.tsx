import type { FormField } from '@icm/domain/forms/field';
import type { StopField } from '@icm/domain/forms/resolve';
import { obstaclesOf } from '@icm/domain/round-run/entry';
import type { LastAnswer } from '@icm/domain/round-run/quick';
import { memo, useContext, useEffect, useRef } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useUnits } from '../../../session/hooks';
import { FieldError } from '../../../ui/inputs/labelled';
import { BareInput } from '../../../ui/inputs/text-box';
import { Hint } from '../../../ui/text';
import { themedStyles, useColors } from '../../../ui/theme';
import { radius, space } from '../../../ui/tokens';
import { PhotoButtons } from '../../photos/photo-input';
import { FieldContext, useAnswer, useField, type OpenField } from './field-context';
import { FieldHead } from './field-head';
import { FindingNote } from './finding-note';
import { useEntryValue } from './live-entry';
import { NumberQuestion } from './number-input';
import { PickInput } from './pick-input';
import { Reveal } from './revealing-scroll';
import type { Filling } from './use-filling';
import { usePast } from './use-past';
import { useVerdict } from './use-verdict';

/** The inputs that need the card's whole width. */
function WideInput({ place }: { place: string }) {
  const [{ field, entry, actions }, answer] = [useField(), useAnswer()];
  const onChange = (value: string | string[]) => actions.answer(field, { value }, entry);
  if (field.kind === 'choice') return <PickInput />;
  if (field.kind === 'photo') {
    const ids = Array.isArray(answer?.value) ? answer.value : [];
    return <PhotoButtons large place={place} label={field.label} value={ids} onChange={onChange} />;
  }
  if (field.kind !== 'text') return null;
  return (
    <BareInput
      multiline
      label={field.label}
      maxLength={4000}
      value={typeof answer?.value === 'string' ? answer.value : ''}
      onChange={onChange}
      onFocus={() => actions.focus(field, true)}
      style={{ minHeight: 64 }}
    />
  );
}

interface Props extends OpenField {
  among: readonly StopField[];
  /** From a round that the server may not have yet. */
  earlier: LastAnswer | undefined;
  place: string;
  isActive: boolean;
  /** Whether it shows what keeps it from being submitted. */
  isFlagged: boolean;
}

const FieldInput = memo(function FieldInput(props: Props) {
  const { among, earlier, place, isActive, isFlagged, ...open } = props;
  const { field, entry, actions, hasKeypad } = open;
  const { key, label, kind, point, guidance } = field;
  const [styles, colors, unit] = [useStyles(), useColors(), useUnits()(point?.unit ?? '')];
  const past = usePast(point, earlier);
  const isDoubted = useEntryValue(entry, ({ answers }) => Boolean(answers[key]?.is_doubted));
  const error = useEntryValue(
    entry,
    (current) => isFlagged && obstaclesOf(among, current).find((one) => one.key === key)?.message,
  );
  const { finding, isWaiting } = useVerdict(open, hasKeypad && !error);
  const isOutOfLimit = kind === 'number' && finding !== null;
  const trouble = isOutOfLimit || error ? 'alarm' : finding && 'warning';
  const edge = trouble ?? (isActive ? 'action' : null);
  const focus = useLatestCallback(() => actions.focus(field));

  const card = useRef<View>(null);
  const reveal = useContext(Reveal);
  useEffect(() => {
    if (!isActive) return;
    reveal(card.current);
    return () => reveal(null);
  }, [reveal, field, isActive, finding, error, isDoubted]);

  return (
    <View
      ref={card}
      role="group"
      aria-label={label}
      style={[styles.card, edge && [styles.marked, { outlineColor: colors[edge] }]]}
    >
      <FieldContext value={{ ...open, ...past, unit, isWaiting, isOutOfLimit }}>
        <FieldHead label={label} kind={kind} symbol={point && unit.symbol} onPress={focus} />
        {guidance !== null && <Hint>{guidance}</Hint>}
        {kind === 'number' ? !isWaiting && <NumberQuestion /> : <WideInput place={place} />}
        {finding && !isDoubted && <FindingNote finding={finding} />}
      </FieldContext>
      {error && <FieldError message={error} />}
    </View>
  );
});

/**
 * A card for each field that is in view. The next stop reuses the cards, which is quicker than
 * building them. A photo's card is tied to its stop, since the photo may be ready only after Next.
 */
export function FieldInputs({ filling }: { filling: Filling }) {
  const { form, shown, active, actions, wantsKeypad, flagged } = filling;
  const { id, fields, entry, history } = form;
  const placeOf = ({ kind, key }: FormField) => (kind === 'photo' ? `${id}/${key}` : key);
  return shown.map((field) => (
    <FieldInput
      key={placeOf(field)}
      place={placeOf(field)}
      field={field}
      among={fields}
      entry={entry}
      earlier={history?.[field.key]}
      actions={actions}
      isActive={field === active}
      hasKeypad={field === active && wantsKeypad}
      isFlagged={flagged.includes(field.key)}
    />
  ));
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: space.sm,
    paddingHorizontal: space.lg - 1,
    paddingVertical: space.md - 1,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  marked: { outlineStyle: 'solid', outlineWidth: 2, outlineOffset: -2 },
}));
