import { describe, expect, test } from 'vitest';
import { Timetable } from '../src/features/round-schedules/timetable';

const timetable = (rrule, starts_on = '2027-01-08') =>
  new Timetable({ rrule, starts_on }, 'America/New_York');
const short = (times) => times.map((time) => new Date(time).toISOString().slice(0, 16));
const between = (rrule, from, to) =>
  short(timetable(rrule).between(Date.parse(from), Date.parse(to)));
const now = Date.parse('2027-01-08T12:00Z');
const upcoming = (rrule) => short(timetable(rrule).upcoming(now, 3));

describe('clock changes', () => {
  test("a daily round follows the site's wall clock", () => {
    expect(between('FREQ=DAILY;BYHOUR=8', '2027-03-13', '2027-03-15')).toEqual([
      '2027-03-13T13:00',
      '2027-03-14T12:00',
    ]);
  });

  test('a time in the spring gap moves forward', () => {
    expect(between('FREQ=DAILY;BYHOUR=2;BYMINUTE=30', '2027-03-14T07:15Z', '2027-03-15')).toEqual([
      '2027-03-14T07:30',
    ]);
  });

  test('a repeated autumn time happens once', () => {
    expect(between('FREQ=DAILY;BYHOUR=1;BYMINUTE=30', '2027-11-07', '2027-11-08')).toEqual([
      '2027-11-07T05:30',
    ]);
  });

  test('hourly rules neither drift nor double up', () => {
    expect(between('FREQ=HOURLY;INTERVAL=4', '2027-03-14T05:00Z', '2027-03-14T12:00Z')).toEqual([
      '2027-03-14T05:00',
      '2027-03-14T08:00',
      '2027-03-14T12:00',
    ]);
    expect(between('FREQ=HOURLY', '2027-03-14T06:00Z', '2027-03-14T08:00Z')).toEqual([
      '2027-03-14T06:00',
      '2027-03-14T07:00',
      '2027-03-14T08:00',
    ]);
  });
});

test.each([
  ['FREQ=WEEKLY;BYDAY=MO;BYHOUR=8', ['2027-01-11T13:00', '2027-01-18T13:00', '2027-01-25T13:00']],
  ['rrule:freq=daily;count=3', ['2027-01-09T05:00', '2027-01-10T05:00']],
  ['FREQ=DAILY;BYHOUR=22;UNTIL=20270109', ['2027-01-09T03:00', '2027-01-10T03:00']],
  ['FREQ=DAILY;BYHOUR=22;UNTIL=20270110T000000Z', ['2027-01-09T03:00']],
  ['DTSTART:20270201T143000Z\nRRULE:FREQ=DAILY;COUNT=1', ['2027-02-01T14:30']],
  ['DTSTART;TZID=America/New_York:20270201T093000\nRRULE:FREQ=DAILY;COUNT=1', ['2027-02-01T14:30']],
  [
    'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=29',
    ['2028-02-29T05:00', '2032-02-29T05:00', '2036-02-29T05:00'],
  ],
])('the next times of %j', (rule, times) => {
  expect(() => timetable(rule).check(now)).not.toThrow();
  expect(upcoming(rule)).toEqual(times);
});

test('a round every 15 minutes is allowed', () => {
  expect(() => timetable('FREQ=MINUTELY;INTERVAL=15').check(now)).not.toThrow();
});

test.each([
  ['FREQ=SECONDLY', '15 minutes apart'],
  ['FREQ=MINUTELY;INTERVAL=14', '15 minutes apart'],
  ['FREQ=DAILY;BYHOUR=8,10,12,14,15;BYMINUTE=0,50', '15 minutes apart'],
  ['FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30', 'no time to come'],
  ['FREQ=MINUTELY;BYMONTH=2;BYMONTHDAY=30', 'no time to come'],
  ['FREQ=HOURLY;INTERVAL=2;BYHOUR=1', 'no time to come'],
  ['FREQ=DAILY;UNTIL=20200101', 'no time to come'],
  ['FREQ=DAILY;UNTIL=20270230', 'not a date'],
  ['FREQ=DAILY;BYHOUR=25', '"BYHOUR=25" cannot be used'],
  ['FREQ=DAILY;EVERY=2', '"EVERY=2" cannot be used'],
  ['BYHOUR=8', 'not valid'],
  ['every day', 'Give one rule'],
  ['DTSTART;TZID=Asia/Tokyo:20270201T093000\nRRULE:FREQ=DAILY', "site's time zone"],
])('%j is refused: %s', (rule, reason) => {
  expect(() => timetable(rule).check(now)).toThrow(reason);
});
