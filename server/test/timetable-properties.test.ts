import {
  hoursOfDay,
  lastDayOfMonth,
  recurrenceOf,
  ruleOf,
  weekdays,
} from '@icm/domain/round-schedules/recurrence';
import { day, toInstant } from '@icm/domain/time/durations';
import { addDays, mondayOf, siteMoment } from '@icm/domain/time/site-time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Timetable } from '../src/features/round-schedules/timetable';

const recurrences = fc.record({
  frequency: fc.constantFrom('DAILY', 'WEEKLY', 'MONTHLY'),
  interval: fc.integer({ min: 1, max: 3 }),
  weekdays: fc.subarray(weekdays, { minLength: 1 }),
  monthDay: fc.oneof(fc.constant(lastDayOfMonth), fc.integer({ min: 1, max: 31 })),
  hours: fc.subarray(hoursOfDay, { minLength: 1, maxLength: 6 }),
  minute: fc.constantFrom(0, 15, 30, 59),
});

/** Clocks that change at 02:00, at midnight, by half an hour, and never. */
const timezones = fc.constantFrom(
  'America/New_York',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
);
const dates = fc.nat(730).map((days) => addDays('2027-01-01', days));
const daysCovered = 100;
const seeded = { seed: 1, numRuns: 60 };

const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / day;
const monthNumber = (date) => 12 * new Date(date).getUTCFullYear() + new Date(date).getUTCMonth();

function isDueOn(date, start, { frequency, interval, monthDay, ...recurrence }) {
  if (frequency === 'DAILY') return daysBetween(start, date) % interval === 0;
  if (frequency === 'WEEKLY') {
    return (
      daysBetween(mondayOf(start), mondayOf(date)) % (7 * interval) === 0 &&
      recurrence.weekdays.includes(weekdays[daysBetween(mondayOf(date), date)])
    );
  }
  const isTheDay =
    monthDay === lastDayOfMonth
      ? addDays(date, 1).endsWith('-01')
      : new Date(date).getUTCDate() === monthDay;
  return isTheDay && (monthNumber(date) - monthNumber(start)) % interval === 0;
}

test('any rule of the picker is read back as itself', () => {
  fc.assert(
    fc.property(recurrences.map(ruleOf), (rule) => {
      expect(ruleOf(recurrenceOf(rule))).toBe(rule);
    }),
    seeded,
  );
});

test('planning in two stretches finds the times that a walk through the calendar does', () => {
  const splits = fc.nat((daysCovered - 2) * 24).map((hours) => (hours * day) / 24);
  fc.assert(
    fc.property(recurrences, timezones, dates, splits, (recurrence, timezone, starts_on, split) => {
      const from = siteMoment(starts_on, '00:00', timezone);
      const to = from + (daysCovered - 1) * day;
      const times = recurrence.hours.map((hour) =>
        toInstant(Date.UTC(2027, 0, 1, hour, recurrence.minute)).slice(11, 16),
      );
      const walked = Array.from({ length: daysCovered }, (_, days) => addDays(starts_on, days))
        .filter((date) => isDueOn(date, starts_on, recurrence))
        .flatMap((date) => times.map((time) => siteMoment(date, time, timezone)))
        .filter((moment) => moment <= to);

      const timetable = new Timetable({ rrule: ruleOf(recurrence), starts_on }, timezone);
      expect([
        ...timetable.between(from, from + split),
        ...timetable.between(from + split + 1, to),
      ]).toEqual([...new Set(walked)]);
    }),
    seeded,
  );
});
