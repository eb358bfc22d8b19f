import { stopEntrySchema } from '@icm/domain/forms/answer';
import { useState } from 'react';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { TextBox } from '../../ui/inputs/text-box';
import { Columns } from '../../ui/layout';
import { Hint } from '../../ui/text';

const commonReasons = ['No access', 'Unsafe', 'Under repair', 'Called away'];

interface Props {
  title: string;
  onSkip: (reason: string) => void;
  onClose: () => void;
}

export function SkipDialog({ title, onSkip, onClose }: Props) {
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();

  function skip(reason: string) {
    const fault = stopEntrySchema.shape.skip_reason.safeParse(reason).error?.issues[0];
    if (fault) return setError(fault.message);
    onClose();
    onSkip(reason.trim());
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={<Button large kind="primary" label="Skip" onPress={() => skip(typed)} />}
    >
      <Hint>Anything that you have entered is kept.</Hint>
      <Columns gap="sm">
        {commonReasons.map((reason) => (
          <Button key={reason} large label={reason} onPress={() => skip(reason)} />
        ))}
      </Columns>
      <TextBox
        label="Another reason"
        value={typed}
        error={error}
        onChange={setTyped}
        onSubmitEditing={() => skip(typed)}
      />
    </Dialog>
  );
}
