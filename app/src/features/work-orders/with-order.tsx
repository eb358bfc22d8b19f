import type { WorkOrder } from '@icm/domain/work-orders/work-order';
import { useState, type ReactNode } from 'react';
import { Detail } from '../../navigation/split-screen';
import { ServerData } from '../../session/server-data';
import { useOrder } from './orders';

/** Draws its children once the order is at hand. Give it the id as its key. */
export function WithOrder({
  id,
  children,
}: {
  id: string;
  children: (order: WorkOrder) => ReactNode;
}) {
  const query = useOrder(id);
  // A reset of the cache takes the order away for a while, which must not close an open form.
  const [lastSeen, setLastSeen] = useState(query.data);
  if (query.data && query.data !== lastSeen) setLastSeen(query.data);
  if (lastSeen) return children(lastSeen);
  return (
    <Detail title="Work order">
      <ServerData query={query}>{children}</ServerData>
    </Detail>
  );
}
