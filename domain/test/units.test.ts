import fc from 'fast-check';
import { expect, test } from 'vitest';
import { breachOf } from '../src/points/limits';
import { unitPairs } from '../src/units/unit-pairs';
import { displayUnit } from '../src/units/units';

const alarmAt = (high_alarm) => ({ low_alarm: null, low_warn: null, high_warn: null, high_alarm });
const fahrenheit = displayUnit('°C', 'imperial');

test('known units convert and others pass through', () => {
  expect(fahrenheit.toStored(185)).toBe(85);
  expect(displayUnit('bar', 'imperial').format(10)).toBe('145.04 psi');
  expect(displayUnit('°F', 'metric').format(32)).toBe('0 °C');
  expect(displayUnit('NTU', 'imperial').format(0.34)).toBe('0.34 NTU');
  expect(displayUnit('psi', 'as_recorded').format(40)).toBe('40 psi');
});

test('a difference has no offset', () => {
  expect(fahrenheit.differenceFromStored(10)).toBe(18);
  expect(fahrenheit.differenceToStored(18)).toBe(10);
});

test('a value typed as the limit is shown is stored as that limit', () => {
  expect(fahrenheit.toStored(177.26, alarmAt(80.7))).toBe(80.7);
  expect(displayUnit('bar', 'imperial').toStored(145.04, alarmAt(10))).toBe(10);
});

test('conversion never moves a value across the limit that was shown', () => {
  const anyUnit = fc.constantFrom(
    ...unitPairs.map(({ metric }) => displayUnit(metric[0], 'imperial')),
    ...unitPairs.map(({ imperial }) => displayUnit(imperial[0], 'metric')),
  );
  const hundredths = fc.integer({ min: -100_000, max: 100_000 }).map((n) => n / 100);
  const nudge = fc.integer({ min: -20, max: 20 }).map((n) => n / 1000);
  fc.assert(
    fc.property(anyUnit, hundredths, nudge, (unit, limit, difference) => {
      const limits = alarmAt(limit);
      const stored = unit.toStored(unit.shownLimit(limit) + difference, limits);
      expect(breachOf(stored, limits) !== null).toBe(difference >= 0);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
