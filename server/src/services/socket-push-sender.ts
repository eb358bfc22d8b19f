import { groupBy } from '@icm/domain/lists/group-by';
import { pushed } from '@icm/domain/notifications/notice';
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
      for (const [token, own] of groupBy(messages, (message) => message.token)) {
        const notices = own.map(({ notice }) => notice);
        byToken.get(token)?.forEach((connection) => connection.send(pushed, { notices }));
      }
      return Promise.resolve(
        messages.map(({ token }): PushResult =>
          byToken.has(token) ? { is: 'sent' } : { is: 'failed', reason: 'Not connected.' },
        ),
      );
    },
  };
}
