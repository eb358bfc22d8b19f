import { exportKind } from '@icm/domain/exports/commands';
import { importFile } from '@icm/domain/imports/commands';
import FileUp from 'lucide-react-native/icons/file-up';
import type { AppFeature } from '../../feature';
import { useGo } from '../../navigation/go';
import { useCan } from '../../session/hooks';
import { Button } from '../../ui/button';
import { noAssetsSlot } from '../assets/slots';
import { importAddress, importPath } from './address';
import { DataScreen } from './data-screen';
import { ImportScreen } from './import-screen';

function ImportAssetsButton() {
  const go = useGo();
  if (!useCan(importFile.assets)) return null;
  return (
    <Button
      label="Import a spreadsheet"
      icon={FileUp}
      onPress={() => go.to(importAddress('assets'))}
    />
  );
}

export const importsFeature: AppFeature = {
  screens: [
    {
      path: '/settings/data',
      title: 'Import and export',
      section: 'settings',
      listedAt: 70,
      access: exportKind.assets.access,
      component: DataScreen,
    },
    {
      path: importPath,
      title: 'Import',
      section: 'settings',
      access: importFile.assets.access,
      component: ImportScreen,
    },
  ],
  fills: [noAssetsSlot.fill(ImportAssetsButton, 10)],
};
