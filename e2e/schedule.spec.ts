import { hour } from '@icm/domain/time/durations';
import { addOrder, orderPath } from '../server/test/support/work';
import { button, text } from './support/actions';
import { holdWithFinger } from './support/dragging';
import { expect, test } from './support/fixtures';

test('an entry held at the edge scrolls the schedule to people out of sight', async ({
  open,
  server,
  plant,
}) => {
  const last = await plant.addPerson('planner', 'Zoe Young');
  for (const name of ['Ben', 'Cai', 'Dev', 'Eli', 'Fay']) await plant.addPerson('operator', name);
  const order = await addOrder(plant, { due_at: server.now(hour) });
  const assignee = () =>
    expect.poll(async () => (await plant.planner.get(orderPath(order))).assignee_id);

  const viewport = { width: 390, height: 640 };
  const page = await open(plant.planner, '/schedule', { viewport, hasTouch: true });
  const entry = button(page, /Repack leaking gland/);
  const cellOf = (person) => page.getByRole('group', { name: `${person}, Fri 8 Jan` });
  const whole = { ratio: 0.95 };

  const finger = await holdWithFinger(page, entry);
  await expect(cellOf('Zoe Young')).not.toBeInViewport();
  await finger.moveTo(text(page, 'To move an entry'));
  await expect(cellOf('Zoe Young')).toBeInViewport(whole);
  await finger.moveTo(cellOf('Zoe Young'));
  await finger.lift();
  await assignee().toBe(last.id);

  await page.setViewportSize({ width: 1440, height: 560 });
  await expect(page.getByRole('radio', { name: 'Rounds' })).toBeVisible();
  await entry.hover();
  await expect(cellOf('Unassigned')).not.toBeInViewport();
  await page.mouse.down();
  const { x, y } = await text(page, /^Fri 8 Jan$/).boundingBox();
  await page.mouse.move(x, y, { steps: 6 });
  await expect(cellOf('Unassigned')).toBeInViewport(whole);
  await cellOf('Unassigned').hover({ force: true });
  await page.mouse.up();
  await assignee().toBeNull();
});
