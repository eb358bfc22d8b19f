import { sensedPoint } from '../server/test/support/sensing';
import {
  button,
  choose,
  dialog,
  fill,
  follow,
  goOffline,
  goOnline,
  press,
  see,
  seeNo,
  synced,
} from './support/actions';
import { chart, muted } from './support/monitoring';
import { desk, expect, test } from './support/fixtures';
import { inspect } from './support/inspect';

test('a warning arrives live, and acknowledging it offline does not cover a later alarm', async ({
  open,
  server,
  plant,
}) => {
  const pump = await sensedPoint(server, plant);
  const page = await open(await muted(plant.operator));
  const main = page.getByRole('main');
  await synced(page);
  await pump.send(50, 65);
  await see(main, 'Needs acknowledging · 1');
  await expect(page.getByRole('link', { name: 'Alerts 1 open' })).toBeVisible();
  await inspect(page, 'home-alert');

  await press(main, /^Pump P-101 Warning/);
  await see(main, 'At or above the high limit of 60 °C.');
  await expect(chart(page)).toHaveAccessibleName(/2 readings, from 50 to 65 °C/);
  await inspect(page, 'alert');

  await goOffline(page);
  await press(page, 'Acknowledge');
  await see(main, 'Acknowledged by Alex Moreno');
  await see(main, 'Pending sync');
  await pump.send(85);
  await goOnline(page);
  await see(main, 'An earlier state was acknowledged');
  await see(main, 'Escalated: alarm');
  await press(page, 'Acknowledge');
  await expect.poll(pump.alert).toMatchObject({ severity: 'alarm', acked_by: plant.operator.id });

  await follow(page, 'Alerts');
  await see(main, 'No open alerts.');
  await press(main, '1 still active');
  await see(main, /Alarm · Bearing temperature.*Acknowledged/);
});

test('alerts are listed worst first, and can be shelved and acknowledged together', async ({
  open,
  server,
  plant,
}) => {
  const machine = async (name, ...values) => {
    const sensed = await sensedPoint(server, plant, {
      asset_id: (await plant.addAsset({ name })).id,
    });
    await sensed.send(...values);
    return sensed;
  };
  const blower = await machine('Blower B-202', 85);
  await machine('Screen S-2', 61);
  const filter = await machine('Filter F-4', 62);
  await machine('Mixer M-12', 85, 50, 50, 50);
  const page = await open(await muted(plant.operator));
  const main = page.getByRole('main');
  const rows = button(main, / Bearing temperature .*°C/);

  await press(main, '1 cleared, not seen');
  await expect(rows).toContainText(['Mixer M-12']);
  await page.setViewportSize(desk);
  await choose(page, 'All');
  await expect(rows).toHaveCount(4);
  await press(page, 'Show the whole history');
  await expect(rows).toHaveText([/Mixer/, /Filter/, /Screen/, /Blower/]);
  await choose(page, 'Open');
  await expect(rows).toHaveText([/Blower/, /Filter/, /Screen/]);
  await inspect(page, 'alerts');

  await rows.first().click();
  await press(page, 'Shelve');
  await fill(page, { Reason: 'Probe is loose' });
  await choose(page, '2 h');
  await inspect(page, 'shelve');
  await press(dialog(page), 'Shelve');
  await see(main, /Shelved by Alex Moreno until Fri 8 Jan 09:\d\d: Probe is loose/);
  await expect(rows.first()).toContainText('Shelved');

  await press(page, 'Acknowledge several');
  await page.getByRole('checkbox', { name: 'Select all 3' }).click();
  await filter.send(85);
  await inspect(page, 'acknowledge-several');
  await press(page, 'Acknowledge 3 alerts');
  await expect.poll(blower.alert).toMatchObject({ acked_by: plant.operator.id });
  await expect(rows).toHaveText([/Filter F-4.*Alarm/]);

  await press(page, 'End shelving');
  await seeNo(main, /Shelved by/);
  await see(main, 'Shelving ended');
});
