import { statusOf, type Step } from '@icm/domain/round-run/draft';
import { obstaclesOf } from '@icm/domain/round-run/entry';
import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import { memo } from 'react';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';

const looks = {
  to_do: { word: 'To do', shape: Circle, color: 'muted' },
  unfinished: { word: 'Unfinished', shape: CircleAlert, color: 'ink' },
  skipped: { word: 'Skipped', shape: CircleSlash, color: 'muted' },
  not_running: { word: 'Not running', shape: CirclePause, color: 'ink' },
  done: { word: 'Done', shape: CircleCheck, color: 'ink' },
} as const;

const needs = {
  required: 'an answer',
  invalid: 'a number',
  comment: 'a comment',
  doubt: 'confirming',
};

interface Props {
  step: Step;
  isSelected?: boolean;
  onOpen: (step: Step) => void;
}

export const StepRow = memo(function StepRow({ step, isSelected, onOpen }: Props) {
  const { stop, entry } = step;
  const status = statusOf(step);
  const { word, ...icon } = looks[status];
  const [obstacle] = status === 'unfinished' ? obstaclesOf(stop.fields, entry) : [];
  const state = obstacle ? `${obstacle.label} needs ${needs[obstacle.reason]}` : word;
  return (
    <Row
      title={stop.name}
      subtitle={[stop.tag, !isSelected && state, entry.skip_reason]}
      leading={<Icon {...icon} />}
      isSelected={isSelected}
      onPress={() => onOpen(step)}
    />
  );
});
