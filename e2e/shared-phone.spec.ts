import { password } from '../server/test/support/plant';
import {
  button,
  dialog,
  fill,
  follow,
  goOffline,
  goOnline,
  press,
  see,
  seeNo,
  signIn,
  synced,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';

async function enterPin(page, pin, submit) {
  await fill(page, { PIN: pin });
  await press(page, submit);
}

async function switchTo(page, name, pin) {
  await press(page, /^Signed in as/);
  await press(page, name);
  await enterPin(page, pin, 'Switch');
}

test('after a restore, a device names who has to sign in to send lost work', async ({
  open,
  plant,
  server,
}) => {
  const page = await open(plant.planner, '/assets/new');
  await fill(page, { Name: 'Mixer', Tag: 'M1' });
  await press(page, 'Save');
  await see(page, 'Edit asset');
  await press(page, /^Signed in as/);
  const signedOut = page.waitForResponse('**/api/sign-out');
  await press(page, 'Sign out');
  await signedOut;
  // This server is shared with other tests, so it loses only the proof that the work arrived.
  await server.sql('delete from receipts where site_id = $1', [plant.site.id]);

  await signIn(page, plant.operator);
  await follow(page, 'Home');
  await see(page, 'This device holds work by Jo Kowalski that the server lost');
  await inspect(page, 'stranded-work');
  await press(page, 'Dismiss');
  await press(dialog(page), 'Dismiss');
  await seeNo(page, 'This device holds work');
});

test('people share a phone by PIN, offline too, and five wrong tries need the password', async ({
  open,
  plant,
  server,
}) => {
  const page = await open(plant.planner, '/account');
  await press(page, /^Let someone else sign in/);
  await enterPin(page, '1111', 'Set PIN');
  await press(page, 'Sign in');
  await fill(page, { 'User name': plant.operator.username, Password: password });
  await press(page, 'Sign in');
  await enterPin(page, '2222', 'Set PIN');
  await synced(page);

  await goOffline(page);
  await switchTo(page, 'Jo Kowalski', '1111');
  await expect(button(page, 'Signed in as Jo Kowalski')).toBeVisible();
  await follow(page, 'Assets');
  await press(page, 'Add asset');
  await fill(page, { Name: 'Mixer', Tag: 'M1' });
  await press(page, 'Save');
  await see(page, 'Edit asset');
  await switchTo(page, 'Alex Moreno', '2222');
  await expect(button(page, 'Signed in as Alex Moreno')).toBeVisible();
  await goOnline(page);
  const authors = () =>
    server.sql("select user_id from audit_log where site_id = $1 and collection = 'assets'", [
      plant.site.id,
    ]);
  await expect.poll(authors).toEqual([{ user_id: plant.planner.id }]);

  await switchTo(page, 'Jo Kowalski', '0000');
  await inspect(page, 'wrong-pin');
  for (const left of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await see(page, `Wrong PIN. ${left} left.`);
    await enterPin(page, '0000', 'Switch');
  }
  await fill(page, { Password: password });
  await press(dialog(page), 'Sign in');
  await expect(button(page, 'Signed in as Jo Kowalski')).toBeVisible();
});
