import { formatExactly } from '../numbers/format-number';
import { counted } from '../text/count';
import { displayUnit, type UnitSystem } from '../units/units';
import type { RecordedAnswer } from './submission';

export const formatPicked = (answer: string | boolean) =>
  typeof answer === 'string' ? answer : answer ? 'Yes' : 'No';

/** A number keeps every digit that was typed, unless it has been converted on the way. */
function formatMeasured(value: number, unit: string, system: UnitSystem) {
  const shown = displayUnit(unit, system);
  const isAsTyped = shown.symbol === unit && Number(value.toPrecision(9)) === value;
  return isAsTyped ? `${formatExactly(value)} ${unit}`.trim() : shown.format(value);
}

export function formatAnswer(
  { value, unit }: Pick<RecordedAnswer, 'value' | 'unit'>,
  system: UnitSystem,
): string {
  if (value === null) return 'Not answered';
  if (typeof value === 'number') return formatMeasured(value, unit ?? '', system);
  return Array.isArray(value) ? counted(value.length, 'photo') : formatPicked(value);
}
