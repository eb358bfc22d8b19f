import { test as base } from 'vitest';
import { createPlant } from './plant';
import { startOfTests, startServer } from './server';

export { describe, expect } from 'vitest';

/** One `server` for each file, with its clock put back for each test, and a new `plant`. */
export const test = base.extend({
  fileServer: [
    async ({}, use) => {
      const server = await startServer();
      await use(server);
      await server.stop();
    },
    { scope: 'file' },
  ],
  server: async ({ fileServer }, use) => {
    fileServer.clock.set(startOfTests);
    await use(fileServer);
  },
  plant: async ({ server }, use) => use(await createPlant(server)),
});
