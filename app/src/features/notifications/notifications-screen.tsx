import { channels } from '@icm/domain/notifications/channel';
import { getReach } from '@icm/domain/notifications/commands';
import { second } from '@icm/domain/time/durations';
import { users } from '@icm/domain/users/user';
import { Screen } from '../../navigation/screen';
import { useServerData } from '../../session/server-data';
import { usePolling } from '../../session/use-polling';
import { Banner } from '../../ui/banner';
import { Columns, Stack } from '../../ui/layout';
import { ChannelsSection } from './channels-section';
import { RecentDeliveries } from './delivery-log';
import { EscalationSection } from './escalation-section';

export function NotificationsScreen() {
  const query = useServerData(getReach, {}, { follows: [channels, users] });
  usePolling(query, 15 * second);
  const reach = query.data;

  return (
    <Screen title="Settings">
      {reach?.reaches_locked_phones === false && (
        <Banner
          tone="warning"
          message="No channel can reach a locked phone, so an alarm is seen only where the app is open. Add or mend a channel that takes alarms, or ask the server's host to turn on push."
        />
      )}
      <Columns minWidth={420} gap="lg">
        <Stack gap="lg">
          <ChannelsSection reach={reach} />
          <EscalationSection />
        </Stack>
        <RecentDeliveries />
      </Columns>
    </Screen>
  );
}
