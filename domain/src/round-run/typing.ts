import type { StopField } from '../forms/resolve';
import { parseNumber } from '../numbers/parse-number';
import { breachOf, limitsOf, type Limits } from '../points/limits';
import type { DisplayUnit } from '../units/units';
import type { DraftAnswer } from './entry';

export const longestNumber = 15;

/** A digit or a decimal mark, or one of three commands. */
export type Key = `${number}` | '.' | ',' | 'sign' | 'delete' | 'clear';

export function afterKey(text: string, key: Key): string {
  if (key === 'clear') return '';
  if (key === 'delete') return text.slice(0, -1);
  if (key === 'sign') return /^[-−]/.test(text) ? text.slice(1) : `-${text}`;
  if (text.length >= longestNumber) return text;
  if (key !== '.' && key !== ',') return text + key;
  if (/[.,]/.test(text)) return text;
  return /\d/.test(text) ? text + key : `${text}0${key}`;
}

/** What a number's box shows. Text typed in another unit gives way to the converted value. */
export function textOf(answer: DraftAnswer | undefined, unit: DisplayUnit): string {
  if (answer?.typed?.unit === unit.symbol) return answer.typed.text;
  return typeof answer?.value === 'number' ? unit.number(answer.value) : '';
}

const plausibleSpans = 2;

/**
 * Whether a value is near enough to the limits and the last reading not to be a slip, such as a
 * missed decimal point. Without limits on both sides, the scale is taken to reach zero.
 */
export function isPlausible(value: number, limits: Partial<Limits>, last: number | undefined) {
  const set = limitsOf(limits);
  const known = [...set.map(({ limit }) => limit), ...(last === undefined ? [] : [last])];
  if (new Set(set.map(({ side }) => side)).size < 2) known.push(0);
  const [low, high] = [Math.min(...known), Math.max(...known)];
  const reach = (high - low) * plausibleSpans;
  return reach === 0 || (value >= low - reach && value <= high + reach);
}

export interface TypingContext {
  unit: DisplayUnit;
  groupingMark: string | null;
  /** The last reading, in the point's own unit. */
  last?: number;
}

export function typedAnswer(
  { point }: StopField,
  text: string,
  { unit, groupingMark, last }: TypingContext,
): DraftAnswer {
  const parsed = parseNumber(text, groupingMark);
  const value = parsed.kind === 'number' ? unit.toStored(parsed.value, point ?? undefined) : null;
  return {
    value,
    typed: { text, unit: unit.symbol },
    is_doubted: value !== null && point !== null && !isPlausible(value, point, last),
  };
}

/** Whether more digits could bring a value inside its limits, as the 7 of 75 with a low limit of 20. */
export function mayBeUnfinished(value: number, limits: Limits): boolean {
  return breachOf(value, limits)?.side === (value < 0 ? 'high' : 'low');
}
