import {
  dialog,
  fill,
  goOffline,
  goOnline,
  installed,
  press,
  see,
  seeNo,
  signIn,
  syncBadge,
  synced,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';

async function addAsset(page, name) {
  await press(page, 'Add asset');
  await fill(page, { Name: name, Tag: name });
  await press(page, 'Save');
  await see(page, 'Edit asset');
}

test('refused work is kept through a restart, to read, export and retry', async ({
  open,
  plant,
}) => {
  const { admin, planner } = plant;
  const page = await open(planner, '/assets');
  await goOffline(page);
  await addAsset(page, 'Screen S-2');
  await admin.patch(`/api/users/${planner.id}`, { role: 'operator' });
  await goOnline(page);
  await see(page, 'Not accepted: Add asset: Screen S-2');

  await page.reload();
  await syncBadge(page).click();
  await see(page, 'Your role does not allow this.');
  await inspect(page, 'not-accepted');
  await press(page, 'Read');
  await see(dialog(page), /^Screen S-2$/);
  await press(page, 'Close');
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export')]);
  expect(download.suggestedFilename()).toBe('not-accepted.json');

  await admin.patch(`/api/users/${planner.id}`, { role: 'planner' });
  await press(page, 'Retry');
  await synced(page);
  expect(await admin.list('/api/assets')).toMatchObject([{ name: 'Screen S-2' }]);
});

test('two tabs share one outbox, and the second takes over when the first closes', async ({
  open,
  plant,
}) => {
  const first = await open(plant.planner, '/assets');
  const second = await first.context().newPage();
  await second.goto('/assets');
  await addAsset(second, 'Sent by the first tab');
  await see(first, 'Sent by the first tab');

  await press(second, 'Back');
  await goOffline(second);
  await addAsset(second, 'Sent by the second tab');
  await expect(syncBadge(first)).toContainText('Pending sync · 1');
  await first.close();
  await goOnline(second);
  await synced(second);
  expect(await plant.admin.list('/api/assets')).toHaveLength(2);
});

test('work left at sign-out is sent under its author, and not shown to the next person', async ({
  open,
  plant,
  server,
}) => {
  const page = await open(plant.planner, '/assets', { serviceWorkers: 'allow' });
  await installed(page);
  await goOffline(page);
  await addAsset(page, 'Mixer M-12');
  await page.reload();
  await see(page, 'Pending sync · 1');
  await inspect(page, 'offline');
  await press(page, /^Signed in as/);
  await press(page, 'Sign out');
  await see(page, '1 item could not be sent yet.');
  await press(dialog(page), 'Sign out');

  await page.context().route('**/api/assets', (route) => route.abort());
  await goOnline(page);
  await signIn(page, plant.admin);
  await synced(page);
  await page.goto('/assets');
  await see(page, 'No assets yet.');
  await seeNo(page, 'Mixer M-12');

  await page.context().unroute('**/api/assets');
  await page.reload();
  await see(page, 'Mixer M-12');
  const authors = await server.sql(
    "select user_id from audit_log where site_id = $1 and action = 'assets.create'",
    [plant.site.id],
  );
  expect(authors).toEqual([{ user_id: plant.planner.id }]);
});
