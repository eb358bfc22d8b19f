import { randomUUID } from 'node:crypto';
import { hour, minute } from '@icm/domain/time/durations';
import { describe, expect, test } from './support/fixtures';

const pump = { name: 'Pump P-101', tag: 'P101' };
const key = { 'idempotency-key': 'the same key' };
const auditOf = (server, { id }) =>
  server.sql('select * from audit_log where record_id = $1 order by at', [id]);

describe('receipts', () => {
  test('repeats of a key, even at once, get the first answer', async ({
    server,
    plant: { planner },
  }) => {
    const answers = await Promise.all(
      Array.from({ length: 20 }, () => planner.post('/api/assets', pump, key)),
    );
    expect(new Set(answers.map((answer) => JSON.stringify(answer))).size).toBe(1);
    expect(await planner.list('/api/assets')).toEqual([answers[0]]);
    expect(await auditOf(server, answers[0])).toMatchObject([
      {
        user_id: planner.id,
        action: 'assets.create',
        changes: { tag: { from: null, to: 'P101' } },
      },
    ]);
  });

  test('a key belongs to one user and one call', async ({ plant: { planner, admin } }) => {
    const { id } = await planner.post('/api/assets', pump, key);
    expect((await admin.post('/api/assets', { ...pump, tag: 'P102' }, key)).tag).toBe('P102');
    expect(await planner.status('DELETE', `/api/assets/${id}`, undefined, key)).toBe(409);
  });

  test('a refused command leaves nothing, and its key can be tried again', async ({ plant }) => {
    const holder = await plant.addAsset(pump);
    const { cursor } = await plant.admin.get('/api/sync');
    expect(await plant.planner.status('POST', '/api/assets', pump, key)).toBe(409);
    expect((await plant.admin.get(`/api/sync?cursor=${cursor}`)).changes).toEqual([]);
    await plant.admin.delete(`/api/assets/${holder.id}`);
    expect(await plant.planner.status('POST', '/api/assets', pump, key)).toBe(201);
  });

  test('a create may bring its own id, once', async ({ plant: { planner } }) => {
    const id = randomUUID();
    expect((await planner.post('/api/assets', { ...pump, id })).id).toBe(id);
    expect(await planner.status('POST', '/api/assets', { id, name: 'Other', tag: 'P2' })).toBe(409);
  });
});

describe('edits that cross', () => {
  test('the newer wins field by field; the loser is told and kept', async ({ server, plant }) => {
    const asset = await plant.addAsset();
    const path = `/api/assets/${asset.id}`;
    const offlineStamp = { 'icm-action-time': server.now(10 * minute) };
    server.skip(30 * minute);
    await plant.admin.patch(path, { name: 'From the desk' });
    server.skip(30 * minute);
    const late = await plant.planner.request(
      'PATCH',
      path,
      { name: 'From the phone', type: 'Pump' },
      offlineStamp,
    );

    expect(late.body).toMatchObject({ name: 'From the desk', type: 'Pump' });
    expect(late.headers.get('icm-overruled')).toBe('name');
    expect((await auditOf(server, asset)).map(({ overruled }) => overruled)).toContainEqual({
      name: 'From the phone',
    });
  });

  test('a stamp in the future is capped at receipt', async ({ server, plant }) => {
    const path = `/api/assets/${(await plant.addAsset()).id}`;
    await plant.planner.patch(
      path,
      { name: 'Fast clock' },
      { 'icm-action-time': server.now(2 * hour) },
    );
    server.skip(minute);
    expect((await plant.admin.patch(path, { name: 'A minute later' })).name).toBe('A minute later');
  });
});

describe('bad requests', () => {
  test('get a problem document that names the field', async ({ plant: { planner } }) => {
    const { status, headers, body } = await planner.request('POST', '/api/assets', {
      name: ' ',
      tag: 'P1',
      criticality: 6,
    });
    expect([status, headers.get('content-type')]).toEqual([
      400,
      'application/problem+json; charset=utf-8',
    ]);
    expect(body.errors).toEqual([
      { field: 'name', message: 'This is required.' },
      { field: 'criticality', message: 'Enter 5 or less.' },
    ]);
  });

  test('never get a 500', async ({ plant: { planner } }) => {
    const bodies = [
      '{',
      '[]',
      '"text"',
      'null',
      { ...pump, name: 'a\0b' },
      { ...pump, name: '\ud800' },
    ];
    for (const body of bodies) expect(await planner.status('POST', '/api/assets', body)).toBe(400);
    expect(await planner.status('GET', '/api/assets/not-an-id')).toBe(404);
    expect(await planner.status('GET', '/api/assets?after=nonsense')).toBe(400);
    expect(await planner.status('GET', '/api/assets?limit=1001')).toBe(400);
    expect(await planner.status('GET', '/api/sync?cursor=nonsense')).toBe(400);
    expect(await planner.status('GET', '/api/%zz')).toBe(400);
  });

  test("that match no route are still marked as the server's own", async ({
    plant: { planner },
  }) => {
    for (const path of ['/api/no-such-thing', '/api/%zz']) {
      expect((await planner.request('POST', path, {})).headers.get('icm-protocol')).toBe('1');
    }
  });

  test('with a time that cannot be stored get a 400', async ({ plant: { planner } }) => {
    for (const time of ['0000-01-01T00:00:00Z', '0000-01-01T00:00:00+01:00']) {
      expect(await planner.status('POST', '/api/assets', pump, { 'icm-action-time': time })).toBe(
        400,
      );
    }
  });

  test('an app of another protocol is told to update', async ({ plant: { planner } }) => {
    expect(await planner.status('POST', '/api/assets', pump, { 'icm-protocol': '0' })).toBe(426);
  });
});

test('a collection pages through every record once', async ({ plant }) => {
  const made = await Promise.all(Array.from({ length: 6 }, () => plant.addAsset()));
  const first = await plant.operator.get('/api/assets?limit=3');
  const second = await plant.operator.get(`/api/assets?limit=3&after=${first.next}`);
  expect(second.next).toBeNull();
  expect([...first.items, ...second.items].map(({ id }) => id).sort()).toEqual(
    made.map(({ id }) => id).sort(),
  );
});
