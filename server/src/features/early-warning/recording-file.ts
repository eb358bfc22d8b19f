import { readFile, stat } from 'node:fs/promises';
import type { Series } from '@icm/domain/early-warning/moments';
import { parse, type InfoRecord } from 'csv-parse/sync';
import { z } from 'zod';
import { StartupError } from '../../startup-errors';

/** One machine's recorded history. Its points are known by their columns' names. */
export interface Recording {
  /** The time of each row, in the file's order. */
  times: number[];
  series: Series;
  /** Cells that held a word, such as `Bad`, in place of a number. */
  unreadCells: number;
}

const largestMegabytes = 100;
const delimiters = ['\t', ';', ','];
const number = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
const dateAndTime =
  /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(Z|[+-]\d\d:?\d\d)?)?$/;
const realDate = z.iso.date();

function timeIn(cell: string): number {
  const [, date, time = '00:00', offset = 'Z'] = dateAndTime.exec(cell) ?? [];
  return realDate.safeParse(date).success ? Date.parse(`${date}T${time}${offset}`) : NaN;
}

async function rowsIn(path: string) {
  if ((await stat(path)).size > largestMegabytes * 2 ** 20) {
    throw new Error(`It is over ${largestMegabytes} MB. Export a shorter period or fewer points.`);
  }
  const text = await readFile(path, 'utf8');
  // Names may hold any mark, but the one that follows a row's time can only be the delimiter.
  const afterTime = /^"?\d[^\t;,\n]*([\t;,])/m.exec(text)?.[1];
  return parse(text, {
    delimiter: afterTime ?? delimiters,
    record_delimiter: ['\r\n', '\n', '\r'],
    bom: true,
    trim: true,
    info: true,
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_empty_values: true,
  }) as unknown as { record: string[]; info: InfoRecord }[];
}

async function recordingIn(path: string): Promise<Recording> {
  const [header, ...rows] = await rowsIn(path);
  const [first = '', ...names] = header?.record ?? [];
  if (names.length === 0 || !Number.isNaN(timeIn(first))) {
    throw new Error('The first row must name the columns: the time, then one for each point.');
  }
  const repeated = names.find((name, index) => name !== '' && names.indexOf(name) < index);
  if (repeated) throw new Error(`Two columns are named "${repeated}".`);

  const series: Series = new Map(names.map((name, index) => [name || `Column ${index + 2}`, []]));
  const columns = [...series.values()];
  const recording: Recording = { times: [], series, unreadCells: 0 };
  for (const { record, info } of rows) {
    const [time = '', ...cells] = record;
    const at = timeIn(time);
    if (Number.isNaN(at)) {
      throw new Error(`Line ${info.lines}: "${time}" is not a time such as 2027-01-08 14:10:00.`);
    }
    if (cells.slice(names.length).some(Boolean)) {
      throw new Error(
        `Line ${info.lines} has more cells than the first row. With decimal commas, separate the cells with semicolons.`,
      );
    }
    recording.times.push(at);
    columns.forEach((samples, column) => {
      const cell = cells[column] ?? '';
      if (number.test(cell)) samples.push({ at, value: Number(cell.replace(',', '.')) });
      else if (cell !== '') recording.unreadCells += 1;
    });
  }
  if (columns.every((samples) => samples.length === 0)) throw new Error('It holds no readings.');
  return recording;
}

/** Reads a UTF-8 CSV file: a time, then a column for each point. A time without an offset is UTC. */
export const readRecording = (path: string) =>
  recordingIn(path).catch((error: NodeJS.ErrnoException) => {
    const cause = error.code === 'ENOENT' ? 'There is no such file.' : error.message;
    throw new StartupError([`${path}: ${cause}`]);
  });
