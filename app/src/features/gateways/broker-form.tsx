import type { InputOf } from '@icm/domain/api/endpoint';
import { brokers, formatNames, type Broker } from '@icm/domain/gateways/broker';
import { createBroker, deleteBroker, updateBroker } from '@icm/domain/gateways/commands';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { DeleteButton } from '../../forms/delete-button';
import { editorFor } from '../../forms/editor';
import { CheckField, PickerField, TextField } from '../../forms/fields';
import { FormScreen } from '../../forms/form-screen';
import { useCommandForm, type CommandForm } from '../../forms/use-command-form';
import { useGo } from '../../navigation/go';
import { useSession } from '../../session/context';
import { Card, Section } from '../../ui/card';
import { secret, verbatim } from '../../ui/inputs/text-box';
import { Columns } from '../../ui/layout';

const formatOptions = Object.entries(formatNames).map(([value, label]) => ({ value, label }));

const usualTopics: Record<Broker['format'], string> = {
  things_stack: 'v3/my-application@ttn/devices/+/up',
  chirpstack: 'application/+/device/+/event/+',
  standard: 'plant/readings/#',
  json: 'plant/sensors/#',
};

const paths = [
  { name: 'device_path', label: 'Path to the device ID', hint: 'Blank uses the topic.' },
  { name: 'time_path', label: 'Path to the time', hint: 'Blank uses the time of arrival.' },
  { name: 'battery_path', label: 'Path to the battery (%)' },
  { name: 'signal_path', label: 'Path to the signal (dBm)' },
] as const;

function MessageFields({ form }: { form: CommandForm<InputOf<typeof createBroker>> }) {
  const format = useWatch({ control: form.control, name: 'format' });
  const hint = `Such as ${usualTopics[format]}`;
  return (
    <Card gap="lg">
      <PickerField form={form} name="format" label="Format" options={formatOptions} />
      <TextField form={form} name="topic" label="Topic" hint={hint} {...verbatim} />
      {format === 'json' && (
        <Columns minWidth={240} gap="lg">
          {paths.map((path) => (
            <TextField key={path.name} form={form} {...path} {...verbatim} />
          ))}
        </Columns>
      )}
    </Card>
  );
}

const blank = {
  name: '',
  url: '',
  username: '',
  password: '',
  topic: '',
  format: 'chirpstack',
  enabled: true,
} as const;

function BrokerForm({ record }: { record?: Broker }) {
  const [{ api, sync, platform }, go] = [useSession(), useGo()];
  const [id] = useState(() => platform.randomId());
  // Not queued, so that the password is never written to this device.
  const form = useCommandForm(createBroker, { id, ...blank, ...record }, async (typed) => {
    const input = { ...typed, password: typed.password || undefined };
    if (record) await api.call(updateBroker, { ...input, id: record.id });
    else await api.call(createBroker, input);
    await sync.pull();
  });
  const usesTls = useWatch({ control: form.control, name: 'url' }).trim().startsWith('mqtts');

  return (
    <FormScreen form={form} title={record ? 'Edit broker' : 'Add broker'}>
      <Card gap="lg">
        <TextField form={form} name="name" label="Name" placeholder="Plant broker" />
        <TextField
          form={form}
          name="url"
          label="Address"
          placeholder="mqtts://broker.example.com:8883"
          hint="With mqtt:// in place of mqtts://, the password and readings travel unencrypted."
          inputMode="url"
          {...verbatim}
        />
        <Columns minWidth={240} gap="lg">
          <TextField
            form={form}
            name="username"
            label="User name"
            autoComplete="off"
            {...verbatim}
          />
          <TextField
            form={form}
            name="password"
            label="Password"
            hint={record?.has_password ? 'Leave it blank to keep the saved one.' : undefined}
            autoComplete="new-password"
            {...secret}
          />
        </Columns>
        {usesTls && (
          <TextField
            form={form}
            name="ca_certificate"
            label="CA certificate"
            placeholder="-----BEGIN CERTIFICATE-----"
            hint="Only if the plant's own authority signed the broker's certificate."
            multiline
            {...verbatim}
          />
        )}
        {record && <CheckField form={form} name="enabled" label="Connect to this broker" />}
      </Card>
      <Section title="Messages">
        <MessageFields form={form} />
      </Section>
      {record && (
        <DeleteButton
          command={deleteBroker}
          id={record.id}
          name={record.name}
          consequence="Its messages will no longer be read, and their sensors will go stale."
          onDeleted={() => go.back()}
        />
      )}
    </FormScreen>
  );
}

export const BrokerEditor = editorFor(brokers, BrokerForm);
