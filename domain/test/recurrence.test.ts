import { expect, test } from 'vitest';
import {
  describeRule,
  everyMorning,
  hoursEvery,
  recurrenceOf,
  ruleOf,
} from '../src/round-schedules/recurrence';

test('"every 4 hours" is written as a list of hours', () => {
  expect(ruleOf({ ...everyMorning, hours: hoursEvery(4, 6) })).toBe(
    'FREQ=DAILY;BYHOUR=2,6,10,14,18,22',
  );
});

test.each([
  ['FREQ=DAILY;BYHOUR=6,14,22', 'Every day at 06:00, 14:00, 22:00'],
  ['FREQ=DAILY;BYHOUR=2,6,10,14,18,22;BYMINUTE=30', 'Every day, every 4 hours from 02:30'],
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,TH;BYHOUR=8', 'Every 2 weeks on Mon, Thu at 08:00'],
  ['FREQ=MONTHLY;BYMONTHDAY=-1;BYHOUR=8', 'Every month on the last day at 08:00'],
])('%s reads "%s" and survives the picker', (rule, words) => {
  expect(describeRule(rule)).toBe(words);
  expect(ruleOf(recurrenceOf(rule))).toBe(rule);
});

test.each([
  'FREQ=HOURLY',
  'FREQ=WEEKLY;BYHOUR=8',
  'FREQ=DAILY;BYHOUR=8;COUNT=3',
  'FREQ=DAILY;BYHOUR=8;BYMINUTE=0,30',
])('the picker does not pretend to show %s', (rule) => expect(recurrenceOf(rule)).toBeNull());
