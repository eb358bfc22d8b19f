import { isUrgent, type Notice } from '@icm/domain/notifications/notice';
import { Listeners } from '../../sync/listeners';
import type { Notifications, Permission } from '../notifications';
import { chime } from './chime';

const opened = new Listeners<Notice>();

function permission(): Permission {
  // Safari on an iPhone has none for a page.
  if (typeof Notification === 'undefined') return 'denied';
  return Notification.permission === 'default' ? 'unasked' : Notification.permission;
}

export const browserNotifications: Notifications = {
  permission: () => Promise.resolve(permission()),
  ask: () => Notification.requestPermission(),
  onOpened: (listener) => opened.add(listener),

  async announce(notice, withSound) {
    const hasSounded = withSound && chime(isUrgent(notice));
    if (permission() !== 'granted') return;
    const options = {
      body: notice.body,
      icon: '/icon.svg',
      // Several tabs then make one notification between them.
      tag: notice.id,
      requireInteraction: isUrgent(notice),
      silent: hasSounded || !withSound,
    };
    try {
      const shown = new Notification(notice.title, options);
      shown.onclick = () => {
        focus();
        shown.close();
        void opened.tell(notice);
      };
    } catch {
      // Chrome on Android lets only a service worker make one.
      const worker = await navigator.serviceWorker.getRegistration();
      await worker?.showNotification(notice.title, options);
    }
  },
};
