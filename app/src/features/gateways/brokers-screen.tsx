import { brokers, formatNames, type Broker } from '@icm/domain/gateways/broker';
import type { SourceActivity } from '@icm/domain/gateways/heard';
import { byName } from '@icm/domain/text/search';
import { formatAge } from '@icm/domain/time/durations';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Network from 'lucide-react-native/icons/network';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import PowerOff from 'lucide-react-native/icons/power-off';
import Unplug from 'lucide-react-native/icons/unplug';
import { useGo } from '../../navigation/go';
import { Screen } from '../../navigation/screen';
import { useNow, useSiteTime } from '../../session/hooks';
import { useRecords } from '../../store/hooks';
import { Badge, type BadgeProps } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { Button, IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Facts } from '../../ui/facts';
import { Inline, Stack } from '../../ui/layout';
import { Heading, Hint } from '../../ui/text';
import { UnusableNote, useActivityOf } from './activity';

const stateBadges: Record<Broker['state'], BadgeProps> = {
  off: { label: 'Off', icon: PowerOff },
  connecting: { label: 'Connecting', icon: Hourglass },
  connected: { label: 'Connected', icon: Check },
  failed: { label: 'Not connected', tone: 'alarm', icon: Unplug },
};

function BrokerCard({ broker, activity }: { broker: Broker; activity?: SourceActivity }) {
  const [go, siteTime, now] = [useGo(), useSiteTime(), useNow()];
  const badge = stateBadges[broker.state];
  return (
    <Card>
      <Inline align="flex-start">
        <Stack grow gap="xs">
          <Inline wrap>
            <Heading>{broker.name}</Heading>
            <Badge {...badge} />
          </Inline>
          <Hint>{broker.url}</Hint>
        </Stack>
        <IconButton
          label={`Edit ${broker.name}`}
          icon={Pencil}
          onPress={() => go.to(`/brokers/edit?id=${broker.id}`)}
        />
      </Inline>
      {broker.error !== null && (
        <Banner tone="alarm" message={`${broker.error} The server keeps trying.`} />
      )}
      <UnusableNote name={broker.name} activity={activity} />
      <Facts
        facts={[
          [`${badge.label} since`, siteTime(broker.state_since)],
          ['Last message', activity && formatAge(activity.heard_at, now)],
          ['Format', formatNames[broker.format]],
          ['Topic', broker.topic],
          ['Client ID', broker.client_id],
        ]}
      />
    </Card>
  );
}

export function BrokersScreen() {
  const [go, activityOf] = [useGo(), useActivityOf()];
  const all = [...useRecords(brokers)].sort(byName);
  const add = (
    <Button kind="primary" label="Add broker" icon={Plus} onPress={() => go.to('/brokers/edit')} />
  );
  return (
    <Screen narrow actions={add}>
      {all.map((broker) => (
        <BrokerCard key={broker.id} broker={broker} activity={activityOf(broker.id)} />
      ))}
      {all.length === 0 ? (
        <Card>
          <EmptyState
            icon={Network}
            title="No brokers yet."
            hint="If your gateways publish to an MQTT broker, add it and the server will subscribe."
          />
        </Card>
      ) : (
        <Hint>
          Messages wait for the server only if they are published at QoS 1. In Mosquitto, also set
          max_queued_messages to 0, or it keeps just 1,000.
        </Hint>
      )}
    </Screen>
  );
}
