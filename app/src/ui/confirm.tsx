import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useState,
  type ReactNode,
} from 'react';
import { Button } from './button';
import { Columns } from './layout';
import { Sheet } from './sheet';
import { Text } from './text';
import { useProvided } from './use-provided';

interface Question {
  title: string;
  /** What will be affected, a sentence or several. */
  message: string | string[];
  confirmLabel: string;
  isDestructive?: boolean;
}

const ConfirmContext = createContext<((question: Question) => Promise<boolean>) | null>(null);

/** Gives a function that asks a question and resolves to whether the person agreed. */
export const useConfirm = () => useProvided(ConfirmContext);

interface Outlets {
  question: ReactNode;
  topmost: string | undefined;
  /** Returns a function that removes the outlet. */
  add: (id: string) => () => void;
}

const OutletsContext = createContext<Outlets | null>(null);

/** iOS presents a modal over another only from inside it, so a question goes in the topmost dialog. */
export function QuestionOutlet() {
  const { question, topmost, add } = useContext(OutletsContext) ?? {};
  const id = useId();
  useEffect(() => add?.(id), [add, id]);
  return topmost === id ? question : null;
}

function QuestionSheet({
  onAnswer,
  ...question
}: Question & { onAnswer: (agreed: boolean) => void }) {
  return (
    <Sheet title={question.title} onClose={() => onAnswer(false)}>
      {[question.message].flat().map((sentence) => (
        <Text key={sentence}>{sentence}</Text>
      ))}
      <Columns>
        <Button label="Cancel" onPress={() => onAnswer(false)} />
        <Button
          label={question.confirmLabel}
          kind={question.isDestructive ? 'danger' : 'primary'}
          onPress={() => onAnswer(true)}
        />
      </Columns>
    </Sheet>
  );
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [open, setOpen] = useState<{ asked: Question; resolve: (agreed: boolean) => void }>();
  const ask = useCallback(
    (asked: Question) => new Promise<boolean>((resolve) => setOpen({ asked, resolve })),
    [],
  );
  // A question that goes unanswered counts as declined, or its button would stay busy for ever.
  useEffect(() => () => open?.resolve(false), [open]);
  const answer = (agreed: boolean) => {
    open?.resolve(agreed);
    setOpen(undefined);
  };
  const question = open && <QuestionSheet {...open.asked} onAnswer={answer} />;

  const [outlets, setOutlets] = useState<string[]>([]);
  const add = useCallback((id: string) => {
    setOutlets((ids) => [...ids, id]);
    return () => setOutlets((ids) => ids.filter((other) => other !== id));
  }, []);

  return (
    <ConfirmContext value={ask}>
      <OutletsContext value={{ question, topmost: outlets.at(-1), add }}>{children}</OutletsContext>
      {outlets.length === 0 && question}
    </ConfirmContext>
  );
}
