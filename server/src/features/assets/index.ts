import { assets } from '@icm/domain/assets/asset';
import {
  createAsset,
  deleteAsset,
  previewAssetDeletion,
  updateAsset,
} from '@icm/domain/assets/commands';
import { points } from '@icm/domain/points/point';
import { assetCycle, assetHasChildren, tagTaken } from '@icm/domain/problems/equipment';
import type { Dependent, Feature } from '../../feature';
import { onCommand, onQuery } from '../../http/handlers';
import { source } from '../../sync/source';
import { describeEffects, releaseAll } from './dependents';
import { equipmentOf, hasLiveChildren, isOwnAncestor } from './queries';

export const assetsFeature = (dependents: Dependent[]): Feature => ({
  sources: [source(assets)],
  constraints: { assets_live_tag: tagTaken },
  routes: [
    onCommand(createAsset, async (site, input) => {
      if (input.parent_id) await site.getLive(assets, input.parent_id, 'parent_id');
      return site.insert(assets, input);
    }),

    onCommand(updateAsset, async (site, edit) => {
      if (edit.parent_id) await site.getLive(assets, edit.parent_id, 'parent_id');
      const asset = await site.edit(assets, edit);
      if (edit.parent_id && (await isOwnAncestor(site, asset.id))) throw assetCycle();
      return asset;
    }),

    onQuery(previewAssetDeletion, async (site, { id }) => ({
      effects: await describeEffects(site, dependents, await equipmentOf(site, id)),
      refusal: (await hasLiveChildren(site, id)) ? assetHasChildren().message : null,
    })),

    // The row always stays, because a phone that is offline may yet send readings for it.
    onCommand(deleteAsset, async (site, { id }) => {
      const equipment = await equipmentOf(site, id);
      if (await hasLiveChildren(site, id)) throw assetHasChildren();
      await releaseAll(site, dependents, equipment);
      const deletions = equipment.pointIds.map((pointId) => ({
        id: pointId,
        deleted_at: site.now,
      }));
      await site.updateMany(points, deletions);
      return site.remove(assets, id);
    }),
  ],
});
