import { TZDate, tzOffset } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { day, minute, toInstant } from './durations';

const patterns = {
  time: 'HH:mm',
  day: 'EEE d MMM',
  dayAndMonth: 'd MMM',
  month: 'MMM yyyy',
  date: 'd MMM yyyy',
  dayAndTime: 'EEE d MMM HH:mm',
  dateAndTime: 'd MMM yyyy HH:mm',
  isoDate: 'yyyy-MM-dd',
};
export type TimeStyle = keyof typeof patterns;

export function formatSiteTime(at: string | number, timezone: string, style: TimeStyle): string {
  return format(new TZDate(new Date(at).getTime(), timezone), patterns[style]);
}

const offsetMs = (ms: number, timezone: string) =>
  Math.round(tzOffset(timezone, new Date(ms)) * minute);

/** The day on the site's calendar, as `2027-03-14`. Long lists ask this, and `format` is slow. */
export function siteDateOf(at: string | number, timezone: string) {
  const ms = new Date(at).getTime();
  return toInstant(ms + offsetMs(ms, timezone)).slice(0, 10);
}

export const formatSiteDate = (date: string, style: TimeStyle) =>
  formatSiteTime(date, 'UTC', style);

export const addDays = (date: string, days: number) =>
  new Date(Date.parse(date) + days * day).toISOString().slice(0, 10);

export const daysBetween = (from: string, to: string) => (Date.parse(to) - Date.parse(from)) / day;

export const mondayOf = (date: string) => addDays(date, -((new Date(date).getUTCDay() + 6) % 7));

/**
 * The moment at which the site's clocks show this date and time. A time that the spring change
 * skips moves forward, and one that the autumn change repeats is its first occurrence.
 */
export function siteMoment(date: string, time: string, timezone: string): number {
  const wallClock = Date.parse(`${date}T${time}Z`);
  const offsetAt = (ms: number) => offsetMs(ms, timezone);
  const byEarlierOffset = wallClock - offsetAt(wallClock - day);
  const byLaterOffset = wallClock - offsetAt(wallClock + day);
  const showsIt = (ms: number) => ms + offsetAt(ms) === wallClock;
  return !showsIt(byEarlierOffset) && showsIt(byLaterOffset) ? byLaterOffset : byEarlierOffset;
}

export const startOfSiteDate = (date: string, timezone: string) =>
  siteMoment(date, '00:00', timezone);

export function isTimezone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    // Newer engines also take a bare offset, which follows no clock change.
    return /^[a-z]/i.test(name);
  } catch {
    return false;
  }
}
