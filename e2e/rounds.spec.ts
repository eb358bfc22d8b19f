import { day, hour, minute } from '@icm/domain/time/durations';
import { jpeg } from '../server/test/support/photos';
import { addRound, doneAt } from '../server/test/support/rounds';
import {
  button,
  choose,
  dialog,
  follow,
  goOffline,
  goOnline,
  installed,
  pick,
  press,
  see,
  seeNo,
  synced,
  textBox,
} from './support/actions';
import { desk, expect, test } from './support/fixtures';
import { inspect } from './support/inspect';
import {
  addPumpRound,
  card,
  keyIn,
  numberField,
  openCamera,
  read,
  untilSaved,
} from './support/round-run';

test('a new site has no rounds, and one left undone is missed but can still be sent', async ({
  open,
  plant,
  server,
}) => {
  const page = await open(plant.operator, '/', { viewport: desk });
  await see(page, /^No rounds scheduled\.$/);

  const weekly = await addRound(plant, { rrule: 'FREQ=WEEKLY;BYDAY=MO;BYHOUR=8' });
  await see(page, 'Your next is Pump house, Mon 11 Jan 08:00.');
  await plant.planner.delete(`/api/assets/${weekly.assets[0].id}`);

  const fields = [numberField('pressure'), { key: 'photo', label: 'Gauge', kind: 'photo' }];
  const { round, route, schedule } = await addPumpRound(plant, 2, fields);
  await schedule('FREQ=DAILY;BYHOUR=12', null);
  await schedule('FREQ=DAILY;BYHOUR=16', plant.planner.id);
  await see(page, 'Due 12:00');
  await press(page, 'Start round');

  await test.step('a hardware keyboard enters numbers, and nothing else', async () => {
    await expect(textBox(page, 'Discharge pressure')).toBeFocused();
    await page.keyboard.type('1x\n');
    await see(page, 'Enter a number.');
    await page.keyboard.press('Backspace');
    await page.keyboard.type(',250');
    await press(page, '1.25');
  });

  await test.step('a photo that is ready only after Next stays with its stop', async () => {
    await page.route('**/api/photos?*', (upload) => upload.continue({ postData: 'damaged' }));
    const camera = await openCamera(page);
    await press(page, 'Next');
    await see(page, 'Stop 2 of 2');
    await camera.setFiles({ name: 'gauge.jpg', mimeType: 'image/jpeg', buffer: jpeg });
    await see(page, '1 photo not accepted.');
    await press(page, 'Previous stop');
    await expect(button(page, 'Photo 1 of 1')).toBeVisible();
  });

  await test.step('it was damaged on the way and refused, so it is sent again', async () => {
    await page.unrouteAll();
    await press(page, 'See why');
    await press(page, 'Retry');
    await seeNo(page, '1 photo not accepted.');
    await synced(page);
  });
  await follow(page, 'Home');
  await see(page, '1 / 2');
  await inspect(page, 'your-rounds');

  server.skip(2 * hour + minute);
  await page.goto('/rounds');
  const rows = button(page, /^Intake and screens/);
  await expect(rows).toHaveText([/08:00.*Missed/, /12:00.*Unassigned/]);
  await choose(page, 'All');
  await expect(rows).toHaveCount(3);
  await rows.nth(1).click();
  await press(page, 'Claim');
  await expect(rows.nth(1)).toContainText('Alex Moreno');
  await inspect(page, 'rounds');
  await rows.last().click();
  await expect(button(page, 'Start round')).toBeHidden();

  await choose(page, 'Overdue');
  await rows.click();
  await press(page, 'Skip the rest');
  await press(page, 'Called away');
  await press(page, 'Submit');
  await see(page, 'Submitted late');
  const { answers } = await plant.planner.get(`/api/rounds/${round.id}`);
  expect(route.stops.map(({ id }) => answers[id])).toEqual([
    { pressure: 1.25, photo: [expect.any(String)] },
    { pressure: null, photo: null },
  ]);
});

test('Quick asks only for required and out-of-limit fields, and prefills the rest', async ({
  open,
  plant,
  server,
}) => {
  const optional = { required: false };
  const fields = [
    numberField('pressure'),
    numberField('temp', optional),
    numberField('current', optional),
  ];
  const { route, points, submissions } = await addPumpRound(plant, 1, fields);
  const earlier = await plant.operator.post('/api/rounds', { route_id: route.id });
  const answers = {
    pressure: { value: 4.1 },
    temp: { value: 64, comment: 'Warm' },
    current: { value: 18 },
  };
  await plant.operator.post(
    `/api/rounds/${earlier.id}/submissions`,
    { stops: [{ stop_id: route.stops[0].id, answers }] },
    doneAt(server.now(-8 * hour)),
  );
  const { device_id } = await plant.addSensor({ point_id: points[0].temp.id });
  const gateway = await plant.addGateway();
  const sense = (value, ago) => gateway.post('/ingest', { device_id, value, ts: server.now(-ago) });
  for (const [index, value] of [81, 70, 61, 56, 55, 57, 54].entries())
    await sense(value, index * day + hour);
  await plant.operator.patch('/api/me/settings', { default_form_mode: 'quick' });

  const page = await open(plant.operator);
  await press(page, 'Start round');
  await see(page, 'Last 4.1 · 8 h ago');
  await sense(83, 0);
  await see(page, 'Last 64 · 8 h ago · sensor 83');
  await expect(textBox(page, 'Bearing temperature')).toHaveValue('');
  await expect(card(page, 'Motor current')).toBeHidden();
  await read(page, 4.2);
  await keyIn(page, 85);
  await inspect(page, 'round-run');

  await page.getByRole('checkbox', { name: 'Told control room' }).click();
  await press(page, 'Show all');
  await expect(textBox(page, 'Motor current')).toHaveValue('18');
  await press(page, 'Next');
  await press(page, 'Submit');
  await see(page, /^Submitted$/);

  const [first, second] = (await submissions()).map(({ stops }) => stops[0].answers.current);
  expect(second).toMatchObject({ value: 18, carried_from: first.entered_at });
  expect(await plant.planner.list(`/api/points/${points[0].current.id}/readings`)).toHaveLength(1);
});

test("one reading or any route is taken on demand, offline, in the operator's units", async ({
  open,
  plant,
}) => {
  const { points } = await addPumpRound(plant, 1, [numberField('temp')]);
  await plant.operator.patch('/api/me/settings', { units: 'imperial' });
  const page = await open(plant.operator, '/rounds', { serviceWorkers: 'allow' });
  await see(page, 'Due 08:00');
  await inspect(page, 'round-list');
  await installed(page);
  await goOffline(page);

  await press(page, 'Take a reading');
  await pick(page, 'Asset', 'Pump P-101');
  await pick(page, 'Point', 'Bearing temperature');
  await keyIn(page, 185);
  await press(page, 'Save');
  await see(page, 'Add a comment of at least 3 characters.');
  await page.getByRole('checkbox', { name: 'Noisy' }).click();
  await inspect(page, 'take-reading');

  await test.step('a reading that is left unsaved is kept, and sign-out says so', async () => {
    await press(page, /^Signed in as/);
    await press(page, 'Sign out');
    await see(dialog(page), 'You have begun 1 reading.');
    await press(dialog(page), 'Cancel');
    await untilSaved(page, 'Noisy');
    await page.goto('/');
    await see(page, 'Bearing temperature · Alarm, not sent yet.');
    await inspect(page, 'unsaved-reading');
    await press(page, /^Pump P-101/);
  });
  await press(page, 'Save');
  await see(page, 'Saved Pump P-101, Bearing temperature: 185 °F. Alarm, not sent yet.');
  await press(page, 'Back');
  await follow(page, 'Rounds');

  async function startRoute() {
    await press(page, 'Start a route');
    await press(dialog(page), /^Intake and screens/);
    await read(page, 122);
  }
  await startRoute();
  await press(page, 'Discard entries');
  await press(page, 'Discard');
  await see(page, 'Cancelled');
  await startRoute();
  await press(page, 'Submit');
  await see(page, /^Pending sync$/);
  await goOnline(page);
  await synced(page);
  await seeNo(page, 'Pending sync');

  const readings = await plant.planner.list(`/api/points/${points[0].temp.id}/readings`);
  expect(readings.map(({ value }) => value)).toEqual([85, 50]);
});
