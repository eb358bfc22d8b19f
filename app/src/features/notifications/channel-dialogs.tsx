import { severityNames } from '@icm/domain/alerts/alert';
import type { Channel, ChannelKind } from '@icm/domain/notifications/channel';
import { createChannel, deleteChannel, updateChannel } from '@icm/domain/notifications/commands';
import { useWatch } from 'react-hook-form';
import { DeleteButton } from '../../forms/delete-button';
import { CheckField, ChoiceField, TextField } from '../../forms/fields';
import { FormDialog } from '../../forms/form-screen';
import { useCommandForm, useEditForm } from '../../forms/use-command-form';
import { useSession } from '../../session/context';
import { optionsFrom } from '../../ui/segmented';
import { CheckListField } from './check-list';

export const kindNames: Record<ChannelKind, string> = { email: 'E-mail', webhook: 'Webhook' };

const addressFields = {
  email: { inputMode: 'email', placeholder: 'on-call@example.com' },
  webhook: {
    inputMode: 'url',
    placeholder: 'https://pager.example.com/alerts',
    hint: 'Each notice is posted here as JSON, signed as Standard Webhooks describes.',
  },
} as const;

const categoriesField = {
  name: 'categories',
  label: 'Alerts to send',
  hint: 'With none ticked, it is told only by an escalation step.',
  options: optionsFrom(severityNames),
} as const;

export function NewChannelDialog({
  onSecret,
  onClose,
}: {
  onSecret: (secret: string) => void;
  onClose: () => void;
}) {
  const { api, sync } = useSession();
  // Not queued: the outbox would keep a webhook's whole address, and its secret comes only once.
  const form = useCommandForm(
    createChannel,
    { name: '', kind: 'email', address: '', categories: ['alarm'] },
    async (input) => {
      const { secret } = await api.call(createChannel, input);
      if (secret) onSecret(secret);
      await sync.pull();
    },
  );
  const kind = useWatch({ control: form.control, name: 'kind' });
  return (
    <FormDialog form={form} title="New channel" onClose={onClose}>
      <ChoiceField form={form} name="kind" label="Kind" options={optionsFrom(kindNames)} />
      <TextField form={form} name="name" label="Name" placeholder="On-call engineer" />
      <TextField
        form={form}
        name="address"
        label="Address"
        autoCapitalize="none"
        autoCorrect={false}
        {...addressFields[kind]}
      />
      <CheckListField form={form} {...categoriesField} />
    </FormDialog>
  );
}

export function EditChannelDialog({ channel, onClose }: { channel: Channel; onClose: () => void }) {
  const { id, name, address } = channel;
  const form = useEditForm(updateChannel, channel, name);
  return (
    <FormDialog form={form} title="Edit channel" onClose={onClose}>
      <TextField
        form={form}
        name="name"
        label="Name"
        hint={`It sends to ${address}. For another address, add a channel.`}
      />
      <CheckField form={form} name="enabled" label="Turned on" />
      <CheckListField form={form} {...categoriesField} />
      <DeleteButton
        command={deleteChannel}
        id={id}
        name={name}
        consequence="It is told of nothing more, and deliveries that wait for it are dropped."
        onDeleted={onClose}
      />
    </FormDialog>
  );
}
