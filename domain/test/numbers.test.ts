import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatExactly, formatNumber } from '../src/numbers/format-number';
import { groupingMarkOf, parseNumber } from '../src/numbers/parse-number';

const english = groupingMarkOf('en');
const german = groupingMarkOf('de');

test.each([
  ['12,5', 12.5],
  ['−18.5', -18.5],
  [' +7 ', 7],
  ['0', 0],
  ['-0', 0],
  ['.5', 0.5],
  ['1.250', 1.25],
  ['0,250', 0.25],
])('reads %s', (typed, value) => {
  expect(parseNumber(typed, english)).toEqual({ kind: 'number', value });
});

test.each(['12abc', '0x10', '1,.2', '1e3', '1,250.5', '-', '.', 'Infinity', '1 000'])(
  'refuses %s',
  (typed) => {
    expect(parseNumber(typed, english).kind).toBe('invalid');
  },
);

test('blank is no reading', () => {
  expect(parseNumber('  ', english).kind).toBe('blank');
});

test("asks where the mark could group thousands in the user's locale", () => {
  const either = { kind: 'ambiguous', asDecimal: 1.25, asGrouped: 1250 };
  expect(parseNumber('1,250', english)).toEqual(either);
  expect(parseNumber('1.250', german)).toEqual(either);
  expect(parseNumber('1,250', german)).toEqual({ kind: 'number', value: 1.25 });
});

test('small values keep three digits, larger ones two decimals', () => {
  expect([0.07412, 145.0377, 85, 12_500].map(formatNumber)).toEqual([
    '0.0741',
    '145.04',
    '85',
    '12500',
  ]);
});

test('a number shown exactly can be typed back', () => {
  fc.assert(
    fc.property(fc.integer(), fc.nat(9), (digits, decimals) => {
      const value = Number(`${digits}e-${decimals}`);
      expect(parseNumber(formatExactly(value), english)).toEqual({ kind: 'number', value });
    }),
    { seed: 1 },
  );
});
