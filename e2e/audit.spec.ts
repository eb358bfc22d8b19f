import { dialog, fill, follow, press, see, seeNo } from './support/actions';
import { desk, test } from './support/fixtures';
import { inspect } from './support/inspect';

test('an administrator renames the site, and finds who changed a limit', async ({
  open,
  plant,
}) => {
  const point = await plant.addPoint();
  await plant.admin.patch(`/api/points/${point.id}`, { high_alarm: 95 });
  const page = await open(plant.admin, '/settings', { viewport: desk });
  await press(page, /^Riverside Water Works/);
  await fill(page, { 'Site name': 'Hillside Water Works' });
  await press(page, 'Save');

  await follow(page, 'Audit log');
  await see(page, 'Name: Riverside Water Works → Hillside Water Works');
  await inspect(page, 'audit-log');
  await page.getByRole('searchbox').fill('P-101 update');
  await seeNo(page, 'Update site');
  await press(page, /Update point/);
  for (const words of ['Pump P-101 · Bearing temperature', 'Ada Okafor', '80 → 95'])
    await see(dialog(page), words);
});
