import { QueryClient, QueryClientProvider, type QueryFilters } from '@tanstack/react-query';
import { createContext, useEffect, useState, type ReactNode } from 'react';
import { Provider as StoreProvider } from 'react-redux';
import { ConfirmProvider } from '../ui/confirm';
import { useProvided } from '../ui/use-provided';
import type { Device } from './device';
import type { Session } from './session';

export const DeviceContext = createContext<Device | null>(null);
const SessionContext = createContext<Session | null>(null);

export const useDevice = () => useProvided(DeviceContext);
export const usePlatform = () => useDevice().platform;
export const useSession = () => useProvided(SessionContext);

async function refreshFollowers(queries: QueryClient, changed: string[]) {
  const followers: QueryFilters = {
    predicate: ({ meta }) =>
      changed.some((name) => (meta?.follows as string[] | undefined)?.includes(name)),
  };
  // Never two at once, or a burst of changes would pile slow reports up on the server.
  const refresh = () => queries.invalidateQueries(followers, { cancelRefetch: false });
  // An answer on its way may be from before the change, so another is asked for after it.
  if (queries.isFetching(followers)) await refresh();
  await refresh();
}

/** Give it the user's id as its key, so that nothing of one person is left for the next. */
export function SessionProvider({ session, children }: { session: Session; children: ReactNode }) {
  // The sync engine knows best whether the server answers, so queries neither wait nor retry.
  const [queries] = useState(
    () => new QueryClient({ defaultOptions: { queries: { networkMode: 'always', retry: false } } }),
  );

  useEffect(() => {
    const stops = [
      session.link.onWake.add(() => queries.invalidateQueries(undefined, { cancelRefetch: false })),
      session.sync.puller.onChanged.add((changed) => refreshFollowers(queries, changed)),
    ];
    return () => {
      stops.forEach((stop) => stop());
      queries.clear();
    };
  }, [session, queries]);

  return (
    <SessionContext value={session}>
      <StoreProvider store={session.store}>
        <QueryClientProvider client={queries}>
          <ConfirmProvider>{children}</ConfirmProvider>
        </QueryClientProvider>
      </StoreProvider>
    </SessionContext>
  );
}
