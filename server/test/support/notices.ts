import { client } from './client';
import { password } from './plant';

/** A function that posts values a second apart, from a new sensor that is slow to go stale. */
export async function reporterFor(server, plant) {
  const [gateway, { device_id }] = await Promise.all([
    plant.addGateway(),
    plant.addSensor({ interval_s: 86_400 }),
  ]);
  return async (...values) => {
    for (const value of values) {
      server.skip(1000);
      await gateway.post('/ingest', { device_id, ts: server.now(), value });
    }
  };
}

export async function onAnotherDevice(server, { username }) {
  const { token } = await server.nobody.post('/api/sign-in', { username, password });
  return client(server.address, token);
}
