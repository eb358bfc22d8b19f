import { useEffect, useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { SessionProvider, useDevice, useSession } from '../../session/context';
import { useDeviceState } from '../../session/hooks';
import { useStoreValue } from '../../store/hooks';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { PlainPage } from '../../ui/plain-page';
import { Loading } from '../../ui/progress';
import { readInviteLink, type InviteLink } from '../invites/invite-link';
import { JoinSite } from './join-site';
import { SignIn } from './sign-in';

/** Holds the app back until the device has the site, so that a half-empty plant is never shown. */
function OnceDownloaded({ children }: { children: ReactNode }) {
  const [device, session] = [useDevice(), useSession()];
  const isComplete = useStoreValue(({ cache }) => Boolean(cache.position?.version));
  const isStuck = useStoreValue(
    ({ status }) => status.link === 'offline' || status.link === 'outdated',
  );
  // A later reset of the cache must not close whatever the person has open.
  const [wasComplete, setWasComplete] = useState(isComplete);
  if (isComplete && !wasComplete) setWasComplete(true);

  if (wasComplete) return children;
  return (
    <PlainPage>
      <Loading />
      <EmptyState
        title="Getting your site"
        hint={isStuck ? 'The server cannot be reached. Still trying.' : undefined}
      >
        {isStuck && <Button label="Sign out" onPress={() => device.signOut(session)} />}
      </EmptyState>
    </PlainPage>
  );
}

/** Shows its children once someone has signed in and belongs to a site. */
export function Entrance({ children }: { children: ReactNode }) {
  const { session } = useDeviceState();
  const [invite, setInvite] = useState<InviteLink>();
  useEffect(() => {
    void Linking.getInitialURL().then((address) => setInvite(readInviteLink(address ?? '')));
  }, []);
  if (invite && session?.account.site_id) setInvite(undefined);

  if (!session) return <SignIn key={invite?.code} invite={invite} onInvite={setInvite} />;
  return (
    <SessionProvider key={session.account.id} session={session}>
      {session.account.site_id ? (
        <OnceDownloaded>{children}</OnceDownloaded>
      ) : (
        <JoinSite code={invite?.code} />
      )}
    </SessionProvider>
  );
}
