import { button, fill, follow, goOffline, installed, press, see } from './support/actions';
import { cameraShowing } from './support/camera';
import { expect, test } from './support/fixtures';

test.use(cameraShowing('P101'));

test('a new asset appears in the tree, and scanning its tag opens it, offline too', async ({
  open,
  plant,
}) => {
  const page = await open(plant.planner, '/assets', {
    permissions: ['camera'],
    serviceWorkers: 'allow',
  });
  await see(page, 'No assets yet.');
  await press(page, 'Add asset');
  await fill(page, { Name: 'Pump P-101', Tag: 'P101' });
  await press(page, 'Save');
  await expect(button(page, 'Edit asset')).toBeVisible();
  await follow(page, 'Home');
  await follow(page, 'Assets');
  await expect(button(page, /^Pump P-101/)).toBeVisible();

  await installed(page);
  await goOffline(page);
  await page.reload();
  await press(page, 'Scan tag');
  await expect(page.getByRole('heading', { name: 'Pump P-101' })).toBeVisible();
});
