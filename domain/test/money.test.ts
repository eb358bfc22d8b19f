import fc from 'fast-check';
import { expect, test } from 'vitest';
import { currencies } from '../src/money/currency';
import {
  decimalOf,
  formatMoney,
  largestAmount,
  lineTotal,
  toMajorUnits,
  toMinorUnits,
  totalOf,
  writeAmount,
} from '../src/money/money';
import { quantity, sumOfQuantities } from '../src/money/quantity';

const seeded = { seed: 2027, numRuns: 2000 };
const thousandths = fc.integer({ min: 1, max: 1_000_000_000 });
const price = fc.integer({ min: 0, max: 900_000_000 });
const amount = fc.integer({ min: 0, max: largestAmount });

test('an order of 2 × 1,250 and 1 × 500 totals 3,000', () => {
  const lines = [
    { qty: 2, unit_price_minor: 1250 },
    { qty: 1, unit_price_minor: 500 },
  ];
  expect(totalOf(lines)).toBe(3000);
});

test('each line rounds half up by itself', () => {
  const half = { qty: 1.005, unit_price_minor: 100 };
  expect(lineTotal(half)).toBe(101);
  expect(lineTotal({ qty: 1.004, unit_price_minor: 100 })).toBe(100);
  expect(totalOf([half, half])).toBe(202);
});

test.each([
  [3000, 'USD', '30.00 USD'],
  [5, 'EUR', '0.05 EUR'],
  [3030, 'JPY', '3,030 JPY'],
  [1_234_567, 'KWD', '1,234.567 KWD'],
  [123_456_789, 'CLF', '12,345.6789 CLF'],
])('%d minor units of %s read as %s', (minor, currency, text) => {
  expect(formatMoney(minor, currency)).toBe(text);
});

test('an amount finer than its currency is refused, not rounded', () => {
  expect(toMinorUnits(19.99, 'USD')).toBe(1999);
  expect(toMinorUnits(12.505, 'USD')).toBeNaN();
  expect(toMinorUnits(12.5, 'JPY')).toBeNaN();
});

test('a price is edited with all its decimals, and is never rounded for show', () => {
  const written = [216.5, 12.505, -3].map((value) => writeAmount(value, 'USD'));
  expect(written).toEqual(['216.50', '12.505', '-3']);
});

test.each([0, -1, 0.0004, 1.0005, 1e10, NaN])('%d is no quantity', (value) => {
  expect(quantity.safeParse(value).success).toBe(false);
});

test('a line is within half a minor unit of the exact product, and ties go up', () => {
  fc.assert(
    fc.property(thousandths, price, (count, unit_price_minor) => {
      const qty = quantity.parse(Number(`${count}e-3`));
      const exact = BigInt(count) * BigInt(unit_price_minor);
      const error = BigInt(lineTotal({ qty, unit_price_minor })) * 1000n - exact;
      return error > -500n && error <= 500n;
    }),
    seeded,
  );
});

test('any amount survives being shown and typed back, in any currency', () => {
  fc.assert(
    fc.property(amount, fc.constantFrom(...currencies), (minor, currency) => {
      expect(toMinorUnits(toMajorUnits(minor, currency), currency)).toBe(minor);
      expect(Number(decimalOf(minor, currency).replace('.', ''))).toBe(minor);
    }),
    seeded,
  );
});

test('quantities that are added one by one and taken away again leave exactly nothing', () => {
  fc.assert(
    fc.property(fc.array(thousandths, { maxLength: 50 }), (counts) => {
      const moves = [
        ...counts.map((count) => count / 1000),
        ...counts.map((count) => -count / 1000),
      ];
      return moves.reduce((stock, move) => sumOfQuantities([stock, move]), 0) === 0;
    }),
    seeded,
  );
});
