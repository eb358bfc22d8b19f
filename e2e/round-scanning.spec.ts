import { dialog, press, see } from './support/actions';
import { cameraShowing, pointCameraAt } from './support/camera';
import { expect, test } from './support/fixtures';
import { addPumpRound, atStop, card, numberField, read } from './support/round-run';

test.use(cameraShowing('P101'));

test('a normal stop with three numbers costs a scan, the digits and three taps', async ({
  open,
  plant,
}, testInfo) => {
  const { points } = await addPumpRound(
    plant,
    3,
    ['pressure', 'temp', 'current'].map((key) => numberField(key)),
  );
  await plant.operator.post('/api/readings', { point_id: points[1].temp.id, value: 53 });
  const page = await open(plant.operator, '/', { permissions: ['camera'] });
  await press(page, 'Start round');
  await press(page, 'Scan P101');
  await see(page, 'Tag P101 scanned');
  pointCameraAt('P102', testInfo);
  await read(page, 4.1, 52, 18);

  await page.evaluate(() => {
    window.taps = [];
    addEventListener('click', ({ target }) => window.taps.push(target.textContent), true);
  });
  await see(page, 'Tag P102 scanned');
  const trend = card(page, 'Bearing temperature').locator('svg');
  await expect
    .poll(() => trend.evaluate((svg) => svg.checkVisibility({ checkOpacity: true })))
    .toBe(true);
  await read(page, 4.2, 54, 19);
  expect((await page.evaluate(() => window.taps)).join(' ')).toBe('4 . 2 Next 5 4 Next 1 9 Next');

  // The camera still points at the last pump, whose tag must not confirm this one.
  await see(dialog(page), 'Scan Pump P-103');
  await see(page, 'That is the tag of Pump P-102.');
  await press(page, 'Turn torch on');
  await press(page, 'Turn torch off');
  await press(page, 'Go to Pump P-102');
  await atStop(page, 'Pump P-102');
});
