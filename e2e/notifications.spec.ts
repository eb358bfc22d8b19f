import { mockHttp } from '../server/test/support/mock-services';
import { reporterFor } from '../server/test/support/notices';
import {
  choose,
  dialog,
  fill,
  follow,
  press,
  see,
  seeNo,
  signIn,
  synced,
  textBox,
} from './support/actions';
import { desk, expect, test } from './support/fixtures';
import { inspect } from './support/inspect';

/** Headless Chromium has no desktop or speaker, so the page notes what it would show and play. */
function noteNotifications() {
  Object.assign(window, { shown: [], notes: 0 });
  window.Notification = class {
    static permission = 'default';
    static requestPermission = async () => (window.Notification.permission = 'granted');
    constructor(title, options) {
      window.shown.push(Object.assign(this, { title, ...options }));
    }
    close() {
      window.shown.splice(window.shown.indexOf(this), 1);
    }
  };
  window.OscillatorNode = class extends OscillatorNode {
    start(when) {
      window.notes++;
      super.start(when);
    }
  };
}

test('a warning is pushed, sounds in the control room, and opens its alert', async ({
  server,
  plant,
  open,
}) => {
  const report = await reporterFor(server, plant);
  const page = await open(null, '/alerts', { viewport: desk });
  await page.addInitScript(noteNotifications);
  await page.reload();
  await signIn(page, plant.operator);
  await see(page, 'alerts are shown in the app only');
  await press(page, 'Turn on notifications');
  await seeNo(page, 'alerts are shown in the app only');
  await follow(page, 'Home');

  await report(65);
  const card = page.getByRole('alert').getByRole('button', { name: 'Warning: Pump P-101' });
  await expect(card).toContainText('Bearing temperature read 65 °C. Its high limit is 60 °C.');
  await card.click();
  const [{ id }] = await plant.admin.list('/api/alerts');
  await expect(page).toHaveURL(`/alerts/${id}`);
  const notes = await page.evaluate(() => window.notes);
  expect(notes).toBeGreaterThan(0);

  await follow(page, 'Settings');
  await page.getByRole('checkbox', { name: 'Play a sound' }).click();
  await expect(page.getByRole('checkbox', { name: 'Play a sound' })).not.toBeChecked();
  await report(85);
  await expect
    .poll(() => page.evaluate(() => window.shown))
    .toMatchObject([
      { title: 'Warning: Pump P-101', requireInteraction: false },
      { title: 'Alarm: Pump P-101', requireInteraction: true, silent: true },
    ]);
  await inspect(page, 'notice');
  expect(await page.evaluate(() => window.notes)).toBe(notes);
  await page.evaluate(() => window.shown[1].onclick());
  await expect(page).toHaveURL(`/alerts/${id}`);
});

test('an administrator adds a webhook, tests it and escalates to it', async ({
  server,
  plant,
  open,
}) => {
  const hook = await mockHttp(() => ({ status: 503 }));
  const mailbox = { name: 'Shift supervisor', kind: 'email', address: 'shift@example.com' };
  await plant.admin.post('/api/notification-channels', mailbox);
  // Channels are told whatever the administrator has chosen for their own devices.
  await plant.admin.patch('/api/me/settings', { muted_categories: ['alarm'] });
  const page = await open(plant.admin, '/settings/notifications');
  await see(page, 'No channel can reach a locked phone');
  await see(page, 'the host has set up no mail server');
  await inspect(page, 'notifications-unreachable');

  await press(page, 'Add channel');
  await choose(dialog(page), 'Webhook');
  await fill(dialog(page), { Name: 'Pager', Address: 'pager' });
  await press(dialog(page), 'Save');
  await see(dialog(page), 'Enter an address that starts with');
  await inspect(page, 'channel-form');
  await fill(dialog(page), { Address: `${hook.url}/pager` });
  await press(dialog(page), 'Save');
  await expect(textBox(page, 'Signing secret')).toHaveValue(/^whsec_/);
  await seeNo(page, 'No channel can reach a locked phone');

  await press(page, 'Test Pager');
  await see(page, 'It answered 503.');
  hook.answer = () => ({});
  server.skip(60_000);
  await see(page, 'Delivered');
  await seeNo(page, 'Test queued');

  await press(page, 'Add step');
  await fill(dialog(page), { 'Minutes unacknowledged': 45 });
  for (const name of ['Pager', 'Jo Kowalski'])
    await dialog(page).getByRole('checkbox', { name }).click();
  await inspect(page, 'escalation-step');
  await press(dialog(page), 'Save');
  await see(page, 'Jo Kowalski, Pager');

  await (
    await reporterFor(server, plant)
  )(85);
  await see(page, 'E-mail is not set up on this server.');
  await inspect(page, 'notifications');
  await press(page, 'Edit Pager');
  await dialog(page).getByRole('checkbox', { name: 'Turned on' }).click();
  await press(dialog(page), 'Save');
  await see(page, 'No channel can reach a locked phone');
  await synced(page);
  expect(await plant.admin.list('/api/escalation-steps')).toMatchObject([
    { after_min: 45, user_ids: [plant.planner.id] },
  ]);

  await press(page, 'See all');
  await see(page, 'Test notification');
  await inspect(page, 'delivery-log');
  hook.close();
});
