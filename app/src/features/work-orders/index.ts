import { updateWorkOrder } from '@icm/domain/work-orders/commands';
import type { AppFeature } from '../../feature';
import { alertActionSlot, alertDetailSlot } from '../alerts/slots';
import { assetDetailSlot } from '../assets/slots';
import { homeActionSlot, todaySlot } from '../home/slots';
import { keepTrendsOf } from '../trends/kept-trends';
import { inboxAddress, InboxScreen } from './inbox-screen';
import { AlertOrderButton, AlertOrders } from './order-alert';
import { newOrderAddress, OrderEditor } from './order-form';
import { pointsUnderWork } from './orders';
import { OrdersScreen } from './orders-screen';
import { reportDrafts, ReportProblemButton, ReportProblemScreen } from './report-problem';
import { AssetWork, WaitingRequests, YourWork } from './work-elsewhere';

const section = 'work';
const { access } = updateWorkOrder;

export const workOrdersFeature: AppFeature = {
  shelves: [reportDrafts],
  drafts: {
    noun: 'problem report',
    count: (state) => Object.keys(reportDrafts.select(state)).length,
  },
  whileInUse: keepTrendsOf(pointsUnderWork, 30),
  screens: [
    {
      path: '/work-orders/:id?',
      title: 'Work orders',
      section,
      listedAt: 0,
      component: OrdersScreen,
    },
    {
      path: `${inboxAddress}/:id?`,
      title: 'Requests',
      section,
      access,
      listedAt: 10,
      component: InboxScreen,
    },
    { path: newOrderAddress, title: 'New work order', section, access, component: OrderEditor },
    {
      path: '/work-orders/:id/edit',
      title: 'Edit work order',
      section,
      access,
      component: OrderEditor,
    },
    {
      path: '/report-problem',
      title: 'Report a problem',
      section,
      fullScreen: true,
      component: ReportProblemScreen,
    },
  ],
  fills: [
    todaySlot.fill(YourWork, 30),
    todaySlot.fill(WaitingRequests, 31),
    homeActionSlot.fill(ReportProblemButton, 20),
    assetDetailSlot.fill(AssetWork, 50),
    alertActionSlot.fill(AlertOrderButton, 20),
    alertDetailSlot.fill(AlertOrders, 50),
  ],
};
