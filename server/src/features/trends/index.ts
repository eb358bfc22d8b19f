import { points } from '@icm/domain/points/point';
import { getTrend, getTrends, type Trend } from '@icm/domain/trends/trend';
import type { FeatureFactory } from '../../feature';
import { onQuery } from '../../http/handlers';
import { pointsNamed } from '../readings/points-named';
import { readTrends } from './read-trends';

export const trendsFeature: FeatureFactory = () => ({
  routes: [
    onQuery(getTrend, async (site, query) => {
      const { id } = await site.get(points, query.id);
      return (await readTrends(site, [id], query))[0] as Trend;
    }),

    onQuery(getTrends, async (site, query) => {
      await pointsNamed(site, query.point_ids);
      return { trends: await readTrends(site, query.point_ids, query) };
    }),
  ],
});
