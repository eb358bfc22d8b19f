import { reading, writing } from '../support/guard-lists';

export const lowestRank = {
  ...reading('/api/parts', 'operator'),
  ...writing('/api/parts', 'planner'),
  'GET /api/parts/:id/movements': 'operator',
  'POST /api/parts/:id/movements': 'planner',
};

export const validInput = { 'POST /api/parts/:id/movements': { qty: 1 } };

export const samples = async ({ planner }) => ({
  '/api/parts': (await planner.post('/api/parts', { name: 'Bearing 6309' })).id,
});
