import type { Sample } from '@icm/domain/readings/reading';
import { day, toInstant } from '@icm/domain/time/durations';
import { sql } from 'kysely';

/** In milliseconds since 1970. Both ends are included, and either may be left open. */
export interface Range {
  from?: number;
  to?: number;
  /** The most readings wanted of each point, earliest first. */
  limit?: number;
}

/** Part of one point's history. */
export interface Span {
  pointId: string;
  from: number;
  to: number;
}

const earliest = Date.parse('0001-01-01T00:00:00Z');
const latest = Date.parse('9999-12-31T23:59:59Z');
const storable = (at: number) => Math.min(latest, Math.max(earliest, at));

export const endsOf = ({ from = earliest, to = latest }: Range) =>
  [storable(from), storable(to)] as const;

export const dayOf = (at: number) => Math.floor(at / day);

export function takenIn(range: Range) {
  const [from, to] = endsOf(range);
  return sql<boolean>`taken_at between ${toInstant(from)} and ${toInstant(to)}`;
}

export function within(range: Range, samples: Sample[]) {
  const [from, to] = endsOf(range);
  return samples.filter(({ at }) => at >= from && at <= to);
}
