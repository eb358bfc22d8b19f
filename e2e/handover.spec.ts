import { eventfulShift } from '../server/test/support/eventful-shift';
import {
  button,
  dialog,
  fill,
  follow,
  goOffline,
  goOnline,
  installed,
  press,
  see,
  seeNo,
  signIn,
  synced,
  textBox,
} from './support/actions';
import { desk, expect, test } from './support/fixtures';
import { inspect } from './support/inspect';

const noteLabel = 'Note for the next shift';
const note = 'P-101 is running hot. P-103 is isolated until the pit is pumped out.';

test('a shift is handed over and accepted on one phone with no signal, and read later at a desk', async ({
  open,
  plant,
  server,
}) => {
  const { assets, points } = await eventfulShift(server, plant);
  // An alarm that is left open escalates, and its notice would cover the header.
  const [alarm] = await plant.operator.list('/api/alerts');
  await plant.operator.post(`/api/alerts/${alarm.id}/ack`, {});
  await server.sweep();
  const priya = await plant.addPerson('operator', 'Priya Nair');
  const page = await open(priya, '/account', { serviceWorkers: 'allow' });
  await synced(page);
  await press(page, /^Let someone else sign in/);
  await fill(page, { PIN: '1111' });
  await press(page, 'Set PIN');
  await signIn(page, plant.operator);
  await fill(page, { PIN: '2222' });
  await press(page, 'Set PIN');
  await synced(page);
  await installed(page);

  await page.goto('/handover');
  await synced(page);
  await fill(page, { [noteLabel]: note });
  await inspect(page, 'handover-shift');
  await goOffline(page);
  for (const [row, address] of [
    [/Alarm · Bearing temperature · Acknowledged/, /\/alerts\//],
    [/Slow drip/, /\/submissions\//],
    [/Missed/, /\/rounds\//],
    [/Area flooded/, /\/submissions\//],
    [/^Repack the gland/, /\/work-orders\//],
  ]) {
    await press(page, row);
    await expect(page).toHaveURL(address);
    await see(page, /Pump/);
    await press(page, 'Back');
  }
  await page.reload();
  await expect(textBox(page, noteLabel)).toHaveValue(note);
  await see(page, /^No connection since/);
  await press(page, 'Hand over shift');
  await press(dialog(page), 'Hand over');
  await see(page, /^Not sent yet/);
  await expect(button(page, 'Accept handover')).toBeHidden();

  await press(page, /^Signed in as/);
  await press(page, 'Priya Nair');
  await fill(page, { PIN: '1111' });
  await press(page, 'Switch');
  await expect(button(page, 'Signed in as Priya Nair')).toBeVisible();
  await follow(page, 'Home');
  await see(page, 'Handover from Alex Moreno');
  await inspect(page, 'handover-home');
  await press(page, /^Handover from Alex Moreno/);
  await see(page, note);
  await inspect(page, 'handover-incoming');
  await press(page, 'Accept handover');
  await see(page, /^Accepted by Priya Nair/);
  await see(page, /^Your acceptance is saved/);
  await follow(page, 'Home');
  await seeNo(page, 'Waiting to be accepted');

  await goOnline(page);
  await expect
    .poll(() => plant.planner.list('/api/handovers'))
    .toMatchObject([{ author_id: plant.operator.id, note, acceptances: [{ user_id: priya.id }] }]);

  await plant.planner.patch(`/api/assets/${assets[0].id}`, { name: 'Duty pump' });
  await priya.post('/api/readings', { point_id: points[1].id, value: 65, comment: 'Rechecked' });
  const office = await open(plant.planner, '/handovers', { viewport: desk });
  await press(office, /^Alex Moreno to Priya Nair/);
  await expect(button(office, /Acknowledged/)).toContainText('Pump P-101');
  await see(office, 'Alerts not in this handover · 1');
  await inspect(office, 'handover-past');
});
