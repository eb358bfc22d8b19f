import type { CorrectedAnswer } from '@icm/domain/review/corrections';
import { notesOn, standingValue } from '@icm/domain/review/describe';
import { exceptionNames } from '@icm/domain/review/exceptions';
import Pencil from 'lucide-react-native/icons/pencil';
import { useUnits } from '../../session/hooks';
import { Badge } from '../../ui/badge';
import { IconButton } from '../../ui/button';
import { Inline, Stack } from '../../ui/layout';
import { Hint, Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { PhotoStrip } from '../photos/photo-strip';
import { describeLimits } from '../points/describe-limits';
import { exceptionLooks } from './exception-badges';
import { useWording } from './use-wording';

interface Props {
  answer: CorrectedAnswer;
  onCorrect?: (answer: CorrectedAnswer) => void;
}

/** The button reaches into the row's padding, so that rows with and without one are as tall. */
const overhanging = { marginVertical: -space.lg, marginHorizontal: -space.sm };

export function AnswerCell({ answer, onCorrect }: Props) {
  const [wording, unitOf] = [useWording(), useUnits()];
  const { value, finding, limits, unit, carried_from } = answer;
  const shown = standingValue(answer, wording.units);
  const isFresh = value !== null && !carried_from;
  return (
    <Stack gap="xs">
      {Array.isArray(value) ? (
        <PhotoStrip ids={value} />
      ) : (
        <Inline wrap>
          <Text tabular variant={isFresh ? 'strong' : 'body'} color={isFresh ? 'ink' : 'muted'}>
            {shown}
          </Text>
          {onCorrect && answer.reading_id !== null && (
            <IconButton
              label={`Correct ${answer.label}, ${shown}`}
              icon={Pencil}
              style={overhanging}
              onPress={() => onCorrect(answer)}
            />
          )}
          {finding && <Badge {...exceptionLooks[finding]} label={exceptionNames[finding]} />}
        </Inline>
      )}
      {finding && limits && <Hint>{describeLimits(limits, unitOf(unit ?? ''))}</Hint>}
      {notesOn(answer, wording).map((note, index) => (
        <Text key={index} variant="small">
          {note}
        </Text>
      ))}
    </Stack>
  );
}
