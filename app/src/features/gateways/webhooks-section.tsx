import { gatewaySecrets } from '@icm/domain/gateway-secrets/gateway-secret';
import { chirpStackWebhook, thingsStackWebhook } from '@icm/domain/gateways/webhooks';
import { Copyable } from '../../forms/copyable';
import { useSession } from '../../session/context';
import { useRecords } from '../../store/hooks';
import { Card, Section } from '../../ui/card';
import { UnusableNote, useActivityOf } from './activity';

export function WebhooksSection() {
  const [{ api }, activityOf] = [useSession(), useActivityOf()];
  return (
    <Section title="LoRaWAN webhooks">
      {useRecords(gatewaySecrets).map(({ id, name }) => (
        <UnusableNote key={id} name={name} activity={activityOf(id)} />
      ))}
      <Card gap="lg">
        <Copyable
          label="The Things Stack"
          text={api.server + thingsStackWebhook.path}
          hint="Add a custom JSON webhook for uplink messages, with a secret as the password of its basic authentication."
        />
        <Copyable
          label="ChirpStack"
          text={api.server + chirpStackWebhook.path}
          hint="Add an HTTP integration with JSON encoding. Give it an Authorization header of “Bearer”, a space and a secret."
        />
      </Card>
    </Section>
  );
}
