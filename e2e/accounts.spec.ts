import { password, unique } from '../server/test/support/plant';
import {
  button,
  choose,
  dialog,
  fill,
  follow,
  pick,
  press,
  see,
  signIn,
  synced,
} from './support/actions';
import { desk, expect, test } from './support/fixtures';
import { inspect } from './support/inspect';

async function createAccount(page, name) {
  await fill(page, { 'Your name': name, 'User name': unique('user'), Password: password });
  await press(page, 'Create account');
}

test('a newcomer creates a site and becomes its administrator', async ({ open }) => {
  const page = await open(null);
  await expect(button(page, 'Sign in')).toBeVisible();
  await inspect(page, 'welcome');
  await press(page, 'Sign in');
  await press(page, 'Create an account');
  await createAccount(page, 'Ada Okafor');
  await press(page, 'Create site');
  await fill(page, { 'Site name': 'Riverside Water Works' });
  await pick(page, 'Time zone', 'New York');
  await inspect(page, 'new-site');
  await press(page, 'Create site');

  await see(page, /^No rounds scheduled\.$/);
  await see(page, 'Set up your site');
  await inspect(page, 'empty-home');
  await press(page, 'Signed in as Ada Okafor');
  await see(page, 'Administrator');
});

test('a refused or unreachable sign-in says to try again, and keeps what was typed', async ({
  open,
  plant,
}) => {
  const page = await open(null);
  await press(page, 'Sign in');
  await fill(page, { 'User name': plant.operator.username, Password: 'not the password' });
  await press(page, 'Sign in');
  await see(page, 'do not match. Try again.');

  await page.context().setOffline(true);
  await fill(page, { Password: password });
  await press(page, 'Sign in');
  await see(page, 'The server cannot be reached');
  await page.context().setOffline(false);
  await press(page, 'Sign in');
  await synced(page);
});

test("an invite's link brings a planner in, and the administrator manages them", async ({
  open,
  plant,
}) => {
  const admin = await open(plant.admin, '/settings/people', { viewport: desk });
  await press(admin, 'Invite people');
  await choose(admin, 'Planner');
  await press(admin, 'Create invite');
  const code = await admin.getByTestId('invite-code').textContent();
  await inspect(admin, 'invite');

  const newcomer = await open(null, `/#invite=${code}`, { viewport: desk });
  await createAccount(newcomer, 'Noor Haddad');
  await press(newcomer, 'Join site');
  await see(newcomer, 'Planner');

  await admin.goto('/settings/people');
  await press(admin, /Noor Haddad/);
  await choose(admin, 'Operator');
  await inspect(admin, 'person');
  await press(admin, 'Save');
  await see(newcomer, 'Operator');

  await press(admin, /Noor Haddad/);
  await press(admin, 'Reset password');
  await fill(admin, { 'New password': 'a fresh password' });
  await press(admin, 'Set password');
  await see(newcomer, 'You have been signed out');
});

test('a person changes their settings and password, signs out, and deletes their account', async ({
  open,
  plant,
}) => {
  const { admin, operator } = plant;
  const page = await open(operator, '/settings');
  await choose(page, 'Imperial');
  await page.getByRole('checkbox', { name: 'Stale sensors' }).click();
  await inspect(page, 'settings');
  const record = () => admin.get(`/api/users/${operator.id}`);
  await expect
    .poll(record)
    .toMatchObject({ settings: { units: 'imperial', muted_categories: ['stale'] } });

  await follow(page, 'Account');
  await press(page, 'Sign out');
  await signIn(page, operator);
  await press(page, /^Signed in as/);
  await press(page, 'Change password');
  await fill(page, { 'Current password': password, 'New password': 'a fresh password' });
  await press(page, 'Save');
  await see(page, 'Password changed');

  await press(page, 'Delete account');
  await fill(page, { Password: password });
  await press(dialog(page), 'Delete account');
  await see(page, 'That is not your password.');
  await fill(page, { Password: 'a fresh password' });
  await press(dialog(page), 'Delete account');
  await expect(button(page, 'Sign in')).toBeVisible();
  expect((await record()).display_name).toBe('Removed user');
});
