import { describe, expect, test } from './support/fixtures';
import { createPlant } from './support/plant';
import { addRound, addRoute, temperature } from './support/rounds';

const leak = { key: 'leak', label: 'Leak', kind: 'checkbox', required: true };

describe('forms', () => {
  test('an edit makes the next version and leaves the earlier one as it was', async ({ plant }) => {
    const { form } = await addRoute(plant);
    const path = `/api/form-templates/${form.id}`;
    const edit = { fields: [temperature, leak] };
    expect(await plant.planner.patch(path, edit)).toMatchObject({ id: form.id, version: 2 });
    expect(await plant.planner.patch(path, edit)).toMatchObject({ version: 2 });

    const versions = await plant.operator.list(`/api/form-versions?form_template_id=${form.id}`);
    expect(versions.map(({ version, fields }) => [version, fields.length]).sort()).toEqual([
      [1, 1],
      [2, 2],
    ]);
  });

  test('a form cannot be deleted while a route or a submission uses it', async ({ plant }) => {
    const { planner, operator } = plant;
    const { form, route, assets, path, answering } = await addRound(plant);
    const refusal = async () =>
      (await planner.request('DELETE', `/api/form-templates/${form.id}`)).body;
    expect(await refusal()).toMatchObject({
      status: 409,
      detail: expect.stringContaining('Pump house'),
    });

    await operator.post(`${path}/submissions`, answering({ temp: { value: 50 } }));
    const other = await planner.post('/api/form-templates', { name: 'Leaks', fields: [leak] });
    await planner.patch(`/api/routes/${route.id}`, {
      stops: [{ asset_id: assets[0].id, form_template_id: other.id }],
    });
    expect(await refusal()).toMatchObject({
      status: 409,
      detail: expect.stringContaining('submitted'),
    });

    const unused = await planner.post('/api/form-templates', { name: 'Spare', fields: [leak] });
    expect(await planner.status('DELETE', `/api/form-templates/${unused.id}`)).toBe(200);
  });
});

describe('routes', () => {
  test('a route whose points do not resolve is refused, naming them', async ({ plant }) => {
    const { form, assets } = await addRoute(plant);
    const valve = await plant.addAsset({ tag: 'V7' });
    const stops = [assets[0], valve].map(({ id }) => ({ asset_id: id, form_template_id: form.id }));
    expect(
      (await plant.planner.request('POST', '/api/routes', { name: 'Yard', stops })).body,
    ).toMatchObject({
      status: 400,
      errors: [
        {
          field: 'stops.1.form_template_id',
          message: 'V7 has no point named "Bearing temperature".',
        },
      ],
    });
  });

  test('neither a new field nor a renaming can leave a stop without its point', async ({
    plant,
  }) => {
    const { planner } = plant;
    const { form, points } = await addRoute(plant);
    const fields = [temperature, { ...temperature, key: 'flow', point_name: 'Flow' }];
    expect(
      (await planner.request('PATCH', `/api/form-templates/${form.id}`, { fields })).body,
    ).toMatchObject({
      status: 400,
      errors: [{ field: 'fields.1.point_name', message: 'P101 has no point named "Flow".' }],
    });
    const rename = (name) => planner.status('PATCH', `/api/points/${points[0].id}`, { name });
    expect(await rename('DE bearing')).toBe(409);
    expect(await rename('Bearing Temperature')).toBe(200);
  });

  test("deleting an asset removes its stops, and an emptied route's rounds", async ({ plant }) => {
    const { planner } = plant;
    const { assets, points, route, listRounds } = await addRound(plant, { pumps: 2 });
    expect((await planner.get(`/api/assets/${assets[0].id}/deletion`)).effects).toEqual([
      'Its stop will be removed from 1 route: Pump house.',
    ]);
    expect((await planner.get(`/api/points/${points[0].id}/deletion`)).effects).toEqual([
      'A number will be left without a point or limits on 1 route: Pump house.',
    ]);

    await planner.delete(`/api/assets/${assets[0].id}`);
    expect((await planner.get(`/api/routes/${route.id}`)).stops).toEqual([
      { ...route.stops[1], order: 1 },
    ]);
    expect(await listRounds()).toHaveLength(14);
    await planner.delete(`/api/assets/${assets[1].id}`);
    expect(await listRounds()).toEqual([]);
  });

  test('a scheduled route cannot be deleted', async ({ plant }) => {
    const { route, schedule } = await addRound(plant);
    expect(await plant.planner.status('DELETE', `/api/routes/${route.id}`)).toBe(409);
    await plant.planner.delete(`/api/round-schedules/${schedule.id}`);
    expect(await plant.planner.status('DELETE', `/api/routes/${route.id}`)).toBe(200);
  });
});

test("another site's ids are unknown in every reference", async ({ server, plant }) => {
  const theirs = await addRound(await createPlant(server));
  const ours = await addRound(plant);
  const [stop] = ours.route.stops;
  const schedule = { route_id: ours.route.id, rrule: 'FREQ=DAILY', due_window_min: 60 };
  const plan = [{ ...theirs.route.stops[0], form_version: 1 }];
  const calls = [
    [
      '/api/form-templates',
      { name: 'F', fields: [{ ...temperature, point_name: null, point_id: theirs.points[0].id }] },
    ],
    ['/api/routes', { name: 'R', stops: [{ ...stop, asset_id: theirs.assets[0].id }] }],
    ['/api/routes', { name: 'R', stops: [{ ...stop, form_template_id: theirs.form.id }] }],
    ['/api/round-schedules', { ...schedule, route_id: theirs.route.id }],
    ['/api/round-schedules', { ...schedule, assignee_id: theirs.schedule.assignee_id }],
    ['/api/rounds', { route_id: theirs.route.id, plan: [] }],
    [`${theirs.path}/submissions`, theirs.answering({ temp: { value: 50 } })],
    [
      `${ours.path}/submissions`,
      ours.answering({ temp: { value: 50, point_id: theirs.points[0].id } }),
    ],
    ['/api/rounds', { route_id: ours.route.id, plan }],
    [`${ours.path}/start`, { plan }],
    [`${ours.path}/submissions`, { plan, stops: [] }],
    ['/api/readings', { point_id: theirs.points[0].id, value: 50 }],
  ];
  for (const [path, body] of calls) {
    expect.soft(await plant.planner.status('POST', path, body), JSON.stringify(body)).toBe(404);
  }
});
