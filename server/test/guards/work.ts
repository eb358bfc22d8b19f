import { randomUUID } from 'node:crypto';
import { reading, writing } from '../support/guard-lists';

const order = '/api/work-orders/:id';

export const lowestRank = {
  ...reading('/api/work-orders', 'operator'),
  'POST /api/work-orders': 'operator',
  'GET /api/work-orders/finished': 'operator',
  [`GET ${order}/history`]: 'operator',
  [`GET ${order}/job-card`]: 'operator',
  [`POST ${order}/start`]: 'operator',
  [`POST ${order}/tick`]: 'operator',
  [`POST ${order}/parts`]: 'operator',
  [`POST ${order}/close`]: 'operator',
  [`PATCH ${order}`]: 'planner',
  [`POST ${order}/cancel`]: 'planner',
  [`POST ${order}/reopen`]: 'planner',
  'POST /api/alerts/:id/work-order': 'operator',
  ...reading('/api/work-notes', 'operator'),
  'POST /api/work-notes': 'operator',
  ...reading('/api/programs', 'operator'),
  ...writing('/api/programs', 'planner'),
  'POST /api/programs/generate': 'planner',
  'POST /api/programs/:id/work-order': 'planner',
  'GET /api/assets/:id/run-hours': 'operator',
  ...reading('/api/hour-meters', 'operator'),
  'POST /api/hour-meters': 'planner',
  'DELETE /api/hour-meters/:id': 'planner',
  'POST /api/hour-meters/:id/review': 'planner',
  'POST /api/hour-meters/:id/swap': 'planner',
};

export const validInput = {
  [`POST ${order}/tick`]: { step_id: randomUUID() },
  [`POST ${order}/parts`]: { line: { id: randomUUID(), part: 'Seal', qty: 1 } },
  [`POST ${order}/cancel`]: { reason: 'Not needed' },
  'POST /api/programs/:id/work-order': { due_at: '2027-02-01T12:00:00Z' },
  'POST /api/hour-meters/:id/review': { value: 1, accept: true },
  'POST /api/hour-meters/:id/swap': { new_reading: 0, run_hours: 1 },
};

export async function samples({ planner, addPoint }) {
  const { id: point_id, asset_id } = await addPoint();
  const add = async (path, fields) => ({ [path]: (await planner.post(path, fields)).id });
  const orders = await add('/api/work-orders', { asset_id, title: 'Repack gland' });
  return {
    ...orders,
    ...(await add('/api/work-notes', { work_order_id: orders['/api/work-orders'], text: 'Wet' })),
    ...(await add('/api/programs', { asset_id, title: 'Grease', interval_days: 30 })),
    ...(await add('/api/hour-meters', { point_id })),
  };
}
