import { assets } from '@icm/domain/assets/asset';
import { createAsset } from '@icm/domain/assets/commands';
import type { AppFeature } from '../../feature';
import { addresses } from '../../navigation/addresses';
import { useCan } from '../../session/hooks';
import { useHasRecords } from '../../store/hooks';
import { SetupStep } from '../home/setup-checklist';
import { homeActionSlot, setupSlot } from '../home/slots';
import { AssetEditor } from './asset-form';
import { AssetsScreen } from './assets-screen';
import { ScanTagButton } from './scan-tag-button';

function AddAssetsStep() {
  const isDone = useHasRecords(assets);
  if (!useCan(createAsset)) return null;
  return (
    <SetupStep
      title="Add your assets"
      hint="Machines, with what you measure on each."
      address="/assets"
      isDone={isDone}
    />
  );
}

const editor = { section: 'assets', access: createAsset.access, component: AssetEditor } as const;

export const assetsFeature: AppFeature = {
  screens: [
    {
      path: '/assets/:id?',
      title: 'Assets',
      section: 'assets',
      listedAt: 0,
      component: AssetsScreen,
    },
    { path: addresses.newAsset, title: 'New asset', ...editor },
    { path: '/assets/:id/edit', title: 'Edit asset', ...editor },
  ],
  fills: [setupSlot.fill(AddAssetsStep, 10), homeActionSlot.fill(ScanTagButton, 10)],
};
