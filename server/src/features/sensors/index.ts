import { points } from '@icm/domain/points/point';
import { sensorTaken } from '@icm/domain/problems/equipment';
import { createSensor, retireSensor, updateSensor } from '@icm/domain/sensors/commands';
import { sensors, sensorWithHealthSchema } from '@icm/domain/sensors/sensor';
import { counted } from '@icm/domain/text/count';
import { sql } from 'kysely';
import type { SiteReader } from '../../db/site-reader';
import type { Dependent, Equipment, FeatureFactory } from '../../feature';
import { onCommand } from '../../http/handlers';
import { source } from '../../sync/source';
import { oneWithHealth, withHealth } from './health';

const sensorsOn = (site: SiteReader, { pointIds }: Equipment) =>
  site.where(sensors, sql`point_id = any(${pointIds}::uuid[]) and deleted_at is null`);

const retiredWithEquipment: Dependent = {
  async describe(site, equipment) {
    const { length } = await sensorsOn(site, equipment);
    return length > 0 ? `${counted(length, 'sensor')} will be retired.` : null;
  },
  async release(site, equipment) {
    const retirements = (await sensorsOn(site, equipment)).map(({ id }) => ({
      id,
      deleted_at: site.now,
    }));
    await site.updateMany(sensors, retirements);
  },
};

export const sensorsFeature: FeatureFactory = () => ({
  sources: [source(sensors, { enrich: withHealth, enrichedSchema: sensorWithHealthSchema })],
  constraints: { sensors_live_channel: sensorTaken },
  dependents: [retiredWithEquipment],
  routes: [
    onCommand(createSensor, async (site, input) => {
      await site.getLive(points, input.point_id, 'point_id');
      // Silence counts from when the server could first have heard the sensor.
      return oneWithHealth(site, await site.insert(sensors, { ...input, created_at: site.now }));
    }),

    onCommand(updateSensor, async (site, edit) => {
      if (edit.point_id) await site.getLive(points, edit.point_id, 'point_id');
      return oneWithHealth(site, await site.edit(sensors, edit));
    }),

    onCommand(retireSensor, async (site, { id }) =>
      oneWithHealth(site, await site.remove(sensors, id)),
    ),
  ],
});
