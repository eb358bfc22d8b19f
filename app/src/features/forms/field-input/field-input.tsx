import type { FormField } from '@icm/domain/forms/field';
import type { StopField } from '@icm/domain/forms/resolve';
import { obstaclesOf } from '@icm/domain/round-run/entry';
import type { LastAnswer } from '@icm/domain/round-run/quick';
import { memo, useContext, useEffect, useRef } from 'react';
import { Pressable, View } from 'react-native';
import { useUnits } from '../../../session/hooks';
import { FieldError } from '../../../ui/inputs/labelled';
import { BareInput } from '../../../ui/inputs/text-box';
import { Hint, Text } from '../../../ui/text';
import { themedStyles, useColors } from '../../../ui/theme';
import { radius, space } from '../../../ui/tokens';
import { PhotoButtons } from '../../photos/photo-input';
import { FindingNote } from './finding-note';
import { useEntryValue } from './live-entry';
import { NumberInput, NumberQuestion } from './number-input';
import { CarriedFrom, PastValues, PointScale } from './past-values';
import { PickInput } from './pick-input';
import { Reveal } from './revealing-scroll';
import { useAnswer, type FieldProps, type Filling } from './use-filling';
import { useVerdict } from './use-verdict';

/** The inputs that need the card's whole width. */
function WideInput({ place, ...props }: FieldProps & { place: string }) {
  const { field, entry, actions } = props;
  const answer = useAnswer(props);
  const onChange = (value: string | string[]) => actions.answer(field, { value }, entry);
  if (field.kind === 'choice') return <PickInput {...props} />;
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

interface Props extends FieldProps {
  place: string;
  isActive: boolean;
  hasKeypad: boolean;
  /** Whether it shows what keeps it from being submitted. */
  isFlagged: boolean;
  among: readonly StopField[];
  earlier?: LastAnswer;
}

const FieldInput = memo(function FieldInput(all: Props) {
  const { place, isActive, hasKeypad, isFlagged, among, earlier, ...props } = all;
  const { field, entry, actions } = props;
  const carriedFrom = useEntryValue(entry, ({ answers }) => answers[field.key]?.carried_from);
  const isDoubted = useEntryValue(entry, ({ answers }) => Boolean(answers[field.key]?.is_doubted));
  const error = useEntryValue(
    entry,
    (current) =>
      isFlagged && obstaclesOf(among, current).find(({ key }) => key === field.key)?.message,
  );
  const [styles, colors] = [useStyles(), useColors()];
  const unit = useUnits()(field.point?.unit ?? '');
  const { finding, isWaiting } = useVerdict(props, hasKeypad && !error);
  const isNumber = field.kind === 'number';
  const isOutOfLimit = isNumber && finding !== null;
  const trouble = isOutOfLimit || error ? 'alarm' : finding && 'warning';
  const edge = trouble ?? (isActive ? 'action' : null);
  const ink = carriedFrom ? 'muted' : 'ink';
  const past = field.point && { point: field.point, unit, earlier };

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
      aria-label={field.label}
      style={[styles.card, edge && [styles.marked, { borderColor: colors[edge] }]]}
    >
      <Pressable accessible={false} tabIndex={-1} onPress={() => actions.focus(field)}>
        <View style={styles.top}>
          <View style={styles.titles}>
            <Text variant="strong">{field.label}</Text>
            {carriedFrom ? <CarriedFrom at={carriedFrom} /> : past && <PastValues {...past} />}
          </View>
          {isNumber && (
            <NumberInput
              {...props}
              unit={unit}
              color={isOutOfLimit ? 'alarm' : ink}
              hasKeypad={hasKeypad}
            />
          )}
          {field.kind === 'checkbox' && <PickInput {...props} />}
        </View>
        {past && <PointScale {...past} entry={entry} fieldKey={isWaiting ? null : field.key} />}
      </Pressable>
      {field.guidance !== null && <Hint>{field.guidance}</Hint>}
      {!isNumber && <WideInput {...props} place={place} />}
      {isNumber && !isWaiting && <NumberQuestion {...props} unit={unit} />}
      {finding && !isDoubted && <FindingNote {...props} finding={finding} />}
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
  marked: { borderWidth: 2, paddingHorizontal: space.lg - 2, paddingVertical: space.md - 2 },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
}));
