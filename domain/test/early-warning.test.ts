import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { openCheckpoint, resume, timesToKeep } from '../src/early-warning/checkpoints';
import { detect } from '../src/early-warning/detector';
import { freshState } from '../src/early-warning/detector-state';
import { explainDeviation } from '../src/early-warning/explanation';
import { momentsOf } from '../src/early-warning/moments';
import { progressOf } from '../src/early-warning/progress';
import { day, hour, minute } from '../src/time/durations';
import { displayUnit } from '../src/units/units';
import { raised, signal, start, step, timeOf } from './support/signals';

const moments = (series) => momentsOf(new Map(Object.entries(series)));
const warningsIn = (series, plan = {}) => detect(moments(series), plan);
const named = ({ deviations }) => deviations.map(({ pointId }) => pointId);
const steady = (rows, options?) => signal(rows, () => 2, options);

function stateAfter(series) {
  const state = freshState();
  detect(moments(series), {}, state);
  return state;
}

describe('what raises a warning', () => {
  test('a step names its point and its start, and clears when it goes', () => {
    const warnings = warningsIn({ a: steady(900, { seed: 2 }), b: signal(900, raised(500, 600)) });
    expect(warnings.map(named)).toEqual([['b']]);
    const [{ raisedAt, clearedAt, deviations }] = warnings;
    expect(Math.abs(deviations[0].since - timeOf(500))).toBeLessThanOrEqual(step);
    expect(raisedAt).toBeLessThanOrEqual(timeOf(511));
    expect(clearedAt).toBeGreaterThan(timeOf(600));
    expect(clearedAt).toBeLessThan(timeOf(620));
  });

  test('a drift over weeks is not taken for normal, however often it is read', () => {
    const creep = signal(40_000, (row) => 2 + row / 20_000, { every: minute });
    const warning = warningsIn({ creep }).at(-1);
    expect(warning.clearedAt).toBeNull();
    expect(warning.raisedAt).toBeLessThan(start + 11 * day);
  });

  test('several points that each move a little warn together', () => {
    const wobble = (row) => (row % 4 < 2 ? 0.1 : -0.1);
    const nudged = (seed) =>
      signal(60, (row) => raised(35, Infinity, 0.16)(row) + wobble(row), {
        seed,
        noise: 0.005,
        every: day,
      });
    expect(warningsIn({ a: nudged(1) })).toEqual([]);
    const [together] = warningsIn({ a: nudged(1), b: nudged(2), c: nudged(3) });
    expect(named(together).sort()).toEqual(['a', 'b', 'c']);
  });

  test('a slow point warns beside a fast one', () => {
    const fast = steady(4000, { from: start + 7000 });
    const slow = signal(80, raised(50), { every: 8 * hour, seed: 3 });
    expect(warningsIn({ fast, slow }).map(named)).toEqual([['slow']]);
  });

  test('a point that never moved warns of a large change only', () => {
    const gauge = (later) => signal(600, (row) => (row < 400 ? 40 : later), { noise: 0 });
    expect(warningsIn({ gauge: gauge(41) })).toEqual([]);
    expect(warningsIn({ gauge: gauge(60) })).toHaveLength(1);
  });

  test('a warning stays on when its point falls silent', () => {
    const [warning] = warningsIn({ a: steady(2000, { seed: 2 }), b: signal(550, raised(500)) });
    expect(warning.clearedAt).toBeNull();
  });
});

describe('while a warning is on', () => {
  const shifted = () => signal(1000, raised(400, Infinity, 0.6));

  test('a second point that goes far out makes it worse, and then leads it', () => {
    const [warning] = warningsIn({
      a: shifted(),
      b: signal(1000, raised(800, Infinity, 2), { seed: 2 }),
    });
    expect(named(warning)).toEqual(['b', 'a']);
    expect(warning.worsenedAt).toEqual([timeOf(810)]);
  });

  test('a glitch neither makes it worse nor becomes its peak', () => {
    const samples = shifted();
    samples[700].value = 9999;
    const [{ worsenedAt, deviations }] = warningsIn({ samples });
    expect(worsenedAt).toEqual([]);
    expect(deviations[0].peak).toBeLessThan(3);
  });
});

describe('what does not', () => {
  test('months of healthy running with a daily cycle and a gap of days', () => {
    const healthy = (seed) =>
      signal(10_000, (row) => 2 + 0.2 * Math.sin((2 * Math.PI * row) / 144), { seed }).toSpliced(
        3000,
        1000,
      );
    expect(warningsIn({ a: healthy(1), b: healthy(2), c: healthy(3) })).toEqual([]);
  });

  test('one step of a coarse gauge', () => {
    const gauge = signal(900, (row) => (row === 100 || row > 400 ? 5 : 4), { noise: 0 });
    expect(warningsIn({ gauge })).toEqual([]);
  });

  test('glitches, which do not blind it to a later fault either', () => {
    const samples = signal(900, raised(800));
    for (const row of [100, 400]) samples[row].value = 9999;
    for (const row of [5, 500]) samples[row].value = 1e308;
    const warnings = warningsIn({ samples });
    expect(warnings).toHaveLength(1);
    expect(warnings[0].raisedAt).toBeGreaterThan(timeOf(800));
  });

  test('two odd readings of a slow point, however often the others report', () => {
    const slow = signal(60, raised(40, 42, 5), { every: 8 * hour, seed: 3 });
    expect(warningsIn({ slow, a: steady(2800), b: steady(2800, { seed: 2 }) })).toEqual([]);
  });

  test('a stop and its warm-up, once the running point is named', () => {
    const current = signal(1000, raised(500, 600, -2), { seed: 2 });
    const heat = signal(1000, (row) => raised(500, 615, -1)(row) + (row >= 900 ? 1 : 0));
    const running = { pointId: 'current', above: 1, settleMs: 15 * step };
    expect(warningsIn({ current, heat })).toHaveLength(2);
    const warnings = warningsIn({ current, heat }, { running });
    expect(warnings).toHaveLength(1);
    expect(warnings[0].raisedAt).toBeGreaterThan(timeOf(900));
  });

  test('a level that the chosen healthy span shows to be normal', () => {
    expect(warningsIn({ a: signal(1200, raised(400)) }, { learnFrom: timeOf(400) })).toEqual([]);
  });
});

test('learning takes 48 hours and 30 readings', () => {
  const progress = (samples) => progressOf(stateAfter({ samples }).points[0], {});
  expect(progress(steady(145)).progress).toBeCloseTo(0.5);
  expect(progress(steady(15, { every: day }))).toMatchObject({ progress: 0.5, band: null });
  const learned = progress(steady(289));
  expect(learned).toMatchObject({ progress: 1, readings: 288 });
  expect(learned.band.high).toBeCloseTo(2.3, 1);
});

test('the state stays small', () => {
  expect(JSON.stringify(stateAfter({ a: steady(20_000) })).length).toBeLessThan(800);
});

test('resuming from stored checkpoints finds the same, whatever the size of a batch', () => {
  const series = {
    a: signal(800, raised(400, 450)),
    b: signal(800, raised(430, 700), { seed: 2 }),
  };
  const inBatchesOf = (limit) => {
    const found = [];
    for (let json; ;) {
      const checkpoint = openCheckpoint(json);
      const next = Object.entries(series).map(([id, samples]) => [
        id,
        samples.filter(({ at }) => at > (checkpoint.taken[id] ?? 0)).slice(0, limit),
      ]);
      const { ended, saved, isCaughtUp } = resume(checkpoint, {}, new Map(next), limit);
      found.push(...ended);
      if (isCaughtUp) return found;
      json = saved.at(-1).json;
    }
  };
  const atOnce = warningsIn(series);
  expect(atOnce).toHaveLength(1);
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 900 }), (limit) => {
      expect(inBatchesOf(limit)).toEqual(atOnce);
    }),
    { seed: 1, numRuns: 15 },
  );
});

test('a few checkpoints are kept, further apart the older they are', () => {
  let kept = [];
  for (let at = 0; at <= 3 * day; at += 30_000) kept = [...timesToKeep([...kept, at])];
  expect(kept.map((at) => 3 * day - at)).toEqual([day + 30_000, hour + 30_000, 90_000, 30_000, 0]);
});

test('an explanation gives a percentage, or degrees for a temperature', () => {
  const deviation = { since: '2027-01-05T19:10:00Z', normal: 50, level: 69, peak: 75 };
  const explain = (unit, settled) =>
    explainDeviation({ ...deviation, settled }, { name: 'It', unit, timezone: 'America/New_York' });
  expect(explain(displayUnit('A', 'metric'), false)).toBe(
    'It is 38% above its normal of 50 A, and has been unusual since Tue 5 Jan 14:10.',
  );
  expect(explain(displayUnit('°C', 'imperial'), true)).toBe(
    'It was up to 45 °F above its normal of 122 °F, from Tue 5 Jan 14:10.',
  );
});

test.for([
  { unit: '°C', normal: 67.38, level: 100.6, words: '33 °C above its normal of 67 °C' },
  { unit: 'mm/s', normal: 2.104, level: 3.8, words: '81% above its normal of 2.1 mm/s' },
  { unit: 'g', normal: 0.0773, level: 0.7, words: '806% above its normal of 0.077 g' },
  { unit: 'Hz', normal: 50.021, level: 49.7, words: '0.32 Hz below its normal of 50.02 Hz' },
  { unit: 'bar', normal: 0, level: 0.4, words: '0.4 bar above its normal of 0 bar' },
])('a normal is as precise as the distance from it: $words', ({ unit, words, ...values }) => {
  const deviation = { ...values, since: '2027-01-05T19:10:00Z' };
  const wording = { name: 'It', unit: displayUnit(unit, 'as_recorded'), timezone: 'UTC' };
  expect(explainDeviation(deviation, wording)).toContain(words);
});
