import {
  button,
  dialog,
  fill,
  follow,
  pick,
  press,
  see,
  seeNo,
  synced,
  textBox,
} from './support/actions';
import { desk, expect, test } from './support/fixtures';
import { inspect } from './support/inspect';

test('an administrator sets up a point with limits, a sensor and a gateway secret', async ({
  open,
  plant,
}) => {
  const area = await plant.addAsset({ name: 'Intake', tag: 'INT', type: 'Area' });
  const pump = await plant.addAsset({
    tag: 'P101',
    type: 'Pump',
    criticality: 4,
    parent_id: area.id,
  });
  const page = await open(plant.admin, `/assets/${pump.id}`, { viewport: desk });

  await press(page, 'Add point');
  await fill(page, {
    Name: 'Vibration',
    Unit: 'g',
    'High warning (g)': '0,3',
    'High alarm (g)': '0.2',
  });
  await press(page, 'Save');
  await see(page, 'High alarm cannot be below high warning.');
  await inspect(page, 'point-form');
  await fill(page, { 'High warning (g)': '0,1' });
  await press(page, 'Save');
  await see(page, 'High warning 0.1 · High alarm 0.2 g');
  await inspect(page, 'asset');

  await follow(page, 'Sensors');
  await press(page, 'Register sensor');
  await fill(page, { 'Device ID': 'WS-4471' });
  await pick(page, 'Asset', 'Pump P-101');
  await pick(page, 'Measurement point', 'Vibration');
  await press(page, 'Save');
  await see(page, 'WS-4471');

  await follow(page, 'Gateways');
  await press(page, 'New secret');
  await fill(page, { Name: 'Pump house' });
  await press(page, 'Create secret');
  await expect(textBox(page, 'Secret')).toHaveValue(/^gw_/);
  await inspect(page, 'gateways');

  await page.goto(`/assets/${pump.id}/edit`);
  await press(page, 'Delete asset');
  await see(page, '1 sensor will be retired.');
  await press(dialog(page), 'Delete');
  await expect.poll(() => plant.admin.list('/api/sensors')).toEqual([]);
});

test('a taken tag is shown at its field, and typed text is not left without a question', async ({
  open,
  plant,
}) => {
  await plant.addAsset({ tag: 'P101' });
  const page = await open(plant.planner, '/assets');
  await press(page, 'Add asset');
  await fill(page, { Name: 'Second pump', Tag: 'p101' });
  await press(page, 'Save');
  await see(page, 'Another asset already has this tag.');
  await synced(page);
  await inspect(page, 'asset-form');

  await follow(page, 'Home');
  await press(dialog(page), 'Cancel');
  await expect(textBox(page, 'Name')).toHaveValue('Second pump');
  await press(page, 'Back');
  await press(dialog(page), 'Discard');
  await expect(button(page, 'Add asset')).toBeVisible();
});

test('an operator searches, and types a tag when the camera is denied', async ({ open, plant }) => {
  const area = await plant.addAsset({ name: 'Intake', tag: 'INT' });
  await plant.addAsset({ tag: 'P101', parent_id: area.id });
  await plant.addAsset({ name: 'Blower B-202', tag: 'B202' });
  const page = await open(plant.operator, '/assets');
  await inspect(page, 'assets');
  await seeNo(page, 'Add asset');
  await press(page, 'Collapse Intake');
  await seeNo(page, 'Pump P-101');
  await page.getByRole('searchbox').fill('pump');
  await see(page, 'Pump P-101');
  await seeNo(page, 'Blower');

  await press(page, 'Scan tag');
  await see(page, 'The camera is not available');
  await fill(page, { Tag: 'P999' });
  await press(page, 'Open asset');
  await see(page, 'No asset has the tag P999.');
  await inspect(page, 'scan');
  await fill(page, { Tag: ' p101 ' });
  await press(page, 'Open asset');
  await expect(page.getByRole('heading', { name: 'Pump P-101' })).toBeVisible();

  await page.reload();
  await expect(page.getByRole('heading', { name: 'Pump P-101' })).toBeVisible();
  await page.goBack();
  await see(page, 'Blower B-202');
});

test('limits follow the units setting, and saving leaves an untouched one exactly as it was', async ({
  open,
  plant,
}) => {
  const point = await plant.addPoint({
    name: 'Pressure',
    unit: 'bar',
    high_warn: 8,
    high_alarm: 10,
  });
  await plant.admin.patch('/api/me/settings', { units: 'imperial' });
  const page = await open(plant.admin, `/points/${point.id}/edit`);
  await expect(textBox(page, 'High alarm (psi)')).toHaveValue('145.04');
  await fill(page, { 'High warning (psi)': '100' });
  await press(page, 'Save');
  await expect
    .poll(() => plant.admin.get(`/api/points/${point.id}`))
    .toMatchObject({ high_warn: expect.closeTo(6.8948, 4), high_alarm: 10 });
});
