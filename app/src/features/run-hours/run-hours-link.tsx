import { assets, type Asset } from '@icm/domain/assets/asset';
import { formatNumber } from '@icm/domain/numbers/format-number';
import { reviewHeldReading } from '@icm/domain/run-hours/commands';
import { describeHold } from '@icm/domain/run-hours/meter-rules';
import { hourMeters } from '@icm/domain/run-hours/run-hours';
import Timer from 'lucide-react-native/icons/timer';
import { addresses } from '../../navigation/addresses';
import { useGo } from '../../navigation/go';
import { useCan } from '../../session/hooks';
import { useLookup, useRecords } from '../../store/hooks';
import { RowCard, Section } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';

const runHoursAddress = (assetId: string) => `${addresses.asset(assetId)}/run-hours`;

export const formatHours = (hours: number | null) =>
  hours === null ? 'Not recorded' : `${formatNumber(hours)} h`;

export function RunHoursLink({ asset }: { asset: Asset }) {
  const go = useGo();
  return (
    <Row
      leading={<Icon shape={Timer} />}
      title="Run hours"
      subtitle={formatHours(asset.run_hours)}
      onPress={() => go.to(runHoursAddress(asset.id))}
    />
  );
}

/** While a reading is held its programs stand still, so planners see it on Home. */
export function HeldReadings() {
  const [go, assetOf, meters] = [useGo(), useLookup(assets), useRecords(hourMeters)];
  const rows = meters.flatMap(({ asset_id, held }) =>
    held ? (
      <Row
        key={asset_id}
        title={assetOf(asset_id)?.name ?? ''}
        subtitle={describeHold(held)}
        onPress={() => go.to(runHoursAddress(asset_id))}
      />
    ) : (
      []
    ),
  );
  if (!useCan(reviewHeldReading) || rows.length === 0) return null;
  return (
    <Section title="Hour meters to check">
      <RowCard>{rows}</RowCard>
    </Section>
  );
}
