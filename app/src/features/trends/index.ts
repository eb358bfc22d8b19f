import type { AppFeature } from '../../feature';
import { pointActionSlot, pointCardSlot } from '../points/slots';
import { sensorDetailSlot } from '../sensors/slots';
import { keepTrends } from './kept-trends';
import { PointNow, SensorTrend, TrendButton } from './point-parts';
import { viewedShelf } from './trend-priority';
import { TrendScreen } from './trend-screen';

export const trendsFeature: AppFeature = {
  shelves: [viewedShelf],
  whileInUse: keepTrends,
  screens: [
    { path: '/points/:id/trend', title: 'Trend', section: 'assets', component: TrendScreen },
  ],
  fills: [
    pointCardSlot.fill(PointNow, 10),
    pointActionSlot.fill(TrendButton, 10),
    sensorDetailSlot.fill(SensorTrend, 10),
  ],
};
