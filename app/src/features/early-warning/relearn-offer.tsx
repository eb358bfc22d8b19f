import { baselines } from '@icm/domain/early-warning/baseline';
import { setBaseline } from '@icm/domain/early-warning/commands';
import type { WorkOrder } from '@icm/domain/work-orders/work-order';
import { useSession } from '../../session/context';
import { useCan } from '../../session/hooks';
import { useRecord } from '../../store/hooks';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useLearnablePoints } from './use-learning';

export function RelearnOffer({ order: { asset_id, kind, closed_at } }: { order: WorkOrder }) {
  const { commands } = useSession();
  const learnsFrom = useRecord(baselines, asset_id)?.learn_from ?? '';
  const [canRelearn, hasPoints] = [useCan(setBaseline), useLearnablePoints(asset_id).length > 0];
  if (!canRelearn || !hasPoints || kind !== 'corrective' || !closed_at) return null;
  if (learnsFrom >= closed_at) {
    return <Banner message="Early warning uses only readings taken since this repair." />;
  }

  const span = { id: asset_id, learn_from: closed_at, learn_until: null };
  return (
    <Banner message="A repair can change how a machine runs. Early warning can learn its normal again, from the time that this order was closed.">
      <Button
        label="Relearn normal"
        onPress={() => commands.queue(setBaseline, span, 'Relearn normal')}
      />
    </Banner>
  );
}
