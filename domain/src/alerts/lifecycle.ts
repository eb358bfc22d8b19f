import { breachOf, limitsOf, type Breach } from '../points/limits';
import type { Point } from '../points/point';

export const readingsToClear = 3;

export type AlertRules = Pick<
  Point,
  'low_alarm' | 'low_warn' | 'high_warn' | 'high_alarm' | 'deadband'
>;

/** What a limit alert remembers between readings. */
export interface Watch {
  /** The worst level reached on each side. */
  peaks: Partial<Record<Breach['side'], Breach['severity']>>;
  /** Readings in a row inside every limit. */
  inside: number;
  /** Readings in a row short of an alarm limit, counted up to `readingsToClear`. */
  shortOfAlarm: number;
  /** Whether more than one reading has breached. */
  confirmed: boolean;
}

export type Verdict =
  | { change: 'raised' | 'escalated'; watch: Watch; breach: Breach }
  | { change: 'cleared' | 'none'; watch: Watch };

export const hasReached = ({ peaks }: Pick<Watch, 'peaks'>, { side, severity }: Breach) =>
  peaks[side] === 'alarm' || peaks[side] === severity;

/** The levels whose limit, on a side that was breached, a value has not left by the deadband. */
function levelsStillNear(value: number, rules: AlertRules, { peaks }: Watch) {
  const { deadband } = rules;
  if (!deadband) return [];
  // Rounded, or 0.3 would be less than 0.1 away from 0.2.
  const distanceTo = (limit: number) => Number(Math.abs(limit - value).toPrecision(12));
  return limitsOf(rules)
    .filter(({ side, limit }) => peaks[side] && distanceTo(limit) < deadband)
    .map(({ severity }) => severity);
}

function afterBreach(watch: Watch | null, breach: Breach, shortOfAlarm: number): Verdict {
  const isWorse = !watch || !hasReached(watch, breach);
  const next = {
    peaks: isWorse ? { ...watch?.peaks, [breach.side]: breach.severity } : watch.peaks,
    inside: 0,
    shortOfAlarm: breach.severity === 'alarm' ? 0 : shortOfAlarm,
    confirmed: watch !== null,
  };
  if (!watch) return { change: 'raised', watch: next, breach };
  const alarmReturned = breach.severity === 'alarm' && watch.shortOfAlarm >= readingsToClear;
  return isWorse || alarmReturned
    ? { change: 'escalated', watch: next, breach }
    : { change: 'none', watch: next };
}

/** What a point's newest reading does to its uncleared alert, if it has one. */
export function judgeNewest(watch: Watch | null, value: number, rules: AlertRules): Verdict | null {
  const breach = breachOf(value, rules);
  if (!watch) return breach && afterBreach(null, breach, 0);

  const near = levelsStillNear(value, rules, watch);
  const hadLeftAlarm = watch.shortOfAlarm >= readingsToClear;
  const counted = near.includes('alarm') ? 0 : watch.shortOfAlarm + 1;
  const shortOfAlarm = hadLeftAlarm ? readingsToClear : counted;
  if (breach) return afterBreach(watch, breach, shortOfAlarm);

  const inside = near.length > 0 ? 0 : watch.inside + 1;
  return {
    change: inside >= readingsToClear ? 'cleared' : 'none',
    watch: { ...watch, inside, shortOfAlarm },
  };
}

/**
 * What a breach does that arrives after newer readings. It `wasCovered` if an alert of its side
 * and level stood at its time, so that people have been told already.
 */
export function judgeLate(
  watch: Watch | null,
  breach: Breach,
  wasCovered: boolean,
): Verdict | null {
  if (!wasCovered) return afterBreach(watch, breach, watch?.shortOfAlarm ?? 0);
  return watch && { change: 'none', watch: { ...watch, inside: 0, confirmed: true } };
}
