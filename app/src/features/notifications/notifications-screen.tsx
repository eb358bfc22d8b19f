import { channels } from '@icm/domain/notifications/channel';
import { getReach } from '@icm/domain/notifications/commands';
import { repeat } from '@icm/domain/time/clock';
import { second } from '@icm/domain/time/durations';
import { users } from '@icm/domain/users/user';
import { useEffect } from 'react';
import { Screen } from '../../navigation/screen';
import { usePlatform } from '../../session/context';
import { useServerData } from '../../session/server-data';
import { Banner } from '../../ui/banner';
import { Columns, Stack } from '../../ui/layout';
import { ChannelsSection } from './channels-section';
import { RecentDeliveries } from './delivery-log';
import { EscalationSection } from './escalation-section';

export function NotificationsScreen() {
  const { clock } = usePlatform();
  const { data: reach, refetch } = useServerData(getReach, {}, { follows: [channels, users] });
  // Phones register, and deliveries fail, without a word in the change feed.
  useEffect(() => repeat(clock, 15 * second, () => void refetch()), [clock, refetch]);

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
