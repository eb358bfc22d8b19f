import { minute } from '@icm/domain/time/durations';
import { sensedPoint } from '../server/test/support/sensing';
import {
  button,
  dialog,
  fill,
  follow,
  goOffline,
  pick,
  press,
  see,
  synced,
  textBox,
} from './support/actions';
import { chart, muted } from './support/monitoring';
import { desk, expect, phone, test } from './support/fixtures';
import { inspect } from './support/inspect';

test('the overview rolls conditions up, and a silent machine is not normal', async ({
  open,
  server,
  plant,
}) => {
  const [intake, sludge] = [
    await plant.addAsset({ name: 'Intake' }),
    await plant.addAsset({ name: 'Sludge' }),
  ];
  const machine = async (name, area, criticality) =>
    sensedPoint(server, plant, {
      asset_id: (await plant.addAsset({ name, parent_id: area.id, criticality })).id,
    });
  const pump = await machine('Pump P-101', intake, 5);
  const screen = await machine('Screen S-2', intake, 2);
  await machine('Press D-1', sludge, 3);
  await pump.send(65);
  await screen.send(50);

  const page = await open(await muted(plant.planner), '/', { viewport: desk });
  const main = page.getByRole('main');
  const rows = button(main, /^(Warning|No data) /);
  await expect(button(main, /^Intake/)).toContainText('1 of 2 needs attention');
  await expect(button(main, /^Sludge/)).toContainText('1 of 1 has no data');
  await screen.send(70);
  await expect(rows).toHaveText([/Pump P-101.*65 °C/, /Screen S-2.*70 °C/, /No data.*Press D-1/]);
  await expect(chart(page)).toBeVisible();
  await inspect(page, 'overview');
  await press(main, 'Acknowledge');
  await expect(button(main, /^Active alerts/)).toContainText('1 to acknowledge');
  await press(main, /^Intake/);
  await expect(rows).toHaveCount(2);

  await follow(page, 'Assets');
  await expect(button(main, /^Intake/)).toHaveAccessibleName(/Warning: 2$/);
  await expect(button(main, /^Press D-1/)).toContainText('No data');
  await page.goto('/');
  await press(page, 'Search assets, tags and work');
  await press(dialog(page), /^Screen S-2/);
  await expect(page).toHaveURL(`/assets/${screen.point.asset_id}`);

  await page.setViewportSize(phone);
  await follow(page, 'Home');
  await press(main, /^Plant overview/);
  await goOffline(page);
  await see(main, 'Not live. This is the plant as of Fri 8 Jan');
  await inspect(page, 'overview-page');
});

test('a sensor that is silent for 16 minutes is stale, and can be replaced or retired', async ({
  open,
  server,
  plant,
}) => {
  const healthy = await sensedPoint(server, plant, {}, { device_id: 'WS-1', interval_s: 3600 });
  const silent = await sensedPoint(server, plant, {}, { device_id: 'WS-2' });
  await healthy.post(50, '2036-01-01T00:00:00Z', { battery_pct: 81, rssi: -71 });
  await silent.post(50);
  const page = await open(await muted(plant.admin), '/sensors', { viewport: desk });
  const main = page.getByRole('main');
  const rows = button(main, /WS-\d/);
  await expect(rows).toHaveText([/Clock wrong.*WS-1.*81%.*-71 dBm/, /Reporting.*WS-2/]);

  server.skip(16 * minute);
  await server.sweep();
  await expect(rows).toHaveText([/Stale.*WS-2.*1[67] min ago/, /WS-1/]);
  await inspect(page, 'sensors');
  await follow(page, 'Alerts 1 open');
  await press(main, /^Stale Pump P-101/);
  await see(main, 'WS-2 stopped reporting.');
  await press(main, 'Asset');
  await see(main, /WS-2 · seen 1[67] min ago/);

  await page.goto(`/sensors/${silent.sensor.id}`);
  await expect(chart(page)).toBeVisible();
  await inspect(page, 'sensor');
  await press(page, 'Replace');
  await fill(page, { 'New device ID': 'WS-3' });
  await press(dialog(page), 'Replace');
  await press(page, 'Edit sensor');
  await fill(page, { Scale: '0.1', Offset: '-2' });
  await press(page, 'Save');
  await expect.poll(silent.health).toMatchObject({ device_id: 'WS-3', scale: 0.1 });
  await silent.post(540, server.now(), { device_id: 'WS-3' });
  await expect(chart(page)).toHaveAccessibleName(/2 readings, from 50 to 52 °C/);

  await press(page, 'Retire sensor');
  await press(dialog(page), 'Retire');
  await see(main, 'Retired on 8 Jan 2027. Its readings are kept.');
  await expect(rows).toHaveCount(1);
});

test('a point takes a vibration preset, a deadband and an on-delay', async ({ open, plant }) => {
  const page = await open(plant.admin, `/assets/${(await plant.addAsset()).id}/points/new`);
  await pick(page, 'Vibration preset (ISO 10816-3:2009)', '15–300 kW, flexible support');
  await expect(textBox(page, 'High alarm (mm/s)')).toHaveValue('7.1');
  await fill(page, { Name: 'Vibration', 'Deadband (mm/s)': '0.3', 'On-delay (seconds)': '60' });
  await press(page, 'Save');
  await see(page, 'High warning 4.5 · High alarm 7.1 mm/s');
  await synced(page);
  expect(await plant.admin.list('/api/points')).toMatchObject([{ deadband: 0.3, on_delay_s: 60 }]);
});
