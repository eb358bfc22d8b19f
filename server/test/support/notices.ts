import { client } from './client';
import { password } from './plant';
import { sensedPoint } from './sensing';

/** A function that sends values from a new sensor, which is slow to go stale. */
export const reporterFor = async (server, plant) =>
  (await sensedPoint(server, plant, {}, { interval_s: 86_400 })).send;

export async function onAnotherDevice(server, { username }) {
  const { token } = await server.nobody.post('/api/sign-in', { username, password });
  return client(server.address, token);
}
