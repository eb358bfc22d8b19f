import { day } from '@icm/domain/time/durations';
import { jpeg } from '../server/test/support/photos';
import { sensedPoint } from '../server/test/support/sensing';
import { addProgram, raiseAlarm } from '../server/test/support/work';
import {
  button,
  choose,
  dialog,
  fill,
  follow,
  goOffline,
  goOnline,
  pick,
  press,
  see,
  seeNo,
  synced,
  textBox,
} from './support/actions';
import { dragWithFinger, dragWithMouse } from './support/dragging';
import { desk, expect, test } from './support/fixtures';
import { inspect } from './support/inspect';

const cell = (page, name) => page.getByRole('group', { name });
const ordersOf = (plant) => expect.poll(() => plant.planner.list('/api/work-orders'));

async function pickDate(page, label, date, turn?) {
  await press(page, new RegExp(`^${label}: `));
  if (turn) await press(dialog(page), turn);
  await press(dialog(page), date);
}

test('an alarm becomes a repair that is scheduled, closed offline, restocked and reported', async ({
  open,
  server,
  plant,
}) => {
  const { planner, operator } = plant;
  const bearing = await planner.post('/api/parts', {
    name: 'Bearing 6309',
    stock: 5,
    supplier: 'Harbour',
  });
  const alert = await raiseAlarm(plant, server);

  const office = await open(planner, `/alerts/${alert.id}`, { viewport: desk });
  await press(office, 'Create work order');
  await see(office, 'WO-1001 · Corrective');
  await see(office, /Alarm · 85 °C/);
  await press(office, 'Edit');
  await press(office, 'Add step');
  await press(office, 'Add step');
  await fill(office, { 'Step 1': 'Replace the bearing', 'Step 2': 'Isolate' });
  await press(office, 'Move step 2 up');
  await inspect(office, 'work-order-form');
  await press(office, 'Save');
  await see(office, 'Steps · 0 of 2');

  await follow(office, 'Schedule');
  const repair = /Bearing temperature alarm/;
  await dragWithMouse(office, button(office, repair), cell(office, 'Alex Moreno, Fri 8 Jan'));
  await see(office, 'moved to Alex Moreno, Fri 8 Jan');
  await dragWithMouse(office, button(office, repair), cell(office, 'Jo Kowalski, Sun 10 Jan'));
  await see(office, 'moved to Jo Kowalski, Sun 10 Jan');
  await press(office, 'Undo');
  await see(cell(office, 'Alex Moreno, Fri 8 Jan'), repair);
  await inspect(office, 'schedule');
  await ordersOf(plant).toMatchObject([
    { assignee_id: operator.id, due_at: '2027-01-09T04:59:00.000Z' },
  ]);

  const phone = await open(operator);
  await see(phone.getByRole('main'), /^WO-1001 · Pump P-101/);
  await synced(phone);
  await goOffline(phone);
  await press(phone, /WO-1001/);
  await phone.getByRole('checkbox').first().click();
  await expect(phone.getByRole('checkbox', { name: 'Isolate' })).toBeChecked();
  await press(phone, 'Add part');
  await pick(phone, 'Part', 'Bearing 6309');
  await fill(phone, { Quantity: 2 });
  await press(phone, 'Save');
  await see(phone, '× 2');
  await inspect(phone, 'work-order');

  await press(phone, 'Close order');
  await press(phone, 'Close as done');
  await see(phone, 'Say why some steps were not done.');
  await see(phone, 'Say how long the asset was out of service');
  await choose(phone, '2 h');
  await pick(phone, 'Failure mode', 'Overheating');
  await fill(phone, { Note: 'The contractor fitted it.' });
  await inspect(phone, 'work-order-closing');
  await press(phone, 'Close as done');
  await see(phone, 'Overheating (OHE)');
  await see(phone, 'Pending sync');
  await follow(phone, /^Work$/);
  await choose(phone, 'Finished');
  await expect(button(phone, /WO-1001/)).toContainText('Done');
  await ordersOf(plant).toMatchObject([{ status: 'assigned' }]);

  await goOnline(phone);
  await ordersOf(plant).toMatchObject([
    { status: 'done', downtime_min: 120, closed_by: operator.id },
  ]);
  expect((await planner.get(`/api/parts/${bearing.id}`)).stock).toBe(3);

  await see(cell(office, 'Alex Moreno, Fri 8 Jan'), 'Done');
  await press(office, repair);
  const [download] = await Promise.all([
    office.waitForEvent('download'),
    press(office, 'Job card'),
  ]);
  expect(download.suggestedFilename()).toBe('WO-1001.pdf');
  await press(office, 'History');
  await see(dialog(office), 'Ticked “Isolate”');
  await press(dialog(office), 'Close');
  await press(office, 'Order parts');
  await see(office, 'PO-0001');
  await see(office, 'Bearing 6309');

  await follow(office, 'Reports');
  await follow(office, 'MTBF');
  // One failure in the 29 days and 7 hours so far of the range, less its downtime.
  await see(button(office, /Pump P-101/).last(), /^701 h$/);
});

test('a program that is 31 days into 30 makes one order, and no second', async ({
  open,
  plant,
}) => {
  await plant.addAsset();
  const page = await open(plant.planner, '/programs', { viewport: desk });
  await press(page, 'New program');
  await fill(page, { Title: 'Grease motor bearings' });
  await pick(page, 'Asset', 'Pump P-101');
  await press(page, 'Save');
  await see(page, 'Give an interval in days, in run hours, or both.');
  await fill(page, { 'Every (days)': 30 });
  await pickDate(page, 'Last done', '8 Dec 2026', 'Previous month');
  await inspect(page, 'program-form');
  await press(page, 'Save');
  await see(page, '1 day overdue');
  await synced(page);

  // The server's own job may get there first, so only the outcome is checked.
  await press(page, 'Generate now');
  await see(page, 'WO-1001');
  await inspect(page, 'program');
  await press(page, 'Generate now');
  await see(page, 'No new work is due');
  await ordersOf(plant).toHaveLength(1);

  await press(page, /WO-1001/);
  await press(page, 'Cancel order');
  await fill(page, { Reason: 'Pump is away for overhaul' });
  await pickDate(page, 'Defer until', '7 Feb 2027', 'Next month');
  await press(page, 'Cancel work order');
  await choose(page, 'Finished');
  await expect(button(page, /WO-1001/)).toContainText('Cancelled');
  await follow(page, 'Programs');
  await see(page, 'Deferred until Sun 7 Feb');
});

test("a problem reported offline reaches the planner's inbox with its photo", async ({
  open,
  plant,
}) => {
  const asset = await plant.addAsset();
  const phone = await open(plant.operator, `/assets/${asset.id}`);
  await press(phone, 'Report problem');
  await fill(phone, { 'What is wrong?': 'Gland is leaking', Details: 'A drip a second' });
  await inspect(phone, 'report-problem');
  await press(phone, 'Back');
  await follow(phone, 'Home');
  await press(phone, 'Report problem');
  await expect(textBox(phone, 'Details')).toHaveValue('A drip a second');
  await phone.reload();
  await see(phone, 'You began this report earlier.');

  await goOffline(phone);
  const [chooser] = await Promise.all([
    phone.waitForEvent('filechooser'),
    press(phone, 'Take photo'),
  ]);
  await chooser.setFiles({ name: 'gland.jpg', mimeType: 'image/jpeg', buffer: jpeg });
  await expect(button(phone, /^Photo 1/)).toBeVisible();
  await press(phone, 'Send report');
  await see(phone, 'Problem reported');
  await goOnline(phone);
  await synced(phone);

  const office = await open(plant.planner, '/', { viewport: desk });
  await press(office, /1 request to plan/);
  await press(office, /Gland is leaking/);
  await see(office, 'A drip a second');
  await expect(office.getByRole('main').locator('img')).toHaveCount(1);
  await inspect(office, 'inbox');
  await press(office, 'Plan work');
  await pick(office, 'Assignee', 'Alex Moreno');
  await press(office, 'Save');
  await see(office, 'No requests are waiting.');
  await see(phone.getByRole('main'), /^WO-1001 · Pump P-101/);
});

test('on a phone, rounds and coming work move by touch or through a dialog', async ({
  open,
  server,
  plant,
}) => {
  const { planner, operator } = plant;
  const { asset_id } = await addProgram(plant, {
    interval_days: 30,
    last_done_at: server.now(-29 * day),
  });
  const fields = [{ key: 'note', label: 'Note', kind: 'text', required: false }];
  const form = await planner.post('/api/form-templates', { name: 'Look', fields });
  const route = await planner.post('/api/routes', {
    name: 'Intake',
    stops: [{ asset_id, form_template_id: form.id }],
  });
  await planner.post('/api/round-schedules', {
    route_id: route.id,
    rrule: 'FREQ=WEEKLY;BYDAY=SA;BYHOUR=8',
    due_window_min: 60,
  });
  const firstRound = () => expect.poll(async () => (await planner.list('/api/rounds'))[0]);

  const page = await open(planner, '/schedule', { hasTouch: true });
  await choose(page, 'Sat 9 Jan');
  await dragWithFinger(page, button(page, /Intake/), cell(page, 'Alex Moreno'));
  await firstRound().toMatchObject({
    assignee_id: operator.id,
    due_at: '2027-01-09T13:00:00.000Z',
  });
  await see(cell(page, 'Alex Moreno'), 'Intake');
  await inspect(page, 'schedule-day');
  await dragWithFinger(
    page,
    button(page, /Intake/),
    page.getByRole('radio', { name: 'Sun 10 Jan' }),
  );
  await firstRound().toMatchObject({
    assignee_id: operator.id,
    due_at: '2027-01-10T13:00:00.000Z',
  });

  await press(page, /Grease motor bearings/);
  await pick(page, 'Assignee', 'Alex Moreno');
  await pickDate(page, 'Due', '11 Jan 2027');
  await press(page, 'Make order');
  await ordersOf(plant).toMatchObject([
    { assignee_id: operator.id, due_at: '2027-01-12T04:59:00.000Z' },
  ]);
});

test('a planner links an hour meter, and explains a reading that fell', async ({
  open,
  server,
  plant,
}) => {
  const { id: asset_id } = await plant.addAsset();
  const meter = await sensedPoint(server, plant, { asset_id, name: 'Hours run', unit: 'h' });
  const page = await open(plant.planner, `/assets/${asset_id}/run-hours`);
  await press(page, 'Update hours');
  await fill(page, { 'Run hours now': 5000 });
  await press(page, 'Save');
  await press(page, 'Link hour meter');
  await pick(page, 'Point', 'Hours run');
  await press(page, 'Save');
  await expect.poll(() => plant.planner.list('/api/hour-meters')).toHaveLength(1);

  await meter.send(3);
  await plant.planner.post('/api/programs/generate', {});
  await see(page, 'The meter read 3 h, less than before.');
  await inspect(page, 'run-hours');
  await press(page, 'Meter replaced');
  await fill(page, { "The asset's run hours now": 5003 });
  await press(page, 'Save');
  await see(page, /Meter replaced · Jo Kowalski/);
  await see(page, '5003 h');
  await seeNo(page, 'less than before');
});
