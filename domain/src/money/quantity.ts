import { z } from 'zod';

const largest = 1_000_000_000;

/** Quantities have three decimals, so their thousandths are whole and add up exactly. */
export const thousandthsOf = (quantity: number) => Math.round(quantity * 1000);

export const signedQuantity = z
  .number()
  .min(-largest)
  .max(largest)
  .refine((value) => thousandthsOf(value) / 1000 === value, 'Use at most 3 decimals.');

export const quantity = signedQuantity.positive();

export const sumOfQuantities = (quantities: readonly number[]) =>
  quantities.reduce((sum, each) => sum + thousandthsOf(each), 0) / 1000;
