import { correctReading } from '@icm/domain/readings/commands';
import { signOff } from '@icm/domain/review/commands';
import type { RecordedAnswer } from '@icm/domain/submissions/submission';
import { counted } from '@icm/domain/text/count';
import { TextField } from '../../forms/fields';
import { FormDialog } from '../../forms/form-screen';
import { useCommandForm } from '../../forms/use-command-form';
import { useSession } from '../../session/context';
import { useUnits } from '../../session/hooks';
import { QuantityField } from '../points/quantity-field';

export function SignOffDialog({ ids, onClose }: { ids: string[]; onClose: () => void }) {
  const { commands } = useSession();
  const title = `Sign off ${counted(ids.length, 'submission')}`;
  const form = useCommandForm(signOff, { ids, note: '' }, (input) =>
    commands.submit(signOff, input, title),
  );
  return (
    <FormDialog form={form} title={title} saveLabel="Sign off" onClose={onClose}>
      <TextField
        form={form}
        name="note"
        label="Note"
        hint="Optional. It is kept with your name and the time."
        multiline
      />
    </FormDialog>
  );
}

interface CorrectionProps {
  answer: RecordedAnswer;
  onCorrected: () => Promise<unknown>;
  onClose: () => void;
}

export function CorrectionDialog({ answer, onCorrected, onClose }: CorrectionProps) {
  const { api } = useSession();
  const unit = useUnits()(answer.unit ?? '');
  const toStored = (typed: number) => unit.toStored(typed, answer.limits ?? undefined);
  const initial = { id: answer.reading_id ?? '', value: Number(answer.value), reason: '' };
  const form = useCommandForm(correctReading, initial, (input) =>
    api.call(correctReading, input).then(onCorrected),
  );
  return (
    <FormDialog form={form} title={`Correct ${answer.label}`} saveLabel="Correct" onClose={onClose}>
      <QuantityField
        form={form}
        name="value"
        label="Right value"
        unit={{ ...unit, toStored }}
        hint="Leave it blank to void the reading without replacing it."
      />
      <TextField
        form={form}
        name="reason"
        label="Reason"
        hint="The first value stays in the history."
      />
    </FormDialog>
  );
}
