import { addDays } from '@icm/domain/time/site-time';
import { cancelWorkOrder, updateWorkOrder } from '@icm/domain/work-orders/commands';
import { isInInbox } from '@icm/domain/work-orders/rules';
import { useState } from 'react';
import { DateField, TextField } from '../../forms/fields';
import { FormDialog } from '../../forms/form-screen';
import { useCommandForm, useEditForm } from '../../forms/use-command-form';
import { useSession } from '../../session/context';
import { Hint } from '../../ui/text';
import { PlanFields, type OrderDialogProps } from './order-fields';
import { useToday } from './orders';

export function PlanDialog({ order, onClose }: OrderDialogProps) {
  const form = useEditForm(updateWorkOrder, order, order.title);
  return (
    <FormDialog form={form} title="Who and when" onClose={onClose}>
      <PlanFields form={form} />
      {isInInbox(order) && <Hint>With an assignee or a due date, it leaves the requests.</Hint>}
    </FormDialog>
  );
}

export function CancelDialog({ order, onClose }: OrderDialogProps) {
  const { commands } = useSession();
  const { id, title, program_id } = order;
  const [action] = useState(isInInbox(order) ? 'Decline request' : 'Cancel work order');
  const nextWeek = addDays(useToday(), 7);
  const blank = { id, reason: '', defer_until: program_id && nextWeek };
  const form = useCommandForm(cancelWorkOrder, blank, (input) =>
    commands.submit(cancelWorkOrder, input, `${action}: ${title}`),
  );
  return (
    <FormDialog form={form} title={action} saveLabel={action} onClose={onClose}>
      <TextField form={form} name="reason" label="Reason" multiline />
      {program_id !== null && (
        <DateField
          form={form}
          name="defer_until"
          label="Defer until"
          hint="The program makes a new order on this day. Meanwhile the work still counts as overdue."
        />
      )}
    </FormDialog>
  );
}
