import { listDeliveries } from '@icm/domain/notifications/commands';
import type { Delivery } from '@icm/domain/notifications/delivery';
import { second } from '@icm/domain/time/durations';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import { useGo } from '../../navigation/go';
import { Screen } from '../../navigation/screen';
import { useSiteTime } from '../../session/hooks';
import { ServerData } from '../../session/server-data';
import { useServerPages } from '../../session/server-pages';
import { usePolling } from '../../session/use-polling';
import { Badge, type BadgeProps } from '../../ui/badge';
import { Button } from '../../ui/button';
import { RowCard, Section } from '../../ui/card';
import { DataList } from '../../ui/data-list';
import { EmptyState } from '../../ui/empty-state';
import { Row, type RowContent } from '../../ui/row';
import { TwoLines } from '../../ui/two-lines';
import { kindNames } from './channel-dialogs';

export const deliveryLogAddress = '/settings/notifications/deliveries';

const viaNames = { ...kindNames, push: 'Push' };
const statuses: Record<Delivery['status'], BadgeProps> = {
  waiting: { label: 'Waiting', icon: Clock },
  sent: { label: 'Sent', icon: Send },
  delivered: { label: 'Delivered', icon: Check },
  retrying: { label: 'Retrying', icon: RefreshCw, tone: 'warning' },
  failed: { label: 'Failed', icon: X, tone: 'alarm' },
};

const empty = (
  <EmptyState
    icon={Send}
    title="Nothing has been sent."
    hint="Each push, e-mail and webhook call of the last 30 days is listed here. To try one, add a channel and press Test."
  />
);

function useDeliveries(limit: number) {
  const [query, siteTime] = [useServerPages(listDeliveries, { limit }), useSiteTime()];
  // Each refresh reads every page that has been loaded.
  const pageCount = Math.ceil((query.data?.length || 1) / limit);
  usePolling(query, 3 * second * pageCount);
  const troubleOf = ({ error, next_try_at }: Delivery) =>
    next_try_at ? `${error} (next try ${siteTime(next_try_at, 'time')})` : error;
  const rowOf = (delivery: Delivery): RowContent => ({
    title: delivery.title,
    subtitle: [delivery.recipient, siteTime(delivery.created_at), troubleOf(delivery)],
    trailing: <Badge {...statuses[delivery.status]} />,
  });
  return { query, rowOf, troubleOf };
}

export function RecentDeliveries() {
  const go = useGo();
  const { query, rowOf } = useDeliveries(8);
  return (
    <Section
      title="Delivery log"
      action={<Button kind="quiet" label="See all" onPress={() => go.to(deliveryLogAddress)} />}
    >
      <ServerData query={query}>
        {(deliveries) => (
          <RowCard>
            {deliveries.map((delivery) => (
              <Row key={delivery.id} {...rowOf(delivery)} />
            ))}
            {deliveries.length === 0 && empty}
          </RowCard>
        )}
      </ServerData>
    </Section>
  );
}

export function DeliveryLogScreen() {
  const siteTime = useSiteTime();
  const { query, rowOf, troubleOf } = useDeliveries(100);
  return (
    <Screen scroll={false}>
      <ServerData query={query}>
        {(deliveries) => (
          <DataList
            items={deliveries}
            row={rowOf}
            columns={[
              {
                title: 'When',
                value: ({ created_at }) => created_at,
                cell: ({ created_at }) => siteTime(created_at),
              },
              { title: 'Notice', flex: 2, value: ({ title }) => title },
              {
                title: 'To',
                value: ({ recipient }) => recipient,
                cell: ({ recipient, via }) => (
                  <TwoLines title={recipient} subtitle={viaNames[via]} />
                ),
              },
              {
                title: 'Status',
                value: ({ status }) => status,
                cell: ({ status }) => <Badge {...statuses[status]} />,
              },
              { title: 'Problem', flex: 2, value: troubleOf },
            ]}
            onEndReached={query.loadMore}
            empty={empty}
          />
        )}
      </ServerData>
    </Screen>
  );
}
