import { getMe } from '@icm/domain/accounts/commands';
import { redeemInvite } from '@icm/domain/invites/commands';
import { alreadyInSite } from '@icm/domain/problems/accounts';
import { Problem } from '@icm/domain/problems/problem';
import { createSite } from '@icm/domain/sites/commands';
import { useState } from 'react';
import { TextField } from '../../forms/fields';
import { FormError } from '../../forms/form-error';
import { useCommandForm } from '../../forms/use-command-form';
import { useDevice, useSession } from '../../session/context';
import { Button } from '../../ui/button';
import { PlainPage } from '../../ui/plain-page';
import { Heading, Text } from '../../ui/text';
import { deviceTimezone, TimezoneField } from '../sites/timezone-field';

function useEnterSite() {
  const [device, session] = [useDevice(), useSession()];
  return async (joining: Promise<unknown>) => {
    await joining.catch((error: unknown) => {
      // An earlier try got through, though its reply did not.
      if (!(error instanceof Problem && error.code === alreadyInSite().code)) throw error;
    });
    await device.joinedSite(session, await session.api.call(getMe, {}));
  };
}

function NewSiteForm() {
  const [{ api }, enter] = [useSession(), useEnterSite()];
  const form = useCommandForm(createSite, { name: '', timezone: deviceTimezone }, (input) =>
    enter(api.call(createSite, input)),
  );
  return (
    <>
      <TextField form={form} name="name" label="Site name" placeholder="Riverside Water Works" />
      <TimezoneField form={form} name="timezone" label="Time zone" />
      <FormError form={form} />
      <Button kind="primary" label="Create site" onPress={form.submit} />
    </>
  );
}

function InviteForm({ code = '' }) {
  const [{ api }, enter] = [useSession(), useEnterSite()];
  const form = useCommandForm(redeemInvite, { code }, (input) =>
    enter(api.call(redeemInvite, input)),
  );
  return (
    <>
      <TextField
        form={form}
        name="code"
        label="Invite code"
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={() => void form.submit()}
      />
      <FormError form={form} />
      <Button kind="primary" label="Join site" onPress={form.submit} />
    </>
  );
}

export function JoinSite({ code }: { code?: string }) {
  const [device, session] = [useDevice(), useSession()];
  const [choice, setChoice] = useState<'create' | 'join' | null>(code ? 'join' : null);
  const titles = { create: 'Create a site', join: 'Join a site' };

  return (
    <PlainPage>
      <Heading level={1} variant="title">
        {choice ? titles[choice] : `Welcome, ${session.account.display_name}`}
      </Heading>
      {choice === 'create' && <NewSiteForm />}
      {choice === 'join' && <InviteForm code={code} />}
      {choice ? (
        <Button kind="quiet" label="Back" onPress={() => setChoice(null)} />
      ) : (
        <>
          <Text color="muted">
            Start a new site as its administrator, or join your colleagues with a code from theirs.
          </Text>
          <Button kind="primary" label="Create site" onPress={() => setChoice('create')} />
          <Button label="Enter an invite code" onPress={() => setChoice('join')} />
          <Button kind="quiet" label="Sign out" onPress={() => device.signOut(session)} />
        </>
      )}
    </PlainPage>
  );
}
