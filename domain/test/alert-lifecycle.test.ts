import fc from 'fast-check';
import { expect, test } from 'vitest';
import { judgeNewest } from '../src/alerts/lifecycle';
import { worstFirst } from '../src/alerts/status';

const limits = { low_alarm: 0, low_warn: 10, high_warn: 60, high_alarm: 80, deadband: null };

function changesFor(values, rules = {}) {
  let watch = null;
  return values.map((value) => {
    const verdict = judgeNewest(watch, value, { ...limits, ...rules });
    watch = verdict && verdict.change !== 'cleared' ? verdict.watch : null;
    return verdict?.change ?? 'none';
  });
}

const story = (values, rules?) =>
  changesFor(values, rules)
    .flatMap((change, index) => (change === 'none' ? [] : `${change} at ${index}`))
    .join(', ');

test.for([
  ['zero is a limit', [0], 'raised at 0'],
  ['a warning is not inside', [85, 70, 70, 70], 'raised at 0'],
  ['a breach restarts the count', [85, 50, 50, 60, 50, 50, 50], 'raised at 0, cleared at 6'],
  ['the opposite side is told once', [85, 5, 65, 5], 'raised at 0, escalated at 1'],
  ['so is its alarm', [85, 5, -1, -1], 'raised at 0, escalated at 1, escalated at 2'],
  ['good readings are short of an alarm too', [85, 50, 65, 50, 85], 'raised at 0, escalated at 4'],
])('%s', ([, values, expected]) => {
  expect(story(values)).toBe(expected);
});

test('a deadband keeps an alert from clearing or returning just beside its limit', () => {
  const rules = { deadband: 2 };
  expect(story([61, 59, 59, 59, 58, 58, 58], rules)).toBe('raised at 0, cleared at 6');
  expect(story([81, 79, 79, 79, 81], rules)).toBe('raised at 0');
  expect(story([81, 70, 70, 70, 79, 81], rules)).toBe('raised at 0, escalated at 5');
  expect(story([61, 11, 11, 11], rules)).toBe('raised at 0, cleared at 3');
  const tenths = { low_warn: null, high_warn: 0.3, deadband: 0.1 };
  expect(story([0.3, 0.2, 0.2, 0.2], tenths)).toBe('raised at 0, cleared at 3');
});

test('an alert stands exactly while one of the last three readings breached, and its worst is told', () => {
  const values = fc.array(fc.constantFrom(-5, 5, 30, 30, 30, 65, 85), {
    maxLength: 80,
    size: 'max',
  });
  const holds = fc.property(values, (readings) => {
    const told = new Set();
    changesFor(readings).forEach((change, index) => {
      const value = readings[index];
      if (change === 'raised') expect(told.size).toBe(0);
      if (change === 'cleared') told.clear();
      else if (change !== 'none') told.add(value);

      const lastThree = readings.slice(Math.max(0, index - 2), index + 1);
      expect(told.size > 0).toBe(lastThree.some((recent) => recent !== 30));
      if (value !== 30) expect(told.has(value) || told.has(value > 30 ? 85 : -5)).toBe(true);
    });
  });
  fc.assert(holds, { seed: 1, numRuns: 300 });
});

test('alerts are ordered by severity, and then newest first', () => {
  const inOrder = [
    ['alarm', 2],
    ['alarm', 1],
    ['warning', 3],
    ['early_warning', 4],
    ['stale', 5],
  ].map(([severity, date]) => ({ severity, raised_at: `2027-01-0${date}T00:00:00.000Z` }));
  expect(inOrder.toReversed().sort(worstFirst)).toEqual(inOrder);
});
