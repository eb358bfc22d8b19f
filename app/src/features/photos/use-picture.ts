import { getPhoto } from '@icm/domain/photos/commands';
import { photoMediaType } from '@icm/domain/photos/photo';
import { minute, second } from '@icm/domain/time/durations';
import { useQuery } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import { useSession } from '../../session/context';
import { keptPicture } from './kept-photos';

const lookAgainMs = 15 * second;

/**
 * A photo as a `data:` address, from this device or else from the server. An image that loaded
 * the server's address by itself would need the token in that address.
 */
export function usePicture(id: string) {
  const session = useSession();
  return useQuery({
    queryKey: [getPhoto.name, id],
    async queryFn() {
      const picture =
        (await keptPicture(session, id)) ??
        fromByteArray((await session.api.download(getPhoto, { id })).bytes);
      return `data:${photoMediaType};base64,${picture}`;
    },
    // A photo never changes, but it can arrive after the record that names it.
    staleTime: ({ state }) => (state.data ? 'static' : 0),
    refetchInterval: ({ state }) => !state.data && lookAgainMs,
    gcTime: minute,
  });
}
