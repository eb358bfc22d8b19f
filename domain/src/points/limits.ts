import { z } from 'zod';
import type { FieldError } from '../problems/problem';

const limit = z.number().nullable();

/** Null is no limit. Zero is a limit. */
export const limitsSchema = z.object({
  low_alarm: limit,
  low_warn: limit,
  high_warn: limit,
  high_alarm: limit,
});
export type Limits = z.infer<typeof limitsSchema>;
export type LimitName = keyof Limits;

export interface Breach {
  severity: 'warning' | 'alarm';
  side: 'low' | 'high';
  limit: number;
}

export const limitKinds = {
  low_alarm: { severity: 'alarm', side: 'low', label: 'Low alarm' },
  low_warn: { severity: 'warning', side: 'low', label: 'Low warning' },
  high_warn: { severity: 'warning', side: 'high', label: 'High warning' },
  high_alarm: { severity: 'alarm', side: 'high', label: 'High alarm' },
} as const;

/** Alarms come first, so the first limit that matches is the worst. */
export const limitNames = ['high_alarm', 'low_alarm', 'high_warn', 'low_warn'] as const;
export const limitNamesLowToHigh = ['low_alarm', 'low_warn', 'high_warn', 'high_alarm'] as const;

/** The worst limit that a value is at or beyond. The red field and the alert both ask this. */
export function breachOf(value: number, limits: Limits): Breach | null {
  for (const name of limitNames) {
    const limit = limits[name];
    const { severity, side } = limitKinds[name];
    if (limit !== null && (side === 'high' ? value >= limit : value <= limit)) {
      return { severity, side, limit };
    }
  }
  return null;
}

/** The limits that are set, from low to high. */
export function limitsOf(limits: Partial<Limits>) {
  return limitNamesLowToHigh.flatMap((name) => {
    const limit = limits[name] ?? null;
    return limit === null ? [] : [{ name, limit, ...limitKinds[name] }];
  });
}

/** A warning may equal its alarm, but every low limit is below every high one. */
export function limitOrderError(limits: Partial<Limits>): FieldError | null {
  const set = limitsOf(limits);
  for (const [index, upper] of set.entries()) {
    const lower = set[index - 1];
    if (!lower) continue;
    const mayBeEqual = lower.side === upper.side;
    if (mayBeEqual ? upper.limit < lower.limit : upper.limit <= lower.limit) {
      const relation = mayBeEqual ? 'cannot be below' : 'must be above';
      return {
        field: upper.name,
        message: `${upper.label} ${relation} ${lower.label.toLowerCase()}.`,
      };
    }
  }
  return null;
}
