import { reading, writing } from '../support/guard-lists';

export const lowestRank = {
  ...reading('/api/assets', 'operator'),
  ...writing('/api/assets', 'planner'),
  'GET /api/assets/:id/deletion': 'planner',
  ...reading('/api/points', 'operator'),
  ...writing('/api/points', 'planner'),
  'GET /api/points/:id/deletion': 'planner',
  ...reading('/api/sensors', 'operator'),
  ...writing('/api/sensors', 'admin'),
  ...reading('/api/gateway-secrets', 'admin'),
  'POST /api/gateway-secrets': 'admin',
  'DELETE /api/gateway-secrets/:id': 'admin',
};

export const samples = async (plant) => ({
  '/api/assets': (await plant.addAsset()).id,
  '/api/points': (await plant.addPoint()).id,
  '/api/sensors': (await plant.addSensor()).id,
  '/api/gateway-secrets': (await plant.addGateway()).id,
});
