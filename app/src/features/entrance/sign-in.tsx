import { counted } from '@icm/domain/text/count';
import Gauge from 'lucide-react-native/icons/gauge';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { usePlatform } from '../../session/context';
import { useDeviceState } from '../../session/hooks';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Stack } from '../../ui/layout';
import { PlainPage } from '../../ui/plain-page';
import { Heading, Text } from '../../ui/text';
import { readInviteLink, type InviteLink } from '../invites/invite-link';
import { ScanDialog } from '../scanning/scan-dialog';
import { CredentialsForm } from './credentials-form';
import { OthersOnDevice } from './switch-person';

function SessionEnded() {
  const { ended } = useDeviceState();
  if (!ended) return null;
  const kept =
    ended.unsent > 0 ? ` This device has kept your ${counted(ended.unsent, 'unsent item')}.` : '';
  return (
    <Banner
      tone="warning"
      message={`You have been signed out, so alerts will not show. Sign in again.${kept}`}
    />
  );
}

export function SignIn({
  invite,
  onInvite,
}: {
  invite?: InviteLink;
  onInvite: (invite: InviteLink) => void;
}) {
  const { ownServer } = usePlatform();
  const [step, setStep] = useState<'welcome' | 'scan' | 'sign-in' | 'sign-up'>(
    invite ? 'sign-up' : 'welcome',
  );

  function takeInvite(text: string) {
    const link = readInviteLink(text);
    return link ? onInvite(link) : 'That is not an invite.';
  }

  if (step === 'sign-in' || step === 'sign-up') {
    const isNew = step === 'sign-up';
    return (
      <PlainPage>
        <Heading level={1} variant="title">
          {isNew ? 'Create an account' : 'Sign in'}
        </Heading>
        <CredentialsForm key={step} isNew={isNew} knownServer={invite?.server} />
        <Button
          kind="quiet"
          label={isNew ? 'I already have an account' : 'Create an account'}
          onPress={() => setStep(isNew ? 'sign-in' : 'sign-up')}
        />
      </PlainPage>
    );
  }

  return (
    <PlainPage>
      <Stack align="center" pad="lg">
        <Icon shape={Gauge} color="ink" size={56} />
        <Heading level={1} variant="title" align="center">
          Condition Monitoring
        </Heading>
        <Text color="muted" align="center">
          Rounds, sensors and maintenance for your plant, with or without a signal.
        </Text>
      </Stack>
      <SessionEnded />
      <OthersOnDevice />
      <Button kind="primary" large label="Sign in" onPress={() => setStep('sign-in')} />
      {!ownServer && (
        <Button label="Scan an invite" icon={ScanLine} onPress={() => setStep('scan')} />
      )}
      {step === 'scan' && (
        <ScanDialog
          title="Scan an invite"
          label="Invite link"
          submitLabel="Use invite"
          onCode={takeInvite}
          onClose={() => setStep('welcome')}
        />
      )}
    </PlainPage>
  );
}
