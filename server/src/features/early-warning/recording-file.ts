import { stat } from 'node:fs/promises';
import type { Series } from '@icm/domain/early-warning/moments';
import type { FileOptions } from '@icm/domain/imports/file-options';
import { unreadableFile } from '@icm/domain/problems/imports';
import { StartupError } from '../../startup-errors';
import { CellReader } from '../../tables/cell-reader';
import { CellError, type Row } from '../../tables/rows';
import { checkWidth, openTable, type Column, type Table } from '../../tables/table';
import { clockColumnAfter, seriesColumns, withClock } from '../../tables/wide';

/** One machine's recorded history. Its points are known by their columns' names. */
export interface Recording {
  /** The time of each row, in the file's order. */
  times: number[];
  series: Series;
  /** Cells that held a word, such as `Bad`, in place of a number. */
  unreadCells: number;
}

const largestMegabytes = 100;

async function recordingOf(table: Table, cells: CellReader): Promise<Recording> {
  const [time] = table.columns as [Column];
  const [clock, columns] = [clockColumnAfter(table, time), seriesColumns(table, time)];
  const series: Series = new Map(columns.map(({ name }) => [name, []]));
  const recording: Recording = { times: [], series, unreadCells: 0 };

  function add(row: Row) {
    cells.visit(row);
    checkWidth(table, row);
    const at = cells.moment(cells.writtenTime(withClock(cells.visit(row, time), row, clock)));
    recording.times.push(at);
    for (const column of columns) {
      const cell = cells.visit(row, column);
      const value = cells.reading(cell);
      if (value !== null) series.get(column.name)?.push({ at, value });
      else if (cell !== '') recording.unreadCells += 1;
    }
  }

  try {
    for await (const { rows } of table.batches()) rows.forEach(add);
  } catch (error) {
    throw error instanceof CellError ? unreadableFile(error.message, cells.cursor) : error;
  }
  return recording;
}

async function recordingIn(path: string, options: FileOptions): Promise<Recording> {
  if ((await stat(path)).size > largestMegabytes * 2 ** 20) {
    throw new Error(`It is over ${largestMegabytes} MB. Export a shorter period or fewer points.`);
  }
  const table = await openTable(path, options);
  const cells = new CellReader(table, options, 'UTC');
  await recordingOf(table, cells);
  cells.settle();
  const recording = await recordingOf(table, cells);
  const hasReadings = [...recording.series.values()].some((samples) => samples.length > 0);
  if (!hasReadings) throw new Error('It holds no readings.');
  return recording;
}

/** Reads a time, then a column for each point, as import does. A time without an offset is UTC. */
export const readRecording = (path: string, options: FileOptions = {}) =>
  recordingIn(path, options).catch((error: NodeJS.ErrnoException) => {
    const cause = error.code === 'ENOENT' ? 'There is no such file.' : error.message;
    throw new StartupError([`${path}: ${cause}`]);
  });
