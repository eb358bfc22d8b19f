import { createContext, useCallback, useState, type ReactNode } from 'react';
import { Button } from './button';
import { Dialog } from './dialog';
import { Columns } from './layout';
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

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [open, setOpen] = useState<Question & { resolve: (agreed: boolean) => void }>();
  const ask = useCallback(
    (question: Question) => new Promise<boolean>((resolve) => setOpen({ ...question, resolve })),
    [],
  );
  const answer = (agreed: boolean) => () => {
    open?.resolve(agreed);
    setOpen(undefined);
  };

  return (
    <ConfirmContext value={ask}>
      {children}
      {open && (
        <Dialog title={open.title} onClose={answer(false)}>
          {[open.message].flat().map((sentence) => (
            <Text key={sentence}>{sentence}</Text>
          ))}
          <Columns>
            <Button label="Cancel" onPress={answer(false)} />
            <Button
              label={open.confirmLabel}
              kind={open.isDestructive ? 'danger' : 'primary'}
              onPress={answer(true)}
            />
          </Columns>
        </Dialog>
      )}
    </ConfirmContext>
  );
}
