import { severityNames } from '@icm/domain/alerts/alert';
import { channels, type Channel } from '@icm/domain/notifications/channel';
import { sendTestNotice } from '@icm/domain/notifications/commands';
import { isUsable, type Reach } from '@icm/domain/notifications/delivery';
import { counted } from '@icm/domain/text/count';
import { byName } from '@icm/domain/text/search';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Webhook from 'lucide-react-native/icons/webhook';
import { useState } from 'react';
import { Copyable } from '../../forms/copyable';
import { useSession } from '../../session/context';
import { useRecords } from '../../store/hooks';
import { Button, IconButton } from '../../ui/button';
import { Card, RowCard, Section } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Inline } from '../../ui/layout';
import { Row } from '../../ui/row';
import { EditChannelDialog, NewChannelDialog } from './channel-dialogs';

function TestButton({ channel }: { channel?: Channel }) {
  const { api, platform } = useSession();
  async function send() {
    await api.call(sendTestNotice, { channel_id: channel?.id });
    if (channel) platform.toast({ title: 'Test queued', message: 'See the delivery log.' });
  }
  const label = `Test ${channel?.name ?? 'my devices'}`;
  return <Button kind="quiet" label="Test" aria-label={label} onPress={send} />;
}

function describePush(reach: Reach | undefined) {
  if (!reach) return undefined;
  if (!reach.has_push) return 'Only while it is open. The host has not turned on push.';
  if (reach.phones === 0) return 'Only while it is open. No phone has registered for push.';
  return `While it is open, and by push to ${counted(reach.phones, 'phone')}`;
}

function describeChannel(channel: Channel, reach: Reach | undefined) {
  if (!channel.enabled) return 'Turned off';
  if (reach && !isUsable(channel, reach)) return 'Not sent: the host has set up no mail server';
  return channel.categories.map((taken) => severityNames[taken]).join(', ') || 'Escalation only';
}

export function ChannelsSection({ reach }: { reach: Reach | undefined }) {
  const listed = [...useRecords(channels)].sort(byName);
  const [open, setOpen] = useState<Channel | 'new'>();
  const [secret, setSecret] = useState<string | null>(null);
  const close = () => setOpen(undefined);

  return (
    <Section
      title="Channels"
      action={
        <Button kind="quiet" label="Add channel" icon={Plus} onPress={() => setOpen('new')} />
      }
    >
      {secret !== null && (
        <Card>
          <Copyable
            label="Signing secret"
            text={secret}
            hint="Give it to the webhook's receiver now. It cannot be shown again."
          />
        </Card>
      )}
      <RowCard>
        <Row
          leading={<Icon shape={Smartphone} />}
          title="The app"
          subtitle={describePush(reach)}
          trailing={<TestButton />}
        />
        {listed.map((channel) => (
          <Row
            key={channel.id}
            leading={<Icon shape={channel.kind === 'email' ? Mail : Webhook} />}
            title={channel.name}
            subtitle={[channel.address, describeChannel(channel, reach)]}
            trailing={
              <Inline gap="none">
                <IconButton
                  label={`Edit ${channel.name}`}
                  icon={Pencil}
                  onPress={() => setOpen(channel)}
                />
                <TestButton channel={channel} />
              </Inline>
            }
          />
        ))}
      </RowCard>
      {open === 'new' && <NewChannelDialog onSecret={setSecret} onClose={close} />}
      {typeof open === 'object' && <EditChannelDialog channel={open} onClose={close} />}
    </Section>
  );
}
