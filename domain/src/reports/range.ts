import { z } from 'zod';
import { siteDate } from '../api/fields';
import { toInstant } from '../time/durations';
import { addDays, daysBetween, mondayOf, siteDateOf, startOfSiteDate } from '../time/site-time';

/** Whole days on the site's calendar, both ends included. */
export const dateRangeSchema = z
  .object({ from: siteDate, to: siteDate })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: 'The end cannot be before the start.',
  });
export type DateRange = z.infer<typeof dateRangeSchema>;

export const lastDays = (count: number, today: string): DateRange => ({
  from: addDays(today, 1 - count),
  to: today,
});

export const firstOfMonth = (date: string) => `${date.slice(0, 7)}-01`;

const startOfNext = {
  day: (date: string) => addDays(date, 1),
  week: (date: string) => addDays(mondayOf(date), 7),
  month: (date: string) => firstOfMonth(addDays(firstOfMonth(date), 31)),
  year: (date: string) => `${Number(date.slice(0, 4)) + 1}-01-01`,
};

/** Cuts a range into days, weeks, months or years, whichever gives a chart a few dozen bars. */
export function periodsOf({ from, to }: DateRange): DateRange[] {
  const days = daysBetween(from, to);
  const next =
    startOfNext[days < 45 ? 'day' : days < 200 ? 'week' : days < 1500 ? 'month' : 'year'];
  const periods: DateRange[] = [];
  for (let first = from; first <= to; first = next(first)) {
    const last = addDays(next(first), -1);
    periods.push({ from: first, to: last < to ? last : to });
  }
  return periods;
}

/** A range of dates as moments. */
export interface Span {
  timezone: string;
  start: string;
  /** The first moment after the range. */
  end: string;
  /** The end, or now if that is earlier. */
  asOf: string;
  /** The last moment whose events count: `asOf`, unless that is already outside the range. */
  through: string;
  /** The chart's periods that have begun. */
  periods: DateRange[];
}

export function spanOf({ from, to }: DateRange, timezone: string, now: number): Span {
  const end = startOfSiteDate(addDays(to, 1), timezone);
  const through = Math.min(end - 1, now);
  return {
    timezone,
    start: toInstant(startOfSiteDate(from, timezone)),
    end: toInstant(end),
    asOf: toInstant(Math.min(end, now)),
    through: toInstant(through),
    periods: periodsOf({ from, to: siteDateOf(through, timezone) }),
  };
}
