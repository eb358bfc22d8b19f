import type { Finding } from '@icm/domain/forms/rules';
import { ConditionMark } from '../../../ui/badge';
import { BareInput } from '../../../ui/inputs/text-box';
import { Inline, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { touch } from '../../../ui/tokens';
import { Chip } from './chip';
import { useAnswer, useField } from './field-context';

export const findingLooks = {
  alarm: { tone: 'alarm', word: 'Alarm', advice: 'Alarm, not sent yet. Call the control room.' },
  warning: { tone: 'warning', word: 'Warning', advice: 'Warning: this is outside its limits.' },
  abnormal: { tone: 'warning', word: 'Abnormal', advice: 'Abnormal. A planner will review it.' },
} as const;

export function FindingLine({ finding }: { finding: Finding }) {
  const { tone, advice } = findingLooks[finding];
  return (
    <Inline role="alert">
      <ConditionMark condition={tone} size={16} />
      <Text variant="label" color={tone}>
        {advice}
      </Text>
    </Inline>
  );
}

const commonComments = ['Told control room', 'Noisy', 'Rechecked'];

/** Leaves room for all of the common comments within the 2,000 characters that are accepted. */
const longestTyped = 1900;

const separator = '. ';

/** What is out of the ordinary about an answer, and the comment that it therefore needs. */
export function FindingNote({ finding }: { finding: Finding }) {
  const [{ field, actions }, answer] = [useField(), useAnswer()];
  const sentences = (answer?.comment ?? '').split(separator).filter((one) => one.trim());

  function toggle(phrase: string) {
    const others = sentences.filter((sentence) => sentence !== phrase);
    actions.comment(
      field,
      (sentences.includes(phrase) ? others : [...others, phrase]).join(separator),
    );
  }

  return (
    <Stack gap="sm">
      <FindingLine finding={finding} />
      <BareInput
        label={`Comment on ${field.label}`}
        placeholder="Comment (required)"
        maxLength={longestTyped}
        value={answer?.comment}
        onChange={(comment) => actions.comment(field, comment)}
        onFocus={() => actions.focus(field, true)}
        onSubmitEditing={actions.next}
        style={{ minHeight: touch.round }}
      />
      <Inline wrap style={{ gap: 6 }}>
        {commonComments.map((phrase) => (
          <Chip
            key={phrase}
            role="checkbox"
            label={phrase}
            isOn={sentences.includes(phrase)}
            onPress={() => toggle(phrase)}
          />
        ))}
      </Inline>
    </Stack>
  );
}
