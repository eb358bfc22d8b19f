import { randomUUID } from 'node:crypto';
import { client } from './client';

export const password = 'correct horse battery';

export const unique = (prefix) => `${prefix}-${randomUUID().slice(0, 8)}`;

export async function signUp(server, display_name = 'Sam Newcomer') {
  const username = unique('user');
  const { token, user } = await server.nobody.post('/api/accounts', {
    username,
    password,
    display_name,
  });
  return { ...client(server.address, token), id: user.id, username, display_name };
}

/** A new site in New York with one person in each role. */
export async function createPlant(server, { timezone = 'America/New_York' } = {}) {
  const admin = await signUp(server, 'Ada Okafor');
  const site = await admin.post('/api/sites', { name: 'Riverside Water Works', timezone });

  async function addPerson(role, name?) {
    const person = await signUp(server, name);
    const { code } = await admin.post('/api/invites', { role });
    await person.post('/api/invites/redeem', { code });
    return person;
  }

  const addAsset = (fields = {}) =>
    admin.post('/api/assets', { name: 'Pump P-101', tag: unique('P'), ...fields });

  /** A point that warns at 60 and alarms at 80, on a new asset unless one is given. */
  const addPoint = async (fields = {}) =>
    admin.post('/api/points', {
      name: 'Bearing temperature',
      unit: '°C',
      high_warn: 60,
      high_alarm: 80,
      asset_id: fields.asset_id ?? (await addAsset()).id,
      ...fields,
    });

  /** A sensor that reports every 300 s, on a new point unless one is given. */
  const addSensor = async (fields = {}) =>
    admin.post('/api/sensors', {
      device_id: unique('WS'),
      interval_s: 300,
      point_id: fields.point_id ?? (await addPoint()).id,
      ...fields,
    });

  async function addGateway() {
    const { id, secret } = await admin.post('/api/gateway-secrets', { name: 'Gateway' });
    return { ...client(server.address, secret), id };
  }

  const [planner, operator] = await Promise.all([
    addPerson('planner', 'Jo Kowalski'),
    addPerson('operator', 'Alex Moreno'),
  ]);
  return { site, admin, planner, operator, addPerson, addAsset, addPoint, addSensor, addGateway };
}
