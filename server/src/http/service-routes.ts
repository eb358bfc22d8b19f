import { getHealth, getOpenApi } from '@icm/domain/api/service';
import { databaseUnavailable } from '@icm/domain/problems/general';
import { sql } from 'kysely';
import { onPublicCall } from './handlers';
import { openApiDocument } from './openapi';
import type { Route } from './route';

/** Adds the routes that speak of the server itself. */
export function withServiceRoutes(featureRoutes: Route[]): Route[] {
  let document: ReturnType<typeof openApiDocument> | undefined;
  const routes: Route[] = [
    ...featureRoutes,

    onPublicCall(getHealth, async ({ services }) => {
      await sql`select 1`.execute(services.database.global).catch(() => {
        throw databaseUnavailable();
      });
      return { status: 'ok' as const };
    }),

    onPublicCall(getOpenApi, () => {
      document ??= openApiDocument(routes.map(({ endpoint }) => endpoint));
      return Promise.resolve(document);
    }),
  ];
  return routes;
}
