import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toInstant } from '../src/time/durations';
import { isTimezone, mondayOf, siteDateOf, siteMoment } from '../src/time/site-time';

const newYork = 'America/New_York';

test.each([
  ['before the spring change', '2027-03-13', '08:00', '2027-03-13T13:00'],
  ['after the spring change', '2027-03-14', '08:00', '2027-03-14T12:00'],
  ['skipped in spring, so moved forward', '2027-03-14', '02:30', '2027-03-14T07:30'],
  ['repeated in autumn, so the first', '2027-11-07', '01:30', '2027-11-07T05:30'],
  ['at the start of the short day', '2027-03-14', '00:00', '2027-03-14T05:00'],
  ['at the end of the short day', '2027-03-15', '00:00', '2027-03-15T04:00'],
])('a site time %s', (_case, date, time, utc) => {
  expect(toInstant(siteMoment(date, time, newYork))).toBe(`${utc}:00.000Z`);
});

test("the site's date follows its own midnight", () => {
  expect(siteDateOf('2027-01-09T04:59:00Z', newYork)).toBe('2027-01-08');
  expect(siteDateOf('2027-01-09T05:00:00Z', newYork)).toBe('2027-01-09');
});

test('a week starts on Monday', () => {
  expect(['2027-01-04', '2027-01-10'].map(mondayOf)).toEqual(['2027-01-04', '2027-01-04']);
});

test('a time zone is a named one', () => {
  expect([newYork, 'UTC', 'Mars/Olympus', '+02:00'].map(isTimezone)).toEqual([
    true,
    true,
    false,
    false,
  ]);
});

test('an instant is written exactly as the standard library writes it', () => {
  const anyTime = fc.oneof(
    fc.double({ min: -8e15, max: 8e15, noNaN: true }),
    fc.integer({ min: 0, max: 4e12 }),
  );
  fc.assert(
    fc.property(anyTime, fc.nat(86_400_000), (ms, later) => {
      for (const time of [ms, ms + later])
        expect(toInstant(time)).toBe(new Date(time).toISOString());
    }),
    { seed: 1, numRuns: 2000 },
  );
  expect(() => toInstant(NaN)).toThrow(RangeError);
});
