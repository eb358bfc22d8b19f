import type { Settings } from '../settings';
import { mixpanelAnalytics, type Analytics } from './analytics';
import { expoPushSender } from './expo-push-sender';
import { smtpMailer, type Mailer } from './mailer';
import type { PushSender } from './push-sender';

export interface OutsideServices {
  /** Those that work from the queue, beside the server's own WebSocket. */
  pushSenders: PushSender[];
  mailer?: Mailer;
  analytics?: Analytics;
}

/** The real clients of the services that the host has set up. By default there is none. */
export function outsideServices(settings: Settings): OutsideServices {
  const { EXPO_PUSH, EXPO_ACCESS_TOKEN, SMTP_URL, MAIL_FROM, MIXPANEL_TOKEN, MIXPANEL_URL } =
    settings;
  return {
    pushSenders: EXPO_PUSH ? [expoPushSender(EXPO_ACCESS_TOKEN)] : [],
    mailer: SMTP_URL && MAIL_FROM ? smtpMailer(SMTP_URL, MAIL_FROM) : undefined,
    analytics: MIXPANEL_TOKEN ? mixpanelAnalytics(MIXPANEL_TOKEN, MIXPANEL_URL) : undefined,
  };
}
