import { memo, useContext, useEffect, useRef } from 'react';
import { Pressable, View } from 'react-native';
import { useUnits } from '../../../session/hooks';
import { FieldError } from '../../../ui/inputs/labelled';
import { BareInput } from '../../../ui/inputs/text-box';
import { Hint, Text } from '../../../ui/text';
import { themedStyles, useColors } from '../../../ui/theme';
import { radius, space } from '../../../ui/tokens';
import { PhotoButtons } from '../../photos/photo-input';
import { FieldCaption, PointScale } from './field-context';
import { FindingNote } from './finding-note';
import { NumberInput, NumberQuestion } from './number-input';
import { PickInput } from './pick-input';
import { Reveal } from './revealing-scroll';
import type { FieldProps, Filling } from './use-filling';
import { useVerdict } from './use-verdict';

/** The inputs that need the card's whole width. */
function WideInput(props: FieldProps) {
  const { field, answer, actions } = props;
  const onChange = (value: string | string[]) => actions.answer(field, { value });
  if (field.kind === 'choice') return <PickInput {...props} />;
  if (field.kind === 'photo') {
    const ids = Array.isArray(answer?.value) ? answer.value : [];
    return <PhotoButtons large label={field.label} value={ids} onChange={onChange} />;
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
  isActive: boolean;
  hasKeypad: boolean;
  error?: string;
}

const FieldInput = memo(function FieldInput({ isActive, hasKeypad, error, ...props }: Props) {
  const { field, answer, actions } = props;
  const [styles, colors] = [useStyles(), useColors()];
  const unit = useUnits()(field.point?.unit ?? '');
  const { finding, isWaiting } = useVerdict(props, hasKeypad && !error);
  const isNumber = field.kind === 'number';
  const isOutOfLimit = isNumber && finding !== null;
  const trouble = isOutOfLimit || error ? 'alarm' : finding && 'warning';
  const edge = trouble ?? (isActive ? 'action' : null);
  const ink = answer?.carried_from ? 'muted' : 'ink';

  const card = useRef<View>(null);
  const reveal = useContext(Reveal);
  useEffect(() => {
    if (!isActive) return;
    reveal(card.current);
    return () => reveal(null);
  }, [reveal, isActive, finding, error, answer?.is_doubted]);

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
            <FieldCaption field={field} carriedFrom={answer?.carried_from} unit={unit} />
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
        {field.point && <PointScale point={field.point} value={isWaiting ? null : answer?.value} />}
      </Pressable>
      {field.guidance !== null && <Hint>{field.guidance}</Hint>}
      <WideInput {...props} />
      {isNumber && !isWaiting && <NumberQuestion {...props} unit={unit} />}
      {finding && !answer?.is_doubted && <FindingNote {...props} finding={finding} />}
      {error && <FieldError message={error} />}
    </View>
  );
});

/** A card for each field that is in view. */
export function FieldInputs({ filling }: { filling: Filling }) {
  const { id, shown, entry, active, actions, wantsKeypad, errors } = filling;
  return shown.map((field) => (
    <FieldInput
      key={`${id}/${field.key}`}
      field={field}
      answer={entry.answers[field.key]}
      actions={actions}
      isActive={field === active}
      hasKeypad={field === active && wantsKeypad}
      error={errors.find(({ key }) => key === field.key)?.message}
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
