import type { FormMode } from '@icm/domain/round-run/entry';
import { closesAt } from '@icm/domain/rounds/timing';
import { counted } from '@icm/domain/text/count';
import type { ReactNode } from 'react';
import { Card } from '../../ui/card';
import { Facts } from '../../ui/facts';
import { ChoiceBox } from '../../ui/inputs/picker';
import { Inline } from '../../ui/layout';
import { optionsFrom } from '../../ui/segmented';
import { Text } from '../../ui/text';
import { useUserName } from '../users/people';
import type { ListedRound } from './hooks';
import { RoundStatus, useDueWords } from './round-status';

interface Props {
  round: ListedRound;
  headline?: string;
  children?: ReactNode;
}

export function RoundFacts({ round, headline, children }: Props) {
  const nameOf = useUserName();
  const { now, when } = useDueWords();
  return (
    <Card>
      <Inline wrap justify="space-between">
        <Text variant="heading">{headline ?? counted(round.stopCount, 'stop')}</Text>
        <RoundStatus round={round} now={now} />
      </Inline>
      {children}
      <Facts
        facts={[
          [round.schedule_id ? 'Due' : 'Started on demand', when(round.due_at)],
          ['Finish by', round.due_window_min !== null && when(closesAt(round))],
          ['Finished', round.submitted_at && when(round.submitted_at)],
          round.submitted_by
            ? ['Done by', nameOf(round.submitted_by)]
            : ['Assigned to', !round.hasDraft && (nameOf(round.assignee_id) ?? 'Anyone on shift')],
          ['Why it was cancelled', round.cancel_reason],
        ]}
      />
    </Card>
  );
}

const modeHints: Record<FormMode, string> = {
  fill: 'Every field, blank.',
  quick: 'Only fields that are required or were last out of limit. The rest are prefilled.',
};

export const ModeChoice = (props: { value: FormMode; onChange: (mode: FormMode) => unknown }) => (
  <ChoiceBox
    label="Form mode"
    hint={modeHints[props.value]}
    options={optionsFrom({ fill: 'Fill', quick: 'Quick' })}
    {...props}
  />
);
