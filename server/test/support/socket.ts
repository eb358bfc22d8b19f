import { once } from 'node:events';
import WebSocket from 'ws';

/** Connects as a device does, and resolves once the server has welcomed or refused it. */
export async function openSocket(server, token) {
  const socket = new WebSocket(`${server.address.replace('http', 'ws')}/api/socket`);
  const messages = [];
  socket.on('message', (message) => messages.push(JSON.parse(message.toString())));
  const closed = once(socket, 'close').then(([code]) => code);
  const send = (type, data) => socket.send(JSON.stringify({ type, data }));

  await once(socket, 'open');
  send('hello', { token });
  await Promise.race([once(socket, 'message'), closed]);

  return {
    send,
    closed,
    close: () => (socket.close(), closed),
    received: (type) => messages.filter((message) => message.type === type).map(({ data }) => data),
  };
}
