import { day, hour } from '@icm/domain/time/durations';
import { raised, signal } from '../../domain/test/support/signals';
import { expect, test } from './support/fixtures';
import { enterReading } from './support/sensing';
import { rowsUntilNow, watchedMachine, wearing } from './support/watched-machine';

test('a forecast follows its limit, and goes with its asset', async ({ server, plant }) => {
  const pump = await watchedMachine(server, plant, {
    Vibration: { high_warn: 5 },
    Calm: { high_warn: 3 },
  });
  await pump.feed({ Vibration: wearing, Calm: signal(rowsUntilNow, () => 2) });
  const { id } = pump.points.Vibration;
  const found = await pump.forecasts();
  expect(found).toMatchObject([{ id, limit_name: 'high_warn', limit: 5 }]);
  expect((Date.parse(found[0].likely_at) - server.clock.now()) / hour).toBeCloseTo(16, -1);

  await plant.admin.patch(`/api/points/${id}`, { high_warn: 6 });
  await server.sweep('analysis');
  expect(await pump.forecasts()).toMatchObject([{ limit: 6 }]);

  await plant.admin.delete(`/api/assets/${pump.asset.id}`);
  await server.sweep('analysis');
  expect(await pump.forecasts()).toEqual([]);
  expect(await pump.warnings()).toMatchObject([{ cleared_at: server.now() }]);
});

test('a point read monthly on rounds gets one, and loses it when the value drops', async ({
  server,
  plant,
}) => {
  const point = await plant.addPoint();
  for (let month = 0; month < 10; month++) {
    const value = 40 + 1.5 * month + (month % 2) / 2;
    await enterReading(server, plant, point.id, value, server.now((month - 10) * 30 * day));
  }
  await server.sweep('analysis');
  expect(await plant.operator.list('/api/forecasts')).toMatchObject([{ id: point.id, limit: 60 }]);

  await enterReading(server, plant, point.id, 40);
  await server.sweep('analysis');
  expect(await plant.operator.list('/api/forecasts')).toEqual([]);
});

test('readings taken while stopped stay out of a forecast', async ({ server, plant }) => {
  const pump = await watchedMachine(server, plant, { Vibration: { high_warn: 5 }, Current: {} });
  const Current = signal(rowsUntilNow, raised(950, 1040, -2));
  const Vibration = wearing.map((one, row) =>
    Current[row].value > 1 ? one : { ...one, value: 0 },
  );
  await pump.feed({ Vibration, Current });
  expect(await pump.forecasts()).toEqual([]);

  await pump.adjust({ running_point_id: pump.points.Current.id, running_above: 1 });
  await server.sweep('analysis');
  expect(await pump.forecasts()).toHaveLength(1);
});
