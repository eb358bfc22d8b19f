import { readFile } from 'node:fs/promises';
import { hour } from '@icm/domain/time/durations';
import { sensedPoint } from '../server/test/support/sensing';
import {
  choose,
  dialog,
  follow,
  goOffline,
  installed,
  press,
  see,
  signIn,
} from './support/actions';
import { centreOf, chart, muted, part, postHistory } from './support/monitoring';
import { desk, expect, test } from './support/fixtures';
import { inspect } from './support/inspect';

/** Two days of readings, bunched at the start, so that the nth is far from n tenths of the way. */
const irregular = [78, 74, 70, 66, 62, 58, 54, 42, 36, 30].map((hoursAgo, index) => [
  hoursAgo,
  41 + index,
]);

test('ten readings are plotted at their own times, and each reads out as itself', async ({
  open,
  server,
  plant,
}) => {
  const pump = await sensedPoint(server, plant);
  await postHistory(server, pump, irregular);
  const page = await open(plant.operator, `/assets/${pump.point.asset_id}`, { hasTouch: true });
  await see(page, 'Sensor · 30 h ago');
  await see(page, '49 °C');
  await inspect(page, 'asset-readings');

  await press(page, 'Trend of Bearing temperature');
  const [dots, readOut] = [part(page, 'reading'), part(page, 'read-out')];
  await expect(dots).toHaveCount(10);
  await expect(part(page, 'limit-band')).toHaveCount(2);
  const places = await Promise.all((await dots.all()).map(centreOf));
  expect((places[6].x - places[0].x) / (places[9].x - places[0].x)).toBeCloseTo(24 / 48, 2);

  await page.mouse.move(places[0].x - 30, places[0].y);
  await page.mouse.down();
  for (const [index, { x, y }] of places.entries()) {
    await page.mouse.move(x, y);
    await expect(readOut).toContainText(`${irregular[index][1]} °C`);
    expect((await centreOf(part(page, 'cursor'))).x).toBeCloseTo(x, 0);
  }
  await page.mouse.up();
  await expect(readOut).toContainText('Thu 7 Jan 01:00');
  await press(page, 'Earlier reading');
  await expect(readOut).toContainText('49 °C');
  await page.touchscreen.tap(places[2].x, places[2].y);
  await expect(readOut).toContainText('43 °C');
  await dragFinger(page, places[2], places[7]);
  await expect(readOut).toContainText('48 °C');
  await inspect(page, 'trend');

  await choose(page, '24 h');
  await see(page, 'No readings in this range.');
  await pump.post(52);
  await expect(dots).toHaveCount(1);
});

async function dragFinger(page, from, to) {
  const browser = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    browser.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', from);
  for (const share of [0.25, 0.5, 0.75, 1])
    await touch('touchMove', { x: from.x + (to.x - from.x) * share, y: from.y });
  await touch('touchEnd');
}

test('a trend shows a spike, a gap and what happened, and can be stacked, narrowed and exported', async ({
  open,
  server,
  plant,
}) => {
  const pump = await sensedPoint(server, plant);
  const { asset_id, id } = pump.point;
  const pressure = await sensedPoint(server, plant, {
    asset_id,
    name: 'Pressure',
    unit: 'bar',
    high_warn: 6,
    high_alarm: 7,
  });
  const everyTenMinutes = Array.from({ length: 900 }, (_, index) => (900 - index) / 6);
  const heard = everyTenMinutes.filter((hoursAgo) => hoursAgo > 100 || hoursAgo < 80);
  await postHistory(
    server,
    pump,
    heard.map((hoursAgo, index) => [hoursAgo, hoursAgo === 50 ? 99 : 49 + (index % 3)]),
  );
  await postHistory(server, pressure, [
    [60, 4.1],
    [50, 4.6],
    [10, 4.2],
  ]);
  await pump.enter(55, server.now(-20 * hour + 1));
  const order = await plant.planner.post('/api/work-orders', {
    asset_id,
    title: 'Grease bearing',
    kind: 'preventive',
  });
  await plant.planner.post(`/api/work-orders/${order.id}/close`, {});

  const page = await open(await muted(plant.planner), `/points/${id}/trend`, { viewport: desk });
  await expect(part(page, 'trend-line')).toHaveAttribute('d', /^M[^M]+M[^M]+$/);
  for (const name of ['envelope', 'manual-reading', 'mark-alarm', 'mark-work'])
    await expect(part(page, name)).toHaveCount(1);
  const readAt = async (name) => {
    const { x, y } = await centreOf(part(page, name).first());
    await page.mouse.move(x, y, { steps: 3 });
    return part(page, 'read-out');
  };
  await expect(await readAt('mark-work')).toContainText('Grease bearing');
  await expect(await readAt('manual-reading')).toContainText('Read by Alex Moreno');
  await expect(await readAt('mark-alarm')).toContainText(/99 °C.*Wed 6 Jan 05:00/);

  await press(page, 'All points');
  await expect(chart(page)).toHaveCount(2);
  await expect(await readAt('mark-alarm')).toContainText(['99 °C', '4.6 bar']);
  await choose(page, 'Custom');
  await inspect(page, 'trend-stacked');
  await press(page, /^From: /);
  await dialog(page)
    .getByRole('button', { name: /\b7 Jan/ })
    .click();
  await expect(chart(page).first()).toHaveAccessibleName(/from 49 to 55 °C$/);

  const download = page.waitForEvent('download');
  await press(page, 'Export CSV');
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toContain('Pressure,4.2,bar');
  expect(csv).toContain('Bearing temperature,55,°C');
  expect(csv).not.toContain('Bearing temperature,99');
});

test('a trend that was never opened is there with no network, also after a restart', async ({
  open,
  server,
  plant,
}) => {
  const pump = await sensedPoint(server, plant);
  await postHistory(server, pump, irregular);
  const page = await open(null, '/', { serviceWorkers: 'allow' });
  const kept = page.waitForResponse(/\/api\/trends/);
  await signIn(page, plant.operator);
  await (await kept).finished();
  await installed(page);
  await goOffline(page);

  await follow(page, 'Assets');
  await press(page, /^Pump P-101/);
  await press(page, 'Trend of Bearing temperature');
  await expect(part(page, 'reading')).toHaveCount(10);
  await page.reload();
  await expect(part(page, 'reading')).toHaveCount(10);
  await see(page, 'Sensor · 30 h ago');
  await see(page, 'Saved on this device: 25 Dec to Fri 8 Jan');
});
