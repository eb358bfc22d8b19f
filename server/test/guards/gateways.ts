import { reading, writing } from '../support/guard-lists';

export const lowestRank = {
  'POST /ingest/things-stack': 'gateway',
  'POST /ingest/chirpstack': 'gateway',
  ...reading('/api/brokers', 'admin'),
  ...writing('/api/brokers', 'admin'),
  'GET /api/heard-devices': 'admin',
  'GET /api/heard-devices/payload': 'admin',
  'GET /api/gateway-activity': 'admin',
};

export const validInput = { 'GET /api/heard-devices/payload': { device_id: 'new-device' } };

export async function samples(plant, server) {
  const gateway = await plant.addGateway();
  await gateway.post('/ingest/chirpstack', { deviceInfo: { devEui: 'new-device' } });
  const url = server.address.replace('http', 'mqtt');
  const broker = { name: 'Broker', url, topic: '#', format: 'json', enabled: false };
  return {
    '/api/brokers': (await plant.admin.post('/api/brokers', broker)).id,
    '/api/heard-devices': gateway.id,
  };
}
