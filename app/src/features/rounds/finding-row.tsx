import type { Answer } from '@icm/domain/forms/answer';
import type { Finding } from '@icm/domain/forms/rules';
import { formatAnswer } from '@icm/domain/submissions/format-answer';
import { useMe } from '../../session/hooks';
import { ConditionMark } from '../../ui/badge';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { findingLooks } from '../forms/field-input/finding-note';

interface Props {
  assetName: string;
  answer: Answer & { label: string; unit: string | null };
  finding: Finding;
  onPress?: () => void;
}

export function FindingRow({ assetName, answer, finding, onPress }: Props) {
  const { tone, word } = findingLooks[finding];
  return (
    <Row
      title={assetName}
      subtitle={[word, answer.label, answer.comment]}
      leading={<ConditionMark condition={tone} />}
      trailing={
        <Text variant="strong" color={tone} tabular>
          {formatAnswer(answer, useMe().settings.units)}
        </Text>
      }
      onPress={onPress}
    />
  );
}
