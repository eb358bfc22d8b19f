import { reading } from '../support/guard-lists';

export const lowestRank = {
  ...reading('/api/handovers', 'operator'),
  'GET /api/handovers/history': 'operator',
  'POST /api/handovers': 'operator',
  'POST /api/handovers/:id/accept': 'operator',
};

export const samples = async ({ operator }) => ({
  '/api/handovers': (await operator.post('/api/handovers', {})).id,
});
