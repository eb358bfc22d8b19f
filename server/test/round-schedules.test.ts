import { day, hour, minute } from '@icm/domain/time/durations';
import { describe, expect, test } from './support/fixtures';
import { addRound, addRoute } from './support/rounds';

const dueTimes = (rounds) => rounds.map(({ due_at }) => due_at.slice(5, 16));

describe('making rounds', () => {
  test('saving makes 14 days of rounds, and generating again makes the same ones', async ({
    server,
    plant,
  }) => {
    const { rounds, schedule, listRounds } = await addRound(plant);
    expect(rounds).toHaveLength(14);
    expect(rounds[0]).toMatchObject({
      schedule_id: schedule.id,
      due_at: '2027-01-08T13:00:00.000Z',
      assignee_id: plant.operator.id,
      status: 'planned',
      late: false,
      answers: null,
    });
    await server.sweep('upkeep');
    expect(await listRounds()).toEqual(rounds);
  });

  test('none is made whose window closed before the schedule existed', async ({
    server,
    plant,
  }) => {
    server.skip(10 * minute);
    const { rounds } = await addRound(plant, {
      rrule: 'FREQ=HOURLY;UNTIL=20270108',
      due_window_min: 90,
    });
    expect(dueTimes(rounds).slice(0, 2)).toEqual(['01-08T11:00', '01-08T12:00']);
  });

  test('generation catches up after a long downtime', async ({ server, plant }) => {
    const { schedule } = await addRound(plant);
    server.skip(40 * day);
    await server.sweep('upkeep');
    const counts =
      'select status, count(*)::int from rounds where schedule_id = $1 group by 1 order by 1';
    expect(await server.sql(counts, [schedule.id])).toEqual([
      { status: 'missed', count: 40 },
      { status: 'planned', count: 14 },
    ]);
  });

  test('an unusable rule is refused at its field', async ({ plant }) => {
    const { route } = await addRoute(plant);
    const schedule = { route_id: route.id, rrule: 'FREQ=SECONDLY', due_window_min: 60 };
    expect(
      (await plant.planner.request('POST', '/api/round-schedules', schedule)).body,
    ).toMatchObject({
      status: 400,
      errors: [{ field: 'rrule' }],
    });
  });

  test('the preview gives the next five times from a start', async ({ plant }) => {
    const query = new URLSearchParams({
      rrule: 'FREQ=MONTHLY;BYMONTHDAY=-1;BYHOUR=8',
      starts_on: '2027-02-01',
    });
    const { times } = await plant.planner.get(`/api/round-schedules/preview?${query}`);
    expect(times.map((time) => time.slice(5, 13))).toEqual([
      '02-28T13',
      '03-31T12',
      '04-30T12',
      '05-31T12',
      '06-30T12',
    ]);
  });
});

describe('changing a schedule', () => {
  test('moving one round changes only it, and it is not made again', async ({ server, plant }) => {
    const { path, rounds, schedule, listRounds } = await addRound(plant);
    await plant.planner.patch(path, { due_at: '2027-01-08T10:00:00-05:00' });
    await plant.planner.patch(`/api/round-schedules/${schedule.id}`, { due_window_min: 30 });
    await server.sweep('upkeep');
    expect(dueTimes(await listRounds())).toEqual(['01-08T15:00', ...dueTimes(rounds.slice(1))]);
  });

  test('an edit changes only untouched future rounds', async ({ server, plant }) => {
    const { planner, operator } = plant;
    const { rounds, schedule, listRounds } = await addRound(plant);
    server.skip(hour + minute);
    await operator.post(`/api/rounds/${rounds[1].id}/start`);
    await planner.patch(`/api/rounds/${rounds[2].id}`, { assignee_id: planner.id });
    await planner.post(`/api/rounds/${rounds[3].id}/cancel`, { reason: 'Holiday' });
    await planner.patch(`/api/round-schedules/${schedule.id}`, {
      rrule: 'FREQ=WEEKLY;BYDAY=WE;BYHOUR=8',
      assignee_id: null,
    });

    expect(await listRounds()).toMatchObject([
      { id: rounds[0].id, status: 'planned', assignee_id: operator.id },
      { id: rounds[1].id, status: 'in_progress', assignee_id: operator.id },
      { id: rounds[2].id, status: 'planned', assignee_id: planner.id },
      { id: rounds[3].id, status: 'cancelled', cancel_reason: 'Holiday' },
      { id: rounds[5].id, assignee_id: null },
      { id: rounds[12].id, assignee_id: null },
    ]);
  });

  test('a shutdown leaves out its rounds, and resuming brings the same ones back', async ({
    plant,
  }) => {
    const { planner } = plant;
    const { rounds, schedule, listRounds } = await addRound(plant);
    const path = `/api/round-schedules/${schedule.id}`;
    const pause = { reason: 'Shutdown', from: rounds[1].due_at, until: rounds[4].due_at };
    expect(await planner.status('POST', `${path}/pause`, { ...pause, until: pause.from })).toBe(
      400,
    );
    await planner.post(`${path}/pause`, pause);
    expect(await listRounds()).toEqual([rounds[0], ...rounds.slice(4)]);
    await planner.post(`${path}/resume`);
    expect(await listRounds()).toEqual(rounds);
  });

  test('nothing is missed during a pause', async ({ server, plant }) => {
    const { schedule, listRounds } = await addRound(plant);
    await plant.planner.post(`/api/round-schedules/${schedule.id}/pause`, { reason: 'Shutdown' });
    server.skip(20 * day);
    await server.sweep('upkeep');
    await plant.planner.post(`/api/round-schedules/${schedule.id}/resume`);
    expect((await listRounds()).map(({ status }) => status)).toEqual(Array(14).fill('planned'));
  });

  test("rounds follow a change of the site's time zone", async ({ server, plant }) => {
    const { listRounds } = await addRound(plant);
    await plant.admin.patch(`/api/sites/${plant.site.id}`, { timezone: 'America/Chicago' });
    await server.sweep('upkeep');
    expect(dueTimes(await listRounds()).slice(0, 2)).toEqual(['01-08T14:00', '01-09T14:00']);
  });

  test("a leaver's rounds are left for others to claim", async ({ plant }) => {
    const { path, listRounds } = await addRound(plant);
    await plant.operator.post(`${path}/start`);
    await plant.admin.patch(`/api/users/${plant.operator.id}`, { active: false });
    expect((await listRounds()).map((round) => round.assignee_id)).toEqual(Array(14).fill(null));
  });
});

describe('one round', () => {
  test('it is missed one second after its window, before and after the sweep', async ({
    server,
    plant,
  }) => {
    const { path } = await addRound(plant);
    server.clock.set('2027-01-08T09:00:00-05:00');
    await server.sweep('upkeep');
    expect((await plant.operator.get(path)).status).toBe('planned');
    server.clock.set('2027-01-08T09:00:01-05:00');
    expect((await plant.operator.get(path)).status).toBe('missed');
    await server.sweep('upkeep');
    expect(await plant.operator.list('/api/rounds?status=missed')).toHaveLength(1);
    expect((await plant.planner.patch(path, { due_at: server.now(hour) })).status).toBe('planned');
  });

  test('the first to claim it has it, and the second is told', async ({ plant }) => {
    const { path } = await addRound(plant, { assignee_id: null });
    const other = await plant.addPerson('operator');
    await plant.operator.post(`${path}/claim`);
    const late = await other.request('POST', `${path}/claim`);
    expect(late.body.assignee_id).toBe(plant.operator.id);
    expect(late.headers.get('icm-overruled')).toBe('assignee_id');
    expect((await other.post(`${path}/start`)).status).toBe('planned');
  });

  test('one started on demand is never missed, and only its operator discards it', async ({
    server,
    plant,
  }) => {
    const { operator } = plant;
    const { route, path: scheduled } = await addRound(plant);
    const other = await plant.addPerson('operator');
    const path = `/api/rounds/${(await operator.post('/api/rounds', { route_id: route.id })).id}`;
    server.skip(2 * day);
    await server.sweep('upkeep');
    expect(await operator.get(path)).toMatchObject({
      status: 'in_progress',
      schedule_id: null,
      assignee_id: operator.id,
    });
    expect(await other.status('POST', `${path}/discard`)).toBe(403);
    expect(await operator.status('POST', `${scheduled}/discard`)).toBe(403);
    expect((await operator.post(`${path}/discard`)).status).toBe('cancelled');
  });

  test('once submitted, it can be neither moved nor cancelled', async ({ plant }) => {
    const { path, answering } = await addRound(plant);
    await plant.operator.post(`${path}/submissions`, answering({ temp: { value: 50 } }));
    expect(await plant.planner.status('PATCH', path, { assignee_id: null })).toBe(409);
    expect(await plant.planner.status('POST', `${path}/cancel`, { reason: 'Storm' })).toBe(409);
  });
});
