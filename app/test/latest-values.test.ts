import { day, hour, minute } from '@icm/domain/time/durations';
import { vi } from 'vitest';
import { manualClock } from '../../dev/clocks';
import { expect, test } from '../../server/test/support/fixtures';
import { sensedPoint } from '../../server/test/support/sensing';
import { followLatest } from '../src/features/readings/follow-latest';
import { readLatest } from '../src/features/readings/latest-rows';
import { healthOf, lastCheck } from '../src/features/sensors/health-rows';
import { fetchTogether } from '../src/features/trends/fetch-series';
import { keptTrendsOf } from '../src/features/trends/kept-trends';
import { firstFew } from '../src/features/trends/trend-priority';
import { LiveRows } from '../src/store/live-rows';
import { networks, startPhone } from './support/phone';

async function watchingPhone(server, person) {
  const phone = await startPhone(server, person, { extensions: [{ whileInUse: followLatest }] });
  return Object.assign(phone, {
    latest: (point) => readLatest(phone.session, point.id),
    async keptValues(point) {
      await phone.sync();
      await keptTrendsOf(phone.session).refresh();
      return (await keptTrendsOf(phone.session).read(point.id))?.slices.map(({ max }) => max);
    },
  });
}

test('a change wakes only those who watch that row', () => {
  const rows = new LiveRows('values', manualClock(0));
  const [first, second] = [vi.fn(), vi.fn()];
  rows.watch('a1', first);
  rows.watch('b1', second);
  rows.update([['a1', 5]]);
  expect([first.mock.calls.length, second.mock.calls.length]).toEqual([1, 0]);

  rows.replace([['b1', 6]]);
  expect([rows.get('a1'), rows.get('b1')]).toEqual([undefined, ['b1', 6]]);
  expect(first).toHaveBeenCalledTimes(2);
});

test('a last value of any age survives a restart offline, as of the last contact', async ({
  server,
  plant,
}) => {
  const pump = await sensedPoint(server, plant);
  await pump.post(54, server.now(-400 * day));
  const phone = await watchingPhone(server, plant.operator);
  phone.goOffline();
  phone.clock.set(phone.clock.now() + 5 * hour);
  await phone.restart();
  await phone.sync();
  expect(phone.latest(pump.point)).toMatchObject({ value: 54, source: 'sensor' });
  expect(healthOf(phone.session).check.get(lastCheck)[1]).toBe(server.clock.now());

  await pump.send(57);
  await phone.goOnline();
  expect(phone.latest(pump.point).value).toBe(57);
});

test('values still arrive when the socket cannot connect', async ({ server, plant }) => {
  const pump = await sensedPoint(server, plant);
  const phone = await watchingPhone(server, plant.operator);
  await pump.send(57);
  phone.clock.advance(10_000);
  await expect.poll(() => phone.latest(pump.point)?.value, { timeout: 20_000 }).toBe(57);
});

test("the person's offline range is kept, topped up, and follows their setting", async ({
  server,
  plant,
}) => {
  const pump = await sensedPoint(server, plant);
  await pump.post(41, server.now(-20 * day));
  await pump.post(42, server.now(-13 * day));
  const phone = await watchingPhone(server, plant.operator);
  expect(await phone.keptValues(pump.point)).toEqual([42]);

  server.skip(31 * minute);
  await pump.send(43);
  expect(await phone.keptValues(pump.point)).toEqual([42, 43]);
  await pump.enter(44, server.now(-day));
  expect(await phone.keptValues(pump.point)).toEqual([42, 44, 43]);
  await plant.operator.patch('/api/me/settings', { offline_days: 30 });
  expect(await phone.keptValues(pump.point)).toEqual([41, 42, 44, 43]);

  phone.goOffline();
  await phone.restart();
  expect(await phone.keptValues(pump.point)).toEqual([41, 42, 44, 43]);
});

test('the points to keep are taken in order of need, up to the bound', () => {
  const lists = [['viewed'], ['route', 'empty', 'viewed'], ['alert', 'other']].map(
    (ids) => () => ids,
  );
  expect([...firstFew(3, lists, (id) => id !== 'empty')]).toEqual(['viewed', 'route', 'alert']);
});

test('charts share a request, which a point that is not sent yet does not spoil', async ({
  server,
  plant,
}) => {
  const pumps = [await sensedPoint(server, plant), await sensedPoint(server, plant)];
  await pumps[0].send(50, 51);
  await pumps[1].send(52);
  const phone = await watchingPhone(server, plant.operator);
  phone.network = vi.fn(networks.working);

  const ids = [...pumps.map(({ point }) => point.id), phone.platform.randomId()];
  const series = await Promise.all(ids.map((id) => fetchTogether(phone.session, id, '7 d', 42)));
  expect(series.map(({ slices }) => slices.length)).toEqual([2, 1, 0]);
  expect(phone.network.mock.calls.filter(([url]) => url.includes('/trends'))).toHaveLength(1);
});
