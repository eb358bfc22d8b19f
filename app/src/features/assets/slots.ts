import type { Asset } from '@icm/domain/assets/asset';
import { createSlot } from '../../navigation/slots';

/** The sections of an asset's detail. */
export const assetDetailSlot = createSlot<{ asset: Asset }>();

/** At the end of an asset's row in the tree, for its condition. */
export const assetRowSlot = createSlot<{ asset: Asset }>();

/** More ways to fill an empty asset list. */
export const noAssetsSlot = createSlot();
