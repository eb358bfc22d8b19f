import { day } from '@icm/domain/time/durations';
import { jpeg } from '../server/test/support/photos';
import { addRound, temperature } from '../server/test/support/rounds';
import {
  button,
  goOffline,
  goOnline,
  installed,
  press,
  see,
  signIn,
  synced,
  textBox,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { openCamera, untilSaved } from './support/round-run';

const stopCount = 60;
const hasPhoto = (stop) => stop % 10 === 1;
const valueAt = (stop) => stop - 0.5;

/** Closes the app, and opens it again at Home. */
async function killed(page) {
  await page.close();
  const reopened = await page.context().newPage();
  await reopened.goto('/');
  return reopened;
}

test('60 stops with photos, done offline through two kills, an expired token and a revised form, arrive once and whole', async ({
  open,
  plant,
  server,
}) => {
  const fields = [temperature, { key: 'photo', label: 'Gland', kind: 'photo' }];
  const { form } = await addRound(plant, { fields, pumps: stopCount });
  let page = await open(plant.operator, '/', { serviceWorkers: 'allow' });
  await see(page, 'Pump house');
  await installed(page);
  await goOffline(page);
  await press(page, 'Start round');
  const oil = { key: 'oil', label: 'Oil level', kind: 'text', required: true };
  await plant.planner.patch(`/api/form-templates/${form.id}`, { fields: [...fields, oil] });

  const expected = [];
  for (let stop = 1; stop <= stopCount; stop++) {
    await see(page, `Stop ${stop} of ${stopCount}`);
    await page.keyboard.insertText(String(valueAt(stop)));
    if (stop === 17 || stop === 41) {
      await untilSaved(page, `"value":${valueAt(stop)}`);
      await openCamera(page);
      page = await killed(page);
      await press(page, 'Continue round');
      await expect(textBox(page, temperature.label)).toHaveValue(String(valueAt(stop)));
    }
    if (hasPhoto(stop)) {
      const camera = await openCamera(page);
      await camera.setFiles({ name: 'gland.jpg', mimeType: 'image/jpeg', buffer: jpeg });
      await expect(button(page, 'Photo 1 of 1')).toBeVisible();
    }
    await textBox(page, temperature.label).press('Enter');
    const photo = { value: hasPhoto(stop) ? [expect.any(String)] : null };
    expected.push({ form_version: 1, answers: { temp: { value: valueAt(stop) }, photo } });
  }
  await press(page, 'Submit');
  await see(page, /^Pending sync$/);

  server.skip(31 * day);
  await goOnline(page);
  await see(page, 'This device has kept your 8 unsent items.');
  await signIn(page, plant.operator);
  await synced(page);

  const rowsOf = (table) =>
    server.sql(`select * from ${table} where site_id = $1`, [plant.site.id]);
  const submissions = await rowsOf('submissions');
  expect(submissions).toMatchObject([{ submitted_by: plant.operator.id, stops: expected }]);
  expect(await rowsOf('manual_readings')).toHaveLength(stopCount);
  const named = submissions[0].stops.flatMap(({ answers }) => answers.photo.value ?? []);
  expect((await rowsOf('photos')).map(({ id }) => id).sort()).toEqual(named.sort());
});
