import type { Collection } from '@icm/domain/api/collection';
import type { Endpoint, InputOf } from '@icm/domain/api/endpoint';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { Unreachable } from '../sync/api';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Loading } from '../ui/progress';
import { useSession } from './context';

interface Options {
  /** Asks again whenever one of these changes. */
  follows?: Collection[];
  enabled?: boolean;
}

/** Asks the server for what the device does not keep: reports, history, previews. */
export function useServerData<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  options: Options = {},
) {
  const { api } = useSession();
  return useQuery({
    queryKey: [endpoint.name, input],
    queryFn: () => api.call(endpoint, input),
    enabled: options.enabled ?? true,
    meta: { follows: options.follows?.map(({ name }) => name) },
  });
}

interface Props<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch: () => Promise<unknown> };
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, or else that it is loading, that it needs a connection, or why it failed. */
export function ServerData<Data>({ query: { data, error, refetch }, children }: Props<Data>) {
  if (data !== undefined) return children(data);
  if (!error) return <Loading />;
  const isOffline = error instanceof Unreachable;
  return (
    <EmptyState
      icon={isOffline ? CloudOff : undefined}
      title={isOffline ? 'This needs a connection.' : 'This could not be loaded.'}
      hint={isOffline ? 'It will load when the server can be reached.' : error.message}
    >
      <Button label="Try again" onPress={refetch} />
    </EmptyState>
  );
}

/** Fetches a file from the server and passes it to the share sheet. */
export function useShareFile() {
  const { api, platform } = useSession();
  return async <E extends Endpoint>(endpoint: E, input: InputOf<E>) =>
    platform.files.share(await api.download(endpoint, input));
}
