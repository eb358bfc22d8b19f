import { fileURLToPath } from 'node:url';
import { test as base, expect } from '@playwright/test';
import { shiftedClock } from '../../dev/clocks';
import { builtWebApp } from '../../server/src/http/built-web-app';
import { createPlant } from '../../server/test/support/plant';
import { startOfTests, startServer } from '../../server/test/support/server';
import { signIn } from './actions';

export { expect };
export const phone = { width: 390, height: 844 };
export const desk = { width: 1440, height: 900 };

const webApp = builtWebApp(fileURLToPath(new URL('../../app/dist', import.meta.url)));

/**
 * The built app against a real `server`, whose clock starts each test on a Friday at 07:00 site
 * time. `open(person, address, options)` signs in on a new device, by default a phone.
 */
export const test = base.extend({
  workerServer: [
    async ({}, use) => {
      const server = await startServer({ clock: shiftedClock(startOfTests), webApp });
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  server: async ({ workerServer }, use) => {
    workerServer.clock.set(startOfTests);
    await use(workerServer);
  },
  plant: async ({ server }, use) => use(await createPlant(server)),

  open: async ({ browser, server }, use) => {
    const [contexts, faults] = [[], []];
    await use(async (person, address = '/', options = {}) => {
      // Installing the service worker takes a while, so only tests that start offline allow it.
      const context = await browser.newContext({
        baseURL: server.address,
        serviceWorkers: 'block',
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (fault) => faults.push(fault.error().stack));
      const page = await context.newPage();
      await page.goto(address);
      if (person) await signIn(page, person);
      return page;
    });
    for (const context of contexts) await context.close();
    expect(faults).toEqual([]);
  },
});
