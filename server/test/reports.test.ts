import { day, hour, minute } from '@icm/domain/time/durations';
import { expect, test } from './support/fixtures';
import { addRound } from './support/rounds';
import { addOrder, addProgram, orderPath } from './support/work';

const names = ['round-compliance', 'overdue-maintenance', 'mtbf', 'backlog', 'alert-counts'];
const january = 'from=2027-01-01&to=2027-01-31';
const report = ({ planner }, name, query = january) => planner.get(`/api/reports/${name}?${query}`);

async function fail(plant, { id }, fields = {}) {
  const order = await addOrder(plant, { asset_id: id, ...fields });
  return plant.planner.post(orderPath(order, 'close'), { downtime_min: 60 });
}

test('compliance leaves out a round whose window is still open', async ({ plant, server }) => {
  const { rounds, answering } = await addRound(plant, {
    rrule: 'FREQ=DAILY;BYHOUR=8,9,10,11,12,13,14,15,16,17',
    due_window_min: 30,
  });
  const today = () => report(plant, 'round-compliance', 'from=2027-01-08&to=2027-01-08');
  expect((await today()).totals).toMatchObject({ due: 0, compliance_pct: null });

  for (const [index, { id, due_at }] of rounds.slice(0, 8).entries()) {
    server.clock.set(Date.parse(due_at) + (index < 6 ? 10 : 40) * minute);
    await plant.operator.post(`/api/rounds/${id}/submissions`, answering({ temp: { value: 50 } }));
  }
  server.clock.set(Date.parse(rounds[9].due_at) + 30 * minute);
  expect((await today()).rows).toMatchObject([
    { on_time: 6, late: 2, missed: 1, open: 1, compliance_pct: 66.7 },
  ]);
  server.skip(1);
  expect((await today()).totals.compliance_pct).toBe(60);
});

test('MTBF uses the hours run in the range, not the meter', async ({ plant, server }) => {
  const pump = await plant.addAsset({ run_hours: 5000 });
  await fail(plant, pump);
  await fail(plant, pump);
  await fail(plant, pump, { kind: 'preventive' });
  const mistake = await fail(plant, pump);
  await plant.planner.post(orderPath(mistake, 'reopen'), {});
  await plant.planner.post(orderPath(mistake, 'cancel'), { reason: 'Wrong pump' });
  server.skip(20 * day);
  await plant.planner.patch(`/api/assets/${pump.id}`, { run_hours: 5400 });
  server.skip(2 * day);

  expect((await report(plant, 'mtbf')).rows).toMatchObject([
    { failures: 2, operating_hours: 400, mtbf_hours: 200, hours_basis: 'run_hours' },
  ]);
});

test('a log that covers none of the range gives way to calendar hours up to now', async ({
  plant,
}) => {
  await fail(plant, await plant.addAsset({ run_hours: 5000 }));
  expect((await report(plant, 'mtbf')).rows).toMatchObject([
    { mtbf_hours: 7 * 24 + 7 - 1, hours_basis: 'calendar' },
  ]);
});

test('MTBF lists an area or a unit only if it has failed itself', async ({ plant }) => {
  const add = (tag, parent?, type?) => plant.addAsset({ tag, type, parent_id: parent?.id });
  const intake = await add('INTAKE');
  const station = await add('STATION', intake);
  const pump = await add('PUMP', station);
  await plant.addPoint({ asset_id: pump.id });
  await add('MOTOR', pump);
  await add('YARD', null, 'Area');
  await fail(plant, station);
  const { rows } = await report(plant, 'mtbf');
  expect(rows.map(({ tag }) => tag)).toEqual(['STATION', 'MOTOR', 'PUMP']);
});

test("an order opened in December and closed on 2 February is in January's backlog", async ({
  plant,
  server,
}) => {
  server.clock.set('2026-12-20T12:00:00Z');
  const order = await addOrder(plant);
  server.clock.set('2027-02-02T12:00:00Z');
  await plant.planner.post(orderPath(order, 'close'), {});

  expect((await report(plant, 'backlog')).rows).toMatchObject([
    { work_order_id: order.id, age_days: 42 },
  ]);
  expect((await report(plant, 'backlog', 'from=2027-02-01&to=2027-02-28')).rows).toEqual([]);
});

test('a program is overdue once, from before its order is made until it is done', async ({
  plant,
  server,
}) => {
  const overdue = async () => (await report(plant, 'overdue-maintenance')).rows;
  const generate = async () => (await plant.planner.post('/api/programs/generate', {})).items[0];
  const lapsed = { interval_days: 30, last_done_at: server.now(-31 * day) };
  const program = await addProgram(plant, lapsed);
  await addProgram(plant, { ...lapsed, paused: true });
  expect(await overdue()).toMatchObject([
    { program_id: program.id, work_order_id: null, days_overdue: 1 },
  ]);

  await plant.planner.post(orderPath(await generate(), 'cancel'), {
    reason: 'No grease',
    defer_until: '2027-01-10',
  });
  expect(await overdue()).toMatchObject([{ deferred_until: '2027-01-10', days_overdue: 1 }]);

  server.skip(2 * day);
  const second = await generate();
  expect(await overdue()).toMatchObject([{ work_order_id: second.id, days_overdue: 3 }]);
  await plant.planner.post(orderPath(second, 'close'), {});
  expect(await overdue()).toEqual([]);
});

test('deferred work by run hours is still overdue once its next order is made', async ({
  plant,
  server,
}) => {
  const generate = async () => (await plant.planner.post('/api/programs/generate', {})).items[0];
  const { id: asset_id } = await plant.addAsset({ run_hours: 5250 });
  await addProgram(plant, { asset_id, interval_hours: 250, last_done_hours: 5000 });
  const deferral = { reason: 'No oil', defer_until: '2027-01-18' };
  await plant.planner.post(orderPath(await generate(), 'cancel'), deferral);
  server.skip(10 * day);
  const second = await generate();
  expect((await report(plant, 'overdue-maintenance')).rows).toMatchObject([
    { work_order_id: second.id, days_overdue: 10 },
  ]);
});

test('days are counted in a time zone that PostgreSQL does not know', async ({ plant, server }) => {
  // An old name for Sydney, where it is 23:00 on 8 January.
  await plant.admin.patch(`/api/sites/${plant.site.id}`, { timezone: 'AET' });
  await addOrder(plant, { kind: 'preventive', due_at: server.now() });
  server.skip(2 * hour);
  expect((await report(plant, 'backlog')).rows).toMatchObject([{ age_days: 1 }]);
  expect((await report(plant, 'overdue-maintenance')).rows).toMatchObject([{ days_overdue: 1 }]);
});

test('a deleted asset owes no work, but its failures still count', async ({ plant, server }) => {
  const [pump, spare] = [await plant.addAsset(), await plant.addAsset()];
  await fail(plant, pump);
  await addProgram(plant, {
    asset_id: pump.id,
    interval_days: 1,
    last_done_at: server.now(-5 * day),
  });
  await plant.planner.post('/api/programs/generate', {});
  for (const { id } of [pump, spare]) await plant.planner.delete(`/api/assets/${id}`);
  server.skip(hour);
  expect((await report(plant, 'overdue-maintenance')).rows).toEqual([]);
  expect((await report(plant, 'mtbf')).rows).toMatchObject([{ asset_id: pump.id, failures: 1 }]);
});

test('every report answers for an empty site and any range, and refuses a wrong one', async ({
  plant,
}) => {
  for (const name of names) {
    for (const range of [
      january,
      'from=1900-01-01&to=2999-12-31',
      'from=2030-01-01&to=2030-01-01',
    ]) {
      expect((await report(plant, name, range)).rows).toEqual([]);
    }
    expect((await report(plant, name, `${january}&format=csv`)).toString()).toMatch(
      /^\uFEFF[a-z_,]+\r\n$/,
    );

    for (const [range, field] of [
      ['from=2027-01-02&to=2027-01-01', 'to'],
      ['from=2027-02-30&to=2027-03-01', 'from'],
      ['from=2027-01-01&to=9999-12-31', 'to'],
      ['to=2027-01-01', 'from'],
    ]) {
      const { body } = await plant.planner.request('GET', `/api/reports/${name}?${range}`);
      expect(body).toMatchObject({ status: 400, errors: [{ field }] });
    }
  }
});
