import { getHealth, getOpenApi } from '@icm/domain/api/service';
import { databaseUnavailable, sweepsStopped } from '@icm/domain/problems/general';
import { sweepAges } from '../jobs/sweep-ages';
import { onPublicCall } from './handlers';
import { metricsRoute } from './metrics';
import { openApiDocument } from './openapi';
import type { Route } from './route';

/** Adds the routes that speak of the server itself. */
export function withServiceRoutes(featureRoutes: Route[]): Route[] {
  let document: ReturnType<typeof openApiDocument> | undefined;
  const routes: Route[] = [
    ...featureRoutes,
    metricsRoute,

    onPublicCall(getHealth, async ({ services }, { sweeps }) => {
      const lanes = await sweepAges(services).catch(() => {
        throw databaseUnavailable();
      });
      if (sweeps && lanes.some(({ hasStopped }) => hasStopped)) throw sweepsStopped();
      return { status: 'ok' as const };
    }),

    onPublicCall(getOpenApi, () => {
      document ??= openApiDocument(routes.map(({ endpoint }) => endpoint));
      return Promise.resolve(document);
    }),
  ];
  return routes;
}
