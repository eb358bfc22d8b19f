import { manualClock } from '../../../dev/clocks';
import { createDatabase, dropDatabase, runSql, throwawayDatabase } from '../../../dev/databases';
import { createServer } from '../../src/create-server';
import { outsideServices } from '../../src/services/outside-services';
import { readSettings } from '../../src/settings';
import { client } from './client';

/** Friday, 07:00 in New York. */
export const startOfTests = '2027-01-08T12:00:00.000Z';

export function testParts(databaseUrl, { settings: values = {}, ...parts } = {}) {
  const settings = readSettings({
    DATABASE_URL: databaseUrl,
    JWT_SECRET: 'a secret that only tests use',
    PORT: '0',
    // Where the mocks of webhooks and brokers listen.
    ALLOWED_PRIVATE_NETWORKS: '127.0.0.1/32',
    ...values,
  });
  return {
    ...outsideServices(settings),
    settings,
    clock: manualClock(startOfTests),
    logger: { level: 'error' },
    ...parts,
  };
}

async function tablesContaining(databaseUrl, text) {
  const tables = await runSql(
    databaseUrl,
    "select tablename from pg_tables where schemaname = 'public'",
  );
  const searches = tables.map(
    ({ tablename }) =>
      `select '${tablename}' as name from "${tablename}" row where strpos(row::text, $1) > 0`,
  );
  return (await runSql(databaseUrl, searches.join(' union '), [text])).map(({ name }) => name);
}

/**
 * A real server on a free port and a database of its own. Give `databaseUrl` for a second server
 * on the same database. Other options replace parts of `createServer`.
 */
export async function startServer({ databaseUrl = undefined, ...options } = {}) {
  const database = databaseUrl
    ? { url: databaseUrl, drop: () => undefined }
    : await throwawayDatabase(process.env.TEMPLATE_DATABASE_URL);
  const parts = testParts(database.url, options);
  let running = createServer(parts);
  const registeredRoutes = [];
  running.http.addHook('onRoute', ({ method, url }) => registeredRoutes.push(`${method} ${url}`));
  const address = await running.start();
  parts.settings.PORT = Number(new URL(address).port);

  return {
    address,
    databaseUrl: database.url,
    clock: parts.clock,
    nobody: client(address),
    registeredRoutes,
    get running() {
      return running;
    },
    now: (offsetMs = 0) => new Date(parts.clock.now() + offsetMs).toISOString(),
    sql: (text, values?) => runSql(database.url, text, values),
    tablesContaining: (text) => tablesContaining(database.url, text),
    sweep: (lane?) => running.sweep(lane),
    /** Finishes the queued tasks that are due, such as deliveries. */
    runTasks: () => running.runTasks(),
    /** Moves the clock on without running any job. */
    skip: (ms) => parts.clock.set(parts.clock.now() + ms),
    /** Stops, does whatever should happen while no server runs, and starts on the same port. */
    async restart(whileDown = () => undefined) {
      await running.stop();
      await whileDown();
      running = createServer(parts);
      await running.start();
    },
    /** Takes a backup, and returns the function that restores it. */
    async backUp() {
      let backup;
      await this.restart(async () => (backup = await throwawayDatabase(database.url)));
      return () =>
        this.restart(async () => {
          await dropDatabase(database.url);
          await createDatabase(database.url, backup.url);
          await backup.drop();
        });
    },
    async stop() {
      await running.stop();
      await database.drop();
    },
  };
}
