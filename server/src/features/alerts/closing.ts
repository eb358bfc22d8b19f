import { sensors } from '@icm/domain/sensors/sensor';
import { counted } from '@icm/domain/text/count';
import { observe } from '../../db/observer';
import type { Dependent } from '../../feature';
import { activeAlerts, clearAlerts } from './store';

// No reading would ever come to clear these alerts.

export const closedWithEquipment: Dependent = {
  async describe(site, { pointIds }) {
    const { length } = await activeAlerts(site, 'point_id', pointIds);
    return length > 0 ? `${counted(length, 'alert')} will be closed.` : null;
  },
  async release(site, { assetId, pointIds }) {
    const note = `Its ${assetId ? 'asset' : 'point'} was deleted.`;
    await clearAlerts(site, await activeAlerts(site, 'point_id', pointIds), { note });
  },
};

export const closedWithSensor = observe(sensors, async (site, changes) => {
  const gone = changes
    .filter(
      ({ before, after }) => before && (after.deleted_at || before.point_id !== after.point_id),
    )
    .map(({ after }) => after.id);
  if (gone.length === 0) return;
  const note = 'Its sensor was retired or moved.';
  await clearAlerts(site, await activeAlerts(site, 'sensor_id', gone, 'stale'), { note });
});
