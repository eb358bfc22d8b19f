import type { Sample } from '@icm/domain/readings/reading';
import { day, toInstant } from '@icm/domain/time/durations';
import { sql, type RawBuilder } from 'kysely';
import { timestamps, uuids } from './binary-arrays';

/** In milliseconds since 1970. Both ends are included, and either may be left open. */
export interface Range {
  from?: number;
  to?: number;
  /** For points that have a `from` of their own. */
  starts?: ReadonlyMap<string, number | undefined>;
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

export const startOf = ({ from, starts }: Range, pointId: string) =>
  storable(starts?.get(pointId) ?? from ?? earliest);

export const endOf = ({ to }: Range) => storable(to ?? latest);

export const dayOf = (at: number) => Math.floor(at / day);

export const inMs = (time: RawBuilder<unknown>) =>
  sql`(extract(epoch from ${time}) * 1000)::bigint`;

/** A table `wanted` with a row for each point, and the condition on that point's readings. */
export function wantedIn(pointIds: readonly string[], range: Range) {
  const starts = timestamps(pointIds.map((id) => startOf(range, id)));
  return {
    wanted: sql`unnest(${uuids(pointIds)}, ${starts}) as wanted (point, first)`,
    isWanted: sql`point_id = wanted.point
      and taken_at between wanted.first and ${toInstant(endOf(range))}`,
  };
}

export function within(range: Range, pointId: string, samples: Sample[]) {
  const [from, to] = [startOf(range, pointId), endOf(range)];
  return samples.filter(({ at }) => at >= from && at <= to).slice(0, range.limit);
}
