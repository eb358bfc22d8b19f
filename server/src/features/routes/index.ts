import { randomUUID } from 'node:crypto';
import { createRoute, deleteRoute, updateRoute, type NewStop } from '@icm/domain/routes/commands';
import { numbered, routes, type Route } from '@icm/domain/routes/route';
import { counted } from '@icm/domain/text/count';
import type { SiteReader } from '../../db/site-reader';
import type { Dependent, Equipment, FeatureFactory } from '../../feature';
import { onCommand } from '../../http/handlers';
import { source } from '../../sync/source';
import { checkStops, formsStayUsable, pointsKeepUsedNames } from './checks';
import { rememberFormerStops } from './former-stops';
import { routesReading, routesWithStop } from './queries';

async function checkedStops(site: SiteReader, given: NewStop[]) {
  const stops = numbered(given.map((stop) => ({ ...stop, id: stop.id ?? randomUUID() })));
  await checkStops(site, stops);
  return stops;
}

const routesVisiting = async (site: SiteReader, { assetId }: Equipment) =>
  assetId ? routesWithStop(site, { asset_id: assetId }) : [];

const listed = (all: Route[]) =>
  `${counted(all.length, 'route')}: ${all.map(({ name }) => name).join(', ')}`;

const removedWithEquipment: Dependent = {
  async describe(site, equipment) {
    const visiting = await routesVisiting(site, equipment);
    const reading = (await routesReading(site, equipment.pointIds)).filter(
      (route) => !visiting.some(({ id }) => id === route.id),
    );
    const sentences = [
      visiting.length > 0 && `Its stop will be removed from ${listed(visiting)}.`,
      reading.length > 0 &&
        `A number will be left without a point or limits on ${listed(reading)}.`,
    ];
    return sentences.filter(Boolean).join(' ') || null;
  },
  async release(site, equipment) {
    const shortened = (await routesVisiting(site, equipment)).map(({ id, stops }) => ({
      id,
      stops: numbered(stops.filter((stop) => stop.asset_id !== equipment.assetId)),
    }));
    await site.updateMany(routes, shortened);
  },
};

export const routesFeature: FeatureFactory = () => ({
  sources: [source(routes)],
  observers: [formsStayUsable, pointsKeepUsedNames, rememberFormerStops],
  dependents: [removedWithEquipment],
  routes: [
    onCommand(createRoute, async (site, input) =>
      site.insert(routes, { ...input, stops: await checkedStops(site, input.stops) }),
    ),

    onCommand(updateRoute, async (site, { stops, ...edit }) =>
      site.edit(routes, { ...edit, stops: stops && (await checkedStops(site, stops)) }),
    ),

    onCommand(deleteRoute, (site, { id }) => site.remove(routes, id)),
  ],
});
