import { groupBy } from '@icm/domain/lists/group-by';
import { pushed } from '@icm/domain/notifications/notice';
import { encodeSignal } from '@icm/domain/sync/signals';
import type { Connection } from '../sync/sockets';
import type { PushResult, PushSender } from './push-sender';

const prefix = 'socket:';

/** Every signed-in device has this token, without asking for it. */
export const socketToken = (sessionId: string) => prefix + sessionId;

/** Pushes over open WebSockets, with all of one device's notices in one message. */
export function socketPushSender(connections: Connection[]): PushSender {
  const byToken = groupBy(connections, ({ sessionId }) => socketToken(sessionId));
  return {
    name: 'socket',
    accepts: (token) => token.startsWith(prefix),
    send(messages) {
      // Nearly every device is sent the same notices.
      const texts = new Map<string, string>();
      for (const [token, own] of groupBy(messages, (message) => message.token)) {
        const notices = own.map(({ notice }) => notice);
        const ids = notices.map(({ id }) => id).join();
        const text = texts.get(ids) ?? encodeSignal(pushed, { notices });
        texts.set(ids, text);
        byToken.get(token)?.forEach(({ socket }) => socket.send(text));
      }
      return Promise.resolve(
        messages.map(({ token }): PushResult =>
          byToken.has(token) ? { is: 'sent' } : { is: 'failed', reason: 'Not connected.' },
        ),
      );
    },
  };
}
