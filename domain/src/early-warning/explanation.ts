import { formatNumber } from '../numbers/format-number';
import { formatSiteTime, type TimeStyle } from '../time/site-time';
import type { DisplayUnit } from '../units/units';
import type { Finding } from './finding';

export interface Wording {
  name: string;
  unit: DisplayUnit;
  timezone: string;
  timeStyle?: TimeStyle;
}

/** Scales whose zero is a convention, on which a percentage means nothing. */
const arbitraryZero = /°|℃|℉|^deg|^db|^ph$|^[cf]$/i;

/** "38% above", or "6 °C above" where a percentage would mislead. */
export function describeDistance(value: number, normal: number, unit: DisplayUnit): string {
  const distance = Math.abs(value - normal);
  const percent = Math.round((100 * distance) / normal);
  const rounded = Number(unit.differenceFromStored(distance).toPrecision(2));
  const amount =
    percent >= 2 && percent < 1000 && !arbitraryZero.test(unit.symbol)
      ? `${percent}%`
      : `${formatNumber(rounded)} ${unit.symbol}`.trim();
  return `${amount} ${value < normal ? 'below' : 'above'}`;
}

/** A normal has no more decimals than the distance from it, but keeps two digits of its own. */
function describeNormal(value: number, normal: number, unit: DisplayUnit): string {
  const shown = unit.fromStored(normal);
  const sizes = [shown, unit.differenceFromStored(value - normal)].filter(Boolean).map(Math.abs);
  const decimals = 1 - Math.floor(Math.log10(Math.min(...sizes)));
  const rounded = Number(shown.toFixed(Math.min(Math.max(decimals, 0), 20)));
  return `${formatNumber(rounded)} ${unit.symbol}`.trim();
}

export function explainDeviation(
  { level, peak, normal, since, settled }: Finding['points'][number],
  { name, unit, timezone, timeStyle = 'dayAndTime' }: Wording,
): string {
  const from = formatSiteTime(since, timezone, timeStyle);
  const value = settled ? peak : level;
  const distance = describeDistance(value, normal, unit);
  const comparison = `${distance} its normal of ${describeNormal(value, normal, unit)}`;
  return settled
    ? `${name} was up to ${comparison}, from ${from}.`
    : `${name} is ${comparison}, and has been unusual since ${from}.`;
}

/** An early warning in words: its leading point, and when it last got worse. */
export function explainFinding(
  leader: Finding['points'][number],
  { worsened_at }: Finding,
  wording: Wording,
): string {
  const [deviation, worsenedAt] = [explainDeviation(leader, wording), worsened_at.at(-1)];
  if (!worsenedAt) return deviation;
  const by = formatSiteTime(worsenedAt, wording.timezone, 'dayAndTime');
  return `${deviation} The machine had got much worse by ${by}.`;
}
