import { z } from 'zod';
import { formatExactly, formatNumber } from '../numbers/format-number';
import { limitNames, type Limits } from '../points/limits';
import { unitPairs } from './unit-pairs';

/** `as_recorded` shows each point in its own unit, which is what its gauge shows. */
export const unitSystemSchema = z.enum(['as_recorded', 'metric', 'imperial']);
export type UnitSystem = z.infer<typeof unitSystemSchema>;

/** How one person sees and types the values of a point, which are stored in the point's unit. */
export interface DisplayUnit {
  symbol: string;
  fromStored(value: number): number;
  /** For a rise, a fall or a deadband, to which a scale's offset does not apply. */
  differenceFromStored(difference: number): number;
  differenceToStored(difference: number): number;
  /** The stored value is on the same side of each of `limits` as the typed one was shown to be. */
  toStored(typed: number, limits?: Limits): number;
  /** A stored limit as it is shown, and as it can be typed. */
  shownLimit(limit: number): number;
  /** A stored value as text, without the symbol. */
  number(value: number): string;
  /** A stored value as text, with the symbol. */
  format(value: number): string;
}

interface Conversion {
  symbol: string;
  scale: number;
  offset: number;
}

function conversionFor(unit: string, system: UnitSystem): Conversion | undefined {
  if (system === 'as_recorded') return undefined;
  const storedIn = system === 'imperial' ? 'metric' : 'imperial';
  const pair = unitPairs.find((candidate) => candidate[storedIn].includes(unit));
  if (!pair) return undefined;
  const { metric, imperial, scale, offset = 0 } = pair;
  return system === 'imperial'
    ? { symbol: imperial[0], scale, offset }
    : { symbol: metric[0], scale: 1 / scale, offset: -offset / scale };
}

export function displayUnit(unit: string, system: UnitSystem): DisplayUnit {
  const conversion = conversionFor(unit, system);
  const { symbol, scale, offset } = conversion ?? { symbol: unit, scale: 1, offset: 0 };
  // Drops the noise of binary fractions, which would turn 80.7 into 80.69999999999999.
  const tidy = (value: number) =>
    conversion ? Number(Number(value.toFixed(12)).toPrecision(12)) : value;

  const fromStored = (value: number) => tidy(value * scale + offset);
  const number = (value: number) => formatNumber(fromStored(value));
  const shownLimit = (limit: number) => Number(conversion ? number(limit) : formatExactly(limit));

  return {
    symbol,
    fromStored,
    shownLimit,
    number,
    format: (value) => `${number(value)} ${symbol}`.trim(),
    differenceFromStored: (difference) => tidy(difference * scale),
    differenceToStored: (difference) => tidy(difference / scale),
    toStored(typed, limits) {
      const stored = tidy((typed - offset) / scale);
      const set = limitNames.flatMap((name) => limits?.[name] ?? []);
      const meant = set.find((limit) => shownLimit(limit) === typed);
      if (meant !== undefined) return meant;
      // A limit is shown rounded, so a value typed just beside it could land on its other side.
      const crossed = set.find(
        (limit) => Math.sign(typed - shownLimit(limit)) !== Math.sign(stored - limit),
      );
      return crossed === undefined ? stored : crossed + (typed - shownLimit(crossed)) / scale;
    },
  };
}
