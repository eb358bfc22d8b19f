import { counted } from '@icm/domain/text/count';
import { useContext } from 'react';
import { FeaturesContext } from '../../feature';
import { useStoreValue } from '../../store/hooks';

/** What this person has begun on this device, such as "1 round and 2 readings", or else "". */
export function useDraftsInWords() {
  const kinds = useContext(FeaturesContext).flatMap(({ drafts }) => drafts ?? []);
  return useStoreValue((state) =>
    kinds
      .filter(({ count }) => count(state) > 0)
      .map(({ count, noun }) => counted(count(state), noun))
      .join(' and '),
  );
}
