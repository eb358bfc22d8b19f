import { expect, test } from './support/fixtures';
import { password, signUp } from './support/plant';
import { slowRequest } from './support/slow-request';
import { openSocket } from './support/socket';

const signIn = (server, { username }, typed = password) =>
  server.nobody.status('POST', '/api/sign-in', { username, password: typed });

test('an operator cannot set their own role', async ({ plant: { operator } }) => {
  expect(await operator.status('PATCH', `/api/users/${operator.id}`, { role: 'admin' })).toBe(403);
  const user = await operator.patch('/api/me/settings', { units: 'imperial', role: 'admin' });
  expect(user).toMatchObject({
    role: 'operator',
    settings: { units: 'imperial', offline_days: 14 },
  });
});

test("a user's push token reads as null, though a device has one", async ({ plant }) => {
  const { admin, operator } = plant;
  await operator.put('/api/me/push-token', { push_token: 'ExponentPushToken[abc]' });
  const path = `/api/users/${operator.id}`;
  for (const user of [
    ...(await admin.list('/api/users')),
    await operator.get(path),
    await admin.patch(path, { display_name: 'Alex' }),
    await operator.patch('/api/me/settings', { units: 'metric' }),
  ]) {
    expect(user.push_token).toBeNull();
  }
});

test("a demoted planner's old token is refused and their socket closed", async ({
  server,
  plant,
}) => {
  const socket = await openSocket(server, plant.planner.token);
  await plant.admin.patch(`/api/users/${plant.planner.id}`, { role: 'operator' });
  expect(await plant.planner.status('POST', '/api/assets', { name: 'Pump', tag: 'P1' })).toBe(403);
  expect(await socket.closed).toBe(4401);
});

test('a write that began before a demotion is refused after it', async ({ server, plant }) => {
  const demoted = await plant.addPerson('admin');
  const path = `/api/users/${demoted.id}`;
  const request = await slowRequest(server, demoted, 'PATCH', path, { role: 'admin' });
  await plant.admin.patch(path, { role: 'operator' });
  expect(await request.finish()).toBe(403);
});

test('the last administrator cannot be demoted, deactivated or deleted', async ({
  plant: { admin, planner },
}) => {
  const path = `/api/users/${admin.id}`;
  expect(await admin.status('PATCH', path, { role: 'planner' })).toBe(409);
  expect(await admin.status('PATCH', path, { active: false })).toBe(409);
  expect(await admin.status('POST', '/api/me/delete', { password })).toBe(409);
  expect(await admin.status('POST', '/api/me/delete', { password, delete_site: true })).toBe(409);
  await admin.patch(`/api/users/${planner.id}`, { role: 'admin' });
  expect(await admin.status('PATCH', path, { role: 'planner' })).toBe(200);
});

test('a deactivated leaver is signed out and stays out', async ({
  server,
  plant: { admin, operator },
}) => {
  await admin.patch(`/api/users/${operator.id}`, { active: false });
  expect([await operator.status('GET', '/api/me'), await signIn(server, operator)]).toEqual([
    401, 401,
  ]);
  await admin.patch(`/api/users/${operator.id}`, { active: true });
  expect([await operator.status('GET', '/api/me'), await signIn(server, operator)]).toEqual([
    401, 200,
  ]);
});

test('a former administrator cannot come back with a code that they saw', async ({
  server,
  plant,
}) => {
  const { admin, operator } = plant;
  const leaver = await plant.addPerson('admin');
  const { id, code } = await leaver.post('/api/invites', { role: 'admin' });
  await admin.patch(`/api/users/${operator.id}`, { active: false });
  expect(await admin.status('GET', `/api/invites/${id}`)).toBe(200);

  await admin.patch(`/api/users/${leaver.id}`, { active: false });
  expect(await (await signUp(server)).status('POST', '/api/invites/redeem', { code })).toBe(404);
});

test('an administrator resets a password', async ({ server, plant: { admin, operator } }) => {
  await admin.post(`/api/users/${operator.id}/password`, { password: 'a new password' });
  expect(await operator.status('GET', '/api/me')).toBe(401);
  expect(await signIn(server, operator)).toBe(401);
  expect(await signIn(server, operator, 'a new password')).toBe(200);
});

test('deleting an account erases the person and keeps their records', async ({ server, plant }) => {
  const leaver = await plant.addPerson('planner', 'Quentin Zebedee');
  const asset = await leaver.post('/api/assets', { name: 'Pump', tag: 'P1' });
  await leaver.patch('/api/me/settings', { units: 'metric' }, { 'idempotency-key': 'one' });
  await leaver.post('/api/me/delete', { password });

  expect(await plant.admin.get(`/api/users/${leaver.id}`)).toMatchObject({
    display_name: 'Removed user',
  });
  expect(await plant.admin.get(`/api/assets/${asset.id}`)).toEqual(asset);
  expect(await server.tablesContaining('Zebedee')).toEqual([]);
  expect(await server.tablesContaining(leaver.username)).toEqual([]);
  expect(await signIn(server, leaver)).toBe(401);
});

test('the last person on a site can delete it whole', async ({ server, plant }) => {
  await plant.addSensor();
  await plant.addGateway();
  for (const { id } of [plant.planner, plant.operator]) {
    await plant.admin.patch(`/api/users/${id}`, { active: false });
  }
  await plant.admin.post('/api/me/delete', { password, delete_site: true });
  expect(await server.tablesContaining(plant.site.id)).toEqual([]);
});
