import { ruleTooFrequent, ruleUnusable } from '@icm/domain/problems/rounds';
import { z } from 'zod';

const each = (item: z.ZodType<unknown, string>) =>
  z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(item));

const whole = (min: number, max: number) =>
  z
    .string()
    .regex(/^[+-]?\d+$/)
    .transform(Number)
    .pipe(z.number().min(min).max(max));

const fromEitherEnd = (max: number) => whole(-max, max).refine((place) => place !== 0);

// The library passes over a part that it cannot use, so BYHOUR=25 would mean midnight.
const partSchemas: Record<string, z.ZodType> = {
  FREQ: z.enum(['YEARLY', 'MONTHLY', 'WEEKLY', 'DAILY', 'HOURLY', 'MINUTELY']),
  INTERVAL: whole(1, 10_000),
  COUNT: whole(1, 1000),
  UNTIL: z.string(),
  BYSECOND: each(whole(0, 59)),
  BYMINUTE: each(whole(0, 59)),
  BYHOUR: each(whole(0, 23)),
  BYDAY: each(z.string().regex(/^([+-]?[1-9]\d?)?(MO|TU|WE|TH|FR|SA|SU)$/)),
  BYMONTHDAY: each(fromEitherEnd(31)),
  BYYEARDAY: each(fromEitherEnd(366)),
  BYWEEKNO: each(fromEitherEnd(53)),
  BYMONTH: each(whole(1, 12)),
  BYSETPOS: each(fromEitherEnd(366)),
  WKST: z.enum(['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU']),
};

/** A DTSTART or an UNTIL. Without a zone of its own it is on the site's clock. */
export interface Stamp {
  date: string;
  time: string;
  timezone?: string;
}

const stampPattern = /^(\d{4})(\d\d)(\d\d)(?:T(\d\d)(\d\d)(\d\d)(Z)?)?$/;

function readStamp(text: string, timeOfDate: string): Stamp {
  const [, year, month, day, hours, minutes, seconds, utc] = stampPattern.exec(text) ?? [];
  const date = [year, month, day].join('-');
  const time = hours ? [hours, minutes, seconds].join(':') : timeOfDate;
  if (!z.iso.datetime().safeParse(`${date}T${time}Z`).success) {
    throw ruleUnusable(`${text} is not a date and time such as 20270108T080000.`);
  }
  return { date, time, timezone: utc && 'UTC' };
}

function readParts(line: string) {
  const parts = new Map<string, string>();
  for (const part of line.split(';').filter(Boolean)) {
    if (part === 'FREQ=SECONDLY') throw ruleTooFrequent();
    const [name = '', value = '', extra] = part.split('=');
    if (extra !== undefined || parts.has(name) || !partSchemas[name]?.safeParse(value).success) {
      throw ruleUnusable(`"${part}" cannot be used. A rule looks like FREQ=DAILY;BYHOUR=8.`);
    }
    parts.set(name, value);
  }
  return parts;
}

const layout = /^(?:DTSTART(?:;VALUE=DATE|;TZID=([^:]+))?:(\w+)\s+)?(?:RRULE:)?(\S+)$/;

/** Checks a rule, and takes out its start and end, which need the site's time zone. */
export function readRule(text: string, siteTimezone: string) {
  const [, zone, start, line] = layout.exec(text.toUpperCase()) ?? [];
  if (!line) throw ruleUnusable('Give one rule, such as FREQ=DAILY;BYHOUR=8.');
  if (zone && zone !== siteTimezone.toUpperCase()) {
    throw ruleUnusable(`A rule follows the site's time zone, ${siteTimezone}.`);
  }
  const parts = readParts(line);
  const until = parts.get('UNTIL');
  parts.delete('UNTIL');
  return {
    pattern: [...parts].map((part) => part.join('=')).join(';'),
    start: start === undefined ? null : readStamp(start, '00:00:00'),
    until: until === undefined ? null : readStamp(until, '23:59:59'),
  };
}
