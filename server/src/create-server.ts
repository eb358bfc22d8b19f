import compress from '@fastify/compress';
import { notFound, unreadableRequest } from '@icm/domain/problems/general';
import { hour } from '@icm/domain/time/durations';
import fastify, {
  LogController,
  type FastifyPluginAsync,
  type FastifyServerOptions,
} from 'fastify';
import { createCore, type CoreParts } from './create-core';
import { closeHttp } from './http/close';
import { errorHandler, sendProblem } from './http/errors';
import { registerRoutes } from './http/register-routes';
import { withServiceRoutes } from './http/service-routes';
import { WebSockets } from './http/web-sockets';
import { startSweepThread } from './jobs/sweep-thread';
import { lanes, slowLanes, Sweeper, type Lane } from './jobs/sweeps';
import { TaskQueue } from './jobs/task-queue';
import { collectionRoutes } from './sync/collection-routes';
import { beginEpochEverywhere } from './sync/epochs';
import { lostCommandsRoute } from './sync/lost-commands';
import { pullRoute } from './sync/pull';
import { registerSocketRoute } from './sync/socket-route';

export interface ServerParts extends CoreParts {
  logger: FastifyServerOptions['logger'];
  /** Serves the app to browsers at every address that the API does not have. */
  webApp?: FastifyPluginAsync;
  /** The built `sweep-worker`. Without it, the slow sweeps share the thread that answers requests. */
  sweepWorker?: URL;
}

export type Server = ReturnType<typeof createServer>;

export function createServer({ logger, webApp, sweepWorker, ...parts }: ServerParts) {
  const { settings, clock } = parts;
  const webSockets = new WebSockets();
  const http = fastify({
    logger,
    http: webSockets.serverOptions,
    // Long enough for the largest import on a slow link.
    requestTimeout: hour,
    logController: new LogController({ disableRequestLogging: true }),
    // Requests are not logged, so a logger with an id for each would be made for nothing.
    childLoggerFactory: (parent) => parent,
    frameworkErrors: (error, _request, reply) =>
      void sendProblem(reply, unreadableRequest(error.message)),
  });
  webSockets.attachTo(http.server);
  http.decorate('webSockets', webSockets);
  const { services, features, sweeps, close } = createCore(parts, http.log);
  const { database, bus } = services;
  const sources = features.flatMap((feature) => feature.sources ?? []);
  const routes = withServiceRoutes([
    ...features.flatMap((feature) => feature.routes ?? []),
    ...sources.flatMap(collectionRoutes),
    pullRoute(sources, services),
    lostCommandsRoute,
  ]);
  const constraints = features.flatMap((feature) => Object.entries(feature.constraints ?? {}));
  const sweeper = new Sweeper(sweeps, services);
  const workers = features.flatMap((feature) => feature.workers ?? []);
  const tasks = new TaskQueue(workers, services);
  let stopSweepThread: (() => Promise<void>) | undefined;

  async function prepareDatabase() {
    await database.migrate();
    await beginEpochEverywhere(database);
    await bus.connect();
  }

  async function prepareHttp() {
    http.setErrorHandler(errorHandler(Object.fromEntries(constraints), clock));
    http.setNotFoundHandler((_request, reply) => sendProblem(reply, notFound('address')));
    await http.register(compress, {
      encodings: ['gzip'],
      // Setting up gzip costs more than the rest of a small answer, such as a pull's.
      threshold: 8 * 1024,
      zlibOptions: { level: 1 },
      globalDecompression: false,
    });
    registerSocketRoute(http, services);
    await registerRoutes(http, routes, services);
    if (webApp) await http.register(webApp);
  }

  function startJobs() {
    stopSweepThread = sweepWorker && startSweepThread(sweepWorker, services);
    sweeper.start(lanes.filter((lane) => !sweepWorker || !slowLanes.includes(lane)));
    tasks.start();
  }

  async function stop() {
    await closeHttp(http, clock);
    await Promise.all([sweeper.stop(), stopSweepThread?.(), tasks.stop()]);
    await close();
  }

  /** Migrates, starts the jobs and listens. Resolves to the server's address. */
  async function start(): Promise<string> {
    try {
      await prepareDatabase();
      await prepareHttp();
      for (const feature of features) await feature.start?.();
      startJobs();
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
