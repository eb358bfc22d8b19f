import type { FileOptions } from '@icm/domain/imports/file-options';
import { hour, minute, second } from '@icm/domain/time/durations';
import type { Convention } from './convention';

export type DateOrder = NonNullable<FileOptions['date_order']>;

export const dateOrderQuestion = {
  parameter: 'date_order',
  text: 'Does the day or the month come first in dates?',
  options: [
    { value: 'day-first', label: 'Day, as in 31/01' },
    { value: 'month-first', label: 'Month, as in 01/31' },
  ],
};

/** What a cell says, before any time zone is applied. */
export interface WrittenTime {
  /** The date and time as if they were in UTC. */
  wallClock: number;
  hasTime: boolean;
  offset?: number;
}

const months =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const monthNamed = (word: string) =>
  months.findIndex((name) => name.startsWith(word.toLowerCase())) + 1;

const weekday = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,?\s+/i;
const threeParts =
  /^(\d{1,4}|[a-z]{3,9})[-/.\s]+(\d\d?|[a-z]{3,9})[-/.,\s]+(\d{1,4})(?:(?:T|[,\s_]+)(.+))?$/i;
const compact = /^(\d{4})(\d\d)(\d\d)(?:[T ](.+))?$/;
const clockTime =
  /^(\d\d?)[:.]?(\d\d)(?:[:.]?(\d\d)(?:[.,](\d+))?)?\s*(?:([ap])\.?m\.?)?\s*(z|utc|gmt)?(?:([+-])(0\d|1[0-4]):?([0-5]\d)?)?$/i;
const sinceEpoch = /^(1\d{9})(?:\.(\d+)|(\d{3}))?$/;

const milliseconds = (fraction = '') => Number(fraction.padEnd(3, '0').slice(0, 3));
const isWord = (part: string) => Number.isNaN(Number(part));

/** Two digits stand for a year from 1969 to 2068, as in POSIX. */
const yearIn = (part: string) =>
  Number(part) + (part.length !== 2 ? 0 : Number(part) < 69 ? 2000 : 1900);

function midnightOf(year: string, month: number, day: number) {
  const date = new Date(Date.UTC(yearIn(year), month - 1, day));
  const isReal = yearIn(year) >= 1900 && yearIn(year) < 3000 && date.getUTCMonth() === month - 1;
  return isReal && date.getUTCDate() === day ? date.getTime() : NaN;
}

function dateIn(text: string, [, a = '', b = '', c = '']: string[], order: Convention<DateOrder>) {
  if (isWord(a)) return midnightOf(c, monthNamed(a), Number(b));
  if (a.length === 4) return midnightOf(a, isWord(b) ? monthNamed(b) : Number(b), Number(c));
  if (isWord(b)) return midnightOf(c, monthNamed(b), Number(a));

  const dayFirst = midnightOf(c, Number(b), Number(a));
  const monthFirst = midnightOf(c, Number(a), Number(b));
  if (Object.is(dayFirst, monthFirst)) return dayFirst;
  const way = Number.isNaN(dayFirst + monthFirst)
    ? order.show(Number.isNaN(monthFirst) ? 'day-first' : 'month-first')
    : order.resolve(text);
  return way === 'month-first' ? monthFirst : dayFirst;
}

function timeOfDayIn(text: string) {
  const [, h, m, s = '0', fraction, half, utc, sign, zoneHours, zoneMinutes = '0'] =
    clockTime.exec(text) ?? [];
  const hours = half ? (Number(h) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(h);
  const time = hours * hour + Number(m) * minute + Number(s) * second + milliseconds(fraction);
  // SAP ends a day at 24:00:00.
  const isReal = time <= 24 * hour && Number(m) < 60 && Number(s) < 60 && !(half && Number(h) > 12);
  const offset = Number(`${sign}1`) * (Number(zoneHours) * hour + Number(zoneMinutes) * minute);
  return { time: isReal ? time : NaN, offset: sign ? offset : utc ? 0 : undefined };
}

const partsOf = (text: string) => threeParts.exec(text.replace(weekday, '')) ?? compact.exec(text);

export const looksLikeDate = (text: string) => /^\d/.test(text) && threeParts.test(text);

/** What spreadsheets and SAP write where there is no date. */
export const standsForNoDate = (text: string) =>
  /^(0?0[-/.]0?[01][-/.](19|00)?00|0?1\/0?0\/(19)?00|1900[-/]01[-/]0[01]|1899-12-3[01]|0000-?00-?00)(?!\d)/.test(
    text,
  );

export function writtenTimeIn(text: string, order: Convention<DateOrder>): WrittenTime | null {
  const [, seconds, fraction, thousandths] = sinceEpoch.exec(text) ?? [];
  if (seconds) {
    const wallClock = Number(seconds) * second + milliseconds(fraction ?? thousandths);
    return { wallClock, hasTime: true, offset: 0 };
  }
  const parts = partsOf(text);
  if (!parts) return null;
  const { time, offset } = timeOfDayIn(parts[4] ?? '00:00');
  const wallClock = dateIn(text, parts, order) + time;
  return Number.isNaN(wallClock) ? null : { wallClock, hasTime: parts[4] !== undefined, offset };
}
