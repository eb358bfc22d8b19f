import { assets } from '@icm/domain/assets/asset';
import {
  createPoint,
  deletePoint,
  previewPointDeletion,
  updatePoint,
} from '@icm/domain/points/commands';
import { points } from '@icm/domain/points/point';
import type { Dependent, Feature } from '../../feature';
import { onCommand, onQuery } from '../../http/handlers';
import { source } from '../../sync/source';
import { describeEffects, releaseAll } from '../assets/dependents';
import { checkLimitOrder, checkMaySetLimits } from './limit-rules';

const alone = (pointId: string) => ({ assetId: null, pointIds: [pointId] });

export const pointsFeature = (dependents: Dependent[]): Feature => ({
  sources: [source(points)],
  routes: [
    onCommand(createPoint, async (site, input, { role }) => {
      checkMaySetLimits(role, input);
      await site.getLive(assets, input.asset_id, 'asset_id');
      return site.insert(points, input);
    }),

    onCommand(updatePoint, async (site, edit, { role }) => {
      checkMaySetLimits(role, edit, await site.getLive(points, edit.id));
      const point = await site.edit(points, edit);
      checkLimitOrder(point);
      return point;
    }),

    onQuery(previewPointDeletion, async (site, { id }) => {
      await site.getLive(points, id);
      return { refusal: null, effects: await describeEffects(site, dependents, alone(id)) };
    }),

    onCommand(deletePoint, async (site, { id }) => {
      await releaseAll(site, dependents, alone(id));
      return site.remove(points, id);
    }),
  ],
});
