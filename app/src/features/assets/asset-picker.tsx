import { createSelector } from '@reduxjs/toolkit';
import { asField } from '../../forms/fields';
import { useStoreValue } from '../../store/hooks';
import { Picker, type PickerProps } from '../../ui/inputs/picker';
import { selectAssetTree } from './asset-tree';

export const selectAssetOptions = createSelector([selectAssetTree], (tree) =>
  tree.search('').map((asset) => ({
    value: asset.id,
    label: asset.name,
    hint: [asset.tag, tree.parentOf(asset)?.name].filter(Boolean).join(' · '),
  })),
);

export function AssetPicker(props: Omit<PickerProps<string>, 'options'>) {
  return <Picker options={useStoreValue(selectAssetOptions)} {...props} />;
}

export const AssetField = asField(AssetPicker);
