import { z } from 'zod';
import { formatExactly } from '../numbers/format-number';
import { exponentOf } from './currency';
import { thousandthsOf } from './quantity';

/** Fifteen digits, all of which a JSON number and a spreadsheet both keep. */
export const largestAmount = 999_999_999_999_999;

/** Money in whole minor units, such as cents. */
export const minorUnits = z.int().min(0).max(largestAmount, 'This amount is too large.');

export interface Priced {
  qty: number;
  unit_price_minor: number;
}

/** Rounded half up, in integers: as floats, 1.005 × 100 falls short of 100.5. */
export const lineTotal = ({ qty, unit_price_minor }: Priced) =>
  Number((BigInt(thousandthsOf(qty)) * BigInt(unit_price_minor) + 500n) / 1000n);

export const totalOf = (lines: readonly Priced[]) =>
  lines.reduce((sum, line) => sum + lineTotal(line), 0);

/** "1250.00": every decimal of the currency, and no grouping. */
export function decimalOf(minor: number, currency: string): string {
  const exponent = exponentOf(currency);
  const digits = String(minor).padStart(exponent + 1, '0');
  return exponent === 0 ? digits : `${digits.slice(0, -exponent)}.${digits.slice(-exponent)}`;
}

/** "1,250.00". */
export const formatAmount = (minor: number, currency: string) =>
  decimalOf(minor, currency).replace(/^\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));

/** "1,250.00 USD". */
export const formatMoney = (minor: number, currency: string) =>
  `${formatAmount(minor, currency)} ${currency}`;

export const toMajorUnits = (minor: number, currency: string) => Number(decimalOf(minor, currency));

/** An amount as it is typed: "216.50". Decimals beyond the currency's are kept, for the error to show. */
export function writeAmount(amount: number, currency: string): string {
  const minor = minorUnits.safeParse(toMinorUnits(amount, currency));
  return minor.success ? decimalOf(minor.data, currency) : formatExactly(amount);
}

/** NaN, which no schema accepts, for an amount with more decimals than its currency has. */
export function toMinorUnits(amount: number, currency: string): number {
  const minor = Math.round(amount * 10 ** exponentOf(currency));
  return minor / 10 ** exponentOf(currency) === amount ? minor : NaN;
}
