import { assets } from '@icm/domain/assets/asset';
import { points } from '@icm/domain/points/point';
import { invalidField } from '@icm/domain/problems/general';
import { heldReadingChanged, meterTaken } from '@icm/domain/problems/work';
import {
  createHourMeter,
  deleteHourMeter,
  getRunHoursLog,
  hoursSchema,
  reviewHeldReading,
  swapHourMeter,
} from '@icm/domain/run-hours/commands';
import { hoursShownBy } from '@icm/domain/run-hours/meter-rules';
import { hourMeters, type RunHoursEntry } from '@icm/domain/run-hours/run-hours';
import { sql } from 'kysely';
import type { SiteReader } from '../../db/site-reader';
import type { Dependent, Equipment, FeatureFactory } from '../../feature';
import { onCommand, onQuery } from '../../http/handlers';
import { newestFirst } from '../../sync/newest-first';
import { source } from '../../sync/source';
import { logEdits, recordHours } from './log';
import { readMeters } from './read-meters';

const metersOn = (site: SiteReader, { pointIds }: Equipment) =>
  site.where(hourMeters, sql`point_id = any(${pointIds}::uuid[])`);

const unlinkedWithPoint: Dependent = {
  async describe(site, equipment) {
    const isFed = (await metersOn(site, equipment)).length > 0;
    return isFed ? 'Run hours will no longer follow the hour meter.' : null;
  },
  async release(site, equipment) {
    for (const { id } of await metersOn(site, equipment)) await site.remove(hourMeters, id);
  },
};

export const runHoursFeature: FeatureFactory = () => ({
  sources: [source(hourMeters)],
  constraints: { hour_meters_one_per_asset: meterTaken },
  observers: [logEdits],
  dependents: [unlinkedWithPoint],
  sweeps: [{ name: 'read hour meters', lane: 'upkeep', run: readMeters }],
  routes: [
    onQuery(getRunHoursLog, async (site, { id, ...page }) => {
      await site.get(assets, id);
      const log = sql<RunHoursEntry>`
        select id, asset_id, at, hours, source, user_id, voided_by from run_hours_log
        where site_id = ${site.id} and asset_id = ${id}`;
      return newestFirst(site, log, 'at', page);
    }),

    onCommand(createHourMeter, async (site, input) => {
      const { asset_id } = await site.getLive(points, input.point_id, 'point_id');
      return site.insert(hourMeters, { ...input, asset_id, offset_hours: 0 });
    }),

    onCommand(deleteHourMeter, (site, { id }) => site.remove(hourMeters, id)),

    onCommand(reviewHeldReading, async (site, { id, value, accept }) => {
      const { held, asset_id, offset_hours } = await site.get(hourMeters, id);
      if (held?.value !== value) throw heldReadingChanged();
      if (accept) {
        const hours = hoursShownBy(value, offset_hours);
        if (!hoursSchema.safeParse(hours).success) {
          throw invalidField('value', 'No asset can have run that many hours.');
        }
        await recordHours(site, { asset_id, at: held.at, hours, source: 'meter' });
      }
      return site.update(hourMeters, { id, held: null });
    }),

    onCommand(swapHourMeter, async (site, { id, new_reading, run_hours }) => {
      const { asset_id } = await site.get(hourMeters, id);
      await recordHours(site, { asset_id, at: site.actedAt, hours: run_hours, source: 'swap' });
      const offset_hours = run_hours - new_reading;
      return site.update(hourMeters, { id, offset_hours, read_until: site.actedAt, held: null });
    }),
  ],
});
