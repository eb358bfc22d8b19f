import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import { notFound } from '@icm/domain/problems/general';
import type { FastifyPluginAsync, FastifyRequest } from 'fastify';

// Browsers keep the token in IndexedDB, so no script but our own may run.
const directives = {
  defaultSrc: ["'self'"],
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  // React Native for Web writes its styles at run time.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  connectSrc: ["'self'", 'data:', 'blob:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

const hashedName = /[.-][0-9a-f]{32}\./;

export const isApiAddress = ({ url }: FastifyRequest) => /^\/(api|ingest)(\/|\?|$)/.test(url);

export const wantsPage = ({ headers, url }: FastifyRequest) =>
  url === '/' || headers.accept?.includes('text/html');

/** Serves the exported web app from a folder. Every screen's address gets the same page. */
export function builtWebApp(root: string): FastifyPluginAsync {
  return async (http) => {
    await http.register(helmet, { contentSecurityPolicy: { useDefaults: false, directives } });
    await http.register(staticFiles, {
      root,
      wildcard: false,
      preCompressed: true,
      cacheControl: false,
      setHeaders(reply, path) {
        reply.header(
          'cache-control',
          hashedName.test(path) ? 'max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
    http.get('/*', (request, reply) => {
      if (isApiAddress(request) || !wantsPage(request)) throw notFound('address');
      return reply.sendFile('index.html');
    });
  };
}
