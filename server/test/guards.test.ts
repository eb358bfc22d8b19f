import { randomUUID } from 'node:crypto';
import { createPlant, signUp } from './support/plant';
import { expect, test } from './support/fixtures';

// Each file in ./guards lists, apart from the definitions, the lowest rank that may call a route,
// and `samples` makes a record for each path that has an id. A route in no list fails here.
const lists = Object.values(import.meta.glob('./guards/*.ts', { eager: true }));
const expected = Object.assign({}, ...lists.map((list) => list.lowestRank));
const bodies = Object.assign({}, ...lists.map((list) => list.validInput));

const ranks = ['nobody', 'account', 'operator', 'planner', 'admin'];
const keyOf = ({ method, path }) => `${method} ${path}`;
const endpointsOf = (server) => server.running.routes.map(({ endpoint }) => endpoint);

function refusalFor(rank, lowest) {
  if (lowest === 'nobody' || rank === lowest) return null;
  if (!ranks.includes(lowest) || rank === 'gateway' || rank === 'nobody') return 401;
  return ranks.indexOf(rank) < ranks.indexOf(lowest) ? 403 : null;
}

test('every route that the server answers has its access listed', ({ server }) => {
  const answered = server.registeredRoutes.filter((route) => !route.startsWith('HEAD'));
  expect(answered.sort()).toEqual(Object.keys(expected).sort());
});

test('every route admits exactly the callers that it should', async ({ server, plant }) => {
  const { admin, planner, operator } = plant;
  const [account, gateway] = [await signUp(server), await plant.addGateway()];
  const callers = { nobody: server.nobody, account, operator, planner, admin, gateway };

  for (const endpoint of endpointsOf(server)) {
    const path = endpoint.path.replace(/:\w+/g, randomUUID());
    // Guards act before the body is read, so an unreadable one keeps admitted calls harmless.
    const body = endpoint.method === 'GET' ? undefined : '{';
    for (const [rank, caller] of Object.entries(callers)) {
      const status = await caller.status(endpoint.method, path, body);
      const refusal = status === 401 || status === 403 || status >= 500 ? status : null;
      expect
        .soft(refusal, `${keyOf(endpoint)} as ${rank}`)
        .toBe(refusalFor(rank, expected[keyOf(endpoint)]));
    }
  }
});

test("no route shows or changes another site's records", async ({ server, plant }) => {
  const ids = {};
  for (const list of lists) Object.assign(ids, await list.samples?.(plant, server));
  const outsider = (await createPlant(server)).admin;
  const versionBefore = (await plant.admin.get('/api/sync')).version;

  for (const endpoint of endpointsOf(server).filter(({ access }) => Array.isArray(access))) {
    const key = keyOf(endpoint);
    const [, collectionPath, rest] = /^(.*?)\/:\w*id\b(.*)$/.exec(endpoint.path) ?? [];
    const input = bodies[key] ?? {};
    const inQuery = endpoint.method === 'GET' || endpoint.accepts;
    const query = inQuery ? `?${new URLSearchParams(input)}` : '';

    if (rest !== undefined) {
      expect(ids[collectionPath], `a sample for ${collectionPath}`).toBeDefined();
      const path = `${collectionPath}/${ids[collectionPath]}${rest.replace(/:\w+/g, randomUUID())}`;
      const body = endpoint.method === 'GET' ? undefined : input;
      expect.soft(await outsider.status(endpoint.method, path + query, body), key).toBe(404);
    } else if (endpoint.method === 'GET') {
      const { body } = await outsider.request('GET', endpoint.path + query);
      const shown = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
      expect
        .soft(
          Object.values(ids).filter((id) => shown.includes(id)),
          key,
        )
        .toEqual([]);
    }
  }
  expect((await plant.admin.get('/api/sync')).version).toBe(versionBefore);
});

test('OpenAPI describes every route', async ({ server }) => {
  const { openapi, paths } = await server.nobody.get('/api/openapi.json');
  const described = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(
      (method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
    ),
  );
  expect(openapi).toBe('3.1.0');
  expect(described.sort()).toEqual(Object.keys(expected).sort());
  expect(paths['/api/assets'].post.requestBody.content['application/json'].schema.required).toEqual(
    ['name', 'tag'],
  );
});
