import { channels } from '@icm/domain/notifications/channel';
import type { AppFeature } from '../../feature';
import { backgroundSlot } from '../../navigation/shell-slots';
import { settingsSlot } from '../users/slots';
import { deliveryLogAddress, DeliveryLogScreen } from './delivery-log';
import { DeviceCard } from './device-card';
import { NoticeCards } from './notice-cards';
import { NotificationsScreen } from './notifications-screen';
import { receivingNotices } from './receiving';

const forAdmins = { section: 'settings', access: channels.readers } as const;

export const notificationsFeature: AppFeature = {
  ...receivingNotices,
  screens: [
    {
      ...forAdmins,
      path: '/settings/notifications',
      title: 'Notifications',
      listedAt: 40,
      component: NotificationsScreen,
    },
    { ...forAdmins, path: deliveryLogAddress, title: 'Delivery log', component: DeliveryLogScreen },
  ],
  fills: [backgroundSlot.fill(NoticeCards), settingsSlot.fill(DeviceCard, -10)],
};
