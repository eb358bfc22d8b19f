import { androidChannelOf, noticeSchema, type Notice } from '@icm/domain/notifications/notice';
import Constants from 'expo-constants';
import * as System from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { Notifications } from '../notifications';

const isRemote = ({ request: { trigger } }: System.Notification) =>
  trigger !== null && 'type' in trigger && trigger.type === 'push';

/** Calls back with the notice that a notification carries, if it is one of ours. */
function withNotice({ request }: System.Notification, listener: (notice: Notice) => void) {
  const { title, body, data } = request.content;
  const parsed = noticeSchema.safeParse({ ...data, title, body: body ?? '', data });
  if (parsed.success) listener(parsed.data);
}

// In front, the app draws its own banner, and passes a remote push on only if it is new.
System.setNotificationHandler({
  handleNotification: (notification) =>
    Promise.resolve({
      shouldShowBanner: false,
      shouldShowList: !isRemote(notification),
      shouldPlaySound: !isRemote(notification),
      shouldSetBadge: false,
    }),
});

/** Android asks for permission, and shows a notification, only once these exist. */
async function makeChannels() {
  if (Platform.OS !== 'android') return;
  await System.setNotificationChannelAsync(androidChannelOf({ category: 'alarm' }), {
    name: 'Alarms',
    importance: System.AndroidImportance.MAX,
    vibrationPattern: [0, 600, 200, 600, 200, 600],
  });
  await System.setNotificationChannelAsync(androidChannelOf({ category: 'warning' }), {
    name: 'Warnings and work',
    importance: System.AndroidImportance.HIGH,
  });
}

/** A notification that was tapped has left the tray, but it was shown. */
const tappedIds: string[] = [];

export const nativeNotifications: Notifications = {
  async permission() {
    await makeChannels();
    const { granted, canAskAgain } = await System.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'unasked' : 'denied';
  },
  ask: () => System.requestPermissionsAsync(),
  openSettings: () => Linking.openSettings(),

  announce: ({ title, body, data, ...rest }) =>
    System.scheduleNotificationAsync({
      identifier: rest.id,
      content: { title, body, data: { ...data, ...rest }, sound: true },
      trigger: Platform.OS === 'android' ? { channelId: androidChannelOf(rest) } : null,
    }),

  onOpened(listener) {
    function open(response: System.NotificationResponse | null) {
      if (!response) return;
      System.clearLastNotificationResponse();
      withNotice(response.notification, (notice) => {
        tappedIds.push(notice.id);
        listener(notice);
      });
    }
    open(System.getLastNotificationResponse());
    const subscription = System.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },

  remote: {
    async token() {
      const extra = Constants.expoConfig?.extra as { eas?: { projectId?: string } } | undefined;
      const projectId = extra?.eas?.projectId;
      return projectId ? (await System.getExpoPushTokenAsync({ projectId })).data : null;
    },
    async shownIds() {
      const ids = [...tappedIds];
      const tapped = System.getLastNotificationResponse()?.notification ?? [];
      for (const notification of (await System.getPresentedNotificationsAsync()).concat(tapped))
        withNotice(notification, ({ id }) => ids.push(id));
      return ids;
    },
    onReceived(listener) {
      const subscription = System.addNotificationReceivedListener((notification) => {
        if (isRemote(notification)) withNotice(notification, listener);
      });
      return () => subscription.remove();
    },
  },
};
