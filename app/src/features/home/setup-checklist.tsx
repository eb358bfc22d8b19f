import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {
  createContext,
  useLayoutEffect,
  useState,
  type Dispatch,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';
import { useGo } from '../../navigation/go';
import { Card, Section } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { useProvided } from '../../ui/use-provided';
import { setupSlot } from './slots';

const CountStepsLeft = createContext<Dispatch<SetStateAction<number>> | null>(null);

interface StepProps {
  title: string;
  hint: string;
  address: string;
  isDone: boolean;
  /** A plant may never need this step, so it does not keep the checklist on Home. */
  isOptional?: boolean;
}

export function SetupStep({ title, hint, address, isDone, isOptional }: StepProps) {
  const go = useGo();
  const countStepsLeft = useProvided(CountStepsLeft);
  useLayoutEffect(() => {
    if (isDone || isOptional) return;
    countStepsLeft((count) => count + 1);
    return () => countStepsLeft((count) => count - 1);
  }, [countStepsLeft, isDone, isOptional]);

  const mark = <Icon shape={isDone ? CircleCheck : Circle} color={isDone ? 'ink' : 'muted'} />;
  return (
    <Row
      title={title}
      subtitle={isDone ? 'Done' : hint}
      leading={mark}
      onPress={() => go.to(address)}
    />
  );
}

export function SetupChecklist() {
  const [stepsLeft, setStepsLeft] = useState(0);
  return (
    <View style={stepsLeft === 0 && { display: 'none' }}>
      <Section title="Set up your site">
        <Card pad="none" gap="none">
          <CountStepsLeft value={setStepsLeft}>
            <setupSlot.Fills />
          </CountStepsLeft>
        </Card>
      </Section>
    </View>
  );
}
