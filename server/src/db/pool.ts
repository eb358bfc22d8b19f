import { Socket } from 'node:net';
import pg from 'pg';

const { builtins } = pg.types;
const parseTimestamp = pg.types.getTypeParser(builtins.TIMESTAMPTZ) as (text: string) => Date;

/** `2027-01-08 12:00:01.5+00` needs only rearranging, which is several times quicker than a Date. */
function instantFrom(text: string) {
  if (text[4] !== '-' || !text.endsWith('+00')) return parseTimestamp(text).toISOString();
  const milliseconds = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}

// Rows leave the driver in the shape that the API sends, so nothing has to map them.
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.TIMESTAMPTZ, instantFrom);
types.setTypeParser(builtins.DATE, (text) => text);
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.NUMERIC, Number);

export const longestSilenceMs = 30_000;

export function connectionSettings(url: string): pg.ClientConfig {
  return {
    connectionString: url,
    types,
    // Compiling takes longer than our queries do, and stale statistics can set it off.
    options: '-c jit=off -c timezone=UTC',
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    connectionTimeoutMillis: 30_000,
    // A process that hangs inside a write would otherwise keep its site's lock for ever.
    idle_in_transaction_session_timeout: longestSilenceMs,
  };
}

/** An alarm after a quiet hour should not wait for a new connection. */
const keptOpen = 2;

/** The pool keeps its open connections in `sockets`. */
export function createPool(url: string, size: number, sockets: Set<Socket>): pg.Pool {
  const pool = new pg.Pool({
    ...connectionSettings(url),
    min: keptOpen,
    max: size,
    pipeline: true,
    stream() {
      const socket = new Socket();
      sockets.add(socket);
      return socket.once('close', () => sockets.delete(socket));
    },
  });
  // A broken connection fails its query and is replaced. Unheard, it would also end the process.
  const ignore = () => undefined;
  return pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
}
