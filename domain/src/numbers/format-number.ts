// No grouping: a number on screen can then be typed back exactly as it is shown.
const style = (options: Intl.NumberFormatOptions) =>
  new Intl.NumberFormat('en', { useGrouping: false, ...options });

const twoDecimals = style({ maximumFractionDigits: 2 });
const threeDigits = style({ maximumSignificantDigits: 3 });
const everyDigit = style({ maximumSignificantDigits: 15 });

/** A measured value for reading at a glance: two decimals, or three digits when it is below 1. */
export function formatNumber(value: number): string {
  return (Math.abs(value) < 1 ? threeDigits : twoDecimals).format(value + 0);
}

/** A number that someone chose, such as a limit, without rounding or an exponent. */
export const formatExactly = (value: number) => everyDigit.format(value + 0);
