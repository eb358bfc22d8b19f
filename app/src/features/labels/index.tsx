import type { Asset } from '@icm/domain/assets/asset';
import type { ImportKind } from '@icm/domain/imports/kinds';
import { printLabels } from '@icm/domain/labels/commands';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { AppFeature } from '../../feature';
import { useGo } from '../../navigation/go';
import { useCan } from '../../session/hooks';
import { Button } from '../../ui/button';
import { assetDetailSlot } from '../assets/slots';
import { afterImportSlot } from '../imports/slots';
import { LabelsScreen } from './labels-screen';

const path = '/labels';

function LabelsAfterImport({ kind }: { kind: ImportKind }) {
  const go = useGo();
  if (kind !== 'assets' && kind !== 'points') return null;
  return <Button label="Print labels" icon={QrCode} onPress={() => go.to(path)} />;
}

function AssetLabel({ asset }: { asset: Asset }) {
  const go = useGo();
  if (!useCan(printLabels)) return null;
  return (
    <Button
      label="Print label"
      icon={QrCode}
      style={{ alignSelf: 'flex-start' }}
      onPress={() => go.to(`${path}?asset=${asset.id}`)}
    />
  );
}

export const labelsFeature: AppFeature = {
  screens: [
    {
      path,
      title: 'Labels',
      section: 'assets',
      listedAt: 50,
      access: printLabels.access,
      component: LabelsScreen,
    },
  ],
  fills: [afterImportSlot.fill(LabelsAfterImport, 10), assetDetailSlot.fill(AssetLabel, 900)],
};
