import { minute, second } from '@icm/domain/time/durations';
import { createPlant } from './plant';
import { addRound, temperature } from './rounds';
import { addOrder, addProgram, orderPath } from './work';

/** "03-14 08:00" in New York in 2027, where the clocks went forward at 02:00 that day. */
export const local = (time) =>
  Date.parse(`2027-${time.replace(' ', 'T')}${time < '03-14 02:00' ? '-05:00' : '-04:00'}`);

const instant = (time) => new Date(local(time)).toISOString();

async function walkRounds(plant, { on, server }) {
  on('02-28 12:00');
  const nightly = await addRound(plant, {
    fields: [{ ...temperature, required: false }],
    rrule: 'FREQ=DAILY;BYHOUR=23;BYMINUTE=30',
  });
  const stops = [{ asset_id: nightly.assets[0].id, form_template_id: nightly.form.id }];
  const { id: route_id } = await plant.planner.post('/api/routes', { name: 'Never walked', stops });
  const rrule = 'FREQ=DAILY;BYHOUR=0;BYMINUTE=15';
  await plant.planner.post('/api/round-schedules', { route_id, rrule, due_window_min: 60 });

  const minutesAfterDue = { 5: 61, 6: 59, 9: -10, 14: 90 };
  const carried = { value: 50, carried_from: instant('03-02 23:40') };
  const bodies = {
    3: nightly.answering({ temp: carried }),
    8: { stops: [{ stop_id: nightly.route.stops[0].id, skip_reason: 'Scaffolding', answers: {} }] },
  };
  // Day 0 is 28 February.
  for (let day = 0; day <= 31; day++) {
    if (day % 10 === 0) await server.sweep();
    const { id, due_at } = (await nightly.listRounds())[day];
    const act = (minutes, person, action, body) => {
      server.clock.set(Date.parse(due_at) + minutes * minute);
      return person.post(`/api/rounds/${id}/${action}`, body);
    };
    if (day === 25) await act(-60, plant.planner, 'cancel', { reason: 'Shutdown' });
    else if (day === 20) await act(120, plant.planner, 'cancel', { reason: 'Forgot' });
    else if (day !== 13 && day !== 31) {
      const body = bodies[day] ?? nightly.answering({ temp: { value: 50 } });
      await act(minutesAfterDue[day] ?? 10, plant.operator, 'submissions', body);
    }
  }
}

async function maintain(plant, { on }) {
  const { planner } = plant;
  const close = (order, downtime_min?) => planner.post(orderPath(order, 'close'), { downtime_min });
  const generate = async () => (await planner.post('/api/programs/generate', {})).items[0];

  on('02-20 00:00');
  const blower = await plant.addAsset({ name: 'Blower', tag: 'B1', run_hours: 1000 });
  const mixer = await plant.addAsset({ name: 'Mixer', tag: 'M1' });
  const logHours = (run_hours) => planner.patch(`/api/assets/${blower.id}`, { run_hours });
  const raise = (title, { id }, more = {}) => addOrder(plant, { title, asset_id: id, ...more });
  const program = (title, lastDone) =>
    addProgram(plant, {
      title,
      asset_id: mixer.id,
      interval_days: 30,
      last_done_at: instant(lastDone),
    });
  await program('Grease', '02-03 23:30');
  await program('Inspect', '02-08 23:30');
  await program('Align', '02-15 23:30');
  const paint = await raise('Paint', blower, { estimated_min: 90, due_at: instant('03-20 12:00') });

  on('03-01 09:00');
  await close(
    await raise('Failed in February', blower, { failed_at: instant('02-28 23:59') }),
    500,
  );
  on('03-02 00:00');
  await logHours(1200);
  on('03-05 08:00');
  await close(await generate(), 120);
  await close(await raise('Belt snapped', blower), 60);
  on('03-10 08:00');
  const inspect = await generate();
  await close(await raise('No downtime', blower), 0);
  on('03-14 03:30');
  await close(await raise('Tripped', mixer), 180);
  on('03-17 08:00');
  await planner.post(orderPath(await generate(), 'cancel'), {
    reason: 'No crane',
    defer_until: '2027-04-20',
  });
  on('03-30 00:00');
  await logHours(1500);
  on('03-31 23:59');
  const seized = await raise('Seized', blower);

  on('04-01 00:00');
  await close(await raise('Failed in April', mixer), 600);
  on('04-02 08:00');
  await Promise.all([close(seized, 240), close(inspect), close(paint)]);
  on('04-03 00:00');
  await logHours(1580);
}

async function raiseAlerts(plant, { on, server }) {
  on('02-26 00:00');
  const gateway = await plant.addGateway();
  const asset = await plant.addAsset({ name: 'Fan', tag: 'F1' });
  const sensors = [];
  for (const name of 'ABCDEFGHIJKL') {
    const point = await plant.addPoint({ name, asset_id: asset.id });
    sensors.push(await plant.addSensor({ point_id: point.id }));
  }
  async function send({ device_id }, ...values) {
    for (const value of values) {
      await gateway.post('/ingest', { device_id, value, ts: server.now() });
      server.skip(second);
    }
  }
  const normal = [50, 50, 50];
  const [a, b] = sensors;

  await send(a, 85);
  on('03-02 00:00');
  await send(a, ...normal);
  on('03-13 12:00');
  await send(b, 65, 85);
  // A day and half an hour by the wall clock, but only 23.5 hours.
  on('03-14 12:30');
  await send(b, ...normal);
  on('03-14 23:58');
  await send(a, 65, ...normal, 65, ...normal, 65, ...normal);
  on('03-15 00:30');
  await send(a, 85, ...normal);
  on('03-22 10:00');
  for (const sensor of sensors) await send(sensor, 65, ...normal);
  on('04-01 00:00');
  await send(b, 85);
}

/** Plays March 2027 through the API, with events just outside it on both sides. */
export async function playScriptedMonth(server) {
  const on = (time) => server.clock.set(local(time));
  // Signed in at this time, nobody's token runs out before the script ends.
  on('03-20 00:00');
  const plant = await createPlant(server);
  for (const thread of [walkRounds, maintain, raiseAlerts]) await thread(plant, { on, server });
  on('04-03 12:00');
  return plant;
}
