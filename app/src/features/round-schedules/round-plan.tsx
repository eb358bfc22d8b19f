import { cancelRound, moveRound } from '@icm/domain/rounds/commands';
import { rounds, type Round } from '@icm/domain/rounds/round';
import { routes } from '@icm/domain/routes/route';
import Ban from 'lucide-react-native/icons/ban';
import { useState } from 'react';
import { editorFor } from '../../forms/editor';
import { DateTimeField, TextField } from '../../forms/fields';
import { FormDialog, FormScreen } from '../../forms/form-screen';
import { useCommandForm, useEditForm } from '../../forms/use-command-form';
import { addresses } from '../../navigation/addresses';
import { useGo } from '../../navigation/go';
import { useSession } from '../../session/context';
import { useRecord } from '../../store/hooks';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Hint } from '../../ui/text';
import { PersonField } from '../users/people';
import { unassigned } from './words';

function CancelDialog({ id, name, onClose }: { id: string; name: string; onClose: () => void }) {
  const { commands } = useSession();
  const form = useCommandForm(cancelRound, { id, reason: '' }, (input) =>
    commands.submit(cancelRound, input, `Cancel round: ${name}`),
  );
  return (
    <FormDialog form={form} title="Cancel this round?" saveLabel="Cancel round" onClose={onClose}>
      <TextField
        form={form}
        name="reason"
        label="Reason"
        hint="If an operator has already walked it, their answers are still accepted."
      />
    </FormDialog>
  );
}

function RoundPlan({ round }: { round: Round }) {
  const go = useGo();
  const name = useRecord(routes, round.route_id)?.name ?? '';
  const form = useEditForm(moveRound, round, name);
  const [isCancelling, setCancelling] = useState(false);
  const leave = () => go.back(addresses.round(round.id));

  function closeDialog() {
    setCancelling(false);
    if (round.status === 'cancelled') leave();
  }

  return (
    <FormScreen form={form} title="Move or reassign" eyebrow={name} onSaved={leave}>
      <Card gap="lg">
        <DateTimeField form={form} name="due_at" label="Due" />
        <PersonField form={form} name="assignee_id" label="Assigned to" noneLabel={unassigned} />
        <Hint>Only this round changes, and later edits to its schedule will pass it by.</Hint>
      </Card>
      <Button kind="danger" label="Cancel round" icon={Ban} onPress={() => setCancelling(true)} />
      {isCancelling && <CancelDialog id={round.id} name={name} onClose={closeDialog} />}
    </FormScreen>
  );
}

export const RoundPlanScreen = editorFor(
  rounds,
  ({ record }) => record && <RoundPlan round={record} />,
);
