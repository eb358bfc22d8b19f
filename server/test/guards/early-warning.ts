import { reading } from '../support/guard-lists';
import { watchedMachine, wearing } from '../support/watched-machine';

export const lowestRank = {
  ...reading('/api/baselines', 'operator'),
  ...reading('/api/forecasts', 'operator'),
  'GET /api/assets/:id/learning': 'operator',
  'PATCH /api/assets/:id/baseline': 'planner',
  'POST /api/alerts/:id/normal': 'planner',
};

export async function samples(plant, server) {
  const pump = await watchedMachine(server, plant, { Vibration: { high_warn: 5 } });
  await pump.feed({ Vibration: wearing });
  return {
    '/api/baselines': (await pump.adjust({})).id,
    '/api/forecasts': (await pump.forecasts())[0].id,
  };
}
