import {
  createEscalationStep,
  deleteEscalationStep,
  escalationSteps,
  reminderAfterMin,
  updateEscalationStep,
  type EscalationStep,
} from '@icm/domain/alert-notices/escalation';
import { channels } from '@icm/domain/notifications/channel';
import { byName } from '@icm/domain/text/search';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { DeleteButton } from '../../forms/delete-button';
import { NumberField } from '../../forms/fields';
import { FormDialog } from '../../forms/form-screen';
import { useRecordForm } from '../../forms/use-command-form';
import { useRecords } from '../../store/hooks';
import { Button } from '../../ui/button';
import { RowCard, Section } from '../../ui/card';
import { Row } from '../../ui/row';
import { Hint } from '../../ui/text';
import { useActiveUsers } from '../users/people';
import { CheckListField } from './check-list';

const after = (minutes: number) => `After ${minutes} min`;
const everyoneAgain = 'Everyone is told again';

function useRecipients() {
  return {
    people: useActiveUsers().map(({ id, display_name }) => ({ value: id, label: display_name })),
    outlets: useRecords(channels)
      .filter(({ enabled }) => enabled)
      .sort(byName)
      .map(({ id, name }) => ({ value: id, label: name })),
  };
}

function StepDialog({ step, onClose }: { step?: EscalationStep; onClose: () => void }) {
  const { people, outlets } = useRecipients();
  const form = useRecordForm({
    create: createEscalationStep,
    update: updateEscalationStep,
    record: step,
    blank: { after_min: 2 * reminderAfterMin, user_ids: [], channel_ids: [] },
    nameOf: ({ after_min }) => after(after_min),
  });
  return (
    <FormDialog form={form} title="Escalation step" onClose={onClose}>
      <NumberField form={form} name="after_min" label="Minutes unacknowledged" />
      <Hint>
        Those you tick are told even if they have turned alarms off. With nothing ticked, everyone
        is.
      </Hint>
      {outlets.length > 0 && (
        <CheckListField form={form} name="channel_ids" label="Channels" options={outlets} />
      )}
      <CheckListField form={form} name="user_ids" label="People" options={people} />
      {step && (
        <DeleteButton
          command={deleteEscalationStep}
          id={step.id}
          name={`the step at ${step.after_min} min`}
          consequence="An open alarm is no longer escalated at that time."
          onDeleted={onClose}
        />
      )}
    </FormDialog>
  );
}

export function EscalationSection() {
  const steps = [...useRecords(escalationSteps)].sort((a, b) => a.after_min - b.after_min);
  const { people, outlets } = useRecipients();
  const [open, setOpen] = useState<{ step?: EscalationStep }>();
  const namesIn = ({ user_ids, channel_ids }: EscalationStep) =>
    [...people, ...outlets]
      .filter(({ value }) => user_ids.includes(value) || channel_ids.includes(value))
      .map(({ label }) => label)
      .join(', ');

  return (
    <Section
      title="Unacknowledged alarms"
      action={<Button kind="quiet" label="Add step" icon={Plus} onPress={() => setOpen({})} />}
    >
      <RowCard>
        <Row title={after(reminderAfterMin)} subtitle={everyoneAgain} />
        {steps.map((step) => (
          <Row
            key={step.id}
            title={after(step.after_min)}
            subtitle={namesIn(step) || everyoneAgain}
            onPress={() => setOpen({ step })}
          />
        ))}
      </RowCard>
      {open && <StepDialog step={open.step} onClose={() => setOpen(undefined)} />}
    </Section>
  );
}
