import { day, hour, minute, toInstant } from '@icm/domain/time/durations';
import fc from 'fast-check';
import { readingChanges } from '../src/features/readings/changes';
import { packColumns, unpackColumns } from '../src/features/readings/column-codec';
import { importHistory } from '../src/features/readings/import-history';
import { packDay } from '../src/features/readings/packing';
import { readSeries, readSeriesFrom } from '../src/features/readings/series';
import { valuesOf } from './support/sensing';
import { describe, expect, test } from './support/sensing-fixtures';

/** A wandering signal with one decimal, oldest first, that ends at `end`. */
const history = ({ id }, end, count, step) =>
  Array.from({ length: count }, (_, index) => ({
    pointId: id,
    at: end - (count - 1 - index) * step,
    value: (400 + ((index * index) % 37)) / 10,
  }));

const postAll = (pump, samples) =>
  pump.gateway.post(
    '/ingest',
    samples.map(({ at, value }) => pump.message(value, toInstant(at))),
  );

const unpackedCount = async (server, { point }) =>
  (await server.sql('select from sensor_readings where point_id = $1', [point.id])).length;

describe('packing', () => {
  test('gives back any numbers exactly', () => {
    const decimals = fc
      .tuple(fc.array(fc.maxSafeInteger()), fc.integer({ min: 0, max: 15 }))
      .map(([wholes, places]) => wholes.map((whole) => (whole % 2 ** 49) / 10 ** places));
    const column = fc.oneof(fc.array(fc.double()), fc.array(fc.maxSafeInteger()), decimals);
    fc.assert(
      fc.property(column, (values) => {
        const columns = [values, values.toReversed()];
        expect(unpackColumns(packColumns(columns))).toEqual(columns);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });

  test('takes under two bytes for a reading of fixed resolution', () => {
    const noise = fc.sample(fc.noBias(fc.nat(30)), { seed: 1, numRuns: 1440 });
    const { readings, hours, halves } = packDay(
      noise.map((tenths, index) => ({ at: index * minute, value: (480 + tenths) / 10 })),
    );
    expect((readings.length + hours.length + halves.length) / 1440).toBeLessThan(2);
  });

  test('changes no answer, and late readings and retries still work', async ({ server, pump }) => {
    const samples = history(pump.point, server.clock.now() - day, 1500, 7 * minute);
    await postAll(pump, samples);
    const before = await pump.readings();
    await server.sweep('upkeep');
    expect(await unpackedCount(server, pump)).toBe(0);
    expect(await pump.readings()).toEqual(before);

    await postAll(pump, [...samples.slice(0, 300), { at: samples[10].at, value: 85 }]);
    expect(await unpackedCount(server, pump)).toBe(1);
    expect(await pump.alerts()).toMatchObject([{ severity: 'alarm', delayed: true }]);
    await server.sweep('upkeep');
    expect(await unpackedCount(server, pump)).toBe(0);
    expect(valuesOf(await pump.readings())).toEqual(valuesOf(before).toSpliced(11, 0, 85));
  });

  test('takes a crowded day in several writes, and leaves today alone', async ({
    server,
    pump,
    access,
  }) => {
    await postAll(pump, history(pump.point, server.clock.now() - day, 6000, 1000));
    await pump.post(50);
    await server.sweep('upkeep');
    expect(await unpackedCount(server, pump)).toBe(1);
    const series = await access.read((site) => readSeries(site, [pump.point.id]));
    expect(series.get(pump.point.id)).toHaveLength(6001);
  });
});

describe('imported history', () => {
  test.for([minute, 6 * hour])(
    'at one reading in %i ms is stored once, and raises nothing',
    async (step, { server, plant, pump, access }) => {
      const samples = history(pump.point, server.clock.now(), 1200, step);
      samples[1199].value = 99;
      await postAll(pump, samples.slice(100, 110));
      const ahead = { ...samples[0], at: server.clock.now() + day };

      expect(await importHistory(access, [...samples.toReversed(), samples[5], ahead])).toBe(1190);
      expect(await importHistory(access, samples)).toBe(0);
      expect(valuesOf(await pump.readings())).toEqual(valuesOf(samples));
      expect(await pump.alerts()).toEqual([]);
      expect((await plant.admin.get('/api/latest')).points[0][2]).toBe(99);
    },
  );
});

describe('a trend', () => {
  const trendOf = (plant, { point }, from, to, more = '') =>
    plant.operator.get(`/api/points/${point.id}/trend?from=${from}&to=${to}${more}`);

  test('shows each of a few readings, from sensors and people', async ({ server, plant, pump }) => {
    await postAll(pump, history(pump.point, server.clock.now() - 2 * day, 9, minute));
    await pump.enter(55, server.now(-25 * hour));

    const week = await trendOf(plant, pump, server.now(-7 * day), server.now());
    expect(week.buckets).toHaveLength(10);
    const lone = { at: server.now(-25 * hour), min: 55, max: 55, mean: 55, count: 1 };
    expect(week.buckets[9]).toMatchObject(lone);
    expect(week.manual).toMatchObject([{ value: 55, taken_by: plant.operator.id }]);
    expect((await trendOf(plant, pump, server.now(-day), server.now())).buckets).toEqual([]);
    await expect(trendOf(plant, pump, server.now(), server.now(-day))).rejects.toThrow('400');
  });

  test('of a year draws one spike where it happened', async ({ server, plant, pump, access }) => {
    const year = history(pump.point, server.clock.now(), 365 * 48, 30 * minute);
    year.forEach((sample, index) => (sample.value = index === 5001 ? 99 : 50));
    await importHistory(access, year);

    const { buckets } = await trendOf(plant, pump, server.now(-365 * day), server.now());
    expect(buckets.length).toBeLessThanOrEqual(1000);
    expect(buckets.filter(({ max }) => max > 50)).toMatchObject([
      { max: 99, max_at: toInstant(year[5001].at), min: 50 },
    ]);
  });

  test('of any range agrees with the readings, however they are stored', async ({
    server,
    plant,
    pump,
    access,
  }) => {
    const now = server.clock.now();
    const packed = history(pump.point, now - day, 15_000, 3 * minute);
    const late = history(pump.point, now - 1, 200, 4 * hour);
    await importHistory(access, packed);
    await postAll(pump, late);
    await pump.enter(-3, server.now(-9 * day));
    const all = [...packed, ...late, { at: now - 9 * day, value: -3 }];

    const moment = fc.noBias(fc.nat(40 * 48)).map((halfHours) => now - halfHours * 30 * minute);
    const most = fc.constantFrom(2, 40, 300, 1000);
    const agrees = fc.asyncProperty(moment, moment, most, async (a, b, most) => {
      const [from, to] = [Math.min(a, b), Math.max(a, b)];
      const range = [toInstant(from), toInstant(to), `&buckets=${most}`];
      const { buckets } = await trendOf(plant, pump, ...range);
      const left = all.filter(({ at }) => at >= from && at <= to).sort((x, y) => x.at - y.at);

      expect(buckets.length).toBeLessThanOrEqual(most);
      for (const { at, min, max, mean, count } of buckets) {
        expect(at).toBe(toInstant(left[0].at));
        const values = valuesOf(left.splice(0, count));
        expect([min, max]).toEqual([Math.min(...values), Math.max(...values)]);
        expect(mean).toBeCloseTo(values.reduce((sum, value) => sum + value) / count, 8);
      }
      expect(left).toEqual([]);
    });
    await fc.assert(agrees, { seed: 1, numRuns: 25 });
  });

  test('is given for many points at once, whatever their values', async ({
    server,
    plant,
    pump,
  }) => {
    await pump.send(1.7e308, 1.6e308, 1.5e308);
    const unread = await plant.addPoint();
    const range = `from=${server.now(-day)}&to=${server.now()}&buckets=2`;
    const path = `/api/trends?${range}&point_ids=${pump.point.id},`;
    expect((await plant.operator.get(path + unread.id)).trends).toMatchObject([
      { point_id: pump.point.id, buckets: [{ count: 3, mean: expect.any(Number) }] },
      { point_id: unread.id, buckets: [] },
    ]);
    expect(await plant.operator.status('GET', path + plant.site.id)).toBe(404);
  });
});

test('pages of readings neither skip nor repeat those that share a time', async ({
  server,
  plant,
  pump,
}) => {
  const at = server.now(-2 * day);
  for (const value of [1, 4, 5]) await pump.post(value, at);
  await server.sweep('upkeep');
  await pump.post(2, at);
  await pump.enter(3, at);
  await pump.send(6, 7, 8);

  const path = `/api/points/${pump.point.id}/readings?limit=2&from=${at}&to=${server.now(-1000)}`;
  const pages = [await plant.operator.get(path)];
  while (pages.at(-1).next)
    pages.push(await plant.operator.get(`${path}&after=${pages.at(-1).next}`));
  expect(pages.map(({ items }) => valuesOf(items))).toEqual([[1, 2], [3, 4], [5, 6], [7]]);
});

test('a range of readings exports as CSV', async ({ server, plant, pump }) => {
  await plant.admin.patch(`/api/assets/${pump.point.asset_id}`, { tag: 'P101' });
  await pump.post(1, server.now(-2 * day));
  await pump.post(-5.25, server.now(-hour));
  await pump.enter(55);
  const query = `point_ids=${pump.point.id}&from=${server.now(-day)}&to=${server.now()}`;
  const file = await plant.operator.get(`/api/readings/export?${query}`);
  expect(file.toString().trim().split('\r\n')).toEqual([
    'taken_at,asset,point,value,unit,source,taken_by,comment',
    '2027-01-08T11:00:00.000Z,P101,Bearing temperature,-5.25,°C,sensor,,',
    '2027-01-08T12:00:00.000Z,P101,Bearing temperature,55,°C,manual,Alex Moreno,',
  ]);
});

test('each point of a series can resume at its own time', async ({ server, plant, access }) => {
  const points = [await plant.addPoint(), await plant.addPoint()];
  const [first, second] = points.map((point) => history(point, server.clock.now(), 200, hour));
  await importHistory(access, [...first, ...second]);
  const starts = [{ pointId: points[0].id }, { pointId: points[1].id, from: second[130].at }];
  const series = await access.read((site) => readSeriesFrom(site, starts, 60));
  const expected = [first.slice(0, 60), second.slice(130, 190)];
  expect([...series.values()].map(valuesOf)).toEqual(expected.map(valuesOf));
});

test('sweeps can learn which points got new or late readings', async ({ server, pump, access }) => {
  const changesAfter = (serial) => access.read((site) => readingChanges(site, serial));
  await pump.send(50, 51);
  const newest = { pointId: pump.point.id, newestAt: server.clock.now() };
  const first = await changesAfter(0);
  expect(first.points).toEqual([{ ...newest, changedFrom: null }]);
  expect((await changesAfter(first.serial)).points).toEqual([]);

  await pump.enter(52, server.now(-day));
  await pump.post(53, server.now(-hour));
  const { points } = await changesAfter(first.serial);
  expect(points).toEqual([{ ...newest, changedFrom: server.clock.now() - day }]);
});
