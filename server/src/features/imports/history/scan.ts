import { furthestAhead } from '@icm/domain/readings/ingest';
import type { PointSample } from '@icm/domain/readings/reading';
import { quoted, type Row } from '../../../tables/rows';
import { checkWidth, type Table } from '../../../tables/table';
import { clockColumnAfter, withClock } from '../../../tables/wide';
import { inTurns, type Pass } from '../job';
import type { Shape } from './shapes';

const mostReasons = 12;

/** Counts the cells of one reading of a file. */
export class Tally {
  readings = 0;
  skipped = 0;
  private readonly reasons = new Map<string, number>();

  skip(cause: string) {
    const reason = this.reasons.has(cause) || this.reasons.size < mostReasons ? cause : 'others';
    this.reasons.set(reason, (this.reasons.get(reason) ?? 0) + 1);
    this.skipped += 1;
  }

  describeSkipped() {
    const counts = [...this.reasons].sort((a, b) => b[1] - a[1]);
    return `Skipped: ${counts.map(([reason, count]) => `${count.toLocaleString('en')} ${reason}`).join(', ')}.`;
  }
}

/** Reads a table's readings from the start, a batch at a time. */
export async function* scan(table: Table, shape: Shape, pass: Pass, tally: Tally) {
  const { cells, findings } = pass;
  const readingsIn = shape.locate(pass);
  const clock = clockColumnAfter(table, shape.time);
  const latest = Date.parse(pass.now) + furthestAhead;
  /** The last time of each series, which tells apart the two halves of a repeated hour. */
  const reached = new Map<object, number>();

  /** Loggers put rows of units and descriptions under the header. */
  const isNote = ({ cells: all }: Row) =>
    reached.size === 0 && !all[shape.time.index] && !all.some((cell) => /^-?\d/.test(String(cell)));

  function read(row: Row, samples: PointSample[]) {
    cells.visit(row);
    checkWidth(table, row);
    if (isNote(row)) return;
    const series = readingsIn(row);
    const written = cells.writtenTime(withClock(cells.visit(row, shape.time), row, clock));
    const at = cells.moment(written, reached.get(series));
    reached.set(series, at);
    for (const { pointId, column } of series) {
      const cell = cells.visit(row, column);
      if (cell === '') continue;
      const value = cells.reading(cell);
      if (value === null) tally.skip(quoted(cell));
      else if (at > latest) tally.skip('in the future');
      else samples.push({ pointId, at, value });
    }
  }

  const here = () => cells.cursor;
  for await (const { rows, fraction } of table.batches()) {
    const samples: PointSample[] = [];
    await inTurns(rows, (row) => findings.attempt(() => read(row, samples), here));
    tally.readings += samples.length;
    yield { samples, fraction };
    if (findings.isFull) return findings.note('Checking stopped at these faults.');
  }
}
