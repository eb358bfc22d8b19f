import { formTemplates } from '@icm/domain/forms/form-template';
import { fieldResolver } from '@icm/domain/forms/resolve';
import { points } from '@icm/domain/points/point';
import { routes, type Stop } from '@icm/domain/routes/route';
import { sql } from 'kysely';
import type { SiteReader } from '../../db/site-reader';

/** The live routes with a stop that has these values. */
export const routesWithStop = (site: SiteReader, stop: Partial<Stop>) =>
  site.where(routes, sql`deleted_at is null and stops @> ${JSON.stringify([stop])}::jsonb`);

/** Every point, deleted or not, that is on one of the stops' assets or is named by its id. */
export function pointsAt(
  site: SiteReader,
  stops: Pick<Stop, 'asset_id'>[],
  named: { point_id?: string | null }[],
) {
  const assetIds = stops.map((stop) => stop.asset_id);
  const pointIds = named.flatMap(({ point_id }) => point_id ?? []);
  return site.where(
    points,
    sql`asset_id = any(${assetIds}::uuid[]) or id = any(${pointIds}::uuid[])`,
  );
}

/** Each field that the current forms ask at these stops, with its point. */
export async function fieldsAlong(site: SiteReader, stops: Stop[]) {
  const found = await site.findMany(
    formTemplates,
    stops.map((stop) => stop.form_template_id),
  );
  const fieldsOf = new Map(found.map((form) => [form.id, form.fields]));
  const resolve = fieldResolver(await pointsAt(site, stops, [...fieldsOf.values()].flat()));
  return stops.flatMap((stop) =>
    resolve(fieldsOf.get(stop.form_template_id) ?? [], stop.asset_id).map((field) => ({
      stop,
      field,
    })),
  );
}

/** The live routes on which a field records to one of these points. */
export async function routesReading(site: SiteReader, pointIds: string[]) {
  const all = await routesWithStop(site, {});
  const fields = await fieldsAlong(
    site,
    all.flatMap((route) => route.stops),
  );
  const reading = new Set(
    fields
      .filter(({ field }) => field.point && pointIds.includes(field.point.id))
      .map(({ stop }) => stop),
  );
  return all.filter((route) => route.stops.some((stop) => reading.has(stop)));
}
