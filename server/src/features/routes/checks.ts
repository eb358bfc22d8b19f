import { isLive, type Collection } from '@icm/domain/api/collection';
import { assets } from '@icm/domain/assets/asset';
import { formTemplates } from '@icm/domain/forms/form-template';
import { describeMissingPoint, lacksPoint, pointNameKey } from '@icm/domain/forms/resolve';
import { points } from '@icm/domain/points/point';
import { notFound } from '@icm/domain/problems/general';
import { formInUse, pointNameInUse, pointsUnresolved } from '@icm/domain/problems/rounds';
import type { Stop } from '@icm/domain/routes/route';
import { observe } from '../../db/observer';
import type { SiteReader } from '../../db/site-reader';
import { fieldsAlong, routesWithStop } from './queries';

async function checkLive(
  site: SiteReader,
  collection: Collection,
  stops: Stop[],
  field: 'asset_id' | 'form_template_id',
) {
  const found = await site.findMany(
    collection,
    stops.map((stop) => stop[field]),
  );
  const live = new Set(found.filter(isLive).map(({ id }) => id));
  const index = stops.findIndex((stop) => !live.has(stop[field]));
  if (index >= 0) throw notFound(collection.noun, `stops.${index}.${field}`);
}

async function missingPoints(site: SiteReader, stops: Stop[]) {
  const missing = (await fieldsAlong(site, stops)).filter(({ field }) => lacksPoint(field));
  const found = await site.findMany(
    assets,
    missing.map(({ stop }) => stop.asset_id),
  );
  const tags = new Map(found.map(({ id, tag }) => [id, tag]));
  return missing.map(({ stop, field }) => ({
    stop,
    field,
    message: describeMissingPoint(field, tags.get(stop.asset_id) ?? ''),
  }));
}

export async function checkStops(site: SiteReader, stops: Stop[]) {
  await checkLive(site, assets, stops, 'asset_id');
  await checkLive(site, formTemplates, stops, 'form_template_id');
  const errors = (await missingPoints(site, stops)).map(({ stop, message }) => ({
    field: `stops.${stops.indexOf(stop)}.form_template_id`,
    message,
  }));
  if (errors.length > 0) throw pointsUnresolved(errors);
}

/** A form on a route can be neither deleted nor given a field that one of its stops cannot record. */
export const formsStayUsable = observe(formTemplates, async (site, changes) => {
  for (const { before, after } of changes) {
    if (!before || (isLive(after) && before.fields === after.fields)) continue;
    const using = await routesWithStop(site, { form_template_id: after.id });
    if (using[0] && !isLive(after)) throw formInUse(`the route "${using[0].name}"`);

    const stops = using.flatMap((route) => route.stops);
    const missing = await missingPoints(
      site,
      stops.filter((stop) => stop.form_template_id === after.id),
    );
    const errors = missing.map(({ field, message }) => ({
      field: `fields.${after.fields.findIndex(({ key }) => key === field.key)}.point_name`,
      message,
    }));
    if (errors.length > 0) throw pointsUnresolved(errors);
  }
});

/** After such a renaming, the route's numbers would quietly stop raising alerts. */
export const pointsKeepUsedNames = observe(points, async (site, changes) => {
  for (const { before, after } of changes) {
    const oldName = pointNameKey(before?.name ?? after.name);
    if (oldName === pointNameKey(after.name)) continue;
    for (const route of await routesWithStop(site, { asset_id: after.asset_id })) {
      const stops = route.stops.filter((stop) => stop.asset_id === after.asset_id);
      const missing = await missingPoints(site, stops);
      if (missing.some(({ field }) => pointNameKey(field.point_name ?? '') === oldName)) {
        throw pointNameInUse(route.name);
      }
    }
  }
});
