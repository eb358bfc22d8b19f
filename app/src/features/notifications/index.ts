import type { AppFeature } from '../../feature';
import { backgroundSlot } from '../../navigation/shell-slots';
import { settingsSlot } from '../users/slots';
import { DeviceCard } from './device-card';
import { NoticeCards } from './notice-cards';
import { receivingNotices } from './receiving';

export const notificationsFeature: AppFeature = {
  ...receivingNotices,
  fills: [backgroundSlot.fill(NoticeCards), settingsSlot.fill(DeviceCard, -10)],
};
