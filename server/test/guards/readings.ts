import { reading } from '../support/guard-lists';
import { sensedPoint } from '../support/sensing';

export const lowestRank = {
  'POST /ingest': 'gateway',
  'GET /api/assets/:id/readings': 'operator',
  'GET /api/latest': 'operator',
  'GET /api/points/:id/readings': 'operator',
  'POST /api/readings/:id/correct': 'planner',
  'GET /api/points/:id/trend': 'operator',
  'GET /api/readings/export': 'operator',
  'GET /api/trends': 'operator',
  ...reading('/api/alerts', 'operator'),
  'GET /api/alerts/:id/timeline': 'operator',
  'GET /api/alerts/history': 'operator',
  'POST /api/alerts/ack': 'operator',
  'POST /api/alerts/:id/ack': 'operator',
  'POST /api/alerts/:id/shelve': 'operator',
  'POST /api/alerts/:id/unshelve': 'operator',
};

export const validInput = {
  'POST /api/readings/:id/correct': { reason: 'A typo', value: 55 },
  'GET /api/points/:id/trend': { from: '2027-01-01T00:00:00Z', to: '2027-01-09T00:00:00Z' },
  'POST /api/alerts/:id/shelve': { reason: 'Under repair', until: '2027-01-09T00:00:00Z' },
};

export async function samples(plant, server) {
  const pump = await sensedPoint(server, plant);
  return { '/api/readings': await pump.enter(85), '/api/alerts': (await pump.alert()).id };
}
