import compress from '@fastify/compress';
import websocket from '@fastify/websocket';
import { notFound, unreadableRequest } from '@icm/domain/problems/general';
import type { Clock } from '@icm/domain/time/clock';
import { hour } from '@icm/domain/time/durations';
import fastify, {
  LogController,
  type FastifyPluginAsync,
  type FastifyServerOptions,
} from 'fastify';
import { Tokens } from './auth/tokens';
import { Bus } from './db/bus';
import { Database } from './db/database';
import { createFeatures } from './features/index';
import { closeHttp } from './http/close';
import { errorHandler, sendProblem } from './http/errors';
import { registerRoutes } from './http/register-routes';
import { withServiceRoutes } from './http/service-routes';
import { Sweeper, type Lane } from './jobs/sweeps';
import { TaskQueue } from './jobs/task-queue';
import type { Services } from './services';
import { NetworkGuard } from './services/network-guard';
import type { OutsideServices } from './services/outside-services';
import type { Settings } from './settings';
import { collectionRoutes } from './sync/collection-routes';
import { beginEpochEverywhere, beginEpochsAfterOutages } from './sync/epochs';
import { lostCommandsRoute } from './sync/lost-commands';
import { pullRoute } from './sync/pull';
import { registerSocketRoute } from './sync/socket-route';
import { Sockets } from './sync/sockets';

export interface ServerParts extends OutsideServices {
  settings: Settings;
  clock: Clock;
  logger: FastifyServerOptions['logger'];
  /** Serves the app to browsers at every address that the API does not have. */
  webApp?: FastifyPluginAsync;
}

export type Server = ReturnType<typeof createServer>;

export function createServer({ settings, clock, logger, webApp, ...outside }: ServerParts) {
  const http = fastify({
    logger,
    // Long enough for the largest import on a slow link.
    requestTimeout: hour,
    logController: new LogController({ disableRequestLogging: true }),
    // Requests are not logged, so a logger with an id for each would be made for nothing.
    childLoggerFactory: (parent) => parent,
    frameworkErrors: (error, _request, reply) =>
      void sendProblem(reply, unreadableRequest(error.message)),
  });
  const database = new Database(settings.DATABASE_URL, clock);
  const bus = new Bus(settings.DATABASE_URL, http.log);
  const tokens = new Tokens(settings.JWT_SECRET, clock);
  const services: Services = {
    ...outside,
    settings,
    clock,
    log: http.log,
    database,
    bus,
    tokens,
    sockets: new Sockets(),
    networkGuard: new NetworkGuard(settings.ALLOWED_PRIVATE_NETWORKS),
  };

  const features = createFeatures(services);
  const sources = features.flatMap((feature) => feature.sources ?? []);
  const routes = withServiceRoutes([
    ...features.flatMap((feature) => feature.routes ?? []),
    ...sources.flatMap(collectionRoutes),
    pullRoute(sources, services),
    lostCommandsRoute,
  ]);
  const constraints = features.flatMap((feature) => Object.entries(feature.constraints ?? {}));
  const sweeps = features.flatMap((feature) => feature.sweeps ?? []);
  const sweeper = new Sweeper(sweeps, services);
  const workers = features.flatMap((feature) => feature.workers ?? []);
  const tasks = new TaskQueue(workers, services);
  database.addObservers(features.flatMap((feature) => feature.observers ?? []));

  async function prepareDatabase() {
    await database.migrate();
    await beginEpochEverywhere(database);
    beginEpochsAfterOutages(database, bus);
    await bus.connect();
  }

  async function prepareHttp() {
    http.setErrorHandler(errorHandler(Object.fromEntries(constraints)));
    http.setNotFoundHandler((_request, reply) => sendProblem(reply, notFound('address')));
    await http.register(compress, {
      encodings: ['gzip'],
      // Setting up gzip costs more than the rest of a small answer, such as a pull's.
      threshold: 8 * 1024,
      zlibOptions: { level: 1 },
      globalDecompression: false,
    });
    await http.register(websocket, { options: { maxPayload: 64 * 1024 } });
    registerSocketRoute(http, services);
    await registerRoutes(http, routes, services);
    if (webApp) await http.register(webApp);
  }

  async function stop() {
    await closeHttp(http, clock);
    await Promise.all([sweeper.stop(), tasks.stop()]);
    for (const feature of features.toReversed()) await feature.stop?.();
    await bus.close();
    await database.close();
  }

  /** Migrates, starts the jobs and listens. Resolves to the server's address. */
  async function start(): Promise<string> {
    try {
      await prepareDatabase();
      await prepareHttp();
      for (const feature of features) await feature.start?.();
      sweeper.start();
      tasks.start();
      return await http.listen({ host: settings.HOST, port: settings.PORT });
    } catch (error) {
      await stop();
      throw error;
    }
  }

  return {
    start,
    stop,
    sweep: (lane?: Lane) => sweeper.run(lane),
    runTasks: () => tasks.drain(),
    routes,
    sweeps,
    services,
    http,
  };
}
