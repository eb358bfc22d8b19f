import { expect } from '@playwright/test';
import { password } from '../../server/test/support/plant';

const named = (name) => ({ name, exact: typeof name === 'string' });

/** The dialog on top. */
export const dialog = (page) => page.getByRole('dialog').last();

export const button = (within, name) => within.getByRole('button', named(name));
export const press = (within, name) => button(within, name).click();

export const textBox = (within, label) => within.getByRole('textbox', named(label));

export async function fill(within, values) {
  for (const [label, value] of Object.entries(values))
    await textBox(within, label).fill(String(value));
}

/** Text on the screen in front. Screens behind it stay in the page, hidden. */
export const text = (within, words) => within.getByText(words).filter({ visible: true }).first();
export const see = (within, words) => expect(text(within, words)).toBeVisible();
export const seeNo = (within, words) => expect(text(within, words)).toBeHidden();

/** Opens a tab, a sidebar entry, or one of a section's pages. */
export const follow = (page, name) => page.getByRole('link', { name }).last().click();

/** Turns on one of several choices that are all in view. */
export const choose = (within, name) => within.getByRole('radio', named(name)).click();

/** Opens the picker with this label and picks from it. */
export async function pick(page, label, option) {
  await page
    .getByRole('button', { name: `${label}: ` })
    .last()
    .click();
  const picker = page.getByRole('dialog', named(label));
  await picker.waitFor();
  if (await picker.getByRole('searchbox').isVisible())
    await picker.getByRole('searchbox').fill(option);
  await picker.getByRole('button', { name: option }).first().click();
}

export const syncBadge = (page) => button(page, /^Sync: /);
export const synced = (page) => expect(syncBadge(page)).toHaveText('Synced');

export async function signIn(page, { username }) {
  await press(page, 'Sign in');
  await fill(page, { 'User name': username, Password: password });
  await press(page, 'Sign in');
  await expect(syncBadge(page)).toBeVisible();
}

/** To reload while offline, open the page with `{ serviceWorkers: 'allow' }` and wait for this. */
export const installed = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

export async function goOffline(page) {
  await page.context().setOffline(true);
  await expect(syncBadge(page)).toContainText('Offline');
}

export const goOnline = (page) => page.context().setOffline(false);
