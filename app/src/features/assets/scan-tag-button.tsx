import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { addresses } from '../../navigation/addresses';
import { useGo } from '../../navigation/go';
import { useSession } from '../../session/context';
import { Button } from '../../ui/button';
import { ScanDialog } from '../scanning/scan-dialog';
import { selectAssetTree } from './asset-tree';

export function ScanTagButton({ style }: { style?: StyleProp<ViewStyle> }) {
  const go = useGo();
  const { store } = useSession();
  const [isScanning, setScanning] = useState(false);

  function open(tag: string) {
    const asset = selectAssetTree(store.getState()).withTag(tag);
    if (!asset) return `No asset has the tag ${tag.trim()}.`;
    setScanning(false);
    go.to(addresses.asset(asset.id));
  }

  return (
    <>
      <Button label="Scan tag" icon={ScanLine} onPress={() => setScanning(true)} style={style} />
      {isScanning && (
        <ScanDialog
          title="Scan a tag"
          label="Tag"
          submitLabel="Open asset"
          onCode={open}
          onClose={() => setScanning(false)}
        />
      )}
    </>
  );
}
