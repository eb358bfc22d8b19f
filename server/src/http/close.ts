import type { Clock } from '@icm/domain/time/clock';
import { second } from '@icm/domain/time/durations';
import type { FastifyInstance } from 'fastify';

const graceMs = 5 * second;
const idleCheckEveryMs = 50;

/** Stops listening and lets requests in hand finish, but does not wait for a phone out of range. */
export async function closeHttp(http: FastifyInstance, clock: Clock) {
  http.webSockets.close();
  // Node closes only the connections that are idle now, not those that fall idle afterwards.
  const idleCheck = setInterval(() => http.server.closeIdleConnections(), idleCheckEveryMs);
  const cancelDeadline = clock.after(graceMs, () => {
    http.server.closeAllConnections();
    http.webSockets.terminate();
  });
  try {
    await http.close();
  } finally {
    clearInterval(idleCheck);
    cancelDeadline();
  }
}
