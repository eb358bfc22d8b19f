import { day } from '@icm/domain/time/durations';
import { disconnectAll } from '../../dev/databases';
import { client } from './support/client';
import { expect, test } from './support/fixtures';
import { createPlant, password, unique } from './support/plant';
import { addRound } from './support/rounds';
import { startServer } from './support/server';
import { openSocket } from './support/socket';

/** Keeps a copy of a site by pulling, as a device does. */
function follower(person, limit = 1000) {
  const records = new Map();
  let cursor = '';
  return {
    idsOf: (name) =>
      [...records]
        .filter(([, collection]) => collection === name)
        .map(([id]) => id)
        .sort(),
    async pull() {
      let reset = null;
      for (let more = true; more;) {
        const page = await person.get(`/api/sync?limit=${limit}&cursor=${cursor}`);
        if (page.reset) records.clear();
        for (const change of page.changes) {
          change.records.forEach(({ id }) => records.set(id, change.collection));
          change.removed.forEach((id) => records.delete(id));
        }
        ({ cursor, more } = page);
        reset ??= page.reset;
      }
      return reset;
    },
  };
}

test('small pages miss nothing while two servers write at once', async ({
  server,
  plant,
  onTestFinished,
}) => {
  const other = await startServer({ databaseUrl: server.databaseUrl });
  onTestFinished(other.stop);
  const device = follower(plant.operator, 7);
  const write = async (address) => {
    const planner = client(address, plant.planner.token);
    for (let count = 0; count < 15; count++)
      await planner.post('/api/assets', { name: 'Pump', tag: unique('P') });
  };

  let writing = true;
  const writers = [server, other, server, other, server, other].map(({ address }) =>
    write(address),
  );
  const done = Promise.all(writers).finally(() => (writing = false));
  while (writing) await device.pull();
  await done;
  await device.pull();
  expect(device.idsOf('assets')).toHaveLength(90);
});

test('a page may end in the middle of one write', async ({ plant }) => {
  const sensor = await plant.addSensor();
  const { asset_id } = await plant.admin.get(`/api/points/${sensor.point_id}`);
  const { headers } = await plant.admin.request('DELETE', `/api/assets/${asset_id}`);
  const deletionVersion = Number(headers.get('icm-site-version'));

  const { changes } = await plant.admin.get('/api/sync');
  const allButOne = changes.flatMap(({ records }) => records).length - 1;
  const first = await plant.admin.get(`/api/sync?limit=${allButOne}`);
  expect(first).toMatchObject({ more: true, version: 0 });
  expect(await plant.admin.get(`/api/sync?cursor=${first.cursor}`)).toMatchObject({
    version: deletionVersion,
    changes: [{ records: [{ id: sensor.id }] }],
  });
});

test('a page does not claim a version whose record has moved to a later page', async ({
  plant,
}) => {
  const { admin } = plant;
  const before = await admin.get('/api/sync');
  const edited = await plant.addAsset();
  const other = await plant.addAsset();
  await admin.patch(`/api/assets/${edited.id}`, { name: 'Edited since' });

  expect(await admin.get(`/api/sync?limit=1&cursor=${before.cursor}`)).toMatchObject({
    changes: [{ records: [{ id: other.id }] }],
    version: before.version,
  });
});

test('a removal reaches a device that had the record', async ({ plant: { admin, addGateway } }) => {
  const [device, gateway] = [follower(admin), await addGateway()];
  await device.pull();
  expect(device.idsOf('gateway_secrets')).toEqual([gateway.id]);
  await admin.delete(`/api/gateway-secrets/${gateway.id}`);
  await device.pull();
  expect(device.idsOf('gateway_secrets')).toEqual([]);
});

test('a role gets only what it may read, and a new role starts afresh', async ({ plant }) => {
  const device = follower(plant.operator);
  await device.pull();
  expect(device.idsOf('invites')).toEqual([]);
  await plant.admin.patch(`/api/users/${plant.operator.id}`, { role: 'admin' });
  expect(await device.pull()).toBe('role_changed');
  expect(device.idsOf('invites')).toHaveLength(2);
});

test('nobody is sent a hash or a secret', async ({ plant }) => {
  await plant.addGateway();
  expect(JSON.stringify((await plant.admin.get('/api/sync')).changes)).not.toMatch(
    /hash|argon|gw_|token/,
  );
});

test('a restart keeps a cursor good, but a restore is noticed', async ({ server, plant }) => {
  const device = follower(plant.planner);
  await device.pull();
  const restore = await server.backUp();
  await plant.addAsset({ name: 'Lost with the database' });
  expect(await device.pull()).toBeNull();

  await restore();
  const sinceRestore = [await plant.addAsset(), await plant.addAsset()];
  expect(await device.pull()).toBe('restored');
  expect(device.idsOf('assets')).toEqual(sinceRestore.map(({ id }) => id).sort());
});

test('a page names its epoch, which changes whenever a restore could have happened', async ({
  server,
  plant: { planner },
}) => {
  const { cursor, epoch } = await planner.get('/api/sync');
  expect((await planner.get(`/api/sync?cursor=${cursor}`)).epoch).toBe(epoch);
  await server.restart();
  expect((await planner.get(`/api/sync?cursor=${cursor}`)).epoch).not.toBe(epoch);
});

test("a socket hears of its own site's changes only", async ({ server, plant }) => {
  const stranger = await server.nobody.post('/api/accounts', {
    username: unique('u'),
    password: 'long enough',
    display_name: 'S',
  });
  const socket = await openSocket(server, plant.operator.token);
  await client(server.address, stranger.token).post('/api/sites', {
    name: 'Elsewhere',
    timezone: 'UTC',
  });
  const { headers } = await plant.planner.request('POST', '/api/assets', {
    name: 'Pump',
    tag: 'P1',
  });
  await expect
    .poll(() => socket.received('version'))
    .toContainEqual({ version: Number(headers.get('icm-site-version')) });
  expect(socket.received('version')).not.toContainEqual({ version: 1 });
});

test('a socket with a bad token is closed', async ({ server }) => {
  expect(await (await openSocket(server, 'not a token')).closed).toBe(4401);
});

test('the server recovers from losing its database connections', async ({ server, plant }) => {
  const before = await openSocket(server, plant.operator.token);
  await disconnectAll(server.databaseUrl);
  await before.closed;
  await expect
    .poll(async () => {
      const socket = await openSocket(server, plant.operator.token);
      await plant.addAsset();
      await plant.addAsset();
      return socket.received('version').length;
    })
    .toBeGreaterThan(0);
});

test('a device is told to drop finished records once they are old', async ({ server, plant }) => {
  const order = { asset_id: (await plant.addAsset()).id, title: 'Grease bearings' };
  const [done, open] = [
    await plant.admin.post('/api/work-orders', order),
    await plant.admin.post('/api/work-orders', order),
  ];
  await plant.admin.post(`/api/work-orders/${done.id}/close`, { downtime_min: 0 });
  const person = { ...plant.operator };
  const device = follower(person);
  await device.pull();
  expect(device.idsOf('work_orders')).toHaveLength(2);

  server.skip(100 * day);
  person.get = client(
    server.address,
    (await server.nobody.post('/api/sign-in', { ...person, password })).token,
  ).get;
  await device.pull();
  expect(device.idsOf('work_orders')).toEqual([open.id]);

  const current = (await person.get('/api/sync')).changes.flatMap(({ records }) => records);
  expect(current.map(({ id }) => id)).not.toContain(done.id);
  const { more } = await person.get(`/api/sync?limit=${current.length + 1}`);
  expect(more, "history takes no room in a new device's pages").toBe(false);
});

test('devices that pull together each get the page of their own site, role and place', async ({
  server,
  plant,
}) => {
  const other = await createPlant(server);
  const ahead = follower(plant.admin);
  const first = await plant.addAsset();
  await ahead.pull();
  const [second, foreign] = [await plant.addAsset(), await other.addAsset()];
  await plant.addGateway();

  const own = [first.id, second.id].sort();
  const expected = [
    [ahead, own, 1],
    ...Array.from({ length: 5 }).flatMap(() => [
      [follower(plant.admin), own, 1],
      [follower(plant.operator), own, 0],
      [follower(other.admin), [foreign.id], 0],
    ]),
  ] as [ReturnType<typeof follower>, string[], number][];
  await Promise.all(expected.map(([device]) => device.pull()));
  for (const [device, assetIds, secretCount] of expected) {
    expect(device.idsOf('assets')).toEqual(assetIds);
    expect(device.idsOf('gateway_secrets')).toHaveLength(secretCount);
  }
});

test('submitted rounds come a few to a page, and none is missed', async ({ plant }) => {
  const { rounds, answering } = await addRound(plant);
  let page = await plant.planner.get('/api/sync');
  for (const { id } of rounds.slice(0, 5))
    await plant.operator.post(`/api/rounds/${id}/submissions`, answering({ temp: { value: 50 } }));

  const counts = [];
  do {
    page = await plant.planner.get(`/api/sync?limit=120&cursor=${page.cursor}`);
    const submitted = page.changes.find(({ collection }) => collection === 'submissions');
    counts.push(submitted?.records.length);
  } while (page.more);
  expect(counts).toEqual([2, 2, 1]);
});
