import type { IncomingMessage, Server, ServerOptions } from 'node:http';
import { WebSocketServer, type WebSocket } from 'ws';

declare module 'fastify' {
  interface FastifyInstance {
    webSockets: WebSockets;
  }
}

declare module 'http' {
  interface ServerOptions {
    /** Node 20 ignores it. */
    shouldUpgradeCallback?: (request: IncomingMessage) => boolean;
  }
}

function headWithoutUpgrade({ method, url, httpVersion, headersDistinct }: IncomingMessage) {
  const fields = Object.entries(headersDistinct).flatMap(([name, values = []]) =>
    name === 'upgrade' ? [] : values.map((value) => `${name}: ${value}\r\n`),
  );
  return Buffer.from(`${method} ${url} HTTP/${httpVersion}\r\n${fields.join('')}\r\n`, 'latin1');
}

/**
 * Accepts WebSockets at their paths, and declines every other upgrade, such as the offer of HTTP/2
 * that Java's client makes with each request.
 */
export class WebSockets {
  private readonly acceptor = new WebSocketServer({ noServer: true, maxPayload: 64 * 1024 });
  private readonly routes = new Map<string | undefined, (socket: WebSocket) => void>();

  readonly serverOptions: ServerOptions = {
    shouldUpgradeCallback: (request) => this.routeOf(request) !== undefined,
  };

  attachTo(server: Server) {
    server.on('upgrade', (request, connection, rest) => {
      const serve = this.routeOf(request);
      if (serve) {
        this.acceptor.handleUpgrade(request, connection, rest, (socket) =>
          serve(socket.on('error', () => socket.terminate())),
        );
      } else {
        // Where Node cannot decline, it leaves the body unread, so the request is fed in again.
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

  private routeOf({ url }: IncomingMessage) {
    return this.routes.get(url?.split('?')[0]);
  }
}
