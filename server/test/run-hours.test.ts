import { day, hour, minute } from '@icm/domain/time/durations';
import { expect, test } from './support/fixtures';
import { sensedPoint } from './support/sensing';
import { addProgram } from './support/work';

/** A pump at 5,000 hours whose hour meter reports through a sensor. */
async function meteredPump(server, plant) {
  const { planner } = plant;
  const { id: asset_id } = await plant.addAsset({ run_hours: 5000 });
  const noLimits = { high_warn: null, high_alarm: null };
  const meter = await sensedPoint(server, plant, { asset_id, unit: 'h', ...noLimits });
  const point_id = meter.point.id;
  const path = `/api/hour-meters/${(await planner.post('/api/hour-meters', { point_id })).id}`;
  const hours = async () => (await planner.get(`/api/assets/${asset_id}`)).run_hours;
  await addProgram(plant, { asset_id, interval_hours: 250 });

  async function outcome() {
    const { created } = await planner.post('/api/programs/generate', {});
    return { hours: await hours(), held: (await planner.get(path)).held?.reason, created };
  }
  async function read(value, afterMs) {
    server.skip(afterMs);
    await meter.post(value);
    return outcome();
  }
  return { asset_id, path, hours, read, outcome, enter: meter.enter };
}

const believedHours = async ({ operator }, assetId) =>
  (await operator.list(`/api/assets/${assetId}/run-hours`))
    .filter(({ voided_by }) => !voided_by)
    .map(({ hours }) => hours)
    .reverse();

test('an hour meter feeds the log, an hour at a time, and so the program', async ({
  server,
  plant,
}) => {
  const { asset_id, read } = await meteredPump(server, plant);
  expect(await read(5249, 11 * day)).toEqual({ hours: 5249, created: 0 });
  expect(await read(5249.5, 30 * minute)).toEqual({ hours: 5249, created: 0 });
  expect(await read(5250, 30 * minute)).toEqual({ hours: 5250, created: 1 });
  expect(await believedHours(plant, asset_id)).toEqual([5000, 5249, 5250]);
});

test('a reading that outruns time, or falls, waits for review', async ({ server, plant }) => {
  const { path, hours, read } = await meteredPump(server, plant);
  const review = (body) => plant.planner.status('POST', `${path}/review`, body);

  expect(await read(52_500, day)).toEqual({ hours: 5000, held: 'too_fast', created: 0 });
  expect(await review({ value: 52_500, accept: false })).toBe(200);
  expect(await hours()).toBe(5000);

  expect(await read(4000, day)).toMatchObject({ hours: 5000, held: 'fell' });
  expect(await read(5030, day)).toEqual({ hours: 5030, created: 0 });
  expect(await review({ value: 4000, accept: true })).toBe(409);

  await read(5200, hour);
  expect(await review({ value: 5200, accept: true })).toBe(200);
  expect(await hours()).toBe(5200);
});

test("correcting an operator's typo releases the hold", async ({ server, plant }) => {
  const { enter, outcome } = await meteredPump(server, plant);
  server.skip(day);
  const typo = await enter(50_200);
  expect(await outcome()).toMatchObject({ held: 'too_fast' });
  await plant.planner.post(`/api/readings/${typo}/correct`, { value: 5020, reason: 'Extra zero' });
  expect(await outcome()).toEqual({ hours: 5020, created: 0 });
});

test('after a swap the new meter adds to the old hours', async ({ server, plant }) => {
  const { path, read } = await meteredPump(server, plant);
  expect(await read(3, day)).toMatchObject({ held: 'fell' });
  await plant.planner.post(`${path}/swap`, { new_reading: 3, run_hours: 5010 });
  expect(await read(23, day)).toEqual({ hours: 5030, created: 0 });
});

test('a mended typo leaves a log that never falls', async ({ server, plant }) => {
  const { id } = await plant.addAsset({ run_hours: 5000 });
  for (const run_hours of [51_000, 5100, 520, 5200]) {
    server.skip(5 * day);
    await plant.planner.patch(`/api/assets/${id}`, { run_hours });
  }
  expect(await believedHours(plant, id)).toEqual([5000, 5100, 5200]);
});

test("a program counts from its asset's first known hours", async ({ plant }) => {
  const { id, asset_id } = await addProgram(plant, { interval_hours: 250 });
  const countsFromAfter = async (run_hours) => {
    await plant.planner.patch(`/api/assets/${asset_id}`, { run_hours });
    return (await plant.planner.get(`/api/programs/${id}`)).last_done_hours;
  };
  expect(await countsFromAfter(80_000)).toBe(80_000);
  expect(await countsFromAfter(8000)).toBe(8000);
  expect(await countsFromAfter(8100)).toBe(8000);
});
