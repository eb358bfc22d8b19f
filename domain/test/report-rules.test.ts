import fc from 'fast-check';
import { expect, test } from 'vitest';
import { chatterIn, floodsIn } from '../src/reports/bursts';
import { periodsOf, spanOf } from '../src/reports/range';
import { minute, second } from '../src/time/durations';
import { addDays } from '../src/time/site-time';

const spaced = (count, gap, start = 0) => Array.from({ length: count }, (_, n) => start + n * gap);

test('the day on which the clocks go forward is 23 hours long', () => {
  const span = spanOf({ from: '2027-03-14', to: '2027-03-14' }, 'America/New_York', Date.UTC(2028));
  expect(span).toMatchObject({
    start: '2027-03-14T05:00:00.000Z',
    end: '2027-03-15T04:00:00.000Z',
  });
});

test("a chart's periods cover any range exactly once, in at most 51 bars", () => {
  fc.assert(
    fc.property(fc.nat(800), fc.oneof(fc.nat(250), fc.nat(8000)), (offset, length) => {
      const from = addDays('2026-01-01', offset);
      const to = addDays(from, length);
      const periods = periodsOf({ from, to });
      expect([from, ...periods.map((period) => addDays(period.to, 1))]).toEqual([
        ...periods.map((period) => period.from),
        addDays(to, 1),
      ]);
      expect(periods.length).toBeLessThanOrEqual(51);
    }),
    { seed: 2027, numRuns: 200 },
  );
});

test('a flood is more than 10 alerts in 10 minutes, and lasts while that holds', () => {
  expect(floodsIn(spaced(10, second))).toEqual([]);
  expect(floodsIn(spaced(60, minute))).toEqual([]);
  expect(floodsIn([...spaced(40, 30 * second), ...spaced(11, 0, 60 * minute)])).toEqual([
    { first: 0, last: 39 * 30 * second, count: 40 },
    { first: 60 * minute, last: 60 * minute, count: 11 },
  ]);
});

test('a point chatters when it raises 3 alerts in 60 seconds', () => {
  expect(chatterIn(spaced(3, 30 * second))).toHaveLength(1);
  expect(chatterIn(spaced(20, 31 * second))).toEqual([]);
});
