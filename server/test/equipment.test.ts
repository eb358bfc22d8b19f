import { describe, expect, test } from './support/fixtures';
import { createPlant } from './support/plant';

describe('assets', () => {
  test('an unset field is null, and an edit leaves the others alone', async ({
    plant: { planner },
  }) => {
    const asset = await planner.post('/api/assets', {
      name: 'Pump',
      tag: 'P1',
      attributes: { Make: 'KSB' },
    });
    expect(asset).toMatchObject({
      parent_id: null,
      type: null,
      criticality: null,
      deleted_at: null,
    });
    expect(await planner.patch(`/api/assets/${asset.id}`, { criticality: 5 })).toEqual({
      ...asset,
      criticality: 5,
    });
  });

  test('tags are trimmed, ignore case and are unique among live assets', async ({ plant }) => {
    const first = await plant.addAsset({ tag: ' P101 ' });
    const twin = { name: 'Twin', tag: 'p101' };
    expect(first.tag).toBe('P101');
    expect((await plant.planner.request('POST', '/api/assets', twin)).body).toMatchObject({
      status: 409,
      errors: [{ field: 'tag' }],
    });
    await plant.planner.delete(`/api/assets/${first.id}`);
    expect(await plant.planner.status('POST', '/api/assets', twin)).toBe(201);
  });

  test('the tree has no cycles', async ({ plant }) => {
    const area = await plant.addAsset();
    const unit = await plant.addAsset({ parent_id: area.id });
    const pump = await plant.addAsset({ parent_id: unit.id });
    for (const { id } of [area, pump]) {
      expect(await plant.planner.status('PATCH', `/api/assets/${area.id}`, { parent_id: id })).toBe(
        409,
      );
    }
    expect(
      (await plant.planner.patch(`/api/assets/${pump.id}`, { parent_id: null })).parent_id,
    ).toBeNull();
  });

  test('deleting is refused while there are live children', async ({ plant }) => {
    const path = `/api/assets/${(await plant.addAsset({ parent_id: (await plant.addAsset()).id })).parent_id}`;
    expect((await plant.planner.get(`${path}/deletion`)).refusal).toMatch(/contains others/);
    expect(await plant.planner.status('DELETE', path)).toBe(409);
  });

  test('deleting lists its effects first, retires sensors and keeps the record', async ({
    server,
    plant,
  }) => {
    const point = await plant.addPoint();
    await plant.addSensor({ point_id: point.id });
    const path = `/api/assets/${point.asset_id}`;
    expect(await plant.planner.get(`${path}/deletion`)).toEqual({
      refusal: null,
      effects: ['1 sensor will be retired.'],
    });

    await plant.planner.delete(path);
    for (const name of ['assets', 'points', 'sensors'])
      expect(await plant.admin.list(`/api/${name}`)).toEqual([]);
    expect((await plant.planner.get(path)).deleted_at).toBe(server.now());
    expect(await plant.planner.list('/api/assets?include_deleted=true')).toHaveLength(1);
    expect(await plant.planner.status('PATCH', path, { name: 'Back' })).toBe(404);
  });
});

describe('points', () => {
  test('limits must be in order, also with those already set', async ({ plant }) => {
    const point = await plant.addPoint();
    const reversed = {
      asset_id: point.asset_id,
      name: 'Flow',
      unit: 'L/s',
      high_warn: 90,
      high_alarm: 80,
    };
    expect(await plant.admin.status('POST', '/api/points', reversed)).toBe(400);
    expect(await plant.admin.status('PATCH', `/api/points/${point.id}`, { high_warn: 90 })).toBe(
      400,
    );
    expect(await plant.admin.get(`/api/points/${point.id}`)).toEqual(point);
  });

  test("a planner adds and renames points, but limits are the administrator's", async ({
    plant,
  }) => {
    const point = await plant.addPoint();
    const [path, flow] = [
      `/api/points/${point.id}`,
      { asset_id: point.asset_id, name: 'Flow', unit: 'L/s' },
    ];
    expect(await plant.planner.status('POST', '/api/points', flow)).toBe(201);
    expect(await plant.planner.status('POST', '/api/points', { ...flow, low_alarm: 0 })).toBe(403);
    expect(await plant.planner.status('PATCH', path, { ...point, name: 'Renamed' })).toBe(200);
    expect(await plant.planner.status('PATCH', path, { high_alarm: null })).toBe(403);
  });
});

describe('sensors and gateway secrets', () => {
  test('a sensor is unique by site, device and channel', async ({ server, plant }) => {
    const { id, ...sensor } = await plant.addSensor({ device_id: 'WS-4471' });
    expect(await plant.admin.status('POST', '/api/sensors', sensor)).toBe(409);
    expect(await plant.admin.status('POST', '/api/sensors', { ...sensor, channel: 'x' })).toBe(201);
    expect(
      await plant.admin.status('POST', '/api/sensors', {
        ...sensor,
        channel: 'y',
        interval_s: 0.5,
      }),
    ).toBe(400);
    expect((await (await createPlant(server)).addSensor({ device_id: 'WS-4471' })).id).not.toBe(id);
  });

  test('a secret is shown once and stored nowhere', async ({ server, plant: { admin } }) => {
    const create = () =>
      admin.post('/api/gateway-secrets', { name: 'North' }, { 'idempotency-key': 'one' });
    const first = await create();
    expect(await create()).toEqual({ ...first, secret: null });
    expect(await server.tablesContaining(first.secret)).toEqual([]);
  });
});

test("another site's records cannot be referred to", async ({ server, plant }) => {
  const point = await plant.addPoint();
  const { admin } = await createPlant(server);
  expect(
    await admin.status('POST', '/api/assets', { name: 'A', tag: 'A', parent_id: point.asset_id }),
  ).toBe(404);
  expect(
    await admin.status('POST', '/api/points', { name: 'P', unit: 'g', asset_id: point.asset_id }),
  ).toBe(404);
  expect(
    await admin.status('POST', '/api/sensors', {
      device_id: 'D',
      interval_s: 1,
      point_id: point.id,
    }),
  ).toBe(404);
});
