import { useState } from 'react';
import { Button } from '../../ui/button';
import { secret, TextBox } from '../../ui/inputs/text-box';
import { useAction } from '../../ui/use-action';
import { pinPattern } from './pins';

interface Props {
  submitLabel: string;
  /** Resolves to what is wrong with the PIN, if anything. */
  onPin: (pin: string) => Promise<string | void>;
}

export function PinForm({ submitLabel, onPin }: Props) {
  const [pin, setPin] = useState('');
  const [error, setError] = useState<string>();
  const { run } = useAction(async () => {
    if (!pinPattern.test(pin)) return setError('A PIN has 4 to 8 digits.');
    setPin('');
    setError((await onPin(pin)) ?? undefined);
  });
  return (
    <>
      <TextBox
        label="PIN"
        inputMode="numeric"
        autoComplete="off"
        autoFocus
        value={pin}
        onChange={setPin}
        onSubmitEditing={run}
        error={error}
        {...secret}
      />
      <Button kind="primary" large label={submitLabel} onPress={run} />
    </>
  );
}
