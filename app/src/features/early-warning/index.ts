import { setBaseline } from '@icm/domain/early-warning/commands';
import type { AppFeature } from '../../feature';
import { alertActionSlot, alertDetailSlot, alertSummarySlot } from '../alerts/slots';
import { assetDetailSlot } from '../assets/slots';
import { chartOverlaySlot, trendScreenSlot } from '../trends/slots';
import { workOrderSlot } from '../work-orders/slots';
import { Explanation, NormalNowButton, OtherPoints } from './alert-parts';
import { AssetLearning } from './asset-learning';
import { BaselineEditor } from './baseline-form';
import { ForecastRange, NormalBand } from './chart-overlays';
import { ForecastsScreen } from './forecasts-screen';
import { PointOutlook } from './point-learning';
import { RelearnOffer } from './relearn-offer';

export const earlyWarningFeature: AppFeature = {
  screens: [
    {
      path: '/forecasts',
      title: 'Heading for a limit',
      section: 'alerts',
      listedAt: 50,
      component: ForecastsScreen,
    },
    {
      path: '/assets/:id/baseline',
      title: 'Adjust learning',
      section: 'assets',
      access: setBaseline.access,
      component: BaselineEditor,
    },
  ],
  fills: [
    alertSummarySlot.fill(Explanation),
    alertDetailSlot.fill(OtherPoints),
    alertActionSlot.fill(NormalNowButton, 10),
    chartOverlaySlot.fill(NormalBand),
    chartOverlaySlot.fill(ForecastRange),
    trendScreenSlot.fill(PointOutlook),
    assetDetailSlot.fill(AssetLearning, 35),
    workOrderSlot.fill(RelearnOffer),
  ],
};
