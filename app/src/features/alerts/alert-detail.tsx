import type { Alert } from '@icm/domain/alerts/alert';
import Boxes from 'lucide-react-native/icons/boxes';
import { addresses } from '../../navigation/addresses';
import { useGo } from '../../navigation/go';
import { PendingNote } from '../../navigation/pending-note';
import { Detail } from '../../navigation/split-screen';
import { NotFound } from '../../navigation/unavailable';
import { useUnits } from '../../session/hooks';
import { Button } from '../../ui/button';
import { Inline } from '../../ui/layout';
import { useAssetTree } from '../assets/asset-tree';
import { usePointLookup } from '../points/point-picker';
import { TrendButton } from '../trends/point-parts';
import { AlertActions } from './alert-actions';
import { AlertSummary } from './alert-summary';
import { AlertTrend } from './alert-trend';
import { ShelveButton, ShelvedBanner } from './shelving';
import { alertDetailSlot } from './slots';
import { Timeline } from './timeline';

const share = { flexGrow: 1 };

export function AlertDetail({ alert }: { alert: Alert }) {
  const [go, tree, unitOf] = [useGo(), useAssetTree(), useUnits()];
  const { point, asset } = usePointLookup()(alert.point_id);
  if (!point || !asset) return <NotFound />;
  return (
    <Detail
      title={asset.name}
      eyebrow={tree.placeOf(asset)}
      actions={<AlertActions alert={alert} />}
    >
      <PendingNote recordId={alert.id} />
      <ShelvedBanner alert={alert} />
      <AlertSummary alert={alert} point={point} />
      <AlertTrend alert={alert} point={point} />
      <alertDetailSlot.Fills alert={alert} />
      <Inline wrap>
        <Button
          label="Asset"
          icon={Boxes}
          onPress={() => go.to(addresses.asset(asset.id))}
          style={share}
        />
        <TrendButton point={point} style={share} />
        <ShelveButton alert={alert} style={share} />
      </Inline>
      <Timeline alert={alert} unit={unitOf(point.unit)} />
    </Detail>
  );
}
