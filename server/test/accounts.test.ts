import { day, second } from '@icm/domain/time/durations';
import { client } from './support/client';
import { describe, expect, test } from './support/fixtures';
import { password, signUp, unique } from './support/plant';
import { startServer } from './support/server';
import { openSocket } from './support/socket';

const signIn = (server, username, typed = password) =>
  server.nobody.request('POST', '/api/sign-in', { username, password: typed });

describe('signing in', () => {
  test('user names ignore case, and passwords are stored as Argon2id', async ({ server }) => {
    const { username } = await signUp(server);
    expect((await signIn(server, username.toUpperCase())).status).toBe(200);
    const again = { username: username.toUpperCase(), password, display_name: 'Twin' };
    expect(await server.nobody.status('POST', '/api/accounts', again)).toBe(409);
    const [row] = await server.sql('select password_hash from accounts where username = $1', [
      username,
    ]);
    expect(row.password_hash).toMatch(/^\$argon2id\$/);
  });

  test('a repeated sign-up with the same key gets the same account', async ({ server }) => {
    const account = { username: unique('user'), password, display_name: 'Sam' };
    const create = () => server.nobody.post('/api/accounts', account, { 'idempotency-key': 'one' });
    expect((await create()).user).toEqual((await create()).user);
  });

  test('guesses are slowed for that account only, and for a while only', async ({
    server,
    plant,
  }) => {
    const { username } = plant.operator;
    const guesses = await Promise.all(
      Array.from({ length: 12 }, () => signIn(server, username, 'guess')),
    );
    expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);

    const slowed = await signIn(server, username);
    expect([slowed.status, slowed.headers.get('retry-after')]).toEqual([429, '15']);
    expect((await signIn(server, plant.planner.username)).status).toBe(200);
    server.skip(15 * second);
    expect((await signIn(server, username)).status).toBe(200);
  });

  test('a token lasts 30 days and is renewed on contact', async ({ server, plant }) => {
    server.skip(29 * day);
    const renewed = (await plant.operator.request('GET', '/api/me')).headers.get(
      'icm-renewed-token',
    );
    server.skip(2 * day);
    expect(await plant.operator.status('GET', '/api/me')).toBe(401);
    expect(await client(server.address, renewed).status('GET', '/api/me')).toBe(200);
  });

  test('an expired session is removed, unless a phone gets alarms through it', async ({
    server,
    plant: { admin, planner, operator },
  }) => {
    await operator.put('/api/me/push-token', { push_token: 'ExponentPushToken[abc]' });
    server.skip(29 * day);
    await planner.get('/api/me');
    server.skip(29 * day);
    await server.sweep('upkeep');
    const sessionsOf = async ({ id }) =>
      (await server.sql('select from sessions where account_id = $1', [id])).length;
    expect(await Promise.all([admin, planner, operator].map(sessionsOf))).toEqual([0, 1, 1]);
  });

  test('wrong guesses are forgotten after a day', async ({ server }) => {
    const mistyped = unique('user');
    await signIn(server, mistyped);
    expect(await server.tablesContaining(mistyped)).toEqual(['wrong_guesses']);
    server.skip(day + second);
    await signIn(server, unique('user'));
    expect(await server.tablesContaining(mistyped)).toEqual([]);
  });

  test("signing out ends that device's token and socket, and no other", async ({
    server,
    plant,
  }) => {
    const desk = client(server.address, (await signIn(server, plant.operator.username)).body.token);
    const socket = await openSocket(server, plant.operator.token);
    await plant.operator.post('/api/sign-out');
    expect(await socket.closed).toBe(4401);
    expect(await plant.operator.status('GET', '/api/me')).toBe(401);
    expect(await desk.status('GET', '/api/me')).toBe(200);
  });

  test('changing the password needs the old one and signs out other devices', async ({
    server,
    plant,
  }) => {
    const { operator } = plant;
    const desk = client(server.address, (await signIn(server, operator.username)).body.token);
    const change = (current_password) =>
      operator.status('POST', '/api/me/password', {
        current_password,
        new_password: 'a new password',
      });
    expect([await change('wrong'), await change(password)]).toEqual([400, 200]);
    expect([await operator.status('GET', '/api/me'), await desk.status('GET', '/api/me')]).toEqual([
      200, 401,
    ]);
    expect((await signIn(server, operator.username, 'a new password')).status).toBe(200);
  });
});

describe('sites and invites', () => {
  test("a site's creator is its administrator, with the token they had", async ({ server }) => {
    const founder = await signUp(server);
    const create = (timezone, headers?) =>
      founder.request('POST', '/api/sites', { name: 'Mine', timezone }, headers);
    expect((await create('Mars/Olympus')).status).toBe(400);
    const first = await create('UTC', { 'idempotency-key': 'one' });
    expect((await create('UTC', { 'idempotency-key': 'one' })).body).toEqual(first.body);
    expect((await create('UTC')).status).toBe(409);
    expect(await founder.get('/api/me')).toMatchObject({ site_id: first.body.id, role: 'admin' });
  });

  test("an existing site's id cannot be claimed", async ({ server, plant }) => {
    const stranger = await signUp(server);
    expect(await stranger.status('POST', '/api/sites', plant.site)).toBe(409);
    expect((await stranger.get('/api/me')).site_id).toBeNull();
  });

  test('the host can close site creation', async ({ onTestFinished }) => {
    const closed = await startServer({ settings: { ALLOW_NEW_SITES: 'false' } });
    onTestFinished(closed.stop);
    const founder = await signUp(closed);
    expect(await founder.status('POST', '/api/sites', { name: 'Mine', timezone: 'UTC' })).toBe(403);
  });

  test('of two people who redeem one code at once, one joins', async ({ server, plant }) => {
    const { code } = await plant.admin.post('/api/invites', { role: 'planner' });
    const rivals = [await signUp(server), await signUp(server)];
    const typed = { code: ` ${code.toLowerCase()} ` };
    const statuses = await Promise.all(
      rivals.map((rival) => rival.status('POST', '/api/invites/redeem', typed)),
    );
    expect(code).toMatch(/^[A-Z2-9]{8}$/);
    expect(statuses.sort()).toEqual([200, 404]);
  });

  test('an invite can be revoked, and ends after 7 days', async ({ server, plant }) => {
    const newcomer = await signUp(server);
    const revoked = await plant.admin.post('/api/invites', { role: 'operator' });
    const expired = await plant.admin.post('/api/invites', { role: 'operator' });
    await plant.admin.delete(`/api/invites/${revoked.id}`);
    expect(await newcomer.status('POST', '/api/invites/redeem', revoked)).toBe(404);
    server.skip(7 * day);
    expect(await newcomer.status('POST', '/api/invites/redeem', expired)).toBe(404);
  });

  test('an invite is removed 30 days after it expires', async ({ server, plant }) => {
    const [used] = await plant.admin.list('/api/invites');
    server.skip(37 * day);
    await server.sweep('upkeep');
    expect(await server.tablesContaining(used.code)).toContain('invites');
    server.skip(second);
    await server.sweep('upkeep');
    expect((await server.tablesContaining(used.code)).join()).not.toContain('invite');
  });

  test('a used code does not start the count of guesses again', async ({ server, plant }) => {
    const [used] = await plant.admin.list('/api/invites');
    const guesser = await signUp(server);
    const guess = (code) => guesser.status('POST', '/api/invites/redeem', { code });
    for (let tries = 0; tries < 9; tries++) await guess('AAAAAAAA');
    expect([await guess(used.code), await guess('AAAAAAAA')]).toEqual([404, 429]);
  });

  test('guesses at invite codes are slowed', async ({ server }) => {
    const guesser = await signUp(server);
    const guess = () => guesser.status('POST', '/api/invites/redeem', { code: 'AAAAAAAA' });
    for (let tries = 0; tries < 10; tries++) expect(await guess()).toBe(404);
    expect(await guess()).toBe(429);
  });
});
