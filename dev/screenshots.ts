import { fileURLToPath } from 'node:url';
import { chromium, type Browser, type BrowserContextOptions, type Page } from '@playwright/test';
import { createServer } from '../server/src/create-server';
import { builtWebApp } from '../server/src/http/built-web-app';
import { exitWith } from '../server/src/startup-errors';
import { chromiumOptions } from './chromium';
import { shiftedClock } from './clocks';
import { throwawayDatabase } from './databases';
import { demoPassword } from './demo-plant/crew';
import { buildDemoPlant } from './demo-plant/index';
import { developmentParts } from './dev-server';

// Makes the README's pictures from the built app and a demo plant of its own.

const inProject = (path: string) => fileURLToPath(new URL(`../${path}`, import.meta.url));
const desk = { viewport: { width: 1440, height: 900 } };
const phone = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 1.5 };

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).first();

async function signIn(browser: Browser, username: string, options: BrowserContextOptions) {
  const page = await browser.newPage({ serviceWorkers: 'block', ...options });
  await page.goto('/');
  await button(page, 'Sign in').click();
  await page.getByRole('textbox', { name: 'User name' }).fill(username);
  await page.getByRole('textbox', { name: 'Password' }).fill(demoPassword);
  await button(page, 'Sign in').click();
  await button(page, /^Sync: Synced/).waitFor();
  return page;
}

async function save(page: Page, name: string) {
  await page.mouse.move(0, 0);
  // The small trends arrive after the screen, with nothing to say that the last has come.
  await page.waitForTimeout(3000);
  await page.screenshot({ path: inProject(`docs/screenshots/${name}.png`) });
  console.log(`docs/screenshots/${name}.png`);
}

async function takePictures(browser: Browser, baseURL: string) {
  const planner = await signIn(browser, 'planner', { baseURL, ...desk });
  await button(planner, /^Early warning Pump P-101/).click();
  await save(planner, 'desk-overview');

  const operator = await signIn(browser, 'operator', { baseURL, ...phone });
  await save(operator, 'phone-home');
  await button(operator, /Pump P-101.*Early warning/).click();
  await save(operator, 'phone-alert');

  await operator.goBack();
  await operator.emulateMedia({ colorScheme: 'dark' });
  await button(operator, 'Start round').click();
  await button(operator, /^Scan P/).waitFor();
  await operator.context().setOffline(true);
  for (const key of ['4', 'Decimal point', '2', 'Next', '8', '7'])
    await button(operator, key).click();
  await save(operator, 'phone-round');
}

async function main() {
  const browser = await chromium.launch(chromiumOptions());
  const database = await throwawayDatabase();
  // Always the same hour, at which the pump hall's round is the one that is due.
  const parts = developmentParts(database.url, shiftedClock(new Date().setHours(10, 20, 0, 0)));
  const server = createServer({
    ...parts,
    settings: { ...parts.settings, HOST: '127.0.0.1', PORT: 0 },
    webApp: builtWebApp(inProject('app/dist')),
  });
  try {
    await buildDemoPlant(parts);
    await takePictures(browser, await server.start());
  } finally {
    await browser.close();
    await server.stop();
    await database.drop();
  }
}

main().catch(exitWith);
