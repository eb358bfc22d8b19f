import { socketPath } from '@icm/domain/api/protocol';
import {
  encodeSignal,
  heartbeat,
  heartbeatEveryMs,
  hello,
  SignalListeners,
  welcome,
} from '@icm/domain/sync/signals';
import type { FastifyInstance } from 'fastify';
import type { WebSocket } from 'ws';
import { accessChanged, findCallers, isMember } from '../auth/callers';
import type { Services } from '../services';
import { announceVersions } from './announce-versions';
import { Connection } from './sockets';

const closeCodes = { tryAgain: 1013, notAllowed: 4401 };

async function join(socket: WebSocket, token: string, services: Services) {
  const verified = await services.tokens.verify(token);
  const [caller] = verified ? await findCallers(services.database, [verified.sessionId]) : [];
  if (!caller || !isMember(caller.account)) return socket.close(closeCodes.notAllowed);
  if (socket.readyState !== socket.OPEN) return;

  const connection = new Connection(socket, caller.sessionId, caller.account);
  connection.send(welcome, {});
  services.sockets.add(connection);
  // Access may have changed between the check above and joining the list that hears of changes.
  await closeOutdated([connection], services);
}

/** Closes the sockets of people who signed out, were deactivated or have another role now. */
async function closeOutdated(connections: Connection[], { database }: Services) {
  const sessionIds = connections.map(({ sessionId }) => sessionId);
  const callers = await findCallers(database, sessionIds).catch(() => null);
  // A database outage must not look to a device as though it had been signed out.
  if (!callers) return connections.forEach(({ socket }) => socket.close(closeCodes.tryAgain));
  const roles = new Map(callers.map(({ sessionId, account }) => [sessionId, account.role]));
  for (const { sessionId, user, socket } of connections) {
    if (roles.get(sessionId) !== user.role) socket.close(closeCodes.notAllowed);
  }
}

function serve(socket: WebSocket, services: Services) {
  let token = '';
  let answeredPing = true;

  const greeting = new SignalListeners();
  greeting.on(hello, (data) => {
    token = data.token;
    join(socket, token, services).catch(() => socket.close(closeCodes.tryAgain));
  });

  const beat = async () => {
    if (!answeredPing) return socket.terminate();
    if (!(await services.tokens.verify(token))) return socket.close(closeCodes.notAllowed);
    answeredPing = false;
    socket.ping();
    socket.send(encodeSignal(heartbeat, {}));
  };
  // This measures the network, not plant time, so it does not follow the injected clock.
  const timer = setInterval(() => void beat(), heartbeatEveryMs);

  socket
    .once('message', (message: Buffer) => greeting.receive(message.toString()))
    .on('pong', () => (answeredPing = true))
    .once('close', () => clearInterval(timer));
}

export function registerSocketRoute(http: FastifyInstance, services: Services) {
  const { bus, sockets } = services;
  http.webSockets.route(socketPath, (socket) => serve(socket, services));

  announceVersions(services);
  bus.on(accessChanged, (_data, siteId) => void closeOutdated(sockets.of(siteId), services));
  // Signals were missed. A device that reconnects catches up on everything.
  bus.onReconnect(() => {
    const everyone = sockets.siteIds().flatMap((siteId) => sockets.of(siteId));
    everyone.forEach(({ socket }) => socket.close(closeCodes.tryAgain));
  });
}
