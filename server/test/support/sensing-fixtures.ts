import { test as base } from './fixtures';
import { sensedPoint, siteAccess } from './sensing';

export { describe, expect } from './fixtures';

/** Adds a `pump` that has a sensor and a gateway, and direct `access` to the plant's data. */
export const test = base.extend({
  pump: async ({ server, plant }, use) => use(await sensedPoint(server, plant)),
  access: ({ server, plant }, use) => use(siteAccess(server, plant)),
});
