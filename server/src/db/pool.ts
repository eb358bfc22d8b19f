import pg from 'pg';

const { builtins } = pg.types;
const parseTimestamp = pg.types.getTypeParser(builtins.TIMESTAMPTZ) as (text: string) => Date;

// Rows leave the driver in the shape that the API sends, so nothing has to map them.
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
types.setTypeParser(builtins.DATE, (text) => text);
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.NUMERIC, Number);

export const longestSilenceMs = 30_000;

export function connectionSettings(url: string): pg.ClientConfig {
  return {
    connectionString: url,
    types,
    // Compiling takes longer than our queries do, and stale statistics can set it off.
    options: '-c jit=off',
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    connectionTimeoutMillis: 30_000,
    // A process that hangs inside a write would otherwise keep its site's lock for ever.
    idle_in_transaction_session_timeout: longestSilenceMs,
  };
}

/** An alarm after a quiet hour should not wait for a new connection. */
const keptOpen = 2;

export function createPool(url: string, size: number): pg.Pool {
  const pool = new pg.Pool({
    ...connectionSettings(url),
    min: keptOpen,
    max: size,
    pipeline: true,
  });
  // A broken connection fails its query and is replaced. Unheard, it would also end the process.
  const ignore = () => undefined;
  return pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
}
