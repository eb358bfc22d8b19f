import { headers, protocolVersion } from '@icm/domain/api/protocol';
import { protocolMismatch, tooLarge } from '@icm/domain/problems/general';
import { create as contentDisposition } from 'content-disposition';
import type { FastifyInstance } from 'fastify';
import type { Services } from '../services';
import { inputOf } from './input';
import { timingHook } from './metrics';
import { FileAnswer, type Respond, type Route } from './route';

declare module 'fastify' {
  interface FastifyRequest {
    respond: Respond;
  }
}

function addRoute(http: FastifyInstance, route: Route, services: Services) {
  const { endpoint } = route;
  http.route({
    method: endpoint.method,
    url: endpoint.path,
    bodyLimit: endpoint.maxBodyBytes,
    // Answers to writes are small, and can hold secrets.
    ...(endpoint.method !== 'GET' && { compress: false }),

    async onRequest(request, reply) {
      reply.headers({
        [headers.protocol]: protocolVersion,
        [headers.serverTime]: services.clock.now(),
        'cache-control': 'no-store',
        'x-content-type-options': 'nosniff',
      });
      if ((request.headers[headers.protocol] ?? protocolVersion) !== protocolVersion) {
        throw protocolMismatch();
      }
      request.respond = await route.admit({ request, reply, services });
    },

    async handler(request, reply) {
      const { bodyLimit } = request.routeOptions;
      if (Number(request.headers['content-length']) > bodyLimit) throw tooLarge(bodyLimit);

      const answer = await request.respond(inputOf(endpoint, request) as never);
      reply.status(endpoint.status ?? 200);
      if (!(answer instanceof FileAnswer)) return answer;
      reply.type(answer.mediaType).header('content-disposition', contentDisposition(answer.name));
      return answer.content;
    },

    onResponse: services.settings.METRICS_TOKEN ? timingHook(endpoint, services) : [],
  });
}

/** Takes a body as JSON whatever its declared type, because `curl -d` declares a form. */
function readBodiesAsJson(http: FastifyInstance) {
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.removeAllContentTypeParsers();
  for (const type of ['application/json', '*']) {
    http.addContentTypeParser<string>(type, { parseAs: 'string' }, (request, body, done) =>
      body === '' ? done(null, undefined) : void parseJson(request, body, done),
    );
  }
}

/** Leaves a body unread, for the handler to stream from `request.raw`. */
function leaveBodiesUnread(http: FastifyInstance) {
  http.removeAllContentTypeParsers();
  http.addContentTypeParser('*', (_request, _body, done) => done(null));
}

export async function registerRoutes(http: FastifyInstance, routes: Route[], services: Services) {
  http.decorateRequest('respond');
  for (const takesFile of [false, true]) {
    await http.register((scope, _options, done) => {
      (takesFile ? leaveBodiesUnread : readBodiesAsJson)(scope);
      routes
        .filter(({ endpoint }) => Boolean(endpoint.accepts) === takesFile)
        .forEach((route) => addRoute(scope, route, services));
      done();
    });
  }
}
