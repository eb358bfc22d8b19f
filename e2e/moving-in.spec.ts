import { readFile } from 'node:fs/promises';
import { workbookOf } from '../server/test/support/spreadsheets';
import { button, choose, fill, follow, pick, press, see } from './support/actions';
import { cameraShowing, pointCameraAtPicture } from './support/camera';
import { desk, expect, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { pictureOfPrinted } from './support/printed-page';
import { read } from './support/round-run';

test.use(cameraShowing('nothing yet'));

async function chooseFile(page, name, buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(page, 'Choose file'),
  ]);
  await chooser.setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

async function download(page, label) {
  const [file] = await Promise.all([page.waitForEvent('download'), press(page, label)]);
  return readFile(await file.path());
}

test('an empty site gets from its spreadsheets to labels that scan, and to a first round', async ({
  open,
  plant,
}, worker) => {
  const page = await open(plant.admin, '/assets', { viewport: desk, permissions: ['camera'] });
  await press(page, 'Import a spreadsheet');
  await inspect(page, 'import-start');
  const register = await workbookOf({
    Register: [
      ['Riverside equipment register'],
      ['Equipment No', 'Description', 'Belongs to', 'Category', 'Maker'],
      ['Ü-0101', 'Raw water pump 1', 'Intake', 'Pump', 'KSB'],
      ['Ü-0102', 'Raw water pump 2', 'Intake', 'Pump', 'KSB'],
      ['INT', 'Intake', null, 'Area', null],
    ],
  });
  await chooseFile(page, 'register.xlsx', register);
  await see(page, 'Kept as attributes: Belongs to, Maker.');
  await pick(page, 'Parent', 'Belongs to');
  await see(page, 'Kept as attributes: Maker.');
  await inspect(page, 'import-preview');
  await press(page, 'Import 3 assets');
  await see(page, '3 assets added.');
  await inspect(page, 'import-done');

  await press(page, 'Import their points');
  await see(page, 'Import points');
  const points = 'Equipment;Point;Unit;Alarm\nÜ-0101;Bearing;°C;80\nB-7;Pressure;bar;1,250';
  await chooseFile(page, 'points.csv', Buffer.from(points, 'latin1'));
  await pick(page, 'Which encoding is the file in?', 'Western European');
  await choose(page, /^Comma/);
  await see(page, 'Row 3, Equipment');
  await expect(button(page, 'Import')).toBeDisabled();
  await inspect(page, 'import-questions');
  await page.getByRole('checkbox', { name: 'Add 1 missing asset' }).click();
  await press(page, 'Import 2 points');
  await see(page, '2 points added.');
  expect(await plant.admin.list('/api/points')).toContainEqual(
    expect.objectContaining({ name: 'Pressure', high_alarm: 1.25 }),
  );

  await press(page, 'Print labels');
  await page.getByRole('searchbox').fill('pump');
  await see(page, '2 assets');
  await press(page, 'Tick all');
  await inspect(page, 'labels');
  await press(page, 'Print 2 labels');
  await choose(page, 'Letter');
  await inspect(page, 'labels-print');
  const sheet = await download(page, 'Make the PDF');

  const secondLabel = { x: 70, y: 0, width: 70 };
  pointCameraAtPicture(await pictureOfPrinted(sheet, secondLabel), worker);
  await follow(page, 'Assets');
  await press(page, 'Scan tag');
  await expect(page.getByRole('heading', { name: 'Raw water pump 2' })).toBeVisible();
  await inspect(page, 'imported-asset');

  await test.step('Home leads on to a first submitted round', async () => {
    await follow(page, 'Home');
    await press(page, /Build a form/);
    await fill(page, { Name: 'Pump check' });
    await press(page, 'Add field: Number');
    await pick(page, 'Measurement point', 'Bearing');
    await press(page, 'Save');
    await expect(button(page, 'Edit form')).toBeVisible();

    await follow(page, 'Home');
    await press(page, /Lay out a route/);
    await fill(page, { Name: 'Intake round' });
    await press(page, 'Add stops');
    await page.getByRole('checkbox', { name: 'Raw water pump 1' }).click();
    await press(page, 'Add 1 stop');
    await press(page, 'Save');
    await press(page, /Schedule the rounds/);
    await press(page, 'Save');

    await press(page, 'Start round');
    await read(page, 41);
    await press(page, 'Submit');
    await expect.poll(() => plant.admin.list('/api/submissions')).toHaveLength(1);
  });

  await follow(page, 'Settings');
  await follow(page, 'Import and export');
  await inspect(page, 'import-and-export');
  expect((await download(page, 'Export everything')).includes('spreadsheets/assets.csv')).toBe(
    true,
  );
});
