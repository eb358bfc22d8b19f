import { raised, signal } from '../domain/test/support/signals';
import { rowsUntilNow, watchedMachine, wearing } from '../server/test/support/watched-machine';
import { button, fill, follow, pick, press, see, synced, text } from './support/actions';
import { desk, expect, test } from './support/fixtures';
import { inspect } from './support/inspect';

async function wearingPump(server, plant) {
  const points = {
    'Drive-end vibration': { high_warn: 4.5, high_alarm: 7.1 },
    'Motor current': { unit: 'A' },
  };
  const pump = await watchedMachine(server, plant, points, { criticality: 5 });
  await pump.feed({
    'Drive-end vibration': wearing,
    'Motor current': signal(rowsUntilNow, raised(1000), { seed: 2 }),
  });
  return pump;
}

const drawn = (page, name) => page.getByTestId(name).filter({ visible: true });

test('a planner reads an early warning and its time to limit, and declares it normal', async ({
  open,
  server,
  plant,
}) => {
  const pump = await wearingPump(server, plant);
  const [{ id, details }] = await pump.warnings();
  const page = await open(plant.planner, '/alerts');

  await follow(page, 'Heading for a limit');
  await see(page, /High warning 4.5 mm\/s in \d+ to \d+ hours/);
  await inspect(page, 'heading-for-a-limit');
  await press(page, /Pump P-101 · Drive-end vibration/);
  await see(page, /Normal is 1.\d+ to 2.\d+ mm\/s/);
  await inspect(page, 'trend-outlook');

  await page.goto(`/alerts/${id}`);
  const latestRise = Math.round(100 * (wearing.at(-1).value / details.points[0].normal - 1));
  await see(page, `Drive-end vibration is ${latestRise}% above its normal of 2 mm/s`);
  await see(page, /reaches the high warning limit of 4.5 mm\/s in/);
  await expect(button(page, /Motor current.*above normal/)).toBeVisible();
  await expect(drawn(page, 'normal-band')).toHaveCount(1);
  await expect(drawn(page, 'forecast-range')).toHaveCount(1);
  await inspect(page, 'early-warning');

  await press(page, 'This is normal now');
  await press(page, 'Learn the new normal');
  await see(page, 'This was declared normal');
  await expect(drawn(page, 'normal-band')).toHaveCount(0);
});

test('a planner names the running point, and has the pump relearned after a repair', async ({
  open,
  server,
  plant,
}) => {
  const pump = await wearingPump(server, plant);
  const baseline = () => plant.planner.get(`/api/baselines/${pump.asset.id}`);
  const page = await open(plant.planner, `/assets/${pump.asset.id}`, { viewport: desk });

  await press(page, /Watching 2 of 2 points/);
  await text(page, /Normal is .* A · learned 31 Dec to 2 Jan 2027/).scrollIntoViewIfNeeded();
  await inspect(page, 'asset-learning');
  await press(page, 'Adjust learning');
  await pick(page, 'Running point', 'Motor current');
  await fill(page, { 'Running above (A)': 1 });
  await pick(page, 'Healthy until', /\b4 Jan/);
  await inspect(page, 'adjust-learning');
  await press(page, 'Save');
  await expect(button(page, 'Adjust learning')).toBeVisible();
  await synced(page);
  expect(await baseline()).toMatchObject({
    running_point_id: pump.points['Motor current'].id,
    running_above: 1,
    learn_until: '2027-01-04T05:00:00.000Z',
  });

  const [alert] = await pump.warnings();
  const order = await plant.planner.post(`/api/alerts/${alert.id}/work-order`, {});
  const { closed_at } = await plant.planner.post(`/api/work-orders/${order.id}/close`, {});
  await page.goto(`/work-orders/${order.id}`);
  await see(page, 'A repair can change how a machine runs.');
  await inspect(page, 'relearn-offer');
  await press(page, 'Relearn normal');
  await see(page, 'Early warning uses only readings taken since this repair.');
  await synced(page);
  expect(await baseline()).toMatchObject({ learn_from: closed_at, learn_until: null });
});
