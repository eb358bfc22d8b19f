import { downtimeNeeded } from '@icm/domain/problems/work';
import { counted } from '@icm/domain/text/count';
import { toInstant } from '@icm/domain/time/durations';
import { closingProblems } from '@icm/domain/work-orders/closing';
import { closeWorkOrder } from '@icm/domain/work-orders/commands';
import { stepsLeft } from '@icm/domain/work-orders/rules';
import { TextField } from '../../forms/fields';
import { FormDialog } from '../../forms/form-screen';
import { useCommandForm } from '../../forms/use-command-form';
import { useSession } from '../../session/context';
import { Banner } from '../../ui/banner';
import { FindingFields, type OrderDialogProps } from './order-fields';

export function CloseDialog({ order, onClose }: OrderDialogProps) {
  const { commands, link } = useSession();
  const { id, title, downtime_min, failed_at, failure_mode } = order;
  const [isRepair, steps_left] = [order.kind === 'corrective', stepsLeft(order)];

  const input = closeWorkOrder.input.superRefine((closing, context) => {
    const problems = closingProblems(order, closing, toInstant(link.now()));
    if (isRepair && closing.downtime_min === null) problems.push(downtimeNeeded());
    for (const { field, message } of problems.flatMap(({ document }) => document.errors)) {
      context.addIssue({ code: 'custom', path: [field], message });
    }
  });
  const form = useCommandForm(
    { ...closeWorkOrder, input },
    { id, note: '', downtime_min, failed_at, failure_mode },
    (closing) =>
      commands.queue(closeWorkOrder, { ...closing, as_seen: { steps_left } }, `Close: ${title}`),
  );

  return (
    <FormDialog form={form} title="Close work order" saveLabel="Close as done" onClose={onClose}>
      {steps_left > 0 && (
        <Banner
          tone="warning"
          message={`${counted(steps_left, 'step is', 'steps are')} not ticked. Say why in the note.`}
        />
      )}
      {isRepair && <FindingFields form={form} />}
      <TextField
        form={form}
        name="note"
        label="Note"
        placeholder="What you found and did"
        multiline
      />
    </FormDialog>
  );
}
