import { planners } from '@icm/domain/api/access';
import type { AppFeature } from '../../feature';
import { statSlot } from '../home/slots';
import { AlertReport } from './alert-report';
import { BacklogReport } from './backlog-report';
import { ComplianceReport } from './compliance-report';
import { ComplianceStat, OverdueStat } from './home-stats';
import { MtbfReport } from './mtbf-report';
import { OverdueReport } from './overdue-report';
import { rangeShelf } from './use-range';

const reports = [
  { path: '/reports/round-compliance', title: 'Rounds', component: ComplianceReport },
  { path: '/reports/overdue-maintenance', title: 'Overdue', component: OverdueReport },
  { path: '/reports/mtbf', title: 'MTBF', component: MtbfReport },
  { path: '/reports/backlog', title: 'Backlog', component: BacklogReport },
  { path: '/reports/alert-counts', title: 'Alerts', component: AlertReport },
];

export const reportsFeature: AppFeature = {
  screens: reports.map((screen, listedAt) => ({
    ...screen,
    listedAt,
    section: 'reports',
    access: planners,
  })),
  fills: [statSlot.fill(ComplianceStat, 20), statSlot.fill(OverdueStat, 30)],
  shelves: [rangeShelf],
};
