import { assets } from '@icm/domain/assets/asset';
import { describeEvent, type Names } from '@icm/domain/work-orders/history';
import { getWorkHistory, type WorkEvent } from '@icm/domain/work-orders/queries';
import { workOrders } from '@icm/domain/work-orders/work-order';
import { useSiteTime } from '../../session/hooks';
import { ServerData, useServerData } from '../../session/server-data';
import { useLookup } from '../../store/hooks';
import { Dialog } from '../../ui/dialog';
import { Stack } from '../../ui/layout';
import { Hint, Text } from '../../ui/text';
import { useUserName } from '../users/people';
import type { OrderDialogProps } from './order-fields';

function Entry({ by, at, lines }: { by: string | undefined; at: string; lines: string[] }) {
  const siteTime = useSiteTime();
  if (lines.length === 0) return null;
  return (
    <Stack gap="none">
      <Hint>{[by, siteTime(at, 'dateAndTime')].filter(Boolean).join(' · ')}</Hint>
      <Text selectable>{lines.join('\n')}</Text>
    </Stack>
  );
}

export function HistoryDialog({ order, onClose }: OrderDialogProps) {
  const [person, assetOf, siteTime] = [useUserName(), useLookup(assets), useSiteTime()];
  const query = useServerData(getWorkHistory, { id: order.id }, { follows: [workOrders] });
  const names: Names = { person, asset: (id) => assetOf(id)?.name, time: siteTime };
  const entry = (event: WorkEvent, index: number) => (
    <Entry
      key={index}
      by={person(event.user_id)}
      at={event.at}
      lines={describeEvent(event, names)}
    />
  );
  return (
    <Dialog title="History" onClose={onClose}>
      <ServerData query={query}>{({ items }) => items.map(entry)}</ServerData>
      <Entry
        by={person(order.created_by)}
        at={order.created_at}
        lines={[order.program_id ? 'Made from its program' : 'Raised']}
      />
    </Dialog>
  );
}
