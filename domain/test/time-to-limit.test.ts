import { expect, test } from 'vitest';
import { describeTimeLeft, mostPressingFirst } from '../src/early-warning/forecast';
import { timeToLimit } from '../src/early-warning/time-to-limit';
import { day, hour, toInstant } from '../src/time/durations';
import { raised, signal, timeOf } from './support/signals';

test.for([
  ['a steady climb', 200, (row) => 2 + row / 100, 300],
  ['a climb after a long calm', 1000, (row) => 2 + Math.max(0, row - 800) / 100, 1100],
  ['wear that speeds up', 500, (row) => 2 + 3 * Math.exp((row - 600) / 100), 600],
  ['the newest of several cycles of clogging', 2000, (row) => 2 + (row % 800) / 300, 2500],
  ['a dozen readings', 12, (row) => 2 + row / 6, 18],
])('the range covers the arrival of %s', ([, rows, levelAt, arrival]) => {
  const { earliest, likely, latest, asOf } = timeToLimit(signal(rows, levelAt), { high_alarm: 5 });
  expect(earliest).toBeLessThan(timeOf(arrival));
  expect(latest).toBeGreaterThan(timeOf(arrival));
  expect(likely - asOf).toBeLessThan(1.25 * (timeOf(arrival) - asOf));
});

test.for([
  ['noise', 500, () => 4.5],
  ['a step', 500, raised(300, Infinity, 2)],
  ['a fresh step', 500, raised(490, Infinity, 2)],
  ['one wild reading at the end', 40, raised(39, Infinity, 2)],
  ['a rise that has levelled off', 500, (row) => 2 + Math.min(row, 300) / 150],
  ['a daily cycle on its way up', 1450, (row) => 3 + Math.sin((2 * Math.PI * row) / 144)],
  ['a fall', 500, (row) => 4 - row / 500],
  ['a limit far beyond the rise so far', 500, (row) => 2 + row / 1000],
  ['too few readings', 6, (row) => 2 + row / 3],
  ['no readings', 0, () => 2],
])('%s is no reliable trend', ([, rows, levelAt]) => {
  expect(timeToLimit(signal(rows, levelAt), { high_alarm: 5 })).toBeNull();
});

test('the forecast is for the next limit in the direction of travel', () => {
  const limits = { low_alarm: -2, low_warn: -1, high_warn: 3, high_alarm: 5 };
  const nameFor = (slope) =>
    timeToLimit(
      signal(200, (row) => 2 + slope * row),
      limits,
    ).limitName;
  expect([0.004, 0.01, -0.01].map(nameFor)).toEqual(['high_warn', 'high_alarm', 'low_warn']);
});

const range = (from, to) => ({ earliest_at: toInstant(from), latest_at: toInstant(to) });

test('rounding never promises time', () => {
  expect(describeTimeLeft(range(4.9 * day, 8.2 * day), 0)).toBe('in 4 to 9 days');
  expect(describeTimeLeft(range(20 * hour, 5 * day), 0)).toBe('in 20 hours to 5 days');
  expect(describeTimeLeft(range(-hour, 5 * hour), 0)).toBe('within 5 hours');
  expect(describeTimeLeft(range(-day, -hour), 0)).toBe('at any moment');
});

test('the soonest come first, and the most critical among those about as soon', () => {
  const due = (days, criticality) => ({ forecast: range(days * day, 99 * day), criticality });
  const inOrder = [due(0.5, 1), due(5, 5), due(2, 3), due(3, 3), due(2, null), due(20, 5)];
  expect(inOrder.toReversed().sort(mostPressingFirst(0))).toEqual(inOrder);
});
