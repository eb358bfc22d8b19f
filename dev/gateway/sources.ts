import { groupBy } from '@icm/domain/lists/group-by';
import type { IngestMessage } from '@icm/domain/readings/ingest';
import { second, toInstant } from '@icm/domain/time/durations';
import { readRecording } from '../../server/src/features/early-warning/recording-file';
import { StartupError } from '../../server/src/startup-errors';
import type { Options } from './options';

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

function chosenColumns(available: string[], asked: Options['columns']) {
  if (asked === 'all' || (asked.length === 0 && available.length === 1)) return available;
  const missing = asked.find((name) => !available.includes(name));
  if (asked.length > 0 && missing === undefined) return asked;
  throw new StartupError([
    missing ? `The file has no column "${missing}".` : 'Choose a column with --column.',
    `After the time, its columns are: ${available.join(', ') || 'none'}.`,
  ]);
}

async function replayed(file: string, options: Options): Promise<Report[]> {
  const { times, series } = await readRecording(file);
  const names = chosenColumns([...series.keys()], options.columns);
  const shift = options.endNow ? Date.now() - times.reduce((a, b) => Math.max(a, b), -Infinity) : 0;

  const samples = names.flatMap((name) => {
    const channel = names.length > 1 ? name : options.channel;
    return (series.get(name) ?? []).map(({ at, value }) => ({
      channel,
      ts: toInstant(at + shift),
      value,
    }));
  });
  if (samples.length === 0)
    throw new StartupError([`There is no number to send in ${names.join(', ')}.`]);
  const byTime = groupBy(samples, ({ ts }) => ts);
  return [...new Set(times)].map((time) => byTime.get(toInstant(time + shift)) ?? []);
}

export async function reportsFor(options: Options): Promise<Iterable<Report>> {
  const { file, value, channel, ts = toInstant(Date.now()) } = options;
  if (file) return replayed(file, options);
  return value === undefined ? simulated(options) : [[{ channel, ts, value }]];
}
