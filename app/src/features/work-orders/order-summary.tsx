import { assets } from '@icm/domain/assets/asset';
import { describeInterval } from '@icm/domain/programs/next-due';
import { programs } from '@icm/domain/programs/program';
import { formatSiteDate } from '@icm/domain/time/site-time';
import { describeFailureMode } from '@icm/domain/work-orders/failure-modes';
import { isUnfinished } from '@icm/domain/work-orders/rules';
import { formatMinutes, priorityNames } from '@icm/domain/work-orders/wording';
import type { WorkOrder } from '@icm/domain/work-orders/work-order';
import Boxes from 'lucide-react-native/icons/boxes';
import Repeat from 'lucide-react-native/icons/repeat';
import { addresses } from '../../navigation/addresses';
import { useGo } from '../../navigation/go';
import { useSiteTime } from '../../session/hooks';
import { useRecord } from '../../store/hooks';
import { Badge } from '../../ui/badge';
import { Card, RowCard, Section } from '../../ui/card';
import { Facts } from '../../ui/facts';
import { Icon } from '../../ui/icon';
import { Inline, Stack } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { useAssetTree } from '../assets/asset-tree';
import { PhotoStrip } from '../photos/photo-strip';
import { useUserName } from '../users/people';
import { statusBadgeOf, useOrderWords } from './order-row';

export function AssetLink({ id }: { id: string }) {
  const [go, tree, asset] = [useGo(), useAssetTree(), useRecord(assets, id)];
  if (!asset) return null;
  return (
    <Row
      leading={<Icon shape={Boxes} />}
      title={asset.name}
      subtitle={[asset.tag, tree.placeOf(asset)]}
      onPress={() => go.to(addresses.asset(id))}
    />
  );
}

export function OrderSummary({ order }: { order: WorkOrder }) {
  const [go, siteTime, nameOf, words] = [useGo(), useSiteTime(), useUserName(), useOrderWords()];
  const program = useRecord(programs, order.program_id);
  return (
    <RowCard>
      <Stack pad="lg">
        <Inline wrap>
          {[statusBadgeOf(order), ...words.flags(order)].map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </Inline>
        {Boolean(order.description) && <Text selectable>{order.description}</Text>}
        <PhotoStrip ids={order.photo_ids} />
        <Facts
          facts={[
            ['Assignee', nameOf(order.assignee_id) ?? 'Unassigned'],
            ['Due', order.due_at && siteTime(order.due_at, 'date')],
            ['Priority', priorityNames[order.priority]],
            ['Estimate', order.estimated_min && formatMinutes(order.estimated_min)],
            ['Raised by', nameOf(order.created_by)],
            ['Raised', siteTime(order.created_at, 'dateAndTime')],
          ]}
        />
      </Stack>
      <AssetLink id={order.asset_id} />
      {program && (
        <Row
          leading={<Icon shape={Repeat} />}
          title="Maintenance program"
          subtitle={describeInterval(program)}
          onPress={() => go.to(addresses.program(program.id))}
        />
      )}
    </RowCard>
  );
}

export function OrderOutcome({ order }: { order: WorkOrder }) {
  const [siteTime, nameOf] = [useSiteTime(), useUserName()];
  const when = (at: string | null) => at && siteTime(at, 'dateAndTime');
  const words = order.cancel_reason ?? order.close_note;
  if (isUnfinished(order)) return null;
  return (
    <Section title="Outcome">
      <Card>
        {Boolean(words) && <Text selectable>{words}</Text>}
        <Facts
          facts={[
            ['Closed by', nameOf(order.closed_by)],
            ['Closed', when(order.closed_at)],
            ['Cancelled', when(order.cancelled_at)],
            [
              'Deferred until',
              order.deferred_until && formatSiteDate(order.deferred_until, 'date'),
            ],
            ['Downtime', order.downtime_min !== null && formatMinutes(order.downtime_min)],
            ['Failed', when(order.failed_at)],
            ['Failure mode', order.failure_mode && describeFailureMode(order.failure_mode)],
            ['Cost', order.cost?.toLocaleString('en', { minimumFractionDigits: 2 })],
            ['Number in the earlier system', order.external_id],
          ]}
        />
      </Card>
    </Section>
  );
}
