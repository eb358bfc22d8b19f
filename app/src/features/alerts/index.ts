import type { AppFeature } from '../../feature';
import { sectionBadgeSlot } from '../../navigation/shell-slots';
import type { State } from '../../store/store';
import { assetDetailSlot } from '../assets/slots';
import { statSlot, todaySlot } from '../home/slots';
import { keepTrendsOf } from '../trends/kept-trends';
import { chartOverlaySlot } from '../trends/slots';
import { AlertMarks } from './alert-trend';
import { AlertsStat, AssetAlerts, NeedsAcknowledging, OpenAlertsBadge } from './alerts-elsewhere';
import { AlertsScreen } from './alerts-screen';
import { selectAlertViews } from './views';

function alertedPoints(state: State) {
  const { active, unseen } = selectAlertViews(state);
  return [...active, ...unseen].map(({ point_id }) => point_id);
}

export const alertsFeature: AppFeature = {
  whileInUse: keepTrendsOf(alertedPoints, 20),
  screens: [
    {
      path: '/alerts/:id?',
      title: 'Alerts',
      section: 'alerts',
      listedAt: 0,
      component: AlertsScreen,
    },
  ],
  fills: [
    todaySlot.fill(NeedsAcknowledging, 10),
    statSlot.fill(AlertsStat, 10),
    assetDetailSlot.fill(AssetAlerts, 10),
    sectionBadgeSlot.fill(OpenAlertsBadge),
    chartOverlaySlot.fill(AlertMarks),
  ],
};
