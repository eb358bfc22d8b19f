import { assets } from '@icm/domain/assets/asset';
import { AssetTree } from '@icm/domain/assets/tree';
import { createSelector } from '@reduxjs/toolkit';
import { useStoreValue } from '../../store/hooks';
import { selectRecords } from '../../store/records';
import type { State } from '../../store/store';

export const selectAssetTree = createSelector(
  [(state: State) => selectRecords(state, assets)],
  (live) => new AssetTree(live),
);

export const useAssetTree = () => useStoreValue(selectAssetTree);
