import type { IncomingMessage, Server } from 'node:http';
import { WebSocketServer, type WebSocket } from 'ws';

declare module 'fastify' {
  interface FastifyInstance {
    webSockets: WebSockets;
  }
}

function headWithoutUpgrade({ method, url, httpVersion, headersDistinct }: IncomingMessage) {
  const fields = Object.entries(headersDistinct).flatMap(([name, values = []]) =>
    name === 'upgrade' ? [] : values.map((value) => `${name}: ${value}\r\n`),
  );
  return Buffer.from(`${method} ${url} HTTP/${httpVersion}\r\n${fields.join('')}\r\n`, 'latin1');
}

/**
 * Accepts WebSockets at their paths, and declines every other upgrade. Java's client offers HTTP/2
 * with each request, and Node leaves such a request's body unread, so it is fed in again as a plain one.
 */
export class WebSockets {
  private readonly acceptor = new WebSocketServer({ noServer: true, maxPayload: 64 * 1024 });
  private readonly routes = new Map<string | undefined, (socket: WebSocket) => void>();

  constructor(server: Server) {
    server.on('upgrade', (request, connection, rest) => {
      const serve = this.routes.get(request.url?.split('?')[0]);
      if (serve) {
        this.acceptor.handleUpgrade(request, connection, rest, (socket) =>
          serve(socket.on('error', () => socket.terminate())),
        );
      } else {
        connection.unshift(Buffer.concat([headWithoutUpgrade(request), rest]));
        server.emit('connection', connection);
      }
    });
  }

  route(path: string, serve: (socket: WebSocket) => void) {
    this.routes.set(path, serve);
  }

  close() {
    this.acceptor.close();
    this.acceptor.clients.forEach((socket) => socket.close());
  }

  /** Ends those that have not answered the request to close. */
  terminate() {
    this.acceptor.clients.forEach((socket) => socket.terminate());
  }
}
