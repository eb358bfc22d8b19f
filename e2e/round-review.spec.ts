import { addPhoto } from '../server/test/support/photos';
import { addRound, temperature } from '../server/test/support/rounds';
import { button, choose, dialog, fill, press, see, seeNo } from './support/actions';
import { desk, expect, test } from './support/fixtures';
import { inspect } from './support/inspect';

const fields = [
  temperature,
  { key: 'leak', label: 'Gland leaking?', kind: 'checkbox', abnormal: [true] },
  { key: 'photo', label: 'Leak', kind: 'photo', shown_when: { key: 'leak', test: 'abnormal' } },
];
const normal = { temp: { value: 50 }, leak: { value: false } };

test('a planner compares a conflict, corrects a typo, prints and signs off', async ({
  open,
  plant,
}) => {
  const { operator, planner } = plant;
  const { rounds, points, path, answering } = await addRound(plant, {
    fields,
    pumps: 3,
    assignee_id: null,
  });
  for (const { id } of rounds.slice(0, 3)) {
    await operator.post(`/api/rounds/${id}/submissions`, answering(normal, normal, normal));
  }
  const priya = await plant.addPerson('operator', 'Priya Nair');
  const troubled = {
    temp: { value: 850, comment: 'Gloves on' },
    leak: { value: true, comment: 'Slow drip' },
    photo: { value: [await addPhoto(priya)] },
  };
  const second = await priya.post(`${path}/submissions`, answering(normal, troubled, normal));

  const page = await open(planner, '/review/submissions', { viewport: desk });
  await see(page, 'Waiting · 4');
  const top = button(page, /^Pump house/).first();
  await expect(top).toContainText('Conflict');
  await top.click();
  await expect(button(page, /^Correct Bearing temperature/)).toHaveCount(2);
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
  await seeNo(page, '1. Pump P-101');
  await inspect(page, 'review');

  await press(page, 'Correct Bearing temperature, 850 °C');
  await fill(page, { 'Right value (°C)': 55, Reason: 'Typing slip' });
  await press(dialog(page), 'Correct');
  await see(page, /Was 850 °C\. Corrected by Jo Kowalski, .*: Typing slip/);
  const readings = await planner.list(`/api/points/${points[1].id}/readings`);
  expect(readings.map(({ value }) => value)).toEqual([50, 50, 50, 55]);

  const download = page.waitForEvent('download');
  await press(page, 'Print PDF');
  expect((await download).suggestedFilename()).toBe('round-2027-01-08.pdf');

  await press(page, 'Sign off');
  await fill(page, { Note: 'Repack booked' });
  await press(dialog(page), 'Sign off');
  await see(page, 'Waiting · 2');
  await press(page, 'Tick 2 routine');
  await press(page, 'Sign off 2 ticked');
  await press(dialog(page), 'Sign off');
  await see(page, 'Nothing awaits review.');

  const phone = await open(operator, `/submissions/${second.id}`);
  await see(phone, /Signed off by Jo Kowalski, .*: Repack booked/);
  await see(phone, '55 °C');
  await choose(phone, 'All stops · 3');
  await see(phone, '1. Pump P-101');
  await expect(button(phone, /^(Correct|Sign off)/)).toHaveCount(0);
});
