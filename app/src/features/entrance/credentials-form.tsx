import { createAccount, signIn } from '@icm/domain/accounts/commands';
import { useState } from 'react';
import { TextField } from '../../forms/fields';
import { FormError } from '../../forms/form-error';
import { useCommandForm } from '../../forms/use-command-form';
import { useDevice } from '../../session/context';
import { useDeviceState } from '../../session/hooks';
import { Api } from '../../sync/api';
import { Button } from '../../ui/button';
import { TextBox, verbatim } from '../../ui/inputs/text-box';
import { pinOf } from './pins';

function serverAt(typed: string) {
  const address = typed.trim().replace(/\/+$/, '');
  if (!address) throw new Error("Enter the server's address.");
  const scheme = /^https?:\/\//i;
  return scheme.test(address)
    ? address.replace(scheme, (typedScheme) => typedScheme.toLowerCase())
    : `https://${address}`;
}

interface Props {
  isNew?: boolean;
  knownServer?: string;
  username?: string;
}

export function CredentialsForm({ isNew, knownServer, username }: Props) {
  const device = useDevice();
  const { ownServer } = device.platform;
  const { lastServer, ended } = useDeviceState();
  const [typedServer, setTypedServer] = useState(knownServer ?? lastServer ?? '');

  const command = isNew ? createAccount : signIn;
  const blank = {
    display_name: '',
    username: isNew ? '' : (username ?? ended?.username ?? ''),
    password: '',
  };
  const form = useCommandForm(command, blank, async (input) => {
    const api = new Api(ownServer ?? serverAt(typedServer), device.platform);
    const signedIn = await api.call(command, input);
    await pinOf(device.platform.secrets, signedIn.user.id).unlock();
    await device.signedIn(api.server, signedIn);
  });

  return (
    <>
      {!ownServer && (
        <TextBox
          label="Server address"
          hint="Your administrator has it."
          inputMode="url"
          value={typedServer}
          onChange={setTypedServer}
          {...verbatim}
        />
      )}
      {isNew && <TextField form={form} name="display_name" label="Your name" autoComplete="name" />}
      <TextField
        form={form}
        name="username"
        label="User name"
        autoComplete="username"
        {...verbatim}
      />
      <TextField
        form={form}
        name="password"
        label="Password"
        hint={isNew ? 'At least 8 characters.' : undefined}
        secureTextEntry
        autoComplete={isNew ? 'new-password' : 'current-password'}
        onSubmitEditing={() => void form.submit()}
        {...verbatim}
      />
      <FormError form={form} />
      <Button kind="primary" label={isNew ? 'Create account' : 'Sign in'} onPress={form.submit} />
    </>
  );
}
