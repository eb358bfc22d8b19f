import { planners } from '@icm/domain/api/access';
import { points } from '@icm/domain/points/point';
import { counted } from '@icm/domain/text/count';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { View, type ViewStyle } from 'react-native';
import { useGo } from '../../navigation/go';
import { useCan } from '../../session/hooks';
import { useHasRecords } from '../../store/hooks';
import { RowCard } from '../../ui/card';
import { Stat } from '../../ui/facts';
import { Icon } from '../../ui/icon';
import { useIsWide } from '../../ui/room';
import { Row } from '../../ui/row';
import { useAlertViews } from '../alerts/views';
import { useSensorStatuses } from '../sensors/health';
import { isBatteryLow, isReporting } from '../sensors/troubles';

export const overviewAddress = '/overview';

export function SensorsStat({ style }: { style: ViewStyle }) {
  const [go, all] = [useGo(), useSensorStatuses()];
  const mayList = useCan({ access: planners });
  if (all.length === 0) return null;
  const stale = all.filter(({ isStale }) => isStale).length;
  const low = all.filter(isBatteryLow).length;
  return (
    <View style={style}>
      <Stat
        label="Sensors reporting"
        value={`${all.filter(isReporting).length}/${all.length}`}
        hint={`${stale || 'None'} stale${low > 0 ? ` · ${low} low on battery` : ''}`}
        onPress={mayList ? () => go.toPage('/sensors') : undefined}
      />
    </View>
  );
}

/** A phone's way from Home to the overview. */
export function OverviewLink() {
  const [go, { active }, hasPoints] = [useGo(), useAlertViews(), useHasRecords(points)];
  if (useIsWide() || !hasPoints) return null;
  return (
    <RowCard>
      <Row
        title="Plant overview"
        subtitle={active.length > 0 ? counted(active.length, 'active alert') : 'Condition by area'}
        leading={<Icon shape={LayoutGrid} size={18} />}
        onPress={() => go.to(overviewAddress)}
      />
    </RowCard>
  );
}
