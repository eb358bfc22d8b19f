import type { Asset } from '@icm/domain/assets/asset';
import { counted } from '@icm/domain/text/count';
import { updateWorkOrder } from '@icm/domain/work-orders/commands';
import { isForToday } from '@icm/domain/work-orders/rules';
import Inbox from 'lucide-react-native/icons/inbox';
import Plus from 'lucide-react-native/icons/plus';
import { useGo } from '../../navigation/go';
import { useCan, useMe, useTimezone } from '../../session/hooks';
import { Button } from '../../ui/button';
import { RowCard, Section } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { inboxAddress } from './inbox-screen';
import { newOrderAddress } from './order-form';
import { OrderRows, ordersAddress } from './order-row';
import { useInbox, useToday, useUnfinishedOrders } from './orders';
import { ReportProblemButton } from './report-problem';

const mostListed = 8;

export function YourWork() {
  const [me, today, timezone] = [useMe(), useToday(), useTimezone()];
  const mine = useUnfinishedOrders().filter(({ assignee_id }) => assignee_id === me.id);
  const listed = mine.filter(isForToday(today, timezone)).slice(0, mostListed);
  const more = mine.length - listed.length;
  const title = listed.length > 0 ? `${more} more` : `None due today, ${more} later`;
  if (mine.length === 0) return null;
  return (
    <Section title="Your work">
      <OrderRows
        orders={listed}
        rest={more > 0 ? { title, address: ordersAddress('mine') } : null}
      />
    </Section>
  );
}

export function WaitingRequests() {
  const [go, requests] = [useGo(), useInbox()];
  if (!useCan(updateWorkOrder) || requests.length === 0) return null;
  return (
    <Section title="Requests">
      <RowCard>
        <Row
          leading={<Icon shape={Inbox} />}
          title={`${counted(requests.length, 'request')} to plan`}
          subtitle={requests.slice(0, 2).map(({ title }) => title)}
          onPress={() => go.to(inboxAddress)}
        />
      </RowCard>
    </Section>
  );
}

export function AssetWork({ asset }: { asset: Asset }) {
  const [go, isPlanner] = [useGo(), useCan(updateWorkOrder)];
  const open = useUnfinishedOrders().filter(({ asset_id }) => asset_id === asset.id);
  const hasMore = open.length > mostListed;
  const rest = {
    title: hasMore ? 'All work on this asset' : 'Finished work',
    address: ordersAddress(hasMore ? 'open' : 'finished', asset.id),
  };
  const isLive = asset.deleted_at === null;
  const add = () => go.to(`${newOrderAddress}?asset=${asset.id}`);
  return (
    <Section
      title={`Open work orders · ${open.length}`}
      action={
        isLive &&
        isPlanner && <Button label="New work order" kind="quiet" icon={Plus} onPress={add} />
      }
    >
      <OrderRows orders={open.slice(0, mostListed)} rest={rest} />
      {isLive && <ReportProblemButton assetId={asset.id} />}
    </Section>
  );
}
