import { signedQuantity, sumOfQuantities } from '@icm/domain/money/quantity';
import { adjustStock } from '@icm/domain/parts/commands';
import { formatQuantity, type Part } from '@icm/domain/parts/part';
import { NumberField, TextField } from '../../forms/fields';
import { FormDialog } from '../../forms/form-screen';
import { useCommandForm } from '../../forms/use-command-form';
import { useSession } from '../../session/context';

const count = {
  ...adjustStock,
  effects: undefined,
  input: adjustStock.input.pick({ note: true }).extend({ counted: signedQuantity.min(0) }),
};

/** Sends the difference from the books, so use that is still waiting on a phone is not overwritten. */
export function CountDialog({ part, onClose }: { part: Part; onClose: () => void }) {
  const { commands } = useSession();
  const form = useCommandForm(count, { note: '' }, async ({ counted, note }) => {
    const qty = sumOfQuantities([counted, -part.stock]);
    if (qty === 0) return;
    await commands.submit(adjustStock, { id: part.id, qty, note }, `Adjust stock: ${part.name}`);
  });
  return (
    <FormDialog form={form} title={`Adjust stock: ${part.name}`} onClose={onClose}>
      <NumberField
        form={form}
        name="counted"
        label="On the shelf now"
        hint={`The books say ${formatQuantity(part.stock, part.unit)}.`}
      />
      <TextField form={form} name="note" label="Reason" placeholder="Stock count" />
    </FormDialog>
  );
}
