import { afterAll, beforeAll, expect, test } from 'vitest';
import { playScriptedMonth } from './support/scripted-month';
import { startServer } from './support/server';

// Every figure here is worked out from the script, by the arithmetic beside it.
let server, planner;
beforeAll(async () => {
  server = await startServer();
  ({ planner } = await playScriptedMonth(server));
});
afterAll(() => server.stop());

const march = 'from=2027-03-01&to=2027-03-31';
const shortDay = 'from=2027-03-14&to=2027-03-14';
const report = (name, query = march) => planner.get(`/api/reports/${name}?${query}`);
const csvLines = async (name) =>
  (await report(name, `${march}&format=csv`)).toString().trim().split('\r\n');

test('round compliance', async () => {
  const { rows, totals, periods } = await report('round-compliance');
  expect(rows).toMatchObject([
    { route: 'Never walked', due: 31, missed: 31, compliance_pct: 0 },
    // 31 less the 25th, cancelled in time. Late on the 5th and 14th. Missed on the 13th, 20th and 31st.
    {
      route: 'Pump house',
      due: 30,
      on_time: 25,
      late: 2,
      missed: 3,
      cancelled: 1,
      compliance_pct: 83.3,
    },
  ]);
  expect(totals).toMatchObject({
    due: 61,
    compliance_pct: 41,
    early: 1,
    skipped_stops: 1,
    carried_values: 1,
  });
  expect(periods).toHaveLength(31);
  expect(periods.slice(12, 15)).toMatchObject([
    { from: '2027-03-13', on_time: 0, late: 0, missed: 2 },
    { from: '2027-03-14', on_time: 0, late: 1, missed: 1 },
    { from: '2027-03-15', on_time: 1, late: 0, missed: 1 },
  ]);
  expect((await report('round-compliance', shortDay)).totals.due).toBe(2);

  const missed = await report(
    'round-compliance/rounds',
    `${march}&outcome=missed&route_id=${rows[1].route_id}`,
  );
  expect(missed.items.map(({ due_at }) => due_at)).toEqual([
    '2027-04-01T03:30:00.000Z',
    '2027-03-21T03:30:00.000Z',
    '2027-03-14T04:30:00.000Z',
  ]);
});

test('mean time between failures', async () => {
  const { rows, totals } = await report('mtbf');
  expect(rows.slice(0, 3)).toMatchObject([
    // 1 March is 9/10 of the way from 1,000 to 1,200, and 1 April half of the way from 1,500 to 1,580.
    {
      tag: 'B1',
      hours_basis: 'run_hours',
      operating_hours: 1540 - 1180,
      failures: 2,
      mtbf_hours: 180,
      mttr_hours: (1 + 4) / 2,
    },
    // The month has 743 hours, less 3 for the failure and 2 for greasing.
    {
      tag: 'M1',
      hours_basis: 'calendar',
      operating_hours: 738,
      failures: 1,
      mtbf_hours: 738,
      mttr_hours: 3,
    },
    { tag: 'F1', operating_hours: 743, failures: 0, mtbf_hours: null, mttr_hours: null },
  ]);
  expect(totals).toEqual({ failures: 3, failed_assets: 2, downtime_hours: 8, mttr_hours: 2.67 });
  expect((await csvLines('mtbf')).slice(0, 4)).toEqual([
    'asset,tag,mtbf_hours,failures,downtime_hours,mttr_hours,operating_hours,hours_basis',
    'Blower,B1,180,2,5,2.5,360,run_hours',
    'Mixer,M1,738,1,3,3,738,calendar',
    'Fan,F1,—,0,0,—,743,calendar',
  ]);

  const failures = await report('mtbf/failures', `${march}&asset_id=${rows[0].asset_id}`);
  expect(failures.items.map(({ title }) => title)).toEqual(['Seized', 'Belt snapped']);
});

test('overdue preventive maintenance', async () => {
  expect((await report('overdue-maintenance')).rows).toMatchObject([
    // Due 30 days after 8 and 15 February: on 10 and 17 March.
    { title: 'Inspect', days_overdue: 31 - 10, status: 'done' },
    { title: 'Align', days_overdue: 31 - 17, status: 'cancelled', deferred_until: '2027-04-20' },
  ]);
  expect((await csvLines('overdue-maintenance'))[2]).toContain(',2027-03-17 23:59,14,2027-04-20');

  const untilNow = await report('overdue-maintenance', 'from=2027-04-01&to=2027-04-30');
  expect(untilNow).toMatchObject({
    as_of: server.now(),
    rows: [{ title: 'Align', days_overdue: 17 }],
  });
  expect((await report('overdue-maintenance', 'from=2027-03-01&to=2027-03-09')).rows).toEqual([]);
});

test('backlog', async () => {
  const { rows, totals, periods } = await report('backlog');
  expect(rows).toMatchObject([
    { title: 'Paint', age_days: 8 + 31, overdue: true },
    { title: 'Inspect', age_days: 21, overdue: true },
    { title: 'Seized', age_days: 0, overdue: false },
  ]);
  // Three preventive and four corrective orders, and the one for February's failure.
  expect(totals).toEqual({ opened: 8, finished: 6, backlog: 3, overdue: 2, estimated_hours: 1.5 });
  expect(periods.map(({ backlog }) => backlog)).toEqual([
    ...Array(9).fill(1),
    ...Array(21).fill(2),
    3,
  ]);
});

test('alert counts', async () => {
  const { rows, totals, worst_points, floods, standing, periods } = await report('alert-counts');
  // One warning that escalated, three of chatter, one alarm, and twelve in the flood.
  expect(totals).toEqual({
    total: 17,
    alarm: 2,
    warning: 15,
    early_warning: 0,
    stale: 0,
    rate_per_10_min: Number((17 / (743 * 6)).toFixed(4)),
    floods: 1,
    chattering_points: 1,
    standing: 1,
  });
  expect(rows).toHaveLength(12);
  expect(worst_points).toHaveLength(10);
  expect(worst_points.slice(0, 2)).toMatchObject([
    { point: 'A', total: 5, alarm: 1, warning: 4, share_pct: 29.4, chattering: 1 },
    { point: 'B', total: 2, alarm: 1, warning: 1, chattering: 0 },
  ]);
  expect(floods).toMatchObject([{ began_at: '2027-03-22T14:00:00.000Z', count: 12 }]);
  expect(standing).toMatchObject([{ point: 'A', severity: 'alarm', hours: 96 }]);
  expect(periods.slice(13, 15)).toMatchObject([
    { warning: 3, alarm: 0 },
    { warning: 0, alarm: 1 },
  ]);
  expect((await report('alert-counts', shortDay)).totals).toMatchObject({ total: 3, standing: 0 });

  const ofB = await report('alert-counts/alerts', `${march}&point_id=${rows[1].point_id}`);
  expect(ofB.items.map(({ severity }) => severity)).toEqual(['warning', 'alarm']);
  const ofFlood = await report('alert-counts/alerts', `${march}&${new URLSearchParams(floods[0])}`);
  expect(new Set(ofFlood.items.map(({ point }) => point)).size).toBe(12);
  expect(ofFlood.items).toHaveLength(12);
});
