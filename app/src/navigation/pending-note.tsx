import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useStoreValue } from '../store/hooks';
import { selectQueued, selectRefused, type OutboxItem } from '../store/outbox-items';
import { Badge } from '../ui/badge';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Inline } from '../ui/layout';
import { addresses } from './addresses';
import { useGo } from './go';

const anyAffect = (items: OutboxItem[], recordId: string) =>
  items.some(({ effects }) => effects.some(({ id }) => id === recordId));

export const useIsPending = (recordId: string) =>
  useStoreValue((state) => anyAffect(selectQueued(state), recordId));

export const PendingBadge = () => <Badge label="Pending sync" icon={RefreshCw} />;

/** Says when a record has changes that the server has not got yet, or has refused. */
export function PendingNote({ recordId }: { recordId: string }) {
  const go = useGo();
  const isPending = useIsPending(recordId);
  if (useStoreValue((state) => anyAffect(selectRefused(state), recordId))) {
    return (
      <Banner tone="alarm" message="A change that you made here was not accepted.">
        <Button label="See why" onPress={() => go.to(addresses.sync)} />
      </Banner>
    );
  }
  return (
    isPending && (
      <Inline>
        <PendingBadge />
      </Inline>
    )
  );
}
