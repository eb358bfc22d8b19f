import { breachOf, type Limits } from '../points/limits';
import type { Point } from '../points/point';
import type { Sample } from '../readings/reading';
import { second } from '../time/durations';

/**
 * When the breach began that a point's on-delay is still holding back after this reading, or null
 * if nothing is held back. `stoodForMs` is how long no newer reading has followed it.
 */
export function heldBackSince(
  heldBefore: number | null,
  { at, value, stoodForMs = 0 }: Sample & { stoodForMs?: number },
  point: Limits & Pick<Point, 'on_delay_s'>,
): number | null {
  if (!point.on_delay_s || !breachOf(value, point)) return null;
  const since = heldBefore ?? at;
  return at + stoodForMs - since < point.on_delay_s * second ? since : null;
}
