import { toInstant } from '@icm/domain/time/durations';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useSession } from '../../session/context';
import { useStoreValue } from '../../store/hooks';
import { Button } from '../../ui/button';
import { Card, Section } from '../../ui/card';
import { CheckBox } from '../../ui/inputs/check-box';
import { selectHasSound, soundShelf } from './inbox';
import { PermissionBanner } from './permission-banner';

export function DeviceCard() {
  const { platform, shelves } = useSession();
  const { announce, openSettings } = platform.notifications;
  const hasSound = useStoreValue(selectHasSound);

  const tryAlarm = () =>
    announce(
      {
        id: platform.randomId(),
        category: 'alarm',
        title: 'This is how an alarm arrives',
        body: 'Nothing is wrong.',
        data: {},
        created_at: toInstant(platform.clock.now()),
      },
      hasSound,
    );

  return (
    <Section title="Notifications on this device">
      <PermissionBanner />
      <Card gap="sm">
        {openSettings ? (
          <Button label="Sound and vibration settings" onPress={openSettings} />
        ) : (
          <CheckBox
            label="Play a sound"
            hint="After a reload, the browser may stay silent until the page is clicked."
            value={hasSound}
            onChange={(isOn) => shelves.save(soundShelf, { isOn })}
          />
        )}
        <Button label="Try an alarm" icon={Volume2} onPress={tryAlarm} />
      </Card>
    </Section>
  );
}
