import type { AppFeature } from '../../feature';
import { assetRowSlot } from '../assets/slots';
import { homeActionSlot, overviewSlot, statSlot, todaySlot } from '../home/slots';
import { chartOverlaySlot } from '../trends/slots';
import { AssetConditionMark } from './condition-marks';
import { overviewAddress, OverviewLink, SensorsStat } from './home-parts';
import { OverviewScreen, PlantOverview } from './plant-overview';
import { PlantSearch } from './plant-search';
import { WorkMarks } from './work-marks';

export const overviewFeature: AppFeature = {
  screens: [
    { path: overviewAddress, title: 'Plant overview', section: 'home', component: OverviewScreen },
  ],
  fills: [
    overviewSlot.fill(PlantOverview),
    homeActionSlot.fill(PlantSearch),
    statSlot.fill(SensorsStat, 40),
    todaySlot.fill(OverviewLink, 90),
    assetRowSlot.fill(AssetConditionMark),
    chartOverlaySlot.fill(WorkMarks),
  ],
};
