import { androidChannelOf, isUrgent } from '@icm/domain/notifications/notice';
import { day, second } from '@icm/domain/time/durations';
import {
  Expo,
  type ExpoPushMessage,
  type ExpoPushReceipt,
  type ExpoPushTicket,
} from 'expo-server-sdk';
import { Agent, type Dispatcher } from 'undici';
import type { PushMessage, PushResult, PushSender } from './push-sender';

const timeoutMs = 15 * second;

const toExpo = ({ token, notice }: PushMessage): ExpoPushMessage => ({
  to: token,
  title: notice.title,
  body: notice.body,
  data: { ...notice.data, id: notice.id, category: notice.category, created_at: notice.created_at },
  // The phone replaces a notification that has the same id, so a repeat is shown once.
  collapseId: notice.id,
  tag: notice.id,
  channelId: androidChannelOf(notice),
  // At Android's normal priority a sleeping phone is not woken.
  priority: 'high',
  interruptionLevel: isUrgent(notice) ? 'time-sensitive' : 'active',
  sound: 'default',
  ttl: day / second,
});

/** Expo's messages quote the token, so only its codes are passed on to logs. */
function resultOf(answer: ExpoPushTicket | ExpoPushReceipt): PushResult {
  if (answer.status === 'ok') return { is: 'sent', ticket: 'id' in answer ? answer.id : undefined };
  const code = answer.details?.error ?? 'an error';
  if (code === 'DeviceNotRegistered') return { is: 'unregistered' };
  return { is: 'failed', reason: `Expo reported ${code}.` };
}

function withoutTokens({ statusCode, code = '' }: { statusCode?: number; code?: string }): never {
  throw new Error(
    statusCode ? `Expo answered ${`${statusCode} ${code}`.trim()}.` : 'Expo could not be reached.',
  );
}

/** Reaches locked phones through Expo's push service. Give it at most 100 messages at a time. */
export function expoPushSender(
  accessToken: string | undefined,
  httpAgent: Dispatcher = new Agent({ headersTimeout: timeoutMs, bodyTimeout: timeoutMs }),
): PushSender {
  const expo = new Expo({ accessToken, httpAgent });

  async function tickets(messages: ExpoPushMessage[]): Promise<ExpoPushTicket[]> {
    try {
      return await expo.sendPushNotificationsAsync(messages);
    } catch (error) {
      // One phone with another publisher's build of the app must not silence the rest.
      const isMixed = (error as { code?: string }).code === 'PUSH_TOO_MANY_EXPERIENCE_IDS';
      if (!isMixed || messages.length === 1) throw error;
      return (await Promise.all(messages.map((message) => tickets([message])))).flat();
    }
  }

  return {
    name: 'expo',
    accepts: (token) => Expo.isExpoPushToken(token),
    send: async (messages) =>
      (await tickets(messages.map(toExpo)).catch(withoutTokens)).map(resultOf),
    async receipts(ids) {
      const receipts = await expo.getPushNotificationReceiptsAsync(ids).catch(withoutTokens);
      return new Map(Object.entries(receipts).map(([id, receipt]) => [id, resultOf(receipt)]));
    },
  };
}
