import { reading, writing } from '../support/guard-lists';

const reports = [
  'round-compliance',
  'round-compliance/rounds',
  'overdue-maintenance',
  'mtbf',
  'mtbf/failures',
  'backlog',
  'alert-counts',
  'alert-counts/alerts',
];
const forEachReport = (value) =>
  Object.fromEntries(reports.map((name) => [`GET /api/reports/${name}`, value]));

export const lowestRank = {
  ...reading('/api/parts', 'operator'),
  ...writing('/api/parts', 'planner'),
  'GET /api/parts/:id/movements': 'planner',
  'POST /api/parts/:id/movements': 'planner',
  ...reading('/api/purchase-orders', 'planner'),
  'POST /api/purchase-orders': 'planner',
  'PATCH /api/purchase-orders/:id': 'planner',
  'GET /api/purchase-orders/history': 'planner',
  'GET /api/purchase-orders/:id/export': 'planner',
  ...forEachReport('planner'),
};

export const validInput = {
  'POST /api/parts/:id/movements': { qty: 1 },
  ...forEachReport({ from: '2027-01-01', to: '2027-01-31' }),
};

export async function samples({ planner }) {
  const lines = [{ part: 'Seal', qty: 1, unit_price_minor: 500, currency: 'USD' }];
  const order = await planner.post('/api/purchase-orders', { supplier: 'Acme', lines });
  await planner.patch(`/api/purchase-orders/${order.id}`, { status: 'cancelled' });
  return {
    '/api/parts': (await planner.post('/api/parts', { name: 'Bearing 6309' })).id,
    '/api/purchase-orders': order.id,
  };
}
