import { assets } from '@icm/domain/assets/asset';
import { createAsset } from '@icm/domain/assets/commands';
import Boxes from 'lucide-react-native/icons/boxes';
import Plus from 'lucide-react-native/icons/plus';
import { addresses } from '../../navigation/addresses';
import { useGo, useParams } from '../../navigation/go';
import { Screen } from '../../navigation/screen';
import { SplitScreen } from '../../navigation/split-screen';
import { NotFound } from '../../navigation/unavailable';
import { useCan } from '../../session/hooks';
import { useRecord, useRecords } from '../../store/hooks';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { AssetDetail } from './asset-detail';
import { AssetList } from './asset-list';
import { ScanTagButton } from './scan-tag-button';
import { noAssetsSlot } from './slots';

export function AssetsScreen() {
  const go = useGo();
  const { id } = useParams();
  const selected = useRecord(assets, id);
  const canAdd = useCan(createAsset);
  const addButton = canAdd && (
    <Button
      kind="primary"
      label="Add asset"
      icon={Plus}
      onPress={() => go.to(addresses.newAsset)}
    />
  );

  if (useRecords(assets).length === 0 && !id) {
    const hint = canAdd
      ? 'Add a machine, or start with an area and put units and machines inside it.'
      : 'A planner adds them.';
    return (
      <Screen>
        <Card>
          <EmptyState icon={Boxes} title="No assets yet." hint={hint}>
            {addButton}
            <noAssetsSlot.Fills />
          </EmptyState>
        </Card>
      </Screen>
    );
  }
  return (
    <SplitScreen
      actions={
        <>
          <ScanTagButton />
          {addButton}
        </>
      }
      list={<AssetList selected={selected} />}
      detail={id && (selected ? <AssetDetail key={id} asset={selected} /> : <NotFound />)}
      placeholder="Choose an asset to see its readings and work."
    />
  );
}
