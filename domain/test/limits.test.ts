import { expect, test } from 'vitest';
import { breachOf, limitOrderError } from '../src/points/limits';

const none = { low_alarm: null, low_warn: null, high_warn: null, high_alarm: null };
const usual = { ...none, high_warn: 60, high_alarm: 80 };

test.each([
  [59.99, usual, null],
  [60, usual, { severity: 'warning', side: 'high', limit: 60 }],
  [80, usual, { severity: 'alarm', side: 'high', limit: 80 }],
  [0, { ...none, low_alarm: 0 }, { severity: 'alarm', side: 'low', limit: 0 }],
  [5, { ...none, low_alarm: 0, low_warn: 5 }, { severity: 'warning', side: 'low', limit: 5 }],
  [-1e9, usual, null],
  [0, none, null],
])('a limit includes its own value, and null is no limit: %d', (value, limits, breach) => {
  expect(breachOf(value, limits)).toEqual(breach);
});

test.each([
  [{ high_warn: 90, high_alarm: 80 }, 'high_alarm'],
  [{ low_alarm: 10, low_warn: 5 }, 'low_warn'],
  [{ low_warn: 60, high_warn: 60 }, 'high_warn'],
  [{ low_alarm: 80, high_alarm: 80 }, 'high_alarm'],
  [{ low_alarm: 0, low_warn: 0, high_warn: 80, high_alarm: 80 }, undefined],
  [none, undefined],
])('limits must be in order: %o', (limits, wrongField) => {
  expect(limitOrderError(limits)?.field).toBe(wrongField);
});
