import { day, hour } from '@icm/domain/time/durations';
import { displayUnit } from '@icm/domain/units/units';
import { expect, test } from 'vitest';
import { chartFrame } from '../src/features/trends/chart-frame';
import { labelPlace } from '../src/features/trends/label-place';
import { rangeShowing, spanOf } from '../src/features/trends/ranges';
import { knotsOf, runsOf } from '../src/features/trends/series';
import { timeTicks } from '../src/features/trends/time-ticks';

const limits = { low_alarm: null, low_warn: null, high_warn: 60, high_alarm: 80 };
const noLimits = { ...limits, high_warn: null, high_alarm: null };

const dayOf = (index, fields = {}) => ({
  ...{ at: index * day, last_at: index * day + 23 * hour, count: 24 },
  ...{ min: 49, mean: 50, max: 51, min_at: index * day, max_at: index * day + 5 * hour },
  ...fields,
});

test('in a year of 50s, one 99 is drawn where it happened', () => {
  const year = Array.from({ length: 365 }, (_, index) =>
    dayOf(index, index === 200 && { max: 99, mean: 52 }),
  );
  const unusual = knotsOf(year, noLimits).filter(({ value }) => value !== 50);
  expect(unusual).toMatchObject([{ value: 99, at: 200 * day + 5 * hour }]);
});

test('a dip is a spike too, and the least step past a limit is never averaged away', () => {
  const days = [
    dayOf(0),
    dayOf(1),
    dayOf(2, { min: 3 }),
    dayOf(3, { min: 57, mean: 59.5, max: 60 }),
  ];
  expect(knotsOf(days, limits).map(({ value }) => value)).toEqual([50, 50, 3, 60]);
});

test('the line breaks where readings stopped, but not for one that was missed', () => {
  const runs = runsOf(
    knotsOf(
      [0, 1, 2, 4, 5, 12, 13].map((index) => dayOf(index)),
      limits,
    ),
  );
  expect(runs.map((run) => run.length)).toEqual([5, 2]);
});

test("24 h is elapsed time, and its ticks follow the site's clock across the spring change", () => {
  const span = spanOf('24 h', Date.parse('2027-03-14T20:00Z'));
  expect(timeTicks(span, 'America/New_York', 4)).toEqual([
    { label: '18:00', at: Date.parse('2027-03-13T23:00Z') },
    { label: '14 Mar', at: Date.parse('2027-03-14T05:00Z') },
    { label: '06:00', at: Date.parse('2027-03-14T10:00Z') },
    { label: '12:00', at: Date.parse('2027-03-14T16:00Z') },
  ]);
});

test("the value axis has round numbers in the person's unit, and room for every limit", () => {
  const unit = displayUnit('°C', 'imperial');
  const size = { from: 0, to: day, now: day, width: 360, height: 240 };
  const { valueTicks, y, plot } = chartFrame({ point: limits, unit, values: [40], ...size });
  expect(valueTicks.map(({ label }) => label)).toEqual(['100', '120', '140', '160', '180']);
  expect(y(60)).toBeCloseTo(valueTicks[2].y);
  expect(y(80)).toBeGreaterThan(plot.top);
});

test('a label keeps its first place, unless the line runs through it or it leaves the plot', () => {
  const unit = displayUnit('°C', 'as_recorded');
  const size = { from: 0, to: 30 * day, now: 30 * day, width: 360, height: 240 };
  const frame = chartFrame({ point: limits, unit, values: [40], ...size });
  const lastDays = Array.from({ length: 10 }, (_, index) => dayOf(20 + index));
  const placed = (...baselines) =>
    labelPlace({ ...frame, knots: knotsOf(lastDays, limits) }, 'Normal', {
      baselines,
      across: [1, 0],
    });

  const [onLine, above, outside] = [frame.y(50), frame.y(70), frame.plot.bottom + 9];
  expect(placed(above).x).toBeGreaterThan(frame.x(20 * day));
  expect(placed(onLine, outside, above)).toEqual(placed(above));
  expect(placed(onLine).x).toBeLessThan(frame.x(day));
});

test("an alert's trend opens on a range that shows how it began, however long ago", () => {
  const now = 1000 * day;
  expect(rangeShowing(now - 3 * day, now, '24 h')).toBe('7 d');
  expect(rangeShowing(now - hour, now, '30 d')).toBe('30 d');
  expect(rangeShowing(40 * day, now, '30 d', 42 * day)).toEqual({
    from: 10 * day,
    to: 42 * day + hour,
  });
});
