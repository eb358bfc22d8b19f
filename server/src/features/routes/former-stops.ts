import { routes, type Route } from '@icm/domain/routes/route';
import { observe } from '../../db/observer';
import type { SiteReader } from '../../db/site-reader';

export const rememberFormerStops = observe(routes, async (site, changes) => {
  for (const { before, after } of changes) {
    const kept = new Set(after.stops.map(({ id }) => id));
    const removed = before?.stops.filter(({ id }) => !kept.has(id)) ?? [];
    if (removed.length === 0) continue;
    const rows = removed.map(({ id, asset_id, form_template_id }) => ({
      site_id: site.id,
      route_id: after.id,
      id,
      asset_id,
      form_template_id,
    }));
    await site
      .insertInto('former_stops')
      .values(rows)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
});

/** The stops with these ids that the route has, or once had. */
export async function stopsEverOn(site: SiteReader, route: Route, ids: string[]) {
  if (ids.length === 0) return [];
  const former = await site
    .selectFrom('former_stops')
    .select(['id', 'asset_id', 'form_template_id'])
    .where('route_id', '=', route.id)
    .where('id', 'in', ids)
    .execute();
  const known = new Map([...former, ...route.stops].map((stop) => [stop.id, stop]));
  return ids.flatMap((id) => known.get(id) ?? []);
}
