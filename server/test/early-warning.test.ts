import { chunksOf } from '@icm/domain/lists/chunks';
import { second, toInstant } from '@icm/domain/time/durations';
import { noiseFrom, raised, signal, timeOf } from '../../domain/test/support/signals';
import { backtest } from '../src/features/early-warning/backtest-report';
import { importHistory } from '../src/features/readings/import-history';
import { describe, expect, test } from './support/fixtures';
import { startServer } from './support/server';
import { messagesOf, watchedMachine, wearing } from './support/watched-machine';

const history = {
  Vibration: signal(900, (row) => raised(400, 460)(row) + (row > 800 ? 1 : 0)),
  Current: signal(900, raised(600, 650), { seed: 2 }),
  Heat: signal(300, () => 2, { seed: 3, every: 1800 * second, from: timeOf(0) + 7 * second }),
};
const threePoints = { Vibration: {}, Current: {}, Heat: {} };

const spansOf = (alerts) =>
  alerts
    .filter(({ details }) => details.outcome !== 'withdrawn')
    .map(({ raised_at, cleared_at }) => [raised_at, cleared_at]);

const spansByBacktest = (series) =>
  backtest({ times: [], series: new Map(Object.entries(series)) }).warnings.map(
    ({ raisedAt, clearedAt }) => [toInstant(raisedAt), clearedAt && toInstant(clearedAt)],
  );

describe('the live path finds what the backtest finds', () => {
  const messages = messagesOf(history);
  const delay = noiseFrom(9);
  const delayed = messages
    .map((message) => ({ message, arrival: message.at + 20_000 * second * Math.abs(delay()) }))
    .sort((a, b) => a.arrival - b.arrival)
    .map(({ message }) => message);

  test.for([
    ['all at once', [messages]],
    ['in batches that split a moment', chunksOf(messages, 151)],
    [
      'a point at a time',
      Object.entries(history).map(([name, all]) => messagesOf({ [name]: all })),
    ],
    ['hours late and out of order', chunksOf(delayed, 200)],
    ['newest first', chunksOf(messages, 500).reverse()],
  ])('when readings come %s', async ([, batches], { server, plant }) => {
    const pump = await watchedMachine(server, plant, threePoints);
    for (const batch of batches) {
      await pump.post(batch);
      await server.sweep('analysis');
    }
    expect(spansByBacktest(history)).toHaveLength(3);
    expect(spansOf(await pump.warnings())).toEqual(spansByBacktest(history));
  });

  test('with two servers and a restart', async ({ server, plant }) => {
    const pump = await watchedMachine(server, plant, threePoints);
    const other = await startServer({ databaseUrl: server.databaseUrl });
    for (const [index, batch] of chunksOf(messages, 500).entries()) {
      await pump.post(batch);
      if (index === 2) await server.restart();
      await Promise.all([other.sweep('analysis'), server.sweep('analysis')]);
    }
    await other.stop();
    expect(spansOf(await pump.warnings())).toEqual(spansByBacktest(history));
  });

  test('over a history that takes several passes, twice', async ({ server, plant }) => {
    const level = (row) => raised(9000, 21_000, 3)(row) + (row > 21_900 ? 3 : 0);
    const long = { Vibration: signal(22_000, level, { every: 25 * second }) };
    const pump = await watchedMachine(server, plant, { Vibration: {} });
    for (const batch of chunksOf(messagesOf(long), 10_000)) await pump.post(batch);
    await server.sweep('analysis');
    const found = await pump.warnings();
    expect(spansOf(found)).toEqual(spansByBacktest(long));

    await pump.adjust({});
    await server.sweep('analysis');
    expect(await pump.warnings()).toEqual(found);
  });
});

test('an asset gets one early warning, which explains itself and hides no limit alert', async ({
  server,
  plant,
}) => {
  const pump = await watchedMachine(server, plant, { Vibration: { high_warn: 3.3 }, Heat: {} });
  await pump.feed({ Vibration: wearing, Heat: signal(1080, raised(1000), { seed: 2 }) });

  const all = await plant.operator.list('/api/alerts');
  expect(all.filter(({ cleared_at }) => !cleared_at)).toMatchObject([
    {
      severity: 'early_warning',
      message: expect.stringMatching(/^Vibration is \d\d% above its normal of 2[.\d]* mm\/s, and/),
      details: { points: Object.values(pump.points).map(({ id }) => ({ point_id: id })) },
    },
    { severity: 'warning' },
  ]);
});

test('imported history teaches, but raises nothing until a live reading comes', async ({
  server,
  plant,
}) => {
  const pump = await watchedMachine(server, plant, { Vibration: {} });
  const samples = history.Vibration.map((one) => ({ ...one, pointId: pump.points.Vibration.id }));
  await importHistory(server.running.services.database.site(plant.site.id), samples);
  await server.sweep('analysis');
  expect((await pump.learning()).points).toMatchObject([{ progress: 1, readings: 288 }]);
  expect(await pump.warnings()).toEqual([]);

  await pump.feed({ Vibration: [{ at: timeOf(900), value: 3 }] });
  expect(await pump.warnings()).toMatchObject([{ cleared_at: null }]);
});

describe('a planner', () => {
  const shifted = signal(1080, (row) => raised(400)(row) + (row > 1000 ? 1 : 0));

  test('declares a level normal, and is warned again only when it moves again', async ({
    server,
    plant,
  }) => {
    const pump = await watchedMachine(server, plant, { Vibration: {}, Heat: {} });
    await pump.feed({ Vibration: shifted.slice(0, 500), Heat: history.Heat.slice(1, 160) });
    const [{ id }] = await pump.warnings();
    const accepted = await plant.planner.post(`/api/alerts/${id}/normal`, {});
    expect(accepted).toMatchObject({ cleared_at: server.now(), details: { outcome: 'accepted' } });
    expect((await pump.learning()).points).toMatchObject([{ point_id: pump.points.Heat.id }]);

    await pump.feed({ Vibration: shifted.slice(500, 1000) });
    await pump.feed({ Heat: history.Heat.slice(0, 1) });
    expect(await pump.warnings()).toEqual([accepted]);
    await pump.feed({ Vibration: shifted.slice(1000) });
    expect(await pump.warnings()).toHaveLength(2);
  });

  test('has a machine relearned after a repair, which ends its warning', async ({
    server,
    plant,
  }) => {
    const pump = await watchedMachine(server, plant, { Vibration: {} });
    await pump.feed({ Vibration: shifted.slice(0, 645) });
    const learn_from = toInstant(timeOf(500));
    await pump.adjust({ learn_from });
    await server.sweep('analysis');
    expect(await pump.warnings()).toMatchObject([{ details: { outcome: 'relearned' } }]);
    expect(await pump.learning()).toMatchObject({
      catching_up: false,
      points: [{ learned_from: learn_from, progress: expect.closeTo(0.5), band: null }],
    });
  });

  test('names the running point, which withdraws a warning about a stop', async ({
    server,
    plant,
  }) => {
    const pump = await watchedMachine(server, plant, { Current: {} });
    await pump.feed({ Current: signal(500, raised(400, Infinity, -2)) });
    await pump.adjust({ running_point_id: pump.points.Current.id, running_above: 1 });
    await server.sweep('analysis');
    expect(await pump.warnings()).toMatchObject([
      { cleared_at: server.now(), details: { outcome: 'withdrawn' } },
    ]);
    expect((await pump.learning()).running).toBe(false);

    await plant.planner.delete(`/api/points/${pump.points.Current.id}`);
    await server.sweep('analysis');
    expect(await pump.learning()).toEqual({ catching_up: false, running: null, points: [] });
  });

  test('is refused what makes no sense', async ({ server, plant }) => {
    const pump = await watchedMachine(server, plant, { Vibration: { high_warn: 5 } });
    const refusals = [
      ['learn_until', { learn_from: server.now(-1000), learn_until: server.now(-2000) }],
      ['learn_from', { learn_from: '2030-01-01T00:00:00Z' }],
      ['running_point_id', { running_point_id: (await plant.addPoint()).id }],
    ];
    for (const [field, body] of refusals) {
      const answer = await plant.planner.request(
        'PATCH',
        `/api/assets/${pump.asset.id}/baseline`,
        body,
      );
      expect(answer).toMatchObject({ status: 400, body: { errors: [{ field }] } });
    }
    await pump.feed({ Vibration: [{ at: timeOf(0), value: 6 }] });
    const [limitAlert] = await plant.planner.list('/api/alerts');
    expect(await plant.planner.status('POST', `/api/alerts/${limitAlert.id}/normal`, {})).toBe(409);
  });
});
