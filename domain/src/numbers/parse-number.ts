export type TypedNumber =
  | { kind: 'blank' }
  | { kind: 'number'; value: number }
  | { kind: 'ambiguous'; asDecimal: number; asGrouped: number }
  | { kind: 'invalid' };

const signedDecimal = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const couldBeGrouped = /^[+-]?[1-9]\d{0,2}([.,])\d{3}$/;

/** The mark between thousands in a locale, by default the device's. */
export const groupingMarkOf = (locale?: string) =>
  (100_000).toLocaleString(locale).replace(/\d/g, '').charAt(0);

/**
 * Reads a number as a person types it: a sign, and a point or a comma as the decimal mark.
 * Where the mark could also be their locale's `groupingMark`, they have to be asked.
 */
export function parseNumber(typed: string, groupingMark: string | null): TypedNumber {
  const text = typed.trim().replace('−', '-');
  if (text === '') return { kind: 'blank' };

  // Adding zero turns −0 into 0.
  const value = Number(text.replace(',', '.')) + 0;
  if (!Number.isFinite(value) || !signedDecimal.test(text)) return { kind: 'invalid' };

  if (groupingMark && couldBeGrouped.exec(text)?.[1] === groupingMark) {
    return {
      kind: 'ambiguous',
      asDecimal: value,
      asGrouped: Number(text.replace(groupingMark, '')),
    };
  }
  return { kind: 'number', value };
}
