import { randomUUID } from 'node:crypto';
import { sensedPoint } from './sensing';

/** The header with which a device says when its owner acted. */
export const actedAt = (time) => ({ 'icm-action-time': time });

export const orderPath = ({ id }, action = '') => `/api/work-orders/${id}${action && `/${action}`}`;

/** A corrective order from the planner, on a new asset unless one is given. */
export const addOrder = async (plant, { steps = [], ...fields } = {}) =>
  plant.planner.post('/api/work-orders', {
    title: 'Repack leaking gland',
    asset_id: fields.asset_id ?? (await plant.addAsset()).id,
    steps: steps.map((text) => ({ text })),
    ...fields,
  });

export const addProgram = async (plant, fields) =>
  plant.planner.post('/api/programs', {
    title: 'Grease motor bearings',
    asset_id: fields.asset_id ?? (await plant.addAsset()).id,
    ...fields,
  });

export const partLine = (fields) => ({ line: { id: randomUUID(), part: 'Bearing', ...fields } });

/** Has a new sensor send 85, and gives the alarm that it raises. */
export async function raiseAlarm(plant, server) {
  const pump = await sensedPoint(server, plant);
  await pump.post(85);
  return pump.alert();
}
