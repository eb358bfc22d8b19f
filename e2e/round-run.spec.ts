import { randomBytes } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import {
  button,
  choose,
  dialog,
  fill,
  goOffline,
  goOnline,
  installed,
  press,
  see,
  seeNo,
  synced,
  textBox,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';
import {
  addPumpRound,
  atStop,
  card,
  keyIn,
  numberField,
  openCamera,
  read,
  typeTag,
  untilSaved,
} from './support/round-run';

const fields = [
  numberField('pressure'),
  numberField('temp'),
  {
    key: 'leak',
    label: 'Gland leaking?',
    kind: 'checkbox',
    required: true,
    abnormal: [true],
    asked_when_stopped: true,
  },
  {
    key: 'photo',
    label: 'The leak',
    kind: 'photo',
    guidance: 'Show the whole gland.',
    shown_when: { key: 'leak', test: 'is', value: true },
  },
  { key: 'oil', label: 'Oil level', kind: 'choice', options: ['Full', 'Half', 'Low'] },
  { key: 'note', label: 'Notes', kind: 'text' },
];

/** A 15 MB bitmap of noise, which is the hardest kind of picture to shrink. */
function hugePicture() {
  const [width, height] = [2600, 2000];
  const header = Buffer.alloc(54);
  header.write('BM');
  for (const [offset, value] of Object.entries({
    10: 54,
    14: 40,
    18: width,
    22: height,
    26: 1,
    28: 24,
  }))
    header.writeUInt16LE(value, Number(offset));
  // As a file, because Playwright takes many seconds to hand the page a buffer of this size.
  const path = test.info().outputPath('gland.bmp');
  writeFileSync(path, Buffer.concat([header, randomBytes(width * height * 3)]));
  return path;
}

test('a round is walked offline, killed, resumed and submitted, and raises its alarm', async ({
  open,
  plant,
}) => {
  const { round, submissions } = await addPumpRound(plant, 3, fields);
  const page = await open(plant.operator, '/', { serviceWorkers: 'allow' });
  await see(page, 'Intake and screens');
  await installed(page);
  await goOffline(page);
  await press(page, 'Start round');

  await test.step('with the camera denied, the tag is typed', async () => {
    await press(page, 'Scan P101');
    await see(page, 'The camera is not available');
    await typeTag(page, 'X9');
    await see(page, 'No stop on this round has the tag X9.');
    await typeTag(page, ' p101 ');
    await see(page, 'Tag P101 typed');
  });

  await test.step('a slip is questioned, and an alarm turns red', async () => {
    await read(page, 42);
    await see(page, 'Are you sure?');
    await press(page, 'Type it again');
    await read(page, -0.5);
    await keyIn(page, 85);
    await expect(textBox(page, 'Bearing temperature')).toHaveCSS('color', 'rgb(194, 32, 26)');
    await see(page, 'Alarm, not sent yet. Call the control room.');
    await fill(page, { 'Comment on Bearing temperature': 'ok ' });
    await press(page, 'Next');
    await see(page, 'Add a comment of at least 3 characters.');
  });

  await test.step('an abnormal answer asks for a comment and a photo', async () => {
    await seeNo(page, 'Show the whole gland.');
    await choose(page, 'Yes');
    await card(page, 'Gland leaking?').getByRole('checkbox', { name: 'Rechecked' }).click();
    await see(page, 'Show the whole gland.');
    await (await openCamera(page)).setFiles(hugePicture());
    await expect(button(page, 'Photo 1 of 1')).toBeVisible({ timeout: 60_000 });
    await choose(page, 'Half');
    await fill(page, { Notes: 'Guard is loose' });
    await inspect(page, 'round-fields');
  });

  await test.step('killed with the camera open, it resumes with the photo', async () => {
    await untilSaved(page, 'Guard is loose');
    await openCamera(page);
    await page.reload();
    await expect(textBox(page, 'Notes')).toHaveValue('Guard is loose');
    await expect(button(page, 'Photo 1 of 1').locator('img')).toHaveJSProperty(
      'naturalWidth',
      1600,
    );
  });

  await test.step('one stop is jumped to and skipped, and another is not running', async () => {
    await press(page, 'All stops');
    await press(page, 'Scan to jump');
    await typeTag(page, 'P102');
    await press(page, 'Skip');
    await press(dialog(page), 'Skip');
    await see(page, 'Give a reason for skipping.');
    await press(page, 'No access');
    await press(page, 'Pause round');
    await see(page, '1 / 3');
    await press(page, 'Continue round');
    await atStop(page, 'Pump P-103');
    await keyIn(page, 0);
    await press(page, 'Not running');
    await press(page, 'Undo not running');
    await expect(card(page, 'Bearing temperature')).toBeVisible();
    await expect(textBox(page, 'Discharge pressure')).toHaveValue('0');
    await press(page, 'Not running');
    await see(page, 'What you had entered is still sent');
    await expect(card(page, 'Bearing temperature')).toBeHidden();
    await choose(page, 'No');
  });

  await test.step('a problem is reported without leaving the round', async () => {
    await press(page, 'Report a problem');
    await fill(page, { 'What is wrong?': 'Will not start' });
    await press(page, 'Send report');
    await atStop(page, 'Pump P-103');
  });

  await test.step('Submit waits for the comment', async () => {
    await press(page, 'All stops');
    await expect(button(page, 'Submit')).toBeDisabled();
    await inspect(page, 'round-summary');
    await button(page, /Bearing temperature needs a comment/)
      .first()
      .click();
    await fill(page, { 'Comment on Bearing temperature': 'Running hot' });
    await press(page, 'Next');
    await press(page, 'Submit');
    await see(page, /^Pending sync$/);
  });

  await page.reload();
  await see(page, /^Pending sync$/);
  await see(page, 'Call the control room.');
  await inspect(page, 'round-pending');
  await goOnline(page);
  await synced(page);
  await seeNo(page, 'Call the control room.');

  expect(await plant.planner.get(`/api/rounds/${round.id}`)).toMatchObject({ status: 'submitted' });
  expect(await plant.planner.list('/api/alerts')).toMatchObject([{ severity: 'alarm', value: 85 }]);
  const [{ stops }] = await submissions();
  expect(stops).toMatchObject([
    {
      presence: 'typed',
      answers: {
        pressure: { value: -0.5 },
        temp: { value: 85, comment: 'Running hot' },
        leak: { value: true, comment: 'Rechecked', finding: 'abnormal' },
        oil: { value: 'Half' },
        note: { value: 'Guard is loose' },
      },
    },
    { presence: 'typed', skip_reason: 'No access' },
    {
      presence: 'unconfirmed',
      not_running: true,
      answers: { pressure: { value: 0 }, leak: { value: false } },
    },
  ]);
  expect(await plant.planner.list('/api/work-orders')).toMatchObject([
    { title: 'Will not start', asset_id: stops[2].asset_id },
  ]);
  const photo = await plant.planner.get(`/api/photos/${stops[0].answers.photo.value[0]}`);
  expect(photo.length).toBeLessThan(1.5 * 2 ** 20);
});
