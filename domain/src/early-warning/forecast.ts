import { z } from 'zod';
import { everyone } from '../api/access';
import { collection, siteRecord } from '../api/collection';
import { id, instant } from '../api/fields';
import { limitKinds, limitNames } from '../points/limits';
import { counted } from '../text/count';
import { day, hour, minute } from '../time/durations';
import type { DisplayUnit } from '../units/units';

/** When a point should reach its next limit. Its id is the point's. No record, no reliable trend. */
export const forecastSchema = siteRecord.extend({
  asset_id: id,
  limit_name: z.enum(limitNames),
  limit: z.number(),
  /** The time of the newest reading used, and the fitted value then. */
  as_of: instant,
  level: z.number(),
  earliest_at: instant,
  likely_at: instant,
  latest_at: instant,
});
export type Forecast = z.infer<typeof forecastSchema>;

export const forecasts = collection({
  name: 'forecasts',
  noun: 'time-to-limit forecast',
  schema: forecastSchema,
  readers: everyone,
  sortedBy: 'earliest_at',
  filters: ['asset_id'],
});

type Range = Pick<Forecast, 'earliest_at' | 'latest_at'>;

const minutes = { size: minute, name: 'minute' };
const units = [
  { size: 30 * day, name: 'month' },
  { size: 7 * day, name: 'week' },
  { size: day, name: 'day' },
  { size: hour, name: 'hour' },
];
const unitFor = (ms: number) => units.find(({ size }) => ms >= size) ?? minutes;

/** "in 4 to 9 days". The early end is rounded down, so that rounding never promises time. */
export function describeTimeLeft({ earliest_at, latest_at }: Range, now: number): string {
  const [least, most] = [Date.parse(earliest_at) - now, Date.parse(latest_at) - now];
  if (most <= 0) return 'at any moment';
  const [early, late] = [unitFor(least), unitFor(most / 3)];
  const upTo = counted(Math.ceil(most / late.size), late.name);
  if (least < minute) return `within ${upTo}`;
  const from =
    least >= late.size
      ? Math.floor(least / late.size)
      : counted(Math.floor(least / early.size), early.name);
  return `in ${from} to ${upTo}`;
}

export const describeLimit = ({ limit_name, limit }: Forecast, unit: DisplayUnit) =>
  `${limitKinds[limit_name].label.toLowerCase()} limit of ${unit.format(limit)}`;

const horizons = [day, 7 * day, 30 * day, Infinity];

interface Approach {
  forecast: Range;
  criticality: number | null;
}

/** Those due within a day, then a week, then a month. Within each, the most critical come first. */
export function mostPressingFirst(now: number) {
  const earliest = ({ forecast }: Approach) => Date.parse(forecast.earliest_at);
  const horizon = (one: Approach) => horizons.findIndex((span) => earliest(one) - now < span);
  return (a: Approach, b: Approach) =>
    horizon(a) - horizon(b) ||
    (b.criticality ?? 0) - (a.criticality ?? 0) ||
    earliest(a) - earliest(b);
}
