import { createGatewaySecret, revokeGatewaySecret } from '@icm/domain/gateway-secrets/commands';
import { gatewaySecrets, type GatewaySecret } from '@icm/domain/gateway-secrets/gateway-secret';
import { byName } from '@icm/domain/text/search';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Copyable } from '../../forms/copyable';
import { TextField } from '../../forms/fields';
import { FormDialog } from '../../forms/form-screen';
import { useCommandForm } from '../../forms/use-command-form';
import { Screen } from '../../navigation/screen';
import { useSession } from '../../session/context';
import { useSiteTime } from '../../session/hooks';
import { useRecords } from '../../store/hooks';
import { Button } from '../../ui/button';
import { Card, RowCard, Section } from '../../ui/card';
import { useConfirm } from '../../ui/confirm';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/row';
import { Hint } from '../../ui/text';
import { gatewaysSlot } from './slots';

function NewSecretDialog({
  onCreated,
  onClose,
}: {
  onCreated: (secret: string | null) => void;
  onClose: () => void;
}) {
  const { api } = useSession();
  const form = useCommandForm(createGatewaySecret, { name: '' }, async (input) => {
    onCreated((await api.call(createGatewaySecret, input)).secret);
  });
  return (
    <FormDialog form={form} title="New gateway secret" saveLabel="Create secret" onClose={onClose}>
      <TextField form={form} name="name" label="Name" placeholder="Pump house gateway" />
    </FormDialog>
  );
}

function SecretRow({ secret: { id, name, created_at } }: { secret: GatewaySecret }) {
  const [{ api, sync }, confirm] = [useSession(), useConfirm()];

  // Not queued: an administrator has to know that the secret has stopped working.
  async function revoke() {
    const message =
      'Any gateway that still uses it is refused at once, and its sensors will go stale.';
    if (
      !(await confirm({
        title: `Revoke ${name}?`,
        message,
        confirmLabel: 'Revoke',
        isDestructive: true,
      }))
    )
      return;
    await api.call(revokeGatewaySecret, { id });
    await sync.pull();
  }

  const button = (
    <Button kind="danger" label="Revoke" aria-label={`Revoke ${name}`} onPress={revoke} />
  );
  return (
    <Row title={name} subtitle={`Created ${useSiteTime()(created_at, 'date')}`} trailing={button} />
  );
}

export function SecretsScreen() {
  const { api } = useSession();
  const secrets = [...useRecords(gatewaySecrets)].sort(byName);
  const [isCreating, setCreating] = useState(false);
  const [fresh, setFresh] = useState<string | null>(null);

  return (
    <Screen
      narrow
      actions={
        <Button kind="primary" label="New secret" icon={Plus} onPress={() => setCreating(true)} />
      }
    >
      <Card>
        {fresh !== null && (
          <Copyable label="Secret" text={fresh} hint="Copy it now. It cannot be shown again." />
        )}
        <Copyable
          label="Address"
          text={`${api.server}/ingest`}
          hint="A gateway posts readings here, with a secret as its bearer token."
        />
      </Card>
      <Section title="Secrets">
        <RowCard>
          {secrets.map((secret) => (
            <SecretRow key={secret.id} secret={secret} />
          ))}
          {secrets.length === 0 && (
            <EmptyState icon={KeyRound} title="No secrets yet." hint="Make one for each gateway." />
          )}
        </RowCard>
        {secrets.length > 0 && (
          <Hint>
            To change a secret with no gap, make a new one, move the gateway to it, then revoke the
            old one.
          </Hint>
        )}
      </Section>
      <gatewaysSlot.Fills />
      {isCreating && <NewSecretDialog onCreated={setFresh} onClose={() => setCreating(false)} />}
    </Screen>
  );
}
