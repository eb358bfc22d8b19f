import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { notificationCategorySchema } from '@icm/domain/users/user';
import { builtWebApp } from '../server/src/http/built-web-app';
import { playScriptedMonth } from '../server/test/support/scripted-month';
import { startServer } from '../server/test/support/server';
import { button, choose, dialog, follow, pick, press, see } from './support/actions';
import { desk, expect, phone, test as base } from './support/fixtures';
import { inspect } from './support/inspect';

// The usual server runs its jobs on real timers, which would add events of their own to the month.
const test = base.extend({
  server: async ({}, use) => {
    const webApp = builtWebApp(fileURLToPath(new URL('../app/dist', import.meta.url)));
    const server = await startServer({ webApp });
    await use(server);
    await server.stop();
  },
});

test("a planner reads last month's reports and follows them to their records", async ({
  open,
  server,
}) => {
  const plant = await playScriptedMonth(server);
  await server.sweep();
  const planner = await plant.addPerson('planner', 'Lee Chang');
  await planner.patch('/api/me/settings', { muted_categories: notificationCategorySchema.options });
  const reversed = '/reports/round-compliance?from=2027-03-31&to=2027-03-01';
  const page = await open(planner, reversed, { viewport: desk });
  await see(page, 'The end cannot be before the start.');

  await pick(page, 'Period', 'Last month');
  await see(page, '83.3%');
  await inspect(page, 'report-compliance');
  await press(page, /^Pump house/);
  await choose(dialog(page), 'Late');
  await expect(button(dialog(page), /Alex Moreno/)).toHaveText([/^14 Mar/, /^5 Mar/]);
  await inspect(page, 'report-records');
  await press(page, 'Close');

  await follow(page, 'Overdue');
  await see(page, 'Deferred to 20 Apr');
  await see(page, 'Oldest 21 days');
  await inspect(page, 'report-overdue');

  await follow(page, 'Backlog');
  await see(page, 'Oldest 39 days');
  await inspect(page, 'report-backlog');

  await follow(page, 'Alerts');
  await see(page, '29.4%');
  await inspect(page, 'report-alerts');
  await choose(page, 'Floods');
  await press(page, /12 alerts/);
  await expect(button(dialog(page), /Warning/)).toHaveCount(12);
  await press(page, 'Close');

  await page.setViewportSize(phone);
  await follow(page, 'MTBF');
  await see(page, '180 h');
  await inspect(page, 'report-mtbf');
  const download = page.waitForEvent('download');
  await press(page, 'Export CSV');
  expect(await readFile(await (await download).path(), 'utf8')).toContain('Blower,B1,180,2,');
  await choose(page, 'Table');
  await press(page, /^Blower/);
  await press(page, /^Belt snapped/);
  await expect(page).toHaveURL(/\/work-orders\//);

  await page.setViewportSize(desk);
  await follow(page, 'Home');
  await expect(button(page, /^Overdue preventive work/)).toContainText('Oldest 17 days');
  await press(page, /^Round compliance, 7 days.*3 of 13 on time/);
  await see(page, 'Last 7 days');
});
