import { fill, press, see, textBox } from './support/actions';
import { desk, expect, phone, test } from './support/fixtures';
import { inspect } from './support/inspect';

test('at 200% zoom a list scrolls with its controls, and every row can be reached', async ({
  open,
  plant,
}) => {
  for (let number = 1; number <= 31; number++) await plant.addAsset({ name: `Pump ${number}` });
  const viewport = { width: desk.width / 2, height: desk.height / 2 };
  const page = await open(plant.planner, '/assets', { viewport });
  await inspect(page, 'zoomed-list');

  await press(page, 'Scan tag');
  await fill(page, { Tag: 'Typed' });
  await page.setViewportSize(phone);
  await inspect(page, 'turned-dialog');
  await expect(textBox(page, 'Tag'), 'a dialog outlasts a change of size').toHaveValue('Typed');
  await page.setViewportSize(viewport);
  await press(page, 'Close');

  await press(page, 'Show more');
  await expect(page.getByRole('searchbox')).not.toBeInViewport();
  await press(page, /^Pump 31/);
  await see(page, 'Edit asset');
});
