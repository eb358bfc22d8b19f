import { formatExactly } from '@icm/domain/numbers/format-number';
import { limitsOf, type Limits } from '@icm/domain/points/limits';
import type { DisplayUnit } from '@icm/domain/units/units';

/** Such as "High warning 60 · High alarm 80 °C". */
export function describeLimits(limits: Limits, unit: DisplayUnit): string {
  const parts = limitsOf(limits).map(
    ({ label, limit }) => `${label} ${formatExactly(unit.shownLimit(limit))}`,
  );
  return parts.length > 0 ? `${parts.join(' · ')} ${unit.symbol}`.trim() : 'No limits';
}

/** A limit as it was set, with its symbol. */
export const formatLimit = (limit: number, unit: DisplayUnit) =>
  `${formatExactly(unit.shownLimit(limit))} ${unit.symbol}`.trim();
