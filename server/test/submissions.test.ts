import { randomUUID } from 'node:crypto';
import { day, minute } from '@icm/domain/time/durations';
import { describe, expect, test } from './support/fixtures';
import { addRound, addRoute, doneAt, temperature } from './support/rounds';

const at = (time) => new Date(`2027-01-08T${time}-05:00`).toISOString();
const normal = { temp: { value: 50 } };
const hot = { temp: { value: 85, comment: 'Hot to touch' } };
const alertsOf = (plant) => plant.operator.list('/api/alerts');
const readingsOf = (plant, point) => plant.operator.list(`/api/points/${point.id}/readings`);

describe('answers', () => {
  test("one form serves many pumps, and alarms on the stop's own point", async ({ plant }) => {
    const { path, points, route, answering } = await addRound(plant, { pumps: 2 });
    const submission = await plant.operator.post(`${path}/submissions`, answering(normal, hot));
    expect(submission.exceptions).toEqual({ alarm: 1 });
    expect(await alertsOf(plant)).toMatchObject([{ point_id: points[1].id, severity: 'alarm' }]);
    expect(await plant.operator.get(path)).toMatchObject({
      status: 'submitted',
      early: true,
      answers: { [route.stops[1].id]: { temp: 85 } },
    });
  });

  test('a missing answer, a non-number or a breach without a comment changes nothing', async ({
    plant,
  }) => {
    const { path, points, answering } = await addRound(plant);
    const bodies = [
      answering(),
      answering({}),
      answering({ temp: { value: '50' } }),
      answering({ temp: { value: 60 } }),
      answering({ temp: { value: 85, comment: 'ok ' } }),
      answering({ ...normal, tmep: { value: 85 } }),
      { stops: [{ stop_id: randomUUID(), answers: normal }] },
      { stops: [...answering(normal).stops, ...answering(hot).stops] },
    ];
    for (const body of bodies) {
      expect
        .soft(
          await plant.operator.status('POST', `${path}/submissions`, body),
          JSON.stringify(body),
        )
        .toBe(400);
    }
    expect(await readingsOf(plant, points[0])).toEqual([]);
  });

  test('skipping waives required fields and keeps what was typed', async ({ plant }) => {
    const { path, answering } = await addRound(plant, { pumps: 2 });
    const stops = answering(hot, {}).stops.map((stop) => ({ ...stop, skip_reason: 'No access' }));
    await plant.operator.post(`${path}/submissions`, { stops });
    expect(await alertsOf(plant)).toMatchObject([{ severity: 'alarm' }]);
    expect((await plant.operator.get(path)).skipped_count).toBe(2);
  });

  test('a pump that is not running needs no reading, and each stop records its presence', async ({
    plant,
  }) => {
    const { path, points, answering } = await addRound(plant, { pumps: 3 });
    const [first, second, third] = answering({}, normal, normal).stops;
    const stops = [
      { ...first, not_running: true, presence: 'scanned' },
      { ...second, presence: 'typed' },
      third,
    ];
    const submission = await plant.operator.post(`${path}/submissions`, { stops });
    expect(submission.stops.map(({ presence }) => presence)).toEqual([
      'scanned',
      'typed',
      'unconfirmed',
    ]);
    expect(submission.exceptions).toEqual({});
    expect(await readingsOf(plant, points[0])).toEqual([]);
  });

  test('a value entered before "not running" is recorded, and raises its alarm', async ({
    plant,
  }) => {
    const { path, answering } = await addRound(plant);
    const stops = answering(hot).stops.map((stop) => ({ ...stop, not_running: true }));
    await plant.operator.post(`${path}/submissions`, { stops });
    expect(await alertsOf(plant)).toMatchObject([{ severity: 'alarm', value: 85 }]);
  });

  test('a carried value is no reading, and clears no alarm', async ({ plant }) => {
    const { rounds, points, answering } = await addRound(plant, {
      fields: [{ ...temperature, required: false }],
    });
    const carried = { temp: { value: 50, carried_from: at('06:00') } };
    for (const [index, answers] of [hot, carried, carried, carried].entries()) {
      await plant.operator.post(`/api/rounds/${rounds[index].id}/submissions`, answering(answers));
    }
    expect(await readingsOf(plant, points[0])).toMatchObject([{ value: 85 }]);
    expect(await alertsOf(plant)).toMatchObject([{ severity: 'alarm', cleared_at: null }]);
    expect((await plant.operator.get(`/api/rounds/${rounds[3].id}`)).carried_count).toBe(1);
  });

  test('the comment is judged on the limits seen, and the alert on the current ones', async ({
    plant,
  }) => {
    const { path, points, answering } = await addRound(plant);
    const limits = { low_alarm: null, low_warn: null, high_warn: null, high_alarm: 80 };
    await plant.admin.patch(`/api/points/${points[0].id}`, { ...limits, high_alarm: 70 });
    const submission = await plant.operator.post(
      `${path}/submissions`,
      answering({ temp: { value: 75, limits } }),
    );
    expect(submission.exceptions).toEqual({ alarm: 1 });
    expect(await alertsOf(plant)).toMatchObject([{ severity: 'alarm', limit: 70 }]);
  });

  test('a round keeps the form version that it started with', async ({ plant }) => {
    const { operator, planner } = plant;
    const { rounds, form, route, path, answering } = await addRound(plant);
    await operator.post(`${path}/start`);
    const leak = { key: 'leak', label: 'Leak', kind: 'checkbox', required: true };
    await planner.patch(`/api/form-templates/${form.id}`, { fields: [temperature, leak] });

    const submit = (round, more = {}) =>
      operator.request('POST', `/api/rounds/${round.id}/submissions`, {
        ...answering(normal),
        ...more,
      });
    const startedOffline = { plan: [{ ...route.stops[0], form_version: 1 }] };
    expect((await submit(rounds[0])).body.stops).toMatchObject([{ form_version: 1 }]);
    expect((await submit(rounds[1], startedOffline)).body.stops).toMatchObject([
      { form_version: 1 },
    ]);
    expect((await submit(rounds[2])).body.detail).toContain('P101, Leak: This is required.');
  });
});

describe('times', () => {
  test('a round finished in its window is on time however late it syncs', async ({
    server,
    plant,
  }) => {
    const { path, points, answering } = await addRound(plant);
    server.clock.set(at('11:00'));
    await server.sweep('upkeep');
    const body = answering({ temp: { value: 50, entered_at: at('08:05') } });
    await plant.operator.post(`${path}/submissions`, body, doneAt(at('08:40')));
    expect(await plant.operator.get(path)).toMatchObject({
      status: 'submitted',
      late: false,
      early: false,
      submitted_at: at('08:40'),
      received_at: at('11:00'),
    });
    expect(await readingsOf(plant, points[0])).toMatchObject([
      { taken_at: at('08:05'), source: 'manual' },
    ]);
  });

  test('a round finished after its window is accepted as late', async ({ server, plant }) => {
    const { path, points, answering } = await addRound(plant);
    server.clock.set(at('09:10'));
    await plant.operator.post(
      `${path}/submissions`,
      answering({ temp: { value: 50, entered_at: at('23:00') } }),
    );
    expect(await plant.operator.get(path)).toMatchObject({ status: 'submitted', late: true });
    expect(await readingsOf(plant, points[0])).toMatchObject([{ taken_at: at('09:10') }]);
  });
});

describe('work is never lost', () => {
  test('a second submission goes to review, and its readings count', async ({ plant }) => {
    const { path, points, answering } = await addRound(plant, { assignee_id: null });
    const other = await plant.addPerson('operator');
    const first = await plant.operator.post(`${path}/submissions`, answering(normal));
    const second = await other.post(`${path}/submissions`, answering(hot));
    expect(second).toMatchObject({ is_primary: false, exceptions: { conflict: 1, alarm: 1 } });
    expect(await plant.operator.get(path)).toMatchObject({
      submission_id: first.id,
      submitted_by: plant.operator.id,
    });
    expect(await readingsOf(plant, points[0])).toHaveLength(2);
    expect(await alertsOf(plant)).toMatchObject([{ severity: 'alarm' }]);
  });

  test('a resend is not a second submission, even under another key', async ({ plant }) => {
    const { path, points, answering } = await addRound(plant);
    const body = { id: randomUUID(), ...answering(normal) };
    const send = () =>
      plant.operator.post(`${path}/submissions`, body, { 'idempotency-key': randomUUID() });
    const [first, second] = await Promise.all([send(), send()]);
    expect(first.id).toBe(body.id);
    expect(second).toEqual(first);
    expect(await readingsOf(plant, points[0])).toHaveLength(1);
  });

  test('a round that a restore lost comes back under its id, and takes the resent work', async ({
    server,
    plant,
  }) => {
    const { route } = await addRoute(plant);
    const restore = await server.backUp();
    const schedule = {
      id: randomUUID(),
      route_id: route.id,
      rrule: 'FREQ=DAILY;BYHOUR=8',
      due_window_min: 30,
    };
    await plant.planner.post('/api/round-schedules', schedule);
    const [round] = await plant.operator.list('/api/rounds');

    await restore();
    server.clock.set(at('11:00'));
    await plant.planner.post('/api/round-schedules', schedule, doneAt(at('07:00')));
    const stops = [{ stop_id: route.stops[0].id, answers: normal }];
    expect(
      await plant.operator.status('POST', `/api/rounds/${round.id}/submissions`, { stops }),
    ).toBe(201);
  });

  const meanwhile = {
    'it was reassigned': [
      'reassigned',
      (planner, { path }) => planner.patch(path, { assignee_id: planner.id }),
    ],
    'it was cancelled': [
      'cancelled',
      (planner, { path }) => planner.post(`${path}/cancel`, { reason: 'Storm' }),
    ],
    'its schedule was deleted': [
      'cancelled',
      (planner, { schedule }) => planner.delete(`/api/round-schedules/${schedule.id}`),
    ],
    'an asset was deleted': [
      'equipment_deleted',
      (planner, { assets }) => planner.delete(`/api/assets/${assets[0].id}`),
    ],
  } as const;

  for (const [event, [exception, happen]] of Object.entries(meanwhile)) {
    test(`a round is accepted and flagged though ${event}`, async ({ plant }) => {
      const built = await addRound(plant, { pumps: 2 });
      await happen(plant.planner, built);
      const submission = await plant.operator.post(
        `${built.path}/submissions`,
        built.answering(normal, normal),
      );
      expect(submission.submitted_by).toBe(plant.operator.id);
      expect(submission.exceptions).toEqual({ [exception]: 1 });
      expect((await built.listRounds())[0]).toMatchObject({
        id: built.round.id,
        status: 'submitted',
      });
      expect(await readingsOf(plant, built.points[0])).toHaveLength(1);
    });
  }
});

test("a new device gets a day's answers, a week's exceptions and each route's newest", async ({
  server,
  plant,
}) => {
  const { rounds, answering } = await addRound(plant);
  const ids = [];
  for (const [index, answers] of [normal, hot, normal].entries()) {
    server.skip(minute);
    const path = `/api/rounds/${rounds[index].id}/submissions`;
    ids.push((await plant.operator.post(path, answering(answers))).id);
  }
  async function sentAfter(wait) {
    server.skip(wait);
    const { changes } = await plant.operator.get('/api/sync');
    const { records } = changes.find(({ collection }) => collection === 'submissions');
    return records.map(({ id }) => ids.indexOf(id)).sort();
  }
  expect(await sentAfter(0)).toEqual([0, 1, 2]);
  expect(await sentAfter(2 * day)).toEqual([1, 2]);
  expect(await sentAfter(6 * day)).toEqual([2]);
});

test('one reading taken on demand follows the same rules', async ({ plant }) => {
  const { points } = await addRoute(plant);
  const reading = { id: randomUUID(), point_id: points[0].id, value: 85, entered_at: at('06:30') };
  expect(await plant.operator.status('POST', '/api/readings', reading)).toBe(400);
  const send = () =>
    plant.operator.post('/api/readings', { ...reading, comment: 'Hot' }, doneAt(at('06:45')));
  await send();
  await send();
  expect(await readingsOf(plant, points[0])).toMatchObject([{ value: 85, taken_at: at('06:30') }]);
  expect(await alertsOf(plant)).toMatchObject([{ severity: 'alarm' }]);
});
