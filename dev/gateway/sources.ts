import { readFileSync } from 'node:fs';
import type { IngestMessage } from '@icm/domain/readings/ingest';
import { second, toInstant } from '@icm/domain/time/durations';
import { parse } from 'csv-parse/sync';
import { StartupError } from '../../server/src/startup-errors';
import { numberIn, type Options } from './options';

/** What the device reports at one time. */
export type Report = Pick<IngestMessage, 'channel' | 'ts' | 'value'>[];

function* simulated({ channel, count, level, noise, drift, rate }: Options): Iterable<Report> {
  const start = Date.now();
  for (let index = 0; index < count; index++) {
    const value = level + drift * index + noise * (Math.random() - Math.random());
    const ts = toInstant(start + (index / rate) * second);
    yield [{ channel, ts, value: Number(value.toPrecision(5)) }];
  }
}

function readTable(file: string): string[][] {
  try {
    return parse(readFileSync(file), { bom: true, trim: true, skip_empty_lines: true });
  } catch (error) {
    throw new StartupError([`${file} cannot be read as CSV.`, (error as Error).message]);
  }
}

function chosenColumns(available: string[], asked: Options['columns']) {
  if (asked === 'all' || (asked.length === 0 && available.length === 1)) return available;
  const missing = asked.find((name) => !available.includes(name));
  if (asked.length > 0 && missing === undefined) return asked;
  throw new StartupError([
    missing ? `The file has no column "${missing}".` : 'Choose a column with --column.',
    `After the time, its columns are: ${available.join(', ') || 'none'}.`,
  ]);
}

function timeOf([written = '']: string[], index: number) {
  // Anything but a year first could be read two ways.
  const time = /^\d{4}-/.test(written) ? Date.parse(written) : NaN;
  if (!Number.isNaN(time)) return time;
  throw new StartupError([
    `Row ${index + 2} starts with "${written}".`,
    'The first column must be a time such as 2027-01-08T08:15:00Z.',
  ]);
}

function replayed(file: string, options: Options): Report[] {
  const [header = [], ...rows] = readTable(file);
  const names = chosenColumns(header.slice(1), options.columns);
  const times = rows.map(timeOf);
  const shift = options.endNow ? Date.now() - times.reduce((a, b) => Math.max(a, b), -Infinity) : 0;

  const reports = times.map((time, index) =>
    names.flatMap((name) => {
      const value = numberIn(rows[index]?.[header.indexOf(name)]);
      const channel = names.length > 1 ? name : options.channel;
      return value === null ? [] : { channel, ts: toInstant(time + shift), value };
    }),
  );
  if (reports.some((report) => report.length > 0)) return reports;
  throw new StartupError([`There is no number to send in ${names.join(', ') || file}.`]);
}

export function reportsFor(options: Options): Iterable<Report> {
  const { file, value, channel, ts = toInstant(Date.now()) } = options;
  if (file) return replayed(file, options);
  return value === undefined ? simulated(options) : [[{ channel, ts, value }]];
}
