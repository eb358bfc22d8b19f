import { addRound, addRoute } from '../server/test/support/rounds';
import {
  button,
  choose,
  dialog,
  fill,
  follow,
  pick,
  press,
  see,
  seeNo,
  synced,
} from './support/actions';
import { desk, expect, test } from './support/fixtures';
import { inspect } from './support/inspect';

const tick = (within, name) => within.getByRole('checkbox', { name }).click();
const group = (page, name) => page.getByRole('group', { name });

test('a planner builds a form beside its preview, and an operator can only read it', async ({
  open,
  plant,
}) => {
  await plant.addPoint();
  const page = await open(plant.planner, '/', { viewport: desk });
  await press(page, /Build a form/);
  await fill(page, { Name: 'Pump check' });
  await press(page, 'Save');
  await see(page, 'Add at least one field.');

  await press(page, 'Add field: Number');
  await pick(page, 'Measurement point', 'Bearing temperature');
  await fill(page, { Guidance: 'Aim at the yellow dot.' });
  await tick(page, 'Required');
  await press(page, 'Add field: Choice');
  await fill(page, { Label: 'Oil level', 'Option 1': 'Low', 'Option 2': 'Low' });
  await press(page, 'Add field: Yes or no');
  await fill(page, { Label: 'Gland leaking?' });
  await choose(page.getByRole('radiogroup', { name: 'Abnormal answer' }), 'Yes');
  await press(page, 'Add field: Photo');
  await fill(page, { Label: 'Photo of the leak' });
  await pick(page, 'Shown', 'is Yes');

  const preview = group(page, 'What the operator sees');
  await see(preview, 'Aim at the yellow dot.');
  await seeNo(preview, 'Photo of the leak');
  await choose(preview, 'Yes');
  await see(preview, 'Photo of the leak');

  await press(page, 'Save');
  await see(page, 'Two options are the same.');
  await press(page, /^Oil level/);
  await fill(page, { 'Option 1': 'Normal' });
  await tick(group(page, 'Option 2'), 'Abnormal');
  await inspect(page, 'form-builder');
  await press(page, 'Save');

  await press(page, 'Edit form');
  await press(page, 'Add field: Text');
  await fill(page, { Label: 'Remarks' });
  await press(page, 'Move Remarks up');
  await press(page, 'Save');
  await expect(button(page, 'Version: Current')).toBeVisible();
  const [form] = await plant.planner.list('/api/form-templates');
  expect(form.fields).toMatchObject([
    { kind: 'number', required: true, point_name: 'Bearing temperature' },
    { kind: 'choice', options: ['Normal', 'Low'], abnormal: ['Low'] },
    { kind: 'checkbox', abnormal: [true] },
    { kind: 'text', label: 'Remarks' },
    { kind: 'photo', shown_when: { key: form.fields[2].key, test: 'is', value: true } },
  ]);

  const phone = await open(plant.operator, `/form-templates/${form.id}`);
  await see(phone, 'Remarks');
  await inspect(phone, 'form');
  await expect(button(phone, /Edit|New form/)).toHaveCount(0);
  expect(
    await plant.operator.status('PATCH', `/api/form-templates/${form.id}`, { name: 'Mine' }),
  ).toBe(403);
  await pick(phone, 'Version', 'Version 1');
  await seeNo(phone, 'Remarks');
});

test('a planner lays out a route, schedules it and pauses it for a shutdown', async ({
  open,
  plant,
}) => {
  const { planner } = plant;
  const { assets, route: spare } = await addRoute(plant, { pumps: 4 });
  await planner.delete(`/api/routes/${spare.id}`);
  await plant.addAsset({ name: 'Valve V-7', tag: 'V7' });
  const page = await open(planner, '/');

  await press(page, /Lay out a route/);
  await fill(page, { Name: 'Raw water pumps' });
  await press(page, 'Add stops');
  await see(page, 'V7 has no point named "Bearing temperature".');
  await press(page, 'Tick all 4');
  await inspect(page, 'add-stops');
  await press(page, 'Add 4 stops');
  await press(page, 'Move Pump P-101 down');
  await press(page, /^4 Pump P-104/);
  await pick(page, 'Place', 'First');
  await press(page, 'Done');
  await press(page, /^4 Pump P-103/);
  await press(page, 'Remove stop');
  await inspect(page, 'route-builder');
  await press(page, 'Save');

  await press(page, /Schedule the rounds/);
  await choose(page, 'Weekly');
  await tick(page, 'Fri');
  await pick(page, 'Times', 'Every 12 hours');
  await tick(page, '10:00');
  await expect(group(page, 'Next five times').getByText(/Jan/)).toHaveText([
    'Fri 8 Jan 10:00',
    'Fri 8 Jan 22:00',
    'Mon 11 Jan 10:00',
    'Mon 11 Jan 22:00',
    'Fri 15 Jan 10:00',
  ]);
  await pick(page, 'Assigned to', 'Alex Moreno');
  await inspect(page, 'schedule-form');
  await press(page, 'Save');

  await expect.poll(() => planner.list('/api/rounds')).toHaveLength(8);
  const [{ stops }] = await planner.list('/api/routes');
  expect(stops.map((stop) => stop.asset_id)).toEqual([3, 1, 0].map((index) => assets[index].id));
  expect(await planner.list('/api/round-schedules')).toMatchObject([
    { rrule: 'FREQ=WEEKLY;BYDAY=MO,FR;BYHOUR=10,22', assignee_id: plant.operator.id },
  ]);

  await seeNo(page, 'Next five times');
  await follow(page, 'Rounds');
  await follow(page, 'Routes');
  await inspect(page, 'routes');
  await follow(page, 'Schedules');
  await press(page, 'Pause all');
  await fill(page, { Reason: 'Intake shutdown' });
  await press(dialog(page), 'Pause');
  await expect.poll(() => planner.list('/api/rounds')).toEqual([]);
  await seeNo(page, 'Pause for a shutdown');
  await see(page, /Paused from .*: Intake shutdown/);
  await inspect(page, 'schedules');
  await press(page, 'Resume all');
  await expect.poll(() => planner.list('/api/rounds')).toHaveLength(8);
});

test('a planner moves one round and cancels another', async ({ open, plant }) => {
  const { rounds, listRounds } = await addRound(plant);
  const page = await open(plant.planner, `/rounds/${rounds[0].id}/plan`);
  await pick(page, 'Due time', '10:00');
  await pick(page, 'Assigned to', 'Whoever is on shift');
  await inspect(page, 'round-plan');
  await press(page, 'Save');
  await page.waitForURL(`/rounds/${rounds[0].id}`);

  await page.goto(`/rounds/${rounds[1].id}/plan`);
  await press(page, 'Cancel round');
  await fill(page, { Reason: 'Road flooded' });
  await press(dialog(page), 'Cancel round');
  await page.waitForURL(`/rounds/${rounds[1].id}`);
  await synced(page);
  expect((await listRounds()).slice(0, 3)).toMatchObject([
    { due_at: '2027-01-08T15:00:00.000Z', assignee_id: null },
    { status: 'cancelled', cancel_reason: 'Road flooded' },
    rounds[2],
  ]);
});
