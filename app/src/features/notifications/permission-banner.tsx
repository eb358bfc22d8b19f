import { useSyncExternalStore } from 'react';
import { useSession } from '../../session/context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { registrationOf } from './registration';

const consequence = 'Notifications are off, so alerts are shown in the app only.';

/** Draws nothing while notifications are allowed. */
export function PermissionBanner() {
  const session = useSession();
  const registration = registrationOf(session);
  const { subscribe, get } = registration.permission;
  const permission = useSyncExternalStore(subscribe, get);
  if (permission === null || permission === 'granted') return null;

  const turnOn =
    permission === 'unasked' ? registration.ask : session.platform.notifications.openSettings;
  if (!turnOn) return <Banner message={`${consequence} Allow them in the browser's settings.`} />;
  return (
    <Banner message={consequence}>
      <Button label="Turn on" aria-label="Turn on notifications" onPress={turnOn} />
    </Banner>
  );
}
